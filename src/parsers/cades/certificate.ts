import { type BinaryString, fromBinaryString } from '@/lib/binary-string';
import { createBoundedCache } from '@/lib/bounded-cache';
import type { Bytes } from '@/lib/bytes';

import { readSignatureAlgorithm, type SignatureAlgorithm } from './algorithms';
import {
  type Asn1Node,
  encodeDer,
  findTagged,
  getBits,
  getChildren,
  getEncoding,
  getOid,
  getPrimitive,
  getSmallInteger,
  getTime,
  hasType,
  parseAsn1,
} from './asn1';
import { createMalformedError, readChildren, readElement, requireTag, TAG } from './ber';
import type { CertificateSummary } from './cades.types';
import {
  type DistinguishedName,
  findNameAttribute,
  readName,
  toNameKey,
} from './distinguished-name';
import { OID } from './oids';

export interface Certificate {
  encoded: Bytes;
  /** The TBSCertificate, exactly as stored. */
  signedBytes: Bytes;
  signatureAlgorithm: SignatureAlgorithm | null;
  signature: Bytes;
  serialNumber: BinaryString;
  subjectKey: string;
  issuerKey: string;
  publicKeyInfo: BinaryString;
  keyIdentifier: BinaryString | null;
  /** It has `basicConstraints` CA and `keyCertSign`. */
  canIssueCertificates: boolean;
  /** How many intermediates may lie between it and the signer's certificate. */
  maxPathLength: number;
  summary: CertificateSummary;
}

const KEY_CERT_SIGN_BIT = 0x04;
const EXTENSIONS_TAG_NUMBER = 3;
/** A prefixed Italian identifier (ETSI EN 319 412-1 or the older `IT:`), or a bare tax code. */
const TAX_CODE_PATTERN = /^(?:(?:TINIT-|IT:)(.+)|([A-Z]{6}[A-Z0-9]{10}))$/;

/** One provider signs most of a user's invoices, so few certificates recur many times. */
const getCachedCertificate = createBoundedCache<Certificate>(64);

function readExtensions(fields: Asn1Node[]) {
  const list = findTagged(fields, EXTENSIONS_TAG_NUMBER);
  const extensions = list ? getChildren(list).map(getChildren) : [];
  const findExtension = (oid: string) => {
    const extension = extensions.find(([type]) => getOid(type) === oid);
    return extension && parseAsn1(getPrimitive(extension.at(-1)));
  };
  const keyIdentifier = findExtension(OID.subjectKeyIdentifier);
  const keyUsage = findExtension(OID.keyUsage);
  const basicConstraints = findExtension(OID.basicConstraints);
  const [caFlag, pathLength] = basicConstraints ? getChildren(basicConstraints) : [];
  const isAuthority = hasType(caFlag, 'BOOLEAN') && getSmallInteger(caFlag) !== 0;
  const usageBits = keyUsage ? getBits(keyUsage).charCodeAt(0) : 0;
  return {
    keyIdentifier: keyIdentifier ? getPrimitive(keyIdentifier) : null,
    canIssueCertificates: isAuthority && (usageBits & KEY_CERT_SIGN_BIT) !== 0,
    maxPathLength: pathLength ? getSmallInteger(pathLength) : Infinity,
  };
}

function getDisplayName(name: DistinguishedName): string {
  const personName = [OID.givenName, OID.surname].flatMap(
    (oid) => findNameAttribute(name, oid) ?? [],
  );
  if (personName.length === 0) personName.push(findNameAttribute(name, OID.organization) ?? '');
  return findNameAttribute(name, OID.commonName) ?? personName.join(' ');
}

function getTaxCode(subject: DistinguishedName): string | null {
  const match = TAX_CODE_PATTERN.exec(findNameAttribute(subject, OID.serialNumber) ?? '');
  return match?.[1] ?? match?.[2] ?? null;
}

function parseCertificate(encoding: BinaryString): Certificate {
  const [body, algorithm, signature] = getChildren(parseAsn1(encoding));
  const fields = getChildren(body);
  const hasVersion = !hasType(fields[0], 'INTEGER');
  const [serialNumber, , issuerNode, validity, subjectNode, publicKeyInfo] = fields.slice(
    hasVersion ? 1 : 0,
  );
  if (!publicKeyInfo) throw createMalformedError('Certificate has no public key');
  const [notBefore, notAfter] = getChildren(validity);
  const subject = readName(subjectNode);
  const issuer = readName(issuerNode);
  // A copy, so that the cache does not keep the whole envelope alive.
  const encoded = fromBinaryString(encoding);
  return {
    encoded,
    signedBytes: requireTag(readChildren(readElement(encoded), TAG.sequence)[0], TAG.sequence)
      .encoded,
    signatureAlgorithm: readSignatureAlgorithm(algorithm, null),
    signature: fromBinaryString(getBits(signature)),
    serialNumber: getPrimitive(serialNumber),
    subjectKey: toNameKey(subject),
    issuerKey: toNameKey(issuer),
    publicKeyInfo: encodeDer(publicKeyInfo),
    ...readExtensions(fields),
    summary: {
      commonName: getDisplayName(subject),
      taxCode: getTaxCode(subject),
      organization: findNameAttribute(subject, OID.organization),
      issuerName: getDisplayName(issuer),
      notBefore: getTime(notBefore).toISOString(),
      notAfter: getTime(notAfter).toISOString(),
    },
  };
}

/** Returns the same object for the same bytes while it is cached. Throws `ParseError`. */
export function readCertificate(bytes: Bytes): Certificate {
  const encoding = getEncoding(readElement(bytes));
  return getCachedCertificate(encoding, () => parseCertificate(encoding));
}

export function isValidAt({ summary }: Certificate, time: Date): boolean {
  const timestamp = time.toISOString();
  return summary.notBefore <= timestamp && timestamp <= summary.notAfter;
}
