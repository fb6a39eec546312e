import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/bars';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SummaryCard } from '@/components/ui/summary-card';
import { Caption } from '@/components/ui/text';
import type { BackupProgress } from '@/domain/backup';

type Step = BackupProgress['step'];

const STEP_TITLES: Record<Step, string> = {
  deriveKey: 'Make a key from your passphrase',
  encrypt: 'Encrypt your records and photos',
  verify: 'Check the whole file',
  restore: 'Restore your records and photos',
};

const STEP_STATES = {
  done: { icon: 'checkmark', tone: 'success', subtitle: 'Done' },
  current: { icon: 'sync', tone: 'primary', subtitle: 'Working…' },
  next: { icon: 'ellipsis-horizontal', tone: 'neutral', subtitle: 'Next' },
} as const;

function getStepState(index: number, currentIndex: number): keyof typeof STEP_STATES {
  if (index === currentIndex) return 'current';
  return index < currentIndex ? 'done' : 'next';
}

type Props = { steps: readonly Step[]; progress: BackupProgress };

export function BackupProgressView({ steps, progress }: Props): ReactElement {
  const currentIndex = steps.indexOf(progress.step);
  const fraction = (currentIndex + progress.fraction) / steps.length;
  return (
    <>
      <SummaryCard label="Keep Evenbill open" figure={`${Math.round(fraction * 100)}%`}>
        <ProgressBar label="Progress" value={fraction} total={1} color="onSummary" />
      </SummaryCard>
      <ListCard>
        {steps.map((step, index) => (
          <ListRow
            key={step}
            title={STEP_TITLES[step]}
            {...STEP_STATES[getStepState(index, currentIndex)]}
          />
        ))}
      </ListCard>
      <Caption align="center">Going back cancels, and changes nothing.</Caption>
    </>
  );
}
