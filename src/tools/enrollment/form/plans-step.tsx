import { useState, type ReactElement } from 'react';

import { toPlanFormValues, type PlanFormValues } from '@/components/plans/plan-form';
import { Badge } from '@/components/ui/badge';
import { ListCard } from '@/components/ui/card';
import { getYear } from '@/domain/calendar-date';
import { getAnnualPremium, MAX_CANDIDATE_COUNT } from '@/domain/enrollment';
import { formatMoneyShort } from '@/domain/money';
import type { PlanDraft } from '@/domain/plan';
import { useServices } from '@/services/context';

import { candidateSchema } from '../editors/candidate-schema';
import { CandidateSheet } from '../editors/candidate-sheet';
import { RemovableRow } from '../editors/removable-row';
import { setItem } from '../set-item';
import { CandidateSources } from './candidate-sources';
import type { StepProps } from './draft';

function describeTerms(plan: PlanDraft): string {
  const premium = `${formatMoneyShort(getAnnualPremium(plan))} a year`;
  return `${premium} · ${formatMoneyShort(plan.deductibleCents)} deductible`;
}

export function PlansStep({ draft, updateDraft }: StepProps): ReactElement {
  const { candidates } = draft;
  const { dialogs } = useServices();
  const [edited, setEdited] = useState<{ index: number; values: PlanFormValues } | null>(null);
  const listOthers = (index: number) => candidates.filter((_, other) => other !== index);

  async function removeCandidate(index: number, name: string): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Remove ${name}?`,
      message: 'It will be left out of this comparison.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) updateDraft({ candidates: listOthers(index) });
  }

  return (
    <>
      {candidates.length > 0 && (
        <ListCard>
          {candidates.map((values, index) => {
            const { data: plan } = candidateSchema.safeParse(values);
            return (
              <RemovableRow
                key={index}
                title={values.name}
                subtitle={plan && describeTerms(plan)}
                badge={!plan && <Badge label="Tap to check and finish" tone="warning" />}
                onPress={() => setEdited({ index, values })}
                onRemove={() => removeCandidate(index, values.name)}
              />
            );
          })}
        </ListCard>
      )}
      {candidates.length < MAX_CANDIDATE_COUNT && (
        <CandidateSources
          draft={draft}
          onEdit={(values) => setEdited({ index: candidates.length, values })}
          onScanned={(values) => updateDraft({ candidates: [...candidates, values] })}
        />
      )}
      {edited && (
        <CandidateSheet
          values={edited.values}
          context={{ year: getYear(draft.startDate), isFamily: draft.usage.members.length > 1 }}
          usedNames={listOthers(edited.index).map(({ name }) => name)}
          onSave={(plan) =>
            updateDraft({ candidates: setItem(candidates, edited.index, toPlanFormValues(plan)) })
          }
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}
