import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chips';
import { Column, Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { playSelectionHaptic } from '@/libs/haptics';
import { spacing } from '@/libs/theme';

import { RedactedText } from './redacted-text';
import { listPreviewRows, type PreviewRow, type SendPreview } from './send-preview';

export type HiddenWordsProps = {
  hiddenWords: string[];
  onHiddenWordsChange(words: string[]): void;
};

type Props = HiddenWordsProps & { preview: SendPreview; onClose(): void };

export function SendReviewSheet({
  preview,
  hiddenWords,
  onHiddenWordsChange,
  onClose,
}: Props): ReactElement {
  function hideWord(word: string): void {
    playSelectionHaptic();
    if (!hiddenWords.includes(word)) onHiddenWordsChange([...hiddenWords, word]);
  }

  function renderRow({ item: { kind, text } }: { item: PreviewRow }): ReactElement {
    if (kind === 'value') return <Text>{text}</Text>;
    if (kind === 'text') {
      return (
        <RedactedText text={text} placeholders={preview.placeholders} onWordPress={hideWord} />
      );
    }
    return (
      <Text variant="label" color="secondaryText" role="heading" style={styles.heading}>
        {text}
      </Text>
    );
  }

  const header = (
    <Column gap="xs">
      <Caption>
        Highlighted details stay on this phone and are put back into the answer. Tap any other word
        to hide it too.
      </Caption>
      <Row wrap gap="xs">
        {hiddenWords.map((word) => (
          <Chip
            key={word}
            label={`Unhide “${word}”`}
            onPress={() => onHiddenWordsChange(hiddenWords.filter((other) => other !== word))}
          />
        ))}
      </Row>
    </Column>
  );

  return (
    <BottomSheet
      isVisible
      isScrollable={false}
      title="Everything that’s sent"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <FlashList
        data={listPreviewRows(preview)}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
