import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import type { WriteContext } from '@/db/database';
import { deleteEnrollmentDraft, replaceUsage } from '@/db/enrollment';
import { getYear } from '@/domain/calendar-date';
import { findMissingBirthCare, sumHouseholdCare, type ComparisonInput } from '@/domain/enrollment';
import { formatMoneyRounded } from '@/domain/money';

import { RunForm } from '../../run/run-form';
import type { ToolFormProps } from '../../run/types';
import { candidateSchema } from '../editors/candidate-schema';
import { TaxFields, taxSchema, type TaxValues } from '../editors/tax-fields';
import { describeCoverage } from '../wording';
import type { StepProps } from './draft';
import { StepHeader } from './step-header';

function saveRecords(context: WriteContext, { input }: { input: ComparisonInput }): void {
  replaceUsage(context, { year: getYear(input.startDate), usage: input.usage });
  deleteEnrollmentDraft(context);
}

type Props = StepProps & Pick<ToolFormProps<'enrollment', ComparisonInput>, 'tool'>;

export function ReviewStep({ tool, draft, updateDraft }: Props): ReactElement {
  const { startDate, usage } = draft;
  const candidates = draft.candidates.flatMap(
    (values) => candidateSchema.safeParse(values).data ?? [],
  );
  const sharedNames = candidates.filter(({ family }) => !family).map(({ name }) => name);
  const form = useForm({ resolver: zodResolver(taxSchema), defaultValues: draft.tax });
  const storeTax = useEffectEvent((tax: TaxValues) => updateDraft({ tax: { ...tax } }));
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => storeTax(values) }),
    [form],
  );

  return (
    <RunForm
      tool={tool}
      form={form}
      schema={taxSchema}
      buildInput={({ tax }) => ({ startDate, candidates, usage, tax })}
      saveRecords={saveRecords}
    >
      <StepHeader stepId="review" />
      <ListCard>
        <ListRow
          icon="people"
          title="Who is covered"
          subtitle={describeCoverage(draft)}
          onPress={() => updateDraft({ stepId: 'people' })}
        />
        <ListRow
          icon="shield-checkmark"
          title="Plans"
          subtitle={candidates.map(({ name }) => name).join(', ')}
          onPress={() => updateDraft({ stepId: 'plans' })}
        />
        <ListRow
          icon="medkit"
          title="Expected care"
          subtitle={`${formatMoneyRounded(sumHouseholdCare(usage))} a year`}
          onPress={() => updateDraft({ stepId: 'care' })}
        />
      </ListCard>
      {findMissingBirthCare(usage) === 'mother' && (
        <Notice
          title="The birth isn’t counted yet"
          message="So far only the baby’s care is. A birth is often the year’s largest bill, and can change which plan wins."
          action={{ label: 'Add the birth', onPress: () => updateDraft({ stepId: 'care' }) }}
        />
      )}
      {usage.members.length > 1 && sharedNames.length > 0 && (
        <Notice
          tone="blue"
          title={`No family limits for ${sharedNames.join(' or ')}`}
          message="We’ll count one deductible and one maximum for the whole household. If they are per person, add the family amounts."
          action={{ label: 'Check the plans', onPress: () => updateDraft({ stepId: 'plans' }) }}
        />
      )}
      <TaxFields control={form.control} />
    </RunForm>
  );
}
