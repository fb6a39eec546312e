import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getEntitlement, saveEntitlement } from '@/db/entitlement';
import { getAllowance, type Allowance, type CachedEntitlement } from '@/domain/entitlement';
import { useServices } from '@/services/context';

import { useToday } from './clock';
import { refreshDatabaseQueries, useDatabaseQuery, writeDatabase } from './database';

export const ENTITLEMENT_SYNC_KEY = ['entitlement-sync'];

export function useEntitlement(): CachedEntitlement {
  return useDatabaseQuery(['entitlement'], getEntitlement);
}

export function useAllowance(): Allowance {
  const { clock } = useServices();
  // Subscribes to the date, so the daily count resets at midnight on an open screen.
  useToday();
  return getAllowance(useEntitlement(), clock.getNow());
}

/** Refreshes the cached entitlement at launch, on reconnection and on return to the foreground. */
export function useEntitlementSync(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  useQuery({
    queryKey: ENTITLEMENT_SYNC_KEY,
    networkMode: 'online',
    staleTime: 0,
    refetchOnReconnect: true,
    queryFn: async () => {
      const entitlement = await services.api.getEntitlement();
      writeDatabase(services, (context) => saveEntitlement(context, entitlement));
      await refreshDatabaseQueries(queryClient);
      return entitlement;
    },
  });
}
