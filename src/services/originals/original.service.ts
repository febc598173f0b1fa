import type { Database, SqlExecutor } from '@/database/database';
import type { Bytes } from '@/lib/bytes';
import { createTimeSlicer } from '@/lib/scheduling';
import { createTaskQueue } from '@/lib/task-queue';

import { defineSetting } from '../settings/settings.repository';
import type { EncryptedFiles } from './encrypted-files';
import { deleteUnusedOriginals, listStorageNames } from './original.repository';

/** True while a crash could leave a file without a row. It spares other launches the scan. */
const orphanScanSetting = defineSetting('isOrphanScanNeeded', false);

export type OriginalService = ReturnType<typeof createOriginalService>;

/**
 * Keeps the encrypted files in step with the `originals` table. A file is written before its row
 * commits and removed after its row is deleted, so a row always has its file.
 */
export function createOriginalService(database: Database, files: EncryptedFiles) {
  const enqueue = createTaskQueue();
  let isScanSettingOn = false;
  let hasOrphans = false;

  async function requestOrphanScan() {
    if (isScanSettingOn) return;
    await orphanScanSetting.write(database, true);
    isScanSettingOn = true;
  }

  async function cancelOrphanScan() {
    if (!isScanSettingOn || hasOrphans) return;
    isScanSettingOn = false;
    // If this write fails, the next launch scans once and finds nothing.
    await orphanScanSetting.write(database, false).catch(() => undefined);
  }

  async function removeFiles(storageNames: readonly string[]) {
    const yieldWhenDue = createTimeSlicer();
    for (const storageName of storageNames) {
      await files.removeFile(storageName).catch(() => (hasOrphans = true));
      await yieldWhenDue();
    }
  }

  /** Every import, deletion and backup runs inside this, one at a time. */
  function runExclusive<Result>(work: () => Promise<Result>): Promise<Result> {
    return enqueue(() => work().finally(cancelOrphanScan));
  }

  return {
    runExclusive,

    readOriginal: (storageName: string) => files.readFile(storageName),

    /**
     * Inside `runExclusive`: rewrites an original that cannot be read, as after a power loss.
     * `bytes` must have its hash, so that the nonce encrypts the same plaintext as before.
     */
    async repairOriginal(storageName: string, bytes: Bytes): Promise<void> {
      await files.readFile(storageName).catch(() => files.writeFile(storageName, bytes));
    },

    /** Inside `runExclusive`: stores `newFiles`, then commits `work`. A failure leaves neither. */
    async commitWithFiles<File extends { bytes: Bytes }, Result>(
      newFiles: readonly File[],
      work: (
        transaction: SqlExecutor,
        storedFiles: { file: File; storageName: string }[],
      ) => Promise<Result>,
    ): Promise<Result> {
      const storedFiles = newFiles.map((file) => ({
        file,
        storageName: files.generateStorageName(),
      }));
      try {
        for (const { file, storageName } of storedFiles) {
          await requestOrphanScan();
          await files.writeFile(storageName, file.bytes);
        }
        return await database.runTransaction((transaction) => work(transaction, storedFiles));
      } catch (error) {
        await removeFiles(storedFiles.map(({ storageName }) => storageName));
        throw error;
      }
    },

    /** Commits `work`, which returns the ids of the originals it released, and removes unused ones. */
    commitDeletion: (work: (transaction: SqlExecutor) => Promise<number[]>) =>
      runExclusive(async () => {
        await requestOrphanScan();
        const storageNames = await database.runTransaction(async (transaction) =>
          deleteUnusedOriginals(transaction, await work(transaction)),
        );
        await removeFiles(storageNames);
      }),

    removeOrphanFiles: () =>
      runExclusive(async () => {
        if (!(await orphanScanSetting.read(database))) return;
        const usedNames = new Set(await listStorageNames(database));
        const storageNames = await files.listFiles();
        await removeFiles(storageNames.filter((name) => !usedNames.has(name)));
        isScanSettingOn = true;
      }),
  };
}
