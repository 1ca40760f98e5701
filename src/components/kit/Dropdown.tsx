// One choice from a short list that opens under its field.
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';

import { CONTROL_HEIGHT, SPACE, TEXT, useColors } from '@/theme';

import { FieldFrame, useBoxStyle } from './fieldFrame';
import { Tap } from './Tap';
import { Txt } from './Txt';
import type { ChoiceProps } from './types';

export function Dropdown<Value extends string>({
  label,
  options,
  value,
  onChange,
  testID,
}: ChoiceProps<Value>) {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const Arrow = open ? ChevronUp : ChevronDown;
  const arrow = () => <Arrow size={18} color={colors.secondary} />;
  return (
    <FieldFrame label={label}>
      <DropDownPicker<Value>
        items={[...options]}
        value={value}
        setValue={(next) => onChange(next(value))}
        open={open}
        setOpen={setOpen}
        onOpen={Keyboard.dismiss}
        listMode="SCROLLVIEW"
        dropDownDirection="BOTTOM"
        autoScroll={false}
        maxHeight={CONTROL_HEIGHT * 7}
        scrollViewProps={{ role: 'radiogroup', 'aria-label': label }}
        props={{
          role: 'button',
          'aria-label': `${label}: ${chosen?.label}`,
          'aria-expanded': open,
        }}
        testID={testID}
        style={[useBoxStyle(), styles.box]}
        textStyle={[TEXT.input, { color: colors.text }]}
        dropDownContainerStyle={[
          styles.list,
          { backgroundColor: colors.well, borderColor: colors.border },
        ]}
        ArrowDownIconComponent={arrow}
        ArrowUpIconComponent={arrow}
        renderListItem={(row) => (
          <Tap
            role="radio"
            aria-checked={row.isSelected}
            style={styles.option}
            onPress={() => {
              setOpen(false);
              onChange(row.value);
            }}
          >
            <Txt variant="input">{row.label}</Txt>
            {row.isSelected ? <Check size={18} color={colors.coral} /> : null}
          </Tap>
        )}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: SPACE.gap },
  // In the flow, not floating: Android delivers no touch to a child outside its parent's bounds.
  list: { position: 'relative', top: 0, borderTopWidth: 0 },
  option: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.gap,
  },
});
