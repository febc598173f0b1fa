import { useQuery } from '@tanstack/react-query';

import { toIsoDate, type IsoDate } from '@/lib/dates';

import { useServices } from '../useServices';

/** Undefined while loading, null when no backup has been made. */
export function useLastBackupDate(): IsoDate | null | undefined {
  const { backupService } = useServices();
  const { data } = useQuery({
    queryKey: ['last-backup'],
    queryFn: backupService.getLastBackupTime,
  });
  return data && toIsoDate(new Date(data));
}
