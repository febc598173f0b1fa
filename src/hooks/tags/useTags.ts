import { useQuery } from '@tanstack/react-query';

import { useServices } from '../useServices';

export function useTags() {
  const { tagService } = useServices();
  return useQuery({ queryKey: ['tags'], queryFn: () => tagService.listTags() });
}
