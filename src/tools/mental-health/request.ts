import { formatLegalRight } from '@/domain/legal-right';
import { getMentalHealthRights, PARITY_VERDICTS } from '@/domain/mental-health';

import { markText } from '../run/outgoing';
import type { RequestDraft } from '../run/types';
import { analyzeTherapy, type TherapyTerms } from './analysis';
import type { MentalHealthInput } from './types';
import { listCostRows, listParityRows } from './wording';

function describeTherapy({ cost, priceNote, parity }: TherapyTerms): string[] {
  const rows = [...listCostRows(cost), ...listParityRows(parity)];
  return [
    priceNote,
    ...rows.map(({ label, value }) => `${label}: ${value}`),
    PARITY_VERDICTS[parity.verdict].title,
  ];
}

export function buildMentalHealthRequest(input: MentalHealthInput): RequestDraft<'mental_health'> {
  const therapy = analyzeTherapy(input);
  const calculation = therapy ? describeTherapy(therapy) : [];
  const rights = getMentalHealthRights(input.plan.coverageSource);
  return {
    inputs: {
      question: markText('Your question', input.question),
      calculation: calculation.map((line) => markText('What we calculated', line)),
      rights: rights.map((right) => markText('Your rights', formatLegalRight(right))),
    },
    plan: input.plan,
  };
}
