import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { DocumentCriteria } from '@/services/search/search.types';

import { useServices } from '../useServices';
import { useToday } from '../useToday';
import { useDebouncedValue } from './useDebouncedValue';

/** Totals read every match, and must not hold up the first page of the next keystroke. */
const TYPING_PAUSE_MS = 200;

export function useResultTotals({ text: typedText, filters }: DocumentCriteria) {
  const { searchService } = useServices();
  const text = useDebouncedValue(typedText, TYPING_PAUSE_MS);
  return useQuery({
    queryKey: ['documents', 'totals', text, filters, useToday()],
    queryFn: () => searchService.getTotals({ text, filters }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
