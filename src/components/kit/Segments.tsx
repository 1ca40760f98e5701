// Two to four choices side by side, in the platform's segmented control.
import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { feelTap } from '@/services/haptics';
import { CONTROL_HEIGHT, FONT, RADIUS, TEXT, useColors } from '@/theme';

import { FieldFrame } from './fieldFrame';
import { markChosenSegment } from './segmentState';
import type { ChoiceProps } from './types';

interface Props<Value> extends ChoiceProps<Value> {
  hint?: string;
  /** No visible label; it is still spoken. */
  bare?: boolean;
}

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  hint,
  bare,
  testID,
}: Props<Value>) {
  const colors = useColors();
  const group = useRef<View>(null);
  const labels = options.map((option) => option.label);
  const selectedIndex = options.findIndex((option) => option.value === value);

  useEffect(() => markChosenSegment(group.current, selectedIndex), [selectedIndex]);

  const font = {
    fontFamily: FONT.semibold,
    fontSize: TEXT.strong.fontSize,
    fontWeight: 'normal',
  } as const;
  const control = (
    <View ref={group} role="group" aria-label={label} testID={testID}>
      <SegmentedControl
        values={labels}
        // On Android the library speaks these in place of the labels; its types omit the prop.
        {...{ testIDS: labels }}
        selectedIndex={selectedIndex}
        onChange={({ nativeEvent }) => {
          const option = options[nativeEvent.selectedSegmentIndex];
          feelTap();
          if (option) onChange(option.value);
        }}
        appearance={colors.scheme}
        backgroundColor={colors.well}
        tintColor={colors.scheme === 'dark' ? colors.tint.coral : colors.raised}
        sliderStyle={{ ...styles.slider, borderColor: colors.border }}
        fontStyle={{ ...font, color: colors.secondary }}
        activeFontStyle={{ ...font, color: colors.text }}
        style={styles.control}
      />
    </View>
  );
  if (bare) return control;
  return (
    <FieldFrame label={label} hint={hint}>
      {control}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: { height: CONTROL_HEIGHT, borderRadius: RADIUS.control },
  slider: { borderWidth: 1, borderRadius: RADIUS.control - 2, shadowOpacity: 0, elevation: 0 },
});
