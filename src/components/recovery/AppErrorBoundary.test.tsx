import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/render-app';
import { createTestServices, importInvoice } from '../../../test/support/test-services';

it('recovers from a screen that fails to render, with the archive intact', async () => {
  // React reports every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const services = await createTestServices();
  await importInvoice(services, { supplier: { name: 'Tipografia Aurora' } });
  const { navigate } = await renderApp(services);

  await navigate('InvoiceDetail', undefined);
  await userEvent.press(await screen.findByRole('button', { name: 'Restart Faldone' }));

  expect(await screen.findByText('Tipografia Aurora')).toBeVisible();
});
