import type { SqlExecutor } from '@/database/database';
import type { Bytes } from '@/lib/bytes';

import { linkDocuments } from '../documents/document.repository';
import type { DocumentSource } from '../documents/document.types';
import { findOriginalByHash, insertOriginal } from '../originals/original.repository';
import { hashFile } from './hash-file';
import type { Container, HashedFile, ImportBatch } from './import-batch';
import { MIME_TYPE_BY_FORMAT } from './mime-types';

/** Hashes the file and finds its stored original, which it repairs when that is unreadable. */
export async function identifyFile(
  batch: ImportBatch,
  name: string,
  bytes: Bytes,
): Promise<HashedFile> {
  const hash = await hashFile(batch.platform.cryptography.subtle, bytes);
  const original = await findOriginalByHash(batch.database, hash);
  if (original) await batch.originalService.repairOriginal(original.storageName, bytes);
  return { name, bytes, hash, originalId: original?.id ?? null };
}

/** Outermost first. */
function listUnstoredContainers(container: Container | null): Container[] {
  if (!container || container.documentId !== null) return [];
  return [...listUnstoredContainers(container.parent), container];
}

function buildSource(
  batch: ImportBatch,
  file: HashedFile,
  mimeType: string,
  parent: Container | null,
): DocumentSource {
  if (file.originalId === null) throw new Error('file.originalId is null');
  const parentId = parent?.documentId ?? null;
  return {
    originalId: file.originalId,
    fileName: file.name,
    mimeType,
    importedAt: batch.importedAt,
    parentId,
    envelopeId: parent?.format === 'envelope' ? parentId : null,
    signatureStatus: parent?.signatureStatus ?? 'none',
  };
}

/** Stores `files` and the containers that are not stored yet, and runs `work`, all or nothing. */
async function commitInContainer<Result>(
  batch: ImportBatch,
  container: Container | null,
  files: HashedFile[],
  work: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  const newContainers = listUnstoredContainers(container);
  const newFiles = [...newContainers.map(({ file }) => file), ...files].filter(
    ({ originalId }) => originalId === null,
  );
  try {
    return await batch.originalService.commitWithFiles(
      newFiles,
      async (transaction, storedFiles) => {
        for (const { file, storageName } of storedFiles) {
          const original = { hash: file.hash, storageName, size: file.bytes.length };
          file.originalId = await insertOriginal(transaction, original);
        }
        for (const newContainer of newContainers) {
          const { file, format, parent } = newContainer;
          const source = buildSource(batch, file, MIME_TYPE_BY_FORMAT[format], parent);
          newContainer.documentId = await newContainer.insert(transaction, source);
        }
        return work(transaction);
      },
    );
  } catch (error) {
    // The rollback has undone these rows, so the next entry must store its containers again.
    newFiles.forEach((file) => (file.originalId = null));
    newContainers.forEach((newContainer) => (newContainer.documentId = null));
    throw error;
  }
}

/** Stores `file` inside `parent`; `work` inserts its documents. */
export function commitFile<Result>(
  batch: ImportBatch,
  { file, mimeType, parent }: { file: HashedFile; mimeType: string; parent: Container | null },
  work: (transaction: SqlExecutor, source: DocumentSource) => Promise<Result>,
): Promise<Result> {
  return commitInContainer(batch, parent, [file], (transaction) =>
    work(transaction, buildSource(batch, file, mimeType, parent)),
  );
}

/** Stores the container if nothing inside it has, and returns its id. */
export async function commitContainer(batch: ImportBatch, container: Container): Promise<number> {
  if (container.documentId === null) await commitInContainer(batch, container, [], async () => {});
  if (container.documentId === null) throw new Error('container.documentId is null after commit');
  return container.documentId;
}

/** A ZIP is not kept for its duplicates; an email or an envelope shows everything it holds. */
function findLinkingContainer(container: Container | null): Container | null {
  return container?.format === 'zip' ? findLinkingContainer(container.parent) : container;
}

/** Records that `parent` holds another copy of documents that are already stored. */
export async function commitDuplicates(
  batch: ImportBatch,
  parent: Container | null,
  documentIds: readonly number[],
  work?: (transaction: SqlExecutor) => Promise<void>,
): Promise<void> {
  const container = findLinkingContainer(parent);
  if (!container && !work) return;
  await commitInContainer(batch, container, [], async (transaction) => {
    if (container?.documentId) {
      const containerId = container.documentId;
      const holderId = parent?.documentId ?? containerId;
      await linkDocuments(transaction, { containerId, holderId }, documentIds);
    }
    await work?.(transaction);
  });
}
