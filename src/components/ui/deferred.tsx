import { useDeferredValue, type ReactNode } from 'react';

/** Mounts content below the fold in a second render, so the top of the screen paints sooner. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
