import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createTaskQueue } from '@/lib/task-queue';

import type { Notifications, Reminder } from '../notifications';

import { createPermissionGate } from './permission-gate';

const CHANNEL_ID = 'deadlines';

async function scheduleReminders(reminders: readonly Reminder[]): Promise<void> {
  await ExpoNotifications.cancelAllScheduledNotificationsAsync();
  // A trigger in the past rejects on iOS.
  const futureReminders = reminders.filter(({ triggerAt }) => triggerAt.getTime() > Date.now());
  for (const { deadlineId, triggerAt, title, body } of futureReminders) {
    await ExpoNotifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { deadlineId } },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}

export function createNotifications(): Notifications {
  // Without a handler, a reminder that fires while the app is open is discarded.
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  const enqueue = createTaskQueue();

  return {
    ...createPermissionGate(ExpoNotifications.getPermissionsAsync, () =>
      ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    ),
    async setChannelName(name) {
      if (Platform.OS !== 'android') return;
      await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: ExpoNotifications.AndroidImportance.DEFAULT,
      });
    },
    // Overlapping replacements would each schedule their own set.
    replaceReminders: (reminders) => enqueue(() => scheduleReminders(reminders)),
    subscribeToTaps(listener) {
      function reportTap(response: ExpoNotifications.NotificationResponse | null) {
        if (!response) return;
        // The library keeps the last response, and a later subscriber would receive it again.
        ExpoNotifications.clearLastNotificationResponse();
        const deadlineId = response.notification.request.content.data?.deadlineId;
        if (typeof deadlineId === 'number') listener(deadlineId);
      }
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
      reportTap(ExpoNotifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
