import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { formatCount } from '@/domain/plural';
import { radius, spacing } from '@/libs/theme';

import { RedactedText } from './redacted-text';
import { splitText, type SendPreview } from './send-preview';
import { SendReviewSheet, type HiddenWordsProps } from './send-review-sheet';

const EXCERPT_LENGTH = 130;

function getExcerpt({ texts, values }: SendPreview): string {
  const opening = [...texts.map(({ text }) => text), ...values]
    .join(' · ')
    .slice(0, EXCERPT_LENGTH * 4);
  const [excerpt = '', rest] = splitText(opening.replace(/\s+/g, ' '), EXCERPT_LENGTH);
  return rest === undefined ? excerpt : `${excerpt}…`;
}

function describeRedaction(preview: SendPreview | null): string {
  if (!preview) return 'Fill in the form to see exactly what’s sent';
  const removedCount = Object.keys(preview.placeholders).length;
  if (removedCount === 0) return 'No names or ID numbers found in it';
  return `${formatCount(removedCount, 'personal detail')} removed`;
}

/** The warning before Run. `preview` is null while the form is incomplete. */
export function SendWarning({
  preview,
  ...hiding
}: HiddenWordsProps & { preview: SendPreview | null }): ReactElement {
  const [isReviewing, setIsReviewing] = useState(false);
  return (
    <Card style={preview && styles.withAction}>
      <Row>
        <IconTile name="lock-closed" />
        <Column gap="xxs" fill>
          <Text variant="rowTitle">This text goes to our AI service</Text>
          <Caption>{describeRedaction(preview)}</Caption>
        </Column>
      </Row>
      {preview && (
        <Column gap="xxs">
          <Card color="fill" style={styles.excerpt}>
            <RedactedText text={getExcerpt(preview)} placeholders={preview.placeholders} />
          </Card>
          <TextButton label="Review everything that’s sent" onPress={() => setIsReviewing(true)} />
        </Column>
      )}
      {preview && isReviewing && (
        <SendReviewSheet preview={preview} {...hiding} onClose={() => setIsReviewing(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  withAction: { paddingBottom: spacing.xs },
  excerpt: { padding: spacing.md, borderRadius: radius.input },
});
