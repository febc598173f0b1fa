import { DEFAULT_IBAN, type InvoiceOptions } from '../../../test/builders/invoice';
import { importInvoiceDetail } from '../../../test/support/invoice-detail';
import { withPaidAmount } from './payment-rules';
import { findNextTransfer } from './transfer';

async function findTransfer(options: InvoiceOptions, paidCents = 0) {
  const detail = await importInvoiceDetail(options);
  return findNextTransfer({
    ...detail,
    paymentRecord: withPaidAmount(detail.paymentRecord, paidCents),
  });
}

describe('findNextTransfer', () => {
  it('asks for what is left of the earliest open instalment', async () => {
    const payments = [{ dueDate: '2027-01-15' }, { dueDate: '2027-02-15' }];

    expect(await findTransfer({ payments }, 7000)).toMatchObject({
      instalmentNumber: 2,
      amountCents: 5200,
      dueDate: '2027-02-15',
    });
  });

  it('asks for the amount net of withholding', async () => {
    expect((await findTransfer({ withholding: { rate: 20 } }))?.amountCents).toBe(10_200);
  });

  it('takes the account from another instalment when its own states none', async () => {
    const transfer = await findTransfer({
      payments: [{ iban: null }, { beneficiary: 'Factor SpA' }],
    });

    expect(transfer).toMatchObject({ iban: DEFAULT_IBAN, beneficiary: 'Factor SpA' });
  });

  it('never takes the account from a direct debit', async () => {
    expect(
      (await findTransfer({ payments: [{ iban: null }, { method: 'MP19' }] }))?.iban,
    ).toBeNull();
  });

  it('puts the number, date, payment code and CIG in the reference', async () => {
    const transfer = await findTransfer({
      number: '27/A',
      date: '2026-12-15',
      payments: [{ paymentCode: 'P-9' }],
      references: [{ number: '1', cig: 'Z1A2B3C4D5' }],
    });

    expect(transfer?.reference).toBe('Fattura 27/A del 15/12/2026 P-9 CIG Z1A2B3C4D5');
  });

  it.each<InvoiceOptions>([
    { payments: [{ method: 'MP12' }] },
    { payments: [{ method: 'MP19' }] },
    { payments: [] },
    { documentType: 'TD04' },
    { documentType: 'TD17' },
  ])('offers no transfer for %j', async (options) => {
    expect(await findTransfer(options)).toBeNull();
  });

  it('offers no transfer once the invoice is paid', async () => {
    expect(await findTransfer({}, 12_200)).toBeNull();
  });

  it('offers no transfer for an issued invoice', async () => {
    const detail = await importInvoiceDetail();

    expect(
      findNextTransfer({ ...detail, document: { ...detail.document, direction: 'issued' } }),
    ).toBeNull();
  });
});
