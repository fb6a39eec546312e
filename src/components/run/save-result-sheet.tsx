import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { TextInput } from '@/components/ui/text-input';
import { useUpdateResult } from '@/hooks/results';
import { showSuccess } from '@/libs/toast';

const MAX_TITLE_LENGTH = 300;

type Props = { result: { id: string; title: string; isSaved: boolean }; onClose: () => void };

/** Names a result and moves it to Saved. For a saved result, it renames. */
export function SaveResultSheet({ result, onClose }: Props): ReactElement {
  const [title, setTitle] = useState(result.title);
  const updateResult = useUpdateResult();
  const isBlank = title.trim() === '';

  function saveResult(): void {
    if (isBlank) return;
    const message = result.isSaved ? 'Renamed' : 'Added to Saved';
    updateResult.mutate(
      { id: result.id, changes: { title: title.trim(), isSaved: true } },
      {
        onSuccess() {
          onClose();
          showSuccess(message);
        },
      },
    );
  }

  return (
    <BottomSheet
      isVisible
      title={result.isSaved ? 'Rename' : 'Save this result'}
      onClose={onClose}
      footer={<Button label="Done" disabled={isBlank} onPress={saveResult} />}
    >
      <Field label="Name" error={isBlank ? 'Enter a name' : undefined}>
        <TextInput
          label="Name"
          value={title}
          hasError={isBlank}
          maxLength={MAX_TITLE_LENGTH}
          returnKeyType="done"
          selectTextOnFocus
          onChangeText={setTitle}
          onSubmitEditing={saveResult}
        />
      </Field>
    </BottomSheet>
  );
}
