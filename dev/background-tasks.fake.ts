import type { BackgroundTasks } from '@/platform/background-tasks';

import { toPromise } from './to-promise';

export interface FakeBackgroundTasks extends BackgroundTasks {
  isMailSyncEnabled: boolean;
}

export function createFakeBackgroundTasks(): FakeBackgroundTasks {
  const backgroundTasks: FakeBackgroundTasks = {
    isMailSyncEnabled: false,
    setMailSyncEnabled: (isEnabled) =>
      toPromise(() => {
        backgroundTasks.isMailSyncEnabled = isEnabled;
      }),
  };
  return backgroundTasks;
}
