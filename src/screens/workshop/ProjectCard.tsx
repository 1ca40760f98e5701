// One project in the Workshop. Its total is worked out only while the card is mounted.
import { memo } from 'react';

import { Grow, Panel, Row, Stack, Txt } from '@/components/kit';
import { ProjectStatusBadge } from '@/components/project/ProjectStatusBadge';
import { SyncMark } from '@/components/sync/SyncMark';
import { useProjectTotal } from '@/hooks/useProjectTotal';
import { useRecords } from '@/stores/records';
import { formatDay } from '@/utils/dates';
import { formatMoney } from '@core/money';
import { counted } from '@core/numbers';

import { totalCaveat } from '../project/totalCaveat';
import { useAppNavigation } from '../routes';
import type { DatedProject } from './latestFirst';

export const ProjectCard = memo(function ProjectCard({ project, changedAt }: DatedProject) {
  const navigation = useAppNavigation();
  const { id, name, status, revision, currency, clientId, vatPct } = project;
  const client = useRecords(({ clients }) => clients.get(clientId ?? '')?.name);
  const itemCount = useRecords(({ itemsByProject }) => itemsByProject.get(id)?.length ?? 0);
  const total = useProjectTotal(project);
  const caveat = totalCaveat({ ...total, vatPct });
  const facts = [counted(itemCount, 'item'), revision > 1 && `Revision ${revision}`];

  return (
    <Panel onPress={() => navigation.navigate('Project', { projectId: id })} testID="project-card">
      <Row align="flex-start">
        <Grow>
          <Txt variant="subheading" numberOfLines={2}>
            {name}
          </Txt>
          <Txt variant="small" tone="secondary">
            Updated {formatDay(changedAt)}
          </Txt>
        </Grow>
        <ProjectStatusBadge status={status} />
      </Row>
      <Row align="flex-end">
        <Grow>
          <Txt tone={client ? 'text' : 'secondary'} numberOfLines={1}>
            {client ?? 'No client'}
          </Txt>
          <Txt variant="small" tone="secondary">
            {facts.filter(Boolean).join(' · ')}
          </Txt>
        </Grow>
        <Stack gap={0} align="flex-end">
          {caveat ? (
            <Txt variant="caption" tone={caveat.tone}>
              {caveat.text}
            </Txt>
          ) : null}
          <Txt variant="amount">{formatMoney(total.totalMinor, currency)}</Txt>
        </Stack>
      </Row>
      <SyncMark id={id} />
    </Panel>
  );
});
