import { useEffect } from 'react';

import { waitForTimeout } from '@/lib/scheduling';
import { coalesceRuns } from '@/lib/task-queue';

import { useOnForeground } from '../useOnForeground';
import { useServices } from '../useServices';

/** An import commits many times a second, and each run makes native calls. */
const MIN_RUN_INTERVAL_MS = 250;

/**
 * Runs `sync` on foreground, after each write and whenever `dependency` changes. A failed run is
 * repeated by the next of these.
 */
export function useSyncTrigger(sync: () => Promise<void>, dependency: unknown): void {
  const { database } = useServices();

  useOnForeground(() => void sync().catch(() => undefined));

  useEffect(() => {
    let isActive = true;
    const requestSync = coalesceRuns(async () => {
      if (!isActive) return;
      await sync().catch(() => undefined);
      await waitForTimeout(MIN_RUN_INTERVAL_MS);
    });
    void sync().catch(() => undefined);
    const unsubscribe = database.subscribe(() => void requestSync());
    return () => {
      isActive = false;
      unsubscribe();
    };
  }, [database, sync, dependency]);
}
