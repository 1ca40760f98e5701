// A row of filter chips; the chosen one inverts.
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, useColors } from '@/theme';

import { Tap } from './Tap';
import { Txt } from './Txt';
import type { ChoiceProps } from './types';

interface Props<Value> extends ChoiceProps<Value> {
  /** Runs onto more lines instead of scrolling sideways across the page's insets. */
  wrap?: boolean;
}

export function Chips<Value>({ label, options, value, onChange, wrap, testID }: Props<Value>) {
  const colors = useColors();
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, wrap ? styles.wrap : styles.inset]}
      testID={testID}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const backgroundColor = chosen ? colors.text : colors.card;
        return (
          <Tap
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, { backgroundColor, borderColor: colors.hairline }]}>
              <Txt variant="label" style={chosen && { color: colors.page }}>
                {option.label}
              </Txt>
            </View>
          </Tap>
        );
      })}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  inset: { paddingHorizontal: SPACE.lg },
  row: { flexDirection: 'row', columnGap: SPACE.sm },
  wrap: { flexWrap: 'wrap' },
  target: { justifyContent: 'center', borderRadius: RADIUS.round },
  chip: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 7,
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
});
