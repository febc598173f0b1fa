import fc from 'fast-check';

import { sumCents, toDecimalString } from '@/lib/money';

import { DEFAULT_SUPPLIER, type InvoiceOptions } from '../../../test/builders/invoice';
import {
  parseBuiltInvoice,
  removeElements,
  setElementText,
  type SourceEdit,
} from '../../../test/support/parse-invoice';

const getAmounts = (options: InvoiceOptions, ...edits: SourceEdit[]) =>
  parseBuiltInvoice(options, ...edits).amounts;
const prependMarkup = (name: string, markup: string): SourceEdit => [
  `<${name}>`,
  `${markup}<${name}>`,
];

describe('totals', () => {
  it('fails when the VAT would come from an unreadable line rate', () => {
    const edits = [removeElements('DatiRiepilogo'), setElementText('AliquotaIVA', '22%')];

    expect(() => getAmounts({ statedTotal: null }, ...edits)).toThrow(
      expect.objectContaining({ code: 'invoice-unreadable-amount' }),
    );
  });

  it('uses taxable + VAT when no total is stated', () => {
    expect(getAmounts({ statedTotal: null })).toMatchObject({
      taxableCents: 10000,
      vatCents: 2200,
      totalCents: 12200,
    });
  });

  it('uses the lines when there is no VAT summary', () => {
    expect(getAmounts({ statedTotal: null }, removeElements('DatiRiepilogo')).totalCents).toBe(
      12200,
    );
  });

  it('computes a missing line total from price, discount and quantity', () => {
    const options = { lines: [{ quantity: 3, unitPrice: 10, discount: 10 }] };

    expect(parseBuiltInvoice(options, removeElements('PrezzoTotale')).lines[0]?.total).toBe(
      '27.00',
    );
  });

  it.each([
    ['122', 12200],
    ['+0122.5', 12250],
    ['.5', 50],
    ['1.005', 101],
    ['122,50', 12250],
    ['1.830,00', 183000],
  ])('reads the amount %s as %i cents', (text, expected) => {
    expect(getAmounts({}, setElementText('ImportoTotaleDocumento', text)).totalCents).toBe(
      expected,
    );
  });

  it.each(['abc', '1,830', '1.2.3', '12E3', '-', '.', '1 22', '123456789012.00'])(
    'fails on the amount %s',
    (text) => {
      expect(() => getAmounts({}, setElementText('ImportoTotaleDocumento', text))).toThrow(
        expect.objectContaining({ code: 'invoice-unreadable-amount' }),
      );
    },
  );

  it('drops an unreadable quantity, which enters no total', () => {
    expect(parseBuiltInvoice({}, setElementText('Quantita', 'n/a')).lines[0]?.quantity).toBeNull();
  });
});

describe('totals check', () => {
  it.each<[string, InvoiceOptions]>([
    ['a difference of one cent', { statedTotal: 122.01 }],
    ['stamp duty', { stampDuty: 2, statedTotal: 124 }],
    ['rounding', { rounding: -0.5 }],
    ['a pension fund', { pensionFund: { rate: 4 } }],
    ['a discount amount', { discount: { amount: 10 }, statedTotal: 112 }],
    ['a discount on the gross amount', { discount: { percentage: 10 }, statedTotal: 109.8 }],
    ['a discount on the taxable amount', { discount: { percentage: 10 }, statedTotal: 112 }],
    [
      'several adjustments',
      { withholding: { rate: 20 }, splitPayment: true, stampDuty: 2, statedTotal: 82 },
    ],
    ['any total in a foreign currency', { currency: 'USD', statedTotal: 140 }],
  ])('accepts %s', (_, options) => {
    expect(getAmounts(options).totalsMismatch).toBeNull();
  });

  it('accepts a taxable amount that includes only one of two pension funds', () => {
    const fund =
      '<DatiCassaPrevidenziale><ImportoContributoCassa>8.50</ImportoContributoCassa></DatiCassaPrevidenziale>';

    expect(
      getAmounts({ pensionFund: { rate: 4 } }, prependMarkup('ImportoTotaleDocumento', fund))
        .totalsMismatch,
    ).toBeNull();
  });

  it('reports both figures when the stated total differs', () => {
    expect(getAmounts({ statedTotal: 122.02 }).totalsMismatch).toEqual({
      check: 'sum-against-total',
      statedCents: 12202,
      computedCents: 12200,
    });
  });

  it('reports both figures when the lines differ from the taxable amount', () => {
    expect(getAmounts({}, setElementText('PrezzoTotale', '90.00')).totalsMismatch).toEqual({
      check: 'lines-against-taxable',
      statedCents: 10000,
      computedCents: 9000,
    });
  });
});

describe('amount payable', () => {
  const withholding = { rate: 20 };

  it.each<[string, InvoiceOptions, number]>([
    ['the sum of the payments', { payments: [{ amount: 50 }, { amount: 20 }] }, 7000],
    ['the total when the payments sum to zero', { payments: [{ amount: 0 }] }, 12200],
    ['net of withholding', { withholding, payments: [] }, 10200],
    ['net of split-payment VAT', { splitPayment: true, payments: [] }, 10000],
    ['a total that is already net', { withholding, statedTotal: 102, payments: [] }, 10200],
    [
      'net of what the total leaves out',
      { withholding, splitPayment: true, statedTotal: 100, payments: [] },
      8000,
    ],
  ])('is %s', (_, options, payableCents) => {
    expect(getAmounts(options)).toMatchObject({ balance: 'debit', payableCents });
  });

  it('deducts once a contribution that is listed as both a withholding and a fund', () => {
    const fund =
      '<DatiCassaPrevidenziale><ImportoContributoCassa>8.50</ImportoContributoCassa></DatiCassaPrevidenziale>';
    const options = { withholding: { type: 'RT04', rate: 8.5 }, statedTotal: 113.5, payments: [] };

    expect(getAmounts(options, prependMarkup('ImportoTotaleDocumento', fund)).payableCents).toBe(
      11350,
    );
  });

  it('deducts only the withholding that the total does not include', () => {
    const contribution = '<DatiRitenuta><ImportoRitenuta>8.50</ImportoRitenuta></DatiRitenuta>';
    const options = { withholding, statedTotal: 113.5, payments: [] };

    expect(getAmounts(options, prependMarkup('DatiRitenuta', contribution)).payableCents).toBe(
      9350,
    );
  });

  it.each<[string, InvoiceOptions]>([
    ['a credit note', { documentType: 'TD04' }],
    ['a credit note with negative amounts', { documentType: 'TD04', lines: [{ unitPrice: -100 }] }],
    ['a simplified credit note', { documentType: 'TD08', format: 'FSM10' }],
    ['a negative invoice', { lines: [{ unitPrice: -100 }] }],
    [
      'a negative invoice with a positive payment',
      { lines: [{ unitPrice: -100 }], payments: [{ amount: 122 }] },
    ],
  ])('is negative for %s', (_, options) => {
    expect(getAmounts(options)).toMatchObject({
      balance: 'credit',
      payableCents: -12200,
      payableSteps: [],
    });
  });

  it.each<[string, InvoiceOptions, number]>([
    ['a self-invoice', { documentType: 'TD17' }, 0],
    ['an internal asset transfer', { documentType: 'TD26', customer: DEFAULT_SUPPLIER }, 0],
    ['an asset sale', { documentType: 'TD26' }, 12200],
  ])('follows the document type of %s', (_, options, payableCents) => {
    expect(getAmounts(options).payableCents).toBe(payableCents);
  });

  it('lists the steps from the total', () => {
    expect(
      getAmounts({ withholding, splitPayment: true, payments: [{ amount: 75 }] }).payableSteps,
    ).toEqual([
      { type: 'withholding', amountCents: -2000 },
      { type: 'split-payment-vat', amountCents: -2200 },
      { type: 'payment-terms-difference', amountCents: -500 },
    ]);
  });
});

describe('generated invoices', () => {
  const parameters = { seed: 1, numRuns: 150 };
  const line = fc.record({
    quantity: fc.integer({ min: 1, max: 50 }),
    unitPrice: fc.integer({ min: -100_000, max: 1_000_000 }).map(toDecimalString),
    vatRate: fc.constantFrom(0, 4, 10, 22),
    discount: fc.constantFrom(undefined, 5, 33.33),
  });
  const invoice = fc.record({
    documentType: fc.constantFrom('TD01', 'TD04'),
    lines: fc.array(line, { minLength: 1, maxLength: 5 }),
    withholding: fc.constantFrom(undefined, { rate: 20 }),
    pensionFund: fc.constantFrom(undefined, { rate: 4 }),
    splitPayment: fc.boolean(),
    payments: fc.constantFrom([], [{}], [{}, {}, {}], [{ amount: 10 }]),
  });

  it('never warns about consistent totals', () => {
    fc.assert(
      fc.property(invoice, (options) => {
        expect(getAmounts(options).totalsMismatch).toBeNull();
      }),
      parameters,
    );
  });

  it('reaches the amount payable from the total through the steps', () => {
    fc.assert(
      fc.property(invoice, (options) => {
        const { balance, totalCents, payableCents, payableSteps } = getAmounts(options);
        const startCents = balance === 'credit' ? -Math.abs(totalCents) : totalCents;

        expect(sumCents([startCents, ...payableSteps.map((step) => step.amountCents)])).toBe(
          payableCents,
        );
      }),
      parameters,
    );
  });
});
