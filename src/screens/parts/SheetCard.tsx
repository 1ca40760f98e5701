// One laid-out sheet, or several identical ones: the drawing, its yield and a legend of its marks.
import Maximize from 'lucide-react-native/icons/maximize-2';
import { memo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { DrawingView } from '@/components/drawing/DrawingView';
import { BottomSheet, Grow, IconAction, Panel, Row, Stack, Tag, Txt } from '@/components/kit';
import { COLUMN_WIDTH, SPACE } from '@/theme';
import type { MaterialCuts, SheetGroup } from '@core/cutting';
import { drawSheet, sizeText } from '@core/documents/sheetDrawing';
import { legendOf } from '@core/documents/workshopWords';
import { counted } from '@core/numbers';

import { Mark } from './pieces';

const ENLARGED_WIDTH = 720;
/** The enlarged sheet is drawn smaller and scaled up by this, so that its lettering grows too. */
const LETTERING_SCALE = 1.35;

interface Props {
  cuts: MaterialCuts;
  group: SheetGroup;
  /** The number of the group's first sheet, among its material's. */
  first: number;
}

export const SheetCard = memo(function SheetCard({ cuts, group, first }: Props) {
  const [enlarged, setEnlarged] = useState(false);
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * (SPACE.lg + SPACE.gap);
  const { count, yieldPct, offcut, pieces } = group;
  const title = count > 1 ? `Sheets ${first}–${first + count - 1}` : `Sheet ${first}`;
  const name = `${title} of ${cuts.material.name}`;
  const spoken = `${name}, ${counted(pieces.length, 'piece')}`;

  return (
    <Panel style={styles.card} testID="sheet">
      <Row gap={SPACE.sm} style={styles.head}>
        <Txt variant="subheading">{title}</Txt>
        <Grow>{count > 1 ? <Tag label={`Cut ${count}`} tone="blue" /> : null}</Grow>
        <Txt variant="label" tone="secondary">{`${yieldPct}% yield`}</Txt>
        <IconAction icon={Maximize} label={`Enlarge ${name}`} onPress={() => setEnlarged(true)} />
      </Row>
      <DrawingView label={spoken} drawing={drawSheet(cuts, group, { width })} />
      <Stack gap={SPACE.xs}>
        {legendOf(cuts.rows, group).map(({ row, qty }) => (
          <Row key={row.mark} gap={SPACE.sm}>
            <Mark text={row.mark} />
            <Grow>
              <Txt variant="small" numberOfLines={1}>
                {row.part.name}
                <Txt variant="small" tone="secondary">{` · ${row.itemName}`}</Txt>
              </Txt>
            </Grow>
            <Txt variant="label">{sizeText(row.part)}</Txt>
            <Txt variant="small" tone="secondary" align="right" style={styles.count}>
              {counted(qty, 'pc')}
            </Txt>
          </Row>
        ))}
      </Stack>
      {offcut ? (
        <Txt variant="small" tone="secondary">{`Offcut to keep: ${sizeText(offcut)} mm`}</Txt>
      ) : null}
      {enlarged ? (
        <BottomSheet open title={name} onClose={() => setEnlarged(false)}>
          <ScrollView horizontal tabIndex={0}>
            <View style={styles.enlarged}>
              <DrawingView
                label={spoken}
                drawing={drawSheet(cuts, group, { width: ENLARGED_WIDTH / LETTERING_SCALE })}
              />
            </View>
          </ScrollView>
        </BottomSheet>
      ) : null}
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACE.gap },
  head: { marginVertical: -SPACE.sm, marginRight: -SPACE.sm },
  count: { minWidth: 36 },
  enlarged: { width: ENLARGED_WIDTH },
});
