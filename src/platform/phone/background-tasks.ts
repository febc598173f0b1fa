import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTasks } from '../background-tasks';

// The system stores the options with the name, so a new interval needs a new name.
const MAIL_SYNC_TASK_NAME = 'mail-sync';
const MAIL_SYNC_INTERVAL_MINUTES = 60;

/** Call it at an entry point's module scope: a background launch mounts no component. */
export function defineMailSyncTask(syncMail: () => Promise<unknown>): void {
  defineTask(MAIL_SYNC_TASK_NAME, () =>
    syncMail().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const phoneBackgroundTasks: BackgroundTasks = {
  setMailSyncEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(MAIL_SYNC_TASK_NAME, { minimumInterval: MAIL_SYNC_INTERVAL_MINUTES })
      : unregisterTaskAsync(MAIL_SYNC_TASK_NAME),
};
