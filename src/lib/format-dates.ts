import { format } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { it } from 'date-fns/locale/it';

import type { Language } from '@/locales/i18n';

import { toLocalDate, type IsoDate, type IsoTimestamp } from './dates';

const LOCALES = { it, en: enGB };

const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export function createDateFormatters(language: Language) {
  const options = { locale: LOCALES[language] };
  const formatWithPattern = (date: IsoDate, pattern: string) =>
    format(toLocalDate(date), pattern, options);

  return {
    /** `15 Dec` */
    formatShortDate: (date: IsoDate) => formatWithPattern(date, 'd MMM'),
    /** `15 Dec 2026` */
    formatDate: (date: IsoDate) => formatWithPattern(date, 'd MMM yyyy'),
    /** `Tuesday 15 December 2026` */
    formatLongDate: (date: IsoDate) => capitalize(formatWithPattern(date, 'EEEE d MMMM yyyy')),
    /** `December 2026`; `date` can also be `YYYY-MM`. */
    formatMonthYear: (date: IsoDate) => capitalize(formatWithPattern(date, 'LLLL yyyy')),
    /** `Dec 2026`; `date` can also be `YYYY-MM`. */
    formatShortMonthYear: (date: IsoDate) => capitalize(formatWithPattern(date, 'LLL yyyy')),
    /** `T` */
    formatWeekdayInitial: (date: IsoDate) => formatWithPattern(date, 'EEEEE'),
    /** `15 Dec 2026, 10:42` in the device's time zone. */
    formatDateTime: (timestamp: IsoTimestamp) =>
      format(new Date(timestamp), 'd MMM yyyy, HH:mm', options),
  };
}
