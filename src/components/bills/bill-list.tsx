import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openCapture } from '@/components/documents/navigation';
import { ADD_BUTTON_CLEARANCE } from '@/components/ui/add-button';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ChipGroup } from '@/components/ui/chips';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { toOptions } from '@/components/ui/options';
import { SummaryCard } from '@/components/ui/summary-card';
import type { BillTotals } from '@/db/bills';
import { BILL_STATUS_LABELS, type Bill, type BillStatus } from '@/domain/bill';
import { formatMoney } from '@/domain/money';
import { formatCount } from '@/domain/plural';
import { useBillPages, useBillTotals } from '@/hooks/bills';
import { spacing } from '@/libs/theme';

import { BillRow } from './bill-row';
import { openBillEditor } from './navigation';

const STATUS_OPTIONS = toOptions({ all: 'All', ...BILL_STATUS_LABELS });

function OwedSummary({ totals }: { totals: BillTotals }): ReactElement {
  const { openCount, owedCents, aboveEobCents } = totals;
  const caption = [
    openCount === 0 ? 'Every bill is resolved' : formatCount(openCount, 'open bill'),
    aboveEobCents > 0 && `${formatMoney(aboveEobCents)} over your EOBs`,
  ];
  return (
    <SummaryCard
      label="Not yet resolved"
      figure={formatMoney(owedCents)}
      caption={caption.filter(Boolean).join(' · ')}
    />
  );
}

function BillItem({ bill }: { bill: Bill }): ReactElement {
  return (
    <View style={styles.item}>
      <ListCard>
        <BillRow bill={bill} hasStatus />
      </ListCard>
    </View>
  );
}

function NoBills(): ReactElement {
  return (
    <EmptyState
      icon="receipt"
      title="No bills yet"
      message="Add a medical bill, and Evenbill checks it for duplicates and math errors. It’s free, and stays on this phone."
      action={{ label: 'Scan a bill or EOB', icon: 'scan', onPress: () => openCapture() }}
    >
      <Button label="Type in a bill" variant="secondary" onPress={() => openBillEditor()} />
    </EmptyState>
  );
}

export function BillList({
  search,
  header,
}: {
  search: string;
  header: ReactElement;
}): ReactElement {
  const [status, setStatus] = useState<BillStatus | 'all'>('all');
  const { rows, loadNextPage } = useBillPages({
    search,
    status: status === 'all' ? undefined : status,
  });
  const totals = useBillTotals();
  const hasBills = totals.billCount > 0;

  const noMatches = (
    <EmptyState
      icon="search"
      tone="neutral"
      title="No matching bills"
      message={
        search.trim()
          ? 'Try a provider, a service, a code or an amount.'
          : 'No bill has this status.'
      }
      action={
        status === 'all'
          ? undefined
          : { label: 'Show every status', onPress: () => setStatus('all') }
      }
    />
  );

  return (
    <FlashList
      testID="bill-list"
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <BillItem bill={item} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      contentInsetAdjustmentBehavior="automatic"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListEmptyComponent={hasBills ? noMatches : <NoBills />}
      ListHeaderComponent={
        <>
          {header}
          {hasBills && (
            <Column gap="sm" style={styles.item}>
              {search.trim() === '' && <OwedSummary totals={totals} />}
              <ChipGroup
                label="Status"
                options={STATUS_OPTIONS}
                value={status}
                onChange={setStatus}
              />
            </Column>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: ADD_BUTTON_CLEARANCE },
  item: { paddingBottom: spacing.sm },
});
