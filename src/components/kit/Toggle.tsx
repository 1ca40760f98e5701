// A switch whose whole row is the target.
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, useColors } from '@/theme';

import { DISABLED_OPACITY } from './actionLook';
import { Grow } from './layout';
import { RowHint } from './rows';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

export function Toggle({ label, hint, value, onChange, ...tap }: Props) {
  const colors = useColors();
  const track = value
    ? { backgroundColor: colors.green, borderColor: colors.green }
    : { backgroundColor: colors.well, borderColor: colors.border };
  return (
    <Tap
      {...tap}
      role="switch"
      label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={[styles.row, tap.disabled && styles.disabled]}
    >
      <Grow>
        <Txt variant="strong">{label}</Txt>
        <RowHint text={hint} />
      </Grow>
      <View style={[styles.track, track, value && styles.on]}>
        <View style={[styles.thumb, { backgroundColor: value ? colors.card : colors.secondary }]} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  disabled: { opacity: DISABLED_OPACITY },
  track: { width: 50, padding: 3, borderRadius: RADIUS.round, borderWidth: 1 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round },
});
