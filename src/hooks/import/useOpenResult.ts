import { useCallback } from 'react';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ImportResult } from '@/services/import/import.types';

import { useOpenDocument } from '../useOpenDocument';

/** Returns a function that opens what the row reports: a bad signature, a conflict or a document. */
export function useOpenResult(): (result: ImportResult) => void {
  const navigation = useAppNavigation();
  const openDocument = useOpenDocument();

  return useCallback(
    ({ format, reason, documentIds, storedDocumentIds, envelopeId, signatureStatus }) => {
      const [documentId] = documentIds;
      const copyId =
        reason === 'conflicting-copy' &&
        storedDocumentIds.find((id) => id !== envelopeId && !documentIds.includes(id));

      if (envelopeId !== null && signatureStatus === 'invalid') {
        // The invoice may keep an earlier valid envelope, so its own report would not show this one.
        navigation.navigate('SignatureReport', { documentId: envelopeId });
      } else if (copyId) {
        openDocument({ id: copyId, format: 'invoice-copy' });
      } else if (envelopeId !== null && documentIds.length > 1) {
        openDocument({ id: envelopeId, format: 'envelope' });
      } else if (documentId !== undefined && format) {
        openDocument({ id: documentId, format });
      }
    },
    [navigation, openDocument],
  );
}
