import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net, { type AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { createImapClient } from '@/platform/imap/imap-client';
import type { MailLogin } from '@/platform/mail-client';

import { createNodeSocketConnector } from '../../dev/node/mail-socket';
import { createTlsCertificate } from '../../dev/node/tls-certificate';
import { buildDovecotConfig } from './dovecot-config';

const STARTUP_ATTEMPT_COUNT = 200;
const STARTUP_RETRY_DELAY_MS = 50;
// Debian keeps dovecot in /usr/sbin, which an ordinary user's PATH lacks.
const environment = { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` };

export type Dovecot = Awaited<ReturnType<typeof startDovecot>>;

/** Starts Dovecot on loopback with a temporary configuration, certificate and mail store. */
export async function startDovecot() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'faldone-imap-'));
  const configPath = path.join(directory, 'dovecot.conf');
  const port = await findFreePort();
  const { certificatePem, privateKeyPem } = createTlsCertificate('localhost');
  const owner = getMailOwner();

  fs.writeFileSync(path.join(directory, 'certificate.pem'), certificatePem);
  fs.writeFileSync(path.join(directory, 'key.pem'), privateKeyPem);
  fs.mkdirSync(path.join(directory, 'users'));
  fs.writeFileSync(configPath, buildDovecotConfig({ directory, port, ...owner }));
  fs.chownSync(directory, owner.uid, owner.gid);

  const server = spawn('dovecot', ['-F', '-c', configPath], {
    env: environment,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(server, 'spawn').catch((cause: unknown) => {
    throw new Error('cannot start dovecot; install the dovecot-imapd package', { cause });
  });
  const exit = once(server, 'exit');
  const stop = async () => {
    server.kill();
    await exit;
    fs.rmSync(directory, { recursive: true, maxRetries: 5 });
  };
  await waitForPort(port).catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  let userCount = 0;

  return {
    client: createImapClient(createNodeSocketConnector(certificatePem)),
    stop,

    /** Creates a user with an empty mailbox. */
    createMailbox(password = 'secret') {
      userCount += 1;
      const username = `user${userCount}`;
      const entry = `${username}:{PLAIN.B64}${Buffer.from(password).toString('base64')}\n`;
      fs.writeFileSync(path.join(directory, 'users', username), entry);
      const runDoveadm = (command: string, values: string[], input?: Uint8Array) => {
        const options = ['-c', configPath, ...command.split(' '), '-u', username, ...values];
        return execFileSync('doveadm', options, { env: environment, input, encoding: 'utf8' });
      };
      const account: MailLogin = {
        host: 'localhost',
        port,
        isTlsEnabled: true,
        username,
        password,
        folder: 'INBOX',
      };
      return {
        account,
        createFolder: (folder: string) => runDoveadm('mailbox create', [folder]),
        deleteFolder: (folder: string) => runDoveadm('mailbox delete', [folder]),
        deliver: (bytes: Uint8Array, folder = 'INBOX') => runDoveadm('save', ['-m', folder], bytes),
        readFlags: () => runDoveadm('fetch', ['flags', 'all']).trim(),
      };
    },
  };
}

/** Dovecot refuses to serve mail as root. */
function getMailOwner() {
  const user = os.userInfo().uid === 0 ? 'nobody' : os.userInfo().username;
  const readId = (option: string) => execFileSync('id', [option, user]).toString().trim();
  return { user, group: readId('-gn'), uid: Number(readId('-u')), gid: Number(readId('-g')) };
}

async function findFreePort(): Promise<number> {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function waitForPort(port: number): Promise<void> {
  for (let attempt = 0; attempt < STARTUP_ATTEMPT_COUNT; attempt += 1) {
    const socket = net.connect(port, '127.0.0.1');
    const isListening = await once(socket, 'connect').then(
      () => true,
      () => false,
    );
    socket.destroy();
    if (isListening) return;
    await delay(STARTUP_RETRY_DELAY_MS);
  }
  throw new Error(`dovecot is not listening on port ${port}`);
}
