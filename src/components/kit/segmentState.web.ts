// What the segmented control lacks in a browser: a spoken state, and an animation that fits there.
import { Animated, type View } from 'react-native';

// The library asks for the native driver, which makes react-native-web warn in the console.
const { timing } = Animated;
Object.assign(Animated, {
  timing: (value: Animated.Value, config: Animated.TimingAnimationConfig) =>
    timing(value, { ...config, useNativeDriver: false }),
});

export function markChosenSegment(control: View | null, chosen: number): void {
  (control as unknown as HTMLElement | null)
    ?.querySelectorAll('[role=button]')
    .forEach((segment, index) => segment.setAttribute('aria-pressed', String(index === chosen)));
}
