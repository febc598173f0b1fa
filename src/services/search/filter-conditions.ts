import { addCalendarDays, type DateRange, type IsoDate } from '@/lib/dates';

import type { DocumentFilters } from './search.types';
import { joinConditions, sql, toSqlList, type SqlFragment } from './sql-fragment';

type PaymentStatuses = NonNullable<DocumentFilters['paymentStatuses']>;

const EARLIEST_DATE = '0000-01-01';
const LATEST_DATE = '9999-12-31';

function matchDateRange(
  column: SqlFragment,
  { from = EARLIEST_DATE, to = LATEST_DATE }: Partial<DateRange>,
) {
  return sql`${column} BETWEEN ${from} AND ${to}`;
}

function matchOpenDeadline(range: Partial<DateRange>) {
  return sql`deadlines.invoice_id = documents.id AND NOT is_done
             AND ${matchDateRange(sql`deadlines.date`, range)}`;
}

function matchPaymentStatuses(statuses: PaymentStatuses, today: IsoDate) {
  const conditions = [sql`payment_status IN ${toSqlList(statuses)}`];
  if (statuses.includes('overdue')) {
    conditions.push(sql`payment_status <> 'paid' AND due_date < ${today}`);
  }
  return joinConditions(conditions, 'OR');
}

/** True when the filters match only invoices that are not fully paid. */
export function selectsOpenInvoices({ paymentStatuses = [], dueDateRange }: DocumentFilters) {
  return (
    dueDateRange !== undefined || (paymentStatuses.length > 0 && !paymentStatuses.includes('paid'))
  );
}

export function buildFilterConditions(filters: DocumentFilters, today: IsoDate): SqlFragment[] {
  const { kinds = [], paymentStatuses = [], signatureStatuses = [], tagIds = [] } = filters;
  const { direction, counterpartyId, currency, dateRange, dueDateRange } = filters;
  const { minTotalCents, maxTotalCents } = filters;
  return [
    sql`is_listed`,
    // SQLite uses the partial index of open invoices only when a query repeats its condition.
    selectsOpenInvoices(filters) && sql`payment_status <> 'paid'`,
    kinds.length > 0 &&
      sql`kind IN ${toSqlList(kinds)}
          OR (${Number(kinds.includes('signed'))} AND signature_status <> 'none')`,
    direction !== undefined && sql`direction = ${direction}`,
    paymentStatuses.length > 0 && matchPaymentStatuses(paymentStatuses, today),
    signatureStatuses.length > 0 && sql`signature_status IN ${toSqlList(signatureStatuses)}`,
    counterpartyId !== undefined && sql`counterparty_id = ${counterpartyId}`,
    currency !== undefined && sql`currency = ${currency}`,
    dateRange !== undefined && matchDateRange(sql`documents.date`, dateRange),
    minTotalCents !== undefined && sql`abs(total_cents) >= ${minTotalCents}`,
    maxTotalCents !== undefined && sql`abs(total_cents) <= ${maxTotalCents}`,
    dueDateRange !== undefined &&
      sql`EXISTS (SELECT 1 FROM deadlines WHERE ${matchOpenDeadline(dueDateRange)})`,
    tagIds.length > 0 &&
      sql`documents.id IN (SELECT document_id FROM document_tags WHERE tag_id IN ${toSqlList(tagIds)})`,
  ].filter((condition) => condition !== false);
}

/** Returns the expression for a row's part of `InvoiceSum.openCents`. */
export function buildOpenAmount(filters: DocumentFilters, today: IsoDate): SqlFragment {
  const isOverdueOnly = filters.paymentStatuses?.join() === 'overdue';
  const range = filters.dueDateRange ?? (isOverdueOnly ? { to: addCalendarDays(today, -1) } : null);
  if (!range) return sql`open_cents`;
  // A negative payment row makes the other instalments add up to more than is open.
  return sql`min(open_cents, (SELECT sum(instalments.amount_cents - instalments.paid_cents)
              FROM deadlines JOIN instalments USING (invoice_id, instalment_index)
              WHERE ${matchOpenDeadline(range)}))`;
}
