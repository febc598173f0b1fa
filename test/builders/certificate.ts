import type { Bytes } from '@/lib/bytes';
import { type BinaryString, fromBinaryString } from '@/lib/binary-string';
import { OID } from '@/parsers/cades/oids';

import {
  getNameAttributes,
  TEST_AUTHORITY,
  TEST_SIGNER,
  TEST_VALIDITY,
  type TestIdentity,
} from '../../dev/test-authority';
import {
  encodeElement,
  encodeInteger,
  encodeName,
  encodeOctets,
  encodeOid,
  encodeSequence,
  encodeTagged,
  encodeTime,
  type StringType,
  TRUE,
} from './certificate-der';
import { encodeSignatureAlgorithm, signMessage, type SigningSubtle } from './certificate-signature';

export interface CertificateOptions {
  subject?: TestIdentity;
  issuer?: TestIdentity;
  serialNumber?: number;
  notBefore?: Date;
  notAfter?: Date;
  /** Sets `basicConstraints` CA. */
  isAuthority?: boolean;
  /** Defaults to `isAuthority`. */
  hasKeyCertSign?: boolean;
  maxPathLength?: number;
  /** How the subject's and the issuer's names are stored. */
  stringType?: StringType;
}

const KEY_USAGE = { nonRepudiation: '\x06\x40', keyCertSign: '\x02\x04' };

/** Any value that is unique among an envelope's certificates serves. */
export function getKeyIdentifier({ name, key }: TestIdentity): BinaryString {
  return atob(key.spki).slice(-12) + encodeURIComponent(name);
}

function encodeExtensions(subject: TestIdentity, options: CertificateOptions): BinaryString {
  const { isAuthority = false, hasKeyCertSign = isAuthority, maxPathLength } = options;
  const pathLength = maxPathLength === undefined ? '' : encodeInteger(maxPathLength);
  const extensions = {
    [OID.basicConstraints]: encodeSequence(isAuthority ? TRUE : '', pathLength),
    [OID.keyUsage]: encodeElement(
      0x03,
      KEY_USAGE[hasKeyCertSign ? 'keyCertSign' : 'nonRepudiation'],
    ),
    [OID.subjectKeyIdentifier]: encodeOctets(getKeyIdentifier(subject)),
  };
  return encodeSequence(
    ...Object.entries(extensions).map(([oid, value]) =>
      encodeSequence(encodeOid(oid), encodeOctets(value)),
    ),
  );
}

/** Builds the DER of an X.509 certificate, by default the test signer's from the test CA. */
export async function buildCertificate(
  options: CertificateOptions = {},
  subtle: SigningSubtle = globalThis.crypto.subtle,
): Promise<Bytes> {
  const { subject = TEST_SIGNER, issuer = TEST_AUTHORITY, serialNumber = 1, stringType } = options;
  const { notBefore = TEST_VALIDITY.notBefore, notAfter = TEST_VALIDITY.notAfter } = options;
  const method = { key: issuer.key, hash: 'SHA-256' } as const;
  const body = encodeSequence(
    encodeTagged(0, encodeInteger(2)),
    encodeInteger(serialNumber),
    encodeSignatureAlgorithm(method),
    encodeName(getNameAttributes(issuer), stringType),
    encodeSequence(encodeTime(notBefore), encodeTime(notAfter)),
    encodeName(getNameAttributes(subject), stringType),
    atob(subject.key.spki),
    encodeTagged(3, encodeExtensions(subject, options)),
  );
  const signature = encodeElement(0x03, '\0', await signMessage(subtle, method, body));
  return fromBinaryString(encodeSequence(body, encodeSignatureAlgorithm(method), signature));
}
