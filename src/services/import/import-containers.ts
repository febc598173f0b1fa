import type { SqlExecutor } from '@/database/database';
import {
  MAX_ENTRIES_PER_BATCH,
  MAX_EXPANDED_SIZE_PER_BATCH,
  MAX_FILE_SIZE,
} from '@/constants/limits';
import { toIsoDate } from '@/lib/dates';
import type { EmailMessage, ParsedEmail } from '@/parsers/email/email.types';
import type { ZipEntry } from '@/parsers/zip/zip.types';

import { insertDocument } from '../documents/document.repository';
import type { DocumentSource } from '../documents/document.types';
import { insertEmail } from '../emails/email.repository';
import { indexDocument } from '../search/search-index.repository';
import { listEmailTexts } from '../search/searchable-text';
import { commitContainer } from './commit-documents';
import type { Container, HashedFile, ImportBatch } from './import-batch';
import { createFailure, createResult } from './import-results';
import type { ImportReason, ImportResult, ImportStatus } from './import.types';
import { describeContainer, openContainer } from './open-container';
import type { Nesting } from './read-content';

/** A container takes the first of these statuses that one of its entries has. */
const STATUS_PRECEDENCE: ImportStatus[] = ['stopped', 'imported', 'duplicate', 'failed'];

function combineStatuses(statuses: readonly ImportStatus[]): ImportStatus {
  return STATUS_PRECEDENCE.find((status) => statuses.includes(status)) ?? 'unsupported';
}

/** Charges the entries to the batch's limits, or returns the limit that they would exceed. */
function reserveEntries(batch: ImportBatch, entries: readonly ZipEntry[]): ImportReason | null {
  // An entry past MAX_FILE_SIZE fails alone and is never inflated.
  const size = entries.reduce(
    (sum, entry) => sum + (entry.size > MAX_FILE_SIZE ? 0 : entry.size),
    0,
  );
  if (batch.entryCount + entries.length > MAX_ENTRIES_PER_BATCH) return 'too-many-entries';
  if (batch.expandedSize + size > MAX_EXPANDED_SIZE_PER_BATCH) return 'batch-too-large';
  batch.entryCount += entries.length;
  batch.expandedSize += size;
  return null;
}

async function importEntries(
  batch: ImportBatch,
  container: Container,
  entries: readonly ZipEntry[],
  nesting: Nesting,
): Promise<ImportResult[]> {
  batch.onEntriesFound(entries.length);
  const results: ImportResult[] = [];
  for (const entry of entries) {
    const result = await batch.importEntry(entry, container, nesting);
    results.push(result);
    batch.onEntryFinished(result);
  }
  return results;
}

export async function importZip(
  batch: ImportBatch,
  file: HashedFile,
  zip: { entries: ZipEntry[]; innerNesting: Nesting },
  parent: Container | null,
): Promise<ImportResult> {
  const exceededLimit = reserveEntries(batch, zip.entries);
  if (exceededLimit) return createFailure(file.name, exceededLimit);

  const listing = { title: file.name, subtitle: '', date: batch.today };
  const opened = await openContainer(batch, {
    format: 'zip',
    file,
    parent,
    signatureStatus: 'none',
    emailDate: parent?.emailDate,
    insert: (transaction, source) =>
      insertDocument(transaction, { ...source, ...listing, format: 'zip', isListed: false }),
  });
  const entries = await importEntries(batch, opened.container, zip.entries, zip.innerNesting);

  const status = combineStatuses(entries.map((entry) => entry.status));
  const reason = status === 'failed' ? (entries[0]?.reason ?? null) : null;
  return createResult(file.name, status, { ...describeContainer(opened), reason, entries });
}

function getEmailDate(batch: ImportBatch, { sentAt }: EmailMessage) {
  return sentAt ? toIsoDate(new Date(sentAt)) : batch.today;
}

async function insertMessage(
  batch: ImportBatch,
  transaction: SqlExecutor,
  source: DocumentSource,
  message: EmailMessage,
): Promise<number> {
  const documentId = await insertDocument(transaction, {
    ...source,
    format: 'email',
    isListed: true,
    title: message.fromName ?? (message.fromAddress || source.fileName),
    subtitle: message.subject,
    date: getEmailDate(batch, message),
  });
  await insertEmail(transaction, documentId, message, batch.mailOrigin);
  await indexDocument(transaction, documentId, listEmailTexts(message, source.fileName));
  return documentId;
}

export async function importEmail(
  batch: ImportBatch,
  file: HashedFile,
  { email, innerNesting }: { email: ParsedEmail; innerNesting: Nesting },
  parent: Container | null,
): Promise<ImportResult> {
  const attachments = email.attachments.map(({ fileName, bytes }) => ({
    fileName,
    size: bytes.length,
    read: () => Promise.resolve(bytes),
  }));
  const exceededLimit = reserveEntries(batch, attachments);
  if (exceededLimit) return createFailure(file.name, exceededLimit);

  const opened = await openContainer(batch, {
    format: 'email',
    file,
    parent,
    signatureStatus: 'none',
    emailDate: getEmailDate(batch, email.message),
    insert: (transaction, source) => insertMessage(batch, transaction, source, email.message),
  });
  const entries = await importEntries(batch, opened.container, attachments, innerNesting);

  const isMailboxMessage = batch.mailOrigin !== null && parent === null;
  if (isMailboxMessage && entries.every(({ status }) => status === 'unsupported')) {
    return createResult(file.name, 'unsupported', { reason: 'unsupported-type', entries });
  }
  await commitContainer(batch, opened.container);
  const ownStatus = opened.existingSince === null ? 'imported' : 'duplicate';
  const status = combineStatuses([ownStatus, ...entries.map((entry) => entry.status)]);
  return createResult(file.name, status, { ...describeContainer(opened), entries });
}
