import type { SqlExecutor } from '@/database/database';
import type { DateRange } from '@/lib/dates';

import { INVOICE_SUM_COLUMNS, INVOICES_IN_RANGE } from '../../invoices/invoice-sums';
import type { GroupTotals, InvoiceGroup } from './accountant.types';

const GROUP_COLUMN = `iif(balance = 'self-invoice', balance, direction) AS "group"`;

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
    `SELECT ${GROUP_COLUMN}, currency, ${INVOICE_SUM_COLUMNS}
     ${INVOICES_IN_RANGE} GROUP BY "group", currency ORDER BY "group", invoiceCount DESC, currency`,
    [from, to],
  );
}
