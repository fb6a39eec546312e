import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Field, type BindingProps, type FieldLabelProps } from './field';
import { Text } from './text';
import { TextInput, type InputProps } from './text-input';

type Props<Values extends FieldValues, Output> = BindingProps<Values, Output> &
  FieldLabelProps &
  Omit<InputProps, 'value' | 'onChangeText'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  term,
  hint,
  warning,
  ...input
}: Props<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} term={term} hint={hint} warning={warning} error={error?.message}>
      <TextInput
        ref={ref}
        label={label}
        value={value}
        hasError={error !== undefined}
        onChangeText={onChange}
        onBlur={onBlur}
        {...input}
      />
    </Field>
  );
}

function Affix({ text }: { text: string }): ReactElement {
  return (
    <Text variant="input" color="secondaryText" aria-hidden>
      {text}
    </Text>
  );
}

/** The `TextInput` props of a dollar amount. */
export const MONEY_INPUT_PROPS = { inputMode: 'decimal', leading: <Affix text="$" /> } as const;

/** Holds typed text; `moneySchema` converts it to cents. */
export function MoneyField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  return <TextField {...MONEY_INPUT_PROPS} {...props} />;
}

/** Holds typed text; `percentSchema` converts it to a number. */
export function PercentField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  return <TextField inputMode="numeric" trailing={<Affix text="%" />} {...props} />;
}
