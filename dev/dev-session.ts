import { createNavigationContainerRef } from '@react-navigation/native';
import { createStore } from 'zustand';

import type { RootStackParamList } from '@/navigation/navigation.types';
import type { Platform } from '@/platform/platform';
import type { Services } from '@/services/create-services';
import { DISCLAIMER_VERSION } from '@/services/legal/disclaimer';
import { getRootServices } from '@/services/root-services';

export type DevSession = ReturnType<typeof createDevSession>;

/** Connects the tools in dev/ to the app that runs on `platform`. */
export function createDevSession(platform: Platform) {
  const rootServices = getRootServices(platform);
  const { archiveService } = rootServices;
  const store = createStore(() => ({ isRunning: false, launchCount: 0 }));

  function startApp() {
    store.setState(({ launchCount }) => ({ isRunning: true, launchCount: launchCount + 1 }));
  }

  return {
    ...rootServices,
    store,
    navigationRef: createNavigationContainerRef<RootStackParamList>(),
    getServices(): Services {
      const state = archiveService.store.getState();
      if (state.status === 'open') return state.services;
      throw new Error(`archive status is ${state.status}; accept the onboarding first`);
    },
    async acceptOnboarding() {
      await archiveService.openArchive();
      await archiveService.createArchive();
      await rootServices.preferenceService.updatePreferences({
        acceptedDisclaimer: {
          version: DISCLAIMER_VERSION,
          acceptedAt: platform.clock.getNow().toISOString(),
        },
      });
    },
    startApp,
    /** Remounts the app over the same storage, as a new launch does. */
    async restartApp() {
      store.setState({ isRunning: false });
      await archiveService.closeArchive();
      startApp();
    },
  };
}
