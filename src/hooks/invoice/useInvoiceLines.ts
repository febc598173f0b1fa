import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';

import { filterLines } from '@/services/invoices/filter-lines';

import { useServices } from '../useServices';

/** Returns the query of all lines, and those among them that match `searchText`. */
export function useInvoiceLines(invoiceId: number, searchText: string) {
  const { invoiceService } = useServices();
  const query = useQuery({
    queryKey: ['invoice-lines', invoiceId],
    queryFn: () => invoiceService.listLines(invoiceId),
    // Thousands of lines are not worth keeping after the screen closes.
    gcTime: 0,
  });
  const deferredText = useDeferredValue(searchText);
  const lines = useMemo(
    () => filterLines(query.data ?? [], deferredText),
    [query.data, deferredText],
  );
  return { query, lines };
}
