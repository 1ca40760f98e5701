// A pressable that springs down under the finger. Reanimated stills it under reduced motion.
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { PRESSED_SCALE } from '@/theme';

export interface SpringProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

const Moving = Animated.createAnimatedComponent(Pressable);
const SPRING = { duration: 260, dampingRatio: 0.6 };

export function SpringPressable({ style, ...pressable }: SpringProps) {
  const scale = useSharedValue(1);
  const motion = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Moving
      {...pressable}
      style={[style, motion]}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
    />
  );
}
