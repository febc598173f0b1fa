import type { InvoiceOptions } from '../../../test/builders/invoice';
import { editDeadline } from '../../../test/support/deadlines';
import { getInvoiceDetail } from '../../../test/support/invoice-detail';
import { createTestServices, importInvoice } from '../../../test/support/test-services';

const TWO_INSTALMENTS = { payments: [{ dueDate: '2027-02-15' }, { dueDate: '2027-01-15' }] };

/** The default invoice totals 122.00. */
async function setUpInvoice(options: InvoiceOptions = TWO_INSTALMENTS) {
  const services = await createTestServices();
  const invoiceId = await importInvoice(services, options);

  async function getState() {
    const document = await services.documentService.getDocument(invoiceId);
    const deadlines = await services.database.getAll<{ date: string }>(
      'SELECT date FROM deadlines WHERE is_done = 0 ORDER BY date',
    );
    return { ...document, openDeadlines: deadlines.map(({ date }) => date) };
  }
  return { ...services, invoiceId, getState };
}

describe('paymentService', () => {
  it('marks the deadlines done when the invoice becomes paid', async () => {
    const { paymentService, invoiceId, getState } = await setUpInvoice();

    await paymentService.setPaymentStatus([invoiceId], 'paid');

    expect(await getState()).toMatchObject({
      paymentStatus: 'paid',
      openCents: 0,
      openDeadlines: [],
    });
  });

  it('reopens the deadlines when the invoice goes back to unpaid', async () => {
    const { paymentService, invoiceId, getState } = await setUpInvoice();
    await paymentService.setPaymentStatus([invoiceId], 'paid');

    await paymentService.setPaymentStatus([invoiceId], 'unpaid');

    expect(await getState()).toMatchObject({
      openCents: 12_200,
      openDeadlines: ['2027-01-15', '2027-02-15'],
    });
  });

  it('spreads a partial amount over the earliest instalments', async () => {
    const { paymentService, invoiceId, getState } = await setUpInvoice();

    await paymentService.setPaidAmount(invoiceId, 7000);

    expect(await getState()).toMatchObject({
      paymentStatus: 'partial',
      openCents: 5200,
      dueDate: '2027-02-15',
      openDeadlines: ['2027-02-15'],
    });
  });

  it('keeps an earlier instalment open when a later one is ticked', async () => {
    const { paymentService, invoiceId, getState } = await setUpInvoice();

    await paymentService.setInstalmentPaid(invoiceId, 0, true);

    expect(await getState()).toMatchObject({ openCents: 6100, openDeadlines: ['2027-01-15'] });
  });

  it('counts the amount net of withholding as paid in full', async () => {
    const { paymentService, invoiceId, getState } = await setUpInvoice({
      withholding: { rate: 20 },
    });

    await paymentService.setPaidAmount(invoiceId, 10_200);

    expect(await getState()).toMatchObject({ paymentStatus: 'paid', totalCents: 12_200 });
  });

  it('keeps the unsettled part of a credit negative', async () => {
    const { paymentService, invoiceId, getState } = await setUpInvoice({ documentType: 'TD04' });

    await paymentService.setPaidAmount(invoiceId, 2200);

    expect(await getState()).toMatchObject({ openCents: -10_000, openDeadlines: [] });
  });

  it('gives a self-invoice no status', async () => {
    const { paymentService, invoiceId, getState } = await setUpInvoice({ documentType: 'TD17' });

    await paymentService.setPaymentStatus([invoiceId], 'paid');

    expect(await getState()).toMatchObject({ paymentStatus: null, openCents: 0 });
  });

  it('restores an earlier paid amount without the due dates of that time', async () => {
    const services = await setUpInvoice({ payments: [{ dueDate: '2027-01-15' }] });
    const { paymentService, invoiceId, getState } = services;
    await paymentService.setPaidAmount(invoiceId, 2200);
    const { paymentRecord } = await getInvoiceDetail(services, invoiceId);
    await paymentService.setPaymentStatus([invoiceId], 'paid');
    const { deadlines } = await services.deadlineService.listDay('2027-01-15', 1);
    await editDeadline(services, deadlines[0].id, { date: '2027-03-01' });

    await paymentService.restorePaidAmounts(paymentRecord);

    expect(await getState()).toMatchObject({ openCents: 10_000, dueDate: '2027-03-01' });
  });

  it.each([-1, 0.5, NaN])('rejects paidCents %s', async (paidCents) => {
    const { paymentService, invoiceId } = await setUpInvoice();

    await expect(paymentService.setPaidAmount(invoiceId, paidCents)).rejects.toThrow(RangeError);
  });

  it('changes nothing when the deadlines cannot be written', async () => {
    const { paymentService, platform, invoiceId, getState } = await setUpInvoice();
    platform.sqlite.beforeStatement = (sql) => {
      if (sql.startsWith('UPDATE deadlines')) throw new Error('SQLITE_FULL');
    };

    await expect(paymentService.setPaymentStatus([invoiceId], 'paid')).rejects.toThrow();

    expect(await getState()).toMatchObject({ paymentStatus: 'unpaid', openCents: 12_200 });
  });
});
