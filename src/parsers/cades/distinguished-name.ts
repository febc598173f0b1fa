import { fromBinaryString } from '@/lib/binary-string';

import { type Asn1Node, encodeDer, getChildren, getOid, hasType } from './asn1';

interface NameAttribute {
  oid: string;
  text: string;
}

/** The relative distinguished names, in stored order. */
export type DistinguishedName = NameAttribute[][];

function readAttribute(node: Asn1Node): NameAttribute {
  const [type, value] = getChildren(node);
  const oid = getOid(type);
  if (typeof value?.value !== 'string') return { oid, text: encodeDer(node) };
  // node-forge decodes BMPString itself, and the remaining string types are Latin-1 or a subset.
  const text = hasType(value, 'UTF8')
    ? new TextDecoder().decode(fromBinaryString(value.value))
    : value.value;
  return { oid, text };
}

export function readName(node: Asn1Node | undefined): DistinguishedName {
  return getChildren(node).map((relativeName) => getChildren(relativeName).map(readAttribute));
}

export function findNameAttribute(name: DistinguishedName, oid: string): string | null {
  return (
    name
      .flat()
      .find((attribute) => attribute.oid === oid)
      ?.text.trim() ?? null
  );
}

/** Equal for names that differ only in string type, case or spacing (RFC 5280, section 7.1). */
export function toNameKey(name: DistinguishedName): string {
  const toAttributeKey = ({ oid, text }: NameAttribute) =>
    `${oid}=${text
      .trim()
      .replace(/\s+/g, ' ')
      .replace(/[\\+,]/g, '\\$&')
      .toLowerCase()}`;
  return name.map((attributes) => attributes.map(toAttributeKey).sort().join('+')).join(',');
}
