// The pinned action that leads on from a project's items, with its total.
import { Action, Txt } from '@/components/kit';
import type { ProjectView } from '@/hooks/useProjectView';
import { useRecords } from '@/stores/records';
import { canBeSent } from '@core/costing';
import { formatMoney } from '@core/money';

import { useAppNavigation } from '../routes';
import { totalCaveat } from './totalCaveat';

export function NextStep({ view: { project, estimate } }: { view: ProjectView }) {
  const navigation = useAppNavigation();
  const step = useRecords(({ profile }) => (profile?.role === 'designer' ? 'Proposal' : 'Parts'));
  const caveat = totalCaveat({
    incomplete: !canBeSent(estimate),
    provisional: estimate.provisional,
    vatPct: project.vatPct,
  });
  return (
    <>
      {caveat ? (
        <Txt variant="caption" tone={caveat.tone} align="right">
          {caveat.text}
        </Txt>
      ) : null}
      <Action
        label={step}
        amount={formatMoney(estimate.totalMinor, project.currency)}
        onPress={() => navigation.navigate(step, { projectId: project.id })}
        testID="project-next"
      />
    </>
  );
}
