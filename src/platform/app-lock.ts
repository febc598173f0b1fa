export interface AppLock {
  /** True when the device has biometrics or a passcode. */
  isAvailable(): Promise<boolean>;
  authenticate(promptMessage: string): Promise<boolean>;
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
