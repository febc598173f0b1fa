import { useEffect, useRef, useState } from 'react';

import type { ProgressOptions } from '@/lib/progress';

/** The progress and the stop signal of one long task at a time. Leaving the screen stops it. */
export function useStoppableTask() {
  // Whole percentages limit a task of any size to 100 renders.
  const [percentage, setPercentage] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    /** From 0 to 1. */
    progress: percentage / 100,

    /** Returns the options to pass to the task that is about to start. */
    prepareTask: (): ProgressOptions => {
      controllerRef.current = new AbortController();
      setPercentage(0);
      return {
        signal: controllerRef.current.signal,
        onProgress: ({ completedCount, totalCount }) =>
          setPercentage(Math.floor((100 * completedCount) / Math.max(totalCount, 1))),
      };
    },

    stopTask: () => controllerRef.current?.abort(),
  };
}
