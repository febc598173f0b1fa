import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';

import type {
  DocumentPage,
  DocumentQuery,
  ListedDocument,
  PageCursor,
} from '@/services/search/search.types';

import { loadNextPage } from '../loadNextPage';
import { useServices } from '../useServices';
import { useToday } from '../useToday';

export interface LoadedDocuments extends Pick<DocumentPage, 'monthCounts'> {
  /** The query that these rows answer. It lags behind the requested one while that loads. */
  query: DocumentQuery;
  documents: ListedDocument[];
}

type LoadedPage = DocumentPage & { query: DocumentQuery };

function mergePages({ pages }: InfiniteData<LoadedPage>): LoadedDocuments | undefined {
  const [firstPage] = pages;
  return (
    firstPage && {
      query: firstPage.query,
      documents: pages.flatMap(({ documents }) => documents),
      monthCounts: Object.fromEntries(pages.flatMap((page) => Object.entries(page.monthCounts))),
    }
  );
}

/**
 * Loads the matches of `query` page by page, in the shape that QueryBoundary takes. Each query has
 * its own cache entry, so a slow earlier one cannot replace the rows of a later one.
 */
export function useDocumentList(query: DocumentQuery) {
  const { searchService } = useServices();
  const today = useToday();
  const pagedQuery = useInfiniteQuery({
    queryKey: ['documents', 'list', query, today],
    queryFn: async ({ pageParam }): Promise<LoadedPage> => ({
      ...(await searchService.listDocuments(query, pageParam)),
      query,
    }),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: mergePages,
    placeholderData: keepPreviousData,
    // Every keystroke makes a query, and returning to one starts again at its first page.
    gcTime: 0,
  });

  const { data, isError, refetch, hasNextPage } = pagedQuery;
  return { data, isError, refetch, hasNextPage, loadMore: () => void loadNextPage(pagedQuery) };
}
