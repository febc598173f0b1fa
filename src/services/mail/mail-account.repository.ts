import type { SqlExecutor } from '@/database/database';
import { insertRow, updateRow } from '@/database/sql';
import type { IsoTimestamp } from '@/lib/dates';
import type { MailCursor } from '@/platform/mail-client';
import type { SqlValue } from '@/platform/sqlite';

import type { MailAccount, MailSettings, MailSyncError } from './mail.types';

interface AccountRow extends Pick<MailAccount, 'id' | 'revision' | 'lastSyncAt'>, MailCursor {
  settings: string;
  isAutoImportEnabled: number;
  isPaused: number;
  lastError: string | null;
}

const SELECT_ACCOUNTS = `
  SELECT id, revision, settings, is_auto_import_enabled AS isAutoImportEnabled,
    is_paused AS isPaused, uid_validity AS uidValidity, last_uid AS lastUid,
    last_sync_at AS lastSyncAt, last_error AS lastError
  FROM mail_accounts`;

function toAccount(row: AccountRow): MailAccount {
  return {
    ...row,
    settings: JSON.parse(row.settings) as MailSettings,
    isAutoImportEnabled: row.isAutoImportEnabled === 1,
    isPaused: row.isPaused === 1,
    lastError: row.lastError === null ? null : (JSON.parse(row.lastError) as MailSyncError),
  };
}

export async function listAccounts(executor: SqlExecutor): Promise<MailAccount[]> {
  return (await executor.getAll<AccountRow>(`${SELECT_ACCOUNTS} ORDER BY rowid`)).map(toAccount);
}

export async function findAccount(executor: SqlExecutor, id: string): Promise<MailAccount | null> {
  const row = await executor.getFirst<AccountRow>(`${SELECT_ACCOUNTS} WHERE id = ?`, [id]);
  return row && toAccount(row);
}

export async function countSyncedEmails(executor: SqlExecutor): Promise<number> {
  const row = await executor.getFirst<{ emailCount: number }>(
    'SELECT count(*) AS emailCount FROM emails WHERE account_id IS NOT NULL',
  );
  return row?.emailCount ?? 0;
}

export async function insertAccount(
  executor: SqlExecutor,
  id: string,
  settings: MailSettings,
  isAutoImportEnabled: boolean,
): Promise<void> {
  await insertRow(executor, 'mail_accounts', {
    id,
    settings: JSON.stringify(settings),
    is_auto_import_enabled: Number(isAutoImportEnabled),
  });
}

/** An edit clears the error and the pause. UIDs belong to one folder, so another folder restarts. */
export function updateSettings(
  executor: SqlExecutor,
  account: MailAccount,
  settings: MailSettings,
): Promise<void> {
  const isSameFolder = (['host', 'username', 'folder'] as const).every(
    (field) => settings[field] === account.settings[field],
  );
  return updateRow(executor, 'mail_accounts', account.id, {
    settings: JSON.stringify(settings),
    revision: account.revision + 1,
    is_paused: 0,
    last_error: null,
    ...(!isSameFolder && { uid_validity: null, last_uid: 0, last_sync_at: null }),
  });
}

export function updateAutoImport(executor: SqlExecutor, id: string, isEnabled: boolean) {
  return updateRow(executor, 'mail_accounts', id, { is_auto_import_enabled: Number(isEnabled) });
}

export async function deleteAccount(executor: SqlExecutor, id: string): Promise<void> {
  await executor.run('DELETE FROM mail_accounts WHERE id = ?', [id]);
}

/** Resolves false, and writes nothing, when the account was edited or deleted since it was read. */
async function updateSyncState(
  executor: SqlExecutor,
  { id, revision }: MailAccount,
  assignments: string,
  values: readonly SqlValue[],
): Promise<boolean> {
  const { changedRowCount } = await executor.run(
    `UPDATE mail_accounts SET ${assignments} WHERE id = ? AND revision = ?`,
    [...values, id, revision],
  );
  return changedRowCount > 0;
}

export function saveCursor(executor: SqlExecutor, account: MailAccount, cursor: MailCursor) {
  const values = [cursor.uidValidity, cursor.lastUid];
  return updateSyncState(executor, account, 'uid_validity = ?, last_uid = ?', values);
}

export function saveSyncSuccess(executor: SqlExecutor, account: MailAccount, time: IsoTimestamp) {
  const assignments = 'last_sync_at = ?, last_error = NULL, is_paused = 0';
  return updateSyncState(executor, account, assignments, [time]);
}

export function saveSyncError(
  executor: SqlExecutor,
  account: MailAccount,
  error: MailSyncError,
  isPaused: boolean,
) {
  const values = [JSON.stringify(error), Number(isPaused)];
  return updateSyncState(executor, account, 'last_error = ?, is_paused = ?', values);
}
