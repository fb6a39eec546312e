import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { EditSheet } from '@/components/forms/edit-sheet';
import { Caption } from '@/components/ui/text';
import { MoneyField } from '@/components/ui/text-field';
import {
  ROUTINE_CARE,
  ROUTINE_KINDS,
  type RoutineKind,
  type RoutinePrices,
} from '@/domain/enrollment';
import { moneySchema, toMoneyText } from '@/libs/form-schemas';

const schema = z.record(z.enum(ROUTINE_KINDS), moneySchema);

type Props = {
  prices: RoutinePrices;
  onSave: (prices: RoutinePrices) => void;
  onClose: () => void;
};

export function PricesSheet({ prices, ...sheet }: Props): ReactElement {
  const texts = ROUTINE_KINDS.map((kind) => [kind, toMoneyText(prices[kind])]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: Object.fromEntries(texts) as Record<RoutineKind, string>,
  });
  return (
    <EditSheet title="Prices" form={form} {...sheet}>
      <Caption>
        The price of one visit or one month’s fill, before insurance pays. An EOB calls it the
        allowed amount.
      </Caption>
      {ROUTINE_KINDS.map((kind) => (
        <MoneyField
          key={kind}
          control={form.control}
          name={kind}
          label={ROUTINE_CARE[kind].label}
        />
      ))}
    </EditSheet>
  );
}
