import type { TFunction } from 'i18next';
import { createStore } from 'zustand/vanilla';

import { toIsoDate } from '@/lib/dates';
import { coalesceRuns } from '@/lib/task-queue';
import { getTranslator } from '@/locales/i18n';
import { MAX_PENDING_REMINDER_COUNT, type Reminder } from '@/platform/notifications';
import type { PermissionStatus } from '@/platform/permission';

import type { ServiceContext } from '../service-context';
import { findDeadline } from './deadline.repository';
import type { ReminderGroup } from './deadline.types';
import { getReminderTime, toReminderDayCount } from './reminder-rules';
import { defaultReminderSetting, listReminderGroups } from './reminder.repository';

/** The text reaches the lock screen, so it has no name or amount. */
function buildReminder(group: ReminderGroup, triggerAt: Date, t: TFunction): Reminder {
  const days = toReminderDayCount(group.reminderMinutes);
  const titleKey = (['today', 'tomorrow'] as const)[days] ?? 'later';
  return {
    deadlineId: group.firstDeadlineId,
    triggerAt,
    title: t(`calendar.notification.${titleKey}`, { count: group.deadlineCount, days }),
    body: t('calendar.notification.body', { count: group.deadlineCount }),
  };
}

export function createReminderService({ database, platform, preferenceService }: ServiceContext) {
  const { clock, notifications } = platform;
  const getCurrentTranslator = () => getTranslator(preferenceService.getLanguage());
  const store = createStore<{ permission: PermissionStatus | null }>(() => ({ permission: null }));
  let scheduledJson: string | null = null;

  /** Returns the reminders that fit in the system's limit, nearest first. */
  async function listNearestReminders(): Promise<Reminder[]> {
    const now = clock.getNow();
    const groups = await listReminderGroups(database, toIsoDate(now));
    const t = getCurrentTranslator();
    return groups
      .map((group) => ({ group, triggerAt: getReminderTime(group.date, group.reminderMinutes) }))
      .filter(({ triggerAt }) => triggerAt > now)
      .sort((left, right) => left.triggerAt.getTime() - right.triggerAt.getTime())
      .slice(0, MAX_PENDING_REMINDER_COUNT)
      .map(({ group, triggerAt }) => buildReminder(group, triggerAt, t));
  }

  const setChannelName = () =>
    notifications.setChannelName(getCurrentTranslator()('calendar.notification.channel'));

  async function scheduleReminders() {
    const permission = await notifications.getPermission();
    store.setState({ permission });
    const reminders = permission === 'granted' ? await listNearestReminders() : [];
    const json = JSON.stringify(reminders);
    if (json === scheduledJson) return;
    // A replacement that fails has already cancelled the earlier reminders.
    scheduledJson = null;
    if (reminders.length > 0) await setChannelName();
    await notifications.replaceReminders(reminders);
    scheduledJson = json;
  }

  const syncReminders = coalesceRuns(scheduleReminders);

  return {
    /** `permission` is the one that the latest `syncReminders` found. */
    store,

    /** Brings the system's pending reminders in line with the deadlines. It never prompts. */
    syncReminders,

    hasUpcomingReminders: async () => (await listNearestReminders()).length > 0,

    /** Resolves whether the reminders are scheduled. It never rejects, because it follows a save. */
    async requestPermission(): Promise<boolean> {
      try {
        await setChannelName();
        const permission = await notifications.requestPermission();
        await syncReminders();
        return permission === 'granted';
      } catch {
        return false;
      }
    },

    getDefaultReminder: () => defaultReminderSetting.read(database),

    setDefaultReminder: (reminderMinutes: number | null) =>
      defaultReminderSetting.write(database, reminderMinutes),

    /** Returns what a tapped reminder refers to, or null when its deadline no longer exists. */
    async findReminderTarget(deadlineId: number) {
      const deadline = await findDeadline(database, deadlineId);
      if (!deadline) return null;
      const { date, reminderMinutes } = deadline;
      const groups = await listReminderGroups(database, date);
      const group = groups.find(
        (item) => item.date === date && item.reminderMinutes === reminderMinutes,
      );
      return { date, isGroup: group !== undefined && group.deadlineCount > 1 };
    },
  };
}
