import type { ReactElement } from 'react';
import { Controller, useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { CheckRow } from '@/components/ui/list-row';
import { toOptions } from '@/components/ui/options';
import { Section } from '@/components/ui/section';
import { SelectField } from '@/components/ui/select-field';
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
        <Column key={id} gap="xs">
          <Row gap="sm" align="flex-start">
            <Column style={styles.category}>
              <SelectField
                control={control}
                name={`copays.${index}.category`}
                label="Kind of care"
                options={CATEGORY_OPTIONS}
              />
            </Column>
            <Column fill>
              <MoneyField control={control} name={`copays.${index}.amount`} label="Copay" />
            </Column>
          </Row>
          {copays[index]?.category === 'other' && (
            <TextField control={control} name={`copays.${index}.label`} label="What it’s for" />
          )}
          <Row>
            <Column fill>
              <Controller
                control={control}
                name={`copays.${index}.afterDeductible`}
                render={({ field }) => (
                  <CheckRow
                    title="Deductible applies first"
                    isChecked={field.value}
                    onChange={field.onChange}
                  />
                )}
              />
            </Column>
            <IconButton
              label="Remove this copay"
              icon="trash-outline"
              color="danger"
              onPress={() => remove(index)}
            />
          </Row>
        </Column>
      ))}
      <Button label="Add a copay" icon="add" variant="secondary" onPress={addCopay} />
    </Section>
  );
}

const styles = StyleSheet.create({ category: { flex: 2 } });
