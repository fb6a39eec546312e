import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton, TextButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Caption, Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import {
  canRereadPage,
  hasOpenProblem,
  PAGE_PROBLEM_TEXTS,
  type CapturePage,
} from '@/domain/capture';
import { spacing, useColors } from '@/libs/theme';
import type { CaptureSession } from '@/services/capture-session';
import { useServices } from '@/services/context';

import { PAGE_TEXT_INPUT_PROPS } from './page-text-input';
import { PageViewer } from './page-viewer';

type Props = {
  session: CaptureSession;
  page: CapturePage;
  index: number;
  pageCount: number;
  onRetake: () => void;
};

function PageToolbar({ session, page, index, pageCount, onRetake }: Props): ReactElement {
  const { dialogs } = useServices();

  async function confirmDeletion(): Promise<void> {
    const isEmpty = page.imageUri === null && page.text === '';
    const isConfirmed =
      isEmpty ||
      (await dialogs.confirm({
        title: `Delete page ${index + 1}?`,
        message: 'Its text will be removed too.',
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (isConfirmed) session.deletePage(page.id);
  }

  async function confirmRetake(): Promise<void> {
    const isConfirmed =
      !page.isEdited ||
      (await dialogs.confirm({
        title: `Retake page ${index + 1}?`,
        message: 'The text from the new photo will replace what you typed on this page.',
        confirmLabel: 'Retake',
      }));
    if (isConfirmed) onRetake();
  }

  return (
    <Row justify="space-between" wrap style={styles.toolbar}>
      <Text variant="rowTitle" role="heading">
        Page {index + 1} text
      </Text>
      <Row gap="xxs">
        {pageCount > 1 && (
          <>
            <IconButton
              label="Move page earlier"
              icon="arrow-back"
              color="primary"
              disabled={index === 0}
              onPress={() => session.movePage(page.id, index - 1)}
            />
            <IconButton
              label="Move page later"
              icon="arrow-forward"
              color="primary"
              disabled={index === pageCount - 1}
              onPress={() => session.movePage(page.id, index + 1)}
            />
          </>
        )}
        {page.source === 'image' && (
          <IconButton
            label="Retake page"
            icon="camera-outline"
            color="primary"
            onPress={confirmRetake}
          />
        )}
        <IconButton
          label="Delete page"
          icon="trash-outline"
          color="danger"
          onPress={confirmDeletion}
        />
      </Row>
    </Row>
  );
}

/** The selected page: its actions, its problem if any, and its editable text. */
export function PageEditor(props: Props): ReactElement {
  const { session, page, index, onRetake } = props;
  const colors = useColors();
  const [isViewing, setIsViewing] = useState(false);
  const problemAction = canRereadPage(page)
    ? { label: 'Try again', onPress: () => session.rereadFailedPages() }
    : { label: 'Retake', onPress: onRetake };

  return (
    <>
      <PageToolbar {...props} />
      {page.problem && hasOpenProblem(page) && (
        <Notice {...PAGE_PROBLEM_TEXTS[page.problem]} action={problemAction} />
      )}
      {page.status === 'done' ? (
        <TextInput
          {...PAGE_TEXT_INPUT_PROPS}
          label={`Text of page ${index + 1}`}
          autoFocus={page.source === 'typed' && page.text === ''}
          value={page.text}
          onChangeText={(text) => session.editPage(page.id, text)}
        />
      ) : (
        <Card style={[PAGE_TEXT_INPUT_PROPS.style, styles.progress]}>
          <ActivityIndicator color={colors.primary} aria-hidden />
          <Caption role="status">Reading page {index + 1}…</Caption>
        </Card>
      )}
      {page.imageUri !== null && (
        <TextButton
          label="Compare with the photo"
          icon="image"
          onPress={() => setIsViewing(true)}
        />
      )}
      {isViewing && page.imageUri !== null && (
        <PageViewer
          imageUris={[page.imageUri]}
          initialIndex={0}
          onClose={() => setIsViewing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', justifyContent: 'center' },
  toolbar: { rowGap: 0, marginVertical: -spacing.sm },
});
