import type { Schemas } from '@/api/types';
import type { Database } from '@/db/database';

export type Authenticator = {
  /** False when the phone has no passcode. */
  isAvailable(): Promise<boolean>;
  /** Asks for biometrics or the passcode. False when the user cancels or fails. */
  authenticate(reason: string): Promise<boolean>;
  /** Hides the app's content in the app switcher. */
  setSwitcherProtection(isEnabled: boolean): Promise<void>;
};

/** `price` is the store's own localized text, such as `$6.99`. */
export type Product = { price: string; period: 'month' | 'year' };

export type Purchase = Schemas['PurchaseRequest'];

/** `refused`: the store declined the payment. `deferred`: it awaits approval or a slow payment. */
export type PurchaseResult =
  { status: 'purchased'; purchase: Purchase } | { status: 'cancelled' | 'refused' | 'deferred' };

/** The app store. Each method rejects when the store fails. See docs/billing.md. */
export type Billing = {
  /** Null when this phone cannot make purchases. */
  getProduct(): Promise<Product | null>;
  purchase(): Promise<PurchaseResult>;
  /** May ask the user to sign in. Null when the store account has no active subscription. */
  restore(): Promise<Purchase | null>;
  /** Like `restore`, but never shows a prompt. */
  getEntitlement(): Promise<Purchase | null>;
};

/** AES-256-GCM. A sealed message is a random 12-byte nonce, the ciphertext and a 16-byte tag. */
export type CipherKey = {
  encrypt(plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects when `sealed` or `additionalData` has been altered. */
  decrypt(sealed: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
};

export type Cipher = {
  getRandomBytes(byteCount: number): Uint8Array;
  importKey(keyBytes: Uint8Array): Promise<CipherKey>;
};

export type FileWriter = { uri: string; write(bytes: Uint8Array): Promise<void>; close(): void };

export type FileReader = {
  /** Reads on from the last read. The result is shorter than `byteCount` at the end of the file. */
  read(byteCount: number): Promise<Uint8Array>;
  close(): void;
};

export type BackupFiles = {
  /** Creates `name` in the cache, and deletes the previous export. */
  createFile(name: string): FileWriter;
  openFile(uri: string): FileReader;
  shareFile(uri: string): Promise<void>;
  /** Returns a temporary copy of the chosen file, or null when the picker is cancelled. */
  pickFile(): Promise<{ uri: string; name: string } | null>;
};

export type Storage = {
  /** Returns the path of every stored image, whether or not a record refers to it. */
  listImageFiles(): string[];
  /** Deletes exported PDFs and backups, and what the camera and the pickers left behind. */
  clearCache(): void;
};

/** An empty in-memory database without migrations. */
export type ScratchDatabase = { database: Database; close(): void };

export type AccountServices = {
  authenticator: Authenticator;
  billing: Billing;
  cipher: Cipher;
  backupFiles: BackupFiles;
  storage: Storage;
};
