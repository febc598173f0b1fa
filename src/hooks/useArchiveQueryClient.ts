import { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { waitForTimeout } from '@/lib/scheduling';
import { coalesceRuns } from '@/lib/task-queue';
import type { Services } from '@/services/create-services';

/** During a long import, refreshing takes at most a fifth of the time. */
const REFRESH_PAUSE_FACTOR = 4;
const MAX_REFRESH_PAUSE_MS = 1000;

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
    });
    const unsubscribe = services?.database.subscribe(() => void refreshQueries());
    return () => {
      unsubscribe?.();
      queryClient.clear();
    };
  }, [services, queryClient]);

  return queryClient;
}
