import type { SqlExecutor } from '@/database/database';
import { SCHEMA_VERSION } from '@/database/migrate';
import type { Bytes } from '@/lib/bytes';
import type { IsoTimestamp } from '@/lib/dates';

import { defineSetting } from '../settings/settings.repository';
import { BackupError } from './backup-error';

// A backup is one SQLCipher database keyed by the passphrase: the archive's tables, a manifest and
// the originals. These functions reach it through the attached schema `backup`.

export const BACKUP_FORMAT_VERSION = 1;

export interface BackupManifest {
  formatVersion: number;
  schemaVersion: number;
  createdAt: IsoTimestamp;
  fileCount: number;
}

export const lastBackupSetting = defineSetting<IsoTimestamp | null>('lastBackupAt', null);

async function attachBackup(connection: SqlExecutor, path: string, passphrase: string) {
  // SQLCipher writes plaintext for an empty key.
  if (passphrase === '') throw new BackupError('passphrase-empty', 'passphrase is empty');
  // Keyboards differ in whether an accented letter is one code point or two.
  await connection.run('ATTACH ? AS backup KEY ?', [path, passphrase.normalize('NFC')]);
}

export async function withAttachedBackup<Result>(
  connection: SqlExecutor,
  { path, passphrase }: { path: string; passphrase: string },
  work: () => Promise<Result>,
): Promise<Result> {
  await attachBackup(connection, path, passphrase);
  try {
    // The file is a working copy that is discarded after any failure.
    await connection.getAll('PRAGMA backup.journal_mode = OFF');
    await connection.getAll('PRAGMA backup.synchronous = OFF');
    await connection.getAll('PRAGMA backup.secure_delete = OFF');
    return await work();
  } finally {
    await connection.execute('DETACH backup');
  }
}

export async function exportTables(connection: SqlExecutor): Promise<void> {
  await connection.getAll("SELECT sqlcipher_export('backup')");
  await connection.execute(`
    CREATE TABLE backup.backup_manifest (
      format_version INTEGER NOT NULL,
      schema_version INTEGER NOT NULL,
      created_at TEXT NOT NULL,
      file_count INTEGER NOT NULL
    ) STRICT;
    CREATE TABLE backup.backup_files (storage_name TEXT NOT NULL, content BLOB NOT NULL) STRICT;
  `);
}

export async function insertBackupFile(
  connection: SqlExecutor,
  storageName: string,
  content: Bytes,
) {
  await connection.run('INSERT INTO backup.backup_files VALUES (?, ?)', [storageName, content]);
}

/** Written last, so a backup that was cut short has none. */
export async function insertManifest(connection: SqlExecutor, createdAt: IsoTimestamp) {
  await connection.run(
    'INSERT INTO backup.backup_manifest SELECT ?, ?, ?, count(*) FROM backup.backup_files',
    [BACKUP_FORMAT_VERSION, SCHEMA_VERSION, createdAt],
  );
}

/** Checks the authentication code of every page. */
export async function isBackupIntact(connection: SqlExecutor): Promise<boolean> {
  return (await connection.getAll('PRAGMA backup.cipher_integrity_check')).length === 0;
}

export function findManifest(connection: SqlExecutor) {
  return connection.getFirst<BackupManifest>(
    `SELECT format_version AS formatVersion, schema_version AS schemaVersion,
       created_at AS createdAt, file_count AS fileCount
     FROM backup.backup_manifest`,
  );
}

export function findBackupFileAfter(connection: SqlExecutor, previousId: number) {
  return connection.getFirst<{ id: number; storageName: string; content: Bytes }>(
    `SELECT rowid AS id, storage_name AS storageName, content FROM backup.backup_files
     WHERE rowid > ? ORDER BY rowid LIMIT 1`,
    [previousId],
  );
}

/** Copies the archive's tables into the empty main database. It empties the backup of its files. */
export async function importTables(connection: SqlExecutor, { schemaVersion }: BackupManifest) {
  await connection.execute('DROP TABLE backup.backup_files; DROP TABLE backup.backup_manifest');
  await connection.getAll("SELECT sqlcipher_export('main', 'backup')");
  // sqlcipher_export does not copy user_version, and PRAGMA takes no bound parameter.
  await connection.execute(`PRAGMA user_version = ${Math.trunc(schemaVersion)}`);
}
