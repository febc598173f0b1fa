import type { Formatters } from '@/lib/format';
import { getPeriodRange, type Period } from '@/lib/periods';

import type { GroupTotals } from './accountant.types';

export function countInvoices(groupTotals: readonly GroupTotals[]): number {
  return groupTotals.reduce((sum, { invoiceCount }) => sum + invoiceCount, 0);
}

/** Such as `1 Oct – 31 Dec 2026`. */
export function formatPeriodDates(period: Period, formatters: Formatters): string {
  const { from, to } = getPeriodRange(period);
  return `${formatters.formatShortDate(from)} – ${formatters.formatDate(to)}`;
}
