import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { MissingRecord } from '@/components/ui/missing-record';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { TextField } from '@/components/ui/text-field';
import type { CallSubject } from '@/domain/call-log';
import { useCalls, useDeleteCall, useSaveCall } from '@/hooks/calls';
import { useToday } from '@/hooks/clock';
import { useDiscardGuard } from '@/hooks/discard-guard';
import { dateSchema } from '@/libs/form-schemas';
import { useServices } from '@/services/context';

const callSchema = z
  .object({
    date: dateSchema,
    contactName: z.string().trim(),
    referenceNumber: z.string().trim(),
    notes: z.string().trim(),
  })
  .refine((call) => call.contactName || call.referenceNumber || call.notes, {
    path: ['contactName'],
    error: 'Add a name, a reference number or a note',
  });

function CallForm({ subject, id }: { subject: CallSubject; id?: string }): ReactElement {
  const { dialogs } = useServices();
  const call = useCalls(subject).find((candidate) => candidate.id === id);
  const emptyCall = { date: useToday(), contactName: '', referenceNumber: '', notes: '' };
  const saveCall = useSaveCall();
  const deleteCall = useDeleteCall();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(callSchema),
    defaultValues: call ?? emptyCall,
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const closeOnSuccess = { onSuccess: () => leaveScreen() };

  async function confirmDeletion(callId: string): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this call?',
      message: 'Its reference number and notes will be removed.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteCall.mutate(callId, closeOnSuccess);
  }

  return (
    <SheetScreen
      title={id ? 'Edit call' : 'Log a call'}
      isSaving={saveCall.isPending}
      onSave={handleSubmit((draft) => saveCall.mutate({ id, subject, draft }, closeOnSuccess))}
    >
      <TextField
        control={control}
        name="contactName"
        label="Who you spoke with"
        placeholder="Name and department"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="referenceNumber"
        label="Reference number"
        hint="Ask for it before you hang up. It proves that the call happened."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="notes"
        label="What they said"
        placeholder="What they agreed to do, and by when"
        multiline
      />
      <DateField control={control} name="date" label="Date of the call" />
      {id !== undefined && (
        <Button variant="danger" label="Delete call" onPress={() => confirmDeletion(id)} />
      )}
    </SheetScreen>
  );
}

export function CallEditor(): ReactElement {
  const { appealId, billId, id } = useLocalSearchParams<{
    appealId?: string;
    billId?: string;
    id?: string;
  }>();
  if (appealId) return <CallForm subject={{ appealId }} id={id} />;
  if (billId) return <CallForm subject={{ billId }} id={id} />;
  return <MissingRecord noun="call" />;
}
