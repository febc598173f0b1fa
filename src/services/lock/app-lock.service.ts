import { createStore } from 'zustand/vanilla';

import { getTranslator } from '@/locales/i18n';
import type { Platform } from '@/platform/platform';

import type { PreferenceService } from '../preferences/preference.service';

/**
 * Android reports a picker, a share sheet and a permission prompt as the background, so a timeout
 * of zero would lock the app around each of them.
 */
export const LOCK_TIMEOUTS_SECONDS = [30, 60, 300, 900];

type LockChangeOutcome = 'changed' | 'refused' | 'unavailable';

/** It applies only while the preference `isAppLockEnabled` is set. */
interface LockState {
  isUnlocked: boolean;
  isInBackground: boolean;
  isPrompting: boolean;
}

export function createAppLockService(
  { appLock, clock }: Platform,
  preferenceService: PreferenceService,
) {
  const store = createStore<LockState>(() => ({
    isUnlocked: false,
    isInBackground: false,
    isPrompting: false,
  }));
  let backgroundStartMs: number | null = null;

  async function verifyOwner(): Promise<boolean> {
    // Removing the passcode takes the passcode, and without one no prompt could ever succeed.
    if (!(await appLock.isAvailable())) return true;
    return appLock.authenticate(getTranslator(preferenceService.getLanguage())('lock.prompt'));
  }

  async function authenticate(): Promise<boolean> {
    if (store.getState().isPrompting) return false;
    store.setState({ isPrompting: true });
    const isAccepted = await verifyOwner().catch(() => false);
    const { isUnlocked } = store.getState();
    // Android's passcode prompt backgrounds the app, and the return from it must not prompt again.
    if (isAccepted || !isUnlocked) backgroundStartMs = null;
    store.setState({ isPrompting: false, isUnlocked: isUnlocked || isAccepted });
    return isAccepted;
  }

  async function unlock(): Promise<void> {
    const { isAppLockEnabled } = preferenceService.store.getState();
    if (isAppLockEnabled && !store.getState().isUnlocked) await authenticate();
  }

  function hasTimedOut(): boolean {
    if (backgroundStartMs === null) return false;
    const elapsedMs = clock.getNow().getTime() - backgroundStartMs;
    const timeoutMs = preferenceService.store.getState().appLockTimeoutSeconds * 1000;
    // Setting the clock back must not postpone the lock.
    return elapsedMs < 0 || elapsedMs >= timeoutMs;
  }

  return {
    store,

    /** Prompts when the app is locked. */
    unlock,

    handleBackground(): void {
      backgroundStartMs ??= clock.getNow().getTime();
      store.setState({ isInBackground: true });
    },

    async handleForeground(): Promise<void> {
      const isTimedOut = hasTimedOut();
      backgroundStartMs = null;
      store.setState(({ isUnlocked }) => ({
        isInBackground: false,
        isUnlocked: isUnlocked && !isTimedOut,
      }));
      if (isTimedOut) await unlock();
    },

    /** Both directions prompt, so the lock is known to open and only its owner removes it. */
    async setEnabled(isAppLockEnabled: boolean): Promise<LockChangeOutcome> {
      if (isAppLockEnabled && !(await appLock.isAvailable())) return 'unavailable';
      if (!(await authenticate())) return 'refused';
      await preferenceService.updatePreferences({ isAppLockEnabled });
      return 'changed';
    },
  };
}
