import type { ServiceContext } from '../service-context';

export type ExportService = ReturnType<typeof createExportService>;

export function createExportService(_context: ServiceContext) {
  return {};
}
