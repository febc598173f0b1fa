import { createNavigationContainerRef } from '@react-navigation/native';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import type { RootStackParamList } from '@/navigation/navigation.types';
import type { Platform } from '@/platform/platform';
import { DISCLAIMER_VERSION } from '@/services/legal/disclaimer';
import { getRootServices } from '@/services/root-services';

import { TEST_NOW } from './test-services';

// A query waits for real database and file I/O, which can exceed the default of one second.
configure({ asyncUtilTimeout: 30_000 });

/** Starts the whole app on `platform` as it is, in English. */
export async function launchApp(platform: Platform) {
  // Real I/O settles at any moment, also between two queries of a test, so React renders on its
  // own schedule here as it does on a phone. Events and `navigate` still run inside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const navigationRef = createNavigationContainerRef<RootStackParamList>();
  render(<App platform={platform} navigationRef={navigationRef} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return {
    navigationRef,
    navigate: (name: keyof RootStackParamList, parameters?: object) =>
      act(async () => navigationRef.navigate(name, parameters)),
  };
}

/** Starts the whole app past Onboarding, on the archive of `createTestServices`. */
export async function renderApp({ platform }: { platform: Platform }) {
  await getRootServices(platform).preferenceService.updatePreferences({
    acceptedDisclaimer: { version: DISCLAIMER_VERSION, acceptedAt: TEST_NOW.toISOString() },
  });
  const app = await launchApp(platform);
  await screen.findByRole('button', { name: 'Import files' });
  return app;
}
