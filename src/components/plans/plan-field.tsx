import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { ListCard } from '@/components/ui/card';
import { FieldMessage, type BindingProps } from '@/components/ui/field';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Select } from '@/components/ui/select-field';
import type { CalendarDate } from '@/domain/calendar-date';
import { useNewRecord } from '@/hooks/new-record';
import { usePlans } from '@/hooks/plans';

import { EndedPlanNotice } from './ended-plan-notice';
import { getPlanLabel, openPlanEditor } from './plan-labels';

const NO_PLAN = '';
const NEW_PLAN = 'new';

type Props<Values extends FieldValues, Output> = BindingProps<Values, Output> & {
  isOptional?: boolean;
  /** The date of care that the plan must cover; today by default. */
  date?: CalendarDate;
  /** True where an ended plan is a normal choice, as for last year's FSA. */
  isEndedAllowed?: boolean;
};

/** Holds a plan id, or `''` for none. It offers to add a plan, and selects the added one. */
export function PlanField<Values extends FieldValues, Output>({
  control,
  name,
  isOptional,
  date,
  isEndedAllowed,
}: Props<Values, Output>): ReactElement {
  const plans = usePlans();
  const { field, fieldState } = useController({ control, name });
  useNewRecord(plans, field.onChange);
  const plan = plans.find(({ id }) => id === field.value);
  const options = [
    ...plans.map((option) => ({ value: option.id, label: getPlanLabel(option) })),
    ...(isOptional ? [{ value: NO_PLAN, label: 'No plan' }] : []),
    { value: NEW_PLAN, label: 'Add a plan…' },
  ];

  return (
    <Column gap="sm">
      <ListCard>
        {plans.length === 0 ? (
          <ListRow
            icon="add"
            title="Add your plan"
            subtitle={isOptional ? 'Optional' : 'Three numbers are enough'}
            onPress={() => openPlanEditor()}
          />
        ) : (
          <Select
            label="Plan"
            variant="row"
            options={options}
            value={field.value}
            onChange={(id) => (id === NEW_PLAN ? openPlanEditor() : field.onChange(id))}
          />
        )}
      </ListCard>
      <FieldMessage error={fieldState.error?.message} />
      {plan && !isEndedAllowed && (
        <EndedPlanNotice plan={plan} date={date} onRenewed={field.onChange} />
      )}
    </Column>
  );
}
