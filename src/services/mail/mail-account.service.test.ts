import { TEST_MAIL_ACCOUNT } from '../../../test/support/stand-ins';
import { expirePro } from '../../../test/support/activate-pro';
import {
  buildInvoicePec,
  createMailServices,
  listInvoiceNumbers,
} from '../../../test/support/mail';
import { removeMailPasswords } from './mail-passwords';

describe('saveAccount', () => {
  it('stores the password only in secure storage, under mail.<id>', async () => {
    const { platform, database, accountId } = await createMailServices();

    const rows = await database.getAll('SELECT * FROM mail_accounts');

    expect(platform.secureStorage.entries.get(`mail.${accountId}`)).toBe('faldone-test');
    expect(JSON.stringify(rows)).not.toContain('faldone-test');
  });

  it('keeps the stored password when an edit leaves the field empty', async () => {
    const { editAccount, syncNow } = await createMailServices();

    await editAccount({ label: 'Studio', password: '' });

    expect(await syncNow()).toMatchObject({ status: 'completed' });
  });

  it.each([{ host: 'other.example' }, { username: 'other' }, { isTlsEnabled: false }])(
    'requires the password again after the change %j',
    async (changes) => {
      const { editAccount } = await createMailServices({ isPec: false });

      await expect(editAccount({ ...changes, password: '' })).rejects.toThrow('passwordAgain');
    },
  );

  it.each([
    [{ isTlsEnabled: false }, 'isTlsEnabled'],
    [{ host: 'https://imap.example/' }, 'host'],
    [{ port: '0' }, 'port'],
    [{ port: '65536' }, 'port'],
    [{ port: '9e2' }, 'port'],
    [{ username: ' ' }, 'username'],
    [{ folder: '' }, 'folder'],
  ])('rejects a PEC account with %j', async (changes, field) => {
    const { editAccount } = await createMailServices();

    await expect(editAccount(changes)).rejects.toMatchObject({ issues: [{ path: [field] }] });
  });

  it('keeps the old host when the new password cannot be stored', async () => {
    const { platform, editAccount, getAccount } = await createMailServices();
    platform.secureStorage.isFailing = true;

    await expect(editAccount({ host: 'other.example' })).rejects.toThrow();

    expect((await getAccount()).settings.host).toBe(TEST_MAIL_ACCOUNT.host);
  });

  it.each([
    [{ label: 'Renamed' }, 1],
    [{ folder: 'Fatture' }, 0],
    [{ host: 'other.example' }, 0],
  ])('after the edit %j leaves lastUid at %i', async (changes, lastUid) => {
    const { mailClient, syncNow, editAccount, getAccount } = await createMailServices();
    mailClient.addMessage(buildInvoicePec('1'));
    await syncNow();

    await editAccount(changes);

    expect(await getAccount()).toMatchObject({ lastUid });
  });

  it('needs PRO', async () => {
    const services = await createMailServices();
    await expirePro(services);

    await expect(services.editAccount({})).rejects.toMatchObject({ code: 'pro-required' });
  });
});

describe('deleteAccount', () => {
  it('removes only its own password, also without PRO', async () => {
    const services = await createMailServices();
    const { mailAccountService, platform, accountId } = services;
    const otherId = await mailAccountService.saveAccount(null, TEST_MAIL_ACCOUNT);
    await expirePro(services);

    await mailAccountService.deleteAccount(accountId);

    const keys = [...platform.secureStorage.entries.keys()];
    expect(keys.filter((key) => key.startsWith('mail.'))).toEqual([`mail.${otherId}`]);
  });

  it('keeps the imported documents', async () => {
    const services = await createMailServices();
    services.mailClient.addMessage(buildInvoicePec('1'));
    await services.syncNow();

    await services.mailAccountService.deleteAccount(services.accountId);

    expect(await listInvoiceNumbers(services)).toEqual(['1']);
  });
});

describe('testConnection', () => {
  it('uses the stored password when the field is empty', async () => {
    const { mailAccountService, accountId } = await createMailServices();

    const result = await mailAccountService.testConnection(accountId, {
      ...TEST_MAIL_ACCOUNT,
      password: '',
    });

    expect(result).toEqual({ messageCount: 0 });
  });

  it('does not send the stored password to another host', async () => {
    const { mailAccountService, mailClient, accountId } = await createMailServices();
    const values = { ...TEST_MAIL_ACCOUNT, host: 'other.example', password: '' };

    await expect(mailAccountService.testConnection(accountId, values)).rejects.toThrow();

    expect(mailClient.getConnectionCount()).toBe(0);
  });

  it('does not connect while offline', async () => {
    const { mailAccountService, mailClient, platform } = await createMailServices();
    platform.device.isOnline = false;

    const result = await mailAccountService.testConnection(null, TEST_MAIL_ACCOUNT);

    expect(result).toMatchObject({ error: { code: 'offline' } });
    expect(mailClient.getConnectionCount()).toBe(0);
  });
});

describe('removeMailPasswords', () => {
  it('leaves no mail entry in secure storage', async () => {
    const { secureStorage } = (await createMailServices()).platform;

    await removeMailPasswords(secureStorage);

    expect([...secureStorage.entries.keys()].filter((key) => key.startsWith('mail'))).toEqual([]);
  });
});
