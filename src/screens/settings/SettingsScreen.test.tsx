import { screen, userEvent, within } from '@testing-library/react-native';

import { activatePro } from '../../../test/support/activate-pro';
import { countOriginalFiles } from '../../../test/support/archive-contents';
import { pressButton } from '../../../test/support/press-button';
import { renderApp } from '../../../test/support/render-app';
import { createTestServices, importInvoice } from '../../../test/support/test-services';
import type { Services } from '@/services/create-services';

async function chooseOption(rowName: RegExp, optionName: string) {
  await pressButton(rowName);
  await userEvent.press(await screen.findByRole('radio', { name: optionName }));
}

async function openSettings(services: Services) {
  const app = await renderApp(services);
  await pressButton('Settings');
  return app;
}

it('stores the chosen appearance and default sort', async () => {
  const services = await createTestServices();
  await openSettings(services);

  await chooseOption(/Appearance/, 'Dark');
  await chooseOption(/Default sort/, 'Highest total first');

  expect(services.preferenceService.store.getState()).toMatchObject({
    appearance: 'dark',
    defaultSort: { field: 'total', order: 'descending' },
  });
});

it('changes the language at once', async () => {
  await openSettings(await createTestServices());

  await chooseOption(/Language/, 'Italiano');

  expect(await screen.findByRole('heading', { name: 'Impostazioni' })).toBeVisible();
});

it.each([
  { isPro: false, expectedRoute: 'Paywall' },
  { isPro: true, expectedRoute: 'Tags' },
])('opens $expectedRoute from a PRO row when isPro is $isPro', async ({ isPro, expectedRoute }) => {
  const services = await createTestServices();
  if (isPro) await activatePro(services);
  const { navigationRef } = await openSettings(services);

  await pressButton(/^Tags/);

  expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRoute);
});

it('explains that the app lock needs a device passcode', async () => {
  const services = await createTestServices();
  services.platform.appLock.hasPasscode = false;
  await openSettings(services);

  await userEvent.press(screen.getByRole('switch', { name: 'App lock' }));

  expect(await screen.findByText(/Set a passcode/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
});

it('shows the size of the cache, and clears it without touching a document', async () => {
  const services = await createTestServices();
  await importInvoice(services);
  await renderApp(services);
  await services.platform.files.temporary.write('shared.pdf', new Uint8Array(500));
  await pressButton('Settings');
  await screen.findByText(/^500\sB$/);

  await pressButton(/Clear cache/);

  expect(await screen.findByText(/^0\sB$/)).toBeVisible();
  expect(countOriginalFiles(services)).toBe(1);
});

it('shows the acceptance date and the app version in Legal notes', async () => {
  const services = await createTestServices();
  await openSettings(services);

  await pressButton('Legal notes');

  expect(await screen.findByText('10 Jan 2027')).toBeVisible();
  expect(screen.getByText(services.platform.device.appVersion)).toBeVisible();
});

it('says that no backup exists yet', async () => {
  await openSettings(await createTestServices());

  expect(await screen.findByText(/^No backup yet/)).toBeVisible();
});

it('returns to Onboarding after Delete all data is confirmed', async () => {
  const services = await createTestServices();
  await importInvoice(services);
  await openSettings(services);

  await pressButton('Delete all data');
  const dialog = within(await screen.findByTestId('dialog'));
  await userEvent.press(dialog.getByRole('button', { name: /^Delete/ }));

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeVisible();
  expect(countOriginalFiles(services)).toBe(0);
});
