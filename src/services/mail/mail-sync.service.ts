import { createStore } from 'zustand/vanilla';

import { createTaskQueue } from '@/lib/task-queue';

import type { EntitlementService } from '../pro/entitlement.service';
import { findAccount, listAccounts } from './mail-account.repository';
import type { MailSyncRun } from './mail.types';
import {
  INITIAL_PROGRESS,
  isSyncedAutomatically,
  syncAccount,
  type SyncContext,
} from './sync-account';

export function createMailSyncService(
  context: SyncContext & { entitlementService: EntitlementService },
) {
  const { database, entitlementService } = context;
  /** The current or latest run of each account since the archive was opened. */
  const store = createStore<Partial<Record<string, MailSyncRun>>>(() => ({}));
  const activeRuns = new Map<string, { result: Promise<MailSyncRun>; stop: () => void }>();
  const enqueue = createTaskQueue();

  /** Joins the account's active run when there is one. */
  function requestRun(accountId: string, isManual: boolean): Promise<MailSyncRun> {
    const activeRun = activeRuns.get(accountId);
    if (activeRun) return activeRun.result;

    let run: MailSyncRun = { ...INITIAL_PROGRESS, status: 'queued', error: null };
    let isStopped = false;
    const publishRun = (changes: Partial<MailSyncRun>) => {
      run = { ...run, ...changes };
      store.setState({ [accountId]: run });
    };
    const result = enqueue(async () => {
      publishRun({ status: 'running' });
      const options = { isManual, isStopped: () => isStopped, onProgress: publishRun };
      const outcome = await syncAccount(context, accountId, options);
      activeRuns.delete(accountId);
      publishRun(outcome);
      return run;
    });
    activeRuns.set(accountId, { result, stop: () => (isStopped = true) });
    publishRun({});
    return result;
  }

  /** The run ends after the message that it is handling. Resolves once it has ended. */
  async function stopSync(accountId: string): Promise<void> {
    const activeRun = activeRuns.get(accountId);
    activeRun?.stop();
    await activeRun?.result;
  }

  return {
    store,

    /** Also tries a paused account, and a success resumes it. */
    async syncNow(accountId: string): Promise<MailSyncRun> {
      await entitlementService.requirePro();
      return requestRun(accountId, true);
    },

    /** Syncs every account that has automatic import on. Without PRO it does nothing. */
    async syncAutomatically(): Promise<MailSyncRun[]> {
      if (!(await entitlementService.isPro())) return [];
      const accounts = (await listAccounts(database)).filter(isSyncedAutomatically);
      return Promise.all(accounts.map(({ id }) => requestRun(id, false)));
    },

    stopSync,

    /** Follows an edit: drops the run that used the old settings, and syncs with the new ones. */
    async restartSync(accountId: string): Promise<void> {
      await stopSync(accountId);
      store.setState({ [accountId]: undefined });
      const account = await findAccount(database, accountId);
      if (account && isSyncedAutomatically(account) && (await entitlementService.isPro())) {
        await requestRun(accountId, false);
      }
    },
  };
}
