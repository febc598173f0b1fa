export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in the order they were added. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/**
 * Returns a function that queues `task` unless a run is already waiting to start. Its promise
 * settles with a run that started after the call.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  const enqueue = createTaskQueue();
  let waitingRun: Promise<void> | null = null;
  return () => {
    waitingRun ??= enqueue(() => {
      waitingRun = null;
      return task();
    });
    return waitingRun;
  };
}
