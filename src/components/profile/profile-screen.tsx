import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useFieldArray, useForm, type Control } from 'react-hook-form';

import { Button, IconButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { Caption } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { Profile } from '@/domain/profile';
import { useDiscardGuard } from '@/hooks/discard-guard';
import { useProfile, useUpdateProfile } from '@/hooks/profile';

import { profileSchema, toProfileValues, type ProfileValues } from './profile-form';

const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

function HouseholdFields({
  control,
}: {
  control: Control<ProfileValues, unknown, Profile>;
}): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'household' });
  return (
    <Section title="Your household">
      <Caption>
        Add everyone on your plan, with any nickname you use, so that their names are removed too.
      </Caption>
      {fields.map(({ id }, index) => (
        <TextField
          {...NAME_INPUT_PROPS}
          key={id}
          control={control}
          name={`household.${index}.name`}
          label={`Person ${index + 1}`}
          placeholder="Full name"
          trailing={
            <IconButton
              label={`Remove person ${index + 1}`}
              icon="remove-circle"
              color="danger"
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      <Button
        variant="secondary"
        icon="person-add"
        label="Add a person"
        onPress={() => append({ name: '' })}
      />
    </Section>
  );
}

export function ProfileScreen(): ReactElement {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: toProfileValues(profile),
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const saveProfile = handleSubmit((changes) =>
    updateProfile.mutate(changes, { onSuccess: () => leaveScreen() }),
  );

  return (
    <SheetScreen title="Your details" isSaving={updateProfile.isPending} onSave={saveProfile}>
      <Notice
        tone="primary"
        icon="lock-closed"
        title="These are never sent"
        message="They’re removed from text that goes to the AI service, and added to your letters on this phone."
      />
      <TextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="name"
        label="Your name"
        placeholder="As it’s printed on your insurance card"
        autoComplete="name"
      />
      <TextField
        control={control}
        name="memberId"
        label="Member ID"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField control={control} name="phone" label="Phone" inputMode="tel" autoComplete="tel" />
      <TextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="address"
        label="Mailing address"
        placeholder={'Street and apartment\nCity, state and ZIP'}
        autoComplete="street-address"
        multiline
      />
      <HouseholdFields control={control} />
    </SheetScreen>
  );
}
