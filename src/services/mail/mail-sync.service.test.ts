import { TEST_MAIL_ACCOUNT } from '../../../test/support/stand-ins';
import { expirePro } from '../../../test/support/activate-pro';
import { disconnectDuringMessage, startImapFixture } from '../../../test/support/imap';
import {
  buildInvoicePec,
  createMailServices,
  listInvoiceNumbers,
} from '../../../test/support/mail';
import { TEST_NOW } from '../../../test/support/test-services';

type MailServices = Awaited<ReturnType<typeof createMailServices>>;

async function createServicesWithInvoices(...numbers: string[]) {
  const services = await createMailServices();
  services.mailClient.setMessages(numbers.map((number) => buildInvoicePec(number)));
  return services;
}

function runAfterFirstMessage({ mailSyncService, accountId }: MailServices, action: () => unknown) {
  const unsubscribe = mailSyncService.store.subscribe((runs) => {
    if (runs[accountId]?.processedCount !== 1) return;
    unsubscribe();
    action();
  });
}

describe('a sync', () => {
  it('imports the new messages and records its position and time', async () => {
    const services = await createServicesWithInvoices('1', '2');

    await services.syncNow();

    expect(await listInvoiceNumbers(services)).toEqual(['1', '2']);
    expect(await services.getAccount()).toMatchObject({
      lastUid: 2,
      lastSyncAt: TEST_NOW.toISOString(),
    });
  });

  it('reads only the messages that arrived since the last one', async () => {
    const { mailClient, syncNow } = await createServicesWithInvoices('1');
    await syncNow();
    mailClient.addMessage(buildInvoicePec('2'));

    expect(await syncNow()).toMatchObject({ processedCount: 1, newInvoiceCount: 1 });
  });

  it('loses and repeats nothing when UIDVALIDITY changes', async () => {
    const services = await createServicesWithInvoices('1', '2');
    await services.syncNow();
    services.mailClient.setMessages([buildInvoicePec('3'), buildInvoicePec('1')]);

    expect(await services.syncNow()).toMatchObject({ newEmailCount: 1, newInvoiceCount: 1 });
    expect(await listInvoiceNumbers(services)).toEqual(['1', '2', '3']);
  });

  it('resumes after the connection is cut in mid-message', async () => {
    const { server, client, account } = await startImapFixture({
      messages: [1, 2, 3].map((uid) => ({ uid, bytes: buildInvoicePec(String(uid)) })),
      intercept: disconnectDuringMessage(2),
    });
    const services = await createMailServices({ ...account, port: String(account.port) }, client);
    expect(await services.syncNow()).toMatchObject({ error: { code: 'connection-lost' } });
    server.script.intercept = undefined;

    expect(await services.syncNow()).toMatchObject({ processedCount: 2, newInvoiceCount: 2 });
    expect(await listInvoiceNumbers(services)).toEqual(['1', '2', '3']);
  });

  it('fetches a message again when it could not be stored', async () => {
    const services = await createServicesWithInvoices('1');
    services.platform.sqlite.beforeStatement = (sql) => {
      if (sql.includes('INTO invoices')) throw new Error('database or disk is full');
    };
    expect(await services.syncNow()).toMatchObject({ error: { code: 'storage-failed' } });
    services.platform.sqlite.beforeStatement = null;

    await services.syncNow();

    expect(await listInvoiceNumbers(services)).toEqual(['1']);
  });

  it('stops after the current message on request', async () => {
    const services = await createServicesWithInvoices('1', '2', '3');
    runAfterFirstMessage(services, () => services.mailSyncService.stopSync(services.accountId));

    expect(await services.syncNow()).toMatchObject({ status: 'stopped' });
    expect(await services.getAccount()).toMatchObject({ lastUid: 1, lastSyncAt: null });
  });

  it('does not write its position to an account that was edited meanwhile', async () => {
    const services = await createServicesWithInvoices('1', '2', '3');
    runAfterFirstMessage(services, () => services.editAccount({ folder: 'Fatture' }));

    expect(await services.syncNow()).toMatchObject({ status: 'stopped' });
    expect(await services.getAccount()).toMatchObject({ lastUid: 0 });
  });

  it('is shared by overlapping requests', async () => {
    const { mailSyncService, mailClient, syncNow } = await createServicesWithInvoices('1');

    await Promise.all([syncNow(), mailSyncService.syncAutomatically(), syncNow()]);

    expect(mailClient.getConnectionCount()).toBe(1);
  });
});

describe('automatic sync', () => {
  it('pauses after a refused login and records the server text', async () => {
    const { mailSyncService, mailClient, getAccount } = await createMailServices({ password: 'x' });

    await mailSyncService.syncAutomatically();
    await mailSyncService.syncAutomatically();

    expect(mailClient.getConnectionCount()).toBe(1);
    expect((await getAccount()).lastError).toEqual({
      code: 'authentication-failed',
      serverText: 'Authentication failed.',
    });
  });

  it('stays paused when a manual retry fails for another reason', async () => {
    const { mailSyncService, mailClient, syncNow } = await createMailServices({ password: 'x' });
    await syncNow();
    mailClient.setOutcome('unreachable');
    await syncNow();

    expect(await mailSyncService.syncAutomatically()).toEqual([]);
  });

  it('resumes once the account is edited', async () => {
    const { mailSyncService, editAccount, syncNow } = await createMailServices({ password: 'x' });
    await syncNow();

    await editAccount({ password: TEST_MAIL_ACCOUNT.password });

    expect(await mailSyncService.syncAutomatically()).toMatchObject([{ status: 'completed' }]);
  });

  it('pauses when the password is missing, as after a restore', async () => {
    const { mailSyncService, platform, accountId, getAccount } = await createMailServices();
    platform.secureStorage.entries.delete(`mail.${accountId}`);

    await mailSyncService.syncAutomatically();

    expect(await getAccount()).toMatchObject({
      isPaused: true,
      lastError: { code: 'password-missing' },
    });
  });

  it.each(['unreachable', 'timeout'] as const)('retries after the error %s', async (code) => {
    const { mailSyncService, mailClient, getAccount } = await createServicesWithInvoices('1');
    mailClient.setOutcome(code);
    await mailSyncService.syncAutomatically();
    expect(await getAccount()).toMatchObject({ lastUid: 0, lastError: { code } });
    mailClient.setOutcome('success');

    await mailSyncService.syncAutomatically();

    expect(await getAccount()).toMatchObject({ lastUid: 1, lastError: null });
  });

  it('continues with the next account after one fails', async () => {
    const { mailAccountService, mailSyncService } = await createMailServices({ password: 'x' });
    await mailAccountService.saveAccount(null, TEST_MAIL_ACCOUNT);

    const runs = await mailSyncService.syncAutomatically();

    expect(runs).toMatchObject([{ status: 'failed' }, { status: 'completed' }]);
  });

  it.each<[string, (services: MailServices) => unknown]>([
    ['offline', ({ platform }) => (platform.device.isOnline = false)],
    ['PRO has lapsed', expirePro],
    ['it is turned off', ({ editAccount }) => editAccount({ isAutoImportEnabled: false })],
  ])('does not connect or record an error when %s', async (_, arrange) => {
    const services = await createMailServices();
    await arrange(services);

    await services.mailSyncService.syncAutomatically();

    expect(services.mailClient.getConnectionCount()).toBe(0);
    expect(await services.getAccount()).toMatchObject({ lastError: null });
  });
});
