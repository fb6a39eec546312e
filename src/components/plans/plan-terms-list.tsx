import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { formatDate } from '@/domain/calendar-date';
import { formatMoneyShort } from '@/domain/money';
import {
  COVERAGE_SOURCE_LABELS,
  NO_MAXIMUM_CENTS,
  PAY_FREQUENCY_LABELS,
  PLAN_TYPE_LABELS,
  type Plan,
  type PlanLimits,
} from '@/domain/plan';
import { getPlanPeriod } from '@/domain/plan-year';

type TermRow = { title: string; value?: string | null; subtitle?: string };

function describeLimits({ deductibleCents, oopMaxCents }: PlanLimits): string {
  const maximum = oopMaxCents < NO_MAXIMUM_CENTS ? formatMoneyShort(oopMaxCents) : 'no';
  return `${formatMoneyShort(deductibleCents)} deductible, ${maximum} maximum`;
}

function formatOptionalMoney(cents: number | null): string | null {
  return cents === null ? null : formatMoneyShort(cents);
}

function listTermRows(plan: Plan): TermRow[] {
  const { family, outOfNetwork } = plan;
  const { startDate, endDate } = getPlanPeriod(plan);
  return [
    { title: 'In network', subtitle: describeLimits(plan), value: `then ${plan.coinsurancePct}%` },
    {
      title: 'Out of network',
      subtitle: outOfNetwork ? describeLimits(outOfNetwork) : undefined,
      value: outOfNetwork && `then ${outOfNetwork.coinsurancePct}%`,
    },
    {
      title: 'Family',
      subtitle: family ? describeLimits(family) : undefined,
      value: family && (family.isEmbedded ? 'Per person too' : 'Shared'),
    },
    ...plan.copays.map(({ label, cents, afterDeductible }) => ({
      title: label,
      subtitle: afterDeductible ? 'After the deductible' : undefined,
      value: `${formatMoneyShort(cents)} copay`,
    })),
    {
      title: 'Premium',
      subtitle: PAY_FREQUENCY_LABELS[plan.premiumFrequency],
      value: formatOptionalMoney(plan.premiumCents),
    },
    { title: 'FSA balance', value: formatOptionalMoney(plan.fsaBalanceCents) },
    { title: 'HSA balance', value: formatOptionalMoney(plan.hsaBalanceCents) },
    { title: 'Insurer', value: plan.insurer },
    {
      title: 'Coverage',
      subtitle: COVERAGE_SOURCE_LABELS[plan.coverageSource],
      value: PLAN_TYPE_LABELS[plan.type],
    },
    { title: 'Plan year', value: `${formatDate(startDate)} – ${formatDate(endDate)}` },
  ];
}

export function PlanTermsList({ plan }: { plan: Plan }): ReactElement {
  return (
    <ListCard>
      {listTermRows(plan).map(({ value, ...row }, index) =>
        value ? <ListRow key={index} {...row} value={value} /> : null,
      )}
    </ListCard>
  );
}
