// The press spring as a CSS transition, which keeps Reanimated out of the browser's bundle.
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';

import { PRESSED_SCALE } from '@/theme';

import type { SpringProps } from './SpringPressable';

export function SpringPressable({ style, ...pressable }: SpringProps) {
  return (
    <Pressable
      {...pressable}
      style={({ pressed }) => [styles.spring, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  spring: {
    transitionProperty: 'transform',
    transitionDuration: '200ms',
    transitionTimingFunction: 'cubic-bezier(0.3, 1.5, 0.6, 1)',
  } as ViewStyle,
  pressed: { transform: [{ scale: PRESSED_SCALE }] },
});
