import { DEFAULT_CUSTOMER, DEFAULT_SUPPLIER } from '../../../test/builders/invoice';
import { createTestServices, importInvoice } from '../../../test/support/test-services';

it.each(['IT00990000010', '00990000010', 'it 00990000010'])(
  'marks an invoice as issued when the own ID is typed as "%s"',
  async (ownVatId) => {
    const services = await createTestServices();
    await services.ownIdService.setOwnVatId(ownVatId);

    const invoiceId = await importInvoice(services);

    expect((await services.documentService.getDocument(invoiceId)).direction).toBe('issued');
  },
);

it('recomputes the direction and counterparty of stored invoices', async () => {
  const services = await createTestServices();
  const invoiceId = await importInvoice(services);

  await services.ownIdService.setOwnVatId(DEFAULT_SUPPLIER.vatId);

  expect(await services.documentService.getDocument(invoiceId)).toMatchObject({
    direction: 'issued',
    title: DEFAULT_CUSTOMER.name,
  });
});

it('makes invoices received again when the ID is removed', async () => {
  const services = await createTestServices();
  await services.ownIdService.setOwnVatId(DEFAULT_SUPPLIER.vatId);
  const invoiceId = await importInvoice(services);

  await services.ownIdService.setOwnVatId(null);

  expect((await services.documentService.getDocument(invoiceId)).direction).toBe('received');
});

it('replaces the contact that stood for the user with the customer', async () => {
  const services = await createTestServices();
  await importInvoice(services);

  await services.ownIdService.setOwnVatId(DEFAULT_SUPPLIER.vatId);

  expect(await services.database.getAll('SELECT name FROM contacts')).toEqual([
    { name: DEFAULT_CUSTOMER.name },
  ]);
});

it('keeps the payment status', async () => {
  const services = await createTestServices();
  const invoiceId = await importInvoice(services);
  await services.paymentService.setPaymentStatus([invoiceId], 'paid');

  await services.ownIdService.setOwnVatId(DEFAULT_SUPPLIER.vatId);

  expect((await services.documentService.getDocument(invoiceId)).paymentStatus).toBe('paid');
});
