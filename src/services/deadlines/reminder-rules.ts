import { addCalendarDays, toLocalDate, type IsoDate } from '@/lib/dates';

const MINUTES_PER_DAY = 24 * 60;

export const REMINDER_HOUR = 9;

export const REMINDER_CHOICES = [0, 1, 3, 7].map((dayCount) => dayCount * MINUTES_PER_DAY);

export const INITIAL_REMINDER_MINUTES = MINUTES_PER_DAY;

export const toReminderDayCount = (reminderMinutes: number) =>
  Math.floor(reminderMinutes / MINUTES_PER_DAY);

/** Counts calendar days, so the local hour is the same across a daylight-saving change. */
export function getReminderTime(date: IsoDate, reminderMinutes: number): Date {
  const time = toLocalDate(addCalendarDays(date, -toReminderDayCount(reminderMinutes)));
  time.setHours(REMINDER_HOUR);
  return time;
}

export function isReminderUpcoming(
  { date, reminderMinutes }: { date: IsoDate; reminderMinutes: number | null },
  now: Date,
): boolean {
  return reminderMinutes !== null && getReminderTime(date, reminderMinutes) > now;
}
