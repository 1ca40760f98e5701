// The base of everything that can be tapped: a role, a label, the spring and a light haptic.
import { StyleSheet } from 'react-native';

import { feelTap } from '@/services/haptics';
import { TOUCH } from '@/theme';

import { SpringPressable, type SpringProps } from './SpringPressable';

interface Props extends Omit<SpringProps, 'onPress'> {
  onPress: () => void;
  /** What a screen reader says; without it, the text inside. */
  label?: string;
}

export function Tap({ onPress, label, role = 'button', style, ...pressable }: Props) {
  return (
    <SpringPressable
      aria-label={label}
      {...pressable}
      role={role}
      style={[styles.target, style]}
      onPress={() => {
        feelTap();
        onPress();
      }}
    />
  );
}

const styles = StyleSheet.create({ target: { minHeight: TOUCH, minWidth: TOUCH } });
