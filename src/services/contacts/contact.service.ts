import type { ServiceContext } from '../service-context';

export type ContactService = ReturnType<typeof createContactService>;

export function createContactService(_context: ServiceContext) {
  return {};
}
