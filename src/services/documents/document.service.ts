import { findEmail } from '../emails/email.repository';
import { findSdiMessage } from '../sdi/sdi.repository';
import type { ServiceContext } from '../service-context';
import { listSignatureLayers } from '../signatures/signature.repository';
import { deleteWithDependents } from './delete-documents';
import { countListedDocuments, listIdsWithDependents } from './deletion.repository';
import { findDocument, listContainers, listContents, requireDocument } from './document.repository';

export type DocumentService = ReturnType<typeof createDocumentService>;

export function createDocumentService({ database, originalService }: ServiceContext) {
  return {
    getDocument: (documentId: number) => findDocument(database, documentId),

    getEmail: (documentId: number) => findEmail(database, documentId),

    getSdiMessage: (documentId: number) => findSdiMessage(database, documentId),

    /** Outermost first: the layers of the document's envelope, then its own. */
    getSignatureLayers: (documentId: number) => listSignatureLayers(database, documentId),

    listContents: (containerId: number) => listContents(database, containerId),

    listContainers: (documentId: number) => listContainers(database, documentId),

    /** Returns the file exactly as it was imported. */
    async readOriginal(documentId: number) {
      const { fileName, mimeType, storageName } = await requireDocument(database, documentId);
      return { fileName, mimeType, bytes: await originalService.readOriginal(storageName) };
    },

    /** Returns how many other rows of Documents a deletion of `documentIds` would remove. */
    async countDependents(documentIds: readonly number[]) {
      const requestedIds = new Set(documentIds);
      const deletedIds = await listIdsWithDependents(database, documentIds);
      const dependentIds = deletedIds.filter((id) => !requestedIds.has(id));
      return countListedDocuments(database, dependentIds);
    },

    deleteDocuments: (documentIds: readonly number[]) =>
      originalService.commitDeletion((transaction) =>
        deleteWithDependents(transaction, documentIds),
      ),
  };
}
