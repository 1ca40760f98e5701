// A card with a hairline border, optionally pressable as a whole.
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACE, useColors } from '@/theme';

import { Tap } from './Tap';

interface Props {
  children?: ReactNode;
  onPress?: () => void;
  /** What a screen reader says for a pressable card; without it, the text inside. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Panel({ onPress, label, style, ...rest }: Props) {
  const colors = useColors();
  const look = [styles.card, { backgroundColor: colors.card, borderColor: colors.hairline }, style];
  if (!onPress) return <View {...rest} style={look} />;
  return <Tap {...rest} onPress={onPress} label={label} style={look} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md, gap: SPACE.sm, borderRadius: RADIUS.card, borderWidth: 1 },
});
