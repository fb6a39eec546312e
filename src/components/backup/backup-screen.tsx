import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SummaryCard } from '@/components/ui/summary-card';
import { Caption } from '@/components/ui/text';
import { MIN_PASSPHRASE_LENGTH, normalizePassphrase } from '@/domain/backup';
import { useExportBackup, useRecordCounts } from '@/hooks/backup';
import { playFailureHaptic, playSuccessHaptic } from '@/libs/haptics';
import { closeScreen } from '@/libs/navigation';
import { showFailure } from '@/libs/toast';
import type { ExportedBackup } from '@/services/backup/export-backup';
import { useServices } from '@/services/context';

import { PassphraseField } from './passphrase-field';
import { BackupProgressView } from './progress-view';
import { RecordSummary } from './record-summary';

const TITLE = 'Make a backup';

const backupFormSchema = z
  .object({
    passphrase: z
      .string()
      .overwrite(normalizePassphrase)
      .min(MIN_PASSPHRASE_LENGTH, `Use at least ${MIN_PASSPHRASE_LENGTH} characters`),
    repeated: z.string().overwrite(normalizePassphrase),
  })
  .refine(({ passphrase, repeated }) => passphrase === repeated, {
    path: ['repeated'],
    error: 'These don’t match',
  });

function FinishedBackup({ name, onShare }: { name: string; onShare: () => void }): ReactElement {
  const footer = (
    <>
      <Button label="Save or send the file" icon="share-outline" onPress={onShare} />
      <Button label="Done" variant="secondary" onPress={closeScreen} />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <SummaryCard
        label={name}
        figure="Your backup is ready"
        caption="It protects you only once it’s saved somewhere other than this phone."
      />
      <Section title="On a new phone">
        <ListCard>
          <ListRow
            icon="download"
            title="Tap Restore from a backup"
            subtitle="During setup, or in Settings"
          />
          <ListRow icon="key" title="Choose this file" subtitle="Then enter the same passphrase" />
          <ListRow
            icon="sparkles"
            title="Have Premium? Restore purchases"
            subtitle="Premium follows your store account"
          />
        </ListCard>
      </Section>
    </Screen>
  );
}

export function BackupScreen(): ReactElement {
  const { backupFiles } = useServices();
  const counts = useRecordCounts();
  const exportTask = useExportBackup();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(backupFormSchema),
    defaultValues: { passphrase: '', repeated: '' },
  });

  function shareBackup({ uri }: ExportedBackup): void {
    backupFiles.shareFile(uri).catch(() => showFailure('Couldn’t share the file. Try again.'));
  }

  const startExport = handleSubmit(({ passphrase }) =>
    exportTask.mutate(passphrase, {
      onSuccess(backup) {
        playSuccessHaptic();
        shareBackup(backup);
      },
      onError: playFailureHaptic,
    }),
  );

  const { data: backup, progress } = exportTask;
  if (backup) return <FinishedBackup name={backup.name} onShare={() => shareBackup(backup)} />;
  if (progress) {
    return (
      <Screen title={TITLE}>
        <BackupProgressView steps={['deriveKey', 'encrypt']} progress={progress} />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      footer={<Button label="Encrypt and share" icon="lock-closed" onPress={startExport} />}
    >
      {exportTask.isError && (
        <Notice
          tone="danger"
          title="Couldn’t make the backup"
          message="Your records are unchanged. Check that your phone has free space and try again."
        />
      )}
      <RecordSummary label="One encrypted file, with photos" counts={counts} />
      <PassphraseField
        control={control}
        name="passphrase"
        label="Passphrase"
        hint={`At least ${MIN_PASSPHRASE_LENGTH} characters. Four unrelated words work well.`}
        autoComplete="new-password"
      />
      <PassphraseField
        control={control}
        name="repeated"
        label="Passphrase again"
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={() => startExport()}
      />
      <Notice
        icon="key"
        title="Write it down"
        message="Nobody can open the file without it, and we can’t reset it."
      />
      <Caption>Your subscription and app lock aren’t part of a backup.</Caption>
    </Screen>
  );
}
