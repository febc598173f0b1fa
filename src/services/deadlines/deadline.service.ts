import type { ServiceContext } from '../service-context';

export type DeadlineService = ReturnType<typeof createDeadlineService>;

export function createDeadlineService(_context: ServiceContext) {
  return {};
}
