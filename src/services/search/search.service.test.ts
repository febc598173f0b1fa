import { buildPdf } from '../../../test/builders/pdf';
import { listSubtitles, withTotal } from '../../../test/support/search';
import { createTestServices, importFile, importInvoice } from '../../../test/support/test-services';

describe('searchService', () => {
  it('sorts names without regard to case and accents', async () => {
    const services = await createTestServices();
    for (const [index, name] of ['Zeta', 'Èlite', 'aurora'].entries()) {
      await importInvoice(services, {
        number: name,
        supplier: { name, vatId: `IT0099000000${index}` },
      });
    }

    const sort = { field: 'counterparty', order: 'ascending' } as const;

    expect(await listSubtitles(services, { sort })).toEqual(['aurora', 'Èlite', 'Zeta']);
  });

  it.each([
    ['ascending', ['low', 'high', '']],
    ['descending', ['high', 'low', '']],
  ] as const)('puts a missing total last in %s order', async (order, expected) => {
    const services = await createTestServices();
    await importFile(services, 'contratto.pdf', buildPdf());
    await importInvoice(services, { number: 'high', ...withTotal(200) });
    await importInvoice(services, { number: 'low', ...withTotal(100) });

    expect(await listSubtitles(services, { sort: { field: 'total', order } })).toEqual(expected);
  });

  it('subtracts credits, leaves out self-invoices and keeps currencies apart', async () => {
    const services = await createTestServices();
    await importInvoice(services, { number: '1', ...withTotal(500) });
    await importInvoice(services, { number: '2', documentType: 'TD04', ...withTotal(120) });
    await importInvoice(services, { number: '3', documentType: 'TD17', ...withTotal(999) });
    await importInvoice(services, { number: '4', currency: 'USD', ...withTotal(70) });

    expect(await services.searchService.getTotals({ text: '', filters: {} })).toMatchObject({
      documentCount: 4,
      sums: [
        { currency: 'EUR', direction: 'received', totalCents: 38000 },
        { currency: 'USD', direction: 'received', totalCents: 7000 },
      ],
    });
  });

  it('counts only the open part of the instalments that are overdue or due within 7 days', async () => {
    const services = await createTestServices();
    const invoiceId = await importInvoice(services, {
      ...withTotal(1500),
      payments: [
        { dueDate: '2027-01-09', amount: 100 },
        { dueDate: '2027-01-10', amount: 200 },
        { dueDate: '2027-01-17', amount: 400 },
        { dueDate: '2027-01-18', amount: 800 },
      ],
    });
    await services.paymentService.setPaidAmount(invoiceId, 3000);

    expect(await services.searchService.getOpenFigures()).toMatchObject({
      toPay: [{ openCents: 147000 }],
      overdue: [{ openCents: 7000 }],
      dueSoon: [{ openCents: 60000 }],
      toCollect: [],
    });
  });

  it('never counts more as overdue than is left to pay after a negative payment row', async () => {
    const services = await createTestServices();
    await importInvoice(services, {
      ...withTotal(80),
      payments: [{ dueDate: '2027-01-09', amount: 100 }, { amount: -20 }],
    });

    expect(await services.searchService.getOpenFigures()).toMatchObject({
      toPay: [{ openCents: 8000 }],
      overdue: [{ openCents: 8000 }],
    });
  });

  it('counts an issued invoice as money to collect, even when it is late', async () => {
    const services = await createTestServices();
    await services.ownIdService.setOwnVatId('IT00990000999');
    await importInvoice(services, {
      supplier: { vatId: 'IT00990000999' },
      ...withTotal(300),
      payments: [{ dueDate: '2026-12-01' }],
    });

    expect(await services.searchService.getOpenFigures()).toMatchObject({
      toPay: [],
      overdue: [],
      toCollect: [{ openCents: 30000 }],
    });
  });

  it('lists only the years that have a document, newest first', async () => {
    const services = await createTestServices();
    for (const date of ['2024-12-31', '2027-01-01', '2024-01-01'])
      await importInvoice(services, { date });

    expect(await services.searchService.listYears()).toEqual(['2027', '2024']);
  });

  it.each(['caffe', 'IT00990000051'])('finds a counterparty by %s', async (text) => {
    const services = await createTestServices();
    await importInvoice(services);
    await importInvoice(services, { supplier: { name: 'Gran Caffè', vatId: 'IT00990000051' } });

    expect(await services.searchService.listCounterparties(text, 5)).toMatchObject([
      { name: 'Gran Caffè' },
    ]);
  });
});
