import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '../useServices';

export function useMailSync(accountId: string) {
  const { mailSyncService } = useServices();
  const run = useStore(mailSyncService.store, (runs) => runs[accountId]);
  // It rejects only when PRO has just lapsed, and the screen then shows its locked state.
  const sync = useMutation({ mutationFn: () => mailSyncService.syncNow(accountId) });
  const stop = useMutation({ mutationFn: () => mailSyncService.stopSync(accountId) });

  return {
    run,
    isActive: run?.status === 'queued' || run?.status === 'running',
    isStopping: stop.isPending,
    startSync: () => sync.mutate(),
    stopSync: () => stop.mutate(),
  };
}
