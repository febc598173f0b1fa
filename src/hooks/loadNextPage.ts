import type { UseInfiniteQueryResult } from '@tanstack/react-query';

type PagedQuery = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetching' | 'refetch' | 'fetchNextPage'
>;

export async function loadNextPage(query: PagedQuery): Promise<void> {
  if (!query.hasNextPage) return;
  // Cancelling a refresh would keep outdated rows, and a list reports its end only once.
  if (query.isFetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}
