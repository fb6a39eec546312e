import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { playFailureHaptic } from '@/libs/haptics';
import { useConfirmDiscard } from '@/hooks/discard-guard';

type Props<Values extends FieldValues, Output> = {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (output: Output) => void;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet that edits a value held by its parent. It asks before discarding changes. */
export function EditSheet<Values extends FieldValues, Output>({
  title,
  form,
  onSave,
  onClose,
  children,
}: Props<Values, Output>): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = form.formState;

  async function closeSheet(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  function saveOutput(output: Output): void {
    onSave(output);
    onClose();
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={closeSheet}
      footer={<Button label="Done" onPress={form.handleSubmit(saveOutput, playFailureHaptic)} />}
    >
      {children}
    </BottomSheet>
  );
}
