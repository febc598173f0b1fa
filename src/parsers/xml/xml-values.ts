import type { IsoDate } from '@/lib/dates';

import { decodeEntities } from './decode-entities';
import { getText, type XmlElement } from './xml-element';

const DATE = /^(\d{4})-(\d{2})-(\d{2})(?!\d)/;

/** Returns null for an absent or impossible date. A time or an offset is ignored. */
export function parseXmlDate(text: string | null): IsoDate | null {
  const match = DATE.exec(text ?? '');
  if (!match) return null;
  const monthIndex = Number(match[2]) - 1;
  // An impossible day or month rolls over into another month.
  const date = new Date(Date.UTC(Number(match[1]), monthIndex, Number(match[3])));
  return date.getUTCMonth() === monthIndex ? match[0] : null;
}

/** Returns a code or an identifier in upper case, without spaces. */
export function readCode(parent: XmlElement | null, ...path: string[]): string | null {
  return (
    getText(parent, ...path)
      ?.replace(/\s+/g, '')
      .toUpperCase() ?? null
  );
}

/** Returns the base64 text at `path` without line breaks; empty when the element is absent. */
export function readBase64(parent: XmlElement | null, ...path: string[]): string {
  // An attachment reaches here undecoded, and encoders write its line breaks as `&#13;` or `&#xD;`.
  return decodeEntities(getText(parent, ...path) ?? '').replace(/\s+/g, '');
}
