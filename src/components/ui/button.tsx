import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, sizes, spacing, useColors, type ColorName } from '@/libs/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  onSummary: { background: 'onSummary', foreground: 'summary' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Action = { label: string; onPress: () => void; icon?: IconName };

type ActionProps = Action & { disabled?: boolean; accessibilityLabel?: string };

type ButtonProps = ActionProps & {
  variant?: keyof typeof VARIANTS;
  isLoading?: boolean;
  /** Shares the width of a row equally with its siblings. */
  fill?: boolean;
};

export function Button({
  label,
  onPress,
  icon,
  disabled,
  accessibilityLabel = label,
  variant = 'primary',
  isLoading,
  fill,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, fill && styles.fill, { backgroundColor: colors[background] }]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <Text variant="rowTitle" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function TextButton({
  label,
  onPress,
  icon,
  disabled,
  accessibilityLabel = label,
  color = 'primary',
  isTrailing,
}: ActionProps & { color?: ColorName; isTrailing?: boolean }): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.textButton, isTrailing && styles.trailing]}
    >
      {icon && <Icon name={icon} color={color} size="smallIcon" />}
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** `label` is read by screen readers only. */
export function IconButton({
  label,
  onPress,
  icon,
  disabled,
  color = 'text',
}: Required<Action> & { disabled?: boolean; color?: ColorName }): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.iconButton}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    borderCurve: 'continuous',
  },
  fill: { flex: 1 },
  textButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
  },
  trailing: { justifyContent: 'flex-end' },
  iconButton: { alignItems: 'center' },
});
