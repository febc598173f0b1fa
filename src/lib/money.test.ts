import fc from 'fast-check';

import { parseAmountInput, toCents, toDecimalString } from './money';

describe('toCents', () => {
  it('rounds half away from zero', () => {
    expect([toCents('1.005'), toCents('-1.005')]).toEqual([101, -101]);
  });

  it('never returns negative zero', () => {
    expect(toCents('-0.001')).toBe(0);
  });
});

describe('parseAmountInput', () => {
  it.each([
    ['1.234,56', 123456],
    ['1,234.56', 123456],
    ['1234.5', 123450],
    ['1234,5', 123450],
    ['1.234', 123400],
    ['€ 200', 20000],
    ['-12,00', -1200],
  ])('reads %s', (input, expectedCents) => {
    expect(parseAmountInput(input)).toBe(expectedCents);
  });

  it.each(['', 'abc', '1,2,3', '0.123', '12.3456', '1e3'])('rejects "%s"', (input) => {
    expect(parseAmountInput(input)).toBeNull();
  });

  it('reads back any amount that toDecimalString writes', () => {
    fc.assert(
      fc.property(fc.integer({ min: -1e13, max: 1e13 }), (cents) => {
        expect(parseAmountInput(toDecimalString(cents))).toBe(cents);
      }),
      { seed: 1 },
    );
  });
});
