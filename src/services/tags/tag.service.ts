import type { ServiceContext } from '../service-context';

export type TagService = ReturnType<typeof createTagService>;

export function createTagService(_context: ServiceContext) {
  return {};
}
