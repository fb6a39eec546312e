import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { getYear } from '@/domain/calendar-date';
import {
  BENEFIT_CATEGORIES,
  BENEFIT_CATEGORY_LABELS,
  COVERAGE_SOURCES,
  FSA_RULES,
  FUNDING_TYPES,
  isPrivateCoverage,
  NO_MAXIMUM_CENTS,
  PAY_FREQUENCIES,
  PLAN_TYPES,
  type PlanDraft,
  type PlanLimits,
} from '@/domain/plan';
import {
  moneySchema,
  optionalDateSchema,
  optionalMoneySchema,
  percentSchema,
  toMoneyText,
  yearSchema,
} from '@/libs/form-schemas';

const nameSchema = z.string().trim().max(100, 'Keep this to 100 characters or fewer');

const limitFields = {
  deductible: moneySchema,
  oopMax: optionalMoneySchema,
  deductibleMet: optionalMoneySchema,
  oopMet: optionalMoneySchema,
};

type ParsedLimits = z.output<z.ZodObject<typeof limitFields>>;
type LimitTexts = Record<keyof typeof limitFields, string>;

/** Spending toward the deductible also counts toward the maximum, so `oopMet` is never lower. */
function toLimits({ deductible, oopMax, deductibleMet, oopMet }: ParsedLimits): PlanLimits {
  return {
    deductibleCents: deductible,
    oopMaxCents: oopMax ?? NO_MAXIMUM_CENTS,
    deductibleMetCents: Math.min(deductibleMet ?? 0, deductible),
    oopMetCents: Math.max(oopMet ?? 0, deductibleMet ?? 0),
  };
}

/** A section that is switched off keeps its typed text, which is then not validated. */
function createSectionSchema<Fields extends z.ZodRawShape>(fields: Fields) {
  return z.discriminatedUnion('isEnabled', [
    z.object({ isEnabled: z.literal(false) }).transform(() => null),
    z.object({ ...fields, isEnabled: z.literal(true) }),
  ]);
}

const copaySchema = z.object({
  category: z.enum(BENEFIT_CATEGORIES),
  label: nameSchema,
  amount: moneySchema,
  afterDeductible: z.boolean(),
});

const fieldsSchema = z.object({
  ...limitFields,
  name: nameSchema.min(1, 'Give this plan a name'),
  insurer: nameSchema,
  type: z.enum(PLAN_TYPES),
  year: yearSchema,
  startDate: optionalDateSchema,
  coverageSource: z.enum(COVERAGE_SOURCES),
  funding: z.enum(FUNDING_TYPES),
  coinsurance: percentSchema,
  amountsMetDate: optionalDateSchema,
  copays: z.array(copaySchema),
  family: createSectionSchema({ ...limitFields, oopMax: moneySchema, isEmbedded: z.boolean() }),
  outOfNetwork: createSectionSchema({ ...limitFields, coinsurance: percentSchema }),
  premium: optionalMoneySchema,
  premiumFrequency: z.enum(PAY_FREQUENCIES),
  isHsaEligible: z.boolean(),
  employerHsa: optionalMoneySchema,
  hsaBalance: optionalMoneySchema,
  fsaBalance: optionalMoneySchema,
  fsaRule: z.enum(FSA_RULES).nullable(),
  fsaDeadline: optionalDateSchema,
});

type ParsedFields = z.output<typeof fieldsSchema>;

function checkFields(fields: ParsedFields, context: z.RefinementCtx): void {
  const addError = (path: (string | number)[], message: string): void =>
    context.addIssue({ code: 'custom', path, message });

  if (fields.startDate && getYear(fields.startDate) !== fields.year) {
    addError(['startDate'], `This date isn’t in the plan year you entered, ${fields.year}`);
  }
  fields.copays.forEach(({ category }, index) => {
    const firstIndex = fields.copays.findIndex((copay) => copay.category === category);
    if (category !== 'other' && firstIndex < index) {
      addError(['copays', index, 'category'], 'This kind of care already has a copay');
    }
  });
}

function toPlanDraft(fields: ParsedFields): PlanDraft {
  const { family, outOfNetwork } = fields;
  return {
    ...toLimits(fields),
    name: fields.name,
    insurer: fields.insurer,
    type: fields.type,
    year: fields.year,
    startDate: fields.startDate,
    coverageSource: fields.coverageSource,
    funding: fields.coverageSource === 'employer' ? fields.funding : 'unknown',
    coinsurancePct: fields.coinsurance,
    amountsMetDate: fields.amountsMetDate,
    copays: fields.copays.map(({ category, label, amount, afterDeductible }) => ({
      category,
      label: category === 'other' && label !== '' ? label : BENEFIT_CATEGORY_LABELS[category],
      cents: amount,
      afterDeductible,
    })),
    family: family && {
      // The family has met at least what this member has met.
      ...toLimits({
        ...family,
        deductibleMet: Math.max(family.deductibleMet ?? 0, fields.deductibleMet ?? 0),
        oopMet: Math.max(family.oopMet ?? 0, fields.oopMet ?? 0),
      }),
      isEmbedded: family.isEmbedded,
    },
    outOfNetwork: outOfNetwork && {
      ...toLimits(outOfNetwork),
      coinsurancePct: outOfNetwork.coinsurance,
    },
    premiumCents: fields.premium,
    premiumFrequency: fields.premiumFrequency,
    isHsaEligible: fields.isHsaEligible,
    employerHsaCents: fields.employerHsa,
    hsaBalanceCents: fields.hsaBalance,
    fsaBalanceCents: fields.fsaBalance,
    fsaRule: fields.fsaRule,
    fsaDeadline: fields.fsaDeadline,
  };
}

export type PlanFormValues = Omit<z.input<typeof fieldsSchema>, 'family' | 'outOfNetwork'> & {
  family: LimitTexts & { isEnabled: boolean; isEmbedded: boolean };
  outOfNetwork: LimitTexts & { isEnabled: boolean; coinsurance: string };
};

export type PlanFormControl = Control<PlanFormValues, unknown, PlanDraft>;

export const planFormSchema = fieldsSchema
  .refine(({ oopMax, coverageSource }) => oopMax !== null || !isPrivateCoverage(coverageSource), {
    path: ['oopMax'],
    message: 'Enter an amount',
    // Reported together with the other required fields, not after they are fixed.
    when: () => true,
  })
  .transform((fields, context) => {
    checkFields(fields, context);
    return toPlanDraft(fields);
  }) as z.ZodType<PlanDraft, PlanFormValues>;

function toLimitTexts(limits: Partial<PlanLimits> | null | undefined): LimitTexts {
  return {
    deductible: toMoneyText(limits?.deductibleCents),
    oopMax: limits?.oopMaxCents === NO_MAXIMUM_CENTS ? '' : toMoneyText(limits?.oopMaxCents),
    deductibleMet: toMoneyText(limits?.deductibleMetCents || null),
    oopMet: toMoneyText(limits?.oopMetCents || null),
  };
}

type PartialPlan = Partial<Omit<PlanDraft, 'family' | 'outOfNetwork'>> & {
  year: number;
  family?: Partial<NonNullable<PlanDraft['family']>> | null;
  outOfNetwork?: Partial<NonNullable<PlanDraft['outOfNetwork']>> | null;
};

/** An absent amount becomes a blank field. Pass `{ year }` alone for a new plan. */
export function toPlanFormValues(plan: PartialPlan): PlanFormValues {
  const { family, outOfNetwork } = plan;
  return {
    ...toLimitTexts(plan),
    name: plan.name ?? '',
    insurer: plan.insurer ?? '',
    type: plan.type ?? 'ppo',
    year: String(plan.year),
    startDate: plan.startDate ?? null,
    coverageSource: plan.coverageSource ?? 'employer',
    funding: plan.funding ?? 'unknown',
    coinsurance: plan.coinsurancePct?.toString() ?? '',
    amountsMetDate: plan.amountsMetDate ?? null,
    copays: (plan.copays ?? []).map(({ cents, category, label, afterDeductible }) => ({
      category,
      label: category === 'other' ? label : '',
      amount: toMoneyText(cents),
      afterDeductible,
    })),
    family: {
      ...toLimitTexts(family),
      isEnabled: Boolean(family),
      isEmbedded: family?.isEmbedded ?? true,
    },
    outOfNetwork: {
      ...toLimitTexts(outOfNetwork),
      isEnabled: Boolean(outOfNetwork),
      coinsurance: outOfNetwork?.coinsurancePct?.toString() ?? '',
    },
    premium: toMoneyText(plan.premiumCents),
    premiumFrequency: plan.premiumFrequency ?? 'monthly',
    isHsaEligible: plan.isHsaEligible ?? false,
    employerHsa: toMoneyText(plan.employerHsaCents),
    hsaBalance: toMoneyText(plan.hsaBalanceCents),
    fsaBalance: toMoneyText(plan.fsaBalanceCents),
    fsaRule: plan.fsaRule ?? null,
    fsaDeadline: plan.fsaDeadline ?? null,
  };
}
