import { useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { sizes, spacing, typography, useColors } from '@/libs/theme';

import { IconButton } from './button';
import { InputBox } from './field';
import { Icon } from './icon';

export type InputProps = TextInputProps & {
  /** Read by screen readers; `Field` shows the visible label. */
  label: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof NativeTextInput>>;
};

const NEXT_FIELD_PROPS: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

export function TextInput({
  label,
  hasError,
  leading,
  trailing,
  multiline,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputBox hasError={hasError} isFocused={isFocused}>
      {leading}
      <NativeTextInput
        aria-label={label}
        multiline={multiline}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondaryText}
        // Android paints the highlight opaque, so `primary` would hide the selected text.
        selectionColor={Platform.OS === 'android' ? colors.primaryTint : colors.primary}
        selectionHandleColor={colors.primary}
        cursorColor={colors.primary}
        style={[styles.input, multiline && styles.multiline, { color: colors.text }, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...(!multiline && !props.returnKeyType && NEXT_FIELD_PROPS)}
        {...props}
      />
      {trailing}
    </InputBox>
  );
}

type SearchInputProps = { label: string; value: string; onChange: (value: string) => void };

export function SearchInput({ label, value, onChange }: SearchInputProps): ReactElement {
  return (
    <TextInput
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" color="secondaryText" />}
      trailing={
        value !== '' && (
          <IconButton
            label="Clear search"
            icon="close-circle"
            color="secondaryText"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: sizes.control * 2,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
