import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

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
