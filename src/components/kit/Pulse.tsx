// A pulsing block that stands where content is loading. Reanimated stills it under reduced motion.
import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, useColors } from '@/theme';

export interface PulseProps {
  height: number;
  width?: DimensionValue;
  testID?: string;
}

export function Pulse({ testID, ...size }: PulseProps) {
  const backgroundColor = useColors().raised;
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)),
    [opacity],
  );
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      testID={testID}
      style={[size, { backgroundColor, borderRadius: RADIUS.control }, fading]}
    />
  );
}
