import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { getCurrentAppeals } from '@/domain/appeals';
import { useAppeals } from '@/hooks/appeals';

import { AppealRow } from './appeal-row';

export function BillAppeals({ billId }: { billId: string }): ReactElement | null {
  const appeals = getCurrentAppeals(useAppeals()).filter((appeal) => appeal.billId === billId);
  if (appeals.length === 0) return null;
  return (
    <Section title={appeals.length === 1 ? 'Appeal' : 'Appeals'}>
      <ListCard>
        {appeals.map((appeal) => (
          <AppealRow key={appeal.id} appeal={appeal} />
        ))}
      </ListCard>
    </Section>
  );
}
