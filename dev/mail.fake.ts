import { MAX_FILE_SIZE } from '@/constants/limits';
import type { Bytes } from '@/lib/bytes';
import { MailError, type MailClient, type MailLogin } from '@/platform/mail-client';

/** The only login that the fake accepts, on any host. */
export const TEST_MAIL_LOGIN = {
  username: 'studio.ferri@pec.example',
  password: 'faldone-test',
  folder: 'INBOX',
};

const SLOW_MESSAGE_DELAY_MS = 1500;

export type MailOutcome =
  'success' | 'slow' | 'authentication-failed' | 'unreachable' | 'timeout' | 'connection-lost';

export interface FakeMailClient extends MailClient {
  /** `connection-lost` drops the connection after one message. */
  setOutcome(outcome: MailOutcome): void;
  /** Replaces the folder, which changes its UIDVALIDITY and numbers the messages from 1. */
  setMessages(messages: readonly Bytes[]): void;
  addMessage(message: Bytes): void;
  getConnectionCount(): number;
  getDownloadCount(): number;
}

export function createFakeMailClient(): FakeMailClient {
  let outcome: MailOutcome = 'success';
  let messages: Bytes[] = [];
  let uidValidity = 1;
  let connectionCount = 0;
  let downloadCount = 0;

  function openFolder({ host, username, password, folder }: MailLogin): Promise<Bytes[]> {
    connectionCount += 1;
    if (outcome === 'unreachable' || outcome === 'timeout') {
      return Promise.reject(new MailError(outcome, `host ${host} does not respond`));
    }
    if (
      outcome === 'authentication-failed' ||
      username !== TEST_MAIL_LOGIN.username ||
      password !== TEST_MAIL_LOGIN.password
    ) {
      return Promise.reject(
        new MailError('authentication-failed', 'LOGIN was refused', 'Authentication failed.'),
      );
    }
    if (folder !== TEST_MAIL_LOGIN.folder) {
      const serverText = `Mailbox doesn't exist: ${folder}`;
      return Promise.reject(new MailError('folder-not-found', 'EXAMINE was refused', serverText));
    }
    return Promise.resolve(messages);
  }

  return {
    async testConnection(account) {
      return { messageCount: (await openFolder(account)).length };
    },

    async *fetchSince(account, cursor) {
      const lastUid = cursor.uidValidity === uidValidity ? cursor.lastUid : 0;
      const pendingMessages = (await openFolder(account)).slice(lastUid);
      yield { type: 'folder', uidValidity, pendingCount: pendingMessages.length };

      for (const [index, bytes] of pendingMessages.entries()) {
        if (outcome === 'connection-lost' && index > 0) {
          throw new MailError('connection-lost', `host ${account.host} closed the connection`);
        }
        if (outcome === 'slow') {
          await new Promise((resolve) => setTimeout(resolve, SLOW_MESSAGE_DELAY_MS));
        }
        const uid = lastUid + index + 1;
        if (bytes.length > MAX_FILE_SIZE) {
          yield { type: 'oversized', uid };
        } else {
          downloadCount += 1;
          yield { type: 'message', uid, bytes };
        }
      }
    },

    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    setMessages(nextMessages) {
      messages = [...nextMessages];
      uidValidity += 1;
    },
    addMessage(message) {
      messages.push(message);
    },
    getConnectionCount: () => connectionCount,
    getDownloadCount: () => downloadCount,
  };
}
