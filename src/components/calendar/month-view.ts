import { getISODay } from 'date-fns';
import type { TFunction } from 'i18next';

import { splitIntoChunks } from '@/lib/arrays';
import { addCalendarDays, countDaysBetween, toLocalDate, type IsoDate } from '@/lib/dates';
import type { Formatters } from '@/lib/format';
import { getPeriod, getPeriodRange } from '@/lib/periods';
import type { CalendarMonth, DayCounts, OpenSum } from '@/services/deadlines/deadline.types';

import { getDueStatus } from '../payments/due-status';

const DAYS_PER_WEEK = 7;

export const DAY_STATES = ['overdue', 'dueSoon', 'later', 'done'] as const;
export type DayState = (typeof DAY_STATES)[number];

export function getDayState(
  { date, openCount }: DayCounts,
  today: IsoDate,
  t: TFunction,
): DayState {
  if (openCount === 0) return 'done';
  if (date < today) return 'overdue';
  return getDueStatus(date, today, t) ? 'dueSoon' : 'later';
}

/** Returns the whole weeks, Monday first, that cover the month of `date`. */
export function listMonthWeeks(date: IsoDate) {
  const { from, to } = getPeriodRange(getPeriod('month', date));
  const firstMonday = addCalendarDays(from, 1 - getISODay(toLocalDate(from)));
  const weekCount = Math.floor(countDaysBetween(firstMonday, to) / DAYS_PER_WEEK) + 1;
  const days = Array.from({ length: weekCount * DAYS_PER_WEEK }, (_, index) => {
    const day = addCalendarDays(firstMonday, index);
    return { date: day, isInMonth: day >= from && day <= to };
  });
  return splitIntoChunks(days, DAYS_PER_WEEK);
}

/** Lists one amount for each currency, or returns an empty string. */
export function formatOpenSums(
  openSums: readonly OpenSum[],
  { isReceivable }: Pick<OpenSum, 'isReceivable'>,
  { formatMoney }: Formatters,
): string {
  return openSums
    .filter((sum) => sum.isReceivable === isReceivable)
    .map(({ openCents, currency }) => formatMoney(openCents, currency))
    .join(' + ');
}

export function formatMonthPayable(
  month: CalendarMonth,
  today: IsoDate,
  t: TFunction,
  formatters: Formatters,
): string {
  const amount = formatOpenSums(month.openSums, { isReceivable: false }, formatters);
  const period = month.startDate === getPeriod('month', today).startDate ? 'ThisMonth' : 'InMonth';
  return t(`calendar.${amount ? 'toPay' : 'nothingToPay'}${period}`, {
    amount,
    month: formatters.formatShortMonthYear(month.startDate),
  });
}
