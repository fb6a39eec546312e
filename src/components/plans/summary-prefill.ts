import { getYear } from '@/domain/calendar-date';
import { parseBenefitSummary } from '@/domain/documents';
import type { PlanDraft } from '@/domain/plan';

import { toPlanFormValues, type PlanFormValues } from './plan-form';

function omitUndefined<Values extends object>(values: Values): Partial<Values> {
  const entries = Object.entries(values).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries) as Partial<Values>;
}

/** Returns `base` with the terms of a scanned summary of benefits applied, as form values. */
export function prefillFromSummary(
  text: string,
  base: Partial<PlanDraft> & { year: number },
): PlanFormValues {
  const summary = parseBenefitSummary(text);
  const startDate = summary.coverageStartDate;
  const family = omitUndefined({
    deductibleCents: summary.familyDeductibleCents,
    oopMaxCents: summary.familyOopMaxCents,
  });
  const outOfNetwork = omitUndefined({
    deductibleCents: summary.outOfNetworkDeductibleCents,
    oopMaxCents: summary.outOfNetworkOopMaxCents,
    coinsurancePct: summary.outOfNetworkCoinsurancePct,
  });
  const values = toPlanFormValues({
    ...base,
    ...omitUndefined({
      name: summary.planName,
      insurer: summary.insurer,
      type: summary.planType,
      deductibleCents: summary.deductibleCents,
      oopMaxCents: summary.oopMaxCents,
      coinsurancePct: summary.coinsurancePct,
      copays: summary.copays.length > 0 ? summary.copays : undefined,
      year: startDate === undefined ? undefined : getYear(startDate),
      startDate,
    }),
    family: { ...base.family, ...family },
    outOfNetwork: { ...base.outOfNetwork, ...outOfNetwork },
  });
  // A summary prints family limits for everyone, so the user decides whether they apply.
  values.family.isEnabled = Boolean(base.family);
  values.outOfNetwork.isEnabled = values.outOfNetwork.deductible !== '';
  return values;
}
