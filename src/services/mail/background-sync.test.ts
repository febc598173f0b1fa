import { buildInvoiceBytes } from '../../../test/builders/invoice';
import { openServices } from '../../../test/support/stand-ins';
import {
  buildInvoicePec,
  createMailServices,
  listInvoiceNumbers,
} from '../../../test/support/mail';
import { createTestInstall, TEST_NOW } from '../../../test/support/test-services';
import { DISCLAIMER_VERSION } from '../legal/disclaimer';
import { getRootServices } from '../root-services';
import { runBackgroundMailSync } from './background-sync';

async function createClosedApp() {
  const { platform, preferenceService } = await createMailServices();
  await preferenceService.updatePreferences({
    acceptedDisclaimer: { version: DISCLAIMER_VERSION, acceptedAt: TEST_NOW.toISOString() },
  });
  await getRootServices(platform).archiveService.closeArchive();
  return platform;
}

describe('runBackgroundMailSync', () => {
  it('opens the archive and imports new mail without any screen', async () => {
    const platform = await createClosedApp();
    platform.mailClient.addMessage(buildInvoicePec('1'));

    await runBackgroundMailSync(platform);

    expect(await listInvoiceNumbers(await openServices(platform))).toEqual(['1']);
  });

  it('gives an imported deadline its calendar event and its reminder', async () => {
    const platform = await createClosedApp();
    const { calendarSyncService, reminderService } = await openServices(platform);
    await calendarSyncService.enableSync();
    await reminderService.setDefaultReminder(0);
    await reminderService.requestPermission();
    const invoice = buildInvoiceBytes({
      date: '2027-01-05',
      payments: [{ dueDate: '2027-02-15' }],
    });
    platform.mailClient.addMessage(buildInvoicePec('1', invoice));

    await runBackgroundMailSync(platform);

    expect([...platform.calendar.events.values()]).toMatchObject([{ date: '2027-02-15' }]);
    expect(platform.notifications.reminders).toHaveLength(1);
  });

  it('rejects when the server is unreachable', async () => {
    const platform = await createClosedApp();
    platform.mailClient.setOutcome('unreachable');

    await expect(runBackgroundMailSync(platform)).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('rejects while the keystore is locked', async () => {
    const platform = await createClosedApp();
    platform.secureStorage.isFailing = true;

    await expect(runBackgroundMailSync(platform)).rejects.toMatchObject({
      code: 'storage-unavailable',
    });
  });

  it('creates no archive on a fresh install', async () => {
    const { platform } = createTestInstall();

    await runBackgroundMailSync(platform);

    expect(getRootServices(platform).archiveService.store.getState()).toEqual({ status: 'absent' });
  });
});
