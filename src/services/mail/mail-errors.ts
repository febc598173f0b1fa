import { CodedError } from '@/lib/errors';
import { MailError } from '@/platform/mail-client';

import type { MailSyncError } from './mail.types';

/** A failure on the phone's side of a connection. */
export class LocalMailError extends CodedError<'password-missing' | 'storage-failed' | 'offline'> {}

export function toSyncError(error: unknown): MailSyncError {
  if (error instanceof MailError) return { code: error.code, serverText: error.serverText };
  // The client throws only MailError, so anything else comes from the database or the keystore.
  return {
    code: error instanceof LocalMailError ? error.code : 'storage-failed',
    serverText: null,
  };
}

/** True when trying again cannot succeed until the user types the password. */
export function isLoginError({ code }: MailSyncError): boolean {
  return code === 'authentication-failed' || code === 'password-missing';
}
