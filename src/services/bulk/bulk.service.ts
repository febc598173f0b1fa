import type { ServiceContext } from '../service-context';

export type BulkService = ReturnType<typeof createBulkService>;

export function createBulkService(_context: ServiceContext) {
  return {};
}
