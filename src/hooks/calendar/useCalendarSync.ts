import { useIsPro } from '../pro/useProGate';
import { useServices } from '../useServices';
import { useSyncTrigger } from './useSyncTrigger';

export function useCalendarSync(): void {
  useSyncTrigger(useServices().calendarSyncService.syncEvents, useIsPro());
}
