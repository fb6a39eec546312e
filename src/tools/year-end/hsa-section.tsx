import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/bars';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Caption, Text } from '@/components/ui/text';
import { formatLongDate, type CalendarDate } from '@/domain/calendar-date';
import { formatMoneyShort } from '@/domain/money';
import type { HsaStatus } from '@/domain/year-end';

import { describeHsaRoom, HSA_NOTE } from './wording';

export function HsaSection({ hsa, today }: { hsa: HsaStatus; today: CalendarDate }): ReactElement {
  const { limitCents, contributedCents, balanceCents, deadline } = hsa;
  const hasProgress = limitCents !== null && contributedCents !== null;
  const progress =
    hasProgress && `${formatMoneyShort(contributedCents)} of ${formatMoneyShort(limitCents)} added`;
  return (
    <Section title="Your HSA">
      <Card gap="sm">
        <Text variant="rowTitle">{describeHsaRoom(hsa, today)}</Text>
        {progress && <ProgressBar label={progress} value={contributedCents} total={limitCents} />}
        <Caption>
          {[progress, `Deadline ${formatLongDate(deadline)}`].filter(Boolean).join(' · ')}
        </Caption>
        <Text>
          {balanceCents !== null && `Your ${formatMoneyShort(balanceCents)} stays yours. `}
          {HSA_NOTE}
        </Text>
      </Card>
    </Section>
  );
}
