import type { Services } from '@/services/create-services';
import {
  NEWEST_FIRST,
  type DocumentPage,
  type DocumentQuery,
  type PageCursor,
} from '@/services/search/search.types';

export function buildQuery(query: Partial<DocumentQuery> = {}): DocumentQuery {
  return { text: '', filters: {}, sort: NEWEST_FIRST, ...query };
}

export async function listAllPages({ searchService }: Services, query: DocumentQuery) {
  const pages: DocumentPage[] = [];
  let cursor: PageCursor | null = null;
  do {
    const page: DocumentPage = await searchService.listDocuments(query, cursor);
    pages.push(page);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

/** Returns the invoice numbers and email subjects of the first page. */
export async function listSubtitles({ searchService }: Services, query: Partial<DocumentQuery>) {
  const { documents } = await searchService.listDocuments(buildQuery(query));
  return documents.map(({ subtitle }) => subtitle);
}

/** Invoice options for a total of exactly `amount`. */
export function withTotal(amount: number, description = 'Servizio') {
  return { lines: [{ description, quantity: 1, unitPrice: amount, vatNature: 'N2.2' }] };
}
