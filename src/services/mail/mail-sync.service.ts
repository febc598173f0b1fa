import type { ServiceContext } from '../service-context';

export type MailSyncService = ReturnType<typeof createMailSyncService>;

export function createMailSyncService(_context: ServiceContext) {
  return {};
}
