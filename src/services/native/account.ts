import type { AccountServices } from '../account';
import { nativeAuthenticator } from './authenticator';
import { nativeBackupFiles } from './backup-files';
import { unavailableBilling } from './billing';
import { nativeCipher } from './cipher';
import { nativeStorage } from './storage';

export function createNativeAccountServices(): AccountServices {
  return {
    authenticator: nativeAuthenticator,
    billing: unavailableBilling,
    cipher: nativeCipher,
    backupFiles: nativeBackupFiles,
    storage: nativeStorage,
  };
}
