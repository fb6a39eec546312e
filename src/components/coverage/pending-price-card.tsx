import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useColors } from '@/libs/theme';

/** Shown in place of the figures that need the model's price. */
export function PendingPriceCard(): ReactElement {
  const colors = useColors();
  return (
    <ListCard>
      <ListRow
        leading={<ActivityIndicator color={colors.primary} aria-hidden />}
        title="Estimating the price…"
        subtitle="A low, typical and high price will appear here"
      />
    </ListCard>
  );
}
