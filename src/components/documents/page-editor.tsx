import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ActionMenu, type MenuAction } from '@/components/ui/action-menu';
import { TextButton } from '@/components/ui/button';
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
  const [isViewing, setIsViewing] = useState(false);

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
    const hasTextToLose = page.text !== '' && (page.isEdited || page.source === 'pdf');
    const isConfirmed =
      !hasTextToLose ||
      (await dialogs.confirm({
        title: `Retake page ${index + 1}?`,
        message: 'The text from the new photo will replace this page’s text.',
        confirmLabel: 'Retake',
      }));
    if (isConfirmed) onRetake();
  }

  const actions = [
    index > 0 && {
      label: 'Move earlier',
      icon: 'arrow-back',
      onPress: () => session.movePage(page.id, index - 1),
    },
    index < pageCount - 1 && {
      label: 'Move later',
      icon: 'arrow-forward',
      onPress: () => session.movePage(page.id, index + 1),
    },
    {
      label: page.source === 'image' ? 'Retake page' : 'Replace with a photo',
      icon: 'camera',
      onPress: confirmRetake,
    },
    { label: 'Delete page', icon: 'trash', isDestructive: true, onPress: confirmDeletion },
  ] satisfies (MenuAction | false)[];

  return (
    <Row justify="space-between" wrap style={styles.toolbar}>
      <Text variant="section" role="heading">
        Page {index + 1}
      </Text>
      <Row gap="sm">
        {page.imageUri !== null && (
          <TextButton label="View photo" onPress={() => setIsViewing(true)} />
        )}
        <ActionMenu
          label="Page actions"
          title={`Page ${index + 1}`}
          actions={actions.filter((action) => action !== false)}
        />
      </Row>
      {isViewing && page.imageUri !== null && (
        <PageViewer
          imageUris={[page.imageUri]}
          initialIndex={0}
          onClose={() => setIsViewing(false)}
        />
      )}
    </Row>
  );
}

/** The selected page: its actions, its problem if any, and its editable text. */
export function PageEditor(props: Props): ReactElement {
  const { session, page, index, onRetake } = props;
  const colors = useColors();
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
        <Card style={styles.progress}>
          <ActivityIndicator color={colors.primary} aria-hidden />
          <Caption role="status">Reading page {index + 1}…</Caption>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    minHeight: PAGE_TEXT_INPUT_PROPS.style.minHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
  toolbar: { gap: 0, marginVertical: -spacing.sm },
});
