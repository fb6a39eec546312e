import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { createQueryClient } from '@/hooks/query-client';
import { ServicesContext } from '@/services/context';
import type { Services } from '@/services/types';

type Props = { services: Services; children: ReactNode };

export function AppProviders({ services, children }: Props): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => services.network.subscribe(setOnline));
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
