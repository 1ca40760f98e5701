// The loading pulse as a CSS animation, which keeps Reanimated out of the browser's bundle.
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, useColors } from '@/theme';

import type { PulseProps } from './Pulse';

export function Pulse({ testID, ...size }: PulseProps) {
  const backgroundColor = useColors().raised;
  return <View aria-hidden testID={testID} style={[styles.pulse, size, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  pulse: {
    borderRadius: RADIUS.control,
    animationKeyframes: [{ from: { opacity: 1 }, to: { opacity: 0.45 } }],
    animationDuration: '800ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  } as ViewStyle,
});
