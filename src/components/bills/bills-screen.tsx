import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppealList } from '@/components/appeals/appeal-list';
import { DocumentList } from '@/components/documents/document-list';
import { openCapture } from '@/components/documents/navigation';
import { openTool } from '@/components/run/tool-listings';
import { ActionSheet, type MenuAction } from '@/components/ui/action-menu';
import { AddButton } from '@/components/ui/add-button';
import { Column } from '@/components/ui/layout';
import { toOptions } from '@/components/ui/options';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TabScreen } from '@/components/ui/tab-screen';
import { SearchInput } from '@/components/ui/text-input';
import { spacing } from '@/libs/theme';

import { BillList } from './bill-list';
import { openBillEditor } from './navigation';

const SEGMENT_OPTIONS = toOptions({ bills: 'Bills', appeals: 'Appeals', documents: 'Documents' });
const LISTS = { bills: BillList, appeals: AppealList, documents: DocumentList };

const ADD_ACTIONS: MenuAction[] = [
  {
    label: 'Scan or import',
    subtitle: 'A bill, an EOB or a denial letter',
    icon: 'scan',
    onPress: () => openCapture(),
  },
  {
    label: 'Type in a bill',
    subtitle: 'The provider and the amount are enough',
    icon: 'create',
    onPress: () => openBillEditor(),
  },
  {
    label: 'Appeal a denial',
    subtitle: 'With or without a bill',
    icon: 'document-text',
    onPress: () => openTool('appeal'),
  },
];

export function BillsScreen(): ReactElement {
  const params = useLocalSearchParams<{ segment?: string }>();
  const segment = SEGMENT_OPTIONS.find(({ value }) => value === params.segment)?.value ?? 'bills';
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const search = useDeferredValue(searchText);
  const List = LISTS[segment];

  const header = (
    <Column style={styles.header}>
      <SegmentedControl
        label="Show"
        options={SEGMENT_OPTIONS}
        value={segment}
        onChange={(value) => router.setParams({ segment: value })}
      />
      <SearchInput label={`Search ${segment}`} value={searchText} onChange={setSearchText} />
    </Column>
  );

  return (
    <TabScreen title="Bills" isScrollable={false}>
      <List search={search} header={header} />
      <AddButton label="Add" onPress={() => setIsAdding(true)} />
      <ActionSheet
        title="Add"
        actions={ADD_ACTIONS}
        isVisible={isAdding}
        onClose={() => setIsAdding(false)}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
