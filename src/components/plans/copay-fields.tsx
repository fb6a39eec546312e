import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { Button, TextButton } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { FieldRow } from '@/components/ui/field';
import { Column } from '@/components/ui/layout';
import { toOptions } from '@/components/ui/options';
import { Section } from '@/components/ui/section';
import { SelectField } from '@/components/ui/select-field';
import { SwitchField } from '@/components/ui/switch-row';
import { Caption } from '@/components/ui/text';
import { MoneyField, TextField } from '@/components/ui/text-field';
import { BENEFIT_CATEGORIES, BENEFIT_CATEGORY_LABELS } from '@/domain/plan';

import type { PlanFormControl } from './plan-form';

const CATEGORY_OPTIONS = toOptions(BENEFIT_CATEGORY_LABELS);

export function CopayFields({ control }: { control: PlanFormControl }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'copays' });
  const copays = useWatch({ control, name: 'copays' });

  function addCopay(): void {
    const category =
      BENEFIT_CATEGORIES.find((candidate) => copays.every((row) => row.category !== candidate)) ??
      'other';
    append({ category, label: '', amount: '', afterDeductible: false });
  }

  return (
    <Section title="Copays">
      <Caption>A flat fee that replaces coinsurance for one kind of care.</Caption>
      {fields.map(({ id }, index) => (
        <Column key={id} gap="sm">
          <FieldRow>
            <SelectField
              control={control}
              name={`copays.${index}.category`}
              label="Kind of care"
              options={CATEGORY_OPTIONS}
            />
            <MoneyField control={control} name={`copays.${index}.amount`} label="Copay" />
          </FieldRow>
          {copays[index]?.category === 'other' && (
            <TextField control={control} name={`copays.${index}.label`} label="What it’s for" />
          )}
          <ListCard>
            <SwitchField
              control={control}
              name={`copays.${index}.afterDeductible`}
              title="Deductible applies first"
            />
            <TextButton label="Remove this copay" color="danger" onPress={() => remove(index)} />
          </ListCard>
        </Column>
      ))}
      <Button label="Add a copay" icon="add" variant="secondary" onPress={addCopay} />
    </Section>
  );
}
