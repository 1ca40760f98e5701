// Every part of a project, grouped by material and times its item's quantity.
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { PageList, Section, Stack } from '@/components/kit';
import { ExportActions } from '@/components/project/ExportActions';
import { ProblemList } from '@/components/project/ProblemList';
import type { ProjectView } from '@/hooks/useProjectView';
import { SPACE } from '@/theme';
import { allProblems } from '@core/costing';
import type { MaterialCuts } from '@core/cutting';
import { areaText, counted, sumOf } from '@core/numbers';

import { useAppNavigation } from '../routes';
import { ItemStrip } from './ItemStrip';
import { PartLine } from './PartLine';

function summaryOf({ material, pieces, rows }: MaterialCuts) {
  const areaMm2 = sumOf(rows, ({ part, qty }) => part.lengthMm * part.widthMm * qty);
  return `${material.thicknessMm} mm · ${counted(pieces, 'piece')} · ${areaText(areaMm2)}`;
}

export function ProjectRows({ view }: { view: ProjectView }) {
  const { project, items, catalog, estimate, cutList } = view;
  const navigation = useAppNavigation();
  const entries = useMemo(() => cutList.flatMap((cuts) => [cuts, ...cuts.rows]), [cutList]);
  const problems = useMemo(() => allProblems(estimate, items), [estimate, items]);
  const open = (itemId: string) =>
    navigation.navigate('ItemParts', { projectId: project.id, itemId });

  return (
    <PageList
      data={entries}
      keyExtractor={(entry) => ('mark' in entry ? entry.mark : `material ${entry.material.id}`)}
      contentContainerStyle={styles.rows}
      testID="project-rows"
      ListHeaderComponent={
        <Stack>
          <ItemStrip items={items} catalog={catalog} onOpen={open} />
          <ProblemList problems={problems} />
          <ExportActions view={view} />
        </Stack>
      }
      renderItem={({ item: entry }) =>
        'mark' in entry ? (
          <PartLine {...entry} detail={entry.itemName} onPress={() => open(entry.itemId)} />
        ) : (
          <Stack style={styles.material}>
            <Section title={entry.material.name} hint={summaryOf(entry)} />
          </Stack>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  rows: { gap: 0 },
  material: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
