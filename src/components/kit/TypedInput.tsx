// The bare text input. It shows what was typed even while its owner's value is still catching up.
import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { CONTROL_HEIGHT, SPACE, TEXT, useColors } from '@/theme';

export interface TypedInputProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function TypedInput({ value, onChangeText, onBlur, style, ...input }: TypedInputProps) {
  const colors = useColors();
  // Texts sent to the owner that have not come back as `value` yet, oldest first.
  const [unechoed, setUnechoed] = useState<string[]>([]);
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    const echo = unechoed.indexOf(value);
    setLastValue(value);
    setUnechoed(echo < 0 ? [] : unechoed.slice(echo + 1));
  }

  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.coral}
      keyboardAppearance={colors.scheme}
      maxFontSizeMultiplier={2}
      {...input}
      value={unechoed.at(-1) ?? value}
      onChangeText={(text) => {
        setUnechoed((texts) => [...texts, text]);
        onChangeText(text);
      }}
      onBlur={(event) => {
        setUnechoed([]);
        onBlur?.(event);
      }}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...TEXT.input,
    // iOS sets a single line off centre when it is given a line height.
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: SPACE.gap,
    paddingVertical: 0,
  },
});
