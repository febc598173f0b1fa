import type { SqlExecutor } from '@/database/database';
import type { IsoDate } from '@/lib/dates';

import { defineSetting } from '../settings/settings.repository';
import type { ReminderGroup } from './deadline.types';
import { INITIAL_REMINDER_MINUTES } from './reminder-rules';

/** The reminder of imported deadlines, and the one that a new deadline starts with. */
export const defaultReminderSetting = defineSetting<number | null>(
  'defaultReminderMinutes',
  INITIAL_REMINDER_MINUTES,
);

/** Takes one parameter: the default reminder. */
export const EFFECTIVE_REMINDER = 'iif(has_default_reminder, ?, reminder_minutes)';

export async function listReminderGroups(executor: SqlExecutor, fromDate: IsoDate) {
  return executor.getAll<ReminderGroup>(
    `SELECT date, ${EFFECTIVE_REMINDER} AS reminderMinutes, min(id) AS firstDeadlineId,
       count(*) AS deadlineCount
     FROM deadlines WHERE is_done = 0 AND date >= ? AND reminderMinutes IS NOT NULL
     GROUP BY date, reminderMinutes`,
    [await defaultReminderSetting.read(executor), fromDate],
  );
}
