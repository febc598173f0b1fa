import type { SqlExecutor } from '@/database/database';
import { insertRow, JSON_LIST, updateRow } from '@/database/sql';
import { normalizeText } from '@/lib/normalize-text';

import type {
  DocumentFormat,
  DocumentKind,
  DocumentListing,
  DocumentSource,
  DocumentSummary,
  NewDocument,
  SignatureStatus,
  StoredDocument,
} from './document.types';

const KIND_BY_FORMAT: Record<DocumentFormat, DocumentKind> = {
  invoice: 'invoice',
  envelope: 'signed',
  email: 'email',
  zip: 'other',
  'sdi-message': 'other',
  'invoice-copy': 'other',
  file: 'other',
};

/** Selects a `DocumentSummary` from `documents` followed by `SUMMARY_JOINS`. */
export const SUMMARY_COLUMNS = `
  documents.id, kind, format, file_name AS fileName, mime_type AS mimeType, title, subtitle,
  documents.date, signature_status AS signatureStatus, direction, counterparty_id AS counterpartyId,
  document_type AS documentType, balance, currency, total_cents AS totalCents,
  payment_status AS paymentStatus, open_cents AS openCents, due_date AS dueDate, pec_type AS pecType`;

export const SUMMARY_JOINS = `
  LEFT JOIN invoices ON invoices.document_id = documents.id
  LEFT JOIN emails ON emails.document_id = documents.id`;

function toSourceColumns(source: DocumentSource) {
  return {
    original_id: source.originalId,
    file_name: source.fileName,
    mime_type: source.mimeType,
    imported_at: source.importedAt,
    parent_id: source.parentId,
    envelope_id: source.envelopeId,
    signature_status: source.signatureStatus,
  };
}

function toListingColumns(listing: DocumentListing) {
  return {
    title: listing.title,
    sort_title: normalizeText(listing.title),
    subtitle: listing.subtitle,
    date: listing.date,
    direction: listing.direction ?? 'unknown',
    counterparty_id: listing.counterpartyId ?? null,
    currency: listing.currency ?? null,
    total_cents: listing.totalCents ?? null,
    payment_status: listing.paymentStatus ?? null,
    open_cents: listing.openCents ?? 0,
    due_date: listing.dueDate ?? null,
  };
}

export function insertDocument(executor: SqlExecutor, document: NewDocument): Promise<number> {
  return insertRow(executor, 'documents', {
    kind: KIND_BY_FORMAT[document.format],
    format: document.format,
    is_listed: Number(document.isListed),
    ...toSourceColumns(document),
    ...toListingColumns(document),
  });
}

export function updateSource(executor: SqlExecutor, documentId: number, source: DocumentSource) {
  return updateRow(executor, 'documents', documentId, toSourceColumns(source));
}

export function updateListing(executor: SqlExecutor, documentId: number, listing: DocumentListing) {
  return updateRow(executor, 'documents', documentId, toListingColumns(listing));
}

export function updateEnvelope(
  executor: SqlExecutor,
  documentId: number,
  envelopeId: number | null,
  signatureStatus: SignatureStatus,
) {
  return updateRow(executor, 'documents', documentId, {
    envelope_id: envelopeId,
    signature_status: signatureStatus,
  });
}

/** Returns the documents that exist, in the order of `documentIds`. */
export function listDocuments(executor: SqlExecutor, documentIds: readonly number[]) {
  return executor.getAll<StoredDocument>(
    `SELECT ${SUMMARY_COLUMNS}, imported_at AS importedAt, parent_id AS parentId,
       envelope_id AS envelopeId, original_id AS originalId, storage_name AS storageName,
       hash AS fileHash, size AS fileSize
     FROM json_each(?) AS requested
     CROSS JOIN documents ON documents.id = requested.value
     JOIN originals ON originals.id = original_id ${SUMMARY_JOINS}
     ORDER BY requested.key`,
    [JSON.stringify(documentIds)],
  );
}

export async function findDocument(executor: SqlExecutor, documentId: number) {
  const [document] = await listDocuments(executor, [documentId]);
  return document ?? null;
}

export async function isDocumentListed(executor: SqlExecutor, documentId: number) {
  const sql = 'SELECT 1 FROM documents WHERE id = ? AND is_listed';
  return (await executor.getFirst(sql, [documentId])) !== null;
}

/** For a document that a foreign key or the caller guarantees. */
export async function requireDocument(executor: SqlExecutor, documentId: number) {
  const document = await findDocument(executor, documentId);
  if (!document) throw new Error(`documentId ${documentId} does not exist`);
  return document;
}

type ExistingDocument = Pick<StoredDocument, 'id' | 'importedAt' | 'signatureStatus'>;

const SELECT_EXISTING =
  'SELECT id, imported_at AS importedAt, signature_status AS signatureStatus FROM documents';

export async function findDocumentByOriginal(
  executor: SqlExecutor,
  originalId: number | null,
  format: DocumentFormat,
) {
  if (originalId === null) return null;
  return executor.getFirst<ExistingDocument>(
    `${SELECT_EXISTING} WHERE original_id = ? AND format = ? ORDER BY id LIMIT 1`,
    [originalId, format],
  );
}

export function findChild(executor: SqlExecutor, parentId: number | null) {
  return executor.getFirst<ExistingDocument>(`${SELECT_EXISTING} WHERE parent_id = ? LIMIT 1`, [
    parentId,
  ]);
}

/**
 * Records that the container holds another copy of each document, found in `holderId`: the
 * container itself or a ZIP inside it. A child of either needs no link.
 */
export async function linkDocuments(
  executor: SqlExecutor,
  { containerId, holderId }: { containerId: number; holderId: number },
  documentIds: readonly number[],
): Promise<void> {
  await executor.run(
    `INSERT OR IGNORE INTO document_links (container_id, document_id)
     SELECT ?, id FROM documents WHERE id IN ${JSON_LIST} AND parent_id IS NOT ? AND parent_id IS NOT ?`,
    [containerId, JSON.stringify(documentIds), containerId, holderId],
  );
}

/** Gives each of two documents the links of the other. */
export async function swapLinks(executor: SqlExecutor, firstId: number, secondId: number) {
  const links = await executor.getAll<{ containerId: number; documentId: number }>(
    `DELETE FROM document_links WHERE document_id IN (?, ?)
     RETURNING container_id AS containerId, document_id AS documentId`,
    [firstId, secondId],
  );
  for (const { containerId, documentId } of links) {
    await insertRow(executor, 'document_links', {
      container_id: containerId,
      document_id: documentId === firstId ? secondId : firstId,
    });
  }
}

/** Returns what a container holds: its children and the documents it links to. */
export function listContents(executor: SqlExecutor, containerId: number) {
  return executor.getAll<DocumentSummary>(
    `SELECT ${SUMMARY_COLUMNS} FROM documents ${SUMMARY_JOINS}
     WHERE documents.id IN (
       SELECT id FROM documents WHERE parent_id = ?
       UNION SELECT document_id FROM document_links WHERE container_id = ?)
     ORDER BY documents.id`,
    [containerId, containerId],
  );
}

/**
 * Returns the first `limit` contents as the user sees them, SdI messages last: an envelope without
 * a row of its own is replaced by what it signs. Each row carries the count of all of them.
 */
export function listVisibleContents(executor: SqlExecutor, containerId: number, limit: number) {
  return executor.getAll<DocumentSummary & { contentCount: number }>(
    `WITH direct (id) AS (
         SELECT id FROM documents WHERE parent_id = ?
         UNION SELECT document_id FROM document_links WHERE container_id = ?),
       envelopes (id) AS (
         SELECT id FROM direct CROSS JOIN documents USING (id)
         WHERE format = 'envelope' AND NOT is_listed),
       visible (id) AS (
         SELECT id FROM direct WHERE id NOT IN envelopes
         UNION SELECT id FROM documents WHERE parent_id IN envelopes
         UNION SELECT document_id FROM document_links WHERE container_id IN envelopes)
     SELECT ${SUMMARY_COLUMNS}, (SELECT count(*) FROM visible) AS contentCount
     FROM visible CROSS JOIN documents ON documents.id = visible.id ${SUMMARY_JOINS}
     ORDER BY format = 'sdi-message', documents.id LIMIT CAST(? AS INTEGER)`,
    [containerId, containerId, limit],
  );
}

/** Returns every container that holds the document, directly or not, nearest first. */
export function listContainers(executor: SqlExecutor, documentId: number) {
  return executor.getAll<DocumentSummary>(
    `WITH RECURSIVE holders (id, distance) AS (
       SELECT ?, 0
       UNION SELECT parent_id, distance + 1 FROM documents JOIN holders USING (id)
       UNION SELECT container_id, distance + 1 FROM document_links JOIN holders ON id = document_id)
     SELECT ${SUMMARY_COLUMNS}
     FROM (SELECT id, min(distance) AS distance FROM holders WHERE distance > 0 GROUP BY id) AS holder
     CROSS JOIN documents ON documents.id = holder.id ${SUMMARY_JOINS}
     ORDER BY distance, documents.id`,
    [documentId],
  );
}
