import { addMonths, startOfMonth, startOfQuarter, startOfYear } from 'date-fns';
import type { TFunction } from 'i18next';

import { addCalendarDays, toIsoDate, toLocalDate, type DateRange, type IsoDate } from './dates';
import type { Formatters } from './format';

export const PERIOD_UNITS = ['month', 'quarter', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** A calendar month, quarter or year. */
export interface Period {
  unit: PeriodUnit;
  startDate: IsoDate;
}

const UNITS = {
  month: { monthCount: 1, getStart: startOfMonth },
  quarter: { monthCount: 3, getStart: startOfQuarter },
  year: { monthCount: 12, getStart: startOfYear },
};

/** Returns the period that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: IsoDate): Period {
  return { unit, startDate: toIsoDate(UNITS[unit].getStart(toLocalDate(date))) };
}

/** A negative `periodCount` goes back. */
export function shiftPeriod({ unit, startDate }: Period, periodCount: number): Period {
  const start = addMonths(toLocalDate(startDate), periodCount * UNITS[unit].monthCount);
  return { unit, startDate: toIsoDate(start) };
}

export function getPeriodRange(period: Period): DateRange {
  return { from: period.startDate, to: addCalendarDays(shiftPeriod(period, 1).startDate, -1) };
}

/** Returns the period of `unit` that contains the day of `period` nearest to `today`. */
export function changePeriodUnit(period: Period, unit: PeriodUnit, today: IsoDate): Period {
  const { from, to } = getPeriodRange(period);
  if (today < from) return getPeriod(unit, from);
  return getPeriod(unit, today > to ? to : today);
}

/** `December 2026`, `Q4 2026` or `2026`. */
export function formatPeriod(
  { unit, startDate }: Period,
  t: TFunction,
  formatters: Formatters,
): string {
  if (unit === 'month') return formatters.formatMonthYear(startDate);
  const year = startDate.slice(0, 4);
  if (unit === 'year') return year;
  const quarter = toLocalDate(startDate).getMonth() / UNITS.quarter.monthCount + 1;
  return t('exports.periods.quarterName', { quarter, year });
}
