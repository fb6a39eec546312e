import { z } from 'zod';

import type { Profile } from '@/domain/profile';

const MIN_PHONE_DIGIT_COUNT = 10;

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Keep this to ${maxLength} characters or fewer`);
}

/** Every field is optional. `useFieldArray` needs the household's names wrapped in objects. */
export const profileSchema = z
  .object({
    name: createTextSchema(100),
    address: createTextSchema(300),
    phone: createTextSchema(30).refine(
      (phone) => phone === '' || phone.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT,
      'Enter the number with its area code',
    ),
    memberId: createTextSchema(40),
    household: z.array(z.object({ name: createTextSchema(100) })),
  })
  .transform(({ household, ...fields }): Profile => ({
    ...fields,
    householdNames: [...new Set(household.map(({ name }) => name))].filter((name) => name !== ''),
  }));

export type ProfileValues = z.input<typeof profileSchema>;

export function toProfileValues(profile: Profile): ProfileValues {
  const { name, address, phone, memberId, householdNames } = profile;
  const household = householdNames.map((householdName) => ({ name: householdName }));
  return { name, address, phone, memberId, household };
}
