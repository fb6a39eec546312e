import type { ToolInputs, ToolOutput } from '@/api/types';

import type { Sample, SampleRequest } from '../sample-types';

type Inputs = ToolInputs<'prescription'>;
type Output = ToolOutput<'prescription'>;

const UNRECOGNIZED: Output = {
  isRecognized: false,
  alternatives: [],
  pharmacyPrices: [],
  pharmacistQuestions: [],
};

function createRange(
  lowDollars: number,
  highDollars: number,
): { lowCents: number; highCents: number } {
  return { lowCents: lowDollars * 100, highCents: highDollars * 100 };
}

function buildResult(drug: string): Output {
  const isCrestor = /crestor/i.test(drug);
  const generic = isCrestor ? 'Generic rosuvastatin' : `Generic for ${drug.slice(0, 60)}`;
  return {
    isRecognized: true,
    alternatives: [
      {
        kind: 'same_drug',
        name: generic,
        description: 'The same active ingredient and dose. Most plans put it on their lowest tier.',
        isCashPrice: false,
        ...createRange(5, 15),
      },
      {
        kind: 'same_drug',
        name: '90-day supply of the generic',
        description: 'One dispensing fee instead of three. It needs a 90-day prescription.',
        isCashPrice: true,
        ...createRange(6, 20),
      },
      {
        kind: 'different_drug',
        name: isCrestor ? 'Atorvastatin' : 'An older drug of the same class',
        description: 'Prescribed for the same purpose, and widely stocked as a generic.',
        isCashPrice: true,
        ...createRange(4, 14),
      },
      {
        kind: 'copay_card',
        name: 'The maker’s savings card',
        description:
          'Lowers the brand’s copay for people with private insurance, up to a yearly limit.',
        isCashPrice: false,
        ...createRange(3, 45),
      },
      {
        kind: 'assistance_program',
        name: 'The maker’s patient assistance program',
        description:
          'Free medicine for households under an income limit. You apply with your prescriber.',
        isCashPrice: true,
        ...createRange(0, 0),
      },
    ],
    pricedProduct: generic,
    pharmacyPrices: [
      { kind: 'chain', ...createRange(45, 140) },
      { kind: 'supermarket', ...createRange(18, 55) },
      { kind: 'warehouse_club', ...createRange(12, 28) },
      { kind: 'mail_order', ...createRange(8, 22) },
      { kind: 'discount_card', ...createRange(10, 35) },
    ],
    pharmacistQuestions: [
      'Can you fill this with the generic?',
      'Is your cash price lower than my copay?',
      'Is a 90-day supply cheaper per month?',
    ],
  };
}

/** A drug name without a vowel, such as `xqzt`, stands for one that the model does not know. */
export function buildSample({ inputs }: SampleRequest<Inputs>): Sample {
  if (!/[aeiouy]/i.test(inputs.drug)) {
    return {
      text: 'I don’t recognize that name. Check the spelling on the label.',
      result: UNRECOGNIZED,
    };
  }
  return {
    text: `Brand names like **${inputs.drug}** usually cost far more than their generics. Start by asking your pharmacist about the generic, then compare your plan’s price with the cash price.`,
    result: buildResult(inputs.drug),
  };
}
