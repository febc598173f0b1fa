import type { SqlValue } from '@/platform/sqlite';

import type { SqlExecutor } from './database';

/** Follows `IN` and takes one parameter: `JSON.stringify(values)`. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** Inserts one row and returns its id. `table` and the keys of `row` are never user input. */
export async function insertRow(
  executor: SqlExecutor,
  table: string,
  row: Record<string, SqlValue>,
): Promise<number> {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  const { lastInsertId } = await executor.run(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})`,
    Object.values(row),
  );
  return lastInsertId;
}

/** Sets `values` on the row with this id. `table` and the keys of `values` are never user input. */
export async function updateRow(
  executor: SqlExecutor,
  table: string,
  id: number | string,
  values: Record<string, SqlValue>,
): Promise<void> {
  const assignments = Object.keys(values).map((column) => `${column} = ?`);
  await executor.run(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(values),
    id,
  ]);
}

/** Runs a query that selects one column named `id`. */
export async function selectIds(
  executor: SqlExecutor,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<number[]> {
  const rows = await executor.getAll<{ id: number }>(sql, parameters);
  return rows.map(({ id }) => id);
}
