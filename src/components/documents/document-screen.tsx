import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';

import { HeaderMenu, type MenuAction } from '@/components/ui/action-menu';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { MissingRecord } from '@/components/ui/missing-record';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SummaryCard, SummaryStats } from '@/components/ui/summary-card';
import { Caption, Text } from '@/components/ui/text';
import type { SavedDocument } from '@/domain/document';
import { summarizeDocument } from '@/domain/document-summary';
import { useToday } from '@/hooks/clock';
import { useDeleteDocument, useDocument } from '@/hooks/documents';
import { closeScreen } from '@/libs/navigation';
import { showSuccess } from '@/libs/toast';
import { useServices } from '@/services/context';

import { KIND_STYLES } from './document-kinds';
import { DocumentNextSteps } from './document-next-steps';
import { describeDocument } from './document-row';
import { PageThumbnail } from './page-thumbnail';
import { PageViewer } from './page-viewer';
import { ThumbnailStrip } from './thumbnail-strip';

function openEditor(id: string): void {
  router.push({ pathname: '/document-editor', params: { id } });
}

function DocumentFacts({ document }: { document: SavedDocument }): ReactElement {
  const { id, kind, ocrText } = document;
  const { facts } = useMemo(() => summarizeDocument(kind, ocrText), [kind, ocrText]);
  const [mainFact, ...otherFacts] = facts;
  if (!mainFact) {
    return (
      <Notice
        tone="neutral"
        title="No amounts or dates were read"
        message="Compare the text with the original, and correct anything that’s missing."
        action={{ label: 'Edit the text', onPress: () => openEditor(id) }}
      />
    );
  }
  return (
    <SummaryCard
      label={mainFact.label}
      figure={mainFact.value}
      caption="Read from your document"
      accessory={<Badge tone="onSummary" label={KIND_STYLES[kind].shortLabel} />}
    >
      {otherFacts.length > 0 && <SummaryStats stats={otherFacts} />}
    </SummaryCard>
  );
}

function DocumentPages({ imagePaths }: { imagePaths: string[] }): ReactElement {
  const { files } = useServices();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const imageUris = imagePaths.map((path) => files.getUri(path));
  return (
    <Section title="Pages">
      <ThumbnailStrip>
        {imageUris.map((uri, index) => (
          <PageThumbnail
            key={imagePaths[index]}
            caption={`Page ${index + 1}`}
            accessibilityLabel={`View page ${index + 1}`}
            imageUri={uri}
            onPress={() => setViewedIndex(index)}
          />
        ))}
      </ThumbnailStrip>
      {viewedIndex !== null && (
        <PageViewer
          imageUris={imageUris}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Section>
  );
}

function DocumentView({ document }: { document: SavedDocument }): ReactElement {
  const { dialogs, sharing } = useServices();
  const deleteDocument = useDeleteDocument();
  const today = useToday();
  const { id, title, imagePaths, ocrText } = document;

  async function copyText(): Promise<void> {
    await sharing.copyText(ocrText);
    showSuccess('Text copied');
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this document?',
      message:
        'Its pages and text will be removed from this phone. Bills and appeals made from it stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteDocument(id, closeScreen);
  }

  const actions: MenuAction[] = [
    { label: 'Rename or edit', icon: 'create', onPress: () => openEditor(id) },
    { label: 'Copy the text', icon: 'copy', onPress: copyText },
    { label: 'Delete document', icon: 'trash', isDestructive: true, onPress: confirmDeletion },
  ];

  return (
    <Screen title={title} menu={<HeaderMenu title={title} actions={actions} />}>
      <DocumentFacts document={document} />
      <DocumentNextSteps document={document} />
      {imagePaths.length > 0 && <DocumentPages imagePaths={imagePaths} />}
      <Section title="Text" action={{ label: 'Edit', onPress: () => openEditor(id) }}>
        <Card>
          <Text variant="caption" selectable>
            {ocrText}
          </Text>
        </Card>
      </Section>
      <Caption align="center">{describeDocument(document, today)}</Caption>
    </Screen>
  );
}

export function DocumentScreen(): ReactElement {
  const document = useDocument(useLocalSearchParams<{ id: string }>().id);
  return document ? <DocumentView document={document} /> : <MissingRecord noun="document" />;
}
