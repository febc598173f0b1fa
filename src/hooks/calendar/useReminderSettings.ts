import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useSaveMutation } from '../useSaveMutation';
import { useServices } from '../useServices';
import { useToday } from '../useToday';

/** Null until the first reminder sync, which also refreshes it on each foreground. */
export function useReminderPermission() {
  return useStore(useServices().reminderService.store, (state) => state.permission);
}

export function useReminderSettings() {
  const { reminderService } = useServices();
  const permission = useReminderPermission();
  const { data: settings } = useQuery({
    queryKey: ['calendar', 'reminders', useToday()],
    queryFn: async () => ({
      defaultMinutes: await reminderService.getDefaultReminder(),
      hasUpcomingReminders: await reminderService.hasUpcomingReminders(),
    }),
  });
  const defaultChange = useSaveMutation(async (reminderMinutes: number | null) => {
    await reminderService.setDefaultReminder(reminderMinutes);
    if (reminderMinutes !== null) await reminderService.requestPermission();
  });

  return {
    settings,
    permission,
    setDefaultReminder: (reminderMinutes: number | null) => defaultChange.mutate(reminderMinutes),
    requestPermission: () => void reminderService.requestPermission(),
  };
}
