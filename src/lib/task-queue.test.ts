import { coalesceRuns, createTaskQueue } from './task-queue';

it('runs the next task after one has failed', async () => {
  const enqueue = createTaskQueue();
  enqueue(() => Promise.reject(new Error('first task fails'))).catch(() => {});

  await expect(enqueue(async () => 'second')).resolves.toBe('second');
});

it('merges the requests made during a run into one further run', async () => {
  const task = jest.fn(async () => {});
  const requestRun = coalesceRuns(task);
  let laterRuns;
  task.mockImplementationOnce(async () => {
    laterRuns = [requestRun(), requestRun(), requestRun()];
  });

  await requestRun();
  await Promise.all(laterRuns);

  expect(task).toHaveBeenCalledTimes(2);
});
