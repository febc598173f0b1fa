import { MAX_FILE_SIZE } from '@/constants/limits';
import type { Bytes } from '@/lib/bytes';
import { waitForTimeout } from '@/lib/scheduling';
import {
  MAIL_HEADER_SIZE,
  MailError,
  type MailClient,
  type MailLogin,
} from '@/platform/mail-client';
import { toAccountValues, type MailAccountValues } from '@/services/mail/mail-account.schema';

import type { SigningSubtle } from '../test/builders/certificate-signature';
import { buildSampleMessages } from './samples/build-sample-messages';

/** The fake accepts only this username, password and folder, on any host. */
export const TEST_MAIL_ACCOUNT: MailAccountValues = {
  ...toAccountValues(null),
  label: 'PEC dello studio',
  host: 'imap.pec.example',
  username: 'studio.ferri@pec.example',
  password: 'faldone-test',
  isPec: true,
};

const SLOW_MESSAGE_DELAY_MS = 1500;

export type MailOutcome = 'success' | 'slow' | 'authentication-failed' | 'unreachable' | 'timeout';

export interface FakeMailClient extends MailClient {
  setOutcome(outcome: MailOutcome): void;
  /** Replaces the folder, which changes its UIDVALIDITY and numbers the messages from 1. */
  setMessages(messages: readonly Bytes[]): void;
  addMessage(message: Bytes): void;
  getConnectionCount(): number;
}

/** With `subtle`, which signs them, the folder starts with the sample PEC messages. */
export function createFakeMailClient(subtle?: SigningSubtle): FakeMailClient {
  let outcome: MailOutcome = 'success';
  let sampleMessages: Promise<Bytes[]> | null = null;
  let messages: Bytes[] = [];
  let uidValidity = 1;
  let connectionCount = 0;

  async function openFolder({ host, username, password, folder }: MailLogin): Promise<Bytes[]> {
    connectionCount += 1;
    if (outcome === 'unreachable' || outcome === 'timeout') {
      throw new MailError(outcome, `host ${host} does not respond`);
    }
    if (
      outcome === 'authentication-failed' ||
      username !== TEST_MAIL_ACCOUNT.username ||
      password !== TEST_MAIL_ACCOUNT.password
    ) {
      throw new MailError('authentication-failed', 'LOGIN was refused', 'Authentication failed.');
    }
    if (folder !== TEST_MAIL_ACCOUNT.folder) {
      const serverText = `Mailbox doesn't exist: ${folder}`;
      throw new MailError('folder-not-found', 'EXAMINE was refused', serverText);
    }
    sampleMessages ??= subtle ? buildSampleMessages(subtle) : Promise.resolve([]);
    return [...(await sampleMessages), ...messages];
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
        if (outcome === 'slow') {
          await waitForTimeout(SLOW_MESSAGE_DELAY_MS);
        }
        const uid = lastUid + index + 1;
        if (bytes.length > MAX_FILE_SIZE) {
          yield { type: 'oversized', uid, bytes: bytes.subarray(0, MAIL_HEADER_SIZE) };
        } else {
          yield { type: 'message', uid, bytes };
        }
      }
    },

    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    setMessages(nextMessages) {
      sampleMessages = Promise.resolve([]);
      messages = [...nextMessages];
      uidValidity += 1;
    },
    addMessage(message) {
      messages.push(message);
    },
    getConnectionCount: () => connectionCount,
  };
}
