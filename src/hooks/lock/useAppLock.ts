import { useEffect } from 'react';
import { AppState, Keyboard, type AppStateStatus } from 'react-native';
import { useStore } from 'zustand';

import { usePreference, useRootServices } from '../useServices';

/** Runs the lock: at launch, on each return from the background and in the app switcher. */
export function useAppLock() {
  const { appLockService, platform } = useRootServices();
  const isEnabled = usePreference((preferences) => preferences.isAppLockEnabled);
  const isLocked = useStore(appLockService.store, (state) => isEnabled && !state.isUnlocked);
  const isInBackground = useStore(appLockService.store, (state) => state.isInBackground);

  useEffect(() => {
    // `inactive` is ignored: iOS reports it for Face ID, Control Center and permission alerts.
    function handleAppState(state: AppStateStatus) {
      if (state === 'background') appLockService.handleBackground();
      if (state === 'active') void appLockService.handleForeground();
    }
    // Android can recreate the activity in a running process, and resume it before this mounts.
    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => subscription.remove();
  }, [appLockService]);

  useEffect(() => {
    void appLockService.unlock();
    // The lock itself does not depend on the protection, which the next launch requests again.
    platform.appLock.setAppSwitcherProtection(isEnabled).catch(() => undefined);
  }, [appLockService, platform, isEnabled]);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return {
    isLocked,
    // The system draws the first frames of a return before JavaScript can decide to lock.
    isContentHidden: isLocked || (isEnabled && isInBackground),
    unlock: () => void appLockService.unlock(),
  };
}
