import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { BackupError, type BackupErrorCode } from '@/domain/backup';
import type { FailureMessage } from '@/libs/failure-messages';

const MESSAGES: Record<BackupErrorCode | 'other', FailureMessage> = {
  foreign_file: {
    title: 'This isn’t an Evenbill backup',
    message: 'Choose a file whose name ends in “.evenbill”.',
  },
  newer_version: {
    title: 'This backup is from a newer Evenbill',
    message: 'Update the app, then try again.',
  },
  wrong_passphrase: {
    title: 'That passphrase isn’t right',
    message: 'Capital letters and punctuation matter.',
  },
  damaged_file: {
    title: 'This backup is damaged',
    message: 'Download or copy the file again, or make a new backup.',
  },
  other: {
    title: 'Couldn’t restore',
    message: 'Check that your phone has free space and try again.',
  },
};

export function RestoreFailure({ error }: { error: Error | null }): ReactElement | null {
  if (!error) return null;
  const { title, message } = MESSAGES[error instanceof BackupError ? error.code : 'other'];
  return <Notice tone="danger" title={title} message={`${message} Nothing was changed.`} />;
}
