import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppLock } from '../app-lock';

const MAX_BLUR_INTENSITY = 1;

export const phoneAppLock: AppLock = {
  // `isEnrolledAsync` ignores passcodes.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
  async setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android has one flag for the app switcher and for screenshots. A recreated activity loses it,
    // and the library sets it again only after it has been cleared.
    await ScreenCapture.allowScreenCaptureAsync();
    if (isEnabled) await ScreenCapture.preventScreenCaptureAsync();
  },
};
