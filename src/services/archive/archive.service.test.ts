import { countRows, listFilesRecursively } from '../../../test/support/archive-contents';
import {
  createTestInstall,
  createTestServices,
  importInvoice,
} from '../../../test/support/test-services';
import { writeMailPassword } from '../mail/mail-passwords';
import { getRootServices } from '../root-services';

async function createClosedArchive() {
  const services = await createTestServices();
  await importInvoice(services);
  const { archiveService } = getRootServices(services.platform);
  await archiveService.closeArchive();
  return { archiveService, platform: services.platform };
}

describe('opening', () => {
  it('creates nothing on a fresh install', async () => {
    const { platform, rootDirectory } = createTestInstall();

    const { status } = await getRootServices(platform).archiveService.openArchive();

    expect([status, listFilesRecursively(rootDirectory)]).toEqual(['absent', []]);
  });

  it('finds the stored documents again', async () => {
    const { archiveService } = await createClosedArchive();

    const { services } = await archiveService.openArchive();

    expect(await countRows(services, 'invoices')).toBe(1);
  });

  it('reports a missing key', async () => {
    const { archiveService, platform } = await createClosedArchive();
    platform.secureStorage.loseEntries();

    expect(await archiveService.openArchive()).toEqual({ status: 'missing-key' });
  });

  it('never creates an archive over one whose key is missing', async () => {
    const { archiveService, platform } = await createClosedArchive();
    platform.secureStorage.loseEntries();
    await archiveService.openArchive();

    expect(await archiveService.createArchive()).toEqual({ status: 'missing-key' });
  });

  it('does not take a secure-storage error for a missing key', async () => {
    const { archiveService, platform } = await createClosedArchive();
    platform.secureStorage.isFailing = true;

    expect(await archiveService.openArchive()).toEqual({
      status: 'failed',
      failure: 'storage-unavailable',
    });
  });

  it('treats keys that outlived an uninstall as a fresh install', async () => {
    const { archiveService, platform } = await createClosedArchive();
    await platform.files.persistent.remove('');

    expect(await archiveService.openArchive()).toEqual({ status: 'absent' });
  });

  it('reports a database from a newer version', async () => {
    const { archiveService } = await createClosedArchive();
    const { services } = await archiveService.openArchive();
    await services.database.execute('PRAGMA user_version = 999');
    await archiveService.closeArchive();

    expect(await archiveService.openArchive()).toEqual({
      status: 'failed',
      failure: 'database-too-new',
    });
  });
});

describe('deleting all data', () => {
  let platform, rootDirectory;

  beforeAll(async () => {
    const services = await createTestServices();
    ({ platform, rootDirectory } = services);
    await importInvoice(services);
    await writeMailPassword(platform.secureStorage, 'account', 'secret');
    await services.preferenceService.updatePreferences({ language: 'it' });
    await platform.files.temporary.write('shared.pdf', new Uint8Array(1));
    await platform.notifications.requestPermission();
    await platform.notifications.replaceReminders([
      { deadlineId: 1, triggerAt: new Date(), title: '', body: '' },
    ]);
    await platform.calendar.requestPermission();
    await platform.calendar.createCalendar();
    await platform.calendar.createEvent({ title: 'Deadline', date: '2027-02-01', notes: '' });

    await getRootServices(platform).archiveService.deleteAllData();
  });

  it('removes every file', () => {
    expect(listFilesRecursively(rootDirectory)).toEqual([]);
  });

  it('removes the keys and the mail passwords', () => {
    expect([...platform.secureStorage.entries.keys()]).toEqual([]);
  });

  it('removes the preferences', async () => {
    expect(await platform.preferenceStorage.getItem('preferences')).toBeNull();
  });

  it('cancels the reminders', () => {
    expect(platform.notifications.reminders).toEqual([]);
  });

  it('removes the calendar events', async () => {
    expect(platform.calendar.events.size).toBe(0);
  });
});
