import type { SqlExecutor } from '@/database/database';
import { insertRow } from '@/database/sql';
import type { EmailMessage } from '@/parsers/email/email.types';

/** The mailbox message that an email was synchronised from. */
export interface MailOrigin {
  accountId: string;
  messageUid: number;
}

export async function insertEmail(
  executor: SqlExecutor,
  documentId: number,
  message: EmailMessage,
  origin: MailOrigin | null,
): Promise<void> {
  await insertRow(executor, 'emails', {
    document_id: documentId,
    pec_type: message.pecType,
    account_id: origin?.accountId ?? null,
    message_uid: origin?.messageUid ?? null,
    message: JSON.stringify(message),
  });
}

export async function findEmail(executor: SqlExecutor, documentId: number) {
  const row = await executor.getFirst<{ message: string }>(
    'SELECT message FROM emails WHERE document_id = ?',
    [documentId],
  );
  return row && (JSON.parse(row.message) as EmailMessage);
}
