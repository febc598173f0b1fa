import { toPromise } from '@/lib/to-promise';
import type { AppearanceSetting, Device, HapticFeedback } from '@/platform/device';

export interface FakeDevice extends Device {
  appearance: AppearanceSetting;
  languageCodes: string[];
  isOnline: boolean;
  canOpenUrls: boolean;
  clipboardText: string | null;
  systemSettingsOpenCount: number;
  readonly openedUrls: string[];
  readonly playedHaptics: HapticFeedback[];
}

export function createFakeDevice(): FakeDevice {
  const device: FakeDevice = {
    appVersion: '1.0.0',
    appearance: 'system',
    languageCodes: ['en'],
    isOnline: true,
    canOpenUrls: true,
    clipboardText: null,
    systemSettingsOpenCount: 0,
    openedUrls: [],
    playedHaptics: [],
    getLanguageCodes: () => device.languageCodes,
    copyText: (text) =>
      toPromise(() => {
        device.clipboardText = text;
      }),
    playHaptic(feedback) {
      device.playedHaptics.push(feedback);
    },
    setAppearance(appearance) {
      device.appearance = appearance;
    },
    isConnected: () => Promise.resolve(device.isOnline),
    openUrl: (url) =>
      toPromise(() => {
        if (device.canOpenUrls) device.openedUrls.push(url);
        return device.canOpenUrls;
      }),
    openSystemSettings: () =>
      toPromise(() => {
        device.systemSettingsOpenCount += 1;
      }),
  };
  return device;
}
