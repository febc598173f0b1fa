/** A DER writer over binary strings, which concatenate and sort as their bytes do. */
import asn1 from 'node-forge/lib/asn1';

import { type BinaryString, toBinaryString } from '@/lib/binary-string';

export const NULL = '\x05\x00';
export const TRUE = '\x01\x01\xff';

function encodeLength(length: number): BinaryString {
  if (length < 0x80) return String.fromCharCode(length);
  const bytes: number[] = [];
  for (let rest = length; rest > 0; rest >>>= 8) bytes.unshift(rest & 0xff);
  return String.fromCharCode(0x80 | bytes.length, ...bytes);
}

export function encodeElement(tag: number, ...parts: BinaryString[]): BinaryString {
  const contents = parts.join('');
  return String.fromCharCode(tag) + encodeLength(contents.length) + contents;
}

export function encodeIndefinite(tag: number, ...parts: BinaryString[]): BinaryString {
  return `${String.fromCharCode(tag)}\x80${parts.join('')}\0\0`;
}

export const encodeSequence = (...parts: BinaryString[]) => encodeElement(0x30, ...parts);
export const encodeSet = (...parts: BinaryString[]) => encodeElement(0x31, ...parts);
export const encodeOctets = (octets: BinaryString) => encodeElement(0x04, octets);
export const encodeOid = (oid: string) => encodeElement(0x06, asn1.oidToDer(oid).getBytes());
export const encodeInteger = (value: number) =>
  encodeElement(0x02, asn1.integerToDer(value).getBytes());

export const encodeTagged = (tagNumber: number, ...parts: BinaryString[]) =>
  encodeElement(0xa0 | tagNumber, ...parts);

export function encodeUnsignedInteger(bigEndian: BinaryString): BinaryString {
  const digits = bigEndian.replace(/^\0+/, '');
  return encodeElement(0x02, digits.charCodeAt(0) < 0x80 ? digits : `\0${digits}`);
}

export function encodeTime(date: Date): BinaryString {
  return date.getUTCFullYear() < 2050
    ? encodeElement(0x17, asn1.dateToUtcTime(date))
    : encodeElement(0x18, asn1.dateToGeneralizedTime(date));
}

export type StringType = 'utf8' | 'printable' | 'bmp';

function encodeText(text: string, stringType: StringType): BinaryString {
  if (stringType === 'printable') return encodeElement(0x13, text);
  if (stringType === 'utf8')
    return encodeElement(0x0c, toBinaryString(new TextEncoder().encode(text)));
  const units = text.split('').map((unit) => unit.charCodeAt(0));
  return encodeElement(0x1e, ...units.map((unit) => String.fromCharCode(unit >> 8, unit & 0xff)));
}

/** `attributes` maps an attribute's OID to its text. */
export function encodeName(attributes: Record<string, string>, stringType: StringType = 'utf8') {
  return encodeSequence(
    ...Object.entries(attributes).map(([oid, text]) =>
      encodeSet(encodeSequence(encodeOid(oid), encodeText(text, stringType))),
    ),
  );
}
