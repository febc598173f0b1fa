import Big from 'big.js';

export const DEFAULT_CURRENCY = 'EUR';

/** Rounds half away from zero. */
export function toCents(amount: Big.BigSource): number {
  // Adding 0 turns -0 into 0.
  return new Big(amount).times(100).round(0, Big.roundHalfUp).toNumber() + 0;
}

/** Returns the amount with a point and two decimals, such as `-1830.00`. */
export function toDecimalString(cents: number): string {
  return new Big(cents).div(100).toFixed(2);
}

export function sumCents(amounts: readonly number[]): number {
  return amounts.reduce((sum, cents) => sum + cents, 0);
}

const AMOUNT_PATTERNS = [
  { pattern: /^-?(\d+|[1-9]\d{0,2}(\.\d{3})+)(,\d{1,2})?$/, groupSeparator: '.' },
  { pattern: /^-?(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d{1,2})?$/, groupSeparator: ',' },
];

/**
 * Reads a typed amount in either convention (`1.234,56`, `1234.56`) as cents, or returns null.
 * An amount has at most two decimals, so a separator before three digits groups thousands.
 */
export function parseAmountInput(input: string): number | null {
  const text = input.replace(/[\s€]/g, '').replace('−', '-');
  const convention = AMOUNT_PATTERNS.find(({ pattern }) => pattern.test(text));
  if (!convention) return null;
  const cents = toCents(text.replaceAll(convention.groupSeparator, '').replace(',', '.'));
  return Number.isSafeInteger(cents) ? cents : null;
}
