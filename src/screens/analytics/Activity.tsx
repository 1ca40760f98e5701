// The projects open in a period by status, and the materials that they use most.
import { countByStatus, openDuring, topMaterials, type Period } from '@core/analytics';
import { areaText, counted } from '@core/numbers';
import { STATUS_LABELS } from '@core/projects';
import type { Project } from '@core/records';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Meter, Panel, Section, Stack, Txt, ValueRow } from '@/components/kit';
import { STATUS_TONES } from '@/components/project/ProjectStatusBadge';
import { useRecords } from '@/stores/records';
import { SPACE } from '@/theme';

type ShareProps = ComponentProps<typeof ValueRow> & { share: number };

function ShareRow({ share, tone, ...row }: ShareProps) {
  return (
    <Stack gap={SPACE.xs}>
      <ValueRow {...row} />
      <Meter label={row.label} value={share} tone={tone} />
    </Stack>
  );
}

interface Props {
  projects: readonly Project[];
  period: Period;
}

export function Activity({ projects, period }: Props) {
  const proposalByProject = useRecords((state) => state.proposalByProject);
  const open = openDuring(projects, period);
  const materials = topMaterials(open, proposalByProject);
  const largestMm2 = Math.max(...materials.map(({ areaMm2 }) => areaMm2));
  return (
    <>
      <Section
        title="Projects"
        hint={`${counted(open.length, 'project')} open in ${period.label}, by status today`}
      >
        <Panel style={styles.rows}>
          {countByStatus(open).map(({ status, count }) => (
            <ShareRow
              key={status}
              label={STATUS_LABELS[status]}
              value={String(count)}
              share={count && count / open.length}
              tone={STATUS_TONES[status]}
              testID={`count-${status}`}
            />
          ))}
        </Panel>
      </Section>
      <Section title="Top materials" hint="By sheet area in these projects, once accepted">
        <Panel style={styles.rows} testID="top-materials">
          {materials.map(({ materialId, name, areaMm2, projectCount }) => (
            <ShareRow
              key={materialId}
              label={name}
              hint={counted(projectCount, 'project')}
              value={areaText(areaMm2)}
              share={areaMm2 / largestMm2}
            />
          ))}
          {materials.length === 0 ? (
            <Txt tone="secondary">Mark a sent proposal as accepted to see its materials here.</Txt>
          ) : null}
        </Panel>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACE.gap } });
