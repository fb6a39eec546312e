import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CallLog } from '@/components/calls/call-log';
import { Card, ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Caption, Text } from '@/components/ui/text';
import {
  getAppealHistory,
  getContactAdvice,
  getContacts,
  getLevelRule,
  getTimelineEvents,
  type TimelineEvent,
} from '@/domain/appeals';
import { formatShortDate } from '@/domain/calendar-date';
import { useAppeals } from '@/hooks/appeals';
import { useToday } from '@/hooks/clock';
import { useSharing } from '@/hooks/sharing';
import { sizes, spacing, useColors } from '@/libs/theme';

import type { AppealProps } from './appeal-route';
import { useLetterActions } from './letter-actions';

function TimelineRow({ event, isLast }: { event: TimelineEvent; isLast: boolean }): ReactElement {
  const colors = useColors();
  const today = useToday();
  const { title, detail, date, isDone } = event;
  const backgroundColor = colors[isDone ? 'primary' : 'separator'];
  return (
    <Row align="stretch">
      <Column gap="xxs" align="center">
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          color={isDone ? 'primary' : 'secondaryText'}
        />
        {!isLast && <View style={[styles.connector, { backgroundColor }]} />}
      </Column>
      <Column gap="xxs" fill style={!isLast && styles.event}>
        <Row wrap justify="space-between" style={styles.heading}>
          <Text variant="rowTitle">{title}</Text>
          {date !== null && <Text color="secondaryText">{formatShortDate(date, today)}</Text>}
        </Row>
        {detail !== '' && <Caption>{detail}</Caption>}
      </Column>
    </Row>
  );
}

function EarlierLetterRow({ appeal }: AppealProps): ReactElement {
  return (
    <ListRow
      icon="document-text"
      title={`${getLevelRule(appeal).label} letter`}
      subtitle="From the earlier level. Share it as a PDF"
      onPress={useLetterActions(appeal).shareLetter}
    />
  );
}

function ContactSection({ appeal }: AppealProps): ReactElement {
  const { openUrl } = useSharing();
  const contacts = getContacts(appeal);
  return (
    <Section title="Who can help">
      {contacts.length > 0 && (
        <ListCard>
          {contacts.map((contact) => (
            <ListRow
              key={contact.name}
              icon={'phone' in contact ? 'call' : 'globe'}
              title={contact.name}
              subtitle={`${contact.description}\n${'phone' in contact ? contact.phone : new URL(contact.url).hostname}`}
              onPress={() => openUrl('phone' in contact ? `tel:${contact.phone}` : contact.url)}
            />
          ))}
        </ListCard>
      )}
      <Caption>{getContactAdvice(appeal)}</Caption>
    </Section>
  );
}

export function TimelineTab({ appeal }: AppealProps): ReactElement {
  const history = getAppealHistory(appeal, useAppeals());
  const events = getTimelineEvents(history);
  return (
    <>
      <Card gap="xxs">
        {events.map((event, index) => (
          <TimelineRow key={index} event={event} isLast={index === events.length - 1} />
        ))}
      </Card>
      {history.length > 1 && (
        <ListCard>
          {history.slice(0, -1).map((earlier) => (
            <EarlierLetterRow key={earlier.id} appeal={earlier} />
          ))}
        </ListCard>
      )}
      <CallLog subject={{ appealId: appeal.id }} />
      <ContactSection appeal={appeal} />
    </>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, width: sizes.border },
  event: { paddingBottom: spacing.lg },
  heading: { rowGap: 0 },
});
