import { screen } from '@testing-library/react-native';

import { createFakeAds } from '../../dev/ads.fake';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';
import { createTestServices, importInvoice } from '../support/test-services';

describe('acceptance check 10', () => {
  it('opens the Paywall from Mail Accounts, then unlocks it and removes the ads', async () => {
    const services = await createTestServices();
    services.platform.AdSlot = createFakeAds().AdSlot;
    await importInvoice(services);
    const { navigationRef } = await renderApp(services);
    await screen.findByTestId('ad-documents-list');

    await pressButton('Settings');
    await pressButton(/Mail Accounts/);
    await screen.findByRole('button', { name: /^Buy/ });
    expect(navigationRef.getCurrentRoute()?.name).toBe('Paywall');
    await pressButton(/^Buy/);

    await pressButton('Add an account');
    expect(await screen.findByLabelText('IMAP server')).toBeOnTheScreen();
    expect(screen.queryAllByTestId(/^ad-/, { includeHiddenElements: true })).toEqual([]);
  });
});
