import type { ReactElement } from 'react';

import { LegendRow } from '@/components/breakdown/amount-breakdown';
import { StackedBar } from '@/components/ui/bars';
import { Card, Separator } from '@/components/ui/card';
import { Caption } from '@/components/ui/text';
import type { CostShare } from '@/domain/cost-share';
import {
  describeLimitsAfter,
  listShareSteps,
  type Scenario,
  type ShareStep,
} from '@/domain/coverage';
import { formatMoney } from '@/domain/money';
import type { TermId } from '@/domain/terms';
import type { ColorName } from '@/libs/theme';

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
      {steps.map(({ kind, label, detail, cents }) => (
        <LegendRow
          key={kind}
          title={label}
          detail={detail}
          cents={cents}
          color={STEP_COLORS[kind]}
          term={STEP_TERMS[kind]}
        />
      ))}
      <Separator />
      <Caption>{describeLimitsAfter(scenario, share)}</Caption>
    </Card>
  );
}
