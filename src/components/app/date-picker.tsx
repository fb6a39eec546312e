import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Touchable } from '@/components/ui/touchable';
import { formatLongDate, toCalendarDate, toLocalTime } from '@/domain/calendar-date';
import { useToday } from '@/hooks/clock';
import { useColors } from '@/libs/theme';
import type { DatePickerProps } from '@/services/types';

/** Android opens its date dialog; iOS shows its calendar in a sheet. */
export function DatePicker({ label, value, onChange, children }: DatePickerProps): ReactElement {
  const colors = useColors();
  const today = useToday();
  const [sheetDate, setSheetDate] = useState<Date | null>(null);

  function selectDate(date: Date): void {
    setSheetDate(null);
    onChange(toCalendarDate(date));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const initialDate = toLocalTime(value ?? today);
    if (Platform.OS === 'ios') setSheetDate(initialDate);
    else {
      DateTimePickerAndroid.open({
        value: initialDate,
        onValueChange: (_event, date) => selectDate(date),
      });
    }
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={value ? formatLongDate(value) : 'Not set'}
        onPress={openPicker}
      >
        {children}
      </Touchable>
      {sheetDate && (
        <BottomSheet
          isVisible
          title={label}
          onClose={() => setSheetDate(null)}
          footer={<Button label="Done" onPress={() => selectDate(sheetDate)} />}
        >
          <DateTimePicker
            display="inline"
            accentColor={colors.primary}
            value={sheetDate}
            onValueChange={(_event, date) => setSheetDate(date)}
          />
        </BottomSheet>
      )}
    </>
  );
}
