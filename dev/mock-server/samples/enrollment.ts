import type { ToolInputs, ToolOutput } from '@/api/types';
import { formatMoneyRounded } from '../../../src/domain/money';

import type { Sample, SampleRequest } from '../sample-types';

type Inputs = ToolInputs<'enrollment'>;
type Candidate = Inputs['plans'][number];
type AmountKey = 'annualPremiumCents' | 'earlyCashCents' | 'worstTotalCents';

const MEASURES: [AmountKey, string][] = [
  ['worstTotalCents', 'worst-case total'],
  ['earlyCashCents', 'cost of care in the first months'],
  ['annualPremiumCents', 'yearly premium'],
];

/** Names the first measure on which `plan` has the `extreme` amount among `plans`. */
function describeExtreme(plan: Candidate, plans: Candidate[], extreme: 'lowest' | 'highest') {
  const selectAmount = extreme === 'lowest' ? Math.min : Math.max;
  const measure = MEASURES.find(([key]) => {
    const amounts = plans.map((candidate) => candidate[key]);
    return new Set(amounts).size > 1 && plan[key] === selectAmount(...amounts);
  });
  return (
    measure && `It has the ${extreme} ${measure[1]}, at ${formatMoneyRounded(plan[measure[0]])}.`
  );
}

export function buildSample({ inputs }: SampleRequest<Inputs>): Sample {
  const { plans, lowestCostPlan, isTie } = inputs;
  const winner = plans.find((plan) => plan.letter === lowestCostPlan);
  const result: ToolOutput<'enrollment'> = {
    lowestCostPlan,
    tradeoffs: plans.map((plan) => ({
      letter: plan.letter,
      strength:
        describeExtreme(plan, plans, 'lowest') ??
        'It is a middle ground between premium and deductible.',
      drawback:
        describeExtreme(plan, plans, 'highest') ??
        `You pay the first ${formatMoneyRounded(plan.deductibleCents)} of most care.`,
    })),
    questions: [
      'Do prescriptions have a separate deductible?',
      'Which services need approval first?',
    ],
  };
  const reason = isTie
    ? 'The closest plans cost about the same once premiums and care are added up.'
    : `**Plan ${lowestCostPlan}** comes out ahead once premiums and care are added up.`;
  const risk = `With Plan ${lowestCostPlan}, have about ${formatMoneyRounded(winner?.earlyCashCents ?? 0)} ready in case your care comes early in the year.`;
  return { text: `${reason}\n\n${risk}`, result };
}
