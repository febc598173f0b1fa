import type { ServiceContext } from '../service-context';

export type MailAccountService = ReturnType<typeof createMailAccountService>;

export function createMailAccountService(_context: ServiceContext) {
  return {};
}
