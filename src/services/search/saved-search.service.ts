import type { SqlExecutor } from '@/database/database';
import { toIsoDate } from '@/lib/dates';
import { CodedError } from '@/lib/errors';
import { normalizeText } from '@/lib/normalize-text';

import type { ServiceContext } from '../service-context';
import { findRelativePeriod, getRelativeRange } from './filter-rules';
import {
  deleteSavedSearch,
  insertSavedSearch,
  listSavedSearches,
  recentSearchesSetting,
  updateSavedSearchName,
} from './saved-search.repository';
import type { DocumentQuery, SavedSearch } from './search.types';

const MAX_RECENT_SEARCH_COUNT = 6;

/** `searchId` is the search being renamed, which may keep its name. */
export function findSearchNameProblem(
  name: string,
  searches: readonly SavedSearch[],
  searchId?: number,
) {
  const sortName = normalizeText(name.trim());
  if (sortName === '') return 'name-required';
  const isTaken = searches.some(
    (search) => search.id !== searchId && normalizeText(search.name) === sortName,
  );
  return isTaken ? 'name-taken' : null;
}

async function requireValidName(executor: SqlExecutor, name: string, searchId?: number) {
  const problem = findSearchNameProblem(name, await listSavedSearches(executor), searchId);
  if (problem) throw new CodedError(problem, `name of the saved search is invalid: ${problem}`);
  return name.trim();
}

export function createSavedSearchService({ database, platform }: ServiceContext) {
  const getToday = () => toIsoDate(platform.clock.getNow());

  return {
    async listSavedSearches(): Promise<SavedSearch[]> {
      const searches = await listSavedSearches(database);
      return searches.map(({ id, name, query: { period, ...query } }) => {
        if (!period) return { id, name, query };
        const filters = { ...query.filters, dateRange: getRelativeRange(period, getToday()) };
        return { id, name, query: { ...query, filters } };
      });
    },

    saveSearch: (name: string, query: DocumentQuery) =>
      database.runTransaction(async (transaction) =>
        insertSavedSearch(transaction, await requireValidName(transaction, name), {
          ...query,
          period: findRelativePeriod(query.filters.dateRange, getToday()),
        }),
      ),

    renameSearch: (searchId: number, name: string) =>
      database.runTransaction(async (transaction) => {
        const validName = await requireValidName(transaction, name, searchId);
        await updateSavedSearchName(transaction, searchId, validName);
      }),

    deleteSearch: (searchId: number) => deleteSavedSearch(database, searchId),

    listRecentSearches: () => recentSearchesSetting.read(database),

    async addRecentSearch(typedText: string): Promise<void> {
      const text = typedText.trim();
      // Every write refreshes the open lists, so opening a second result writes nothing.
      if (text === '' || (await recentSearchesSetting.read(database))[0] === text) return;
      await database.runTransaction(async (transaction) => {
        const otherTexts = (await recentSearchesSetting.read(transaction)).filter(
          (recentText) => normalizeText(recentText) !== normalizeText(text),
        );
        await recentSearchesSetting.write(
          transaction,
          [text, ...otherTexts].slice(0, MAX_RECENT_SEARCH_COUNT),
        );
      });
    },

    clearRecentSearches: () => recentSearchesSetting.write(database, []),
  };
}
