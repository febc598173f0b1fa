import { MailError, type MailErrorCode, type MailLogin } from '../mail-client';
import type { ConnectSocket } from '../mail-socket';
import { encodeString, quoteString, type CommandArgument } from './imap-syntax';
import type { ImapResponse } from './response-parser';
import { openResponseStream } from './response-stream';

const MAX_SERVER_TEXT_LENGTH = 300;
const STATUS_PREFIX = /^\S+ (?:OK|NO|BAD|BYE|PREAUTH) ?(?:\[[^\]]*\] ?)?/i;
/** RFC 5530 codes that blame the server, so they must not pause an account. */
const TEMPORARY_REFUSAL = /^\S+ NO \[(?:UNAVAILABLE|INUSE|LIMIT|SERVERBUG)\]/i;
const PRIVACY_REFUSAL = /^\S+ (?:NO|BAD) \[PRIVACYREQUIRED\]/i;

export interface ImapSession {
  logIn(): Promise<void>;
  /** Resolves with the untagged responses. A `NO` rejects with `refusalCode`. */
  runCommand(
    command: string,
    commandArguments: readonly CommandArgument[],
    refusalCode?: MailErrorCode,
  ): Promise<ImapResponse[]>;
  close(): void;
}

export function openImapSession(connectSocket: ConnectSocket, account: MailLogin): ImapSession {
  const { host, port, isTlsEnabled, username, password } = account;
  const stream = openResponseStream(connectSocket, { host, port, isTlsEnabled });
  const encoder = new TextEncoder();
  let commandCount = 0;
  let isLoggedIn = false;

  function writeLine(text: string) {
    stream.write(encoder.encode(`${text}\r\n`));
  }

  function createServerError(code: MailErrorCode, message: string, responseText: string) {
    // Some servers echo a command that they reject.
    const serverText = responseText
      .replace(STATUS_PREFIX, '')
      .replaceAll(quoteString(password), '***')
      .replaceAll(password, '***')
      .slice(0, MAX_SERVER_TEXT_LENGTH);
    return new MailError(code, message, serverText || null);
  }

  /** Reads up to a continuation request or the tagged completion. */
  async function readResponses(tag: string) {
    const untaggedResponses: ImapResponse[] = [];
    for (;;) {
      const response = await stream.read();
      const { text } = response;
      if (text.startsWith('+') || text.startsWith(`${tag} `)) return { text, untaggedResponses };
      if (/^\* BYE/i.test(text)) {
        throw createServerError('connection-lost', `host ${host} sent BYE`, text);
      }
      untaggedResponses.push(response);
    }
  }

  async function sendCommand(tag: string, command: string, values: readonly CommandArgument[]) {
    let line = `${tag} ${command}`;
    for (const value of values) {
      if (typeof value === 'string') {
        line += ` ${value}`;
        continue;
      }
      writeLine(`${line} {${value.length}}`);
      const result = await readResponses(tag);
      if (!result.text.startsWith('+')) return result;
      stream.write(value);
      line = '';
    }
    writeLine(line);
    return readResponses(tag);
  }

  const runCommand: ImapSession['runCommand'] = async (
    command,
    commandArguments,
    refusalCode = 'server-error',
  ) => {
    commandCount += 1;
    const tag = `A${commandCount}`;
    const { text, untaggedResponses } = await sendCommand(tag, command, commandArguments);
    if (/^A\d+ OK/i.test(text)) return untaggedResponses;
    throw createServerError(classifyRefusal(text, refusalCode), `${command} was refused`, text);
  };

  return {
    runCommand,

    async logIn() {
      const { text: greeting } = await stream.read();
      if (!/^\* (?:OK|PREAUTH)/i.test(greeting)) {
        throw createServerError('server-error', `host ${host} sent no IMAP greeting`, greeting);
      }
      if (!isTlsEnabled && /\bLOGINDISABLED\b/i.test(greeting)) {
        throw new MailError('tls-required', `host ${host} advertises LOGINDISABLED`);
      }
      if (!/^\* PREAUTH/i.test(greeting)) {
        const credentials = [encodeString(username), encodeString(password)];
        await runCommand('LOGIN', credentials, 'authentication-failed');
      }
      isLoggedIn = true;
    },

    close() {
      // A read-only session has nothing to commit, so the reply is not awaited.
      if (isLoggedIn) writeLine(`A${commandCount + 1} LOGOUT`);
      stream.close();
    },
  };
}

function classifyRefusal(text: string, refusalCode: MailErrorCode): MailErrorCode {
  if (PRIVACY_REFUSAL.test(text)) return 'tls-required';
  return /^A\d+ NO/i.test(text) && !TEMPORARY_REFUSAL.test(text) ? refusalCode : 'server-error';
}
