import type { SqlExecutor } from '@/database/database';
import type { DateRange } from '@/lib/dates';

import { INVOICE_SUM_COLUMNS, INVOICES_IN_RANGE } from '../invoices/invoice-sums';
import type { InvoiceDirection } from '../invoices/invoice.types';
import type { CounterpartyTotal, MonthFigures } from './overview.types';

const TRADE_INVOICES_IN_RANGE = `${INVOICES_IN_RANGE} AND balance <> 'self-invoice'`;

export function listMonthFigures(
  executor: SqlExecutor,
  { from, to }: DateRange,
  contactId?: number,
) {
  return executor.getAll<MonthFigures>(
    `SELECT substr(documents.date, 1, 8) || '01' AS month, direction, currency,
       ${INVOICE_SUM_COLUMNS}, total(open_cents) AS openCents
     ${TRADE_INVOICES_IN_RANGE} ${contactId === undefined ? '' : 'AND counterparty_id = ?'}
     GROUP BY month, direction, currency`,
    contactId === undefined ? [from, to] : [from, to, contactId],
  );
}

export function listLargestCounterparties(
  executor: SqlExecutor,
  {
    range,
    direction,
    currency,
  }: { range: DateRange; direction: InvoiceDirection; currency: string },
  limit: number,
) {
  return executor.getAll<CounterpartyTotal>(
    `SELECT contactId, name, invoiceCount, totalCents FROM (
       SELECT counterparty_id AS contactId, count(*) AS invoiceCount, total(total_cents) AS totalCents
       ${TRADE_INVOICES_IN_RANGE} AND direction = ? AND currency = ? GROUP BY counterparty_id)
     JOIN contacts ON id = contactId ORDER BY totalCents DESC, sort_name LIMIT ?`,
    [range.from, range.to, direction, currency, limit],
  );
}
