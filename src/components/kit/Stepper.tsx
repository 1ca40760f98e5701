// A small whole number, changed one at a time.
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBoxStyle } from './fieldFrame';
import { IconAction } from './IconAction';
import { Grow, Row } from './layout';
import { RowHint } from './rows';
import { Txt } from './Txt';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  hint?: string;
  /** Stands between the label and the buttons. */
  accessory?: ReactNode;
  /** Only the buttons; the label is still spoken. */
  bare?: boolean;
  /** Goes on the number. */
  testID?: string;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  hint,
  accessory,
  bare,
  testID,
}: Props) {
  const step = (by: number) => onChange(Math.min(max, Math.max(min, value + by)));
  const buttons = (
    <View role="group" aria-label={label} style={[useBoxStyle(), styles.box]}>
      <IconAction
        icon={Minus}
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => step(-1)}
      />
      <Txt variant="amount" align="center" aria-live="polite" style={styles.value} testID={testID}>
        {value}
      </Txt>
      <IconAction
        icon={Plus}
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => step(1)}
      />
    </View>
  );
  if (bare) return buttons;
  return (
    <Row>
      <Grow>
        <Txt variant="strong">{label}</Txt>
        <RowHint text={hint} />
      </Grow>
      {accessory}
      {buttons}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 0, justifyContent: 'space-between' },
  value: { minWidth: 28 },
});
