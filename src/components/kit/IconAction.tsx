// A round button that shows only an icon, and optionally a count.
import { StyleSheet } from 'react-native';

import { RADIUS, TOUCH, useColors, type Tone } from '@/theme';

import { actionLook, DISABLED_OPACITY, type ActionKind } from './actionLook';
import { CountDot } from './CountDot';
import { Tap } from './Tap';
import type { Glyph } from './types';

interface Props {
  icon: Glyph;
  label: string;
  onPress: () => void;
  kind?: ActionKind;
  tone?: Tone;
  count?: number;
  disabled?: boolean;
  testID?: string;
}

export function IconAction({ icon: Icon, kind = 'quiet', tone = 'text', count, ...tap }: Props) {
  const colors = useColors();
  const { ink, ...ground } = actionLook(kind, colors);
  return (
    <Tap {...tap} style={[styles.button, ground, tap.disabled && styles.disabled]}>
      <Icon size={22} color={kind === 'quiet' ? colors[tone] : ink} />
      {count ? <CountDot count={count} style={styles.count} /> : null}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
  disabled: { opacity: DISABLED_OPACITY },
  count: { top: -2, right: -2 },
});
