import type { SqlExecutor } from '@/database/database';
import { insertRow, JSON_LIST, selectIds, updateRow } from '@/database/sql';

import { toSortName } from './tag-rules';
import type { Tag, TagSummary, TagUsage } from './tag.types';

export function listTags(executor: SqlExecutor) {
  return executor.getAll<TagSummary>(
    `SELECT id, name, (SELECT count(*) FROM document_tags WHERE tag_id = id) AS documentCount
     FROM tags ORDER BY sort_name`,
  );
}

export function listDocumentTags(executor: SqlExecutor, documentId: number) {
  return executor.getAll<Tag>(
    `SELECT id, name FROM document_tags JOIN tags ON id = tag_id
     WHERE document_id = ? ORDER BY sort_name`,
    [documentId],
  );
}

/** Every tag: first those most used with the documents' counterparties, then the most used. */
export function listTagUsages(executor: SqlExecutor, documentIds: readonly number[]) {
  return executor.getAll<TagUsage>(
    `WITH selected AS MATERIALIZED (SELECT id, counterparty_id FROM documents WHERE id IN ${JSON_LIST}),
       related AS MATERIALIZED (
         SELECT id FROM documents WHERE counterparty_id IN (SELECT counterparty_id FROM selected))
     SELECT tags.id, name,
       count(*) FILTER (WHERE document_id IN (SELECT id FROM selected)) AS selectedCount
     FROM tags LEFT JOIN document_tags ON tag_id = tags.id
     GROUP BY tags.id
     ORDER BY count(*) FILTER (WHERE document_id IN related) DESC, count(document_id) DESC, sort_name`,
    [JSON.stringify(documentIds)],
  );
}

export async function findTagId(executor: SqlExecutor, name: string): Promise<number | null> {
  const [tagId] = await selectIds(executor, 'SELECT id FROM tags WHERE sort_name = ?', [
    toSortName(name),
  ]);
  return tagId ?? null;
}

export function insertTag(executor: SqlExecutor, name: string) {
  return insertRow(executor, 'tags', { name, sort_name: toSortName(name) });
}

export function updateTagName(executor: SqlExecutor, tagId: number, name: string) {
  return updateRow(executor, 'tags', tagId, { name, sort_name: toSortName(name) });
}

export async function deleteTag(executor: SqlExecutor, tagId: number) {
  await executor.run('DELETE FROM tags WHERE id = ?', [tagId]);
}

export async function deleteTagIfUnused(executor: SqlExecutor, tagId: number) {
  await executor.run(
    'DELETE FROM tags WHERE id = ? AND NOT EXISTS (SELECT 1 FROM document_tags WHERE tag_id = id)',
    [tagId],
  );
}

/** Returns the ids of the documents that gained the tag. Deleted documents and tags are skipped. */
export function linkTag(transaction: SqlExecutor, tagId: number, documentIds: readonly number[]) {
  return selectIds(
    transaction,
    `INSERT OR IGNORE INTO document_tags (document_id, tag_id)
     SELECT documents.id, tags.id FROM tags, documents
     WHERE tags.id = ? AND documents.id IN ${JSON_LIST}
     RETURNING document_id AS id`,
    [tagId, JSON.stringify(documentIds)],
  );
}

/** Returns the ids of the documents that lost the tag. */
export function unlinkTag(transaction: SqlExecutor, tagId: number, documentIds: readonly number[]) {
  return selectIds(
    transaction,
    `DELETE FROM document_tags WHERE tag_id = ? AND document_id IN ${JSON_LIST}
     RETURNING document_id AS id`,
    [tagId, JSON.stringify(documentIds)],
  );
}
