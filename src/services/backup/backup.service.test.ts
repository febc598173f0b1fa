import { buildSampleFiles, createIncomingFile } from '../../../test/support/stand-ins';
import { countRows, listFilesRecursively } from '../../../test/support/archive-contents';
import {
  dumpArchive,
  exportBackupBytes,
  PASSPHRASE,
  restoreBackupBytes,
} from '../../../test/support/backup';
import {
  createTestInstall,
  createTestServices,
  importInvoice,
  TEST_NOW,
} from '../../../test/support/test-services';
import { writeMailPassword } from '../mail/mail-passwords';
import { getBackupErrorCode } from './backup-error';
import { withAttachedBackup } from './backup.repository';

async function createServicesWithInvoice(options = {}) {
  const services = await createTestServices();
  await importInvoice(services, options);
  return services;
}

describe('a backup restored on a fresh install', () => {
  let source, restored;

  beforeAll(async () => {
    source = await createTestServices();
    const samples = await buildSampleFiles('2027-01-10');
    await source.importService.importFiles(
      samples.map(({ name, bytes }) => createIncomingFile(name, bytes)),
    );
    restored = await restoreBackupBytes(
      createTestInstall().platform,
      await exportBackupBytes(source),
    );
  });

  it('equals the source, row for row and byte for byte', async () => {
    expect(await dumpArchive(restored)).toEqual(await dumpArchive(source));
  });

  it('finds old and new documents by search', async () => {
    const query = { text: 'catalogo', filters: {} };
    const sourceIds = await source.searchService.listDocumentIds(query);

    const newId = await importInvoice(restored, { lines: [{ description: 'Catalogo' }] });

    expect(new Set(await restored.searchService.listDocumentIds(query))).toEqual(
      new Set([...sourceIds, newId]),
    );
  });
});

describe('exporting', () => {
  it('writes no readable content and no mail password', async () => {
    const services = await createServicesWithInvoice({ supplier: { name: 'Zafferano' } });
    await writeMailPassword(services.platform.secureStorage, 'account', 'mail-secret');

    const bytes = await exportBackupBytes(services);
    const restored = await restoreBackupBytes(createTestInstall().platform, bytes);

    expect(Buffer.from(bytes).toString('latin1')).not.toMatch(/Zafferano|SQLite/);
    expect(JSON.stringify(await dumpArchive(restored))).not.toContain('mail-secret');
  });

  it('refuses an empty passphrase, which would write plaintext', async () => {
    const { backupService } = await createServicesWithInvoice();

    await expect(backupService.exportBackup('')).rejects.toMatchObject({
      code: 'passphrase-empty',
    });
  });

  it('records when the backup was made', async () => {
    const services = await createServicesWithInvoice();

    await exportBackupBytes(services);

    expect(await services.backupService.getLastBackupTime()).toBe(TEST_NOW.toISOString());
  });

  it('records no backup when the share sheet fails', async () => {
    const { backupService, platform } = await createServicesWithInvoice();
    platform.sharing.isFailing = true;

    await backupService.exportBackup(PASSPHRASE).catch(() => {});

    expect(await backupService.getLastBackupTime()).toBeNull();
  });

  it('leaves no partial file when the disk fills up', async () => {
    const { backupService, platform } = await createServicesWithInvoice();
    platform.sqlite.beforeStatement = (sql) => {
      if (sql.includes('INSERT INTO backup.backup_files'))
        throw new Error('database or disk is full');
    };

    const code = await backupService.exportBackup(PASSPHRASE).catch(getBackupErrorCode);

    expect([code, await platform.files.getCacheSize()]).toEqual(['storage-failed', 0]);
  });

  it('reports a damaged original and backs up the rest', async () => {
    const { backupService, platform, rootDirectory } = await createServicesWithInvoice();
    const originalPath = listFilesRecursively(rootDirectory).find((path) =>
      path.includes('originals'),
    );
    await platform.files.persistent.write(
      originalPath.slice(originalPath.indexOf('archives')),
      new Uint8Array(40),
    );

    expect(await backupService.exportBackup(PASSPHRASE)).toEqual({ unreadableCount: 1 });
  });
});

describe('restoring over an archive', () => {
  let backup;

  beforeAll(async () => {
    backup = await exportBackupBytes(await createServicesWithInvoice({ number: 'from backup' }));
  });

  const flipByte = (bytes, index) =>
    bytes.map((byte, byteIndex) => (byteIndex === index ? byte ^ 1 : byte));

  async function raiseVersion(column) {
    const { database, platform } = await createTestServices();
    await platform.files.temporary.write('newer', backup);
    const path = platform.sqlite.toAttachPath(platform.files.temporary.getUri('newer'));
    await withAttachedBackup(database, { path, passphrase: PASSPHRASE }, () =>
      database.run(`UPDATE backup.backup_manifest SET ${column} = ${column} + 1`),
    );
    return platform.files.temporary.read('newer');
  }

  it.each([
    ['a wrong passphrase', () => backup, { passphrase: 'another passphrase' }, 'passphrase-wrong'],
    ['an empty passphrase', () => backup, { passphrase: '' }, 'passphrase-empty'],
    ['an empty file', () => new Uint8Array(), {}, 'backup-damaged'],
    ['a file cut at a page boundary', () => backup.slice(0, -4096), {}, 'backup-damaged'],
    ['a file cut inside a page', () => backup.slice(0, -100), {}, 'backup-damaged'],
    ['an altered byte', () => flipByte(backup, backup.length >> 1), {}, 'backup-damaged'],
    ['a newer format', () => raiseVersion('format_version'), {}, 'backup-too-new'],
    ['a newer schema', () => raiseVersion('schema_version'), {}, 'backup-too-new'],
    ['Stop', () => backup, { signal: { aborted: true } }, 'stopped'],
  ])('names the cause and changes nothing after %s', async (_, getBytes, options, expectedCode) => {
    const services = await createServicesWithInvoice();
    const filesBefore = listFilesRecursively(services.rootDirectory);

    const code = await restoreBackupBytes(services.platform, await getBytes(), options).catch(
      getBackupErrorCode,
    );

    expect(code).toBe(expectedCode);
    expect(listFilesRecursively(services.rootDirectory)).toEqual(filesBefore);
  });

  it('keeps the current archive when the disk fills up', async () => {
    const services = await createServicesWithInvoice();
    services.platform.sqlite.beforeStatement = (sql) => {
      if (sql.includes('sqlcipher_export')) throw new Error('database or disk is full');
    };

    const code = await restoreBackupBytes(services.platform, backup).catch(getBackupErrorCode);

    expect([code, await countRows(services, 'invoices')]).toEqual(['storage-failed', 1]);
  });

  it('accepts the passphrase typed with decomposed accents', async () => {
    const passphrase = PASSPHRASE.normalize('NFD');

    const restored = await restoreBackupBytes(createTestInstall().platform, backup, { passphrase });

    expect(await countRows(restored, 'invoices')).toBe(1);
  });

  it('removes the previous archive', async () => {
    const { platform } = await createServicesWithInvoice();

    await restoreBackupBytes(platform, backup);

    expect(await platform.files.persistent.list('archives')).toHaveLength(1);
  });
});
