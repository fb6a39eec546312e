import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { formatShortDate } from '@/domain/calendar-date';
import type { CallSubject } from '@/domain/call-log';
import { useCalls } from '@/hooks/calls';
import { useToday } from '@/hooks/clock';

export function openCallEditor(subject: CallSubject, id?: string): void {
  router.push({ pathname: '/call', params: { ...subject, id } });
}

/** The calls made about one appeal or bill. */
export function CallLog({ subject }: { subject: CallSubject }): ReactElement {
  const calls = useCalls(subject);
  const today = useToday();
  return (
    <Section title="Calls" action={{ label: 'Log a call', onPress: () => openCallEditor(subject) }}>
      <ListCard>
        {calls.length === 0 && (
          <ListRow
            icon="call"
            tone="neutral"
            title="No calls yet"
            subtitle="Ask for a name and a reference number each time, and note them here."
          />
        )}
        {calls.map(({ id, date, contactName, referenceNumber, notes }) => (
          <ListRow
            key={id}
            icon="call"
            tone="blue"
            title={contactName || 'Call'}
            subtitle={[referenceNumber && `Reference ${referenceNumber}`, notes]
              .filter(Boolean)
              .join('\n')}
            value={formatShortDate(date, today)}
            onPress={() => openCallEditor(subject, id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
