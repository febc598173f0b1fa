import type { SqlExecutor } from '@/database/database';
import { toIsoDate } from '@/lib/dates';
import type { ProgressOptions } from '@/lib/progress';
import { createTimeSlicer } from '@/lib/scheduling';

import { listStorageNames } from '../originals/original.repository';
import type { ServiceContext } from '../service-context';
import { BackupError, throwIfStopped } from './backup-error';
import {
  exportTables,
  insertBackupFile,
  insertManifest,
  lastBackupSetting,
  withAttachedBackup,
} from './backup.repository';

export const MIN_PASSPHRASE_LENGTH = 10;

const WORKING_DIRECTORY = 'backup';

export function createBackupService({ platform, database, originalService }: ServiceContext) {
  const storage = platform.files.temporary;

  /** Returns how many originals could not be read. One damaged file must not prevent a backup. */
  async function copyOriginals(connection: SqlExecutor, { signal, onProgress }: ProgressOptions) {
    const storageNames = await listStorageNames(connection);
    const yieldWhenDue = createTimeSlicer();
    let unreadableCount = 0;
    for (const [index, storageName] of storageNames.entries()) {
      throwIfStopped(signal);
      const content = await originalService.readOriginal(storageName).catch(() => null);
      if (content) await insertBackupFile(connection, storageName, content);
      else unreadableCount += 1;
      onProgress?.({ completedCount: index + 1, totalCount: storageNames.length });
      await yieldWhenDue();
    }
    return unreadableCount;
  }

  function writeBackup(
    uri: string,
    passphrase: string,
    createdAt: string,
    options: ProgressOptions,
  ) {
    const path = platform.sqlite.toAttachPath(uri);
    return originalService.runExclusive(() =>
      database.runExclusive((connection) =>
        withAttachedBackup(connection, { path, passphrase }, async () => {
          await exportTables(connection);
          const unreadableCount = await copyOriginals(connection, options);
          await insertManifest(connection, createdAt);
          return unreadableCount;
        }),
      ),
    );
  }

  return {
    getLastBackupTime: () => lastBackupSetting.read(database),

    /** Writes one passphrase-encrypted file and opens the share sheet on it. */
    async exportBackup(passphrase: string, options: ProgressOptions = {}) {
      const now = platform.clock.getNow();
      const createdAt = now.toISOString();
      const uri = storage.getUri(`${WORKING_DIRECTORY}/Faldone-${toIsoDate(now)}.faldone`);
      await storage.remove(WORKING_DIRECTORY);
      await storage.createDirectory(WORKING_DIRECTORY);
      try {
        const unreadableCount = await writeBackup(uri, passphrase, createdAt, options);
        // The receiving app may read the file later, so it stays until the cache is cleared.
        await platform.sharing
          .shareFile({ uri, mimeType: 'application/octet-stream' })
          .catch((cause: unknown) => {
            throw new BackupError('share-failed', 'shareFile rejected', { cause });
          });
        await lastBackupSetting.write(database, createdAt);
        return { unreadableCount };
      } catch (error) {
        await storage.remove(WORKING_DIRECTORY);
        throw error;
      }
    },
  };
}
