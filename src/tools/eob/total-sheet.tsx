import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { EditSheet } from '@/components/forms/edit-sheet';
import { MoneyField } from '@/components/ui/text-field';
import { moneySchema, toMoneyText } from '@/libs/form-schemas';

const schema = z.object({ cents: moneySchema });

type Props = { cents: number | undefined; onSave: (cents: number) => void; onClose: () => void };

export function TotalSheet({ cents, onSave, onClose }: Props): ReactElement {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { cents: toMoneyText(cents) },
  });
  return (
    <EditSheet
      title="What you owe"
      form={form}
      onSave={(values) => onSave(values.cents)}
      onClose={onClose}
    >
      <MoneyField
        control={form.control}
        name="cents"
        label="Total on your EOB"
        hint="Look for “you owe” or “patient responsibility”."
      />
    </EditSheet>
  );
}
