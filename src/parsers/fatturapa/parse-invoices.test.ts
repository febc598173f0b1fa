import fc from 'fast-check';

import { buildInvoiceBytes, DEFAULT_IBAN, DEFAULT_SUPPLIER } from '../../../test/builders/invoice';
import {
  parseBuiltInvoice,
  parseBuiltXml,
  removeElements,
  setElementText,
} from '../../../test/support/parse-invoice';
import { ParseError } from '../parse-error';
import { parseXml } from '../xml/parse-xml';
import { isInvoiceRoot, parseInvoices } from './parse-invoices';

const withCode = (code: string) => expect.objectContaining({ code });

describe('isInvoiceRoot', () => {
  it('accepts the ordinary and the simplified root only', () => {
    const rootNames = ['FatturaElettronica', 'FatturaElettronicaSemplificata', 'Invoice'];

    expect(rootNames.map(isInvoiceRoot)).toEqual([true, true, false]);
  });
});

describe('parseInvoices', () => {
  it('reads the identity, parties, lines and payment of an invoice', () => {
    expect(parseBuiltInvoice({ number: '000043', notes: ['Prima', 'Seconda'] })).toMatchObject({
      documentType: 'TD01',
      number: '000043',
      date: '2026-03-31',
      currency: 'EUR',
      supplier: {
        name: DEFAULT_SUPPLIER.name,
        vatId: 'IT00990000010',
        address: 'Via dei Tigli 12, 10121 Torino (TO)',
        taxRegime: 'RF01',
      },
      customer: { vatId: 'IT00990000028' },
      notes: ['Prima', 'Seconda'],
      lines: [{ lineNumber: 1, quantity: '1.00', vatRate: '22.00', total: '100.00' }],
      payments: [{ method: 'MP05', dueDate: '2026-04-30', amountCents: 12200, iban: DEFAULT_IBAN }],
    });
  });

  it('returns one invoice for each body', () => {
    const invoices = parseInvoices(parseBuiltXml({ bodies: [{ number: 'A' }, { number: 'B' }] }));

    expect(invoices.map((invoice) => invoice.number)).toEqual(['A', 'B']);
  });

  it('reads a file that prefixes every element like one that does not', () => {
    expect(parseBuiltInvoice({}, [/<(\/?)(?=[A-Z])/g, '<$1ns2:'])).toEqual(parseBuiltInvoice());
  });

  it('keeps an unknown code', () => {
    expect(parseBuiltInvoice({ documentType: 'TD99' }).documentType).toBe('TD99');
  });

  it('joins the first and last name of a person', () => {
    const names = '<Nome>Anna</Nome><Cognome>De Luca</Cognome>';

    expect(parseBuiltInvoice({}, [/<Denominazione>.*/, names]).supplier.name).toBe('Anna De Luca');
  });

  it.each([
    ['ITIT00990000010', 'IT00990000010'],
    ['FRFR123456789', 'FRFR123456789'],
    ['it00990 000010', 'IT00990000010'],
  ])('reads the VAT ID %s as %s', (vatId, expected) => {
    expect(parseBuiltInvoice({ supplier: { vatId } }).supplier.vatId).toBe(expected);
  });

  it('normalizes an IBAN', () => {
    const { payments } = parseBuiltInvoice({
      payments: [{ iban: 'it90 x999 9911 1010 0000 0123 456' }],
    });

    expect(payments[0]?.iban).toBe(DEFAULT_IBAN);
  });

  it('keeps withholding, pension fund, stamp duty and discounts', () => {
    const invoice = parseBuiltInvoice({
      lines: [{ unitPrice: 1000, discount: 10 }],
      withholding: { rate: 20 },
      pensionFund: { rate: 4 },
      stampDuty: 2,
    });

    expect(invoice).toMatchObject({
      lines: [{ adjustments: [{ type: 'discount', percentage: '10.00', amount: null }] }],
      withholdings: [{ type: 'RT01', rate: '20.00', amountCents: 18000 }],
      pensionFunds: [{ type: 'TC22', rate: '4.00', amountCents: 3600 }],
      stampDuty: { amountCents: 200 },
    });
  });

  it('lists a repeated reference once', () => {
    const order = { number: '7', cig: 'Z1A2B3C4D5', cup: 'J11B22000330001' };
    const deliveryNote = { type: 'delivery-note', number: '12', date: '2026-03-02' } as const;

    expect(parseBuiltInvoice({ references: [order, order, deliveryNote] }).references).toEqual([
      { ...order, type: 'order', date: null },
      { ...deliveryNote, cig: null, cup: null },
    ]);
  });

  it('reads a simplified invoice with a nameless customer', () => {
    const lines = [
      { unitPrice: 50, vatRate: 10 },
      { unitPrice: 20, vatRate: 10 },
    ];

    expect(
      parseBuiltInvoice({ format: 'FSM10', customer: { name: '' }, lines, stampDuty: 2 }),
    ).toMatchObject({
      supplier: { name: DEFAULT_SUPPLIER.name, taxRegime: 'RF01' },
      customer: { name: '', vatId: 'IT00990000028' },
      lines: [{ total: '50.00' }, { total: '20.00' }],
      vatSummary: [{ taxableCents: 7000, vatCents: 700 }],
      stampDuty: { amountCents: null },
      amounts: { totalCents: 7700, totalsMismatch: null },
    });
  });

  it.each([
    'FatturaElettronicaHeader',
    'FatturaElettronicaBody',
    'CedentePrestatore',
    'Numero',
    'Data',
  ])('reports a file without %s as incomplete', (name) => {
    expect(() => parseBuiltInvoice({}, removeElements(name))).toThrow(
      withCode('invoice-incomplete'),
    );
  });
});

describe('dates', () => {
  it('ignores the offset of a date', () => {
    expect(parseBuiltInvoice({}, setElementText('Data', '2026-03-31+02:00')).date).toBe(
      '2026-03-31',
    );
  });

  it.each(['2026-02-30', '03/04/2026', '0001-01-01'])('fails on the invoice date %s', (date) => {
    expect(() => parseBuiltInvoice({}, setElementText('Data', date))).toThrow(
      withCode('invoice-unreadable-date'),
    );
  });

  it.each(['0001-01-01', '1970-01-01', '2099-12-31', '2026-02-30'])(
    'drops the due date %s',
    (dueDate) => {
      expect(parseBuiltInvoice({ payments: [{ dueDate }] }).payments[0]?.dueDate).toBeNull();
    },
  );

  it.each([
    [
      'the stated date',
      { dueDate: '2026-06-01', referenceDate: '2026-01-31' },
      '2026-06-01',
      false,
    ],
    ['the reference date', { dueDate: null, referenceDate: '2026-01-31' }, '2026-03-02', false],
    ['the invoice date, as an estimate', { dueDate: null }, '2026-04-30', true],
  ])('takes the due date of a 30-day term from %s', (_, payment, dueDate, isDueDateEstimated) => {
    const { payments } = parseBuiltInvoice({ payments: [{ ...payment, dayCount: 30 }] });

    expect(payments).toMatchObject([{ dueDate, isDueDateEstimated }]);
  });
});

describe('damaged files', () => {
  const bytes = buildInvoiceBytes({ notes: ['Città & più'], withholding: { rate: 20 } });

  it('reports a file cut at any byte as truncated', () => {
    for (let length = 0; length < bytes.length; length += 1) {
      expect(() => parseXml(bytes.subarray(0, length))).toThrow(withCode('xml-truncated'));
    }
  });

  it('throws nothing but a ParseError when a byte is replaced', () => {
    const property = fc.property(fc.nat(bytes.length - 1), fc.nat(255), (index, byte) => {
      try {
        const damagedBytes = bytes.map((original, at) => (at === index ? byte : original));
        return parseInvoices(parseXml(damagedBytes)).length === 1;
      } catch (error) {
        return error instanceof ParseError;
      }
    });

    expect(fc.check(property, { seed: 1, numRuns: 1000 }).counterexample).toBeNull();
  });
});
