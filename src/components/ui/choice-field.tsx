import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { ChipGroup } from './chips';
import { Field, type BindingProps, type FieldLabelProps } from './field';
import type { Option } from './options';
import { SegmentedControl } from './segmented-control';

type Props<Values extends FieldValues, Output> = BindingProps<Values, Output> &
  FieldLabelProps & { options: readonly Option[]; variant?: 'segments' | 'chips' };

/** A single choice whose options are all visible. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  variant = 'segments',
  ...labels
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const choice = { label: labels.label, options, value: field.value, onChange: field.onChange };
  return (
    <Field {...labels} error={fieldState.error?.message}>
      {variant === 'chips' ? <ChipGroup {...choice} wrap /> : <SegmentedControl {...choice} />}
    </Field>
  );
}
