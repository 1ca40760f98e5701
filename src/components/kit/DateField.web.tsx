// A calendar day, chosen in the browser's own date input.
import { useState } from 'react';
import { View } from 'react-native';

import { CONTROL_HEIGHT, SPACE, TEXT, useColors } from '@/theme';

import type { DateFieldProps } from './DateField';
import { FieldFrame, useBoxStyle } from './fieldFrame';

export function DateField({ value, min, onChange, testID, ...frame }: DateFieldProps) {
  const colors = useColors();
  // The input passes through empty and half-typed days, which the owner never sees.
  const [typing, setTyping] = useState<string | null>(null);
  return (
    <FieldFrame {...frame}>
      <View style={useBoxStyle({ focused: typing !== null, invalid: Boolean(frame.error) })}>
        <input
          type="date"
          aria-label={frame.label}
          data-testid={testID}
          value={typing ?? value}
          min={min}
          max="9999-12-31"
          onFocus={() => setTyping(value)}
          onBlur={() => setTyping(null)}
          onChange={({ target }) => {
            setTyping(target.value);
            if (target.value) onChange(target.value);
          }}
          style={{
            flex: 1,
            height: CONTROL_HEIGHT - 2,
            padding: `0 ${SPACE.gap}px`,
            border: 0,
            background: 'none',
            color: colors.text,
            fontFamily: TEXT.input.fontFamily,
            fontSize: TEXT.input.fontSize,
          }}
        />
      </View>
    </FieldFrame>
  );
}
