import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { spacing, type SpacingName } from '@/libs/theme';

type Props = ViewProps & {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of the parent. */
  fill?: boolean;
};

export function Column({ gap = 'md', align, justify, fill, style, ...props }: Props): ReactElement {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={StyleSheet.flatten([layout, fill && { flex: 1 }, style])} {...props} />;
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...props
}: Props & { wrap?: boolean }): ReactElement {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[layout, style]} {...props} />;
}

/** Room for one long word of a row's title, at the default text size. */
const DEFAULT_CELL_WIDTH = 110;

/**
 * A child of a wrapping `Row`. Its `baseWidth` grows with the system text size, so that the row
 * wraps before a word breaks.
 */
export function WrapCell({
  baseWidth = DEFAULT_CELL_WIDTH,
  children,
}: {
  baseWidth?: number;
  children: ReactNode;
}): ReactElement {
  const flexBasis = baseWidth * useWindowDimensions().fontScale;
  return (
    <Column gap="xxs" testID="wrap-cell" style={[styles.cell, { flexBasis }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexShrink: 1, minWidth: 0 } });
