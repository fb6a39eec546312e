import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Authenticator } from '../account';
import { runSystemPrompt } from '../system-prompt';

const MAX_BLUR_INTENSITY = 1;

/** iOS blurs the window when it resigns active. Android has only FLAG_SECURE, which stops screenshots too. */
function setSwitcherProtection(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isEnabled
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  return isEnabled
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}

export const nativeAuthenticator: Authenticator = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  async authenticate(promptMessage) {
    const { success } = await runSystemPrompt(() =>
      authenticateAsync({ promptMessage, requireConfirmation: false }),
    );
    return success;
  },
  setSwitcherProtection,
};
