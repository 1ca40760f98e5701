// Links to the other revisions of a job, each with its own proposal.
import { LinkRow, Panel, Section } from '@/components/kit';
import { useRecords } from '@/stores/records';
import { formatMoney } from '@core/money';
import { revisionsOf, STATUS_LABELS } from '@core/projects';
import type { Project } from '@core/records';

import { useAppNavigation } from '../routes';

interface Props {
  project: Project;
  opens?: 'Proposal' | 'Project';
}

export function Revisions({ project, opens = 'Proposal' }: Props) {
  const navigation = useAppNavigation();
  const projects = useRecords((records) => records.projects);
  const proposals = useRecords((records) => records.proposalByProject);
  const others = revisionsOf(project, projects).filter(({ id }) => id !== project.id);
  if (others.length === 0) return null;

  return (
    <Section title="Other revisions">
      <Panel>
        {others.reverse().map(({ id, revision, status, currency }) => {
          const sent = proposals.get(id);
          return (
            <LinkRow
              key={id}
              label={`Revision ${revision}`}
              hint={[STATUS_LABELS[status], sent?.number].filter(Boolean).join(' · ')}
              value={sent && formatMoney(sent.snapshot.estimate.grossMinor, currency)}
              onPress={() => navigation.push(opens, { projectId: id })}
            />
          );
        })}
      </Panel>
    </Section>
  );
}
