import { useState, type ReactElement, type ReactNode } from 'react';

import { GuidanceLine } from '@/components/run/guidance-line';
import { SaveResultSheet } from '@/components/run/save-result-sheet';
import { HeaderMenu, type MenuAction } from '@/components/ui/action-menu';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { isUnfinished } from '@/domain/tool';
import { useConfirmResultDeletion } from '@/hooks/results';
import { useSharing } from '@/hooks/sharing';
import { closeScreen } from '@/libs/navigation';
import type { PrintDocument } from '@/libs/print/document';
import { renderPrintText } from '@/libs/print/render-text';

import { useRunManager } from './run-context';
import { RunFailureNotice, type RunProgress } from './run-explanation';

type Props = {
  run: RunProgress & { title: string; isSaved: boolean };
  buildDocument(): PrintDocument;
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of every result: failure and Retry, Stop, Save, Copy, Share, Print and guidance. */
export function ResultScreen({ run, buildDocument, footer, children }: Props): ReactElement {
  const manager = useRunManager();
  const { sharePdf, printDocument, copyText } = useSharing();
  const confirmDeletion = useConfirmResultDeletion();
  const [isNaming, setIsNaming] = useState(false);

  async function deleteResult(): Promise<void> {
    await confirmDeletion(run, () => {
      manager.stop(run.id);
      closeScreen();
    });
  }

  const actions: MenuAction[] = [
    { label: 'Copy', icon: 'copy', onPress: () => copyText(renderPrintText(buildDocument())) },
    { label: 'Print', icon: 'print', onPress: () => printDocument(buildDocument()) },
    { label: 'Delete', icon: 'trash', isDestructive: true, onPress: deleteResult },
  ];

  const buttons = isUnfinished(run.status) ? (
    <Button label="Stop" icon="stop" variant="secondary" onPress={() => manager.stop(run.id)} />
  ) : (
    <Row gap="sm" align="stretch">
      <Button
        fill
        label="Share PDF"
        icon="share-outline"
        variant="secondary"
        onPress={() => sharePdf(buildDocument())}
      />
      <Button
        fill
        label={run.isSaved ? 'Rename' : 'Save'}
        icon={run.isSaved ? 'pencil' : 'bookmark'}
        variant={run.isSaved ? 'secondary' : 'primary'}
        onPress={() => setIsNaming(true)}
      />
    </Row>
  );

  return (
    <Screen
      title={run.title}
      menu={<HeaderMenu title={run.title} actions={actions} />}
      footer={
        <>
          {footer}
          {buttons}
        </>
      }
    >
      <RunFailureNotice run={run} />
      {children}
      <GuidanceLine />
      {isNaming && <SaveResultSheet result={run} onClose={() => setIsNaming(false)} />}
    </Screen>
  );
}
