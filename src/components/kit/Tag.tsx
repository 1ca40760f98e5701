// An uppercase badge on a tint of its colour.
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, useColors, type Tone } from '@/theme';

import { Txt } from './Txt';

interface Props {
  label: string;
  tone?: Tone;
  testID?: string;
}

export function Tag({ label, tone = 'secondary', testID }: Props) {
  const backgroundColor = useColors().tint[tone];
  return (
    // The outer row keeps the badge at its text's width inside a column.
    <View style={styles.row}>
      <View style={[styles.tag, { backgroundColor }]} testID={testID}>
        <Txt variant="eyebrow" tone={tone} numberOfLines={1}>
          {label}
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  tag: { paddingHorizontal: SPACE.sm, paddingVertical: 3, borderRadius: RADIUS.badge },
});
