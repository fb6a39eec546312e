import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ADD_BUTTON_CLEARANCE } from '@/components/ui/add-button';
import { ListCard } from '@/components/ui/card';
import { ChipGroup } from '@/components/ui/chips';
import { EmptyState } from '@/components/ui/empty-state';
import type { Option } from '@/components/ui/options';
import type { DocumentKind } from '@/domain/document';
import { useDocuments } from '@/hooks/documents';
import { spacing } from '@/libs/theme';

import { KIND_OPTIONS } from './document-kinds';
import { DocumentRow } from './document-row';
import { openCapture } from './navigation';

type KindFilter = DocumentKind | 'all';

const FILTER_OPTIONS: Option<KindFilter>[] = [{ value: 'all', label: 'All' }, ...KIND_OPTIONS];

type Props = { search: string; header?: ReactElement };

/** The Documents segment of the Bills tab. `search` matches titles and text. */
export function DocumentList({ search, header }: Props): ReactElement {
  const [kind, setKind] = useState<KindFilter>('all');
  const documents = useDocuments({ search, kinds: kind === 'all' ? undefined : [kind] });
  const isFiltered = kind !== 'all' || search.trim() !== '';

  const emptyState = isFiltered ? (
    <EmptyState
      icon="search"
      tone="neutral"
      title="No matching documents"
      message="Try another kind, or a word from the document’s name or text."
    />
  ) : (
    <EmptyState
      icon="scan"
      tone="blue"
      title="No documents yet"
      message="Scan a bill, an EOB or a denial letter. It stays on this phone."
      action={{ label: 'Add a document', onPress: () => openCapture() }}
    />
  );

  return (
    <FlashList
      data={documents}
      keyExtractor={({ id }) => id}
      contentInsetAdjustmentBehavior="automatic"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {(isFiltered || documents.length > 0) && (
            <ChipGroup
              label="Kind of document"
              options={FILTER_OPTIONS}
              value={kind}
              onChange={setKind}
            />
          )}
        </View>
      }
      ListEmptyComponent={emptyState}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <ListCard>
            <DocumentRow document={item} />
          </ListCard>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: ADD_BUTTON_CLEARANCE },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  item: { paddingBottom: spacing.sm },
});
