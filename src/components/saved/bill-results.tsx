import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { useToday } from '@/hooks/clock';
import { useBillResults } from '@/hooks/result-listings';

import { ResultRow } from './result-row';

/** The section of Bill Detail that lists the bill's tool results, saved or not. */
export function BillResults({ billId }: { billId: string }): ReactElement | null {
  const results = useBillResults(billId);
  const today = useToday();
  if (results.length === 0) return null;
  return (
    <Section title="Results">
      <ListCard>
        {results.map((result) => (
          <ResultRow key={result.id} result={result} today={today} />
        ))}
      </ListCard>
    </Section>
  );
}
