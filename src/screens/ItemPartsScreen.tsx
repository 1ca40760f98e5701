// One item's parts list, where a row is overridden, added, removed or reset.
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ItemDrawing } from '@/components/drawing/ItemDrawing';
import {
  Action,
  IconAction,
  Notice,
  Page,
  PageList,
  Panel,
  Section,
  Stack,
} from '@/components/kit';
import { ExportActions } from '@/components/project/ExportActions';
import { ProblemList } from '@/components/project/ProblemList';
import { useProjectView } from '@/hooks/useProjectView';
import { useTask } from '@/hooks/useTask';
import { SPACE } from '@/theme';
import { partsOf } from '@core/detailing';
import { itemSizeText, itemTitle, LIMITS, type PartRow } from '@core/records';

import { HardwareList } from './parts/HardwareList';
import { PartLine, RemovedLine } from './parts/PartLine';
import { PartSheet } from './parts/PartSheet';
import { MissingPage } from './parts/pieces';
import { ROW_LIMIT_TEXT, usePartEdits } from './parts/usePartEdits';
import type { ScreenProps } from './routes';

export function ItemPartsScreen({ navigation, route }: ScreenProps<'ItemParts'>) {
  const { projectId, itemId } = route.params;
  const view = useProjectView(projectId);
  const edits = usePartEdits(projectId, itemId);
  const restore = useTask(edits.restore);
  const [editing, setEditing] = useState<{ row?: PartRow } | null>(null);

  const item = view?.items.find(({ id }) => id === itemId);
  const estimate = view?.estimate.items.find((one) => one.itemId === itemId);
  if (!view || !item || !estimate) return <MissingPage what="item" />;

  const { catalog } = view;
  const cutRows = view.cutList.flatMap(({ rows }) => rows.filter((row) => row.itemId === itemId));
  const rows = [...estimate.parts, ...partsOf(item, catalog).filter(({ qty }) => qty === 0)];
  const full = rows.length >= LIMITS.rowsPerItem;
  const perPiece = item.qty > 1 ? `For one of ${item.qty}. ` : '';

  function line(part: PartRow) {
    if (part.qty === 0) return <RemovedLine part={part} onRestore={() => restore.run(part.key)} />;
    const cut = cutRows.find((row) => row.part.key === part.key);
    const material = catalog.get(part.materialId);
    return (
      <PartLine
        part={part}
        mark={cut?.mark}
        qty={part.qty}
        oversize={cut?.oversize}
        detail={material ? `${part.thicknessMm} mm · ${material.name}` : part.materialId}
        onPress={() => setEditing({ row: part })}
      />
    );
  }

  return (
    <Page
      title={itemTitle(item)}
      subtitle={`${itemSizeText(item)} · ${view.project.name}`}
      scroll={false}
      testID="item-parts-screen"
      actions={
        <IconAction
          icon={Pencil}
          label="Open in the calculator"
          onPress={() => navigation.navigate('Calculator', { projectId, itemId })}
        />
      }
      footer={
        <>
          {restore.error ? (
            <Notice tone="danger" title="Not saved" message={restore.error} />
          ) : null}
          {full ? <Notice tone="amber" message={ROW_LIMIT_TEXT} /> : null}
          <Action icon={Plus} label="Add a part" disabled={full} onPress={() => setEditing({})} />
        </>
      }
    >
      <PageList
        data={rows}
        keyExtractor={(part) => part.key}
        renderItem={({ item: part }) => line(part)}
        initialNumToRender={16}
        contentContainerStyle={styles.rows}
        ListHeaderComponent={
          <Stack>
            <Panel>
              <ItemDrawing item={item} catalog={catalog} height={170} />
            </Panel>
            {view.project.status === 'draft' ? null : (
              <Notice message="These rows stay as they are. A change goes into a new revision." />
            )}
            <ProblemList problems={estimate.problems} />
            <Section title="Parts" hint={`${perPiece}Finished length × width, in mm.`} />
          </Stack>
        }
        ListFooterComponent={
          <Stack gap={SPACE.md} style={styles.after}>
            <HardwareList rows={estimate.hardware} catalog={catalog} />
            <ExportActions view={view} itemId={itemId} />
          </Stack>
        }
      />
      {editing ? (
        <PartSheet item={item} row={editing.row} edits={edits} onClose={() => setEditing(null)} />
      ) : null}
    </Page>
  );
}

const styles = StyleSheet.create({ rows: { gap: 0 }, after: { marginTop: SPACE.md } });
