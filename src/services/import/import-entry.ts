import { MAX_FILE_SIZE } from '@/constants/limits';
import type { Bytes } from '@/lib/bytes';
import { ParseError } from '@/parsers/parse-error';

import { identifyFile } from './commit-documents';
import type { Container, HashedFile, ImportBatch, ImportEntry } from './import-batch';
import { importEmail, importZip } from './import-containers';
import { importEnvelope } from './import-envelope';
import { importInvoices } from './import-invoices';
import { importOtherFile, importSdiMessage } from './import-plain-files';
import { createFailure, createResult } from './import-results';
import type { ImportResult } from './import.types';
import { getMimeTypeOfName, PDF_MIME_TYPE } from './mime-types';
import { getReadFailureReason, readContent, type FileContent, type Nesting } from './read-content';

function assertSize(fileSize: number): void {
  if (fileSize > MAX_FILE_SIZE) {
    throw new ParseError(
      'file-too-large',
      `fileSize ${fileSize} exceeds MAX_FILE_SIZE ${MAX_FILE_SIZE}`,
    );
  }
}

async function readEntry(entry: ImportEntry): Promise<Bytes> {
  assertSize(entry.size ?? 0);
  const bytes = await entry.read(MAX_FILE_SIZE);
  assertSize(bytes.length);
  return bytes;
}

export async function importContent(
  batch: ImportBatch,
  file: HashedFile,
  content: FileContent,
  parent: Container | null,
): Promise<ImportResult> {
  const isSyncedAttachment =
    batch.mailOrigin !== null && parent?.format === 'email' && !parent.parent;
  switch (content.type) {
    case 'invoices':
      return importInvoices(batch, file, content, parent);
    case 'envelope':
      return importEnvelope(batch, file, content, parent);
    case 'sdi-message':
      return importSdiMessage(batch, file, content.message, parent);
    case 'email':
      return importEmail(batch, file, content, parent);
    case 'zip':
      return importZip(batch, file, content, parent);
    case 'pdf':
      return isSyncedAttachment
        ? createResult(file.name, 'unsupported', { reason: 'unsupported-type' })
        : importOtherFile(batch, file, PDF_MIME_TYPE, parent);
    case 'unsupported':
      return !parent || isSyncedAttachment
        ? createResult(file.name, 'unsupported', { reason: content.reason })
        : importOtherFile(batch, file, getMimeTypeOfName(file.name), parent);
    case 'unreadable': {
      const failure = createFailure(file.name, content.reason);
      if (!parent || parent.format === 'zip' || file.bytes.length === 0) return failure;
      // An email or an envelope keeps the file, so that the user can still open it in another app.
      const kept = await importOtherFile(batch, file, getMimeTypeOfName(file.name), parent);
      return { ...kept, status: failure.status, reason: failure.reason };
    }
  }
}

/** Runs one picked file, ZIP entry or attachment through the pipeline. It never throws. */
export async function importEntry(
  batch: ImportBatch,
  entry: ImportEntry,
  parent: Container | null,
  nesting: Nesting,
): Promise<ImportResult> {
  await batch.yieldWhenDue();
  if (batch.isStopped()) return createResult(entry.fileName, 'stopped');

  let bytes: Bytes;
  try {
    bytes = await readEntry(entry);
  } catch (error) {
    return createFailure(entry.fileName, getReadFailureReason(error));
  }
  const content = await readContent(bytes, nesting, batch.platform);
  try {
    const file = await identifyFile(batch, entry.fileName, bytes);
    return await importContent(batch, file, content, parent);
  } catch {
    return createFailure(entry.fileName, 'storage-failed');
  }
}
