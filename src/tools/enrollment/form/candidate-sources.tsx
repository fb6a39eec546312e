import type { ReactElement } from 'react';

import { openCapture } from '@/components/documents/navigation';
import { toPlanFormValues, type PlanFormValues } from '@/components/plans/plan-form';
import { getPlanLabel } from '@/components/plans/plan-labels';
import { prefillFromSummary } from '@/components/plans/summary-prefill';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { getDocument } from '@/db/documents';
import { getYear } from '@/domain/calendar-date';
import { useDocuments } from '@/hooks/documents';
import { useNewRecord } from '@/hooks/new-record';
import { usePlans } from '@/hooks/plans';
import { useServices } from '@/services/context';

import type { EnrollmentDraft } from './draft';

type Props = {
  draft: EnrollmentDraft;
  /** Opens the editor on `values`. */
  onEdit: (values: PlanFormValues) => void;
  /** Adds `values` without the editor, which cannot open while the scanner is closing. */
  onScanned: (values: PlanFormValues) => void;
};

/** The ways to add a candidate: type, scan, copy, or take a saved plan or summary. */
export function CandidateSources({ draft, onEdit, onScanned }: Props): ReactElement {
  const { database } = useServices();
  const plans = usePlans();
  const summaries = useDocuments({ kinds: ['sbc'] });
  const base = { year: getYear(draft.startDate), premiumFrequency: draft.payFrequency };

  function readSummary(documentId: string): PlanFormValues {
    const document = getDocument(database, documentId);
    const values = prefillFromSummary(document?.ocrText ?? '', base);
    const isEnabled = draft.usage.members.length > 1 && values.family.deductible !== '';
    return {
      ...values,
      name: values.name || (document?.title ?? ''),
      family: { ...values.family, isEnabled },
      // The editor shows no out-of-network field, so partly read terms could not be corrected.
      outOfNetwork: { ...values.outOfNetwork, isEnabled: false },
    };
  }
  useNewRecord(summaries, (documentId) => onScanned(readSummary(documentId)));

  return (
    <Section title="Add a plan">
      <ListCard>
        <ListRow
          icon="create"
          title="Type it in"
          subtitle="Five numbers"
          onPress={() => onEdit(toPlanFormValues(base))}
        />
        <ListRow
          icon="scan"
          title="Scan a summary of benefits"
          onPress={() => openCapture({ kind: 'sbc', returnsToCaller: true })}
        />
        {draft.candidates.map((values, index) => (
          <ListRow
            key={index}
            icon="copy"
            tone="blue"
            title={`Copy ${values.name}`}
            onPress={() => onEdit({ ...values, name: '' })}
          />
        ))}
        {plans.map((plan) => (
          <ListRow
            key={plan.id}
            icon="shield-checkmark"
            tone="violet"
            title={getPlanLabel(plan)}
            subtitle="Your saved plan"
            onPress={() =>
              onEdit(
                toPlanFormValues({
                  ...plan,
                  ...(plan.premiumCents === null && { premiumFrequency: draft.payFrequency }),
                }),
              )
            }
          />
        ))}
        {summaries.map(({ id, title }) => (
          <ListRow
            key={id}
            icon="document-text"
            tone="violet"
            title={title}
            subtitle="Scanned summary"
            onPress={() => onEdit(readSummary(id))}
          />
        ))}
      </ListCard>
    </Section>
  );
}
