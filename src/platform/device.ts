export type HapticFeedback = 'selection' | 'success';

export type AppearanceSetting = 'system' | 'light' | 'dark';

export interface Device {
  appVersion: string;
  /** The device's languages in order of preference, such as `['it', 'en']`. */
  getLanguageCodes(): string[];
  copyText(text: string): Promise<void>;
  playHaptic(feedback: HapticFeedback): void;
  /** Applies to pickers, share sheets and prompts, and colours the window behind the screens. */
  setAppearance(appearance: AppearanceSetting, backgroundColor: string): void;
  /** Reads the system's connection state and makes no request. */
  isConnected(): Promise<boolean>;
  /** Hands a `tel:`, `mailto:` or `https:` URL to another app. Resolves false when none opens it. */
  openUrl(url: string): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}
