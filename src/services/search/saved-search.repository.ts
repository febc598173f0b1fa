import type { SqlExecutor } from '@/database/database';
import { insertRow, updateRow } from '@/database/sql';
import { normalizeText } from '@/lib/normalize-text';

import { defineSetting } from '../settings/settings.repository';
import type { RelativePeriod } from './filter-rules';
import type { DocumentQuery } from './search.types';

/** `period` replaces the date range on reading, so that "this month" follows the calendar. */
type StoredQuery = DocumentQuery & { period?: RelativePeriod };

/** Newest first. */
export const recentSearchesSetting = defineSetting<string[]>('recentSearches', []);

const toNameColumns = (name: string) => ({ name, sort_name: normalizeText(name) });

export async function listSavedSearches(executor: SqlExecutor) {
  const rows = await executor.getAll<{ id: number; name: string; query: string }>(
    'SELECT id, name, query FROM saved_searches ORDER BY sort_name',
  );
  return rows.map((row) => ({ ...row, query: JSON.parse(row.query) as StoredQuery }));
}

export function insertSavedSearch(executor: SqlExecutor, name: string, query: StoredQuery) {
  return insertRow(executor, 'saved_searches', {
    ...toNameColumns(name),
    query: JSON.stringify(query),
  });
}

export function updateSavedSearchName(executor: SqlExecutor, searchId: number, name: string) {
  return updateRow(executor, 'saved_searches', searchId, toNameColumns(name));
}

export async function deleteSavedSearch(executor: SqlExecutor, searchId: number): Promise<void> {
  await executor.run('DELETE FROM saved_searches WHERE id = ?', [searchId]);
}
