import type { SqlExecutor } from '@/database/database';
import { insertRow, JSON_LIST } from '@/database/sql';

import type { MailFailure } from './mail.types';

export async function insertFailure(
  executor: SqlExecutor,
  accountId: string,
  failure: MailFailure,
): Promise<void> {
  await insertRow(executor, 'mail_failures', {
    account_id: accountId,
    subject: failure.subject,
    file_name: failure.fileName,
    reason: failure.reason,
    document_id: failure.documentId,
  });
}

/** Newest first. Each row carries the account's whole `totalCount`. */
export function listFailures(executor: SqlExecutor, accountId: string, limit: number) {
  return executor.getAll<MailFailure & { id: number; totalCount: number }>(
    `SELECT id, subject, file_name AS fileName, reason, document_id AS documentId,
       count(*) OVER () AS totalCount
     FROM mail_failures WHERE account_id = ? ORDER BY id DESC LIMIT ?`,
    [accountId, limit],
  );
}

export async function deleteFailures(executor: SqlExecutor, ids: readonly number[]): Promise<void> {
  await executor.run(`DELETE FROM mail_failures WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
}
