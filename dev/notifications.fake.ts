import { toPromise } from '@/lib/to-promise';
import type { Notifications, Reminder } from '@/platform/notifications';

import { createListeners } from './listeners';
import { createFakePermissionGate, type FakePermissionGate } from './permission.fake';

export interface FakeNotifications extends Notifications, FakePermissionGate {
  channelName: string | null;
  reminders: readonly Reminder[];
  /** Before the app subscribes, this models a tap that launches it. */
  tapReminder(deadlineId: number): void;
}

export function createFakeNotifications(): FakeNotifications {
  const taps = createListeners<[number]>();

  const notifications: FakeNotifications = {
    ...createFakePermissionGate(),
    channelName: null,
    reminders: [],
    setChannelName: (name) =>
      toPromise(() => {
        notifications.channelName = name;
      }),
    replaceReminders: (reminders) =>
      toPromise(() => {
        notifications.reminders = [...reminders];
      }),
    subscribeToTaps: taps.subscribe,
    tapReminder: taps.emit,
  };
  return notifications;
}
