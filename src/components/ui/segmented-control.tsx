import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/libs/haptics';
import { radius, spacing, useColors } from '@/libs/theme';

import type { ChoiceProps } from './options';
import { Text } from './text';
import { Touchable } from './touchable';

/** Segments share one line, so their text grows less than other text, as it does in iOS. */
const MAX_TEXT_SCALE = 1.3;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            style={styles.segment}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
          >
            <View
              testID="segment"
              style={[styles.thumb, isSelected && { backgroundColor: colors.thumb }]}
            >
              <Text
                variant="label"
                align="center"
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
                color={isSelected ? 'text' : 'secondaryText'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const THUMB_INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.input, borderCurve: 'continuous' },
  segment: { flex: 1, padding: THUMB_INSET },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.input - THUMB_INSET,
    borderCurve: 'continuous',
  },
});
