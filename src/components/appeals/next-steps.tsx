import type { ReactElement } from 'react';

import { openCallEditor } from '@/components/calls/call-log';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import {
  CLINICIAN_LETTER_ENCLOSURE,
  getTriageSteps,
  isClinicianLetterSuggested,
} from '@/domain/appeals';

import type { AppealProps } from './appeal-route';
import { useLetterActions } from './letter-actions';
import { openAppealForm, openAppealSheet } from './navigation';
import { TriageRow } from './triage-list';

/** What would make an unsent letter stronger. */
export function NextSteps({ appeal }: AppealProps): ReactElement | null {
  const { shareClinicianRequest } = useLetterActions(appeal);
  const needsClinicianLetter =
    isClinicianLetterSuggested(appeal.reason) &&
    !appeal.enclosures.includes(CLINICIAN_LETTER_ENCLOSURE);
  const hasModelArgument = appeal.argument.length > 0;
  const steps = getTriageSteps(appeal).filter(({ priority }) => priority === 'supporting');

  const rows = [
    !appeal.resultId && (
      <ListRow
        key="run"
        icon="sparkles"
        title={hasModelArgument ? 'Have AI rewrite the argument' : 'Have AI write the argument'}
        subtitle="From the latest notice and your answers"
        onPress={() => openAppealForm(appeal.id)}
      />
    ),
    hasModelArgument && appeal.letterEdits.argument !== undefined && (
      <ListRow
        key="edit"
        icon="create"
        title="Your edited argument is in the letter"
        subtitle="You can switch to the latest AI draft"
        onPress={() => openAppealSheet('letter', appeal.id)}
      />
    ),
    needsClinicianLetter && (
      <ListRow
        key="clinician"
        icon="medkit"
        title="Ask the doctor for a letter"
        subtitle="A request is ready to share"
        onPress={shareClinicianRequest}
      />
    ),
    ...steps.map((step) => (
      <TriageRow
        key={step.title}
        step={step}
        onLogCall={() => openCallEditor({ appealId: appeal.id })}
      />
    )),
  ].filter(Boolean);

  if (rows.length === 0) return null;
  return (
    <Section title="Make it stronger">
      <ListCard>{rows}</ListCard>
    </Section>
  );
}
