import { useMemo, type ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { z } from 'zod';

import { ListCard } from '@/components/ui/card';
import { Chip } from '@/components/ui/chips';
import { Field, type BindingProps } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { toOptions, type Option } from '@/components/ui/options';
import { SelectField } from '@/components/ui/select-field';
import { TextInput } from '@/components/ui/text-input';
import { matchService, searchServices, type CatalogService } from '@/domain/catalog';
import { BENEFIT_CATEGORIES, BENEFIT_CATEGORY_LABELS } from '@/domain/plan';
import { playSelectionHaptic } from '@/libs/haptics';

/** The `categoryName` field holds a category, or `''` to infer it from the text. */
export const categorySchema = z
  .enum(['', ...BENEFIT_CATEGORIES])
  .transform((category) => category || null);

const LABEL = 'What care do you need?';
const COMMON_SERVICE_NAMES = [
  'Knee MRI',
  'Specialist visit',
  'Flu shot',
  'Screening colonoscopy',
  'Physical therapy',
];
/** As many as fit above the keyboard. */
const SUGGESTION_LIMIT = 4;

function describeService({ category, isPreventive }: CatalogService): string {
  if (isPreventive) return 'Preventive care';
  return category === 'other' ? 'Other care' : BENEFIT_CATEGORY_LABELS[category];
}

/** The first option follows the text: the category of `match`, when it has one. */
function listCategoryOptions(match: CatalogService | undefined): Option[] {
  const label = match ? describeService(match) : 'Not sure';
  const others = toOptions(BENEFIT_CATEGORY_LABELS).filter((option) => option.label !== label);
  return [{ value: '', label }, ...others];
}

/** Free text with suggestions from the catalog, and the kind of care for text outside it. */
export function ProcedureField<Values extends FieldValues, Output>({
  control,
  name,
  categoryName,
}: BindingProps<Values, Output> & { categoryName: FieldPath<Values> }): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text: string = value.trim();
  const match = useMemo(() => matchService(text), [text]);
  const isCatalogName = match?.name === text;
  const suggestions = useMemo(() => searchServices(text, SUGGESTION_LIMIT), [text]);

  function selectName(serviceName: string): void {
    onChange(serviceName);
    Keyboard.dismiss();
  }

  return (
    <Column gap="sm">
      <Field
        label={LABEL}
        error={error?.message}
        hint={isCatalogName ? describeService(match) : undefined}
      >
        <TextInput
          ref={ref}
          label={LABEL}
          placeholder="A test, visit or procedure"
          value={value}
          hasError={error !== undefined}
          autoCorrect={false}
          returnKeyType="done"
          leading={<Icon name="search" color="secondaryText" />}
          trailing={isCatalogName && <Icon name="checkmark-circle" color="primary" />}
          onChangeText={onChange}
          onBlur={onBlur}
        />
      </Field>
      {text === '' && (
        <Row wrap gap="sm" style={styles.chips}>
          {COMMON_SERVICE_NAMES.map((serviceName) => (
            <Chip key={serviceName} label={serviceName} onPress={() => selectName(serviceName)} />
          ))}
        </Row>
      )}
      {text !== '' && !isCatalogName && (
        <ListCard>
          {suggestions.map((service) => (
            <ListRow
              key={service.id}
              title={service.name}
              subtitle={describeService(service)}
              onPress={() => {
                playSelectionHaptic();
                selectName(service.name);
              }}
            />
          ))}
          <SelectField
            control={control}
            name={categoryName}
            label="Kind of care"
            variant="row"
            options={listCategoryOptions(match)}
            hint={
              match
                ? `Read as “${match.name}”`
                : 'Your own words work too. The kind of care decides which copay applies.'
            }
          />
        </ListCard>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
