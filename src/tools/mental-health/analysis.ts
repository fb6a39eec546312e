import type { Checklist } from '@/components/checklist/checklist-section';
import type { LegalRight } from '@/domain/legal-right';
import {
  calculateTherapyCost,
  compareParity,
  containsCrisisLanguage,
  DEFAULT_VISIT_CENTS,
  getCareSteps,
  getMentalHealthRights,
  type ParityComparison,
  type TherapyCost,
} from '@/domain/mental-health';
import { formatMoney, formatMoneyShort } from '@/domain/money';

import type { MentalHealthInput, MentalHealthRun } from './types';

type Coverage = {
  visitCents: number;
  priceNote: string;
  cost: TherapyCost;
  parity: ParityComparison;
  rights: readonly LegalRight[];
};

/** Derives the part of the result that needs no model. */
export function analyzeCoverage({ plan, visitCents: enteredCents }: MentalHealthInput): Coverage {
  const visitCents = enteredCents ?? DEFAULT_VISIT_CENTS;
  const origin = enteredCents === null ? 'an assumed' : 'your price of';
  return {
    visitCents,
    priceNote: `Calculated from your plan at ${origin} ${formatMoneyShort(visitCents)} a visit`,
    cost: calculateTherapyCost(plan, visitCents),
    parity: compareParity(plan, visitCents),
    rights: getMentalHealthRights(plan.coverageSource),
  };
}

type Analysis = Coverage & {
  headline: { label: string; figure: string; caption: string };
  isCrisis: boolean;
  steps: Checklist;
  questions: Checklist;
};

/** Derives what the screen and the PDF show. */
export function analyzeMentalHealth({ input, output, state }: MentalHealthRun): Analysis {
  const coverage = analyzeCoverage(input);
  const costHeadline = {
    label: 'A therapy visit costs you about',
    figure: formatMoney(coverage.cost.nextVisit.youOweCents),
    caption: coverage.priceNote,
  };
  return {
    ...coverage,
    headline: output
      ? { label: input.question, figure: output.shortAnswer, caption: 'Short answer by AI' }
      : costHeadline,
    isCrisis: containsCrisisLanguage(input.question) || output?.isCrisis === true,
    steps: {
      title: 'Steps to get care',
      items: getCareSteps(input.plan),
      checkedItems: state.checkedSteps,
    },
    questions: {
      title: 'Ask your plan',
      items: output?.insurerQuestions ?? [],
      checkedItems: state.checkedQuestions,
    },
  };
}
