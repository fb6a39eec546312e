import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { TermId } from '@/domain/terms';
import { radius, sizes, spacing, useColors } from '@/libs/theme';

import { Column, Row, WrapCell } from './layout';
import { Term } from './term';
import { Caption, Text } from './text';

export type FieldLabelProps = {
  label: string;
  /** Makes the label open this term's definition. */
  term?: TermId;
  hint?: string;
  /** A question about a valid value that looks mistyped. It does not block saving. */
  warning?: string;
};

/** Binds a field to one value of a react-hook-form form. */
export type BindingProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FieldMessage({
  error,
  warning,
  hint,
}: Omit<FieldLabelProps, 'label'> & { error?: string }): ReactElement | null {
  if (error) {
    return (
      <Caption color="danger" role="alert">
        {error}
      </Caption>
    );
  }
  if (warning) return <Caption color="warning">{warning}</Caption>;
  return hint ? <Caption>{hint}</Caption> : null;
}

/** A label above a control, with its error, warning or hint below. */
export function Field({
  label,
  term,
  children,
  ...message
}: FieldLabelProps & { error?: string; children: ReactNode }): ReactElement {
  const labelText = (
    <Text variant="label" color="secondaryText">
      {label}
    </Text>
  );
  return (
    <Column gap="xs">
      {term ? <Term id={term}>{labelText}</Term> : labelText}
      {children}
      <FieldMessage {...message} />
    </Column>
  );
}

type InputBoxProps = ViewProps & { hasError?: boolean; isFocused?: boolean };

export function InputBox({ hasError, isFocused, style, ...props }: InputBoxProps): ReactElement {
  const colors = useColors();
  const restingBorder = isFocused ? colors.primary : colors.surface;
  const borderColor = hasError ? colors.danger : restingBorder;
  return (
    <View
      style={[styles.box, { backgroundColor: colors.surface, borderColor }, style]}
      {...props}
    />
  );
}

/** Lays fields side by side, and stacks them when they do not fit. */
export function FieldRow({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  return (
    <Row wrap align="flex-start">
      <WrapCell baseWidth={MIN_FIELD_WIDTH}>{children[0]}</WrapCell>
      <WrapCell baseWidth={MIN_FIELD_WIDTH}>{children[1]}</WrapCell>
    </Row>
  );
}

const MIN_FIELD_WIDTH = 160;

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: sizes.border,
    borderRadius: radius.input,
    borderCurve: 'continuous',
  },
});
