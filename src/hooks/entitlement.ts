import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getEntitlement, saveEntitlement } from '@/db/entitlement';
import { deletePendingPurchase, getPendingPurchase } from '@/db/pending-purchase';
import { getAllowance, type Allowance, type CachedEntitlement } from '@/domain/entitlement';
import { useServices } from '@/services/context';
import { fetchEntitlement } from '@/services/purchases';

import { useToday } from './clock';
import { refreshDatabaseQueries, useDatabaseQuery, writeDatabase } from './database';

export const ENTITLEMENT_SYNC_KEY = ['entitlement-sync'];

const PURCHASE_RETRY_MS = 15_000;

export function useEntitlement(): CachedEntitlement {
  return useDatabaseQuery(['entitlement'], getEntitlement);
}

export function useAllowance(): Allowance {
  const { clock } = useServices();
  // Subscribes to the date, so the daily count resets at midnight on an open screen.
  useToday();
  return getAllowance(useEntitlement(), clock.getNow());
}

/** True while the store has charged the user and the server has not answered the receipt. */
export function useHasPendingPurchase(): boolean {
  return useDatabaseQuery(['pending-purchase'], (db) => getPendingPurchase(db) !== null);
}

/**
 * Refreshes the cached entitlement at launch, on reconnection and on return to the foreground. It
 * is also the one place that submits a pending purchase, and retries until the server answers.
 */
export function useEntitlementSync(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const hasPendingPurchase = useHasPendingPurchase();
  useQuery({
    queryKey: ENTITLEMENT_SYNC_KEY,
    networkMode: 'online',
    staleTime: 0,
    refetchOnReconnect: true,
    refetchInterval: hasPendingPurchase && PURCHASE_RETRY_MS,
    queryFn: async ({ signal }) => {
      const entitlement = await fetchEntitlement(services, getPendingPurchase(services.database));
      // A purchase cancels the request in flight, whose late answer would undo that purchase.
      if (signal.aborted) return entitlement;
      writeDatabase(services, (context) => {
        saveEntitlement(context, entitlement);
        deletePendingPurchase(context);
      });
      await refreshDatabaseQueries(queryClient, ['entitlement', 'pending-purchase']);
      return entitlement;
    },
  });
}
