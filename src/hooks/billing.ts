import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getEntitlement } from '@/db/entitlement';
import { getPendingPurchase, savePendingPurchase } from '@/db/pending-purchase';
import { getAllowance } from '@/domain/entitlement';
import type { Product, Purchase } from '@/services/account';
import { useServices } from '@/services/context';
import { runSystemPrompt } from '@/services/system-prompt';

import { refreshDatabaseQueries, writeDatabase } from './database';
import { ENTITLEMENT_SYNC_KEY } from './entitlement';

/** `retry` submits the pending purchase again. */
export type PurchaseAction = 'subscribe' | 'restore' | 'retry';

export type PurchaseOutcome =
  | 'activated'
  | 'awaiting_server'
  | 'rejected_by_server'
  | 'cancelled'
  | 'refused'
  | 'deferred'
  | 'nothing_to_restore';

export function useProduct(): UseQueryResult<Product | null> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['product'],
    queryFn: () => billing.getProduct(),
    networkMode: 'online',
    staleTime: 0,
    refetchOnWindowFocus: false,
  });
}

/** The mutation fails only when the store does. A receipt is stored before it is submitted. */
export function usePurchase(): UseMutationResult<PurchaseOutcome, Error, PurchaseAction> {
  const services = useServices();
  const queryClient = useQueryClient();
  const { billing, clock, database } = services;

  async function syncEntitlement(): Promise<PurchaseOutcome> {
    await queryClient.cancelQueries({ queryKey: ENTITLEMENT_SYNC_KEY });
    await queryClient.invalidateQueries({ queryKey: ENTITLEMENT_SYNC_KEY });
    if (getPendingPurchase(database)) return 'awaiting_server';
    const { isPremium } = getAllowance(getEntitlement(database), clock.getNow());
    return isPremium ? 'activated' : 'rejected_by_server';
  }

  function activatePurchase(purchase: Purchase): Promise<PurchaseOutcome> {
    writeDatabase(services, (context) => savePendingPurchase(context, purchase));
    return syncEntitlement();
  }

  async function runAction(action: PurchaseAction): Promise<PurchaseOutcome> {
    if (action === 'retry') return syncEntitlement();
    if (action === 'restore') {
      const purchase = await runSystemPrompt(() => billing.restore());
      return purchase ? activatePurchase(purchase) : 'nothing_to_restore';
    }
    const result = await runSystemPrompt(() => billing.purchase());
    return result.status === 'purchased' ? activatePurchase(result.purchase) : result.status;
  }

  return useMutation({
    mutationFn: runAction,
    onSettled: () => refreshDatabaseQueries(queryClient),
  });
}
