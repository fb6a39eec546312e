import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { EditSheet } from '@/components/forms/edit-sheet';
import { MoneyField } from '@/components/ui/text-field';
import { moneySchema, toMoneyText } from '@/libs/form-schemas';

const schema = z.object({ amount: moneySchema });

type Props = {
  title: string;
  label: string;
  cents: number;
  onSave: (cents: number) => void;
  onClose: () => void;
};

export function AmountSheet({ label, cents, onSave, ...sheet }: Props): ReactElement {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amount: toMoneyText(cents) },
  });
  return (
    <EditSheet {...sheet} form={form} onSave={({ amount }) => onSave(amount)}>
      <MoneyField control={form.control} name="amount" label={label} autoFocus selectTextOnFocus />
    </EditSheet>
  );
}
