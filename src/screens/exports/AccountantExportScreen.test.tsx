import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { activatePro } from '../../../test/support/activate-pro';
import { renderApp } from '../../../test/support/render-app';
import { createTestServices, importInvoice } from '../../../test/support/test-services';

const getButton = (name: string) => screen.getByRole('button', { name });

async function openAccountantExport({ isPro = true } = {}) {
  const services = await createTestServices();
  if (isPro) await activatePro(services);
  await importInvoice(services, { number: '1', date: '2026-10-05' });
  await importInvoice(services, { number: '2', date: '2026-12-15' });
  const app = await renderApp(services);
  await app.navigate('AccountantExport');
  await screen.findByText('1 invoice');
  return { ...app, platform: services.platform };
}

describe('AccountantExportScreen', () => {
  it('previews and shares the chosen period', async () => {
    const { platform } = await openAccountantExport();

    fireEvent.press(screen.getByRole('radio', { name: 'Quarter' }));
    await screen.findByText('2 invoices');
    fireEvent.press(getButton('Export ZIP'));

    await waitFor(() =>
      expect(platform.sharing.sharedFiles).toMatchObject([{ name: 'Invoices Q4 2026.zip' }]),
    );
    await screen.findByRole('button', { name: 'Export ZIP' });
  });

  it('has nothing to export for a period without invoices', async () => {
    await openAccountantExport();

    fireEvent.press(getButton('Previous month'));

    await screen.findByText('No invoices in this period');
    expect(getButton('Export ZIP')).toBeDisabled();
  });

  it('shares nothing after Stop', async () => {
    const { platform } = await openAccountantExport();
    let finishPrinting = () => {};
    const printedPdf = new Promise<Uint8Array<ArrayBuffer>>((resolve) => {
      finishPrinting = () => resolve(new Uint8Array(1));
    });
    platform.printer.renderPdf = () => printedPdf;

    fireEvent.press(getButton('Export ZIP'));
    fireEvent.press(await screen.findByRole('button', { name: 'Stop' }));
    act(finishPrinting);

    await screen.findByRole('button', { name: 'Export ZIP' });
    expect(platform.sharing.sharedFiles).toEqual([]);
  });

  it('leads a free user to the Paywall', async () => {
    const { navigationRef } = await openAccountantExport({ isPro: false });

    fireEvent.press(getButton('Export ZIP'));

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Paywall'));
  });
});
