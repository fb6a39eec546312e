import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { DateField } from '@/components/ui/date-field';
import { Disclosure } from '@/components/ui/disclosure';
import { FieldRow } from '@/components/ui/field';
import { MissingRecord } from '@/components/ui/missing-record';
import { toOptions } from '@/components/ui/options';
import { SelectField } from '@/components/ui/select-field';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { SwitchField } from '@/components/ui/switch-row';
import { MoneyField, TextField } from '@/components/ui/text-field';
import type { LineItem, LineItemDraft } from '@/domain/bill';
import {
  useAddLineItems,
  useBill,
  useDeleteLineItem,
  useLineItems,
  useUpdateLineItems,
} from '@/hooks/bills';
import { useDiscardGuard } from '@/hooks/discard-guard';
import { playSuccessHaptic } from '@/libs/haptics';
import { useServices } from '@/services/context';

import { lineItemFormSchema, toLineItemFormValues, UNREVIEWED } from './line-item-form';
import type { LineItemEditorParams } from './navigation';
import { LINE_FLAG_LABELS } from './wording';

const FLAG_OPTIONS = toOptions({ [UNREVIEWED]: 'Not reviewed', ...LINE_FLAG_LABELS });
const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false } as const;

function LineItemEditor({ billId, line }: { billId: string; line?: LineItem }): ReactElement {
  const { dialogs } = useServices();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(lineItemFormSchema),
    defaultValues: toLineItemFormValues(line),
  });
  const { errors, isDirty } = formState;
  const leaveScreen = useDiscardGuard(isDirty);
  const addLineItems = useAddLineItems();
  const updateLineItems = useUpdateLineItems();
  const deleteLineItem = useDeleteLineItem();

  function saveLine(draft: LineItemDraft): void {
    const onSuccess = (): void => {
      playSuccessHaptic();
      leaveScreen();
    };
    if (line) updateLineItems.mutate({ ids: [line.id], changes: draft }, { onSuccess });
    else addLineItems.mutate({ billId, lines: [draft] }, { onSuccess });
  }

  async function confirmDeletion(id: string): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this line?',
      message: 'The bill’s total and the amount owed stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    leaveScreen();
    deleteLineItem.mutate(id);
  }

  return (
    <SheetScreen
      title={line ? 'Edit line' : 'New line'}
      isSaving={addLineItems.isPending || updateLineItems.isPending}
      onSave={handleSubmit(saveLine)}
    >
      <TextField
        control={control}
        name="description"
        label="Service"
        placeholder="As it’s printed on the bill"
      />
      <FieldRow>
        <TextField control={control} name="code" label="Code" {...CODE_INPUT_PROPS} />
        <MoneyField control={control} name="billedCents" label="Billed" />
      </FieldRow>
      <DateField
        control={control}
        name="serviceDate"
        label="Date"
        placeholder="Same as the bill"
        isOptional
      />
      <FieldRow>
        <MoneyField control={control} name="allowedCents" label="Allowed" term="allowedAmount" />
        <MoneyField control={control} name="planPaidCents" label="Plan paid" />
      </FieldRow>
      <MoneyField
        control={control}
        name="youOweCents"
        label="Your share"
        hint="These three are on your EOB. Leave them blank until you have it."
      />
      <Disclosure
        hint="Quantity, credit, denial"
        shouldOpen={Boolean(errors.units ?? errors.modifier ?? errors.otherPaidCents)}
      >
        <FieldRow>
          <TextField control={control} name="units" label="Quantity" inputMode="numeric" />
          <TextField control={control} name="modifier" label="Modifier" {...CODE_INPUT_PROPS} />
        </FieldRow>
        <MoneyField control={control} name="otherPaidCents" label="A second insurer paid" />
        <ListCard>
          <SwitchField
            control={control}
            name="isCredit"
            title="Credit or reversal"
            subtitle="Subtracted from the total"
          />
          <SwitchField control={control} name="isDenied" title="Denied by my plan" />
          <SelectField
            control={control}
            name="flag"
            label="Your review"
            variant="row"
            options={FLAG_OPTIONS}
          />
        </ListCard>
      </Disclosure>
      {line && (
        <Button label="Delete line" variant="danger" onPress={() => confirmDeletion(line.id)} />
      )}
    </SheetScreen>
  );
}

export function LineItemEditorScreen(): ReactElement {
  const { billId, id } = useLocalSearchParams<LineItemEditorParams>();
  const bill = useBill(billId);
  const line = useLineItems(billId).find((item) => item.id === id);
  if (!bill || (id && !line)) return <MissingRecord noun="line" />;
  return <LineItemEditor billId={bill.id} line={line} />;
}
