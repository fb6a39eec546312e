import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, TextButton } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SummaryCard } from '@/components/ui/summary-card';
import { useOpenBackup, usePickBackup, type PickedBackup } from '@/hooks/backup';
import { playFailureHaptic } from '@/libs/haptics';

import { PassphraseField } from './passphrase-field';
import { BackupProgressView } from './progress-view';
import { RestoreFailure } from './restore-failure';
import { RestoreReview } from './restore-review';

const restoreFormSchema = z.object({
  passphrase: z.string().trim().min(1, 'Enter the passphrase'),
});

type UnlockProps = { file: PickedBackup; onChangeFile: () => void };

function UnlockBackup({ file, onChangeFile }: UnlockProps): ReactElement {
  const openTask = useOpenBackup();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(restoreFormSchema),
    defaultValues: { passphrase: '' },
  });
  const openBackup = handleSubmit(({ passphrase }) =>
    openTask.mutate({ uri: file.uri, passphrase }, { onError: playFailureHaptic }),
  );

  if (openTask.data) return <RestoreReview backup={openTask.data} />;
  if (openTask.progress) {
    return (
      <Screen title="Restore">
        <BackupProgressView steps={['deriveKey', 'verify']} progress={openTask.progress} />
      </Screen>
    );
  }
  return (
    <Screen title="Restore" footer={<Button label="Open the backup" onPress={openBackup} />}>
      <ListCard>
        <ListRow
          icon="document-lock"
          tone="violet"
          title={file.name}
          trailing={<TextButton label="Change" onPress={onChangeFile} />}
        />
      </ListCard>
      <PassphraseField
        control={control}
        name="passphrase"
        label="Passphrase"
        hint="The one you chose when you made this backup."
        autoComplete="current-password"
        returnKeyType="done"
        onSubmitEditing={() => openBackup()}
      />
      <RestoreFailure error={openTask.error} />
    </Screen>
  );
}

export function RestoreScreen(): ReactElement {
  const picker = usePickBackup();
  const pickFile = (): void => picker.mutate(undefined, { onError: playFailureHaptic });

  if (picker.data) return <UnlockBackup file={picker.data} onChangeFile={pickFile} />;
  return (
    <Screen
      title="Restore"
      footer={<Button label="Choose a file" isLoading={picker.isPending} onPress={pickFile} />}
    >
      <SummaryCard
        figure="Bring your records here"
        caption="Choose an Evenbill backup. You’ll see what’s in it before anything changes."
      />
      <RestoreFailure error={picker.error} />
      <Section title="No backup yet?">
        <ListCard>
          <ListRow
            icon="phone-portrait"
            title="Open Evenbill on your old phone"
            subtitle="In Settings, tap Make a backup"
          />
          <ListRow
            icon="share"
            title="Send the file to this phone"
            subtitle="By cloud drive, AirDrop or Quick Share"
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
