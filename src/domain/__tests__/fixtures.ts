import type { LineItemDraft } from '../bill';

export function createLine(overrides: Partial<LineItemDraft> = {}): LineItemDraft {
  return {
    code: '80053',
    modifier: null,
    description: 'Metabolic panel',
    serviceDate: null,
    units: 1,
    billedCents: 186_00,
    allowedCents: null,
    planPaidCents: null,
    youOweCents: null,
    isCredit: false,
    flag: null,
    ...overrides,
  };
}
