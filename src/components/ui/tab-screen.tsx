import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useColors } from '@/libs/theme';

import { Row } from './layout';
import { Text } from './text';

type Props = {
  title: string;
  accessory?: ReactNode;
  /** False when the child is its own list, with `contentInsetAdjustmentBehavior="automatic"`. */
  isScrollable?: boolean;
  children: ReactNode;
};

/** The root screen of a tab, under a large title. */
export function TabScreen({
  title,
  accessory,
  isScrollable = true,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop }]}>
      <Row justify="space-between" style={styles.header}>
        <Text variant="pageTitle" role="heading">
          {title}
        </Text>
        {accessory}
      </Row>
      {isScrollable ? (
        <ScrollView
          testID="screen-scroll"
          contentInsetAdjustmentBehavior="automatic"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, marginBottom: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
});
