import { createFormatters } from '@/lib/format';
import { joinTexts } from '@/lib/text';
import { getTranslator } from '@/locales/i18n';

import type { InvoiceOptions } from '../../../test/builders/invoice';
import { parseBuiltInvoice } from '../../../test/support/parse-invoice';
import { importInvoiceDetail } from '../../../test/support/invoice-detail';
import { buildInvoiceView, buildLineView } from './invoice-view';
import { buildIbanWarningView } from './warning-view';

const t = getTranslator('en');
const formatters = createFormatters('en');

const buildView = async (options: InvoiceOptions) =>
  buildInvoiceView(await importInvoiceDetail(options), t, formatters);

const listTotals = async (options: InvoiceOptions) =>
  (await buildView(options)).totals.map(({ label, note, value }) =>
    joinTexts([label, note, value]),
  );

describe('buildInvoiceView', () => {
  it('ends at the total when that is the amount payable', async () => {
    expect(await listTotals({})).toEqual([
      'Taxable amount · €100.00',
      'VAT 22% · €22.00',
      'Total · €122.00',
    ]);
  });

  it('shows the fund and the steps from the total to the amount payable', async () => {
    const pensionFund = { rate: 4, type: 'TC01' };

    expect(await listTotals({ pensionFund, withholding: { rate: 20 }, stampDuty: 2 })).toEqual([
      'Pension fund · 4% · Lawyers’ fund · €4.00',
      'Taxable amount · €104.00',
      'VAT 22% · €22.88',
      'Stamp duty · €2.00',
      'Total · €126.88',
      'Withholding, individuals · 20% · −€20.00',
      'Amount payable · €106.88',
    ]);
  });

  it('deducts split-payment VAT', async () => {
    expect((await listTotals({ splitPayment: true })).slice(-2)).toEqual([
      'Split-payment VAT · −€22.00',
      'Amount payable · €100.00',
    ]);
  });

  it('lists a withholding before a total that is already net of it', async () => {
    const totals = await listTotals({ withholding: { rate: 20 }, statedTotal: 102, payments: [] });

    expect(totals.slice(-2)).toEqual([expect.stringMatching(/^Withholding/), 'Total · €102.00']);
  });

  it('keeps the steps of a credit note in the sign of its file', async () => {
    const totals = await listTotals({ documentType: 'TD04', splitPayment: true });

    expect(totals.slice(-3)).toEqual([
      'Total · €122.00',
      'Split-payment VAT · −€22.00',
      'Amount credited · €100.00',
    ]);
  });

  it('gives both figures when the totals differ', async () => {
    const { warnings } = await buildView({ statedTotal: 130 });

    expect(warnings[0]?.message).toMatch(/€122\.00.*€130\.00/);
  });

  it('shows an unknown code as it is', async () => {
    const view = await buildView({ documentType: 'TD99', payments: [{ method: 'MP99' }] });

    expect([view.documentType, ...view.payment.methods]).toEqual(['TD99', 'MP99']);
  });

  it('lists an account once for all the instalments that share it', async () => {
    expect((await buildView({ payments: [{}, {}] })).payment.accounts).toHaveLength(1);
  });

  it('writes a reference with its date, CIG and CUP', async () => {
    const references = [{ number: '45', date: '2026-03-02', cig: 'Z1', cup: 'B2' }];

    expect((await buildView({ references })).references).toEqual([
      { label: 'Order', value: '45 of 2 Mar 2026 · CIG\u00A0Z1 · CUP\u00A0B2' },
    ]);
  });
});

describe('buildLineView', () => {
  it('keeps every decimal of the price and writes the discount and nature in words', () => {
    const { lines } = parseBuiltInvoice({
      lines: [{ quantity: 1000, unit: 'kWh', unitPrice: '0.12345', discount: 10, vatNature: 'N4' }],
    });

    expect(lines.map((line) => buildLineView(line, 'EUR', t, formatters))).toMatchObject([
      {
        quantity: '1,000 kWh',
        unitPrice: '€0.12345',
        adjustments: 'Discount 10%',
        vat: 'Exempt (N4)',
      },
    ]);
  });
});

describe('buildIbanWarningView', () => {
  it('gives the whole previous IBAN when both end with the same digits', () => {
    const previous = { iban: 'IT00A3456', invoiceCount: 1, lastUsedOn: '2026-01-01' };

    const view = buildIbanWarningView({ type: 'iban-changed', iban: 'LT00B3456', previous }, t);

    expect(view.message).toContain('IT00A3456');
  });
});
