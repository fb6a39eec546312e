import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneColors, radius, spacing, useColors, type Tone } from '@/libs/theme';

import { Text } from './text';

type Props = { label: string; tone?: Tone | 'onSummary' };

export function Badge({ label, tone = 'neutral' }: Props): ReactElement {
  const colors = useColors();
  const { color, tint } =
    tone === 'onSummary' ? ({ color: tone, tint: 'onSummaryTint' } as const) : getToneColors(tone);
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.input,
  },
});
