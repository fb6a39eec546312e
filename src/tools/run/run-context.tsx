import { useQueryClient } from '@tanstack/react-query';
import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';

import { refreshDatabaseQueries } from '@/hooks/database';
import { useServices } from '@/services/context';

import { createRunManager, type RunManager } from './run-manager';

const RunContext = createContext<RunManager | null>(null);

export function RunProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const queryClient = useQueryClient();
  const [manager] = useState(() =>
    createRunManager({
      ...services,
      refreshQueries: () => refreshDatabaseQueries(queryClient, ['results', 'entitlement']),
    }),
  );
  return <RunContext value={manager}>{children}</RunContext>;
}

export function useRunManager(): RunManager {
  const manager = use(RunContext);
  if (!manager) throw new Error('useRunManager requires a RunProvider');
  return manager;
}
