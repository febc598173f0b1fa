import { findEmail } from '../emails/email.repository';
import { findSdiMessage, listInvoiceIdsOfMessage } from '../sdi/sdi.repository';
import type { ServiceContext } from '../service-context';
import { listSignatureLayers } from '../signatures/signature.repository';
import { deleteWithDependents } from './delete-documents';
import { countDeletedItems, listIdsWithDependents } from './deletion.repository';
import {
  findDocument,
  isDocumentListed,
  listContainers,
  listDocuments,
  listVisibleContents,
  requireDocument,
} from './document.repository';

export type DocumentService = ReturnType<typeof createDocumentService>;

export function createDocumentService({ database, originalService }: ServiceContext) {
  return {
    getDocument: (documentId: number) => findDocument(database, documentId),

    /** Tells whether the document has a row of its own in Documents. */
    isListed: (documentId: number) => isDocumentListed(database, documentId),

    getEmail: (documentId: number) => findEmail(database, documentId),

    getSdiMessage: (documentId: number) => findSdiMessage(database, documentId),

    /** Outermost first: the layers of the document's envelope, then its own. */
    getSignatureLayers: (documentId: number) => listSignatureLayers(database, documentId),

    async listInvoicesOfMessage(messageId: number) {
      return listDocuments(database, await listInvoiceIdsOfMessage(database, messageId));
    },

    /** Returns the first `limit` documents inside a container, and how many there are in all. */
    async listContents(containerId: number, limit = Number.MAX_SAFE_INTEGER) {
      const documents = await listVisibleContents(database, containerId, limit);
      return { documents, totalCount: documents[0]?.contentCount ?? 0 };
    },

    listContainers: (documentId: number) => listContainers(database, documentId),

    /** Returns the file exactly as it was imported. */
    async readOriginal(documentId: number) {
      const { fileName, mimeType, storageName } = await requireDocument(database, documentId);
      return { fileName, mimeType, bytes: await originalService.readOriginal(storageName) };
    },

    /** Counts what goes with `documentIds` when they are deleted. */
    async previewDeletion(documentIds: readonly number[]) {
      const deletedIds = await listIdsWithDependents(database, documentIds);
      return countDeletedItems(database, deletedIds, documentIds);
    },

    deleteDocuments: (documentIds: readonly number[]) =>
      originalService.commitDeletion((transaction) =>
        deleteWithDependents(transaction, documentIds),
      ),
  };
}
