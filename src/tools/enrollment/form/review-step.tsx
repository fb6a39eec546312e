import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import type { WriteContext } from '@/db/database';
import { deleteEnrollmentDraft, replaceUsage } from '@/db/enrollment';
import { getYear } from '@/domain/calendar-date';
import { sumHouseholdCare, type ComparisonInput } from '@/domain/enrollment';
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
      <StepHeader stepIndex={draft.stepIndex} />
      <ListCard>
        <ListRow
          icon="people"
          title="Who is covered"
          subtitle={describeCoverage(draft)}
          onPress={() => updateDraft({ stepIndex: 0 })}
        />
        <ListRow
          icon="shield-checkmark"
          title="Plans"
          subtitle={candidates.map(({ name }) => name).join(', ')}
          onPress={() => updateDraft({ stepIndex: 1 })}
        />
        <ListRow
          icon="medkit"
          title="Expected care"
          subtitle={`${formatMoneyRounded(sumHouseholdCare(usage))} a year`}
          onPress={() => updateDraft({ stepIndex: 2 })}
        />
      </ListCard>
      <TaxFields control={form.control} />
    </RunForm>
  );
}
