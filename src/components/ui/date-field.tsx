import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { formatDate, type CalendarDate } from '@/domain/calendar-date';
import { useServices } from '@/services/context';

import { IconButton } from './button';
import type { BindingProps } from './field';
import { Column, Row } from './layout';
import { PickerFieldFrame, ValueBox, type PickerFieldProps } from './value-box';

type DateSelectProps = PickerFieldProps & {
  value: CalendarDate | null;
  onChange: (value: CalendarDate) => void;
  /** Shows a clear button while a date is set. */
  onClear?: () => void;
};

export function DateSelect({ value, onChange, onClear, ...field }: DateSelectProps): ReactElement {
  const { DatePicker } = useServices().controls;
  const canClear = onClear !== undefined && value !== null;
  // A half-width field has no room for both the icon and the clear button.
  const icon = canClear ? undefined : 'calendar';
  return (
    <PickerFieldFrame {...field}>
      <Row gap="xxs" align="flex-start">
        <Column fill>
          <DatePicker label={field.label} value={value} onChange={onChange}>
            <ValueBox {...field} text={value ? formatDate(value) : undefined} icon={icon} />
          </DatePicker>
        </Column>
        {canClear && (
          <IconButton
            label={`Clear ${field.label}`}
            icon="close-circle"
            color="secondaryText"
            onPress={onClear}
          />
        )}
      </Row>
    </PickerFieldFrame>
  );
}

/** Holds `YYYY-MM-DD` or null. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  isOptional,
  ...select
}: BindingProps<Values, Output> & PickerFieldProps & { isOptional?: boolean }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateSelect
      {...select}
      value={field.value}
      onChange={field.onChange}
      onClear={isOptional ? () => field.onChange(null) : undefined}
      error={fieldState.error?.message}
    />
  );
}
