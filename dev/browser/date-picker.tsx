import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DatePickerProps } from '@/services/types';

/** Covers the field with a transparent date input. */
export function BrowserDatePicker({
  label,
  value,
  onChange,
  children,
}: DatePickerProps): ReactElement {
  return (
    <View>
      {children}
      <input
        type="date"
        aria-label={label}
        value={value ?? ''}
        style={{ position: 'absolute', width: '100%', height: '100%', opacity: 0 }}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={({ target }) => target.value !== '' && onChange(target.value)}
      />
    </View>
  );
}
