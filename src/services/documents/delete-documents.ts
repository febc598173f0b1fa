import type { SqlExecutor } from '@/database/database';

import { listExclusiveMessageIds } from '../sdi/sdi.repository';
import { assignBestEnvelope } from '../signatures/assign-envelope';
import {
  deleteDocumentRows,
  listEmptyContainerIds,
  listEnvelopeAndZipIds,
  listIdsWithDependents,
  listSignedDocumentIds,
} from './deletion.repository';

/**
 * Deletes the documents with their contents and SdI messages, then the envelopes and ZIPs that
 * only they kept. Returns the ids of the released originals.
 */
export async function deleteWithDependents(
  transaction: SqlExecutor,
  documentIds: readonly number[],
): Promise<number[]> {
  if (documentIds.length === 0) return [];

  const dependentIds = await listIdsWithDependents(transaction, documentIds);
  const deletedIds = dependentIds.concat(await listExclusiveMessageIds(transaction, dependentIds));
  const containerIds = await listEnvelopeAndZipIds(transaction, deletedIds);
  const signedIds = await listSignedDocumentIds(transaction, deletedIds);

  const originalIds = await deleteDocumentRows(transaction, deletedIds);

  const deletedIdSet = new Set(deletedIds);
  for (const documentId of signedIds.filter((id) => !deletedIdSet.has(id))) {
    await assignBestEnvelope(transaction, documentId);
  }
  const emptyContainerIds = await listEmptyContainerIds(transaction, containerIds);
  return originalIds.concat(await deleteWithDependents(transaction, emptyContainerIds));
}
