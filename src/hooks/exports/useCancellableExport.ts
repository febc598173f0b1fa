import type { ProgressOptions } from '@/lib/progress';

import { useStoppableTask } from '../useStoppableTask';
import { useExportMutation } from './useExportMutation';

/** Runs a long export. `progress` goes from 0 to 1, and is null while none is running. */
export function useCancellableExport() {
  const { isExporting, runExport } = useExportMutation();
  const { progress, prepareTask, stopTask } = useStoppableTask();

  return {
    progress: isExporting ? progress : null,
    startExport: (task: (options: ProgressOptions) => Promise<unknown>) =>
      runExport(() => task(prepareTask())),
    cancelExport: stopTask,
  };
}
