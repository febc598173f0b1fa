import type { SqlExecutor } from '@/database/database';
import { normalizeText } from '@/lib/normalize-text';

import type { SearchWord } from './search.types';
import { selectRows, sql, toSqlList } from './sql-fragment';

/** A line, cut at the first space after 160 characters. No search word spans a space. */
const LINE_PATTERN = /\S.{0,160}\S*/g;

/** Adds a listed document to the index, or replaces its entry. */
export async function indexDocument(
  executor: SqlExecutor,
  documentId: number,
  texts: readonly string[],
): Promise<void> {
  // SQLite's string functions stop at a NUL.
  const lines = texts.join('\n').replaceAll('\0', ' ').match(LINE_PATTERN) ?? [];
  // REPLACE would skip the trigger that removes the previous text from search_index.
  await executor.run(
    `INSERT INTO search_texts (document_id, text) VALUES (?, ?)
     ON CONFLICT DO UPDATE SET text = excluded.text WHERE text <> excluded.text`,
    [documentId, normalizeText(lines.join('\n'))],
  );
  await executor.run('INSERT OR REPLACE INTO search_lines (document_id, lines) VALUES (?, ?)', [
    documentId,
    JSON.stringify(lines),
  ]);
}

/** Returns, for each document and each word in it, the first line that contains the word. */
export function listMatchingLines(
  executor: SqlExecutor,
  documentIds: readonly number[],
  words: readonly SearchWord[],
) {
  return selectRows<{ documentId: number; line: string }>(
    executor,
    // The number of line breaks before the word is the index of its line.
    sql`SELECT document_id AS documentId,
          lines ->> (length(prefix) - length(replace(prefix, char(10), ''))) AS line
        FROM (
          SELECT document_id, substr(text, 1, instr(text, word.value)) AS prefix
          FROM search_texts CROSS JOIN json_each(${JSON.stringify(words.map(({ text }) => text))}) AS word
          WHERE document_id IN ${toSqlList(documentIds)} AND instr(text, word.value))
        JOIN search_lines USING (document_id)`,
  );
}
