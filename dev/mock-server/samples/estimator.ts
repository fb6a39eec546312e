import type { Sample, SampleRequest } from '../sample-types';
import {
  buildSampleRange,
  isUnpriceable,
  listSampleCodes,
  UNPRICEABLE_TEXT,
} from './market-prices';

type Inputs = { procedure: string; category: string; zip: string };

/** From the cheapest setting to the most expensive. */
const SETTINGS: Record<string, [string, string, string]> = {
  primary_care: ['telehealth', 'office', 'hospital_outpatient'],
  specialist: ['telehealth', 'office', 'hospital_outpatient'],
  mental_health: ['telehealth', 'office', 'hospital_outpatient'],
  lab: ['freestanding_center', 'office', 'hospital_outpatient'],
  xray: ['freestanding_center', 'office', 'hospital_outpatient'],
  imaging: ['freestanding_center', 'office', 'hospital_outpatient'],
  outpatient_surgery: ['office', 'surgery_center', 'hospital_outpatient'],
};
const SETTING_FACTORS: [number, number, number][] = [
  [0.4, 0.6, 0.9],
  [0.55, 0.85, 1.3],
  [0.9, 1.5, 2.4],
];

export function buildSample({ inputs }: SampleRequest<Inputs>): Sample {
  const { procedure, category } = inputs;
  if (isUnpriceable(procedure)) {
    return {
      text: UNPRICEABLE_TEXT,
      result: { settingPrices: [], includedItems: [], extraItems: [], suggestedCodes: [] },
    };
  }
  return {
    text: [
      'Where you go matters most. A hospital adds a **facility fee**, so the same service often costs twice what it does elsewhere.',
      'Ask your doctor whether the order can go to a place outside the hospital, then get written prices from two of them.',
    ].join('\n\n'),
    result: {
      priceRange: buildSampleRange(category),
      settingPrices: (SETTINGS[category] ?? []).map((careSetting, index) => ({
        careSetting,
        priceRange: buildSampleRange(category, SETTING_FACTORS[index]),
      })),
      includedItems: ['The service itself', 'The doctor’s fee'],
      extraItems:
        category === 'imaging' ? ['Contrast dye', 'A follow-up visit'] : ['A follow-up visit'],
      suggestedCodes: listSampleCodes(procedure),
    },
  };
}
