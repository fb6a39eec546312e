import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/libs/haptics';
import { radius, spacing, useColors } from '@/libs/theme';

import type { ChoiceProps } from './options';
import { Text } from './text';
import { Touchable } from './touchable';

type ChipProps = {
  label: string;
  /** Undefined for a chip that performs an action, such as a suggestion. */
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  onPress: () => void;
};

export function Chip({ label, isSelected, role, onPress }: ChipProps): ReactElement {
  const restingColor = isSelected === undefined ? 'primary' : 'text';
  const colors = useColors();
  return (
    <Touchable
      role={role ?? (isSelected === undefined ? 'button' : 'checkbox')}
      aria-label={label}
      aria-checked={isSelected}
      style={styles.target}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      <View style={[styles.chip, { backgroundColor: colors[isSelected ? 'primary' : 'surface'] }]}>
        <Text variant="label" color={isSelected ? 'onPrimary' : restingColor}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A single choice. Scrolls edge to edge on one line, or wraps with `wrap`. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChoiceProps<Value> & { wrap?: boolean }): ReactElement {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.group, wrap && styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radius.card },
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  scroll: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollContent: { paddingHorizontal: spacing.lg },
});
