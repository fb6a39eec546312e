import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import type { ResultListing } from '@/db/result-listings';
import type { CalendarDate } from '@/domain/calendar-date';
import { spacing } from '@/libs/theme';

import { ResultRow } from './result-row';

type Props = {
  result: ResultListing;
  today: CalendarDate;
  onOpenMenu: (result: ResultListing) => void;
};

/** The menu button is a sibling of the row, because screen readers skip a nested button. */
export function ResultCard({ result, today, onOpenMenu }: Props): ReactElement {
  return (
    <Card gap="xxs" style={styles.card}>
      <Column fill>
        <ResultRow result={result} today={today} hasChevron={false} />
      </Column>
      <IconButton
        label={`Actions for ${result.title}`}
        icon="ellipsis-horizontal"
        color="secondaryText"
        onPress={() => onOpenMenu(result)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingVertical: spacing.xxs,
    paddingRight: spacing.xs,
  },
});
