import { useState, type ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { CheckRow, ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { getChecklist, type CallAnswers, type Contact, type Scenario } from '@/domain/coverage';

import { listAnswerRows } from './answers';
import { CALL_TITLES, CallSheet } from './call-sheet';

type Props = {
  scenario: Scenario;
  checkedItemIds: readonly string[];
  onCheckedChange: (checkedItemIds: string[]) => void;
  onAnswersChange: (answers: CallAnswers) => void;
};

/** The checklist, the two call scripts and the answers recorded so far. */
export function BookingSection({
  scenario,
  checkedItemIds,
  onCheckedChange,
  onAnswersChange,
}: Props): ReactElement | null {
  const [contact, setContact] = useState<Contact | null>(null);
  const items = getChecklist(scenario);
  if (items.length === 0) return null;
  const answerRows = listAnswerRows(scenario.answers);

  return (
    <>
      <Section title="Before you book">
        <ListCard>
          {items.map(({ id, question }) => (
            <CheckRow
              key={id}
              title={question}
              isChecked={checkedItemIds.includes(id)}
              onChange={(isChecked) =>
                onCheckedChange(
                  isChecked
                    ? [...checkedItemIds, id]
                    : checkedItemIds.filter((other) => other !== id),
                )
              }
            />
          ))}
        </ListCard>
        <ListCard>
          <ListRow
            icon="call"
            title={CALL_TITLES.insurer}
            subtitle="Read the script, note the answers"
            onPress={() => setContact('insurer')}
          />
          <ListRow
            icon="call"
            tone="blue"
            title={CALL_TITLES.provider}
            subtitle="Their price updates your estimate"
            onPress={() => setContact('provider')}
          />
        </ListCard>
      </Section>
      {answerRows.length > 0 && (
        <Section title="What they said">
          <ListCard>
            {answerRows.map(({ label, value }) => (
              <ListRow key={label} title={label} value={value} />
            ))}
          </ListCard>
        </Section>
      )}
      {contact && (
        <CallSheet
          scenario={scenario}
          contact={contact}
          onSave={onAnswersChange}
          onClose={() => setContact(null)}
        />
      )}
    </>
  );
}
