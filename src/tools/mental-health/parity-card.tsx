import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/bars';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Term } from '@/components/ui/term';
import { Caption, Text } from '@/components/ui/text';
import { PARITY_VERDICTS, type ParityComparison } from '@/domain/mental-health';
import { formatMoney } from '@/domain/money';
import { BENEFIT_CATEGORY_LABELS } from '@/domain/plan';

const TONES = { ok: 'success', unknown: 'blue', concern: 'warning' } as const;

export function ParityCard({ parity }: { parity: ParityComparison }): ReactElement {
  const rows = [parity.therapy, ...parity.medical];
  const scaleCents = Math.max(1, ...rows.map((row) => row.visitCents));
  const { level, title, detail } = PARITY_VERDICTS[parity.verdict];
  return (
    <>
      <Card gap="lg">
        {rows.map((row) => (
          <Column key={row.category} gap="xs">
            <Row wrap justify="space-between" gap="xxs">
              <Text>{BENEFIT_CATEGORY_LABELS[row.category]}</Text>
              <Text variant="bodyStrong">{row.terms}</Text>
            </Row>
            <ProgressBar
              label={`${BENEFIT_CATEGORY_LABELS[row.category]}: ${formatMoney(row.visitCents)}`}
              value={row.visitCents}
              total={scaleCents}
              color={row === parity.therapy ? 'violet' : 'primary'}
            />
          </Column>
        ))}
        <Term id="parity">
          <Caption>A parity check, from the terms you entered</Caption>
        </Term>
      </Card>
      <Notice tone={TONES[level]} title={title} message={detail} />
    </>
  );
}
