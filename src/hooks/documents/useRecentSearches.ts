import { useQuery } from '@tanstack/react-query';

import { useSaveMutation } from '../useSaveMutation';
import { useServices } from '../useServices';

export function useRecentSearches() {
  const { savedSearchService } = useServices();
  const { data: texts = [] } = useQuery({
    queryKey: ['documents', 'recent-searches'],
    queryFn: () => savedSearchService.listRecentSearches(),
  });
  const { mutate } = useSaveMutation(() => savedSearchService.clearRecentSearches());
  return { texts, clearRecentSearches: () => mutate() };
}
