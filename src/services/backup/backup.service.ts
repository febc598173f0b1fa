import type { ServiceContext } from '../service-context';

export type BackupService = ReturnType<typeof createBackupService>;

export function createBackupService(_context: ServiceContext) {
  return {};
}
