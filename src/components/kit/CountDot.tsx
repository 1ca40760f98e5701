// A small count pinned to the corner of an icon.
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACE, useColors } from '@/theme';

import { Txt } from './Txt';

export function CountDot({ count, style }: { count: number; style: StyleProp<ViewStyle> }) {
  const colors = useColors();
  return (
    <View style={[styles.dot, { backgroundColor: colors.action }, style]}>
      <Txt
        variant="eyebrow"
        allowFontScaling={false}
        style={[styles.count, { color: colors.onAction }]}
      >
        {count > 99 ? '99+' : count}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    minWidth: 18,
    height: 18,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { letterSpacing: 0 },
});
