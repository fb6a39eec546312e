import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/bars';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import {
  APPEAL_OUTCOME_LABELS,
  formatDaysLeft,
  getAppealHistory,
  getAppealReminders,
  getAppealStatus,
  getLevelRule,
  isUnsent,
  type Appeal,
  type AppealStatus,
} from '@/domain/appeals';
import { countDaysBetween, formatLongDate } from '@/domain/calendar-date';
import { formatMoney, sumCents } from '@/domain/money';
import { useAppeals } from '@/hooks/appeals';
import { useToday } from '@/hooks/clock';
import { useReminderPermission } from '@/hooks/reminders';
import { radius, spacing } from '@/libs/theme';
import { useServices } from '@/services/context';

import type { AppealProps } from './appeal-route';
import { DeadlineSheet } from './deadline-sheet';

function getHeadline(appeal: Appeal, status: AppealStatus): { label: string; figure: string } {
  const { label, replyCitation } = getLevelRule(appeal);
  if (status.dueDate === null) {
    if (status.stage === 'automatic') return { label: 'Sent on by your plan', figure: 'In review' };
    const date = appeal.outcomeDate ? ` ${formatLongDate(appeal.outcomeDate)}` : '';
    return { label: `${label} decided${date}`, figure: APPEAL_OUTCOME_LABELS[status.stage] };
  }
  const prefixes = {
    unsent: 'Send by',
    late: 'Was due',
    waiting: replyCitation ? 'Decision due by' : 'Follow up on',
    overdue: replyCitation ? 'Decision was due' : 'Decision expected by',
  };
  return {
    label: `${prefixes[status.stage]} ${formatLongDate(status.dueDate)}`,
    figure: formatDaysLeft(status.daysLeft),
  };
}

function CardNote({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap="sm" style={styles.note}>
      <Icon name={icon} color="onSummary" size="smallIcon" />
      <Text variant="caption" color="onSummary">
        {text}
      </Text>
    </Row>
  );
}

function ReminderNote({ appeal }: AppealProps): ReactElement {
  const { clock } = useServices();
  const { permission } = useReminderPermission();
  const [reminder] = getAppealReminders([appeal], clock.getNow());
  if (!reminder) return <CardNote icon="notifications-off" text="No more reminders" />;
  if (permission !== 'granted') return <CardNote icon="notifications-off" text="No reminder set" />;
  return (
    <CardNote icon="notifications" text={`Reminder set for ${format(reminder.fireAt, 'MMMM d')}`} />
  );
}

/** The days left, or the outcome, with the money involved. */
export function StatusCard({ appeal }: AppealProps): ReactElement {
  const today = useToday();
  const [isDeadlineVisible, setIsDeadlineVisible] = useState(false);
  const history = getAppealHistory(appeal, useAppeals());
  const status = getAppealStatus(appeal, today);
  const { label, figure } = getHeadline(appeal, status);
  const isWon = status.stage === 'won' || status.stage === 'partial';
  const cents = isWon
    ? sumCents(history.map(({ recoveredCents }) => recoveredCents ?? 0))
    : appeal.amountCents;
  const startDate = appeal.sentDate ?? appeal.denialDate;

  return (
    <Card color="summary" style={styles.card}>
      <Column gap="xxs">
        <Text variant="caption" color="onSummary">
          {label}
        </Text>
        <Row wrap justify="space-between" style={styles.figures}>
          <Text variant="figure" color="onSummary">
            {figure}
          </Text>
          {cents !== null && cents > 0 && (
            <View>
              <Text variant="caption" color="onSummary">
                {isWon ? 'Recovered' : 'At stake'}
              </Text>
              <Text variant="amount" color="onSummary">
                {formatMoney(cents)}
              </Text>
            </View>
          )}
        </Row>
      </Column>
      {status.dueDate !== null && (
        <>
          <ProgressBar
            label={`Time used. ${figure}`}
            color="onSummary"
            value={countDaysBetween(startDate, today)}
            total={countDaysBetween(startDate, status.dueDate)}
          />
          <Row wrap justify="space-between">
            <ReminderNote appeal={appeal} />
            {isUnsent(appeal) && (
              <Touchable style={styles.link} onPress={() => setIsDeadlineVisible(true)}>
                <Text variant="label" color="onSummary">
                  Why this date?
                </Text>
              </Touchable>
            )}
          </Row>
        </>
      )}
      {status.stage === 'automatic' && (
        <Text color="onSummary">{getLevelRule(appeal).filingNote}</Text>
      )}
      {status.stage === 'won' && appeal.billId !== null && (
        <CardNote icon="checkmark-circle" text="The bill is marked as resolved" />
      )}
      <DeadlineSheet
        appeal={appeal}
        isVisible={isDeadlineVisible}
        onClose={() => setIsDeadlineVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, borderRadius: radius.summary },
  figures: { columnGap: spacing.sm, rowGap: spacing.xs },
  note: { flexShrink: 1 },
  link: { marginVertical: -spacing.md },
});
