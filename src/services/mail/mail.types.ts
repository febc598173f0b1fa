import type { IsoTimestamp } from '@/lib/dates';
import type { MailCursor, MailErrorCode, MailLogin } from '@/platform/mail-client';

import type { ImportReason } from '../import/import.types';

export interface MailSettings extends Omit<MailLogin, 'password'> {
  label: string;
  isPec: boolean;
}

export interface MailSyncError {
  code: MailErrorCode | 'password-missing' | 'storage-failed' | 'offline';
  serverText: string | null;
}

export interface MailAccount extends MailCursor {
  id: string;
  revision: number;
  settings: MailSettings;
  isAutoImportEnabled: boolean;
  /** Set by a refused or missing password, so that retries do not lock the mailbox. */
  isPaused: boolean;
  /** When a sync last reached the end of the folder. */
  lastSyncAt: IsoTimestamp | null;
  lastError: MailSyncError | null;
}

/** A message or an attachment that a sync passed without importing it. */
export interface MailFailure {
  subject: string | null;
  /** Null when the whole message failed. */
  fileName: string | null;
  reason: ImportReason | 'server-refused';
  /** The stored email that holds the attachment. */
  documentId: number | null;
}

export interface MailSyncProgress {
  /** Null until the folder is open. */
  pendingCount: number | null;
  processedCount: number;
  newEmailCount: number;
  newInvoiceCount: number;
  failureCount: number;
}

export interface MailSyncRun extends MailSyncProgress {
  status: 'queued' | 'running' | 'completed' | 'stopped' | 'failed';
  error: MailSyncError | null;
}

export type ConnectionTestResult = { messageCount: number } | { error: MailSyncError };
