import type { TFunction } from 'i18next';

import type { DateRange, IsoDate } from '@/lib/dates';
import type { Formatters } from '@/lib/format';
import { findRelativePeriod, getYearRange, isSameRange } from '@/services/search/filter-rules';
import type { DocumentFilters } from '@/services/search/search.types';

export interface FilterChip {
  label: string;
  /** What pressing the chip changes. */
  changes: DocumentFilters;
}

export interface FilterLabelContext {
  t: TFunction;
  formatters: Formatters;
  today: IsoDate;
  counterpartyName: string;
  getTagName: (tagId: number) => string;
}

function describeDateRange(
  range: Partial<DateRange>,
  { t, formatters, today }: FilterLabelContext,
) {
  const period = findRelativePeriod(range, today);
  if (period) return t(`documents.filters.periods.${period}`);
  const year = range.from?.slice(0, 4);
  if (year && isSameRange(range, getYearRange(year))) return year;
  const [from, to] = [range.from, range.to].map((date) => date && formatters.formatDate(date));
  if (from && to) return `${from} – ${to}`;
  return from
    ? t('documents.filters.since', { value: from })
    : t('documents.filters.until', { value: to });
}

function describeAmountRange(filters: DocumentFilters, { t, formatters }: FilterLabelContext) {
  const [min, max] = [filters.minTotalCents, filters.maxTotalCents].map((cents) =>
    cents === undefined ? '' : formatters.formatMoney(cents),
  );
  if (min && max) return `${min} – ${max}`;
  if (min) return t('documents.filters.atLeast', { value: min });
  return max ? t('documents.filters.atMost', { value: max }) : null;
}

function listValueChips<Value>(
  name: keyof DocumentFilters,
  values: readonly Value[] = [],
  getLabel: (value: Value) => string,
): FilterChip[] {
  return values.map((value) => ({
    label: getLabel(value),
    changes: { [name]: values.filter((other) => other !== value) },
  }));
}

/** Returns one chip for each active filter value. Pressing it removes that value. */
export function listActiveChips(
  filters: DocumentFilters,
  context: FilterLabelContext,
): FilterChip[] {
  const { t } = context;
  const { direction, dateRange, counterpartyId } = filters;
  const amountLabel = describeAmountRange(filters, context);
  return [
    ...listValueChips('kinds', filters.kinds, (kind) => t(`documents.filters.kinds.${kind}`)),
    direction !== undefined && {
      label: t(`documents.filters.directions.${direction}`),
      changes: { direction: undefined },
    },
    ...listValueChips('paymentStatuses', filters.paymentStatuses, (status) =>
      t(`documents.filters.statuses.${status}`),
    ),
    dateRange !== undefined && {
      label: describeDateRange(dateRange, context),
      changes: { dateRange: undefined },
    },
    amountLabel !== null && {
      label: amountLabel,
      changes: { minTotalCents: undefined, maxTotalCents: undefined },
    },
    counterpartyId !== undefined && {
      label: context.counterpartyName,
      changes: { counterpartyId: undefined },
    },
    ...listValueChips('signatureStatuses', filters.signatureStatuses, (status) =>
      t(`documents.signature.${status}`),
    ),
    ...listValueChips('tagIds', filters.tagIds, context.getTagName),
  ].filter((chip) => chip !== false);
}

/** Returns the common filters of the groups that are not in use yet. */
export function listQuickChips(filters: DocumentFilters, t: TFunction): FilterChip[] {
  const directions = filters.direction ? [] : (['received', 'issued'] as const);
  const statuses = filters.paymentStatuses?.length ? [] : (['unpaid', 'overdue'] as const);
  const kinds = filters.kinds?.length ? [] : (['signed', 'email'] as const);
  return [
    ...directions.map((direction) => ({
      label: t(`documents.filters.directions.${direction}`),
      changes: { direction },
    })),
    ...statuses.map((status) => ({
      label: t(`documents.filters.statuses.${status}`),
      changes: { paymentStatuses: [status] },
    })),
    ...kinds.map((kind) => ({
      label: t(`documents.filters.kinds.${kind}`),
      changes: { kinds: [kind] },
    })),
  ];
}
