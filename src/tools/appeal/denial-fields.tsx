import type { ReactElement } from 'react';
import { useWatch, type UseFormSetValue } from 'react-hook-form';

import { getPlanLabel } from '@/components/plans/plan-labels';
import { ListCard } from '@/components/ui/card';
import { DateField } from '@/components/ui/date-field';
import { toOptions } from '@/components/ui/options';
import { Select, SelectField } from '@/components/ui/select-field';
import { TextField } from '@/components/ui/text-field';
import { CARE_STATUS_LABELS, PATIENT_RELATION_LABELS, REASON_LABELS } from '@/domain/appeals';
import { COVERAGE_SOURCE_LABELS } from '@/domain/plan';
import { usePlans } from '@/hooks/plans';
import { useProfile } from '@/hooks/profile';

import type { AppealFormControl, AppealFormValues } from './form-schema';

type Props = { control: AppealFormControl; setValue: UseFormSetValue<AppealFormValues> };

/** The facts that decide the deadline and the law. */
export function DenialFields({ control, setValue }: Props): ReactElement {
  const plans = usePlans();
  const [planId, coverageSource, patientRelation, patientName] = useWatch({
    control,
    name: ['planId', 'coverageSource', 'patientRelation', 'patientName'],
  });
  // Without a profile name, nothing shows whether the notice's patient is the user.
  const hasProfileName = useProfile().name !== '';
  const isPatientUncertain = !hasProfileName && patientRelation === 'self' && patientName !== '';
  const row = { control, variant: 'row' } as const;

  function selectPlan(id: string): void {
    const plan = plans.find((candidate) => candidate.id === id);
    setValue('planId', id, { shouldDirty: true });
    if (!plan) return;
    setValue('coverageSource', plan.coverageSource, { shouldDirty: true });
    setValue('funding', plan.funding, { shouldDirty: true });
  }

  return (
    <>
      <ListCard>
        <SelectField {...row} name="reason" label="Reason" options={toOptions(REASON_LABELS)} />
        <DateField {...row} name="denialDate" label="Denied on" placeholder="Date on the notice" />
        {plans.length > 0 && (
          <Select
            label="Plan"
            variant="row"
            value={planId}
            onChange={selectPlan}
            options={[
              ...plans.map((plan) => ({ value: plan.id, label: getPlanLabel(plan) })),
              { value: '', label: 'Another plan' },
            ]}
          />
        )}
        <SelectField
          {...row}
          name="coverageSource"
          label="Coverage"
          warning={
            coverageSource === 'other'
              ? 'Choose if you can. It sets your deadline and rights.'
              : undefined
          }
          options={toOptions(COVERAGE_SOURCE_LABELS)}
        />
        <SelectField
          {...row}
          name="careStatus"
          label="The care"
          options={toOptions(CARE_STATUS_LABELS)}
        />
        <SelectField
          {...row}
          name="patientRelation"
          label="Patient"
          warning={isPatientUncertain ? `The letter names ${patientName}. Is that you?` : undefined}
          options={toOptions(PATIENT_RELATION_LABELS)}
        />
      </ListCard>
      {patientRelation !== 'self' && (
        <TextField
          control={control}
          name="patientName"
          label="Patient’s name"
          autoCapitalize="words"
        />
      )}
    </>
  );
}
