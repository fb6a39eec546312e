import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { BackupError, normalizePassphrase, type ProgressListener } from '@/domain/backup';

import type { Cipher, CipherKey, FileReader } from '../account';

// The layout and the reasons for these parameters are in docs/backup.md.
const MAGIC = utf8ToBytes('EVENBILL');
const FORMAT_VERSION = 1;
const SALT_BYTES = 16;
const VERIFIER_BYTES = 16;
const CHECKSUM_BYTES = 8;
const KEY_BYTES = 32;
const SCRYPT_COST = { N: 2 ** 15, r: 8, p: 1 };
/** Each yield costs up to one frame on a phone, so the default of 10 ms would double the time. */
const SCRYPT_SLICE_MS = 60;

export type Header = { salt: Uint8Array; verifier: Uint8Array };

type KeyOptions = { cipher: Cipher; passphrase: string; onProgress: ProgressListener };

function areEqual(first: Uint8Array, second: Uint8Array): boolean {
  return bytesToHex(first) === bytesToHex(second);
}

function getChecksum({ salt, verifier }: Header): Uint8Array {
  return sha256(concatBytes(salt, verifier)).slice(0, CHECKSUM_BYTES);
}

async function deriveKey(
  salt: Uint8Array,
  { cipher, passphrase, onProgress }: KeyOptions,
): Promise<{ key: CipherKey; verifier: Uint8Array }> {
  const derived = await scryptAsync(normalizePassphrase(passphrase), salt, {
    ...SCRYPT_COST,
    dkLen: KEY_BYTES + VERIFIER_BYTES,
    asyncTick: SCRYPT_SLICE_MS,
    onProgress: (fraction) => onProgress({ step: 'deriveKey', fraction }),
  });
  return {
    key: await cipher.importKey(derived.slice(0, KEY_BYTES)),
    verifier: derived.slice(KEY_BYTES),
  };
}

/** Derives a key with a new salt, and returns it with the header that starts its file. */
export async function createHeader(
  options: KeyOptions,
): Promise<{ key: CipherKey; headerBytes: Uint8Array }> {
  const salt = options.cipher.getRandomBytes(SALT_BYTES);
  const { key, verifier } = await deriveKey(salt, options);
  const version = Uint8Array.of(FORMAT_VERSION);
  const checksum = getChecksum({ salt, verifier });
  return { key, headerBytes: concatBytes(MAGIC, version, salt, verifier, checksum) };
}

/** Leaves `reader` at the first frame. The checksum tells damage from a wrong passphrase. */
export async function readHeader(reader: FileReader): Promise<Header> {
  if (!areEqual(await reader.read(MAGIC.length), MAGIC)) throw new BackupError('foreign_file');
  const [version = 0] = await reader.read(1);
  if (version > FORMAT_VERSION) throw new BackupError('newer_version');

  const salt = await reader.read(SALT_BYTES);
  const header = { salt, verifier: await reader.read(VERIFIER_BYTES) };
  const checksum = await reader.read(CHECKSUM_BYTES);
  if (version < FORMAT_VERSION || !areEqual(checksum, getChecksum(header))) {
    throw new BackupError('damaged_file');
  }
  return header;
}

export async function unlockHeader(header: Header, options: KeyOptions): Promise<CipherKey> {
  const { key, verifier } = await deriveKey(header.salt, options);
  if (!areEqual(verifier, header.verifier)) throw new BackupError('wrong_passphrase');
  return key;
}
