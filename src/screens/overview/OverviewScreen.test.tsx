import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/render-app';
import { createTestServices, importInvoice } from '../../../test/support/test-services';

it('opens the documents behind a figure', async () => {
  const services = await createTestServices();
  await importInvoice(services, { number: 'this-quarter', date: '2027-01-05' });
  await importInvoice(services, { number: 'last-quarter', date: '2026-12-31' });
  await (await renderApp(services)).navigate('Overview');

  await userEvent.press(await screen.findByRole('button', { name: 'Received, €122.00' }));

  expect(await screen.findByTestId('document-row')).toHaveTextContent(/this-quarter/);
});
