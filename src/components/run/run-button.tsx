import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Caption } from '@/components/ui/text';
import { DAILY_RUN_LIMIT, type Allowance } from '@/domain/entitlement';
import { useAllowance } from '@/hooks/entitlement';
import { useIsOnline } from '@/hooks/network';

function describeAllowance({ isPremium, freeRunsLeft, runsToday, blocker }: Allowance): string {
  if (blocker === 'daily_limit_reached') return 'Daily limit reached. You get more at midnight.';
  if (isPremium) return `Premium · ${runsToday} of ${DAILY_RUN_LIMIT} runs used today`;
  if (freeRunsLeft === 0) return 'No free runs left. This tool needs Premium.';
  return freeRunsLeft === 1
    ? 'Uses your last free run'
    : `Uses 1 of your ${freeRunsLeft} free runs`;
}

export function RunButton({ onPress }: { onPress: () => void }): ReactElement {
  const allowance = useAllowance();
  const isOnline = useIsOnline();
  const isDisabled = !isOnline || allowance.blocker === 'daily_limit_reached';
  return (
    <>
      <Button
        label="Run"
        icon={isOnline ? 'sparkles' : 'cloud-offline'}
        disabled={isDisabled}
        onPress={onPress}
      />
      <Caption align="center" color={isDisabled ? 'warning' : 'secondaryText'} aria-live="polite">
        {isOnline ? describeAllowance(allowance) : 'Needs a connection'}
      </Caption>
    </>
  );
}
