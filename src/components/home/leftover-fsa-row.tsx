import type { ReactElement } from 'react';

import { openTool } from '@/components/run/tool-listings';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { formatShortDate } from '@/domain/calendar-date';
import { formatMoneyShort } from '@/domain/money';
import { findLeftoverFsa } from '@/domain/year-end';
import { useToday } from '@/hooks/clock';
import { usePlans } from '@/hooks/plans';

/** Points to an ended plan's FSA money while it can still be saved. */
export function LeftoverFsaRow(): ReactElement | null {
  const today = useToday();
  const leftover = findLeftoverFsa(usePlans(), today);
  if (!leftover) return null;
  const { plan, fsa } = leftover;
  return (
    <ListCard>
      <ListRow
        icon="calendar"
        tone="violet"
        title={`${formatMoneyShort(fsa.expiringCents)} left in your ${plan.year} FSA`}
        subtitle={
          fsa.phase === 'spending'
            ? `Use it by ${formatShortDate(fsa.spendDeadline, today)}`
            : 'You may still be able to claim it for earlier care'
        }
        onPress={() => openTool('year_end', { planId: plan.id })}
      />
    </ListCard>
  );
}
