import type { ServiceContext } from '../service-context';

export type OverviewService = ReturnType<typeof createOverviewService>;

export function createOverviewService(_context: ServiceContext) {
  return {};
}
