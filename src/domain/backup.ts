export const MIN_PASSPHRASE_LENGTH = 12;

export type RecordCounts = Record<'plans' | 'bills' | 'documents' | 'appeals' | 'results', number>;

export type BackupProgress = {
  step: 'deriveKey' | 'encrypt' | 'verify' | 'restore';
  /** From 0 to 1, within `step`. */
  fraction: number;
};

/** Throwing from the listener cancels the operation, which then changes nothing. */
export type ProgressListener = (progress: BackupProgress) => void;

export type BackupErrorCode =
  'foreign_file' | 'newer_version' | 'wrong_passphrase' | 'damaged_file';

export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Backup could not be read, with code ${code}`, options);
  }
}

/** Removes the differences between keyboards: accent encoding, curly quotes and stray spaces. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

export function countAllRecords(counts: RecordCounts): number {
  return Object.values(counts).reduce((total, recordCount) => total + recordCount, 0);
}
