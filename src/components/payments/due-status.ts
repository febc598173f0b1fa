import type { TFunction } from 'i18next';

import { countDaysBetween, type IsoDate } from '@/lib/dates';
import { DUE_SOON_DAY_COUNT } from '@/services/search/open-figures';

/** Returns the words for an open due date that is past or near, or null for a later one. */
export function getDueStatus(dueDate: IsoDate, today: IsoDate, t: TFunction) {
  const count = countDaysBetween(today, dueDate);
  if (count > DUE_SOON_DAY_COUNT) return null;
  if (count < 0)
    return { label: t('payments.overdueBy', { count: -count }), tone: 'danger' } as const;
  const label = count === 0 ? t('payments.dueToday') : t('payments.dueIn', { count });
  return { label, tone: 'warning' } as const;
}
