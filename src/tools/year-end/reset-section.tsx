import { useState, type ReactElement } from 'react';

import { AmountSheet } from '@/components/forms/amount-sheet';
import { ProgressBar } from '@/components/ui/bars';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { Caption, Text } from '@/components/ui/text';
import { formatDate } from '@/domain/calendar-date';
import { formatMoneyShort } from '@/domain/money';
import { compareAcrossReset, type YearEndOutlook } from '@/domain/year-end';

import type { YearEndRun } from './types';
import { describeResetDifference, RESET_BASIS, RESET_TITLE } from './wording';

export function ResetSection({
  run,
  outlook,
}: {
  run: YearEndRun;
  outlook: YearEndOutlook;
}): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const { careCents } = run.state;
  const { before, after, differenceCents } = compareAcrossReset(run.input.plan, careCents);
  const bars = [
    { label: `By ${formatDate(outlook.planEndDate)}`, cents: before.youOweCents, color: 'primary' },
    { label: `From ${formatDate(outlook.resetDate)}`, cents: after.youOweCents, color: 'violet' },
  ] as const;
  return (
    <Section
      title={RESET_TITLE}
      action={{ label: 'Change price', onPress: () => setIsEditing(true) }}
    >
      <Card gap="lg">
        <Column gap="xxs">
          <Caption>Your share of {formatMoneyShort(careCents)} of care</Caption>
          <Text variant="rowTitle">{describeResetDifference(differenceCents)}</Text>
        </Column>
        {bars.map(({ label, cents, color }) => (
          <Column key={color} gap="xs">
            <Row wrap justify="space-between" gap="xs">
              <Text>{label}</Text>
              <Text variant="amount">{formatMoneyShort(cents)}</Text>
            </Row>
            <ProgressBar
              label={`${label}: ${formatMoneyShort(cents)}`}
              value={cents}
              total={Math.max(1, careCents)}
              color={color}
            />
          </Column>
        ))}
        <Caption>{RESET_BASIS}</Caption>
      </Card>
      {isEditing && (
        <AmountSheet
          title="Price of the care"
          label="Price before insurance pays"
          cents={careCents}
          onSave={(cents) => run.updateState({ careCents: cents })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}
