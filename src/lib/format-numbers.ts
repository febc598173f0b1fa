import Big from 'big.js';

import type { Language } from '@/locales/i18n';

import { DEFAULT_CURRENCY, toDecimalString } from './money';

const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00A0';
const BYTES_PER_KILOBYTE = 1024;

// Intl leaves four-digit numbers ungrouped in Italian, and its output differs between phones.
const SEPARATORS = {
  it: { group: '.', decimal: ',' },
  en: { group: ',', decimal: '.' },
};

export function createNumberFormatters(language: Language) {
  const separators = SEPARATORS[language];

  /** Keeps every significant decimal of `value`. */
  function formatDecimal(value: Big.BigSource, minimumDecimalCount = 0): string {
    const number = new Big(value);
    const [integerDigits = '', decimalDigits = ''] = number.abs().toFixed().split('.');
    const sign = number.lt(0) ? MINUS_SIGN : '';
    const integerPart = integerDigits.replace(/\B(?=(\d{3})+$)/g, separators.group);
    const decimalPart = decimalDigits.padEnd(minimumDecimalCount, '0');
    return sign + integerPart + (decimalPart && separators.decimal + decimalPart);
  }

  function formatUnitPrice(price: Big.BigSource, currency = DEFAULT_CURRENCY): string {
    const isEuro = currency === DEFAULT_CURRENCY;
    if (language === 'it') {
      return formatDecimal(price, 2) + NO_BREAK_SPACE + (isEuro ? '€' : currency);
    }
    const number = new Big(price);
    const sign = number.lt(0) ? MINUS_SIGN : '';
    return sign + (isEuro ? '€' : currency + NO_BREAK_SPACE) + formatDecimal(number.abs(), 2);
  }

  function formatMoney(cents: number, currency = DEFAULT_CURRENCY): string {
    return formatUnitPrice(toDecimalString(cents), currency);
  }

  /** Splits `formatMoney` before the decimal separator: `1.234` and `,56 €`. */
  function formatMoneyParts(cents: number, currency = DEFAULT_CURRENCY) {
    const text = formatMoney(cents, currency);
    const separatorIndex = text.lastIndexOf(separators.decimal);
    return { integerPart: text.slice(0, separatorIndex), decimalPart: text.slice(separatorIndex) };
  }

  function formatFileSize(byteCount: number): string {
    if (byteCount < BYTES_PER_KILOBYTE) return `${byteCount}${NO_BREAK_SPACE}B`;
    let size = byteCount / BYTES_PER_KILOBYTE;
    let unit = 'KB';
    for (const largerUnit of ['MB', 'GB']) {
      if (Math.round(size) < BYTES_PER_KILOBYTE) break;
      size /= BYTES_PER_KILOBYTE;
      unit = largerUnit;
    }
    return formatDecimal(size.toFixed(size < 100 ? 1 : 0)) + NO_BREAK_SPACE + unit;
  }

  return {
    formatDecimal,
    formatUnitPrice,
    formatMoney,
    formatMoneyParts,
    formatFileSize,
    formatInteger: (value: number) => formatDecimal(Math.round(value)),
    /** `rate` is in percent: `22.00` gives `22%`. */
    formatPercentage: (rate: Big.BigSource) => `${formatDecimal(rate)}%`,
    /** Ungrouped and without a currency, as `parseAmountInput` reads it back. */
    formatAmountInput: (cents: number) => toDecimalString(cents).replace('.', separators.decimal),
  };
}
