import type { Sample, SampleRequest } from '../sample-types';
import {
  buildSampleRange,
  isUnpriceable,
  listSampleCodes,
  UNPRICEABLE_TEXT,
} from './market-prices';

type Inputs = {
  procedure: string;
  category: string;
  rule: string;
  calculation: string[];
  warnings: string[];
};

export function buildSample({ inputs }: SampleRequest<Inputs>): Sample {
  if (isUnpriceable(inputs.procedure))
    return { text: UNPRICEABLE_TEXT, result: { suggestedCodes: [] } };
  const total = inputs.calculation.at(-1);
  const [firstWarning] = inputs.warnings;
  return {
    text: [
      `${inputs.rule}${total ? ` **${total}** at the price you were quoted.` : ''}`,
      `The final bill depends on what is done that day and how it is billed. ${firstWarning?.split(': ')[1] ?? ''}`,
      inputs.category === 'emergency' || inputs.category === 'ambulance'
        ? 'Don’t wait to check costs. Afterwards, compare the bill with your explanation of benefits before you pay.'
        : 'Before you book, ask the provider for the billing codes, then read them to your insurer and write down the reference number.',
    ].join('\n\n'),
    result: {
      priceRange: buildSampleRange(inputs.category),
      suggestedCodes: listSampleCodes(inputs.procedure),
    },
  };
}
