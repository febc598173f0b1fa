import type { ServiceContext } from '../service-context';

export type CalendarSyncService = ReturnType<typeof createCalendarSyncService>;

export function createCalendarSyncService(_context: ServiceContext) {
  return {};
}
