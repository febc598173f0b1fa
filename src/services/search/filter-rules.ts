import { endOfMonth, endOfQuarter, startOfMonth, startOfQuarter, subQuarters } from 'date-fns';

import { toIsoDate, toLocalDate, type DateRange, type IsoDate } from '@/lib/dates';

import type { DocumentCriteria, DocumentFilters } from './search.types';

export function hasFilters(filters: DocumentFilters): boolean {
  return Object.values(filters).some((value) =>
    Array.isArray(value) ? value.length > 0 : value !== undefined,
  );
}

export function hasCriteria({ text, filters }: DocumentCriteria): boolean {
  return text.trim() !== '' || hasFilters(filters);
}

export const RELATIVE_PERIODS = ['thisMonth', 'lastQuarter'] as const;

export type RelativePeriod = (typeof RELATIVE_PERIODS)[number];

export function getPeriodRange(period: RelativePeriod, today: IsoDate): DateRange {
  const date = toLocalDate(today);
  if (period === 'thisMonth') {
    return { from: toIsoDate(startOfMonth(date)), to: toIsoDate(endOfMonth(date)) };
  }
  const quarterStart = subQuarters(startOfQuarter(date), 1);
  return { from: toIsoDate(quarterStart), to: toIsoDate(endOfQuarter(quarterStart)) };
}

export function findRelativePeriod(range: Partial<DateRange> | undefined, today: IsoDate) {
  return RELATIVE_PERIODS.find((period) => isSameRange(range, getPeriodRange(period, today)));
}

export function getYearRange(year: string): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function isSameRange(a: Partial<DateRange> | undefined, b: DateRange): boolean {
  return a?.from === b.from && a.to === b.to;
}
