import { MAX_FILE_SIZE } from '@/constants/limits';

import { MAIL_HEADER_SIZE, MailError, type MailClient, type MailEvent } from '../mail-client';
import type { ConnectSocket } from '../mail-socket';
import { openImapSession, type ImapSession } from './imap-session';
import { encodeFolderName, quoteString } from './imap-syntax';
import type { ImapResponse } from './response-parser';

const SIZE_BATCH_LENGTH = 200;
const FETCH_UID = /^\* \d+ FETCH .*?\bUID (\d+)/i;

export function createImapClient(connectSocket: ConnectSocket): MailClient {
  return {
    async testConnection(account) {
      const session = openImapSession(connectSocket, account);
      try {
        await session.logIn();
        const { messageCount } = await examineFolder(session, account.folder);
        return { messageCount };
      } finally {
        session.close();
      }
    },

    async *fetchSince(account, cursor) {
      const session = openImapSession(connectSocket, account);
      try {
        await session.logIn();
        const { uidValidity, messageCount } = await examineFolder(session, account.folder);
        const lastUid = uidValidity === cursor.uidValidity ? cursor.lastUid : 0;
        // Some servers reject a `*` range in an empty folder.
        const uids = messageCount === 0 ? [] : await searchUids(session, lastUid);
        yield { type: 'folder', uidValidity, pendingCount: uids.length };

        yield* fetchMessages(session, uids);
      } finally {
        session.close();
      }
    },
  };
}

/**
 * A refusal can be an outage of the whole server, so a refused message is passed over only after
 * a later one has been served and a second request has failed too.
 */
async function* fetchMessages(session: ImapSession, sortedUids: readonly number[]) {
  const refusals: { uid: number; isOversized: boolean; error: MailError }[] = [];
  for (let start = 0; start < sortedUids.length; start += SIZE_BATCH_LENGTH) {
    const batch = sortedUids.slice(start, start + SIZE_BATCH_LENGTH);
    const oversizedUids = await findOversizedUids(session, batch);
    for (const uid of batch) {
      const isOversized = oversizedUids.has(uid);
      const result = await fetchMessage(session, uid, isOversized).catch(catchRefusal);
      if (result instanceof MailError) {
        refusals.push({ uid, isOversized, error: result });
      } else if (result) {
        for (const refusal of refusals.splice(0)) {
          const event = await retryMessage(session, refusal.uid, refusal.isOversized);
          if (event) yield event;
        }
        yield result;
      }
    }
  }
  if (refusals[0]) throw refusals[0].error;
}

/** Returns the server's refusal of a command and rethrows every other failure. */
function catchRefusal(error: unknown): MailError {
  if (error instanceof MailError && error.code === 'server-error') return error;
  throw error;
}

async function retryMessage(
  session: ImapSession,
  uid: number,
  isOversized: boolean,
): Promise<MailEvent | null> {
  const result = await fetchMessage(session, uid, isOversized).catch(catchRefusal);
  if (!(result instanceof MailError)) return result;
  const header = await fetchLiteral(session, uid, '(BODY.PEEK[HEADER])').catch(catchRefusal);
  const bytes = header instanceof MailError ? undefined : header;
  return { type: 'refused', uid, bytes: bytes ?? new Uint8Array() };
}

/** `EXAMINE` opens the folder read-only, so the server cannot change a flag. */
async function examineFolder(session: ImapSession, folder: string) {
  const folderName = quoteString(encodeFolderName(folder));
  const responses = await session.runCommand('EXAMINE', [folderName], 'folder-not-found');
  const uidValidity = findNumber(responses, /^\* OK \[UIDVALIDITY (\d+)\]/i);
  const messageCount = findNumber(responses, /^\* (\d+) EXISTS/i);
  if (uidValidity === null || messageCount === null) {
    throw new MailError('server-error', 'EXAMINE response lacks UIDVALIDITY or EXISTS');
  }
  return { uidValidity, messageCount };
}

async function searchUids(session: ImapSession, lastUid: number): Promise<number[]> {
  const responses = await session.runCommand('UID SEARCH', [`UID ${lastUid + 1}:*`]);
  const uids = responses
    .filter(({ text }) => /^\* SEARCH/i.test(text))
    .flatMap(({ text }) => text.match(/\d+/g) ?? [])
    .map(Number);
  // UID n:* always matches the last message (RFC 3501), so filter by lastUid.
  return uids.filter((uid) => uid > lastUid).sort((left, right) => left - right);
}

async function findOversizedUids(session: ImapSession, sortedUids: readonly number[]) {
  const range = `${Math.min(...sortedUids)}:${Math.max(...sortedUids)}`;
  const responses = await session.runCommand('UID FETCH', [range, '(RFC822.SIZE)']);
  return new Set(
    responses
      .filter((response) => (findNumber([response], /RFC822\.SIZE (\d+)/i) ?? 0) > MAX_FILE_SIZE)
      .map((response) => findNumber([response], FETCH_UID)),
  );
}

/** Resolves null when another client has deleted the message since the search. */
async function fetchMessage(
  session: ImapSession,
  uid: number,
  isOversized: boolean,
): Promise<MailEvent | null> {
  // RFC822.SIZE is an estimate on some servers, so the download itself is bounded too.
  const items = `(BODY.PEEK[]<0.${isOversized ? MAIL_HEADER_SIZE : MAX_FILE_SIZE + 1}>)`;
  const bytes = await fetchLiteral(session, uid, items);
  if (!bytes) return null;
  return {
    type: isOversized || bytes.length > MAX_FILE_SIZE ? 'oversized' : 'message',
    uid,
    bytes,
  };
}

async function fetchLiteral(session: ImapSession, uid: number, items: string) {
  const responses = await session.runCommand('UID FETCH', [String(uid), items]);
  const [bytes] = responses
    .filter((response) => findNumber([response], FETCH_UID) === uid)
    .flatMap(({ literals }) => literals);
  return bytes;
}

function findNumber(responses: readonly ImapResponse[], pattern: RegExp): number | null {
  for (const { text } of responses) {
    const match = pattern.exec(text);
    if (match) return Number(match[1]);
  }
  return null;
}
