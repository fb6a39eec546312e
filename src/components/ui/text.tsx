import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { typography, useColors, type ColorName, type TextVariant } from '@/libs/theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

/** Display sizes are already large, so they grow less with the system text size. */
const MAX_SCALES: Partial<Record<TextVariant, number>> = {
  figure: 1.3,
  pageTitle: 1.3,
  headline: 1.3,
  largeBody: 1.3,
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        styles.text,
        variant === 'amount' && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

/** Secondary caption text, for hints and footnotes. */
export function Caption(props: Omit<Props, 'variant'>): ReactElement {
  return <Text variant="caption" color="secondaryText" {...props} />;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
