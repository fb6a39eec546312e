import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/bars';
import { SummaryCard } from '@/components/ui/summary-card';
import { Caption } from '@/components/ui/text';
import type { BackupProgress } from '@/domain/backup';

const STEP_LABELS: Record<BackupProgress['step'], string> = {
  deriveKey: 'Step 1 of 2 · Making a key from your passphrase',
  encrypt: 'Step 2 of 2 · Encrypting your records',
  verify: 'Step 2 of 2 · Checking the backup',
  restore: 'Restoring your records',
};

export function ProgressCard({ progress }: { progress: BackupProgress }): ReactElement {
  const label = STEP_LABELS[progress.step];
  return (
    <SummaryCard label={label} figure={`${Math.round(progress.fraction * 100)}%`}>
      <ProgressBar label={label} value={progress.fraction} total={1} color="onSummary" />
      <Caption color="onSummary">
        Keep Evenbill open. Going back cancels and changes nothing.
      </Caption>
    </SummaryCard>
  );
}
