import type { SqlExecutor } from '@/database/database';
import { JSON_LIST, selectIds } from '@/database/sql';

import { INVOICE_IDS_OF_MESSAGE } from '../sdi/sdi.repository';

/** Returns the documents with everything they contain and the conflicting copies of each invoice. */
export function listIdsWithDependents(executor: SqlExecutor, documentIds: readonly number[]) {
  return selectIds(
    executor,
    `WITH RECURSIVE dependents (id) AS (
       SELECT id FROM documents WHERE id IN ${JSON_LIST}
       UNION SELECT documents.id FROM dependents JOIN documents ON parent_id = dependents.id
       UNION SELECT document_id FROM dependents JOIN invoice_copies ON invoice_id = dependents.id)
     SELECT id FROM dependents`,
    [JSON.stringify(documentIds)],
  );
}

export interface DeletionCounts {
  /** Other rows of Documents. */
  dependentCount: number;
  copyCount: number;
  /** Includes the requested ones. */
  invoiceCount: number;
  deadlineCount: number;
}

/** Counts what the user would lose with `deletedIds`, besides the `requestedIds` among them. */
export async function countDeletedItems(
  executor: SqlExecutor,
  deletedIds: readonly number[],
  requestedIds: readonly number[],
): Promise<DeletionCounts> {
  const counts = await executor.getFirst<DeletionCounts>(
    `WITH deleted AS (
         SELECT id, format, is_listed, id IN ${JSON_LIST} AS is_requested
         FROM documents WHERE id IN ${JSON_LIST})
     SELECT count(*) FILTER (WHERE is_listed AND NOT is_requested) AS dependentCount,
       count(*) FILTER (WHERE format = 'invoice-copy' AND NOT is_requested) AS copyCount,
       count(*) FILTER (WHERE format = 'invoice') AS invoiceCount,
       (SELECT count(*) FROM deadlines WHERE invoice_id IN (SELECT id FROM deleted)) AS deadlineCount
     FROM deleted`,
    [JSON.stringify(requestedIds), JSON.stringify(deletedIds)],
  );
  if (!counts) throw new Error('countDeletedItems returned no row');
  return counts;
}

/** Returns the envelopes and ZIPs that directly hold any of the documents. */
export function listEnvelopeAndZipIds(executor: SqlExecutor, documentIds: readonly number[]) {
  const idsJson = JSON.stringify(documentIds);
  return selectIds(
    executor,
    `SELECT id FROM documents WHERE format IN ('envelope', 'zip') AND id IN (
       SELECT parent_id FROM documents WHERE id IN ${JSON_LIST}
       UNION SELECT container_id FROM document_links WHERE document_id IN ${JSON_LIST})`,
    [idsJson, idsJson],
  );
}

/** Returns those of `containerIds` that hold, at any depth, only SdI messages without an invoice. */
export function listEmptyContainerIds(executor: SqlExecutor, containerIds: readonly number[]) {
  return selectIds(
    executor,
    `SELECT id FROM documents AS container WHERE id IN ${JSON_LIST} AND NOT EXISTS (
       WITH RECURSIVE contents (id) AS (
         SELECT container.id
         UNION SELECT documents.id FROM contents CROSS JOIN documents ON parent_id = contents.id
         UNION SELECT document_id FROM contents CROSS JOIN document_links ON container_id = contents.id)
       SELECT 1 FROM contents CROSS JOIN documents USING (id)
       LEFT JOIN sdi_messages AS message ON message.document_id = contents.id
       WHERE contents.id <> container.id AND (
         is_listed OR format IN ('invoice-copy', 'file') OR EXISTS (${INVOICE_IDS_OF_MESSAGE})))`,
    [JSON.stringify(containerIds)],
  );
}

/** Returns the documents that any of the envelopes signs. */
export function listSignedDocumentIds(executor: SqlExecutor, envelopeIds: readonly number[]) {
  return selectIds(executor, `SELECT id FROM documents WHERE envelope_id IN ${JSON_LIST}`, [
    JSON.stringify(envelopeIds),
  ]);
}

/** Deletes the documents and returns the ids of their originals. */
export async function deleteDocumentRows(executor: SqlExecutor, documentIds: readonly number[]) {
  const idsJson = JSON.stringify(documentIds);
  // RETURNING would omit the rows that a cascade reaches first.
  const originalIds = await selectIds(
    executor,
    `SELECT original_id AS id FROM documents WHERE id IN ${JSON_LIST}`,
    [idsJson],
  );
  await executor.run(`DELETE FROM documents WHERE id IN ${JSON_LIST}`, [idsJson]);
  return originalIds;
}
