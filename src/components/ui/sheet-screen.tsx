import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { closeScreen } from '@/libs/navigation';
import { spacing, useColors } from '@/libs/theme';

import { TextButton } from './button';
import { Row } from './layout';
import { ScreenBody } from './screen';
import { Text } from './text';

type Props = {
  title: string;
  cancelLabel?: string;
  saveLabel?: string;
  /** Omit it for a sheet without a Save button. */
  onSave?: () => void;
  isSaving?: boolean;
  footer?: ReactNode;
  isScrollable?: boolean;
  children: ReactNode;
};

/** The frame of a route in `app/(sheets)`: Cancel, title and Save. */
export function SheetScreen({
  title,
  cancelLabel = 'Cancel',
  saveLabel = 'Save',
  onSave,
  isSaving,
  ...body
}: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // On Android the screen extends under the status bar; an iOS sheet starts below it.
  const paddingTop = spacing.md + (Platform.OS === 'android' ? insets.top : 0);
  return (
    <View collapsable={false} style={[styles.sheet, { backgroundColor: colors.background }]}>
      <Row collapsable={false} style={[styles.header, { paddingTop }]}>
        <Row style={styles.side}>
          <TextButton label={cancelLabel} color="secondaryText" onPress={closeScreen} />
        </Row>
        <Text variant="rowTitle" role="heading" align="center" numberOfLines={2}>
          {title}
        </Text>
        <Row justify="flex-end" style={[styles.side, !onSave && styles.emptySide]}>
          {onSave && (
            <TextButton isTrailing label={saveLabel} disabled={isSaving} onPress={onSave} />
          )}
        </Row>
      </Row>
      <ScreenBody {...body} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  side: { flexGrow: 1, flexShrink: 0, minWidth: '18%' },
  // Balances Cancel, so the title stays centered without a Save button.
  emptySide: { flexBasis: '16%' },
});
