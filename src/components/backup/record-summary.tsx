import type { ReactElement } from 'react';

import { SummaryCard, SummaryStats } from '@/components/ui/summary-card';
import { countAllRecords, type RecordCounts } from '@/domain/backup';

const LABELS: [keyof RecordCounts, string][] = [
  ['plans', 'Plans'],
  ['bills', 'Bills'],
  ['documents', 'Documents'],
  ['appeals', 'Appeals'],
  ['results', 'Results'],
];

export function RecordSummary({
  label,
  counts,
}: {
  label: string;
  counts: RecordCounts;
}): ReactElement {
  const total = countAllRecords(counts);
  const stats = LABELS.filter(([key]) => counts[key] > 0).map(([key, statLabel]) => ({
    label: statLabel,
    value: counts[key].toLocaleString('en-US'),
  }));
  return (
    <SummaryCard
      label={label}
      figure={total.toLocaleString('en-US')}
      suffix={total === 1 ? 'record' : 'records'}
    >
      {stats.length > 0 && <SummaryStats stats={stats} />}
    </SummaryCard>
  );
}
