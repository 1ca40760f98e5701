// The free lines of a price, each of which can be edited or removed.
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Action, Grow, IconAction, Notice, Row, Stack, Tap, Txt } from '@/components/kit';
import { useTask } from '@/hooks/useTask';
import { ask } from '@/stores/prompts';
import { SPACE } from '@/theme';
import { formatMoney } from '@core/money';
import type { Extra } from '@core/records';

import { ExtraForm } from './ExtraForm';
import type { ProjectEditor } from './useProjectEditor';

export function Extras({ editor }: { editor: ProjectEditor }) {
  const { view, newer, reprice, follow } = editor;
  const { extras, currency } = editor.pricing;
  /** One past the last is a new line. */
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const opened = openIndex === null ? undefined : extras[openIndex];

  const replace = (index: number, ...lines: Extra[]) =>
    reprice({ extras: [...extras.slice(0, index), ...lines, ...extras.slice(index + 1)] });
  // A newer revision has extras of its own, so that is where they are edited.
  const open = (index: number) => (newer ? follow(newer.id) : setOpenIndex(index));
  const remove = useTask(async (index: number, label: string) => {
    if (newer) return follow(newer.id);
    const message = 'The total changes by its amount.';
    if (await ask({ title: `Remove “${label}”?`, message, confirm: 'Remove', danger: true })) {
      await replace(index);
    }
  });

  return (
    <Stack gap={0}>
      {extras.map(({ label, amountMinor }, index) => (
        <Row key={index} gap={0} testID="extra">
          <Grow>
            <Tap onPress={() => open(index)} accessibilityHint="Edit" style={styles.line}>
              <Grow>
                <Txt numberOfLines={2}>{label}</Txt>
              </Grow>
              <Txt variant="strong">{formatMoney(amountMinor, currency)}</Txt>
            </Tap>
          </Grow>
          <Stack style={styles.remove}>
            <IconAction
              icon={X}
              tone="secondary"
              label={`Remove ${label}`}
              onPress={() => remove.run(index, label)}
            />
          </Stack>
        </Row>
      ))}
      {remove.error ? <Notice tone="danger" message={remove.error} /> : null}
      <Action
        kind="quiet"
        icon={Plus}
        label="Add an extra or discount"
        onPress={() => open(extras.length)}
        style={styles.add}
      />
      {openIndex === null ? null : (
        <ExtraForm
          extra={opened}
          currency={currency}
          subtotalMinor={(view?.estimate.totalMinor ?? 0) - (opened?.amountMinor ?? 0)}
          onSave={(extra) => replace(openIndex, extra)}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  remove: { marginRight: -SPACE.gap },
  add: { alignSelf: 'flex-start', marginLeft: -SPACE.xs },
});
