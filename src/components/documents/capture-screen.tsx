import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/action-menu';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chips';
import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { joinPageTexts } from '@/domain/capture';
import { DOCUMENT_KINDS, type DocumentKind } from '@/domain/document';
import { suggestDocumentKind } from '@/domain/documents';
import { MAX_RUN_CHARACTERS } from '@/domain/limits';
import { useCaptureSession } from '@/hooks/capture';
import { useDebouncedValue } from '@/hooks/debounced-value';
import { showFailure } from '@/libs/toast';

import { CameraModal } from './camera-modal';
import { CapturePages } from './capture-pages';
import { useCaptureSources } from './capture-sources';
import { CaptureStart, ImportProgress } from './capture-start';
import { KIND_OPTIONS, KIND_STYLES } from './document-kinds';
import { ImportProblems } from './import-problems';
import type { CaptureParams } from './navigation';
import { PageEditor } from './page-editor';
import { useSaveCapture } from './save-capture';

const SUGGESTION_DELAY_MS = 300;

function getKindHint(
  kind: DocumentKind | undefined,
  suggestedKind: DocumentKind | undefined,
): string {
  if (suggestedKind) return `This looks like ${KIND_STYLES[suggestedKind].noun}.`;
  return kind
    ? `It will be saved as ${KIND_STYLES[kind].noun}.`
    : 'Insurers send EOBs. Providers send bills.';
}

export function CaptureScreen(): ReactElement {
  const params = useLocalSearchParams<CaptureParams>();
  const requestedKind = DOCUMENT_KINDS.find((kind) => kind === params.kind);
  const { session, state } = useCaptureSession();
  const { pages, selectedPageId, isImporting } = state;
  const sources = useCaptureSources(session);
  const { saveCapture, isSaving } = useSaveCapture(pages, params);
  const [chosenKind, setChosenKind] = useState(requestedKind);
  const [isKindMissing, setIsKindMissing] = useState(false);
  const [isAddingPage, setIsAddingPage] = useState(false);

  const text = joinPageTexts(pages);
  const debouncedText = useDebouncedValue(text, SUGGESTION_DELAY_MS);
  const suggestedKind = useMemo(() => suggestDocumentKind(debouncedText), [debouncedText]);
  const kind = chosenKind ?? suggestedKind;
  const selectedIndex = pages.findIndex((page) => page.id === selectedPageId);
  const selectedPage = pages[selectedIndex];
  const isReading = isImporting || pages.some((page) => page.status !== 'done');

  function submitCapture(): void {
    const submittedKind = chosenKind ?? suggestDocumentKind(text);
    if (text === '') {
      showFailure('There’s no text to save yet. Retake the page or type it.');
    } else if (submittedKind === undefined) {
      setIsKindMissing(true);
      showFailure('Choose what to save this as.');
    } else {
      saveCapture(submittedKind);
    }
  }

  const footer = selectedPage && (
    <Row gap="sm" align="stretch">
      <Button
        fill
        variant="secondary"
        icon="add"
        label="Add page"
        onPress={() => setIsAddingPage(true)}
      />
      <Button
        fill
        icon="checkmark"
        label="Save"
        disabled={isReading}
        isLoading={isSaving}
        onPress={submitCapture}
      />
    </Row>
  );

  return (
    <Screen title={selectedPage ? 'Check the text' : 'Add a document'} footer={footer}>
      <ImportProblems session={session} state={state} />
      {isImporting && <ImportProgress />}
      {!selectedPage && state.lockedFiles.length === 0 && (
        <CaptureStart sources={sources} kind={requestedKind} />
      )}
      {selectedPage && (
        <>
          <Field
            label="Save as"
            hint={getKindHint(kind, suggestedKind)}
            error={isKindMissing && !kind ? 'Choose the kind of document' : undefined}
          >
            <ChipGroup
              wrap
              label="Save as"
              options={KIND_OPTIONS}
              value={kind ?? null}
              onChange={setChosenKind}
            />
          </Field>
          {text.length > MAX_RUN_CHARACTERS && (
            <Notice
              title={`The tools read up to ${MAX_RUN_CHARACTERS.toLocaleString('en-US')} characters`}
              message="You can save all of this. To use it in a tool, delete pages that don’t matter, such as language notices."
            />
          )}
          <CapturePages
            pages={pages}
            selectedIndex={selectedIndex}
            onSelect={(id) => session.selectPage(id)}
          />
          <PageEditor
            key={selectedPage.id}
            session={session}
            page={selectedPage}
            index={selectedIndex}
            pageCount={pages.length}
            onRetake={() => sources.retakePage(selectedPage.id)}
          />
        </>
      )}
      <ActionSheet
        title="Add a page"
        actions={[sources.permissionAction ?? sources.cameraAction, ...sources.otherActions]}
        isVisible={isAddingPage}
        onClose={() => setIsAddingPage(false)}
      />
      {sources.cameraRequest && (
        <CameraModal
          {...sources.cameraRequest}
          session={session}
          pages={pages}
          onClose={sources.closeCamera}
        />
      )}
    </Screen>
  );
}
