import type { SqlExecutor } from '@/database/database';
import { normalizeText } from '@/lib/normalize-text';

/** Adds a listed document to the index, or replaces its entry. */
export async function indexDocument(
  executor: SqlExecutor,
  documentId: number,
  texts: readonly string[],
): Promise<void> {
  await executor.run('INSERT OR REPLACE INTO search_index (rowid, text) VALUES (?, ?)', [
    documentId,
    normalizeText(texts.join('\n')),
  ]);
}
