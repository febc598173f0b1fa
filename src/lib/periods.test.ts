import { getTranslator } from '@/locales/i18n';

import { createFormatters } from './format';
import { changePeriodUnit, formatPeriod, getPeriod, getPeriodRange, shiftPeriod } from './periods';

describe('periods', () => {
  it.each([
    ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
    ['quarter', '2026-12-31', '2026-10-01', '2026-12-31'],
    ['year', '2026-01-01', '2026-01-01', '2026-12-31'],
  ] as const)('the %s of %s runs from %s to %s', (unit, date, from, to) => {
    expect(getPeriodRange(getPeriod(unit, date))).toEqual({ from, to });
  });

  it('shifts across the start of a year', () => {
    expect(shiftPeriod(getPeriod('quarter', '2027-01-10'), -1).startDate).toBe('2026-10-01');
  });

  it.each([
    ['2026-01-01', '2026-12-01'],
    ['2027-01-01', '2027-05-01'],
    ['2028-01-01', '2028-01-01'],
  ])('narrows the year of %s to its month nearest to today', (startDate, expectedDate) => {
    const period = changePeriodUnit({ unit: 'year', startDate }, 'month', '2027-05-10');

    expect(period).toEqual({ unit: 'month', startDate: expectedDate });
  });

  it.each([
    ['month', 'Novembre 2026'],
    ['quarter', '4º trimestre 2026'],
    ['year', '2026'],
  ] as const)('names a %s', (unit, expectedName) => {
    const period = getPeriod(unit, '2026-11-20');

    expect(formatPeriod(period, getTranslator('it'), createFormatters('it'))).toBe(expectedName);
  });
});
