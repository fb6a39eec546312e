import { calculatePercentage, formatMoneyShort } from '../money';
import { getCopayTerms, type BenefitCategory, type PlanDraft } from '../plan';

export type ParityRow = {
  category: BenefitCategory;
  /** The plan's rule, such as `$30 copay` or `20% after deductible`. */
  terms: string;
  /** The cost of a visit once the deductible is met, at the same price for every row. */
  visitCents: number;
  hasCopay: boolean;
  isDeductibleApplied: boolean;
};

export type ParityVerdict =
  | 'no_higher'
  | 'between'
  | 'higher'
  | 'deductible_only_for_therapy'
  | 'therapy_copay_missing'
  | 'medical_copays_missing';

export type ParityComparison = {
  therapy: ParityRow;
  medical: ParityRow[];
  verdict: ParityVerdict;
};

const MEDICAL_CATEGORIES: readonly BenefitCategory[] = ['primary_care', 'specialist'];

function createRow(plan: PlanDraft, category: BenefitCategory, allowedCents: number): ParityRow {
  const { copayCents, copayAfterDeductible = true } = getCopayTerms(plan.copays, category);
  const hasCopay = copayCents !== undefined;
  const isDeductibleApplied = copayAfterDeductible && plan.deductibleCents > 0;
  const charge = hasCopay ? `${formatMoneyShort(copayCents)} copay` : `${plan.coinsurancePct}%`;
  return {
    category,
    terms: isDeductibleApplied ? `${charge} after deductible` : charge,
    visitCents: copayCents ?? calculatePercentage(allowedCents, plan.coinsurancePct),
    hasCopay,
    isDeductibleApplied,
  };
}

function getVerdict(therapy: ParityRow, medical: readonly ParityRow[]): ParityVerdict {
  const hasMedicalCopay = medical.some((row) => row.hasCopay);
  // A copay that was not entered looks like coinsurance, which would raise a false alarm.
  if (!therapy.hasCopay && hasMedicalCopay) return 'therapy_copay_missing';
  if (therapy.hasCopay && !hasMedicalCopay) return 'medical_copays_missing';

  if (medical.every((row) => therapy.visitCents > row.visitCents)) return 'higher';
  if (therapy.isDeductibleApplied && medical.every((row) => !row.isDeductibleApplied)) {
    return 'deductible_only_for_therapy';
  }
  return medical.some((row) => therapy.visitCents > row.visitCents) ? 'between' : 'no_higher';
}

/**
 * Compares the plan's terms for a therapy visit with those for medical office visits. The legal
 * test weighs all of the plan's claims, so a verdict is a reason to ask, never proof.
 */
export function compareParity(plan: PlanDraft, allowedCents: number): ParityComparison {
  const therapy = createRow(plan, 'mental_health', allowedCents);
  const medical = MEDICAL_CATEGORIES.map((category) => createRow(plan, category, allowedCents));
  return { therapy, medical, verdict: getVerdict(therapy, medical) };
}

export const PARITY_VERDICTS: Record<
  ParityVerdict,
  { level: 'ok' | 'unknown' | 'concern'; title: string; detail: string }
> = {
  no_higher: {
    level: 'ok',
    title: 'Therapy costs you no extra',
    detail: 'Also watch for visit limits or approvals that medical care doesn’t need.',
  },
  between: {
    level: 'ok',
    title: 'Therapy is in line with some medical visits',
    detail: 'A plan may charge the higher amount if that is what most of its medical visits cost.',
  },
  higher: {
    level: 'concern',
    title: 'Therapy costs more than medical visits',
    detail: 'This isn’t proof of a violation. Ask your plan to explain the difference in writing.',
  },
  deductible_only_for_therapy: {
    level: 'concern',
    title: 'The deductible applies only to therapy',
    detail: 'This isn’t proof of a violation. Ask your plan to explain the difference in writing.',
  },
  therapy_copay_missing: {
    level: 'unknown',
    title: 'Your plan has no therapy copay entered',
    detail:
      'We used your deductible and coinsurance. If your benefit summary lists a mental health copay, add it to your plan.',
  },
  medical_copays_missing: {
    level: 'unknown',
    title: 'No medical copays to compare with',
    detail: 'If your plan has primary care and specialist copays, add them to compare.',
  },
};
