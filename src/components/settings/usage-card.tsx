import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatExpiry } from '@/components/paywall/subscription';
import { Badge } from '@/components/ui/badge';
import { ProgressBar } from '@/components/ui/bars';
import { Button } from '@/components/ui/button';
import { SummaryCard } from '@/components/ui/summary-card';
import { Caption } from '@/components/ui/text';
import { DAILY_RUN_LIMIT, FREE_RUN_LIMIT } from '@/domain/entitlement';
import { useAllowance, useEntitlement, useHasPendingPurchase } from '@/hooks/entitlement';

export function UsageCard(): ReactElement {
  const { isPremium, freeRunsLeft, runsToday, blocker } = useAllowance();
  const { expiresAt } = useEntitlement();
  const hasPendingPurchase = useHasPendingPurchase();
  const expiry = expiresAt && formatExpiry(expiresAt);

  if (isPremium) {
    const usage = `${runsToday} of ${DAILY_RUN_LIMIT}`;
    return (
      <SummaryCard
        label={expiry ? `Paid through ${expiry}` : 'Your subscription'}
        accessory={<Badge label="Premium" tone="onSummary" />}
        figure={usage}
        suffix="runs used today"
      >
        <ProgressBar
          label={`${usage} runs used today`}
          value={runsToday}
          total={DAILY_RUN_LIMIT}
          color="onSummary"
        />
        <Caption color="onSummary">
          {blocker ? 'Daily limit reached. You get more at midnight.' : 'Resets at midnight'}
        </Caption>
      </SummaryCard>
    );
  }

  return (
    <SummaryCard
      label={expiry ? `Premium ended on ${expiry}` : 'AI tools'}
      figure={`${freeRunsLeft} of ${FREE_RUN_LIMIT}`}
      suffix="free runs left"
    >
      <Button
        label={hasPendingPurchase ? 'Finish turning on Premium' : 'Get Premium'}
        icon="sparkles"
        variant="onSummary"
        onPress={() => router.push('/paywall')}
      />
    </SummaryCard>
  );
}
