import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/libs/theme';

import { Field, FieldMessage, InputBox, type FieldLabelProps } from './field';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

export type PickerFieldProps = FieldLabelProps & {
  /** `row` puts the label and value on one line of a `ListCard`. */
  variant?: 'box' | 'row';
  placeholder?: string;
  error?: string;
};

type ValueBoxProps = PickerFieldProps & { text: string | undefined; icon?: IconName };

/** The visible part of a date or picker field. */
export function ValueBox({
  label,
  variant,
  placeholder = 'Choose',
  error,
  text,
  icon,
}: ValueBoxProps): ReactElement {
  if (variant === 'row') {
    return (
      <Row gap="sm" style={styles.row}>
        <Text variant="input" style={styles.label}>
          {label}
        </Text>
        <Text
          variant="input"
          color={text ? 'secondaryText' : 'primary'}
          align="right"
          style={styles.value}
        >
          {text ?? placeholder}
        </Text>
        <Icon name="chevron-forward" color="secondaryText" size="smallIcon" />
      </Row>
    );
  }
  return (
    <InputBox hasError={Boolean(error)} style={styles.box}>
      <Text variant="input" color={text ? 'text' : 'secondaryText'} style={styles.value}>
        {text ?? placeholder}
      </Text>
      {icon && <Icon name={icon} color="secondaryText" size="smallIcon" />}
    </InputBox>
  );
}

/** Adds the label and message that the `variant` of a date or picker field needs. */
export function PickerFieldFrame({
  variant,
  children,
  ...field
}: PickerFieldProps & { children: ReactNode }): ReactElement {
  if (variant !== 'row') return <Field {...field}>{children}</Field>;
  const hasMessage = Boolean(field.error ?? field.warning ?? field.hint);
  return (
    <Column style={[styles.rowFrame, hasMessage && styles.withMessage]}>
      {children}
      <FieldMessage {...field} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, paddingVertical: spacing.md },
  label: { flexShrink: 0, maxWidth: '55%' },
  box: { paddingVertical: spacing.sm },
  value: { flex: 1 },
  rowFrame: { gap: 0 },
  withMessage: { paddingBottom: spacing.md },
});
