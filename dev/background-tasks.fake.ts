import { toPromise } from '@/lib/to-promise';
import type { BackgroundTasks } from '@/platform/background-tasks';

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
