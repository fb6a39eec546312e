import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { IconButton } from '@/components/ui/button';
import type { BindingProps, FieldLabelProps } from '@/components/ui/field';
import { TextField } from '@/components/ui/text-field';
import type { InputProps } from '@/components/ui/text-input';

type Props<Values extends FieldValues, Output> = BindingProps<Values, Output> &
  FieldLabelProps &
  Pick<InputProps, 'autoComplete' | 'onSubmitEditing' | 'returnKeyType'>;

export function PassphraseField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      trailing={
        <IconButton
          label={`${isVisible ? 'Hide' : 'Show'} what you typed in ${props.label}`}
          icon={isVisible ? 'eye-off' : 'eye'}
          color="secondaryText"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
