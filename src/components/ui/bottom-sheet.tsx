import { useEffect, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { radius, sizes, spacing, useColors } from '@/libs/theme';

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

/** The keyboard shortens a tall sheet, and iOS does not then scroll to the focused input. */
function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const contentView = scrollView.current?.getInnerViewRef();
      if (!contentView) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentView, (_left, top) =>
        scrollView.current?.scrollTo({ y: Math.max(top - sizes.control, 0) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

function SheetContent({
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: Omit<Props, 'isVisible' | 'onDismiss'>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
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
        {isScrollable ? <SheetScrollView>{children}</SheetScrollView> : children}
        {footer !== undefined && <View style={styles.content}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A sheet as tall as its content, for a definition, a menu or a few fields. */
export function BottomSheet({ isVisible, onDismiss, ...content }: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={content.title}
      visible={isVisible}
      onRequestClose={content.onClose}
      onDismiss={onDismiss}
    >
      {/* The insets of an iOS tab include the tab bar, which the modal covers. */}
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SheetContent {...content} />
      </SafeAreaProvider>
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
