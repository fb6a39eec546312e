import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { FieldRow } from '@/components/ui/field';
import { TextField } from '@/components/ui/text-field';
import { isStateCode } from '@/domain/us-states';
import { optionalZipSchema } from '@/libs/form-schemas';

export const regionSchema = z.object({
  state: z
    .string()
    .trim()
    .toUpperCase()
    .refine((code) => code === '' || isStateCode(code), 'Use two letters, like OH')
    .transform((code) => code || null),
  zip: optionalZipSchema,
});

type Props = {
  control: Control<z.input<typeof regionSchema>, unknown, z.output<typeof regionSchema>>;
};

export function RegionFields({ control }: Props): ReactElement {
  return (
    <FieldRow>
      <TextField
        control={control}
        name="state"
        label="State"
        placeholder="Two letters"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="zip"
        label="ZIP code"
        placeholder="Five digits"
        inputMode="numeric"
        autoComplete="postal-code"
        returnKeyType="done"
      />
    </FieldRow>
  );
}
