import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { ProgressBar } from '@/components/ui/bars';
import { Column, Row, WrapCell } from '@/components/ui/layout';
import { SummaryCard } from '@/components/ui/summary-card';
import { Text } from '@/components/ui/text';
import { getRemainingLimits } from '@/domain/cost-share';
import { formatMoneyShort } from '@/domain/money';
import {
  getCostShareTerms,
  getPrimaryLimits,
  NO_MAXIMUM_CENTS,
  type Plan,
  type PlanLimits,
} from '@/domain/plan';
import { getPlanStatus } from '@/domain/plan-year';
import { useToday } from '@/hooks/clock';

import { getPlanLabel } from './plan-labels';

type LimitProgressProps = { label: string; suffix: string; metCents: number; limitCents: number };

function LimitProgress({ label, suffix, metCents, limitCents }: LimitProgressProps): ReactElement {
  return (
    <WrapCell>
      <Column gap="xs">
        <ProgressBar label={label} value={metCents} total={limitCents} color="onSummary" />
        <Text variant="caption" color="onSummary">
          {formatMoneyShort(metCents)} of {formatMoneyShort(limitCents)} {suffix}
        </Text>
      </Column>
    </WrapCell>
  );
}

/** Returns the deductible that is met first, so that its bar agrees with the amount left. */
function selectDeductibleLimits(plan: Plan): PlanLimits {
  const { family } = plan;
  if (!family) return plan;
  const { deductibleCents } = getRemainingLimits(getCostShareTerms(plan));
  const isFamilyNearer = deductibleCents < plan.deductibleCents - plan.deductibleMetCents;
  return !family.isEmbedded || isFamilyNearer ? family : plan;
}

function describeStanding(plan: Plan, isEnded: boolean): { figure: string; suffix: string } {
  const { deductibleCents, oopCents } = getRemainingLimits(getCostShareTerms(plan));
  if (isEnded) return { figure: 'Plan year over', suffix: '' };
  if (oopCents === 0)
    return { figure: 'Maximum met', suffix: 'Your plan now pays for covered care' };
  if (deductibleCents > 0) {
    const owner = selectDeductibleLimits(plan) === plan ? 'your' : 'the family';
    return { figure: formatMoneyShort(deductibleCents), suffix: `left on ${owner} deductible` };
  }
  return { figure: `${plan.coinsurancePct}%`, suffix: 'is your share now' };
}

export function PlanProgressCard({ plan }: { plan: Plan }): ReactElement {
  const status = getPlanStatus(plan, useToday());
  const limits = getPrimaryLimits(plan);
  const deductibleLimits = selectDeductibleLimits(plan);
  return (
    <SummaryCard
      label={getPlanLabel(plan)}
      accessory={status === 'upcoming' && <Badge label="Not started" tone="onSummary" />}
      {...describeStanding(plan, status === 'ended')}
    >
      <Row wrap gap="lg" align="flex-start">
        <LimitProgress
          label="Deductible"
          suffix="met"
          metCents={deductibleLimits.deductibleMetCents}
          limitCents={deductibleLimits.deductibleCents}
        />
        {limits.oopMaxCents < NO_MAXIMUM_CENTS && (
          <LimitProgress
            label="Out-of-pocket maximum"
            suffix="max"
            metCents={limits.oopMetCents}
            limitCents={limits.oopMaxCents}
          />
        )}
      </Row>
    </SummaryCard>
  );
}
