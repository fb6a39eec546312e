import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { usePurchase, type PurchaseAction, type PurchaseOutcome } from '@/hooks/billing';
import { ENTITLEMENT_SYNC_KEY, useAllowance, useEntitlement } from '@/hooks/entitlement';
import { useSharing } from '@/hooks/sharing';
import { playFailureHaptic } from '@/libs/haptics';
import { closeScreen } from '@/libs/navigation';
import { showSuccess } from '@/libs/toast';

import { Benefits } from './benefits';
import { Offer } from './offer';
import { PremiumCard } from './premium-card';
import { formatExpiry, MANAGE_SUBSCRIPTION_URL } from './subscription';

function ActiveSubscription(): ReactElement {
  const { expiresAt } = useEntitlement();
  const { openUrl } = useSharing();
  return (
    <SheetScreen
      title="Premium"
      cancelLabel="Close"
      footer={<Button label="Continue" onPress={closeScreen} />}
    >
      <PremiumCard
        status="Active"
        figure="You have Premium"
        suffix={expiresAt ? `Paid through ${formatExpiry(expiresAt)}` : undefined}
      />
      <Benefits />
      <Button
        label="Manage subscription"
        variant="secondary"
        onPress={() => openUrl(MANAGE_SUBSCRIPTION_URL)}
      />
    </SheetScreen>
  );
}

function finishPurchase(outcome: PurchaseOutcome): void {
  if (outcome === 'refused' || outcome === 'rejected_by_server') playFailureHaptic();
  if (outcome !== 'activated') return;
  showSuccess('Premium is on');
  closeScreen();
}

export function PaywallScreen(): ReactElement {
  const { isPremium } = useAllowance();
  const purchase = usePurchase();
  const queryClient = useQueryClient();

  // The cached expiry may have passed while the store has already renewed the subscription.
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: ENTITLEMENT_SYNC_KEY });
  }, [queryClient]);

  function runAction(action: PurchaseAction): void {
    purchase.mutate(action, { onSuccess: finishPurchase, onError: playFailureHaptic });
  }

  return isPremium ? <ActiveSubscription /> : <Offer purchase={purchase} onAction={runAction} />;
}
