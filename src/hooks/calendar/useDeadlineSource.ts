import { useQuery } from '@tanstack/react-query';

import { useServices } from '../useServices';

/** Loads what the form starts from. `deadline` is null for a new one and for a deleted one. */
export function useDeadlineSource(deadlineId: number | undefined) {
  const { deadlineService, reminderService } = useServices();
  return useQuery({
    queryKey: ['calendar', 'form', deadlineId],
    queryFn: async () => ({
      deadline: deadlineId === undefined ? null : await deadlineService.getDeadline(deadlineId),
      defaultReminderMinutes: await reminderService.getDefaultReminder(),
    }),
    // The form takes its values once, so it must not start from an earlier visit's.
    gcTime: 0,
  });
}
