import { addDays, differenceInCalendarDays, parseISO } from 'date-fns';

/** A calendar date as `YYYY-MM-DD`. It has no time zone and sorts as a string. */
export type IsoDate = string;

/** An instant as `Date.prototype.toISOString()` writes it. */
export type IsoTimestamp = string;

/** Inclusive at both ends. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

const padNumber = (value: number, length: number) => String(value).padStart(length, '0');

/** Returns the calendar date of `date` in the device's time zone. */
export function toIsoDate(date: Date): IsoDate {
  return `${padNumber(date.getFullYear(), 4)}-${padNumber(date.getMonth() + 1, 2)}-${padNumber(date.getDate(), 2)}`;
}

/** Returns the start of `date` in the device's time zone. */
export function toLocalDate(date: IsoDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(toLocalDate(date), dayCount));
}

/** Negative when `to` precedes `from`. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return differenceInCalendarDays(toLocalDate(to), toLocalDate(from));
}

/** `15/12/2026`, for text that other software or a supplier reads, whatever the app's language. */
export function toItalianDate(date: IsoDate): string {
  return date.split('-').reverse().join('/');
}
