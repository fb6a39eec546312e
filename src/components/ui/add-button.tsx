import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing, useColors } from '@/libs/theme';

import type { Action } from './button';
import { Icon } from './icon';
import { Touchable } from './touchable';

/** The bottom padding that keeps the last row of a list clear of `AddButton`. */
export const ADD_BUTTON_CLEARANCE = sizes.addButton + spacing.lg * 2;

export function AddButton({ label, onPress }: Omit<Action, 'icon'>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // An iOS tab extends under the tab bar, which its inset includes. An Android tab ends above it.
  const bottom = spacing.lg + (Platform.OS === 'ios' ? insets.bottom : 0);
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { bottom, backgroundColor: colors.primary }]}
    >
      <Icon name="add" color="onPrimary" size="heroIcon" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: sizes.addButton,
    height: sizes.addButton,
    borderRadius: radius.pill,
    alignItems: 'center',
  },
});
