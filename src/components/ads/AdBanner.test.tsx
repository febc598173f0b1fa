import { act, screen, userEvent } from '@testing-library/react-native';

import { createFakeAds } from '../../../test/support/stand-ins';
import { activatePro } from '../../../test/support/activate-pro';
import { renderApp } from '../../../test/support/render-app';
import { createTestServices, importInvoice } from '../../../test/support/test-services';
import { ProPromotionSlot } from '@/ads/ProPromotionSlot';
import type { AdSlot } from '@/platform/ads';

async function renderDocuments(Slot: AdSlot) {
  const services = await createTestServices();
  services.platform.AdSlot = Slot;
  await importInvoice(services, { supplier: { name: 'Tipografia Aurora' } });
  const app = await renderApp(services);
  await screen.findByText('Tipografia Aurora');
  return { ...app, services };
}

it('opens the Paywall from the release promotion', async () => {
  const { navigationRef } = await renderDocuments(ProPromotionSlot);

  await userEvent.press(await screen.findByRole('button', { name: /Let invoices arrive/ }));

  expect(navigationRef.getCurrentRoute()?.name).toBe('Paywall');
});

it('disappears for a subscriber', async () => {
  const { services } = await renderDocuments(createFakeAds().AdSlot);
  await screen.findByTestId('ad-documents-list');

  await act(() => activatePro(services));

  expect(screen.queryByTestId('ad-documents-list')).toBeNull();
});

it('collapses when the ad fails, and leaves the list', async () => {
  // React reports every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const ads = createFakeAds();
  await renderDocuments(ads.AdSlot);
  await screen.findByHintText(/PRO plans/);

  await act(async () => ads.setFailing(true));

  expect(screen.queryByHintText(/PRO plans/)).toBeNull();
  expect(screen.getByText('Tipografia Aurora')).toBeVisible();
});
