import type { Checklist } from '@/components/checklist/checklist-section';
import { getRemainingLimits } from '@/domain/cost-share';
import { getCostShareTerms, getPrimaryLimits, type PlanDraft } from '@/domain/plan';
import {
  calculateCurrentCost,
  comparePrescription,
  getCashPriceNotice,
  removeTreatmentAdvice,
  type DrugCoverage,
  type PrescriptionComparison,
} from '@/domain/prescription';

import type { PrescriptionRun } from './types';
import { getHeadline, type Headline } from './wording';

type Analysis = {
  headline: Headline;
  /** Null until the model has answered, and for a drug that it does not recognize. */
  comparison: PrescriptionComparison | null;
  cashPriceNotice: string;
  questions: Checklist;
};

function toDrugCoverage(plan: PlanDraft): DrugCoverage {
  return {
    coverageSource: plan.coverageSource,
    deductibleRemainingCents: getRemainingLimits(getCostShareTerms(plan)).deductibleCents,
    oopMaxCents: getPrimaryLimits(plan).oopMaxCents,
  };
}

/** Derives what the screen and the PDF show. */
export function analyzePrescription({ input, output, state }: PrescriptionRun): Analysis {
  const coverage = input.plan && toDrugCoverage(input.plan);
  const comparison = output?.isRecognized ? comparePrescription(input, coverage, output) : null;
  return {
    headline: getHeadline(calculateCurrentCost(input, coverage), comparison),
    comparison,
    cashPriceNotice: getCashPriceNotice(coverage),
    questions: {
      title: 'Ask at the counter',
      items: (output?.pharmacistQuestions ?? []).map(removeTreatmentAdvice).filter(Boolean),
      checkedItems: state.checkedQuestions,
    },
  };
}
