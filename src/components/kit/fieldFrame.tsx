// What all fields share: a label above, a hint or error below, and the outlined box.
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACE, useColors } from '@/theme';

import { RowHint } from './rows';
import { Txt } from './Txt';

export interface FrameProps {
  label: string;
  hint?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

export function FieldFrame({
  label,
  hint,
  error,
  style,
  children,
}: FrameProps & { children: ReactNode }) {
  return (
    <View style={[styles.frame, style]}>
      <Txt variant="label">{label}</Txt>
      {children}
      {error ? (
        <Txt variant="small" tone="danger" role="alert">
          {error}
        </Txt>
      ) : (
        <RowHint text={hint} />
      )}
    </View>
  );
}

export function useBoxStyle(state: { focused?: boolean; invalid?: boolean } = {}) {
  const colors = useColors();
  const idle = state.focused ? colors.text : colors.border;
  const borderColor = state.invalid ? colors.danger : idle;
  const ring = state.focused ? { boxShadow: `0 0 0 1px ${borderColor}` } : null;
  return [styles.box, { backgroundColor: colors.well, borderColor }, ring];
}

const styles = StyleSheet.create({
  frame: { gap: SPACE.xs },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
