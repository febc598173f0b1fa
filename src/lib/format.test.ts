import fc from 'fast-check';

import { createFormatters } from './format';
import { parseAmountInput } from './money';

const italian = createFormatters('it');
const english = createFormatters('en');

describe('formatMoney', () => {
  it.each([
    [0, 'EUR', '0,00\u00A0€', '€0.00'],
    [5, 'EUR', '0,05\u00A0€', '€0.05'],
    [123456, 'EUR', '1.234,56\u00A0€', '€1,234.56'],
    [9999999999, 'EUR', '99.999.999,99\u00A0€', '€99,999,999.99'],
    [-12200, 'EUR', '−122,00\u00A0€', '−€122.00'],
    [-123450, 'USD', '−1.234,50\u00A0USD', '−USD\u00A01,234.50'],
  ])('formats %d cents of %s', (cents, currency, expectedItalian, expectedEnglish) => {
    expect(italian.formatMoney(cents, currency)).toBe(expectedItalian);
    expect(english.formatMoney(cents, currency)).toBe(expectedEnglish);
  });

  it('splits an amount before its decimal separator', () => {
    expect(italian.formatMoneyParts(123456)).toEqual({
      integerPart: '1.234',
      decimalPart: ',56\u00A0€',
    });
  });
});

describe('number formatters', () => {
  it.each([
    ['2.7', '€2.70'],
    ['2.70000000', '€2.70'],
    ['0.00000001', '€0.00000001'],
    ['1234.5678', '€1,234.5678'],
  ])('keeps the significant decimals of the unit price %s', (price, expected) => {
    expect(english.formatUnitPrice(price)).toBe(expected);
  });

  it('drops the trailing zeros of a rate', () => {
    expect(['22.00', '5.50'].map(italian.formatPercentage)).toEqual(['22%', '5,5%']);
  });

  it('groups a four-digit integer in Italian', () => {
    expect(italian.formatInteger(5000)).toBe('5.000');
  });

  it('writes no sign on a negative zero', () => {
    expect(italian.formatDecimal('-0.00')).toBe('0');
  });

  it.each([
    [0, '0\u00A0B'],
    [1536, '1,5\u00A0KB'],
    [1048575, '1\u00A0MB'],
    [52428800, '50\u00A0MB'],
    [3 * 1024 ** 3, '3\u00A0GB'],
  ])('formats a file size of %d bytes', (byteCount, expected) => {
    expect(italian.formatFileSize(byteCount)).toBe(expected);
  });

  it('writes input amounts that parseAmountInput reads back', () => {
    const amounts = fc.integer({ min: -9999999999, max: 9999999999 });
    fc.assert(
      fc.property(fc.constantFrom(italian, english), amounts, (formatters, cents) => {
        expect(parseAmountInput(formatters.formatAmountInput(cents))).toBe(cents);
      }),
      { seed: 1 },
    );
  });
});

describe('date formatters', () => {
  it.each([
    ['formatShortDate', '15 dic', '15 Dec'],
    ['formatDate', '15 dic 2026', '15 Dec 2026'],
    ['formatLongDate', 'Martedì 15 dicembre 2026', 'Tuesday 15 December 2026'],
    ['formatMonthYear', 'Dicembre 2026', 'December 2026'],
    ['formatShortMonthYear', 'Dic 2026', 'Dec 2026'],
    ['formatWeekdayInitial', 'M', 'T'],
  ] as const)('%s follows the language', (name, expectedItalian, expectedEnglish) => {
    expect(italian[name]('2026-12-15')).toBe(expectedItalian);
    expect(english[name]('2026-12-15')).toBe(expectedEnglish);
  });

  it('accepts a month without a day', () => {
    expect(english.formatMonthYear('2027-01')).toBe('January 2027');
  });

  it('shows a timestamp in local time', () => {
    const timestamp = new Date(2026, 11, 15, 22, 42).toISOString();

    expect(english.formatDateTime(timestamp)).toBe('15 Dec 2026, 22:42');
  });
});

describe('formatIban', () => {
  it('regroups the characters in fours', () => {
    expect(english.formatIban('IT60X 0542811101000000123456')).toBe(
      'IT60 X054 2811 1010 0000 0123 456',
    );
  });
});
