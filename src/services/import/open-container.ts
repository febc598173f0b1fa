import { findDocumentByOriginal } from '../documents/document.repository';
import { commitDuplicates } from './commit-documents';
import type { Container, ImportBatch } from './import-batch';
import type { ImportResult } from './import.types';

export interface OpenContainer {
  container: Container;
  /** Null when this import is the first to see the container. */
  existingSince: ImportResult['existingSince'];
}

/** Reuses the stored container with the same bytes, so that importing it again restores what is missing. */
export async function openContainer(
  batch: ImportBatch,
  draft: Omit<Container, 'documentId'>,
): Promise<OpenContainer> {
  const existing = await findDocumentByOriginal(
    batch.database,
    draft.file.originalId,
    draft.format,
  );
  if (!existing) return { container: { ...draft, documentId: null }, existingSince: null };

  await commitDuplicates(batch, draft.parent, [existing.id]);
  const signatureStatus = draft.format === 'envelope' ? existing.signatureStatus : 'none';
  return {
    container: { ...draft, documentId: existing.id, signatureStatus },
    existingSince: existing.importedAt,
  };
}

/** The part of a result that describes the container's own document. */
export function describeContainer({ container, existingSince }: OpenContainer) {
  const documentIds = container.documentId === null ? [] : [container.documentId];
  return {
    format: container.format,
    documentIds,
    storedDocumentIds: existingSince === null ? documentIds : [],
    existingSince,
  };
}
