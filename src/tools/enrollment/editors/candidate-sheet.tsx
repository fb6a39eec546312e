import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { EditSheet } from '@/components/forms/edit-sheet';
import type { PlanFormValues } from '@/components/plans/plan-form';
import type { PlanDraft } from '@/domain/plan';

import { CandidateFields, type CandidateContext } from './candidate-fields';
import { candidateSchema } from './candidate-schema';

type Props = {
  values: PlanFormValues;
  context: CandidateContext;
  /** The names of the other candidates. The result tells plans apart by name. */
  usedNames: readonly string[];
  onSave: (plan: PlanDraft) => void;
  onClose: () => void;
};

export function CandidateSheet({ values, context, usedNames, ...sheet }: Props): ReactElement {
  const schema = candidateSchema.refine((plan) => !usedNames.includes(plan.name), {
    path: ['name'],
    message: 'Another plan has this name',
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: values });
  return (
    <EditSheet title="Plan terms" form={form} {...sheet}>
      <CandidateFields control={form.control} context={context} />
    </EditSheet>
  );
}
