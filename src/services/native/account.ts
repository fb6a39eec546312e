import * as LocalAuthentication from 'expo-local-authentication';

import type { AccountServices } from '../account';

export function createNativeAccountServices(): AccountServices {
  return {
    authenticator: {
      isAvailable: async () =>
        (await LocalAuthentication.getEnrolledLevelAsync()) !==
        LocalAuthentication.SecurityLevel.NONE,
      authenticate: async (promptMessage) =>
        (await LocalAuthentication.authenticateAsync({ promptMessage })).success,
    },
  };
}
