import type { Profile } from '../../profile';
import { createEmptyAppeal, type Appeal } from '../appeal';

export const PROFILE: Profile = {
  name: 'José Rivera',
  address: '12 Elm Street\nKent, OH 44240',
  phone: '330-555-0142',
  memberId: 'XQZ640218857',
  householdNames: [],
};

export const LETTER_CONTEXT = { profile: PROFILE, today: '2027-01-10' };

export function createAppeal(overrides: Partial<Appeal> = {}): Appeal {
  return {
    ...createEmptyAppeal('2027-01-08'),
    id: 'appeal-1',
    createdAt: '2027-01-10T12:00:00.000Z',
    updatedAt: '2027-01-10T12:00:00.000Z',
    coverageSource: 'employer',
    reason: 'medical_necessity',
    service: 'an MRI of the right knee',
    provider: 'Northside Imaging',
    claimNumber: '26-448120',
    amountCents: 185_000,
    recipientName: 'Lakeside Health',
    ...overrides,
  };
}
