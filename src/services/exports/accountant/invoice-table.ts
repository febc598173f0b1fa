import type { TFunction } from 'i18next';

import { concatBytes } from '@/lib/bytes';
import { getCodeLabel } from '@/locales/code-labels';
import type { exportsText } from '@/locales/en/exports';

import { toSignedCents } from '../../payments/payment-rules';
import type { ExportedInvoice } from './accountant.types';
import { BYTE_ORDER_MARK, formatCsvLine, type CsvCell } from './csv';

type ColumnName = keyof typeof exportsText.accountant.columns;

/** Returns a table that takes one invoice at a time and keeps only its formatted line. */
export function createInvoiceTable(t: TFunction) {
  const lines: Uint8Array[] = [];
  const encodeText = (text: string) => new TextEncoder().encode(text);

  function buildRow(invoice: ExportedInvoice): Record<ColumnName, CsvCell> {
    const { paymentStatus, dueDate, signatureStatus } = invoice.document;
    const { amounts, supplier, customer, documentType, number, date, currency } = invoice.content;
    const toAmountCell = (cents: number) => ({ cents: toSignedCents(amounts, cents) });
    return {
      group: t(`exports.accountant.groups.${invoice.group}`),
      documentType,
      typeLabel: getCodeLabel(t, 'documentType', documentType),
      // The prefix, as in `No. 1/2`, keeps Excel from reading a number or a date.
      number: t('invoice.number', { number }),
      date: { date },
      supplierName: supplier.name,
      supplierVatId: supplier.vatId,
      supplierTaxCode: supplier.taxCode,
      customerName: customer.name,
      customerVatId: customer.vatId,
      customerTaxCode: customer.taxCode,
      currency,
      taxable: toAmountCell(amounts.taxableCents),
      vat: toAmountCell(amounts.vatCents),
      total: toAmountCell(amounts.totalCents),
      withholding: toAmountCell(amounts.withholdingCents),
      payable: { cents: amounts.payableCents },
      paymentStatus: paymentStatus && t(`common.paymentStatus.${paymentStatus}`),
      dueDate: dueDate === null ? null : { date: dueDate },
      signature: t(`common.signatureStatus.${signatureStatus}`),
      sdi: invoice.isRejected ? t('exports.accountant.rejected') : null,
      file: invoice.originalPath,
    };
  }

  return {
    addInvoice(invoice: ExportedInvoice): void {
      const row = buildRow(invoice);
      if (lines.length === 0) {
        const columnNames = Object.keys(row) as ColumnName[];
        const headings = columnNames.map((name) => t(`exports.accountant.columns.${name}`));
        lines.push(encodeText(BYTE_ORDER_MARK + formatCsvLine(headings)));
      }
      lines.push(encodeText(formatCsvLine(Object.values(row))));
    },

    /** The empty line keeps the disclaimer out of the range that Excel sorts and filters. */
    getBytes: () =>
      concatBytes([
        ...lines,
        encodeText(formatCsvLine([]) + formatCsvLine([t('legal.shortDisclaimer')])),
      ]),
  };
}
