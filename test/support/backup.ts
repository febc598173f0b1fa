import { getRootServices } from '@/services/root-services';

import { createIncomingFile } from '../../dev/file-picker.fake';

export const PASSPHRASE = "caffè d’orzo 'doppio'";

/** Exports a backup and returns the file that the share sheet received. */
export async function exportBackupBytes({ backupService, platform }, passphrase = PASSPHRASE) {
  await backupService.exportBackup(passphrase);
  return platform.sharing.sharedFiles.at(-1).bytes;
}

export async function restoreBackupBytes(platform, bytes, options = {}) {
  const { archiveService } = getRootServices(platform);
  await archiveService.openArchive();
  const { uri } = createIncomingFile('backup.faldone', bytes);
  const archive = await archiveService.restoreBackup({ uri, passphrase: PASSPHRASE, ...options });
  return archive.services;
}

/** Every row of every table, and the bytes of every original. */
export async function dumpArchive({ database, originalService }) {
  const dump = {
    schema: await database.getAll('SELECT type, name, sql FROM sqlite_master ORDER BY name'),
  };
  for (const { name } of dump.schema.filter(({ type }) => type === 'table')) {
    const rows = await database.getAll(`SELECT * FROM "${name}"`);
    dump[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  for (const { storage_name: storageName } of await database.getAll('SELECT * FROM originals')) {
    dump[storageName] = Buffer.from(await originalService.readOriginal(storageName)).toString(
      'base64',
    );
  }
  return dump;
}
