import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing, useColors } from '@/libs/theme';

import { IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';

type Props = {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** iOS only: called when the closing animation has ended. */
  onDismiss?: () => void;
  footer?: ReactNode;
  /** False when the child is its own scrolling list. The sheet then takes the full height. */
  isScrollable?: boolean;
  children: ReactNode;
};

/** A sheet as tall as its content, for a definition, a menu or a few fields. */
export function BottomSheet({
  isVisible,
  title,
  onClose,
  onDismiss,
  footer,
  isScrollable = true,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={[styles.backdrop, { minHeight: insets.top + spacing.xxl }]}
          onPress={onClose}
        />
        <View
          style={[
            styles.sheet,
            !isScrollable && styles.fullHeight,
            { backgroundColor: colors.background, paddingBottom: insets.bottom },
          ]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text variant="section" role="heading">
              {title}
            </Text>
            <IconButton label="Close" icon="close" color="secondaryText" onPress={onClose} />
          </Row>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer !== undefined && <View style={styles.content}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.summary,
    borderTopRightRadius: radius.summary,
    borderCurve: 'continuous',
  },
  fullHeight: { flexBasis: '100%' },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingTop: spacing.md },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
