import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Switch } from 'react-native';

import { useColors, type Tone } from '@/libs/theme';

import type { BindingProps } from './field';
import type { IconName } from './icon';
import { ListRow } from './list-row';

type LabelProps = { title: string; subtitle?: string; icon?: IconName; tone?: Tone };

/** A row of a `ListCard`. */
export function SwitchRow({
  value,
  onChange,
  ...row
}: LabelProps & { value: boolean; onChange: (value: boolean) => void }): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.primary, false: colors.track }}
          thumbColor={colors.onSummary}
        />
      }
    />
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: BindingProps<Values, Output> & LabelProps): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...row} value={field.value} onChange={field.onChange} />;
}
