import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ChoiceField } from '@/components/ui/choice-field';
import { MissingRecord } from '@/components/ui/missing-record';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { TextField } from '@/components/ui/text-field';
import { DOCUMENT_KINDS, type SavedDocument } from '@/domain/document';
import { useDiscardGuard } from '@/hooks/discard-guard';
import { useDocument, useUpdateDocument } from '@/hooks/documents';

import { KIND_OPTIONS } from './document-kinds';
import { PAGE_TEXT_INPUT_PROPS } from './page-text-input';

const documentSchema = z.object({
  title: z.string().trim().min(1, 'Enter a name').max(120, 'Keep this to 120 characters or fewer'),
  kind: z.enum(DOCUMENT_KINDS),
  ocrText: z.string().trim().min(1, 'Enter the document’s text'),
});

function DocumentForm({ document }: { document: SavedDocument }): ReactElement {
  const { id, title, kind, ocrText } = document;
  const updateDocument = useUpdateDocument();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(documentSchema),
    defaultValues: { title, kind, ocrText },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const saveDocument = handleSubmit((changes) =>
    updateDocument.mutate({ id, changes }, { onSuccess: () => leaveScreen() }),
  );

  return (
    <SheetScreen title="Edit document" isSaving={updateDocument.isPending} onSave={saveDocument}>
      <TextField control={control} name="title" label="Name" autoCapitalize="words" />
      <ChoiceField
        control={control}
        name="kind"
        label="Kind"
        variant="chips"
        options={KIND_OPTIONS}
      />
      <TextField {...PAGE_TEXT_INPUT_PROPS} control={control} name="ocrText" label="Text" />
    </SheetScreen>
  );
}

export function DocumentEditor(): ReactElement {
  const document = useDocument(useLocalSearchParams<{ id: string }>().id);
  return document ? <DocumentForm document={document} /> : <MissingRecord noun="document" />;
}
