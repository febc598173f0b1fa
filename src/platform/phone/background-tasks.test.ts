import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { defineMailSyncTask, phoneBackgroundTasks } from './background-tasks';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

function defineWith(syncMail: () => Promise<unknown>) {
  defineMailSyncTask(syncMail);
  const [name, executor] = jest.mocked(defineTask).mock.lastCall ?? [];
  return { name, runTask: () => executor?.({} as never) };
}

it('registers the task that it defines', async () => {
  const { name } = defineWith(async () => undefined);

  await phoneBackgroundTasks.setMailSyncEnabled(true);

  expect(registerTaskAsync).toHaveBeenCalledWith(name, expect.anything());
});

it('reports a finished sync as a success', async () => {
  expect(await defineWith(async () => undefined).runTask()).toBe(BackgroundTaskResult.Success);
});

it('reports a failed sync without throwing', async () => {
  const { runTask } = defineWith(() => Promise.reject(new Error('timeout')));

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});
