// A calendar day, chosen in the phone's own date picker.
import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { Platform } from 'react-native';

import { useColors } from '@/theme';
import { dayOf, formatDay } from '@/utils/dates';

import type { FrameProps } from './fieldFrame';
import { PickerField } from './PickerField';

export interface DateFieldProps extends FrameProps {
  /** Days are written `2027-01-06`. */
  value: string;
  min?: string;
  onChange: (day: string) => void;
  testID?: string;
}

export function DateField({ value, min, onChange, ...field }: DateFieldProps) {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        value={formatDay(value)}
        icon={CalendarDays}
        onPress={() => setOpen(!open)}
      />
      {open ? (
        <DateTimePicker
          mode="date"
          // A calendar under the field on iOS, a dialog on Android.
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={parseISO(value)}
          minimumDate={min ? parseISO(min) : undefined}
          accentColor={colors.coral}
          themeVariant={colors.scheme}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            setOpen(false);
            onChange(dayOf(date));
          }}
        />
      ) : null}
    </>
  );
}
