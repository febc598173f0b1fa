import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import type { ContactCursor } from '@/services/contacts/contact.types';

import { loadNextPage } from '../loadNextPage';
import { useServices } from '../useServices';

export function useContactList(text: string) {
  const { contactService } = useServices();
  const query = useInfiniteQuery({
    queryKey: ['contacts', text],
    queryFn: ({ pageParam }) => contactService.listContacts(text, pageParam),
    initialPageParam: null as ContactCursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ contacts }) => contacts),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return { query, loadMore: () => void loadNextPage(query) };
}
