import type { ServiceContext } from '../service-context';

export type AccountantExportService = ReturnType<typeof createAccountantExportService>;

export function createAccountantExportService(_context: ServiceContext) {
  return {};
}
