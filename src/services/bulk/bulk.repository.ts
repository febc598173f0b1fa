import type { SqlExecutor } from '@/database/database';
import { JSON_LIST, selectIds } from '@/database/sql';
import type { IsoDate } from '@/lib/dates';

const IS_OPEN = `id IN ${JSON_LIST} AND payment_status <> 'paid'`;

export function listOverdueIds(
  executor: SqlExecutor,
  documentIds: readonly number[],
  today: IsoDate,
) {
  return selectIds(executor, `SELECT id FROM documents WHERE ${IS_OPEN} AND due_date < ?`, [
    JSON.stringify(documentIds),
    today,
  ]);
}

/** An invoice without a due date counts from its own date. */
export function listIdsDueBy(executor: SqlExecutor, documentIds: readonly number[], date: IsoDate) {
  return selectIds(
    executor,
    `SELECT id FROM documents WHERE ${IS_OPEN} AND coalesce(due_date, date) <= ?`,
    [JSON.stringify(documentIds), date],
  );
}
