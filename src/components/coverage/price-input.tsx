import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { MONEY_INPUT_PROPS } from '@/components/ui/text-field';
import { TextInput } from '@/components/ui/text-input';
import { optionalMoneySchema, toMoneyText } from '@/libs/form-schemas';

export const optionalPriceSchema = optionalMoneySchema.refine(
  (cents) => cents !== 0,
  'Enter a price above $0, or leave it blank',
);

type Props = {
  label: string;
  hint?: string;
  placeholder?: string;
  /** Read once. Change the component's key to replace the typed text. */
  initialCents: number | null;
  /** Called with each valid price as it is typed, and with null when the field is blank. */
  onChange: (cents: number | null) => void;
};

/** A price that applies as it is typed, outside a form. */
export function PriceInput({
  label,
  hint,
  placeholder,
  initialCents,
  onChange,
}: Props): ReactElement {
  const [text, setText] = useState(toMoneyText(initialCents));
  const [isFocused, setIsFocused] = useState(false);
  // Text on its way to `1,400` passes through `1,4`, so an error waits until the field is left.
  const error = isFocused
    ? undefined
    : optionalPriceSchema.safeParse(text).error?.issues[0]?.message;

  function changeText(newText: string): void {
    setText(newText);
    const parsed = optionalPriceSchema.safeParse(newText);
    if (parsed.success) onChange(parsed.data);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        {...MONEY_INPUT_PROPS}
        label={label}
        placeholder={placeholder}
        value={text}
        hasError={error !== undefined}
        returnKeyType="done"
        trailing={
          text !== '' && (
            <IconButton
              label="Clear the price"
              icon="close-circle"
              color="secondaryText"
              onPress={() => changeText('')}
            />
          )
        }
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </Field>
  );
}
