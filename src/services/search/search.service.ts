import { toIsoDate } from '@/lib/dates';

import type { ServiceContext } from '../service-context';
import {
  findCounterpartyName,
  hasListedDocuments,
  listCounterparties,
  listYears,
} from './filter-options.repository';
import { buildHighlights } from './highlights';
import { getFigureFilters, type OpenFigureName, type OpenFigures } from './open-figures';
import { listMatchingLines } from './search-index.repository';
import { parsePlainWords, parseSearchWords } from './search-words';
import {
  countByMonth,
  listMatchingIds,
  listSortedDocuments,
  sumMatches,
  type DocumentScope,
} from './search.repository';
import type {
  DocumentCriteria,
  DocumentPage,
  DocumentQuery,
  DocumentSort,
  ListedDocument,
  PageCursor,
  ResultTotals,
  SearchWord,
} from './search.types';
import { buildPageTextConditions, buildTextConditions } from './text-conditions';

const PAGE_SIZE = 30;

export function createSearchService({ database, platform }: ServiceContext) {
  const getToday = () => toIsoDate(platform.clock.getNow());

  function buildScope({ text, filters }: DocumentCriteria): DocumentScope {
    return { text: buildTextConditions(parseSearchWords(text)), filters, today: getToday() };
  }

  async function addHighlights(documents: ListedDocument[], words: SearchWord[]) {
    if (words.length === 0 || documents.length === 0) return documents;
    const documentIds = documents.map(({ id }) => id);
    const linesById = new Map(documentIds.map((id) => [id, [] as string[]]));
    for (const { documentId, line } of await listMatchingLines(database, documentIds, words)) {
      linesById.get(documentId)?.push(line);
    }
    return documents.map((document) => ({
      ...document,
      highlights: buildHighlights(document, words, linesById.get(document.id) ?? []),
    }));
  }

  async function countMonths(scope: DocumentScope, sort: DocumentSort, page: ListedDocument[]) {
    if (sort.field !== 'date' && sort.field !== 'dueDate') return {};
    const months = page
      .flatMap(({ sortValue }) => (sortValue === null ? [] : String(sortValue).slice(0, 7)))
      .sort();
    const [firstMonth, lastMonth] = [months[0], months.at(-1)];
    if (!firstMonth || !lastMonth) return {};
    const rows = await countByMonth(database, scope, { sort, firstMonth, lastMonth });
    return Object.fromEntries(rows.map(({ month, documentCount }) => [month, documentCount]));
  }

  async function getTotals(criteria: DocumentCriteria): Promise<ResultTotals> {
    const groups = await sumMatches(database, buildScope(criteria));
    return {
      documentCount: groups.reduce((count, group) => count + group.documentCount, 0),
      sums: groups.flatMap(({ currency, direction, totalCents, openCents }) =>
        currency === null ? [] : { currency, direction, totalCents, openCents },
      ),
    };
  }

  return {
    /** Returns the page that follows `cursor`, or the first one. */
    async listDocuments(
      { text, filters, sort }: DocumentQuery,
      cursor: PageCursor | null = null,
    ): Promise<DocumentPage> {
      const words = parseSearchWords(text);
      const textConditions = await buildPageTextConditions(database, words, sort);
      const scope = { text: textConditions, filters, today: getToday() };
      const rows = await listSortedDocuments(database, scope, {
        sort,
        cursor,
        limit: PAGE_SIZE + 1,
      });
      const page = rows.slice(0, PAGE_SIZE);
      const lastRow = rows.length > PAGE_SIZE ? page.at(-1) : undefined;
      const [documents, monthCounts] = await Promise.all([
        addHighlights(page, words),
        countMonths(scope, sort, page),
      ]);
      return {
        documents,
        monthCounts,
        nextCursor: lastRow
          ? { sortValue: lastRow.sortValue, date: lastRow.date, id: lastRow.id }
          : null,
      };
    },

    /** Returns the id of every match, in the order of import. */
    listDocumentIds: (criteria: DocumentCriteria) =>
      listMatchingIds(database, buildScope(criteria)),

    getTotals,

    async getOpenFigures(): Promise<OpenFigures> {
      const listSums = async (name: OpenFigureName) =>
        (await getTotals({ text: '', filters: getFigureFilters(name, getToday()) })).sums;
      return {
        toPay: await listSums('toPay'),
        overdue: await listSums('overdue'),
        dueSoon: await listSums('dueSoon'),
        toCollect: await listSums('toCollect'),
      };
    },

    hasDocuments: () => hasListedDocuments(database),

    listYears: () => listYears(database),

    listCounterparties: (text: string, limit: number) =>
      listCounterparties(database, parsePlainWords(text), limit),

    findCounterpartyName: (contactId: number) => findCounterpartyName(database, contactId),
  };
}
