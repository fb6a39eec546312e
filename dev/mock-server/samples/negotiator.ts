import type { ToolInputs, ToolOutput } from '@/api/types';

import type { Sample, SampleRequest } from '../sample-types';

type Inputs = ToolInputs<'negotiator'>;
type Output = ToolOutput<'negotiator'>;

const PUSHBACK: Output['pushback'] = [
  {
    stepId: 'open',
    objection: 'We can’t put accounts on hold.',
    reply:
      'Then please note that I dispute the balance, and tell me when it would go to collections.',
  },
  {
    stepId: 'match_eob',
    objection: 'Pay now, and we’ll refund any difference.',
    reply: 'I’d rather pay the right amount once. I’ll pay promptly when the bill is corrected.',
  },
  {
    stepId: 'target',
    objection: 'This offer is only good today.',
    reply: 'Thank you. Please email it to me, and I’ll answer as soon as I have it in writing.',
  },
];

/** Questions the largest line of a self-pay bill. */
function findConcerns({ lines, insuranceStatus }: Inputs): Output['concerns'] {
  const billedCents = Math.max(0, ...lines.map((line) => line.billedCents));
  if (insuranceStatus !== 'self_pay' || billedCents < 100_00) return [];
  return [
    {
      lineIndex: lines.findIndex((line) => line.billedCents === billedCents),
      reason: 'This may be well above the usual cash price for the service.',
      fairPriceCents: Math.round(billedCents * 0.007) * 100,
    },
  ];
}

export function buildSample({ inputs }: SampleRequest<Inputs>): Sample {
  const isSelfPay = inputs.insuranceStatus === 'self_pay';
  const strongestPoint =
    inputs.eobOwedCents === undefined
      ? 'Your strongest point is that **the first price is rarely final**. Have the bill in front of you.'
      : 'Your strongest point is **your EOB**. Have it and the bill in front of you.';
  const result: Output = {
    pushback: PUSHBACK,
    concerns: findConcerns(inputs),
    selfPayDiscountPct: isSelfPay ? 35 : undefined,
  };
  return {
    text: `${strongestPoint}\n\nStay friendly, and pause after each request. Don’t give a card number or accept a payment plan until the amount is settled in writing.`,
    result,
  };
}
