import type { Sample, SampleRequest } from '../sample-types';

export function buildSample({ inputs }: SampleRequest<{ details: string }>): Sample {
  return {
    text: `You asked about: ${inputs.details}`,
    result: { summary: 'Check the details with your insurer.' },
  };
}
