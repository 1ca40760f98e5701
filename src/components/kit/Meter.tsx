// A thin bar that shows a share of a whole.
import { StyleSheet, View } from 'react-native';

import { RADIUS, useColors, type Tone } from '@/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
  testID?: string;
}

export function Meter({ label, value, tone = 'blue', testID }: Props) {
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.hairline }]}
      testID={testID}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADIUS.round } });
