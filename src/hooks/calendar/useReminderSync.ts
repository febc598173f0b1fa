import { useEffect, useEffectEvent } from 'react';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useLanguage } from '../useLanguage';
import { useServices } from '../useServices';
import { useSyncTrigger } from './useSyncTrigger';

/** Keeps the system's reminders current, and opens the deadline of a tapped one. */
export function useReminderSync(): void {
  const { reminderService, platform } = useServices();
  const navigation = useAppNavigation();
  useSyncTrigger(reminderService.syncReminders, useLanguage());

  const openReminder = useEffectEvent(async (deadlineId: number) => {
    // The deadline's screen has the states for a failed read and for a deleted deadline.
    const target = await reminderService.findReminderTarget(deadlineId).catch(() => null);
    if (target?.isGroup) {
      navigation.popTo('Tabs', { screen: 'Calendar', params: { date: target.date } });
    } else {
      navigation.push('DeadlineForm', { deadlineId });
    }
  });

  useEffect(
    () => platform.notifications.subscribeToTaps((deadlineId) => void openReminder(deadlineId)),
    [platform],
  );
}
