import type { SqlExecutor } from '@/database/database';
import { insertRow, JSON_LIST } from '@/database/sql';

export interface Original {
  id: number;
  hash: string;
  storageName: string;
  size: number;
}

export function findOriginalByHash(executor: SqlExecutor, hash: string) {
  return executor.getFirst<Original>(
    'SELECT id, hash, storage_name AS storageName, size FROM originals WHERE hash = ?',
    [hash],
  );
}

export function insertOriginal(executor: SqlExecutor, original: Omit<Original, 'id'>) {
  const { hash, storageName, size } = original;
  return insertRow(executor, 'originals', { hash, storage_name: storageName, size });
}

export async function listStorageNames(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getAll<{ name: string }>(
    'SELECT storage_name AS name FROM originals',
  );
  return rows.map(({ name }) => name);
}

/** Deletes those of `originalIds` that no document uses, and returns their storage names. */
export async function deleteUnusedOriginals(
  executor: SqlExecutor,
  originalIds: readonly number[],
): Promise<string[]> {
  const rows = await executor.getAll<{ name: string }>(
    `DELETE FROM originals
     WHERE id IN ${JSON_LIST} AND NOT EXISTS (SELECT 1 FROM documents WHERE original_id = originals.id)
     RETURNING storage_name AS name`,
    [JSON.stringify(originalIds)],
  );
  return rows.map(({ name }) => name);
}
