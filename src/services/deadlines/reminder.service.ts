import type { ServiceContext } from '../service-context';

export type ReminderService = ReturnType<typeof createReminderService>;

export function createReminderService(_context: ServiceContext) {
  return {};
}
