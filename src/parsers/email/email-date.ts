import type { IsoTimestamp } from '@/lib/dates';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const DATE_PATTERN =
  /(\d{1,2})\s+([a-z]{3})\s+(\d{4})\s+(\d{1,2}):(\d\d)(?::(\d\d))?\s*(?:([+-]\d\d)(\d\d))?/i;

/**
 * Parses an RFC 5322 date; a named zone counts as UTC. ECMAScript specifies `new Date(text)` for
 * ISO 8601 only, so engines differ on the header's own format.
 */
export function parseEmailDate(value: string): IsoTimestamp | null {
  const [, day, monthName, year, hour, minute, second = '00', zoneHour = '+00', zoneMinute = '00'] =
    DATE_PATTERN.exec(value) ?? [];
  if (!day || !monthName || !hour) return null;

  const month = String(MONTHS.indexOf(monthName.toLowerCase()) + 1);
  const isoDate = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const isoTime = `${hour.padStart(2, '0')}:${minute}:${second}${zoneHour}:${zoneMinute}`;
  const date = new Date(`${isoDate}T${isoTime}`);
  return Number.isNaN(date.getTime()) ? null : date.toISOString();
}
