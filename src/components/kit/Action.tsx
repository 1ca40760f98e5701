// A labelled button. A screen has one of the main kind, which can carry an amount.
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACE, TOUCH, useColors } from '@/theme';

import { actionLook, DISABLED_OPACITY, type ActionKind } from './actionLook';
import { Tap } from './Tap';
import { Txt } from './Txt';
import type { Glyph } from './types';

interface Props {
  label: string;
  onPress: () => void;
  kind?: ActionKind;
  amount?: string;
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** For a screen reader, when several buttons show the same label. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Action(props: Props) {
  const { label, kind = 'main', amount, icon: Icon, busy, disabled, compact } = props;
  const { ink, ...ground } = actionLook(kind, useColors());
  const variant = compact || kind === 'quiet' ? 'strong' : 'button';
  return (
    <Tap
      onPress={props.onPress}
      label={props.spokenLabel}
      disabled={disabled || busy}
      aria-busy={busy}
      testID={props.testID}
      style={[
        styles.button,
        ground,
        compact && styles.compact,
        kind === 'quiet' && styles.quiet,
        disabled && styles.disabled,
        props.style,
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden size="small" color={ink} /> : null}
      {Icon && !busy ? <Icon size={18} color={ink} /> : null}
      <Txt
        variant={variant}
        align={amount ? 'left' : 'center'}
        style={[styles.label, amount ? styles.beforeAmount : null, { color: ink }]}
      >
        {label}
      </Txt>
      {amount ? (
        <Txt variant="amount" style={{ color: ink }}>
          {amount}
        </Txt>
      ) : null}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH, paddingHorizontal: SPACE.gap },
  quiet: { minHeight: TOUCH, paddingHorizontal: SPACE.xs },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
  beforeAmount: { flexGrow: 1 },
});
