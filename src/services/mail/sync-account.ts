import type { ImportService } from '../import/import.service';
import type { ServiceContext } from '../service-context';
import { importMessage } from './import-message';
import { findAccount, saveCursor, saveSyncError, saveSyncSuccess } from './mail-account.repository';
import { isLoginError, toSyncError } from './mail-errors';
import { insertFailure } from './mail-failure.repository';
import { readMailPassword } from './mail-passwords';
import type { MailAccount, MailSyncProgress, MailSyncRun } from './mail.types';
import { prepareLogin } from './prepare-login';

export type SyncContext = ServiceContext & { importService: ImportService };

interface SyncOptions {
  isManual: boolean;
  isStopped: () => boolean;
  onProgress: (progress: MailSyncProgress) => void;
}

export const INITIAL_PROGRESS: MailSyncProgress = {
  pendingCount: null,
  processedCount: 0,
  newEmailCount: 0,
  newInvoiceCount: 0,
  failureCount: 0,
};

export function isSyncedAutomatically(account: MailAccount): boolean {
  return account.isAutoImportEnabled && !account.isPaused;
}

/** Imports the account's new messages and records the outcome on it. It never rejects. */
export async function syncAccount(
  context: SyncContext,
  accountId: string,
  options: SyncOptions,
): Promise<Pick<MailSyncRun, 'status' | 'error'>> {
  const { database, platform } = context;
  let account: MailAccount | null = null;
  try {
    // One queue slot for both, so that an edit cannot pair the old host with the new password.
    const stored = await database.runExclusive(async (connection) => ({
      account: await findAccount(connection, accountId),
      password: await readMailPassword(platform.secureStorage, accountId),
    }));
    account = stored.account;
    if (!account || options.isStopped() || !(options.isManual || isSyncedAutomatically(account))) {
      return { status: 'stopped', error: null };
    }
    const isCompleted =
      (await importNewMessages(context, account, stored.password, options)) &&
      (await saveSyncSuccess(database, account, platform.clock.getNow().toISOString()));
    return { status: isCompleted ? 'completed' : 'stopped', error: null };
  } catch (cause) {
    const error = toSyncError(cause);
    if (account && error.code !== 'offline') {
      // On a full disk this write fails too; the result still carries the error.
      const isPaused = account.isPaused || isLoginError(error);
      await saveSyncError(database, account, error, isPaused).catch(() => undefined);
    }
    return { status: 'failed', error };
  }
}

/** Resolves false when the user stops the sync, or edits or deletes the account. */
async function importNewMessages(
  { database, platform, importService }: SyncContext,
  account: MailAccount,
  password: string | null,
  { isStopped, onProgress }: SyncOptions,
): Promise<boolean> {
  const login = await prepareLogin(platform, account.settings, password);
  const progress = { ...INITIAL_PROGRESS };
  let { uidValidity } = account;

  for await (const event of platform.mailClient.fetchSince(login, account)) {
    if (event.type === 'folder') {
      uidValidity = event.uidValidity;
      progress.pendingCount = event.pendingCount;
    } else {
      const imported = await importMessage(importService, account.id, event);
      // A crash before this commit only makes the next sync find the message as a duplicate.
      const isAccountUnchanged = await database.runTransaction(async (transaction) => {
        const cursor = { uidValidity, lastUid: event.uid };
        if (!(await saveCursor(transaction, account, cursor))) return false;
        for (const failure of imported.failures) {
          await insertFailure(transaction, account.id, failure);
        }
        return true;
      });
      if (!isAccountUnchanged) return false;
      progress.processedCount += 1;
      progress.newEmailCount += Number(imported.isNewEmail);
      progress.newInvoiceCount += imported.newInvoiceCount;
      progress.failureCount += imported.failures.length;
    }
    onProgress({ ...progress });
    if (isStopped()) return false;
  }
  return true;
}
