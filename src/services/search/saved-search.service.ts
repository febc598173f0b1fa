import type { ServiceContext } from '../service-context';

export type SavedSearchService = ReturnType<typeof createSavedSearchService>;

export function createSavedSearchService(_context: ServiceContext) {
  return {};
}
