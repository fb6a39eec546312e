import type { LineItemDraft } from '../bill';
import type { BillCareSetting } from './types';

/** Ordered from the most specific: an ambulance bill often says "emergency" too. */
const SETTING_PATTERNS: readonly [BillCareSetting, RegExp][] = [
  ['air_ambulance', /\bair (?:ambulance|medical)|\b(?:rotary|fixed) wing|\bA043[0156]\b/i],
  ['ground_ambulance', /\bambulance|\bA042[5-9]\b|\bA043[34]\b/i],
  ['emergency', /\bemerg|\bE[RD] (?:visit|level|room|physician)|\b9928[1-5]\b|\b045[0-9]\b/i],
  ['hospital', /\bhospital|\bmedical cent|\bsurg\w* cent|\binpatient|\boperating room/i],
];

/** Suggests the care setting from the provider's name and the lines. The user confirms it. */
export function suggestCareSetting(
  provider: string,
  lines: readonly Pick<LineItemDraft, 'code' | 'description'>[],
): BillCareSetting {
  const text = [provider, ...lines.map((line) => `${line.code ?? ''} ${line.description}`)].join(
    '\n',
  );
  return SETTING_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'office';
}
