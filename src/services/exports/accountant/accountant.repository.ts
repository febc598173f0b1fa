import type { SqlExecutor } from '@/database/database';
import type { DateRange } from '@/lib/dates';

import type { GroupTotals, InvoiceGroup } from './accountant.types';

const GROUP_COLUMN = `iif(balance = 'self-invoice', balance, direction) AS "group"`;

const INVOICES_IN_RANGE = `
  FROM documents CROSS JOIN invoices ON document_id = id
  WHERE is_listed AND documents.date BETWEEN ? AND ?`;

/** `fileDocumentId` is the invoice's envelope when it has one, since that is what was issued. */
export function listInvoicesInRange(executor: SqlExecutor, { from, to }: DateRange) {
  return executor.getAll<{ invoiceId: number; fileDocumentId: number; group: InvoiceGroup }>(
    `SELECT id AS invoiceId, coalesce(envelope_id, id) AS fileDocumentId, ${GROUP_COLUMN}
     ${INVOICES_IN_RANGE} ORDER BY documents.date, id`,
    [from, to],
  );
}

export function listGroupTotals(executor: SqlExecutor, { from, to }: DateRange) {
  return executor.getAll<GroupTotals>(
    `SELECT ${GROUP_COLUMN}, currency, count(*) AS invoiceCount,
       total(taxable_cents) AS taxableCents, total(vat_cents) AS vatCents,
       total(total_cents) AS totalCents, total(withholding_cents) AS withholdingCents
     ${INVOICES_IN_RANGE} GROUP BY "group", currency ORDER BY "group", invoiceCount DESC, currency`,
    [from, to],
  );
}
