import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { MoneyField } from '@/components/ui/text-field';
import { moneySchema, toMoneyText } from '@/libs/form-schemas';

import { EditSheet } from './edit-sheet';

const schema = z.object({ amount: moneySchema });

type Props = {
  title: string;
  label: string;
  hint?: string;
  cents: number | undefined;
  onSave: (cents: number) => void;
  onClose: () => void;
};

/** A sheet that edits one dollar amount. */
export function AmountSheet({ label, hint, cents, onSave, ...sheet }: Props): ReactElement {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amount: toMoneyText(cents) },
  });
  return (
    <EditSheet {...sheet} form={form} onSave={({ amount }) => onSave(amount)}>
      <MoneyField
        control={form.control}
        name="amount"
        label={label}
        hint={hint}
        autoFocus
        selectTextOnFocus
      />
    </EditSheet>
  );
}
