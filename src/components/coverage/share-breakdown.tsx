import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LegendDot, StackedBar } from '@/components/ui/bars';
import { Card, Separator } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Term } from '@/components/ui/term';
import { Caption, Text } from '@/components/ui/text';
import type { CostShare } from '@/domain/cost-share';
import {
  describeLimitsAfter,
  listShareSteps,
  type Scenario,
  type ShareStep,
} from '@/domain/coverage';
import { formatMoney } from '@/domain/money';
import type { TermId } from '@/domain/terms';
import { spacing, type ColorName } from '@/libs/theme';

const STEP_COLORS: Record<ShareStep['kind'], ColorName> = {
  deductible: 'primary',
  copay: 'blue',
  coinsurance: 'violet',
  balance_bill: 'warning',
  not_covered: 'danger',
  plan: 'track',
};

const STEP_TERMS: Partial<Record<ShareStep['kind'], TermId>> = {
  deductible: 'deductible',
  copay: 'copay',
  coinsurance: 'coinsurance',
  balance_bill: 'balanceBill',
};

function StepRow({ step }: { step: ShareStep }): ReactElement {
  const termId = STEP_TERMS[step.kind];
  const title = <Text variant="rowTitle">{step.label}</Text>;
  return (
    <Row>
      <LegendDot color={STEP_COLORS[step.kind]} />
      <Row fill wrap style={styles.content}>
        <Column gap="xxs" style={styles.titles}>
          {termId ? <Term id={termId}>{title}</Term> : title}
          <Caption>{step.detail}</Caption>
        </Column>
        <Text variant="amount">{formatMoney(step.cents)}</Text>
      </Row>
    </Row>
  );
}

/** The arithmetic of one price: a bar, its steps, and the limits that remain afterwards. */
export function ShareBreakdown({
  scenario,
  share,
}: {
  scenario: Scenario;
  share: CostShare;
}): ReactElement {
  const steps = listShareSteps(scenario, share);
  return (
    <Card>
      {share.youOweCents > 0 && (
        <StackedBar
          label={`You pay ${formatMoney(share.youOweCents)} and your plan pays ${formatMoney(share.planPaysCents)}`}
          segments={steps.map(({ kind, cents }) => ({ value: cents, color: STEP_COLORS[kind] }))}
        />
      )}
      {steps.map((step) => (
        <StepRow key={step.kind} step={step} />
      ))}
      <Separator />
      <Caption>{describeLimitsAfter(scenario, share)}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { rowGap: spacing.xxs },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
