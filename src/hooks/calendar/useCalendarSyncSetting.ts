import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useToast } from '@/components/ui/useToast';

import { useServices } from '../useServices';

export function useCalendarSyncSetting() {
  const { t } = useTranslation();
  const { calendarSyncService } = useServices();
  const showToast = useToast();
  const { data: status } = useQuery({
    queryKey: ['calendar', 'sync'],
    queryFn: calendarSyncService.getStatus,
  });
  const hasFailed = useStore(calendarSyncService.store, (state) => state.hasFailed);

  const change = useMutation({
    async mutationFn(isEnabled: boolean) {
      if (isEnabled) return calendarSyncService.enableSync();
      await calendarSyncService.disableSync();
      if (status?.state === 'on') showToast(t('calendarSync.removed'));
    },
    onError: () => showToast(t('calendarSync.changeFailed')),
  });

  return {
    state: status?.state ?? 'off',
    pendingCount: status?.pendingCount ?? 0,
    hasFailed,
    isChanging: change.isPending,
    setEnabled: (isEnabled: boolean) => change.mutate(isEnabled),
    retrySync: () => void calendarSyncService.syncEvents(),
  };
}
