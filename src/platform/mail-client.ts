import type { Bytes } from '@/lib/bytes';
import { CodedError } from '@/lib/errors';

export const MAIL_HEADER_SIZE = 64 * 1024;

export interface MailLogin {
  host: string;
  port: number;
  /** Implicit TLS. STARTTLS is never used. */
  isTlsEnabled: boolean;
  username: string;
  password: string;
  folder: string;
}

/** `lastUid` is meaningful only while the folder keeps the same `uidValidity`. */
export interface MailCursor {
  uidValidity: number | null;
  lastUid: number;
}

export type MailEvent =
  /** Always first. When `uidValidity` differs from the cursor's, every message follows. */
  | { type: 'folder'; uidValidity: number; pendingCount: number }
  | { type: 'message'; uid: number; bytes: Bytes }
  /** A message larger than `MAX_FILE_SIZE`. `bytes` is its beginning, which holds the header. */
  | { type: 'oversized'; uid: number; bytes: Bytes }
  /** The server refuses this message but serves a later one. `bytes` is its header, or empty. */
  | { type: 'refused'; uid: number; bytes: Bytes };

export type MailErrorCode =
  | 'authentication-failed'
  | 'folder-not-found'
  | 'tls-failed'
  | 'tls-required'
  | 'unreachable'
  | 'timeout'
  | 'connection-lost'
  | 'server-error';

export class MailError extends CodedError<MailErrorCode> {
  constructor(
    code: MailErrorCode,
    message: string,
    /** What the server or the TLS layer said, for display. It never contains the password. */
    readonly serverText: string | null = null,
  ) {
    super(code, message);
  }
}

/** Read-only access to a mailbox: no call changes a flag. Failures are `MailError`s. */
export interface MailClient {
  /** Logs in and opens the folder. */
  testConnection(account: MailLogin): Promise<{ messageCount: number }>;
  /**
   * Yields the messages after `cursor` in ascending UID order, and downloads each only when the
   * consumer asks for it. Leaving the loop closes the connection.
   */
  fetchSince(account: MailLogin, cursor: MailCursor): AsyncIterable<MailEvent>;
}
