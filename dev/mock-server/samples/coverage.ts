import type { Sample, SampleRequest } from '../sample-types';

type Inputs = { procedure: string; calculation: string[] };

export function buildSample({ inputs }: SampleRequest<Inputs>): Sample {
  return {
    text: [
      `Plans like Plan A usually cover **${inputs.procedure}** in network when a doctor orders it.`,
      inputs.calculation.map((step) => `- ${step}`).join('\n'),
      'Before you book, ask your insurer whether it needs prior authorization.',
    ]
      .filter(Boolean)
      .join('\n\n'),
    result: {
      priceRange: { lowCents: 45_000, typicalCents: 120_000, highCents: 260_000 },
      suggestedCodes: [{ system: 'CPT', code: '73721', description: 'Knee MRI, no contrast' }],
    },
  };
}
