import { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { waitForTimeout } from '@/lib/scheduling';
import { coalesceRuns } from '@/lib/task-queue';
import type { Services } from '@/services/create-services';
import { isImportActive, useImportStore } from '@/store/import.store';

/** During a long run of writes, querying takes at most a fifth of the time. */
const REFRESH_PAUSE_FACTOR = 4;
const MAX_REFRESH_PAUSE_MS = 1000;

/** Rendering the lists again costs far more than importing a file, also under another screen. */
const IMPORT_REFRESH_INTERVAL_MS = 3000;

/** Resolves once no import is active, or after `timeoutMs`. */
function waitForImportEnd(timeoutMs: number): Promise<void> {
  if (!isImportActive(useImportStore.getState())) return Promise.resolve();
  return new Promise((resolve) => {
    const timeoutId = setTimeout(stopWaiting, timeoutMs);
    const unsubscribe = useImportStore.subscribe((state) => {
      if (!isImportActive(state)) stopWaiting();
    });
    function stopWaiting() {
      clearTimeout(timeoutId);
      unsubscribe();
      resolve();
    }
  });
}

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // The data is local: it needs no network, and only a write makes it stale.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Returns a query client whose queries refresh after every write to the archive. */
export function useArchiveQueryClient(services: Services | null): QueryClient {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const refreshQueries = coalesceRuns(async () => {
      const startTime = performance.now();
      // A first load that began before the write would otherwise be kept as fresh.
      await queryClient.cancelQueries();
      await queryClient.invalidateQueries();
      const pauseMs = (performance.now() - startTime) * REFRESH_PAUSE_FACTOR;
      await waitForTimeout(Math.min(pauseMs, MAX_REFRESH_PAUSE_MS));
      await waitForImportEnd(IMPORT_REFRESH_INTERVAL_MS);
    });
    const unsubscribe = services?.database.subscribe(() => void refreshQueries());
    return () => {
      unsubscribe?.();
      queryClient.clear();
    };
  }, [services, queryClient]);

  return queryClient;
}
