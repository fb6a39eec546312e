import type { ToolInputs, ToolOutput } from '@/api/types';

import type { Sample, SampleRequest } from '../sample-types';

type Ideas = ToolOutput<'year_end'>['fsaIdeas'];

const RECEIPT_IDEAS: Ideas = [
  {
    title: 'Claim what you already paid',
    detail: 'Copays and deductible payments from this plan year count. Your EOBs list them.',
  },
  {
    title: 'Ask your pharmacy for a printout',
    detail: 'One statement covers every prescription you filled there.',
  },
];

const SPENDING_IDEAS: Ideas = [
  { title: 'Glasses or contacts', detail: 'An eye exam and prescription lenses usually qualify.' },
  { title: 'Dental care', detail: 'Fillings and crowns usually qualify. Whitening does not.' },
];

export function buildSample({ inputs }: SampleRequest<ToolInputs<'year_end'>>): Sample {
  const { fsa } = inputs;
  const questions = fsa?.isClaimDeadlineAssumed ? ['What is the last day to file FSA claims?'] : [];
  if (!fsa || fsa.expiringCents === 0 || fsa.phase === 'closed') {
    const text = '**There is no FSA money left to lose.** Get the care you need when you need it.';
    return { text, result: { fsaIdeas: [], questions } };
  }
  if (fsa.phase === 'claiming') {
    const text =
      '**Look for receipts you never sent in.** New care no longer counts, but earlier care does.';
    return { text, result: { fsaIdeas: RECEIPT_IDEAS, questions } };
  }
  const text =
    '**Start with receipts you never sent in.** They use FSA money at no new cost. Then book what you already need, because appointments fill up near the deadline.';
  return { text, result: { fsaIdeas: [...RECEIPT_IDEAS, ...SPENDING_IDEAS], questions } };
}
