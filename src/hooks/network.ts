import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** `AppProviders` feeds the network service into TanStack Query's online manager. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(
    (listener) => onlineManager.subscribe(listener),
    () => onlineManager.isOnline(),
  );
}
