import { getTranslator } from '@/locales/i18n';

import { withTimeZone } from '../../../test/support/time-zone';
import { getDayState, listMonthWeeks } from './month-view';

it.each([
  ['2027-01-10', '2026-12-28', 5],
  ['2027-02-28', '2027-02-01', 4],
  ['2027-05-01', '2027-04-26', 6],
])('lays out the month of %s from Monday %s in %d weeks', (date, firstMonday, weekCount) => {
  const weeks = listMonthWeeks(date);

  expect(weeks[0][0].date).toBe(firstMonday);
  expect(weeks).toHaveLength(weekCount);
});

it.each([
  ['Europe/Rome', '2027-03'],
  ['Europe/Rome', '2027-10'],
  ['America/Havana', '2027-03'],
  ['Pacific/Kiritimati', '2027-01'],
  ['Pacific/Pago_Pago', '2027-01'],
])('lists each day once in %s for %s', async (timeZone, month) => {
  const weeks = await withTimeZone(timeZone, () => listMonthWeeks(`${month}-01`));

  const dates = weeks
    .flat()
    .filter(({ isInMonth }) => isInMonth)
    .map(({ date }) => date);
  expect(dates).toEqual(
    Array.from({ length: 31 }, (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`),
  );
});

it.each([
  ['2027-01-09', 0, 'done'],
  ['2027-01-09', 1, 'overdue'],
  ['2027-01-10', 1, 'dueSoon'],
  ['2027-01-17', 1, 'dueSoon'],
  ['2027-01-18', 1, 'later'],
])('marks %s with %d open deadlines as %s', (date, openCount, state) => {
  expect(
    getDayState({ date, deadlineCount: 2, openCount }, '2027-01-10', getTranslator('en')),
  ).toBe(state);
});
