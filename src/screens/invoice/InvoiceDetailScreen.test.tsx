import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSdiReceiptBytes } from '../../../test/builders/sdi';
import { openInvoice } from '../../../test/support/invoice-screen';
import { OTHER_IBAN } from '../../../test/support/invoice-detail';
import { pressButton } from '../../../test/support/press-button';
import { createTestServices, importFile, importInvoice } from '../../../test/support/test-services';

describe('Invoice Detail', () => {
  it('shows the first lines of a long invoice with its totals, and searches the rest', async () => {
    const services = await createTestServices();
    const lines = Array.from({ length: 40 }, (_, index) => ({ description: `Caffè ${index + 1}` }));
    await openInvoice(services, await importInvoice(services, { lines }));
    expect(screen.getByText('Taxable amount')).toBeOnTheScreen();
    expect(screen.queryByText('Caffè 37')).toBeNull();

    await pressButton('Show all 40 lines');
    await screen.findByRole('heading', { name: '40 lines' });
    fireEvent.changeText(screen.getByLabelText('Search the lines'), '37 caffe');

    expect(await screen.findByRole('heading', { name: '1 line' })).toBeOnTheScreen();
    expect(screen.getByText('Caffè 37')).toBeOnTheScreen();
  });

  it('shows a rejection with its reason and opens the receipt', async () => {
    const services = await createTestServices();
    const invoiceId = await importInvoice(services);
    const reasons = [{ code: '00305', description: 'Partita IVA non valida' }];
    const receipt = buildSdiReceiptBytes({
      type: 'rejected',
      invoiceFileName: 'invoice.xml',
      reasons,
    });
    await importFile(services, 'receipt.xml', receipt);
    const { navigationRef } = await openInvoice(services, invoiceId);
    expect(screen.getByText('00305 · Partita IVA non valida')).toBeOnTheScreen();

    await pressButton('Open the receipt');

    await screen.findByText('Refers to');
    expect(await screen.findByRole('button', { name: /Share/ })).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute()?.name).toBe('DocumentDetail');
  });

  it('opens an embedded attachment in the system viewer', async () => {
    const services = await createTestServices();
    const attachments = [{ fileName: 'drawing.pdf', bytes: Uint8Array.of(1, 2, 3) }];
    await openInvoice(services, await importInvoice(services, { attachments }));

    await pressButton(/drawing\.pdf/);

    await waitFor(() => expect(services.platform.sharing.viewedFiles).toHaveLength(1));
  });

  it('adopts a conflicting copy and keeps the other version reachable', async () => {
    const services = await createTestServices();
    const invoiceId = await importInvoice(services);
    await importInvoice(services, { payments: [{ iban: OTHER_IBAN }] });
    await openInvoice(services, invoiceId);

    await pressButton('Compare the versions');
    await screen.findByText('The IBAN is different');
    await pressButton('Use this version');
    await pressButton('Use this version', 'dialog');

    expect(await screen.findByRole('button', { name: /Reviewed/ })).toBeOnTheScreen();
    expect(screen.getByText('DE89 3704 0044 0532 0130 00')).toBeOnTheScreen();
    expect(screen.queryByText('Compare the versions')).toBeNull();
  });

  it('deletes the invoice after a confirmation and goes back', async () => {
    const services = await createTestServices();
    await openInvoice(services, await importInvoice(services));

    await pressButton('More actions');
    await pressButton('Delete', 'sheet');
    await pressButton('Delete', 'dialog');

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });
});
