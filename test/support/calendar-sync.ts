import { activatePro } from './activate-pro';
import { createTestServices } from './test-services';

export type SyncTestServices = Awaited<ReturnType<typeof createTestServices>>;

/** A subscriber who has turned calendar sync on. */
export async function createSyncingServices(): Promise<SyncTestServices> {
  const services = await createTestServices();
  await activatePro(services);
  await services.calendarSyncService.enableSync();
  return services;
}

/** Returns the device's events as sorted `date title` strings. */
export const listEventSummaries = ({ platform }: SyncTestServices) =>
  Array.from(platform.calendar.events.values(), ({ date, title }) => `${date} ${title}`).sort();

export async function syncEventSummaries(services: SyncTestServices) {
  await services.calendarSyncService.syncEvents();
  return listEventSummaries(services);
}
