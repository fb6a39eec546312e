import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FieldRow } from '@/components/ui/field';
import { Section } from '@/components/ui/section';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { Caption } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { findBlank, REQUIRED_FIELD_LABELS, type RequiredField } from '@/domain/appeals';
import { useSaveLetterDetails } from '@/hooks/appeals';
import { useDiscardGuard } from '@/hooks/discard-guard';
import { useProfile } from '@/hooks/profile';

import type { AppealProps } from './appeal-route';

const textSchema = z
  .string()
  .trim()
  .refine((text) => !findBlank(text), 'Replace the part in brackets');

const detailsSchema = z.object({
  name: textSchema,
  address: textSchema,
  phone: textSchema,
  memberId: textSchema,
  patientName: textSchema,
  claimNumber: textSchema,
  recipientName: textSchema,
  recipientAddress: textSchema,
});

const ID_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false } as const;

/** The names and numbers in the letter. The sender's are saved to the profile. */
export function DetailsEditor({ appeal }: AppealProps): ReactElement {
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const profile = useProfile();
  const saveDetails = useSaveLetterDetails();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: {
      ...profile,
      ...appeal,
      name: profile.name || (appeal.patientRelation === 'self' ? appeal.patientName : ''),
      memberId: appeal.memberId || profile.memberId,
    },
  });
  const values = useWatch({ control });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(({ name, address, phone, ...changes }) =>
    saveDetails.mutate(
      { id: appeal.id, changes, profile: { name, address, phone } },
      { onSuccess: () => leaveScreen() },
    ),
  );

  function getRequiredProps(name: RequiredField) {
    const warning = values[name]?.trim() ? undefined : 'Needed before you share the letter';
    return {
      control,
      name,
      label: REQUIRED_FIELD_LABELS[name],
      warning,
      autoFocus: focus === name,
    };
  }

  return (
    <SheetScreen title="Letter details" isSaving={saveDetails.isPending} onSave={submitForm}>
      <Caption>Added on this phone, and never sent to the AI.</Caption>
      <Section title="From">
        <TextField {...getRequiredProps('name')} autoComplete="name" autoCapitalize="words" />
        <TextField {...getRequiredProps('address')} autoComplete="street-address" multiline />
        <TextField control={control} name="phone" label="Your phone" inputMode="tel" />
      </Section>
      <Section title="The claim">
        {appeal.patientRelation !== 'self' && (
          <TextField {...getRequiredProps('patientName')} autoCapitalize="words" />
        )}
        <FieldRow>
          <TextField {...getRequiredProps('memberId')} {...ID_INPUT_PROPS} />
          <TextField
            control={control}
            name="claimNumber"
            label="Claim number"
            {...ID_INPUT_PROPS}
          />
        </FieldRow>
      </Section>
      <Section title="To">
        <TextField
          control={control}
          name="recipientName"
          label="Insurer or reviewer"
          autoFocus={focus === 'recipientName'}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="recipientAddress"
          label="Appeals address"
          hint="It’s in your latest notice, often under “How to appeal”."
          multiline
        />
      </Section>
    </SheetScreen>
  );
}
