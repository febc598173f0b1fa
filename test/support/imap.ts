import { createImapClient } from '@/platform/imap/imap-client';
import type { MailEvent, MailLogin } from '@/platform/mail-client';

import { startImapServer, type ImapScript } from '../../dev/node/imap-server';
import { createNodeSocketConnector } from '../../dev/node/mail-socket';
import { createTlsCertificate, type TlsCertificate } from '../../dev/node/tls-certificate';

const localhostCertificate = createTlsCertificate('localhost');
const stopCallbacks: (() => Promise<void>)[] = [];

afterEach(() => Promise.all(stopCallbacks.splice(0).map((stop) => stop())));

export const INITIAL_CURSOR = { uidValidity: null, lastUid: 0 };

/** Starts a scripted server for one test, and a real client that trusts its certificate. */
export async function startImapFixture(
  script: Partial<ImapScript> = {},
  certificate: TlsCertificate | null = localhostCertificate,
) {
  const server = await startImapServer(certificate, script);
  stopCallbacks.push(server.stop);
  const account: MailLogin = {
    host: 'localhost',
    port: server.port,
    isTlsEnabled: certificate !== null,
    username: 'anna',
    password: 'secret',
    folder: 'INBOX',
  };
  const { certificatePem } = certificate ?? localhostCertificate;
  return { server, account, client: createImapClient(createNodeSocketConnector(certificatePem)) };
}

/** Answers the commands that match `pattern` with `reply`, in which `$tag` is the command's tag. */
export function replyTo(pattern: RegExp, reply: string): ImapScript['intercept'] {
  return ({ tag, command, socket }) => {
    if (!pattern.test(command)) return false;
    socket.write(`${reply.replace('$tag', tag)}\r\n`);
    return true;
  };
}

/** Drops the connection part-way through the body of one message. */
export function disconnectDuringMessage(uid: number): ImapScript['intercept'] {
  return ({ command, socket }) => {
    if (!command.startsWith(`UID FETCH ${uid} (BODY`)) return false;
    socket.end(`* 1 FETCH (UID ${uid} BODY[]<0> {500}\r\nSubject: trunc`);
    return true;
  };
}

export async function collectEvents(events: AsyncIterable<MailEvent>): Promise<MailEvent[]> {
  const collectedEvents: MailEvent[] = [];
  for await (const event of events) collectedEvents.push(event);
  return collectedEvents;
}
