// All text: a named style of the type scale, in a tone of the theme.
import { Text, type TextProps, type TextStyle } from 'react-native';

import { TEXT, useColors, type TextVariant, type Tone } from '@/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: TextStyle['textAlign'];
}

export function Txt({ variant = 'body', tone = 'text', align, style, ...text }: Props) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...text}
      style={[TEXT[variant], { color: colors[tone], textAlign: align }, style]}
    />
  );
}
