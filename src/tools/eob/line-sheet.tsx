import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { EditSheet } from '@/components/forms/edit-sheet';
import { TextButton } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { FieldRow } from '@/components/ui/field';
import { SwitchField } from '@/components/ui/switch-row';
import { MoneyField, TextField } from '@/components/ui/text-field';
import type { EobAmountKey, EobLine } from '@/domain/eob';
import { useServices } from '@/services/context';

import { applyLineValues, EMPTY_LINE, lineSchema, toLineValues } from './line-form';
import { AMOUNT_LABELS } from './wording';

type Props = {
  /** Undefined for a new line. */
  line: EobLine | undefined;
  /** Receives the lines that replace `line`: one, or none when it is removed. */
  onReplace: (lines: EobLine[]) => void;
  onClose: () => void;
};

export function LineSheet({ line, onReplace, onClose }: Props): ReactElement {
  const { dialogs } = useServices();
  const original = line ?? EMPTY_LINE;
  const form = useForm({
    resolver: zodResolver(lineSchema),
    defaultValues: toLineValues(original),
  });
  const { control } = form;

  async function removeLine(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Remove this line?',
      message: 'Your document stays as it is.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) onReplace([]);
  }

  const renderAmount = (key: EobAmountKey): ReactElement => (
    <MoneyField
      control={control}
      name={key}
      label={AMOUNT_LABELS[key]}
      warning={original.unverifiedKeys.includes(key) ? 'Not found in your document' : undefined}
    />
  );
  return (
    <EditSheet
      title={line ? 'Edit line' : 'Add a line'}
      form={form}
      onSave={(values) => onReplace([applyLineValues(original, values)])}
      onClose={onClose}
    >
      <FieldRow>
        <TextField control={control} name="description" label="Service" />
        <TextField control={control} name="code" label="Code" autoCapitalize="characters" />
      </FieldRow>
      <FieldRow>
        {renderAmount('billedCents')}
        {renderAmount('allowedCents')}
      </FieldRow>
      <FieldRow>
        {renderAmount('planPaidCents')}
        {renderAmount('youOweCents')}
      </FieldRow>
      <ListCard>
        <SwitchField control={control} name="isDenied" title="The plan denied it" />
        <SwitchField control={control} name="isReversal" title="It reverses another line" />
      </ListCard>
      {line && <TextButton label="Remove line" icon="trash" color="danger" onPress={removeLine} />}
    </EditSheet>
  );
}
