import type { ServiceContext } from '../service-context';

export type SearchService = ReturnType<typeof createSearchService>;

export function createSearchService(_context: ServiceContext) {
  return {};
}
