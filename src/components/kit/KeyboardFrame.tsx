// A full-window frame that ends where the keyboard begins, so a pinned footer rides above it.
import { useEffect, useState, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createFieldGroup, FieldGroupContext } from './fieldGroup';

export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    // Android reports only the finished change.
    const moment = Platform.OS === 'ios' ? 'Will' : 'Did';
    const listeners = [
      Keyboard.addListener(`keyboard${moment}Show`, () => setOpen(true)),
      Keyboard.addListener(`keyboard${moment}Hide`, () => setOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return open;
}

interface Props {
  children: ReactNode;
  style: StyleProp<ViewStyle>;
  testID?: string;
}

export function KeyboardFrame(props: Props) {
  const [group] = useState(createFieldGroup);
  return (
    <FieldGroupContext value={group}>
      {/* Padding on Android too: an edge-to-edge window is no longer resized for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" {...props} />
    </FieldGroupContext>
  );
}
