import type { SqlExecutor } from '@/database/database';
import { insertRow, JSON_LIST, selectIds } from '@/database/sql';
import type { SdiMessage } from '@/parsers/sdi/sdi.types';

// Messages meet invoices at query time, so the order in which they arrive does not matter.
// A message names its invoice by file name or hash, or shares the SdI id of one that does.

export interface SdiHistoryEntry extends SdiMessage {
  documentId: number;
}

export async function insertSdiMessage(
  executor: SqlExecutor,
  documentId: number,
  message: SdiMessage,
  nameKey: string | null,
): Promise<void> {
  await insertRow(executor, 'sdi_messages', {
    document_id: documentId,
    sdi_id: message.sdiId,
    name_key: nameKey,
    hash_key: message.invoiceFileHash,
    message: JSON.stringify(message),
  });
}

export async function addTransmissionKeys(
  executor: SqlExecutor,
  invoiceId: number,
  keys: readonly string[],
): Promise<void> {
  await executor.run(
    'INSERT OR IGNORE INTO transmission_keys (invoice_id, key) SELECT ?, value FROM json_each(?)',
    [invoiceId, JSON.stringify(keys)],
  );
}

export async function findSdiMessage(executor: SqlExecutor, documentId: number) {
  const row = await executor.getFirst<{ message: string }>(
    'SELECT message FROM sdi_messages WHERE document_id = ?',
    [documentId],
  );
  return row && (JSON.parse(row.message) as SdiMessage);
}

/** Different files can have one name, so the name counts only while the hash matches no invoice. */
const EFFECTIVE_KEY = `iif(
  EXISTS (SELECT 1 FROM transmission_keys AS known WHERE known.key = named.hash_key),
  named.hash_key, named.name_key)`;

function listMessageIdsOfInvoices(executor: SqlExecutor, invoiceIds: readonly number[]) {
  return selectIds(
    executor,
    `WITH keys AS (SELECT key FROM transmission_keys WHERE invoice_id IN ${JSON_LIST}),
       matched AS (
         SELECT document_id, sdi_id FROM sdi_messages AS named
         WHERE (name_key IN keys OR hash_key IN keys) AND ${EFFECTIVE_KEY} IN keys)
     SELECT document_id AS id FROM matched
     UNION SELECT document_id FROM sdi_messages
       WHERE sdi_id IN (SELECT sdi_id FROM matched) AND name_key IS NULL`,
    [JSON.stringify(invoiceIds)],
  );
}

/** A subquery for the invoices of the `sdi_messages` row that is called `message`. */
export const INVOICE_IDS_OF_MESSAGE = `
  SELECT invoice_id AS id FROM sdi_messages AS named
  CROSS JOIN transmission_keys ON transmission_keys.key = ${EFFECTIVE_KEY}
  WHERE (named.document_id = message.document_id
     OR (named.sdi_id = message.sdi_id AND message.name_key IS NULL))`;

export function listInvoiceIdsOfMessage(executor: SqlExecutor, messageId: number) {
  return selectIds(
    executor,
    `SELECT invoices.document_id AS id FROM sdi_messages AS message
     CROSS JOIN invoices ON invoices.document_id IN (${INVOICE_IDS_OF_MESSAGE})
     WHERE message.document_id = ?`,
    [messageId],
  );
}

/** Returns the messages of `invoiceIds` that belong to no other invoice. */
export async function listExclusiveMessageIds(
  executor: SqlExecutor,
  invoiceIds: readonly number[],
) {
  const messageIds = await listMessageIdsOfInvoices(executor, invoiceIds);
  return selectIds(
    executor,
    `SELECT document_id AS id FROM sdi_messages AS message
     WHERE document_id IN ${JSON_LIST}
       AND NOT EXISTS (${INVOICE_IDS_OF_MESSAGE} AND invoice_id NOT IN ${JSON_LIST})`,
    [JSON.stringify(messageIds), JSON.stringify(invoiceIds)],
  );
}

/** Oldest first; a message without a date precedes the others. */
export async function listSdiHistory(
  executor: SqlExecutor,
  invoiceId: number,
): Promise<SdiHistoryEntry[]> {
  const messageIds = await listMessageIdsOfInvoices(executor, [invoiceId]);
  const rows = await executor.getAll<{ documentId: number; message: string }>(
    `SELECT document_id AS documentId, message FROM sdi_messages
     WHERE document_id IN ${JSON_LIST} ORDER BY message ->> 'date', document_id`,
    [JSON.stringify(messageIds)],
  );
  return rows.map(({ documentId, message }) => ({
    ...(JSON.parse(message) as SdiMessage),
    documentId,
  }));
}
