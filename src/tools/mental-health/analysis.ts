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

export type TherapyTerms = {
  visitCents: number;
  priceNote: string;
  cost: TherapyCost;
  parity: ParityComparison;
};

/** Returns null for a Part D plan, whose terms apply to drugs only. */
export function analyzeTherapy({
  plan,
  visitCents: enteredCents,
}: MentalHealthInput): TherapyTerms | null {
  if (plan.coverageSource === 'part_d') return null;
  const visitCents = enteredCents ?? DEFAULT_VISIT_CENTS;
  const origin = enteredCents === null ? 'an assumed' : 'your price of';
  return {
    visitCents,
    priceNote: `Calculated from your plan at ${origin} ${formatMoneyShort(visitCents)} a visit`,
    cost: calculateTherapyCost(plan, visitCents),
    parity: compareParity(plan, visitCents),
  };
}

type Headline = { label: string; figure: string; caption: string };

function getCostHeadline(therapy: TherapyTerms | null): Headline {
  if (therapy === null) {
    return {
      label: 'Your plan is Part D',
      figure: 'It covers medicine only',
      caption: 'Choose your medical plan to see what therapy costs',
    };
  }
  return {
    label: 'A therapy visit costs you about',
    figure: formatMoney(therapy.cost.nextVisit.youOweCents),
    caption: therapy.priceNote,
  };
}

type Analysis = {
  headline: Headline;
  therapy: TherapyTerms | null;
  rights: readonly LegalRight[];
  isCrisis: boolean;
  steps: Checklist;
  questions: Checklist;
};

/** Derives what the screen and the PDF show. */
export function analyzeMentalHealth({ input, output, state }: MentalHealthRun): Analysis {
  const therapy = analyzeTherapy(input);
  return {
    headline: output
      ? { label: input.question, figure: output.shortAnswer, caption: 'Short answer by AI' }
      : getCostHeadline(therapy),
    therapy,
    rights: getMentalHealthRights(input.plan.coverageSource),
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
