import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { DEFAULT_CUSTOMER } from '../../../test/builders/invoice';
import { pressButton } from '../../../test/support/press-button';
import { renderApp } from '../../../test/support/render-app';
import { createTestServices, importInvoice } from '../../../test/support/test-services';
import type { Services } from '@/services/create-services';

async function saveVatId(services: Services, input: string) {
  const { navigate } = await renderApp(services);
  await navigate('Settings');
  await pressButton(/Your VAT ID/);
  await userEvent.paste(await screen.findByLabelText('VAT ID'), input);
  await pressButton('Save');
}

async function createBusinessArchive() {
  const services = await createTestServices();
  await importInvoice(services);
  await importInvoice(services, { supplier: { vatId: 'IT00990000036' } });
  return services;
}

it('saves a valid ID and shows it in Settings', async () => {
  await saveVatId(await createTestServices(), '00990000010');

  expect(await screen.findByRole('button', { name: /IT00990000010/ })).toBeVisible();
});

it('refuses a wrong check digit', async () => {
  const services = await createTestServices();

  await saveVatId(services, '00990000011');

  expect(await screen.findByText(/digits may be mistyped/)).toBeVisible();
  expect(await services.ownIdService.getOwnVatId()).toBeNull();
});

it('removes the ID when the field is emptied', async () => {
  const services = await createTestServices();
  await services.ownIdService.setOwnVatId('00990000010');

  await saveVatId(services, '');

  expect(await screen.findByRole('button', { name: /Not set/ })).toBeVisible();
});

describe('the suggestion in Documents', () => {
  it.each([
    ['Yes, that’s me', DEFAULT_CUSTOMER.vatId],
    ['Not me', null],
  ])('goes after "%s", with the ID %s', async (answer, expectedVatId) => {
    const services = await createBusinessArchive();
    await renderApp(services);

    await pressButton(answer);

    await waitFor(() => expect(screen.queryByText(/Are you/)).toBeNull());
    expect(await services.ownIdService.getOwnVatId()).toBe(expectedVatId);
  });
});
