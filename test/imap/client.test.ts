import { collectEvents, INITIAL_CURSOR } from '../support/imap';
import { startDovecot, type Dovecot } from './dovecot';

const MESSAGE = Buffer.from('Subject: Caffè\r\n\r\nA1 OK {5}\r\n');

let dovecot: Dovecot;
beforeAll(async () => {
  dovecot = await startDovecot();
});
afterAll(() => dovecot.stop());

describe('the IMAP client against Dovecot', () => {
  it.each(['a"b\\c d', 'perché€'])('logs in with the password %j', async (password) => {
    const { account } = dovecot.createMailbox(password);

    await expect(dovecot.client.testConnection(account)).resolves.toEqual({ messageCount: 0 });
  });

  it('reports a wrong password', async () => {
    const { account } = dovecot.createMailbox();

    await expect(
      dovecot.client.testConnection({ ...account, password: 'wrong' }),
    ).rejects.toMatchObject({
      code: 'authentication-failed',
      serverText: 'Authentication failed.',
    });
  });

  it('rejects a host name that the certificate does not list', async () => {
    const { account } = dovecot.createMailbox();

    await expect(
      dovecot.client.testConnection({ ...account, host: '127.0.0.1' }),
    ).rejects.toMatchObject({ code: 'tls-failed' });
  });

  it('reports a missing folder', async () => {
    const { account } = dovecot.createMailbox();

    await expect(
      dovecot.client.testConnection({ ...account, folder: 'Fatture' }),
    ).rejects.toMatchObject({ code: 'folder-not-found' });
  });

  it('opens a folder with a non-ASCII name', async () => {
    const { account, createFolder, deliver } = dovecot.createMailbox();
    const folder = 'Contabilità & "più"';
    createFolder(folder);
    deliver(MESSAGE, folder);

    await expect(dovecot.client.testConnection({ ...account, folder })).resolves.toEqual({
      messageCount: 1,
    });
  });

  it('downloads a message byte for byte', async () => {
    const { account, deliver } = dovecot.createMailbox();
    deliver(MESSAGE);

    const [, event] = await collectEvents(dovecot.client.fetchSince(account, INITIAL_CURSOR));

    expect(event?.type === 'message' && MESSAGE.equals(event.bytes)).toBe(true);
  });

  it('leaves a downloaded message unread and recent', async () => {
    const { account, deliver, readFlags } = dovecot.createMailbox();
    deliver(MESSAGE);

    await collectEvents(dovecot.client.fetchSince(account, INITIAL_CURSOR));

    expect(readFlags()).toBe('flags: \\Recent');
  });
});
