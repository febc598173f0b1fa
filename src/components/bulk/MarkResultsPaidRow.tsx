import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import type { DocumentFilters } from '@/services/search/search.types';

import { MarkPaidUpToRow } from './MarkPaidUpToRow';

/** Offers "Mark as paid up to a date" for the documents that `filters` select. */
export function MarkResultsPaidRow({ filters }: { filters: DocumentFilters }) {
  const { searchService } = useServices();
  const { data: documentIds } = useQuery({
    queryKey: ['documents', 'ids', filters],
    queryFn: () => searchService.listDocumentIds({ text: '', filters }),
  });
  return documentIds ? <MarkPaidUpToRow documentIds={documentIds} /> : null;
}
