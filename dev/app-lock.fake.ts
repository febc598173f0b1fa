import { toPromise } from '@/lib/to-promise';
import type { AppLock } from '@/platform/app-lock';

export interface FakeAppLock extends AppLock {
  hasPasscode: boolean;
  isAuthenticationAccepted: boolean;
  isAppSwitcherProtected: boolean;
  readonly promptMessages: string[];
}

export function createFakeAppLock(): FakeAppLock {
  const appLock: FakeAppLock = {
    hasPasscode: true,
    isAuthenticationAccepted: true,
    isAppSwitcherProtected: false,
    promptMessages: [],
    isAvailable: () => Promise.resolve(appLock.hasPasscode),
    authenticate: (promptMessage) =>
      toPromise(() => {
        appLock.promptMessages.push(promptMessage);
        return appLock.hasPasscode && appLock.isAuthenticationAccepted;
      }),
    setAppSwitcherProtection: (isEnabled) =>
      toPromise(() => {
        appLock.isAppSwitcherProtected = isEnabled;
      }),
  };
  return appLock;
}
