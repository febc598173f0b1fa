import {
  createNodeSocketConnector,
  createTlsCertificate,
  startImapServer,
} from '../../../test/support/stand-ins';
import { replyTo, startImapFixture } from '../../../test/support/imap';
import { createImapClient } from './imap-client';

afterEach(() => jest.useRealTimers());

describe('login', () => {
  it.each([
    ['quotes and backslashes', 'a"b\\c', '"a\\"b\\\\c"'],
    ['accents', 'perché', '{7}\r\nperché'],
    ['a line break', 'a\r\nA9 DELETE x', '{14}\r\na\r\nA9 DELETE x'],
  ])('sends a password with %s as one argument', async (_, password, expectedArgument) => {
    const { client, account, server } = await startImapFixture();

    await client.testConnection({ ...account, password });

    expect(server.commands.slice(0, 2)).toEqual([
      `LOGIN "anna" ${expectedArgument}`,
      'EXAMINE "INBOX"',
    ]);
  });

  it.each([
    ['NO [AUTHENTICATIONFAILED] Refused.', 'authentication-failed'],
    ['NO Refused.', 'authentication-failed'],
    ['NO [UNAVAILABLE] Refused.', 'server-error'],
    ['BAD Refused.', 'server-error'],
    ['NO [PRIVACYREQUIRED] Refused.', 'tls-required'],
  ])('reports "%s" as %s with the server text', async (reply, code) => {
    const { client, account } = await startImapFixture({
      intercept: replyTo(/^LOGIN/, `$tag ${reply}`),
    });

    await expect(client.testConnection(account)).rejects.toMatchObject({
      code,
      serverText: 'Refused.',
    });
  });

  it('removes an echoed password from the server text', async () => {
    const { client, account } = await startImapFixture({
      intercept: replyTo(/^LOGIN/, '$tag BAD LOGIN "anna" "se\\"cret" (se"cret)'),
    });

    await expect(client.testConnection({ ...account, password: 'se"cret' })).rejects.toMatchObject({
      serverText: 'LOGIN "anna" *** (***)',
    });
  });

  it('sends no password to a server that forbids unencrypted login', async () => {
    const greeting = '* OK [CAPABILITY IMAP4rev1 STARTTLS LOGINDISABLED] ready\r\n';
    const { client, account, server } = await startImapFixture({ greeting }, null);

    await expect(client.testConnection(account)).rejects.toMatchObject({ code: 'tls-required' });
    expect(server.commands).toEqual([]);
  });

  it('sends no password to a server that does not speak IMAP', async () => {
    const { client, account, server } = await startImapFixture({ greeting: '+OK POP3 ready\r\n' });

    await expect(client.testConnection(account)).rejects.toMatchObject({
      code: 'server-error',
      serverText: '+OK POP3 ready',
    });
    expect(server.commands).toEqual([]);
  });
});

describe('connection', () => {
  it('sends no password when the certificate names another host', async () => {
    const certificate = createTlsCertificate('other.example');
    const { client, account, server } = await startImapFixture({}, certificate);

    await expect(client.testConnection(account)).rejects.toMatchObject({
      code: 'tls-failed',
      serverText: expect.stringContaining('other.example'),
    });
    expect(server.commands).toEqual([]);
  });

  it('sends no password when the certificate is not trusted', async () => {
    const { account, server } = await startImapFixture();
    const { certificatePem } = createTlsCertificate('localhost');
    const client = createImapClient(createNodeSocketConnector(certificatePem));

    await expect(client.testConnection(account)).rejects.toMatchObject({ code: 'tls-failed' });
    expect(server.commands).toEqual([]);
  });

  it('works without TLS when the account turns it off', async () => {
    const { client, account } = await startImapFixture({}, null);

    await expect(client.testConnection(account)).resolves.toEqual({ messageCount: 0 });
  });

  it('reports a closed port as unreachable', async () => {
    const { client, account } = await startImapFixture();
    const stoppedServer = await startImapServer(null);
    await stoppedServer.stop();

    await expect(
      client.testConnection({ ...account, port: stoppedServer.port }),
    ).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('reports the reason that the server gives for closing', async () => {
    const { client, account } = await startImapFixture({
      intercept: replyTo(/^EXAMINE/, '* BYE Shutting down.'),
    });

    await expect(client.testConnection(account)).rejects.toMatchObject({
      code: 'connection-lost',
      serverText: 'Shutting down.',
    });
  });

  it('times out after 15 seconds when the server never answers a command', async () => {
    const { client, account } = await startImapFixture({
      intercept: () => {
        jest.advanceTimersByTime(15_000);
        return true;
      },
    });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

    await expect(client.testConnection(account)).rejects.toMatchObject({ code: 'timeout' });
  });

  it('times out when the server never completes the TLS handshake', async () => {
    const { client, account } = await startImapFixture(
      { greeting: '', intercept: () => true },
      null,
    );
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

    const result = client.testConnection({ ...account, isTlsEnabled: true });
    jest.advanceTimersByTime(15_000);

    await expect(result).rejects.toMatchObject({ code: 'timeout' });
  });
});
