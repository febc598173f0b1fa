import type { SqlExecutor } from '@/database/database';

import { listMessageIdsOfInvoices, listMessageIdsWithoutInvoice } from '../sdi/sdi.repository';
import { assignBestEnvelope } from '../signatures/assign-envelope';
import {
  deleteDocumentRows,
  listChildSdiMessageIds,
  listContainerIdsWithoutDocuments,
  listIdsWithDependents,
  listSignedDocumentIds,
  listUnlistedContainerIds,
} from './deletion.repository';

/** A container stays while it holds a document, or an SdI message that an invoice still shows. */
async function listEmptyContainerIds(transaction: SqlExecutor, containerIds: readonly number[]) {
  const emptyIds: number[] = [];
  for (const containerId of await listContainerIdsWithoutDocuments(transaction, containerIds)) {
    const messageIds = await listChildSdiMessageIds(transaction, containerId);
    const unusedMessageIds = await listMessageIdsWithoutInvoice(transaction, messageIds);
    if (unusedMessageIds.length === messageIds.length) emptyIds.push(containerId);
  }
  return emptyIds;
}

/**
 * Deletes the documents with their contents, then the SdI messages and the envelopes and ZIPs that
 * only they kept. Returns the ids of the released originals.
 */
export async function deleteWithDependents(
  transaction: SqlExecutor,
  documentIds: readonly number[],
): Promise<number[]> {
  if (documentIds.length === 0) return [];

  const deletedIds = await listIdsWithDependents(transaction, documentIds);
  const messageIds = await listMessageIdsOfInvoices(transaction, deletedIds);
  const containerIds = await listUnlistedContainerIds(transaction, deletedIds);
  const signedIds = await listSignedDocumentIds(transaction, deletedIds);

  const originalIds = await deleteDocumentRows(transaction, deletedIds);

  const deletedIdSet = new Set(deletedIds);
  for (const documentId of signedIds.filter((id) => !deletedIdSet.has(id))) {
    await assignBestEnvelope(transaction, documentId);
  }
  const unusedMessageIds = await listMessageIdsWithoutInvoice(transaction, messageIds);
  const messageOriginalIds = await deleteWithDependents(transaction, unusedMessageIds);
  const emptyContainerIds = await listEmptyContainerIds(transaction, containerIds);
  const containerOriginalIds = await deleteWithDependents(transaction, emptyContainerIds);
  return originalIds.concat(messageOriginalIds, containerOriginalIds);
}
