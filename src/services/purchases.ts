import { getFailureCode } from '@/api/failure';
import type { Schemas } from '@/api/types';

import type { Purchase } from './account';
import type { Services } from './types';

type Entitlement = Schemas['Entitlement'];

/** Rejects unless the server accepts or definitely refuses `purchase`. */
async function submitPurchase(api: Services['api'], purchase: Purchase): Promise<Entitlement> {
  try {
    return await api.submitPurchase(purchase);
  } catch (error) {
    if (getFailureCode(error) !== 'invalid_receipt') throw error;
    return api.getEntitlement();
  }
}

/** Returns the server's entitlement, after giving it any subscription that it does not know. */
export async function fetchEntitlement(
  { api, billing }: Pick<Services, 'api' | 'billing'>,
  pendingPurchase: Purchase | null,
): Promise<Entitlement> {
  if (pendingPurchase) return submitPurchase(api, pendingPurchase);

  const entitlement = await api.getEntitlement();
  if (entitlement.premium) return entitlement;
  try {
    // Covers a renewal, an approved deferred purchase and a device token replaced after a 401.
    const purchase = await billing.getEntitlement();
    return purchase ? await api.submitPurchase(purchase) : entitlement;
  } catch {
    // The store keeps that purchase, so the next refresh tries again.
    return entitlement;
  }
}
