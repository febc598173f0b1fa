import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { activatePro } from '../../../test/support/activate-pro';
import { pressButton } from '../../../test/support/press-button';
import { renderApp } from '../../../test/support/render-app';
import { createTestServices } from '../../../test/support/test-services';
import type { RootStackParamList } from '@/navigation/navigation.types';

type TestServices = Awaited<ReturnType<typeof createTestServices>>;

const BUY_LABEL = 'Buy · first 30 days free';

async function openPaywall(services: TestServices, parameters?: RootStackParamList['Paywall']) {
  const { navigate, navigationRef } = await renderApp(services);
  await navigate('Paywall', parameters);
  const getRouteNames = () => navigationRef.getRootState()?.routes.map(({ name }) => name);
  return {
    waitForRoutes: (...expected: string[]) =>
      waitFor(() => expect(getRouteNames()).toEqual(expected)),
  };
}

it('buys the selected plan and replaces itself with the destination', async () => {
  const services = await createTestServices();
  const { waitForRoutes } = await openPaywall(services, { destination: 'Tags' });

  await userEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));
  expect(screen.getByText('Free for 30 days, then €3.99 a month.')).toBeOnTheScreen();
  await pressButton(BUY_LABEL);

  await waitForRoutes('Tabs', 'Tags');
  await screen.findByText('No tags yet');
  expect(services.entitlementService.store.getState().entitlement?.plan).toBe('monthly');
});

it('promises no trial to an account that has used it', async () => {
  const services = await createTestServices();
  services.platform.billing.hasUsedTrial = true;

  await openPaywall(services);

  expect(await screen.findByRole('button', { name: 'Buy · €29.99 / year' })).toBeOnTheScreen();
  expect(screen.queryByText(/30 days/)).toBeNull();
});

it('returns to the previous screen without PRO after a cancel', async () => {
  const services = await createTestServices();
  services.platform.billing.outcome = 'cancelled';
  const { waitForRoutes } = await openPaywall(services, { destination: 'Tags' });

  await pressButton(BUY_LABEL);

  await waitForRoutes('Tabs');
  expect(await services.entitlementService.isPro()).toBe(false);
});

it('shows the plans on "Try again" once the phone is online', async () => {
  const services = await createTestServices();
  services.platform.device.isOnline = false;
  await openPaywall(services);
  await screen.findByText('The store cannot be reached');

  services.platform.device.isOnline = true;
  await pressButton('Try again');

  expect(await screen.findByRole('radio', { name: /Annual/ })).toBeChecked();
});

it('closes when the store approves a pending purchase', async () => {
  const services = await createTestServices();
  services.platform.billing.outcome = 'pending';
  const { waitForRoutes } = await openPaywall(services);
  await pressButton(BUY_LABEL);
  await screen.findByText('Waiting for approval');

  await act(async () => services.platform.billing.activate('annual'));

  await waitForRoutes('Tabs');
  expect(await services.entitlementService.isPro()).toBe(true);
});

it('says when there is nothing to restore', async () => {
  await openPaywall(await createTestServices());

  await pressButton('Restore');

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

it('offers a subscriber the management page instead of a purchase', async () => {
  const services = await createTestServices();
  await activatePro(services);
  await openPaywall(services);
  await screen.findByText(/Free trial until 9 Feb 2027/);

  await pressButton('Manage subscription');

  expect(services.platform.billing.managementOpenCount).toBe(1);
  expect(screen.queryByRole('radio')).toBeNull();
});
