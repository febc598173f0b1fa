import type { SqlExecutor } from '@/database/database';
import { SCHEMA_VERSION } from '@/database/migrate';
import { openDatabase, openEncryptedDatabase } from '@/database/open-database';
import type { ProgressOptions } from '@/lib/progress';
import { createTimeSlicer } from '@/lib/scheduling';
import type { Platform } from '@/platform/platform';

import { getArchivePaths, type ArchiveKeys } from '../archive/archive-keys';
import { openEncryptedFiles, type EncryptedFiles } from '../originals/encrypted-files';
import { BackupError, throwIfStopped } from './backup-error';
import {
  BACKUP_FORMAT_VERSION,
  findBackupFileAfter,
  findManifest,
  importTables,
  isBackupIntact,
  lastBackupSetting,
  withAttachedBackup,
  type BackupManifest,
} from './backup.repository';

export interface BackupSource extends ProgressOptions {
  uri: string;
  passphrase: string;
}

/** SQLCipher cannot tell a wrong key from a foreign file or an altered first page. */
function toReadError(cause: unknown): BackupError {
  if (cause instanceof BackupError) return cause;
  return /not a database/i.test(String(cause))
    ? new BackupError('passphrase-wrong', 'the first page does not decrypt', { cause })
    : new BackupError('backup-damaged', 'the backup cannot be read', { cause });
}

async function readManifest(connection: SqlExecutor): Promise<BackupManifest> {
  const manifest = (await isBackupIntact(connection)) ? await findManifest(connection) : null;
  if (!manifest)
    throw new BackupError('backup-damaged', 'a page or the manifest is missing or altered');

  const { formatVersion, schemaVersion } = manifest;
  if (formatVersion > BACKUP_FORMAT_VERSION || schemaVersion > SCHEMA_VERSION) {
    throw new BackupError(
      'backup-too-new',
      `formatVersion ${formatVersion} or schemaVersion ${schemaVersion} exceeds ${BACKUP_FORMAT_VERSION} and ${SCHEMA_VERSION}`,
    );
  }
  return manifest;
}

async function restoreOriginals(
  connection: SqlExecutor,
  files: EncryptedFiles,
  totalCount: number,
  { signal, onProgress }: ProgressOptions,
) {
  const yieldWhenDue = createTimeSlicer();
  let completedCount = 0;
  let file = await findBackupFileAfter(connection, 0);
  while (file) {
    throwIfStopped(signal);
    await files.writeFile(file.storageName, file.content);
    completedCount += 1;
    onProgress?.({ completedCount, totalCount });
    await yieldWhenDue();
    file = await findBackupFileAfter(connection, file.id);
  }
}

async function copyContents(
  connection: SqlExecutor,
  files: EncryptedFiles,
  path: string,
  source: BackupSource,
): Promise<BackupManifest> {
  let manifest: BackupManifest | null = null;
  const copyAttachedBackup = async () => {
    manifest = await readManifest(connection);
    await restoreOriginals(connection, files, manifest.fileCount, source);
    await importTables(connection, manifest);
    return manifest;
  };
  // Until the manifest is read, a failure lies in the backup; afterwards, in this phone's storage.
  return withAttachedBackup(
    connection,
    { path, passphrase: source.passphrase },
    copyAttachedBackup,
  ).catch((error: unknown) => {
    throw manifest ? error : toReadError(error);
  });
}

/** Builds a complete archive under the new `keys` from a backup, and touches no other archive. */
export async function unpackBackup(platform: Platform, keys: ArchiveKeys, source: BackupSource) {
  const { sqlite } = platform;
  const storage = platform.files.persistent;
  const paths = getArchivePaths(keys.archiveId);
  const databaseUri = storage.getUri(paths.database);
  const files = await openEncryptedFiles(platform, paths.originals, keys.originalsKey);

  // SQLite needs a path that it can write to, which a picked file does not have.
  const copyPath = `${paths.directory}/backup.db`;
  await storage.copyFrom(source.uri, copyPath);
  const attachPath = sqlite.toAttachPath(storage.getUri(copyPath));

  const emptyDatabase = await openEncryptedDatabase(sqlite, databaseUri, keys.databaseKey);
  const { createdAt } = await emptyDatabase
    .runExclusive((connection) => copyContents(connection, files, attachPath, source))
    .finally(() => emptyDatabase.close());
  await storage.remove(copyPath);

  const database = await openDatabase(sqlite, databaseUri, keys.databaseKey);
  await lastBackupSetting.write(database, createdAt).finally(() => database.close());
}
