import { toCents } from '@/lib/money';

import { ParseError } from '../parse-error';
import { getText, type XmlElement } from '../xml/xml-element';
import type { Decimal } from './fatturapa.types';

/** The schema allows 11 integer digits, which keeps cents within the safe integers. */
const POINT_DECIMAL = /^([+-]?)0*(\d{0,11})(?:\.(\d{0,20}))?$/;
/** `122,50` and `1.830,00` break the schema but have one reading. `1,830` has two. */
const COMMA_DECIMAL = /^[+-]?(?:\d+,(?!\d{3}$)|\d{1,3}(?:\.\d{3})+,)\d+$/;

function parseDecimal(text: string): Decimal | null {
  const hasDecimalComma = text.includes(',') && COMMA_DECIMAL.test(text);
  const match = POINT_DECIMAL.exec(
    hasDecimalComma ? text.replaceAll('.', '').replace(',', '.') : text,
  );
  if (!match || !/\d/.test(text)) return null;
  return `${match[1] === '-' ? '-' : ''}${match[2] || '0'}${match[3] ? `.${match[3]}` : ''}`;
}

/** For a figure that is only displayed: an unreadable one is absent and blocks nothing. */
export function readDisplayDecimal(parent: XmlElement | null, name: string): Decimal | null {
  const text = getText(parent, name);
  return text === null ? null : parseDecimal(text);
}

/** For a figure that enters a total: an unreadable one fails the file. */
export function readDecimal(parent: XmlElement | null, name: string): Decimal | null {
  const text = getText(parent, name);
  if (text === null) return null;
  const decimal = parseDecimal(text);
  if (decimal === null) {
    throw new ParseError('invoice-unreadable-amount', `${name} is not a decimal number in range`);
  }
  return decimal;
}

export function readCents(parent: XmlElement | null, name: string): number | null {
  const decimal = readDecimal(parent, name);
  return decimal === null ? null : toCents(decimal);
}
