import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TOOL_LISTINGS } from '@/components/run/tool-listings';
import { ChipGroup } from '@/components/ui/chips';
import { Column } from '@/components/ui/layout';
import type { Option } from '@/components/ui/options';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TabScreen } from '@/components/ui/tab-screen';
import { SearchInput } from '@/components/ui/text-input';
import { TOOL_IDS, type ToolId } from '@/domain/tool';
import { useToday } from '@/hooks/clock';
import { useResultCounts, useResultPages } from '@/hooks/result-listings';
import { spacing } from '@/libs/theme';

import { EmptyResults } from './empty-results';
import { ResultCard } from './result-card';
import { useResultMenu } from './result-menu';

type ListName = 'saved' | 'recent';
type ToolFilter = ToolId | 'all';

const LIST_OPTIONS: Option<ListName>[] = [
  { value: 'saved', label: 'Saved' },
  { value: 'recent', label: 'Recent' },
];

function getToolOptions(tools: readonly ToolId[]): Option<ToolFilter>[] {
  return [
    { value: 'all', label: 'All' },
    ...tools.map((tool) => ({ value: tool, label: TOOL_LISTINGS[tool].label })),
  ];
}

export function SavedScreen(): ReactElement {
  const [chosenList, setChosenList] = useState<ListName | null>(null);
  const [chosenTool, setChosenTool] = useState<ToolFilter>('all');
  const [searchText, setSearchText] = useState('');
  const { openMenu, menu } = useResultMenu();
  const today = useToday();
  const counts = useResultCounts();
  const search = useDeferredValue(searchText).trim();

  const hasOnlyRecent = counts.length > 0 && counts.every((count) => !count.isSaved);
  const listName = chosenList ?? (hasOnlyRecent ? 'recent' : 'saved');
  const isSaved = listName === 'saved';
  const tools = TOOL_IDS.filter((id) =>
    counts.some((count) => count.tool === id && count.isSaved === isSaved),
  );
  // A chip goes away with its tool's last result, and takes its filter with it.
  const tool = tools.find((id) => id === chosenTool);
  const { rows, loadNextPage } = useResultPages({ isSaved, tool, search });

  const header = counts.length > 0 && (
    <Column gap="sm" style={styles.header}>
      <SegmentedControl
        label="List"
        options={LIST_OPTIONS}
        value={listName}
        onChange={setChosenList}
      />
      <SearchInput label="Search results" value={searchText} onChange={setSearchText} />
      {tools.length > 0 && (
        <ChipGroup
          label="Tool"
          options={getToolOptions(tools)}
          value={tool ?? 'all'}
          onChange={setChosenTool}
        />
      )}
    </Column>
  );

  return (
    <TabScreen title="Saved" isScrollable={false}>
      <FlashList
        testID="result-list"
        data={rows}
        keyExtractor={({ id }) => id}
        contentInsetAdjustmentBehavior="automatic"
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        ListHeaderComponent={header || null}
        ListEmptyComponent={
          <EmptyResults
            isSaved={isSaved}
            isFiltered={tools.length > 0}
            hasOtherResults={counts.some((count) => count.isSaved !== isSaved)}
            onShowOtherList={() => setChosenList(isSaved ? 'recent' : 'saved')}
          />
        }
        renderItem={({ item }) => <ResultCard result={item} today={today} onOpenMenu={openMenu} />}
      />
      {menu}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  header: { paddingBottom: spacing.sm },
});
