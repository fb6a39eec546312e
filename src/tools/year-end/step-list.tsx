import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { ListCard } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { CheckRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { countDaysBetween, formatShortDate, type CalendarDate } from '@/domain/calendar-date';
import { formatTimeLeft, type YearEndStep } from '@/domain/year-end';
import { spacing, type Tone } from '@/libs/theme';

const URGENT_DAY_COUNT = 30;

type Props = {
  steps: YearEndStep[];
  today: CalendarDate;
  checkedIds: string[];
  onChange: (checkedIds: string[]) => void;
};

function getBadge(
  date: CalendarDate,
  { steps, today, checkedIds }: Props,
): { label: string; tone: Tone } {
  const openSteps = steps.filter(({ id }) => !checkedIds.includes(id));
  if (openSteps.length === 0) return { label: 'Done', tone: 'success' };
  const hasDeadline = openSteps.some((step) => step.isDeadline);
  if (!hasDeadline) return { label: 'Suggested', tone: 'neutral' };
  const isUrgent = date >= today && countDaysBetween(today, date) <= URGENT_DAY_COUNT;
  return { label: formatTimeLeft(date, today), tone: isUrgent ? 'warning' : 'neutral' };
}

function DateGroup({ date, ...props }: Props & { date: CalendarDate }): ReactElement {
  const { steps, today, checkedIds, onChange } = props;
  const heading = `${date < today ? 'Was due' : 'By'} ${formatShortDate(date, today)}`;
  return (
    <Column style={styles.group}>
      <Row wrap justify="space-between" gap="xs">
        <Text variant="bodyStrong" color={date < today ? 'secondaryText' : 'primary'}>
          {date === today ? 'Today' : heading}
        </Text>
        <Badge {...getBadge(date, props)} />
      </Row>
      {steps.map(({ id, title, detail }) => (
        <CheckRow
          key={id}
          title={title}
          subtitle={detail}
          isChecked={checkedIds.includes(id)}
          onChange={(isChecked) =>
            onChange(isChecked ? [...checkedIds, id] : checkedIds.filter((other) => other !== id))
          }
        />
      ))}
    </Column>
  );
}

/** The checklist, grouped by date. */
export function StepList(props: Props): ReactElement {
  const dates = [...new Set(props.steps.map((step) => step.date))];
  return (
    <ListCard>
      {dates.map((date) => (
        <DateGroup
          key={date}
          {...props}
          date={date}
          steps={props.steps.filter((step) => step.date === date)}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ group: { gap: 0, paddingTop: spacing.md } });
