import type { Bytes } from '@/lib/bytes';
import { isEmail } from '@/parsers/email/detect-email';
import { parseEmail } from '@/parsers/email/parse-email';
import { MAIL_HEADER_SIZE, type MailEvent } from '@/platform/mail-client';

import { createFailure, flattenResult } from '../import/import-results';
import type { ImportService } from '../import/import.service';
import type { ImportResult } from '../import/import.types';
import { listImportedInvoiceIds } from '../import/imported-invoice-ids';
import { LocalMailError } from './mail-errors';
import type { MailFailure } from './mail.types';

type MessageEvent = Exclude<MailEvent, { type: 'folder' }>;

/** Rejects when the message is not fully stored, because only a later attempt can repair that. */
export async function importMessage(
  importService: ImportService,
  accountId: string,
  event: MessageEvent,
) {
  if (event.type === 'refused') {
    const subject = await readSubject(event.bytes);
    const failure: MailFailure = {
      subject,
      fileName: null,
      reason: 'server-refused',
      documentId: null,
    };
    return { isNewEmail: false, newInvoiceCount: 0, failures: [failure] };
  }
  const result = await importEventBytes(importService, accountId, event);
  if (flattenResult(result).some(({ reason }) => reason === 'storage-failed')) {
    throw new LocalMailError('storage-failed', `message with uid ${event.uid} was not stored`);
  }
  return {
    isNewEmail: result.storedDocumentIds.length > 0,
    newInvoiceCount: listImportedInvoiceIds([result]).length,
    failures: await describeFailures(result, event.bytes),
  };
}

async function importEventBytes(
  importService: ImportService,
  accountId: string,
  { type, uid, bytes }: MessageEvent,
): Promise<ImportResult> {
  const fileName = `email-${uid}.eml`;
  if (type === 'oversized') return createFailure(fileName, 'file-too-large');
  // The pipeline would call it unsupported, which here means an email without attachments.
  if (!isEmail(bytes)) return createFailure(fileName, 'email-malformed');
  return importService.importMailMessage(fileName, bytes, { accountId, messageUid: uid });
}

async function describeFailures(message: ImportResult, bytes: Bytes): Promise<MailFailure[]> {
  // A failed container repeats the reason of its entries.
  const failedResults = flattenResult(message).filter(
    ({ status, entries }) => status === 'failed' && entries.length === 0,
  );
  if (failedResults.length === 0) return [];

  const subject = await readSubject(bytes);
  return failedResults.map((result) => ({
    subject,
    fileName: result === message ? null : result.fileName,
    reason: result.reason ?? 'file-unreadable',
    documentId: message.documentIds[0] ?? null,
  }));
}

function readSubject(bytes: Bytes): Promise<string | null> {
  return parseEmail(bytes.subarray(0, MAIL_HEADER_SIZE)).then(
    ({ message }) => message.subject || null,
    () => null,
  );
}
