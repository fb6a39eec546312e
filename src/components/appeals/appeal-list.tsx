import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openTool } from '@/components/run/tool-listings';
import { ListCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { getAppealStatus, getCurrentAppeals, REASON_LABELS, type Appeal } from '@/domain/appeals';
import type { CalendarDate } from '@/domain/calendar-date';
import { useAppeals } from '@/hooks/appeals';
import { useToday } from '@/hooks/clock';
import { sizes, spacing } from '@/libs/theme';

import { AppealRow } from './appeal-row';

function matchesSearch(appeal: Appeal, search: string): boolean {
  const { service, provider, recipientName, patientName, claimNumber, reason } = appeal;
  const text = [service, provider, recipientName, patientName, claimNumber, REASON_LABELS[reason]]
    .join(' ')
    .toLowerCase();
  return search
    .toLowerCase()
    .split(/\s+/)
    .every((word) => text.includes(word));
}

/** Sorts appeals without a due date after all the others. */
function getSortKey(appeal: Appeal, today: CalendarDate): string {
  return getAppealStatus(appeal, today).dueDate ?? '9999';
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

export function AppealList({
  search,
  header,
}: {
  search: string;
  header: ReactElement;
}): ReactElement {
  const today = useToday();
  const appeals = getCurrentAppeals(useAppeals());
  const matches = appeals
    .filter((appeal) => matchesSearch(appeal, search))
    .map((appeal) => ({ appeal, sortKey: getSortKey(appeal, today) }))
    .sort((first, second) => first.sortKey.localeCompare(second.sortKey));

  const emptyState =
    appeals.length === 0 ? (
      <EmptyState
        icon="document-text"
        title="No appeals yet"
        message="If a claim or a request is denied, Evenbill finds the deadline and writes the letter."
        action={{ label: 'Appeal a denial', onPress: () => openTool('appeal') }}
      />
    ) : (
      <EmptyState
        icon="search"
        tone="neutral"
        title="No appeals match"
        message="Try the care, the provider or the claim number."
      />
    );

  return (
    <FlashList
      data={matches}
      keyExtractor={({ appeal }) => appeal.id}
      renderItem={({ item }) => (
        <ListCard>
          <AppealRow appeal={item.appeal} />
        </ListCard>
      )}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentInsetAdjustmentBehavior="automatic"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: sizes.addButton + spacing.xxl * 2 },
  separator: { height: spacing.sm },
});
