import type { SqlExecutor } from '@/database/database';
import { removeDuplicates } from '@/lib/arrays';
import { createBoundedCache } from '@/lib/bounded-cache';
import type { ParsedInvoice } from '@/parsers/fatturapa/fatturapa.types';
import { parseInvoices } from '@/parsers/fatturapa/parse-invoices';

import { insertDocument, requireDocument } from '../documents/document.repository';
import type { DocumentSource } from '../documents/document.types';
import { findCopyByOriginal, saveCopy } from '../invoices/invoice-copy.repository';
import { findInvoiceByIdentity } from '../invoices/invoice.repository';
import type { InvoiceBody } from '../invoices/invoice.types';
import { readStoredXml } from '../invoices/read-stored-body';
import { storeInvoice } from '../invoices/store-invoice';
import { addTransmissionKeys } from '../sdi/sdi.repository';
import { toNameKey } from '../sdi/transmission-keys';
import { assignBestEnvelope } from '../signatures/assign-envelope';
import { saveSignatureLayers } from '../signatures/signature.repository';
import { commitDuplicates, commitFile } from './commit-documents';
import type { Container, HashedFile, ImportBatch } from './import-batch';
import { createResult } from './import-results';
import type { ImportResult } from './import.types';
import { MIME_TYPE_BY_FORMAT } from './mime-types';
import type { InvoicesContent } from './read-content';

type BodyMatch =
  | { type: 'new' }
  | { type: 'conflict'; invoiceId: number }
  | { type: 'duplicate'; invoiceId: number; documentId: number };

interface BodyOutcome {
  type: BodyMatch['type'];
  invoiceId: number;
  storedDocumentId: number | null;
}

type StoredInvoicesCache = ReturnType<typeof createBoundedCache<Promise<ParsedInvoice[]>>>;

async function matchBody(
  batch: ImportBatch,
  file: HashedFile,
  body: InvoiceBody,
  getCachedInvoices: StoredInvoicesCache,
): Promise<BodyMatch> {
  const stored = await findInvoiceByIdentity(batch.database, body.invoice);
  if (!stored) return { type: 'new' };

  const { invoiceId } = stored;
  if (stored.originalId === file.originalId && stored.bodyIndex === body.bodyIndex) {
    return { type: 'duplicate', invoiceId, documentId: invoiceId };
  }
  const copy = await findCopyByOriginal(batch.database, file.originalId, body.bodyIndex);
  if (copy) return { type: 'duplicate', invoiceId, documentId: copy.documentId };

  const storedInvoices = await getCachedInvoices(String(stored.originalId), async () =>
    parseInvoices(await readStoredXml(batch, invoiceId)),
  );
  return JSON.stringify(storedInvoices[stored.bodyIndex]) === JSON.stringify(body.invoice)
    ? { type: 'duplicate', invoiceId, documentId: invoiceId }
    : { type: 'conflict', invoiceId };
}

async function storeCopy(
  transaction: SqlExecutor,
  invoiceId: number,
  { invoice, bodyIndex }: InvoiceBody,
  source: DocumentSource,
): Promise<number> {
  const documentId = await insertDocument(transaction, {
    ...source,
    format: 'invoice-copy',
    isListed: false,
    title: source.fileName,
    subtitle: invoice.number,
    date: invoice.date,
  });
  await saveCopy(transaction, { documentId, invoiceId, bodyIndex, isReviewed: false });
  return documentId;
}

async function importBody(
  batch: ImportBatch,
  file: HashedFile,
  { body, match }: { body: InvoiceBody; match: BodyMatch },
  { layers }: InvoicesContent,
  parent: Container | null,
): Promise<BodyOutcome> {
  const isInEnvelope = parent?.format === 'envelope';
  const transmittedFile = isInEnvelope ? parent.file : file;
  const transmissionKeys = [toNameKey(transmittedFile.name), transmittedFile.hash];

  if (match.type === 'duplicate') {
    await commitDuplicates(batch, parent, [match.documentId], async (transaction) => {
      await addTransmissionKeys(transaction, match.invoiceId, transmissionKeys);
      if (isInEnvelope) await assignBestEnvelope(transaction, match.documentId);
    });
    return { type: match.type, invoiceId: match.invoiceId, storedDocumentId: null };
  }

  const mimeType = MIME_TYPE_BY_FORMAT.invoice;
  return commitFile(batch, { file, mimeType, parent }, async (transaction, source) => {
    const documentId =
      match.type === 'new'
        ? await storeInvoice(transaction, body, source)
        : await storeCopy(transaction, match.invoiceId, body, source);
    const invoiceId = match.type === 'new' ? documentId : match.invoiceId;
    await addTransmissionKeys(transaction, invoiceId, transmissionKeys);
    if (layers.length > 0) {
      await saveSignatureLayers(transaction, documentId, layers);
      await assignBestEnvelope(transaction, documentId);
    }
    return { type: match.type, invoiceId, storedDocumentId: documentId };
  });
}

/** Each body commits alone; importing the file again adds the ones that are missing. */
export async function importInvoices(
  batch: ImportBatch,
  file: HashedFile,
  content: InvoicesContent,
  parent: Container | null,
): Promise<ImportResult> {
  const outcomes: BodyOutcome[] = [];
  // The bodies of a copy all compare with one stored file, which is then parsed once.
  const getCachedInvoices: StoredInvoicesCache = createBoundedCache(1);
  for (const body of content.bodies) {
    const match = await matchBody(batch, file, body, getCachedInvoices);
    outcomes.push(await importBody(batch, file, { body, match }, content, parent));
    await batch.yieldWhenDue();
  }

  const documentIds = removeDuplicates(outcomes.map(({ invoiceId }) => invoiceId));
  const isImported = outcomes.some(({ type }) => type === 'new');
  const existingId = isImported ? undefined : documentIds[0];
  return createResult(file.name, isImported ? 'imported' : 'duplicate', {
    reason: outcomes.some(({ type }) => type === 'conflict') ? 'conflicting-copy' : null,
    format: 'invoice',
    documentIds,
    storedDocumentIds: outcomes.flatMap(({ storedDocumentId }) => storedDocumentId ?? []),
    signatureStatus: content.layers[0]?.status ?? 'none',
    invoiceNumbers: content.bodies.map(({ invoice }) => invoice.number),
    existingSince: existingId
      ? (await requireDocument(batch.database, existingId)).importedAt
      : null,
  });
}
