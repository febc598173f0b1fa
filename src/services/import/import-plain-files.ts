import type { SqlExecutor } from '@/database/database';
import type { SdiMessage } from '@/parsers/sdi/sdi.types';

import {
  findChild,
  findDocumentByOriginal,
  insertDocument,
} from '../documents/document.repository';
import type { DocumentSource } from '../documents/document.types';
import { insertSdiMessage } from '../sdi/sdi.repository';
import { getMessageNameKey } from '../sdi/transmission-keys';
import { indexDocument } from '../search/search-index.repository';
import { commitDuplicates, commitFile } from './commit-documents';
import type { Container, HashedFile, ImportBatch } from './import-batch';
import { createResult } from './import-results';
import type { ImportResult } from './import.types';
import { MIME_TYPE_BY_FORMAT } from './mime-types';

interface PlainFile {
  format: 'file' | 'sdi-message';
  file: HashedFile;
  mimeType: string;
  parent: Container | null;
}

function findExisting(batch: ImportBatch, { file, format, parent }: PlainFile) {
  // An envelope keeps its own document for its content, so deleting another copy never empties it.
  return parent?.format === 'envelope' && format === 'file'
    ? findChild(batch.database, parent.documentId)
    : findDocumentByOriginal(batch.database, file.originalId, format);
}

async function importOnce(
  batch: ImportBatch,
  plainFile: PlainFile,
  insert: (transaction: SqlExecutor, source: DocumentSource) => Promise<number>,
): Promise<ImportResult> {
  const { file, format, parent } = plainFile;
  const existing = await findExisting(batch, plainFile);
  if (existing) {
    await commitDuplicates(batch, parent, [existing.id]);
    return createResult(file.name, 'duplicate', {
      format,
      documentIds: [existing.id],
      existingSince: existing.importedAt,
    });
  }
  const documentIds = [await commitFile(batch, plainFile, insert)];
  return createResult(file.name, 'imported', {
    format,
    documentIds,
    storedDocumentIds: documentIds,
  });
}

export function importOtherFile(
  batch: ImportBatch,
  file: HashedFile,
  mimeType: string,
  parent: Container | null,
): Promise<ImportResult> {
  return importOnce(
    batch,
    { format: 'file', file, mimeType, parent },
    async (transaction, source) => {
      // A signed file is one row in Documents: its envelope.
      const isListed = parent?.format !== 'envelope';
      const listing = { title: file.name, subtitle: '', date: parent?.emailDate ?? batch.today };
      const documentId = await insertDocument(transaction, {
        ...source,
        ...listing,
        format: 'file',
        isListed,
      });
      if (isListed) await indexDocument(transaction, documentId, [file.name]);
      return documentId;
    },
  );
}

export function importSdiMessage(
  batch: ImportBatch,
  file: HashedFile,
  message: SdiMessage,
  parent: Container | null,
): Promise<ImportResult> {
  const format = 'sdi-message';
  const mimeType = MIME_TYPE_BY_FORMAT[format];
  return importOnce(batch, { format, file, mimeType, parent }, async (transaction, source) => {
    const listing = { title: file.name, subtitle: '', date: message.date ?? batch.today };
    const documentId = await insertDocument(transaction, {
      ...source,
      ...listing,
      format,
      isListed: false,
    });
    await insertSdiMessage(transaction, documentId, message, getMessageNameKey(message, file.name));
    return documentId;
  });
}
