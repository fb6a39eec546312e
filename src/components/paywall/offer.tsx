import type { ReactElement } from 'react';

import { Button, TextButton } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { Caption } from '@/components/ui/text';
import { DAILY_RUN_LIMIT } from '@/domain/entitlement';
import { formatCount } from '@/domain/plural';
import { useProduct, type PurchaseAction, type usePurchase } from '@/hooks/billing';
import { useAllowance, useEntitlement, useHasPendingPurchase } from '@/hooks/entitlement';
import { useIsOnline } from '@/hooks/network';
import type { Product } from '@/services/account';

import { Benefits } from './benefits';
import { PaywallNotice, type PaywallNoticeName } from './paywall-notice';
import { PremiumCard } from './premium-card';
import { formatExpiry } from './subscription';

function describeStatus(expiresAt: string | null, freeRunsLeft: number): string {
  if (expiresAt) return `Ended ${formatExpiry(expiresAt)}`;
  return `${freeRunsLeft === 0 ? 'No free runs' : formatCount(freeRunsLeft, 'free run')} left`;
}

function OfferCard({ product }: { product: Product | null }): ReactElement {
  const { freeRunsLeft } = useAllowance();
  const { expiresAt } = useEntitlement();
  return (
    <PremiumCard
      status={describeStatus(expiresAt, freeRunsLeft)}
      figure={product?.price ?? 'Nine tools'}
      suffix={product ? `a ${product.period}` : undefined}
    />
  );
}

type Props = {
  purchase: ReturnType<typeof usePurchase>;
  onAction: (action: PurchaseAction) => void;
};

/** The Paywall of a user without Premium. */
export function Offer({ purchase, onAction }: Props): ReactElement {
  const isOnline = useIsOnline();
  const hasPendingPurchase = useHasPendingPurchase();
  const productQuery = useProduct();
  const product = productQuery.data ?? null;
  const isUnavailable = productQuery.data === null;
  const isPriceMissing = productQuery.isError && !product;
  const activeAction = purchase.isPending ? purchase.variables : null;

  function getNoticeName(): PaywallNoticeName | null {
    if (hasPendingPurchase) return 'awaiting_server';
    if (isUnavailable) return 'store_unavailable';
    if (!isOnline) return 'offline';
    if (purchase.isError) return 'failed';
    // The purchase is no longer pending and Premium is off, so a retry was refused.
    if (purchase.data === 'awaiting_server') return 'rejected_by_server';
    if (purchase.data && purchase.data !== 'activated') return purchase.data;
    return isPriceMissing ? 'price_failed' : null;
  }

  function getMainButton(): { label: string; onPress: () => void } {
    // Someone who has paid is never offered the purchase again.
    if (hasPendingPurchase) return { label: 'Turn on Premium', onPress: () => onAction('retry') };
    if (isPriceMissing) return { label: 'Try again', onPress: productQuery.refetch };
    return {
      label: productQuery.isLoading ? 'Getting the price' : 'Subscribe',
      onPress: () => onAction('subscribe'),
    };
  }

  const noticeName = getNoticeName();
  const isStoreBlocked = !isOnline || isUnavailable;
  const isMainLoading = activeAction ? activeAction !== 'restore' : productQuery.isLoading;

  const footer = (
    <>
      <Button
        {...getMainButton()}
        isLoading={isMainLoading}
        disabled={activeAction !== null || (hasPendingPurchase ? !isOnline : isStoreBlocked)}
      />
      {!hasPendingPurchase && (
        <Column align="center">
          <TextButton
            label={activeAction === 'restore' ? 'Restoring…' : 'Restore purchases'}
            disabled={activeAction !== null || isStoreBlocked}
            onPress={() => onAction('restore')}
          />
        </Column>
      )}
    </>
  );

  return (
    <SheetScreen title="Premium" cancelLabel="Not now" footer={footer}>
      {hasPendingPurchase ? (
        <PremiumCard status="Paid" figure="Almost there" />
      ) : (
        <OfferCard product={product} />
      )}
      {noticeName && <PaywallNotice name={noticeName} />}
      <Benefits />
      <Caption>
        {product &&
          `Renews at ${product.price} a ${product.period} until you cancel in your store account, at least a day before the renewal. `}
        Fair use is {DAILY_RUN_LIMIT} runs a day, reset at midnight. Your records, calculations and
        saved results are always free.
      </Caption>
    </SheetScreen>
  );
}
