// A dimmed layer over the app, which a tap outside, Escape or Android's Back dismisses.
import type { ReactNode } from 'react';
import {
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useColors } from '@/theme';

import { KeyboardFrame } from './KeyboardFrame';

interface Props {
  label: string;
  onDismiss: () => void;
  /** Another overlay is in front. Only a browser needs telling: on a phone that one is its child. */
  behind?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Overlay({ label, onDismiss, behind, style, children }: Props) {
  const backgroundColor = useColors().scrim;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // The browser's modal takes focus and its role only once an animation has ended.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={label}
      aria-hidden={Platform.OS === 'web' && behind}
      onRequestClose={onDismiss}
    >
      <KeyboardFrame style={[styles.fill, { backgroundColor }, style]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardFrame>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, alignItems: 'center' } });
