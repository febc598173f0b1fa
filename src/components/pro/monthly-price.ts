import type { Product } from '@/platform/billing';

const MONTHS_PER_YEAR = 12;

/** Captures the group separator, if any, and the decimal separator of a two-decimal number. */
const PRICE_PATTERN = /\d+(?:([.,'’\s])\d+)*([.,])\d{2}(?!\d)/;

/**
 * A twelfth of an annual price in the format of `displayPrice`, because the store's locale can
 * differ from the app's. Null when `displayPrice` has no cents, since rounding would misstate it.
 */
export function formatMonthlyPrice({
  displayPrice,
  priceCents,
}: Pick<Product, 'displayPrice' | 'priceCents'>): string | null {
  const match = PRICE_PATTERN.exec(displayPrice);
  if (!match) return null;
  const [annualNumber, groupSeparator = '', decimalSeparator = ''] = match;
  const digits = String(Math.round(priceCents / MONTHS_PER_YEAR)).padStart(3, '0');
  const integerPart = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  return displayPrice.replace(annualNumber, integerPart + decimalSeparator + digits.slice(-2));
}
