import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking } from 'react-native';

import type { Device, HapticFeedback } from '../device';

const HAPTIC_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function createDevice(): Device {
  // By default netinfo polls a Google server on iOS from its first use.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    async copyText(text) {
      await setStringAsync(text);
    },
    playHaptic(feedback) {
      // A device without a vibrator rejects.
      HAPTIC_PLAYERS[feedback]().catch(() => undefined);
    },
    setAppearance(appearance, backgroundColor) {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
      // Android rejects while it has no activity, and the next activity mounts the app again.
      setBackgroundColorAsync(backgroundColor).catch(() => undefined);
    },
    // An unknown state counts as connected, so that the caller's own attempt decides.
    isConnected: async () => (await NetInfo.refresh()).isConnected !== false,
    // `canOpenURL` needs each scheme declared in the native configuration; opening does not.
    openUrl: (url) =>
      Linking.openURL(url).then(
        () => true,
        () => false,
      ),
    openSystemSettings: () => Linking.openSettings(),
  };
}
