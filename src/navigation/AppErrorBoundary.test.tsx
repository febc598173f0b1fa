import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { getTranslator } from '@/locales/i18n';

import { renderApp } from '../../test/support/render-app';
import { createTestServices, importInvoice } from '../../test/support/test-services';

async function renderCrashedApp() {
  // React reports every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const services = await createTestServices();
  await importInvoice(services, { supplier: { name: 'Tipografia Aurora' } });
  const { navigate } = await renderApp(services);
  await navigate('InvoiceDetail', undefined);
  return services;
}

it('recovers from a screen that fails to render, with the archive intact', async () => {
  await renderCrashedApp();

  await userEvent.press(await screen.findByRole('button', { name: 'Restart Faldone' }));

  expect(await screen.findByText('Tipografia Aurora')).toBeVisible();
});

it('exports a backup from the recovery screen', async () => {
  const { platform } = await renderCrashedApp();
  const t = getTranslator('en');

  await userEvent.press(await screen.findByRole('button', { name: 'Export backup' }));
  for (const label of [t('backup.passphrase'), t('backup.export.confirmation')]) {
    await userEvent.paste(await screen.findByLabelText(label), 'three random words');
  }
  await userEvent.press(screen.getByRole('button', { name: t('backup.export.start') }));

  await waitFor(() => expect(platform.sharing.sharedFiles).toHaveLength(1));
});
