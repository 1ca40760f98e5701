// One row of a parts list: mark, name, size, quantity, edged sides and what was changed.
import { StyleSheet, View } from 'react-native';

import { Action, Grow, Row, Tag, Tap, Txt } from '@/components/kit';
import { SPACE, useColors, type Tone } from '@/theme';
import { sizeText } from '@core/documents/sheetDrawing';
import { counted } from '@core/numbers';
import type { PartRow } from '@core/records';

import { EdgePicture } from './EdgePicture';
import { Mark } from './pieces';

interface Props {
  part: PartRow;
  mark?: string;
  qty: number;
  /** Under the name: the material or the item, whichever the list does not already say. */
  detail: string;
  oversize?: boolean;
  onPress: () => void;
}

function tagsOf({ part, oversize }: Props) {
  const tags: { label: string; tone: Tone }[] = [];
  if (part.added) tags.push({ label: 'Added', tone: 'green' });
  if (part.overriddenFields.length > 0) tags.push({ label: 'Overridden', tone: 'blue' });
  if (part.needsCheck) tags.push({ label: 'Check', tone: 'amber' });
  if (oversize) tags.push({ label: 'Oversize', tone: 'amber' });
  return tags;
}

export function PartLine(props: Props) {
  const { part, mark, qty, detail, onPress } = props;
  const { hairline } = useColors();
  const tags = tagsOf(props);
  return (
    <Tap onPress={onPress} style={[styles.line, { borderColor: hairline }]} testID="part-line">
      <Row gap={SPACE.sm}>
        <Mark text={mark} />
        <Grow>
          <Txt variant="strong" numberOfLines={2}>
            {part.name}
          </Txt>
          <Txt variant="small" tone="secondary" numberOfLines={2}>
            {detail}
          </Txt>
        </Grow>
        <View style={styles.figures}>
          <Txt variant="strong">{sizeText(part)}</Txt>
          <Txt variant="small" tone="secondary">
            {counted(qty, 'piece')}
          </Txt>
        </View>
        <EdgePicture edges={part.edges} />
      </Row>
      {tags.length > 0 ? (
        <Row gap={SPACE.xs} wrap style={styles.tags}>
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </Row>
      ) : null}
    </Tap>
  );
}

export function RemovedLine({ part, onRestore }: { part: PartRow; onRestore: () => void }) {
  const { hairline } = useColors();
  return (
    <Row gap={SPACE.sm} style={[styles.line, { borderColor: hairline }]} testID="removed-line">
      <Mark />
      <Grow>
        <Txt tone="secondary" numberOfLines={2} style={styles.struck}>
          {`${part.name}, ${sizeText(part)}`}
        </Txt>
        <Tag label="Removed" />
      </Grow>
      <Action
        kind="quiet"
        label="Restore"
        spokenLabel={`Restore ${part.name}`}
        onPress={onRestore}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: SPACE.sm, borderBottomWidth: 1 },
  figures: { alignItems: 'flex-end', marginRight: SPACE.xs },
  tags: { marginLeft: SPACE.xxl - SPACE.xs, marginVertical: SPACE.xs },
  struck: { textDecorationLine: 'line-through' },
});
