import type { DateRange, IsoDate } from '@/lib/dates';
import { getPeriod, getPeriodRange, shiftPeriod } from '@/lib/periods';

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

export function getRelativeRange(period: RelativePeriod, today: IsoDate): DateRange {
  return getPeriodRange(
    period === 'thisMonth'
      ? getPeriod('month', today)
      : shiftPeriod(getPeriod('quarter', today), -1),
  );
}

export function findRelativePeriod(range: Partial<DateRange> | undefined, today: IsoDate) {
  return RELATIVE_PERIODS.find((period) => isSameRange(range, getRelativeRange(period, today)));
}

export function getYearRange(year: string): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function isSameRange(a: Partial<DateRange> | undefined, b: DateRange): boolean {
  return a?.from === b.from && a.to === b.to;
}
