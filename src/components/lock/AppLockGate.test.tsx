import { act, screen, userEvent } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';
import { AppState, type AppStateStatus } from 'react-native';

import { captureAppState } from '../../../test/support/phone';
import { launchApp, renderApp } from '../../../test/support/render-app';
import { createTestServices, TEST_NOW } from '../../../test/support/test-services';

async function renderUnlockedApp() {
  const reportAppState = captureAppState();
  const services = await createTestServices();
  const { platform } = services;
  await services.preferenceService.updatePreferences({ isAppLockEnabled: true });
  const app = await renderApp(services);
  platform.appLock.isAuthenticationAccepted = false;
  const changeAppState = (state: AppStateStatus) => act(async () => reportAppState(state));

  return {
    ...app,
    platform,
    changeAppState,
    async returnAfterTimeout() {
      await changeAppState('background');
      platform.clock.setNow(addMinutes(TEST_NOW, 2));
      await changeAppState('active');
    },
  };
}

it('offers nothing but Unlock at launch until the owner is recognised', async () => {
  const { platform, preferenceService } = await createTestServices();
  await preferenceService.updatePreferences({ isAppLockEnabled: true });
  platform.appLock.isAuthenticationAccepted = false;

  await launchApp(platform);

  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Unlock' })]);
  expect(platform.appLock.promptMessages).toHaveLength(1);
});

it('protects the app switcher and hides the content in the background', async () => {
  const { platform, changeAppState } = await renderUnlockedApp();

  await changeAppState('background');

  expect(platform.appLock.isAppSwitcherProtected).toBe(true);
  expect(screen.getByLabelText('Import files', { includeHiddenElements: true })).not.toBeVisible();
});

it('does not lock around a picker', async () => {
  const { platform, changeAppState } = await renderUnlockedApp();

  for (const state of ['inactive', 'background', 'active'] as const) await changeAppState(state);

  expect(screen.getByRole('button', { name: 'Import files' })).toBeVisible();
  expect(platform.appLock.promptMessages).toHaveLength(1);
});

it('locks an activity that resumes after the timeout, before the app mounts again', async () => {
  const { platform, changeAppState } = await renderUnlockedApp();
  await changeAppState('background');
  screen.unmount();
  platform.clock.setNow(addMinutes(TEST_NOW, 2));
  AppState.currentState = 'active';

  await launchApp(platform);

  expect(await screen.findByText('Faldone is locked')).toBeVisible();
});

it('puts an open sheet out of reach', async () => {
  const { navigate, returnAfterTimeout } = await renderUnlockedApp();
  await navigate('Settings');
  await userEvent.press(await screen.findByRole('button', { name: /Appearance/ }));
  await screen.findByRole('radio', { name: 'Dark' });

  await returnAfterTimeout();

  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.getByText('Faldone is locked')).toBeVisible();
});

it('returns to the typed text after unlocking', async () => {
  const { navigate, platform, returnAfterTimeout } = await renderUnlockedApp();
  await navigate('OwnVatId');
  await userEvent.paste(await screen.findByLabelText('VAT ID'), '0099');
  await returnAfterTimeout();
  platform.appLock.isAuthenticationAccepted = true;

  await userEvent.press(screen.getByRole('button', { name: 'Unlock' }));

  expect(await screen.findByLabelText('VAT ID')).toHaveDisplayValue('0099');
});
