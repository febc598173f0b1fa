import { type BinaryString, fromBinaryString } from '@/lib/binary-string';
import type { Bytes } from '@/lib/bytes';

import { type HashName, readHashName } from './algorithms';
import {
  type Asn1Node,
  decodeElement,
  encodeDer,
  getChildren,
  getOid,
  getPrimitive,
  getTime,
  hasType,
} from './asn1';
import { type BerElement, createMalformedError, readElement, readOrNull, TAG } from './ber';
import { OID } from './oids';

/** The ESS attribute that ties a signature to one certificate, not merely to its key. */
export interface CertificateBinding {
  hash: HashName | null;
  digest: BinaryString;
}

export interface SignedAttributes {
  contentType: string | null;
  messageDigest: BinaryString;
  signingTime: Date | null;
  certificateBindings: CertificateBinding[];
  /** What the signature covers when the signer signed the attributes as they are stored. */
  storedEncoding: Bytes;
  /** What it covers when the signer signed their DER and stored another order. */
  encodeSorted(): Bytes;
}

function readCertificateBinding(value: Asn1Node, defaultHash: HashName): CertificateBinding {
  const [references] = getChildren(value);
  // The first reference is the signer's certificate (RFC 5035, section 3).
  const [first, second] = getChildren(getChildren(references)[0]);
  return hasType(first, 'SEQUENCE')
    ? { hash: readHashName(first), digest: getPrimitive(second) }
    : { hash: defaultHash, digest: getPrimitive(first) };
}

/** The signature covers the attributes under the SET tag instead of their stored `[0]`. */
function retagAsSet(encoded: Bytes): Bytes {
  const copy = new Uint8Array(encoded);
  copy[0] = TAG.set;
  return copy;
}

function encodeSorted(attributeSet: Asn1Node): Bytes {
  const value = getChildren(attributeSet)
    .map((node) => ({ node, encoding: encodeDer(node) }))
    .sort((left, right) => (left.encoding < right.encoding ? -1 : 1))
    .map(({ node }) => node);
  return retagAsSet(fromBinaryString(encodeDer({ ...attributeSet, value })));
}

export function readSignedAttributes(element: BerElement): SignedAttributes {
  const attributeSet = decodeElement(element);
  const attributes = getChildren(attributeSet)
    .map(getChildren)
    .map(([type, values]) => ({ oid: getOid(type), values: getChildren(values) }));
  const findValue = (oid: string) => {
    const values = attributes.flatMap((attribute) =>
      attribute.oid === oid ? attribute.values : [],
    );
    if (values.length > 1)
      throw createMalformedError(`Attribute ${oid} has ${values.length} values`);
    return values[0];
  };
  const findBinding = (oid: string, defaultHash: HashName) => {
    const value = findValue(oid);
    return value ? [readCertificateBinding(value, defaultHash)] : [];
  };

  const contentType = findValue(OID.contentType);
  const signingTime = findValue(OID.signingTime);
  return {
    contentType: contentType ? getOid(contentType) : null,
    messageDigest: getPrimitive(findValue(OID.messageDigest)),
    signingTime: signingTime ? getTime(signingTime) : null,
    certificateBindings: [
      ...findBinding(OID.signingCertificate, 'SHA-1'),
      ...findBinding(OID.signingCertificateV2, 'SHA-256'),
    ],
    storedEncoding: retagAsSet(element.encoded),
    encodeSorted: () => encodeSorted(attributeSet),
  };
}

/** Whether `bytes` are what a signer with signed attributes would have signed. */
export function isSignedAttributeSet(bytes: Bytes): boolean {
  return (
    bytes[0] === TAG.set && readOrNull(() => readSignedAttributes(readElement(bytes))) !== null
  );
}
