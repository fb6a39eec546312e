import { formatLegalRight } from '@/domain/legal-right';
import { PARITY_VERDICTS } from '@/domain/mental-health';

import { markText } from '../run/outgoing';
import type { RequestDraft } from '../run/types';
import { analyzeCoverage } from './analysis';
import type { MentalHealthInput } from './types';
import { listCostRows, listParityRows } from './wording';

export function buildMentalHealthRequest(input: MentalHealthInput): RequestDraft<'mental_health'> {
  const { cost, priceNote, parity, rights } = analyzeCoverage(input);
  const calculation = [
    priceNote,
    ...[...listCostRows(cost), ...listParityRows(parity)].map(
      ({ label, value }) => `${label}: ${value}`,
    ),
    PARITY_VERDICTS[parity.verdict].title,
  ];
  return {
    inputs: {
      question: markText('Your question', input.question),
      calculation: calculation.map((line) => markText('What we calculated', line)),
      rights: rights.map((right) => markText('Your rights', formatLegalRight(right))),
    },
    plan: input.plan,
  };
}
