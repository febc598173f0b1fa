import type { SqlExecutor } from '@/database/database';
import { selectIds } from '@/database/sql';
import type { IsoDate } from '@/lib/dates';

import { SUMMARY_COLUMNS, SUMMARY_JOINS } from '../documents/document.repository';
import { buildFilterConditions, buildOpenAmount, selectsOpenInvoices } from './filter-conditions';
import type {
  DocumentFilters,
  DocumentSort,
  InvoiceSum,
  ListedDocument,
  PageCursor,
} from './search.types';
import { joinConditions, selectRows, sql, toRawSql, type SqlFragment } from './sql-fragment';
import type { TextConditions } from './text-conditions';

/** Which documents a statement reads. */
export interface DocumentScope {
  text: TextConditions;
  filters: DocumentFilters;
  today: IsoDate;
}

const SORT_KEYS = {
  date: { column: sql`documents.date`, index: 'documents_by_date', isNullable: false },
  total: { column: sql`total_cents`, index: 'documents_by_total', isNullable: true },
  counterparty: { column: sql`sort_title`, index: 'documents_by_title', isNullable: false },
  dueDate: { column: sql`due_date`, index: 'documents_by_due_date', isNullable: true },
} satisfies Record<DocumentSort['field'], object>;

/** The archive has no statistics for the planner, so each statement names its index. */
function chooseIndex({ text, filters }: DocumentScope, sort?: DocumentSort): string | null {
  if (text.hasIdList || filters.tagIds?.length) return null;
  if (filters.counterpartyId !== undefined) return 'documents_by_counterparty';
  if (selectsOpenInvoices(filters)) return 'open_documents_by_date';
  if (filters.dateRange) return SORT_KEYS.date.index;
  return sort ? SORT_KEYS[sort.field].index : null;
}

function buildSource(scope: DocumentScope, sort?: DocumentSort) {
  const index = chooseIndex(scope, sort);
  return toRawSql(index ? `documents INDEXED BY ${index}` : 'documents NOT INDEXED');
}

function buildCondition({ text, filters, today }: DocumentScope) {
  return joinConditions([...buildFilterConditions(filters, today), ...text.conditions], 'AND');
}

/**
 * Returns the parts of the list that follow `cursor`: the rows with a sort value, then the rows
 * without one. Each part is one range of the sort index. Ties are newest first.
 */
function listSegments({ field, order }: DocumentSort, cursor: PageCursor | null): SqlFragment[] {
  const { column, isNullable } = SORT_KEYS[field];
  const withoutValue = isNullable ? [sql`${column} IS NULL`] : [];
  if (!cursor) return [sql`${column} IS NOT NULL`, ...withoutValue];

  const { sortValue, date, id } = cursor;
  const isOlder = sql`(documents.date, documents.id) < (${date}, ${id})`;
  if (sortValue === null) return [sql`${column} IS NULL AND ${isOlder}`];
  const isNotBefore = order === 'ascending' ? sql`>=` : sql`<=`;
  return [
    sql`${column} ${isNotBefore} ${sortValue} AND (${column} <> ${sortValue} OR ${isOlder})`,
    ...withoutValue,
  ];
}

export async function listSortedDocuments(
  executor: SqlExecutor,
  scope: DocumentScope,
  { sort, cursor, limit }: { sort: DocumentSort; cursor: PageCursor | null; limit: number },
): Promise<ListedDocument[]> {
  const { column } = SORT_KEYS[sort.field];
  const direction = sort.order === 'ascending' ? sql`ASC` : sql`DESC`;
  const ordering = sql`ORDER BY ${column} ${direction}, documents.date DESC, documents.id DESC`;
  const documents: ListedDocument[] = [];
  for (const segment of listSegments(sort, cursor)) {
    if (documents.length === limit) break;
    const rows = await selectRows<ListedDocument>(
      executor,
      // The subquery keeps the joins and the wide columns out of the sort.
      sql`SELECT ${toRawSql(SUMMARY_COLUMNS)}, ${column} AS sortValue
          FROM documents NOT INDEXED ${toRawSql(SUMMARY_JOINS)}
          WHERE documents.id IN (
            SELECT id FROM ${buildSource(scope, sort)} WHERE ${segment} AND ${buildCondition(scope)}
            ${ordering} LIMIT ${limit - documents.length})
          ${ordering}`,
    );
    documents.push(...rows);
  }
  return documents;
}

/** Counts the matches in each month from `firstMonth` to `lastMonth` of a date sort's column. */
export function countByMonth(
  executor: SqlExecutor,
  scope: DocumentScope,
  { sort, firstMonth, lastMonth }: { sort: DocumentSort; firstMonth: string; lastMonth: string },
) {
  const { column } = SORT_KEYS[sort.field];
  return selectRows<{ month: string; documentCount: number }>(
    executor,
    sql`SELECT substr(${column}, 1, 7) AS month, count(*) AS documentCount
        FROM ${buildSource(scope, sort)}
        WHERE ${column} BETWEEN ${`${firstMonth}-01`} AND ${`${lastMonth}-31`}
          AND ${buildCondition(scope)}
        GROUP BY month`,
  );
}

export function listMatchingIds(executor: SqlExecutor, scope: DocumentScope) {
  const { text, parameters } = sql`
    SELECT id FROM ${buildSource(scope)} WHERE ${buildCondition(scope)} ORDER BY id`;
  return selectIds(executor, text, parameters);
}

/** Documents that owe nothing, such as emails and self-invoices, have a null currency here. */
export function sumMatches(executor: SqlExecutor, scope: DocumentScope) {
  type Row = Omit<InvoiceSum, 'currency'> & { currency: string | null; documentCount: number };
  return selectRows<Row>(
    executor,
    sql`SELECT iif(payment_status IS NULL, NULL, currency) AS currency, direction,
          count(*) AS documentCount, coalesce(sum(total_cents), 0) AS totalCents,
          coalesce(sum(${buildOpenAmount(scope.filters, scope.today)}), 0) AS openCents
        FROM ${buildSource(scope)} WHERE ${buildCondition(scope)}
        GROUP BY 1, 2 ORDER BY 1, 2 DESC`,
  );
}
