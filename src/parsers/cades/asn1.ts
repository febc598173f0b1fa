/** Typed access to node-forge's ASN.1 tree. Every function throws `ParseError` on a wrong shape. */
import type { asn1 as forgeAsn1 } from 'node-forge';
import asn1 from 'node-forge/lib/asn1';

import { MEBIBYTE } from '@/constants/limits';
import { type BinaryString, toBinaryString } from '@/lib/binary-string';

import { type BerElement, createMalformedError, MAX_ASN1_DEPTH } from './ber';

export type Asn1Node = forgeAsn1.Asn1;

/** A node takes about 100 times the memory of its smallest encoding. */
const MAX_DECODED_SIZE = MEBIBYTE / 4;

export function parseAsn1(encoded: BinaryString): Asn1Node {
  try {
    return asn1.fromDer(encoded, { decodeBitStrings: false, maxDepth: MAX_ASN1_DEPTH });
  } catch (error) {
    throw createMalformedError(`ASN.1 of ${encoded.length} bytes is malformed`, error);
  }
}

export function getEncoding(element: BerElement | undefined): BinaryString {
  if (!element) throw createMalformedError('A required ASN.1 element is absent');
  if (element.encoded.length > MAX_DECODED_SIZE) {
    throw createMalformedError(`ASN.1 element exceeds ${MAX_DECODED_SIZE} bytes`);
  }
  return toBinaryString(element.encoded);
}

export function decodeElement(element: BerElement | undefined): Asn1Node {
  return parseAsn1(getEncoding(element));
}

export function encodeDer(node: Asn1Node): BinaryString {
  return asn1.toDer(node).getBytes();
}

export function getChildren(node: Asn1Node | undefined): Asn1Node[] {
  if (Array.isArray(node?.value)) return node.value;
  throw createMalformedError('Expected a constructed ASN.1 value');
}

export function getPrimitive(node: Asn1Node | undefined): BinaryString {
  if (typeof node?.value === 'string') return node.value;
  throw createMalformedError('Expected a primitive ASN.1 value');
}

export function hasType(node: Asn1Node | undefined, type: keyof typeof asn1.Type): boolean {
  return node?.tagClass === asn1.Class.UNIVERSAL && node.type === asn1.Type[type];
}

/** Returns the value inside the explicit context-specific tag `[tagNumber]`. */
export function findTagged(nodes: Asn1Node[], tagNumber: number): Asn1Node | undefined {
  const tagged = nodes.find(
    (node) => node.tagClass === asn1.Class.CONTEXT_SPECIFIC && node.type.valueOf() === tagNumber,
  );
  return tagged && getChildren(tagged)[0];
}

export function getOid(node: Asn1Node | undefined): string {
  if (!hasType(node, 'OID')) throw createMalformedError('Expected an OBJECT IDENTIFIER');
  try {
    return asn1.derToOid(getPrimitive(node));
  } catch (error) {
    throw createMalformedError('OBJECT IDENTIFIER is malformed', error);
  }
}

export function getSmallInteger(node: Asn1Node | undefined): number {
  return Array.from(getPrimitive(node)).reduce((sum, byte) => sum * 256 + byte.charCodeAt(0), 0);
}

/** Returns the bits of a BIT STRING, without the leading count of unused bits. */
export function getBits(node: Asn1Node | undefined): BinaryString {
  return getPrimitive(node).slice(1);
}

export function getTime(node: Asn1Node | undefined): Date {
  const text = getPrimitive(node);
  const date = hasType(node, 'UTCTIME')
    ? asn1.utcTimeToDate(text)
    : asn1.generalizedTimeToDate(text);
  if (Number.isNaN(date.getTime())) throw createMalformedError('ASN.1 time is not a date');
  return date;
}
