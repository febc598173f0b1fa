import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';
import tls from 'node:tls';

import type { TlsCertificate } from './tls-certificate';

export interface ScriptedMessage {
  uid: number;
  bytes: Uint8Array;
  /** Overrides RFC822.SIZE. */
  reportedSize?: number;
}

/** The server reads these on each command, so a test may change them between runs. */
export interface ImapScript {
  greeting: string;
  uidValidity: number;
  messages: ScriptedMessage[];
  /** Returns true when it has handled the command in place of the default reply. */
  intercept?: (request: { tag: string; command: string; socket: Socket }) => boolean;
}

export interface ImapServer {
  port: number;
  script: ImapScript;
  /** Each command without its tag, with literals inline. */
  commands: string[];
  stop(): Promise<void>;
}

/** A scripted IMAP server on loopback that accepts any login. A null `certificate` disables TLS. */
export async function startImapServer(
  certificate: TlsCertificate | null,
  overrides: Partial<ImapScript> = {},
): Promise<ImapServer> {
  const script = { greeting: '* OK ready\r\n', uidValidity: 1, messages: [], ...overrides };
  const commands: string[] = [];
  const sockets = new Set<Socket>();

  function serveConnection(socket: Socket) {
    socket.setNoDelay();
    socket.on('error', () => socket.destroy());
    socket.write(script.greeting);
    readCommands(socket, (tag, command) => {
      commands.push(command);
      if (script.intercept?.({ tag, command, socket })) return;
      socket.write(Buffer.concat([...buildReply(script, command), encodeLine(`${tag} OK done`)]));
    });
  }

  const server = certificate
    ? tls.createServer(
        { cert: certificate.certificatePem, key: certificate.privateKeyPem },
        serveConnection,
      )
    : net.createServer(serveConnection);
  server.on('connection', (socket: Socket) => sockets.add(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    script,
    commands,
    async stop() {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
  };
}

function readCommands(socket: Socket, onCommand: (tag: string, command: string) => void) {
  let input = '';
  let literalEnd = 0;
  socket.setEncoding('latin1').on('data', (chunk: string) => {
    input += chunk;
    for (let end; (end = input.indexOf('\r\n', literalEnd)) !== -1;) {
      const marker = /\{(\d+)\}$/.exec(input.slice(literalEnd, end));
      if (marker) {
        literalEnd = end + 2 + Number(marker[1]);
        socket.write('+ go ahead\r\n');
        continue;
      }
      const [tag = '', ...words] = Buffer.from(input.slice(0, end), 'latin1').toString().split(' ');
      input = input.slice(end + 2);
      literalEnd = 0;
      onCommand(tag, words.join(' '));
    }
  });
}

function buildReply({ uidValidity, messages }: ImapScript, command: string): Uint8Array[] {
  const [first = 0, second = 0, third = 0] = (command.match(/\d+/g) ?? []).map(Number);
  if (command.startsWith('EXAMINE')) {
    return [`* ${messages.length} EXISTS`, `* OK [UIDVALIDITY ${uidValidity}] ok`].map(encodeLine);
  }
  if (command.startsWith('UID SEARCH')) {
    const matches = messages.filter(
      (message) => message.uid >= first || message === messages.at(-1),
    );
    return [encodeLine(['* SEARCH', ...matches.map(({ uid }) => uid)].join(' '))];
  }
  if (command.includes('RFC822.SIZE')) {
    return messages
      .filter(({ uid }) => uid >= first && uid <= second)
      .map(({ uid, bytes, reportedSize = bytes.length }) =>
        encodeLine(`* 1 FETCH (UID ${uid} RFC822.SIZE ${reportedSize})`),
      );
  }
  const message = command.includes('BODY.PEEK') && messages.find(({ uid }) => uid === first);
  if (!message) return [];
  const body = message.bytes.subarray(second, second + third);
  return [encodeLine(`* 1 FETCH (UID ${first} BODY[]<0> {${body.length}}`), body, encodeLine(')')];
}

function encodeLine(text: string): Uint8Array {
  return Buffer.from(`${text}\r\n`);
}
