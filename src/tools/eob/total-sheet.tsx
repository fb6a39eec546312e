import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { MoneyField } from '@/components/ui/text-field';
import { moneySchema, toMoneyText } from '@/libs/form-schemas';

const schema = z.object({ cents: moneySchema });

type Props = { cents: number | undefined; onSave: (cents: number) => void; onClose: () => void };

export function TotalSheet({ cents, onSave, onClose }: Props): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { cents: toMoneyText(cents) },
  });
  return (
    <BottomSheet
      isVisible
      title="What you owe"
      onClose={onClose}
      footer={
        <Button label="Save total" onPress={handleSubmit((values) => onSave(values.cents))} />
      }
    >
      <MoneyField
        control={control}
        name="cents"
        label="Total on your EOB"
        hint="Look for “you owe” or “patient responsibility”."
      />
    </BottomSheet>
  );
}
