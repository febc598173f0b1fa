import { StackActions } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { DocumentSummary } from '@/services/documents/document.types';

type DocumentReference = Pick<DocumentSummary, 'id' | 'format'>;

/** Returns the route name and parameters of the screen that shows the document. */
export function getDocumentRoute({ id, format }: DocumentReference) {
  if (format === 'invoice') return ['InvoiceDetail', { documentId: id }] as const;
  if (format === 'invoice-copy') return ['InvoiceComparison', { copyId: id }] as const;
  return ['DocumentDetail', { documentId: id }] as const;
}

export function useOpenDocument() {
  const navigation = useAppNavigation();
  return useCallback(
    (document: DocumentReference) => {
      const [name, parameters] = getDocumentRoute(document);
      navigation.dispatch(StackActions.push(name, parameters));
    },
    [navigation],
  );
}
