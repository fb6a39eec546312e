import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Notice } from '@/components/ui/notice';
import type { PurchaseOutcome } from '@/hooks/billing';

export type PaywallNoticeName =
  | Exclude<PurchaseOutcome, 'activated'>
  | 'failed'
  | 'offline'
  | 'price_failed'
  | 'store_unavailable';

const NOTICES: Record<PaywallNoticeName, ComponentProps<typeof Notice>> = {
  awaiting_server: {
    tone: 'blue',
    icon: 'time',
    title: 'Your purchase is safe',
    message:
      'We couldn’t reach Evenbill to turn Premium on. We’ll keep trying, and you won’t pay twice.',
  },
  rejected_by_server: {
    tone: 'danger',
    title: 'The store didn’t confirm this subscription',
    message: 'If you were charged, tap Restore purchases. You won’t pay twice.',
  },
  cancelled: { tone: 'neutral', title: 'Purchase cancelled', message: 'You weren’t charged.' },
  refused: {
    tone: 'danger',
    title: 'The store declined the payment',
    message: 'You weren’t charged. Check the payment method in your store account.',
  },
  deferred: {
    tone: 'blue',
    icon: 'time',
    title: 'Waiting for the store',
    message: 'Premium turns on by itself once the payment is approved.',
  },
  nothing_to_restore: {
    tone: 'neutral',
    title: 'Nothing to restore',
    message: 'This store account has no active subscription. Did you subscribe with another one?',
  },
  failed: {
    tone: 'danger',
    title: 'The store couldn’t finish',
    message: 'Try again. If you were charged, tap Restore purchases.',
  },
  offline: {
    tone: 'warning',
    icon: 'cloud-offline',
    title: 'Needs a connection',
    message: 'Go online to subscribe or restore a purchase.',
  },
  price_failed: {
    tone: 'warning',
    title: 'Couldn’t get the price',
    message: 'The store didn’t answer. Try again in a moment.',
  },
  store_unavailable: {
    tone: 'warning',
    title: 'Purchases aren’t available right now',
    message: 'Your records, calculations and saved results still work.',
  },
};

/** Announces itself, because it appears away from the button that caused it. */
export function PaywallNotice({ name }: { name: PaywallNoticeName }): ReactElement {
  const notice = NOTICES[name];
  useEffect(() => AccessibilityInfo.announceForAccessibility(notice.title), [notice]);
  return <Notice {...notice} />;
}
