import { Stack } from 'expo-router';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useColors } from '@/libs/theme';

type BodyProps = {
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when the child is its own scrolling list. */
  isScrollable?: boolean;
  children: ReactNode;
};

/** Owns the scrolling, gutter, keyboard avoidance and footer of a screen. */
export function ScreenBody({ footer, isScrollable = true, children }: BodyProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.xxl + (footer ? 0 : insets.bottom);
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {isScrollable ? (
        <KeyboardAwareScrollView
          testID="screen-scroll"
          bottomOffset={footerHeight + spacing.xxl}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              {
                backgroundColor: colors.background,
                borderTopColor: colors.separator,
                paddingBottom: insets.bottom + spacing.md,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

type ScreenProps = BodyProps & {
  title: string;
  /** A `HeaderMenu`. */
  menu?: ReactNode;
};

/** A pushed screen under the native header. */
export function Screen({ title, menu, ...body }: ScreenProps): ReactElement {
  // A new options object would re-render the navigator.
  const options = useMemo(() => ({ title }), [title]);
  return (
    <>
      <Stack.Screen options={options} />
      <ScreenBody {...body} />
      {menu}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
