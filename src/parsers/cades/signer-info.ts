import type { Bytes } from '@/lib/bytes';

import {
  type HashName,
  readHashName,
  readSignatureAlgorithm,
  type SignatureAlgorithm,
} from './algorithms';
import { decodeElement, getChildren, getOid, getPrimitive } from './asn1';
import { type BerElement, readChildren, readOctets, TAG } from './ber';
import type { Certificate } from './certificate';
import { readName, toNameKey } from './distinguished-name';
import { OID } from './oids';
import { readSignedAttributes, type SignedAttributes } from './signed-attributes';

export interface SignerInfo {
  /** Null when the envelope does not hold it. */
  certificate: Certificate | null;
  hash: HashName | null;
  signedAttributes: SignedAttributes | null;
  signatureAlgorithm: SignatureAlgorithm | null;
  signature: Bytes;
  countersignatures: BerElement[];
}

function findCertificate(reference: BerElement | undefined, certificates: Certificate[]) {
  const node = decodeElement(reference);
  if (reference?.tag === TAG.primitive0) {
    return certificates.find(({ keyIdentifier }) => keyIdentifier === node.value);
  }
  const [issuer, serialNumberNode] = getChildren(node);
  const issuerKey = toNameKey(readName(issuer));
  const serialNumber = getPrimitive(serialNumberNode);
  return certificates.find(
    (certificate) =>
      certificate.serialNumber === serialNumber && certificate.issuerKey === issuerKey,
  );
}

/** Time stamps and archival data, which can be large, stay undecoded. */
function readCountersignatures(unsignedAttributes: BerElement): BerElement[] {
  return readChildren(unsignedAttributes, TAG.constructed1).flatMap((attribute) => {
    const [type, values] = readChildren(attribute, TAG.sequence);
    return getOid(decodeElement(type)) === OID.countersignature
      ? readChildren(values, TAG.set)
      : [];
  });
}

export function readSignerInfo(element: BerElement, certificates: Certificate[]): SignerInfo {
  const [, reference, digestAlgorithm, ...rest] = readChildren(element, TAG.sequence);
  const signedAttributes = rest[0]?.tag === TAG.constructed0 ? rest.shift() : undefined;
  const [signatureAlgorithm, signature, unsignedAttributes] = rest;
  const hash = readHashName(decodeElement(digestAlgorithm));
  return {
    certificate: findCertificate(reference, certificates) ?? null,
    hash,
    signedAttributes: signedAttributes ? readSignedAttributes(signedAttributes) : null,
    signatureAlgorithm: readSignatureAlgorithm(decodeElement(signatureAlgorithm), hash),
    signature: readOctets(signature),
    countersignatures: unsignedAttributes ? readCountersignatures(unsignedAttributes) : [],
  };
}
