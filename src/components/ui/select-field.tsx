import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/libs/haptics';
import { useColors } from '@/libs/theme';

import type { BindingProps } from './field';
import type { ChoiceProps, Option } from './options';
import { Touchable } from './touchable';
import { PickerFieldFrame, ValueBox, type PickerFieldProps } from './value-box';

/** iOS expands a wheel under the field; Android opens its dialog from a transparent picker. */
export function Select<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value> & PickerFieldProps): ReactElement {
  const colors = useColors();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const text = options.find((option) => option.value === value)?.label;
  const valueBox = <ValueBox {...field} text={text} icon="chevron-expand" />;

  const picker = (
    <Picker<Value | undefined>
      accessibilityLabel={field.label}
      prompt={field.label}
      selectedValue={value ?? undefined}
      style={!isWheel && styles.overlay}
      itemStyle={{ color: colors.text }}
      onValueChange={(selected) => {
        const option = options.find((candidate) => candidate.value === selected);
        if (!option) return;
        playSelectionHaptic();
        onChange(option.value);
      }}
    >
      {text === undefined && <Picker.Item label={field.placeholder ?? 'Choose'} value="none" />}
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsWheelOpen(!isWheelOpen);
  }

  return (
    <PickerFieldFrame {...field}>
      {isWheel ? (
        <>
          <Touchable
            aria-label={field.label}
            aria-valuetext={text}
            aria-expanded={isWheelOpen}
            onPress={toggleWheel}
          >
            {valueBox}
          </Touchable>
          {isWheelOpen && picker}
        </>
      ) : (
        <View>
          {valueBox}
          {picker}
        </View>
      )}
    </PickerFieldFrame>
  );
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...select
}: BindingProps<Values, Output> & PickerFieldProps & { options: readonly Option[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select
      {...select}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});
