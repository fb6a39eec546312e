import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { toOptions } from '@/components/ui/options';
import { Select } from '@/components/ui/select-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { useDeleteAllData } from '@/hooks/data-deletion';
import { refreshDatabaseQueries } from '@/hooks/database';
import { useIsOnline } from '@/hooks/network';
import { showSuccess } from '@/libs/toast';
import { useServices } from '@/services/context';

import type { FakeBilling } from '../fakes/billing';
import { HOUSEHOLD, insertSampleSets, type SampleSetName } from '../samples';
import { runTarget } from '../server-address';

const RUN_TARGETS = toOptions({
  django: 'Django',
  ok: 'Mock: canned chunks',
  slow: 'Mock: slow',
  timeout: 'Mock: timeout',
  'provider-failure': 'Mock: provider failure',
  500: 'Mock: 500',
  402: 'Mock: 402',
  429: 'Mock: 429',
} as Record<string, string>);

const PURCHASE_OUTCOMES = toOptions<FakeBilling['outcome']>({
  purchased: 'Granted',
  cancelled: 'Cancelled',
  refused: 'Refused',
  deferred: 'Awaiting approval',
  failed: 'Failed',
});

function setPurchaseOutcome(billing: FakeBilling, outcome: FakeBilling['outcome']): void {
  billing.outcome = outcome;
}

function setRunTarget(target: string): void {
  runTarget.scenario = target === 'django' ? null : target;
}

export function DevSheet({ onClose }: { onClose: () => void }): ReactElement {
  const services = useServices();
  // Every dev entry hands in `FakeBilling`.
  const billing = services.billing as FakeBilling;
  const queryClient = useQueryClient();
  const deleteAllData = useDeleteAllData();
  const isOnline = useIsOnline();
  const [target, setTarget] = useState(runTarget.scenario ?? 'django');
  const [outcome, setOutcome] = useState(billing.outcome);

  async function replaceRecords(samples: SampleSetName[], message: string): Promise<void> {
    const isConfirmed = await services.dialogs.confirm({
      title: 'Replace all records?',
      message: 'Everything stored in this app is deleted first.',
      confirmLabel: 'Replace',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAllData.mutateAsync();
    insertSampleSets(services, samples);
    await refreshDatabaseQueries(queryClient);
    showSuccess(message);
    onClose();
  }

  return (
    <BottomSheet isVisible title="Dev menu" onClose={onClose}>
      <ListCard>
        <ListRow
          icon="people"
          title="Load the sample household"
          subtitle="A plan, bills, documents and an appeal for every tool"
          onPress={() => replaceRecords(HOUSEHOLD, 'Sample household loaded')}
        />
        <ListRow
          icon="trash"
          tone="danger"
          title="Clear all records"
          onPress={() => replaceRecords([], 'Records cleared')}
        />
      </ListCard>
      <ListCard>
        <Select
          label="Runs go to"
          variant="row"
          options={RUN_TARGETS}
          value={target}
          onChange={(next) => {
            setRunTarget(next);
            setTarget(next);
          }}
        />
        <Select
          label="Next purchase"
          variant="row"
          options={PURCHASE_OUTCOMES}
          value={outcome}
          onChange={(next) => {
            setPurchaseOutcome(billing, next);
            setOutcome(next);
          }}
        />
        <SwitchRow
          title="Offline"
          value={!isOnline}
          onChange={(isOffline) => onlineManager.setOnline(!isOffline)}
        />
      </ListCard>
    </BottomSheet>
  );
}
