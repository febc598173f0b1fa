import { formatMonthlyPrice } from './monthly-price';

describe('formatMonthlyPrice', () => {
  it.each([
    ['29,99\u00a0€', 2999, '2,50\u00a0€'],
    ['€29.99', 2999, '€2.50'],
    ['$9.99', 999, '$0.83'],
    ['Fr. 30.00', 3000, 'Fr. 2.50'],
    ['1.199,00 TL', 119_900, '99,92 TL'],
    ['14\u00a0990,00 Ft', 1_499_000, '1\u00a0249,17 Ft'],
  ])('follows the format of %s', (displayPrice, priceCents, expected) => {
    expect(formatMonthlyPrice({ displayPrice, priceCents })).toBe(expected);
  });

  it.each([
    ['30 €', 3000],
    ['¥4,500', 450_000],
  ])('returns null for %s, which has no cents', (displayPrice, priceCents) => {
    expect(formatMonthlyPrice({ displayPrice, priceCents })).toBeNull();
  });
});
