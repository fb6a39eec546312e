import type { AccountServices, Authenticator } from '@/services/account';

import { FakeBackupFiles } from './backup-files';
import { FakeBilling } from './billing';
import { webCipher } from './cipher';
import type { FakeFiles } from './files';

export class FakeAuthenticator implements Authenticator {
  hasPasscode = true;
  isAccepted = true;
  isSwitcherProtected = false;
  promptCount = 0;

  async isAvailable(): Promise<boolean> {
    return this.hasPasscode;
  }

  async authenticate(): Promise<boolean> {
    this.promptCount += 1;
    return this.isAccepted;
  }

  async setSwitcherProtection(isEnabled: boolean): Promise<void> {
    this.isSwitcherProtected = isEnabled;
  }
}

export type FakeAccountServices = AccountServices & {
  authenticator: FakeAuthenticator;
  billing: FakeBilling;
  backupFiles: FakeBackupFiles;
};

export function createFakeAccountServices(files: FakeFiles): FakeAccountServices {
  const backupFiles = new FakeBackupFiles();
  return {
    authenticator: new FakeAuthenticator(),
    billing: new FakeBilling(),
    cipher: webCipher,
    backupFiles,
    storage: {
      listImageFiles: () => [...files.contents.keys()],
      clearCache: () => backupFiles.cache.clear(),
    },
  };
}
