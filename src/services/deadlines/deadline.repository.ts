import type { SqlExecutor } from '@/database/database';
import { JSON_LIST } from '@/database/sql';
import type { DateRange, IsoDate } from '@/lib/dates';
import { DEFAULT_CURRENCY } from '@/lib/money';
import type { SqlValue } from '@/platform/sqlite';

import type { DayCounts, Deadline, DeadlineInstalment, OpenSum } from './deadline.types';
import { defaultReminderSetting, EFFECTIVE_REMINDER } from './reminder.repository';

const DEADLINE_SOURCE = `deadlines
  LEFT JOIN instalments USING (invoice_id, instalment_index)
  LEFT JOIN documents ON documents.id = deadlines.invoice_id`;

const CURRENCY = `coalesce(documents.currency, '${DEFAULT_CURRENCY}')`;
const IS_RECEIVABLE = "coalesce(documents.direction = 'issued', is_receivable)";

// As in the Pay sheet, instalments that ask for nothing are not counted.
const INSTALMENT_JSON = `json_object(
  'invoiceId', documents.id, 'invoiceNumber', documents.subtitle,
  'counterpartyName', documents.title, 'index', deadlines.instalment_index,
  'paidCents', instalments.paid_cents,
  'number', (SELECT count(*) FROM deadlines AS sibling
    WHERE sibling.invoice_id = documents.id AND sibling.amount_cents > 0
      AND (+sibling.date, sibling.instalment_index) <= (deadlines.date, deadlines.instalment_index)),
  'count', (SELECT count(*) FROM instalments AS sibling
    WHERE sibling.invoice_id = documents.id AND sibling.amount_cents > 0))`;

interface DeadlineRow extends Omit<Deadline, 'isDone' | 'isReceivable' | 'instalment'> {
  isDone: number;
  isReceivable: number;
  instalment: string | null;
}

async function selectDeadlines(executor: SqlExecutor, clauses: string, parameters: SqlValue[]) {
  const rows = await executor.getAll<DeadlineRow>(
    `SELECT deadlines.id, deadlines.title, deadlines.date, deadlines.amount_cents AS amountCents,
       coalesce(deadlines.title, documents.title) AS displayTitle, is_done AS isDone,
       ${CURRENCY} AS currency, ${IS_RECEIVABLE} AS isReceivable,
       coalesce(documents.id, linked_document_id) AS documentId,
       ${EFFECTIVE_REMINDER} AS reminderMinutes,
       iif(documents.id IS NULL, NULL, ${INSTALMENT_JSON}) AS instalment
     FROM ${DEADLINE_SOURCE} ${clauses}`,
    [await defaultReminderSetting.read(executor), ...parameters],
  );
  return rows.map((row): Deadline => ({
    ...row,
    isDone: row.isDone === 1,
    isReceivable: row.isReceivable === 1,
    instalment: row.instalment === null ? null : (JSON.parse(row.instalment) as DeadlineInstalment),
  }));
}

export const listDeadlinesByIds = (executor: SqlExecutor, deadlineIds: readonly number[]) =>
  selectDeadlines(executor, `WHERE deadlines.id IN ${JSON_LIST}`, [JSON.stringify(deadlineIds)]);

export async function findDeadline(executor: SqlExecutor, deadlineId: number) {
  const [deadline] = await listDeadlinesByIds(executor, [deadlineId]);
  return deadline ?? null;
}

/** Open deadlines come first. */
export const listDeadlinesOnDate = (executor: SqlExecutor, date: IsoDate, limit: number) =>
  selectDeadlines(executor, 'WHERE deadlines.date = ? ORDER BY is_done, deadlines.id LIMIT ?', [
    date,
    limit,
  ]);

/** The most recent come first. */
export const listOpenDeadlinesBefore = (executor: SqlExecutor, date: IsoDate, limit: number) =>
  selectDeadlines(
    executor,
    `WHERE is_done = 0 AND deadlines.date < ?
     ORDER BY deadlines.date DESC, deadlines.id DESC LIMIT ?`,
    [date, limit],
  );

export async function countOpenDeadlinesBefore(executor: SqlExecutor, date: IsoDate) {
  const row = await executor.getFirst<{ count: number }>(
    'SELECT count(*) AS count FROM deadlines WHERE is_done = 0 AND date < ?',
    [date],
  );
  return row?.count ?? 0;
}

export async function findNextOpenDate(executor: SqlExecutor, afterDate: IsoDate) {
  const row = await executor.getFirst<{ date: IsoDate }>(
    'SELECT date FROM deadlines WHERE is_done = 0 AND date > ? ORDER BY date LIMIT 1',
    [afterDate],
  );
  return row?.date ?? null;
}

export async function hasDeadlines(executor: SqlExecutor): Promise<boolean> {
  return (await executor.getFirst('SELECT 1 FROM deadlines LIMIT 1')) !== null;
}

export function listDayCounts(executor: SqlExecutor, { from, to }: DateRange) {
  return executor.getAll<DayCounts>(
    `SELECT date, count(*) AS deadlineCount, sum(is_done = 0) AS openCount
     FROM deadlines WHERE date BETWEEN ? AND ? GROUP BY date`,
    [from, to],
  );
}

/** An instalment counts at most what its invoice has open, which a negative payment row lowers. */
export async function listOpenSums(executor: SqlExecutor, { from, to }: DateRange) {
  const rows = await executor.getAll<Omit<OpenSum, 'isReceivable'> & { isReceivable: number }>(
    `SELECT ${CURRENCY} AS currency, ${IS_RECEIVABLE} AS isReceivable,
       sum(coalesce(
         min(instalments.amount_cents - instalments.paid_cents, documents.open_cents),
         deadlines.amount_cents)) AS openCents
     FROM ${DEADLINE_SOURCE}
     WHERE is_done = 0 AND deadlines.date BETWEEN ? AND ? AND deadlines.amount_cents IS NOT NULL
     GROUP BY 1, 2 ORDER BY ${CURRENCY} <> '${DEFAULT_CURRENCY}', 1`,
    [from, to],
  );
  return rows.map((row): OpenSum => ({ ...row, isReceivable: row.isReceivable === 1 }));
}

export async function deleteDeadlineRow(executor: SqlExecutor, deadlineId: number) {
  await executor.run('DELETE FROM deadlines WHERE id = ?', [deadlineId]);
}
