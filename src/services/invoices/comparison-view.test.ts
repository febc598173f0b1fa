import { createFormatters } from '@/lib/format';
import { getTranslator } from '@/locales/i18n';

import type { InvoiceOptions } from '../../../test/builders/invoice';
import { parseBuiltInvoice } from '../../../test/support/parse-invoice';
import { OTHER_IBAN } from '../../../test/support/invoice-detail';
import { buildDifferenceRows } from './comparison-view';

function listDifferences(current: InvoiceOptions, copy: InvoiceOptions) {
  return buildDifferenceRows(
    parseBuiltInvoice(current),
    parseBuiltInvoice(copy),
    getTranslator('en'),
    createFormatters('en'),
  ).map(({ label, currentValue, copyValue }) => `${label}: ${currentValue} > ${copyValue}`);
}

describe('buildDifferenceRows', () => {
  it('lists only the field that differs', () => {
    expect(listDifferences({}, { payments: [{ iban: OTHER_IBAN }] })).toEqual([
      expect.stringMatching(/^Payment 1 · IBAN: IT.+ > DE89 3704 0044 0532 0130 00$/),
    ]);
  });

  it('puts the total first', () => {
    expect(listDifferences({}, { lines: [{ unitPrice: 200 }] })[0]).toBe(
      'Total: €122.00 > €244.00',
    );
  });

  it.each<[InvoiceOptions, string]>([
    [{ documentType: 'TD24' }, 'Document type: Invoice > Deferred invoice'],
    [{ notes: ['Saldo'] }, 'Note 1: Not stated > Saldo'],
    [{ stampDuty: 2 }, 'Stamp duty: Not stated > €2.00'],
    [{ supplier: { phone: '045123' } }, 'Supplier · Phone: Not stated > 045123'],
    [{ withholding: { rate: 20 } }, 'Withholding 1 · Type: Not stated > Withholding, individuals'],
    [{ references: [{ number: '4' }] }, 'Reference 1 · Type: Not stated > Order'],
    [{ lines: [{}, { unitPrice: 5 }] }, 'Line 2 · Unit price: Not stated > €5.00'],
    [
      { lines: [{ discount: 5 }] },
      'Line 1 · Discount or surcharge 1 · Type: Not stated > Discount',
    ],
    [{ payments: [{ dueDate: null }] }, 'Payment 1 · Due date: 30 Apr 2026 > Not stated'],
  ])('describes the change %j', (copy, expectedRow) => {
    expect(listDifferences({}, copy)).toContain(expectedRow);
  });

  it('ignores trailing zeros', () => {
    const buildOptions = (unitPrice: string) => ({ lines: [{ unitPrice }] });

    expect(listDifferences(buildOptions('2.70'), buildOptions('2.7000'))).toEqual([]);
  });
});
