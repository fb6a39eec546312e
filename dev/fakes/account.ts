import type { AccountServices, Authenticator } from '@/services/account';

export class FakeAuthenticator implements Authenticator {
  hasPasscode = true;
  isAccepted = true;

  async isAvailable(): Promise<boolean> {
    return this.hasPasscode;
  }

  async authenticate(): Promise<boolean> {
    return this.isAccepted;
  }
}

export type FakeAccountServices = AccountServices & { authenticator: FakeAuthenticator };

export function createFakeAccountServices(): FakeAccountServices {
  return { authenticator: new FakeAuthenticator() };
}
