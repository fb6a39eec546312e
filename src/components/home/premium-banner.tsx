import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatCount } from '@/domain/plural';
import { useAllowance } from '@/hooks/entitlement';
import { radius, spacing, useColors } from '@/libs/theme';

export function PremiumBanner(): ReactElement | null {
  const backgroundColor = useColors().primaryTint;
  const { isPremium, freeRunsLeft } = useAllowance();
  if (isPremium) return null;
  return (
    <Touchable style={[styles.banner, { backgroundColor }]} onPress={() => router.push('/paywall')}>
      <Row gap="sm">
        <Icon name="sparkles" color="primary" />
        <Column fill>
          <Text color="primary">
            {freeRunsLeft === 0 ? 'No free runs' : formatCount(freeRunsLeft, 'free run')} left
          </Text>
        </Column>
        <Text variant="bodyStrong" color="primary">
          Premium
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    borderCurve: 'continuous',
  },
});
