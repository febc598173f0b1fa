import { useQuery } from '@tanstack/react-query';

import { useServices } from '../useServices';

/** Null without a link, while loading, and once the document is deleted. */
export function useLinkedDocument(documentId: number | null) {
  const { documentService } = useServices();
  const { data } = useQuery({
    queryKey: ['calendar', 'document', documentId],
    queryFn: () => (documentId === null ? null : documentService.getDocument(documentId)),
  });
  return data ?? null;
}
