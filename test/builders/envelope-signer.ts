import type { HashName } from '@/parsers/cades/algorithms';
import { type BinaryString, toBinaryString } from '@/lib/binary-string';
import { OID } from '@/parsers/cades/oids';

import {
  getNameAttributes,
  TEST_AUTHORITY,
  TEST_SIGNER,
  type TestIdentity,
  UNLISTED_AUTHORITY,
} from '../../dev/test-authority';
import { TEST_KEYS } from '../../dev/test-authority-keys';
import { buildCertificate, getKeyIdentifier } from './certificate';
import {
  encodeElement,
  encodeInteger,
  encodeName,
  encodeOctets,
  encodeOid,
  encodeSequence,
  encodeSet,
  encodeTagged,
  encodeTime,
  type StringType,
} from './certificate-der';
import {
  digestMessage,
  encodeDigestAlgorithm,
  encodeSignatureAlgorithm,
  type SigningSubtle,
  signMessage,
} from './certificate-signature';

export interface SignerOptions {
  signerName?: string;
  taxCode?: string;
  /** Null leaves the attribute out. */
  signingTime?: Date | null;
  /** The certificate ends a day before the signing time. */
  isCertificateExpired?: boolean;
  /** The certificate comes from a CA that `TEST_TRUSTED_LIST` does not hold. */
  isIssuerUntrusted?: boolean;
  issuer?: TestIdentity;
  algorithm?: 'rsa' | 'rsa-pss' | 'P-256' | 'P-384' | 'P-521';
  hash?: HashName;
  /** `stored-order` and `der-order` store the attributes unsorted and name the order signed. */
  signedAttributes?: 'sorted' | 'stored-order' | 'der-order' | 'none';
  certificateReference?: 'issuer-and-serial' | 'key-identifier';
  /** `substituted` embeds another certificate for the same key than the one that was signed. */
  certificate?: 'embedded' | 'absent' | 'substituted';
  /** How the certificate stores its names. The signer's reference always uses UTF-8. */
  stringType?: StringType;
  isSignatureAltered?: boolean;
  countersigners?: SignerOptions[];
}

export interface SigningSession {
  subtle: SigningSubtle;
  /** Collects the certificates to embed. */
  certificates: BinaryString[];
  nextSerialNumber: number;
}

export const DATA_OID = '1.2.840.113549.1.7.1';
const DEFAULT_SIGNING_TIME = new Date('2026-01-15T09:30:00Z');
const DAY_IN_MILLISECONDS = 86_400_000;

const encodeAttribute = (oid: string, ...values: BinaryString[]) =>
  encodeSequence(encodeOid(oid), encodeSet(...values));

function flipLastBit(bytes: BinaryString): BinaryString {
  return bytes.slice(0, -1) + String.fromCharCode(bytes.charCodeAt(bytes.length - 1) ^ 1);
}

async function issueCertificate(options: SignerOptions, session: SigningSession) {
  const { algorithm = 'rsa', signingTime, stringType } = options;
  const subject: TestIdentity = {
    name: options.signerName ?? TEST_SIGNER.name,
    taxCode: options.taxCode ?? TEST_SIGNER.taxCode,
    key: TEST_KEYS[algorithm === 'rsa-pss' ? 'rsa' : algorithm],
  };
  const issuer =
    options.issuer ?? (options.isIssuerUntrusted ? UNLISTED_AUTHORITY : TEST_AUTHORITY);
  const serialNumber = session.nextSerialNumber++;
  const notAfter = options.isCertificateExpired
    ? new Date((signingTime ?? DEFAULT_SIGNING_TIME).getTime() - DAY_IN_MILLISECONDS)
    : undefined;
  const buildFor = async (holder: TestIdentity) =>
    toBinaryString(
      await buildCertificate(
        { subject: holder, issuer, serialNumber, notAfter, stringType },
        session.subtle,
      ),
    );

  const certificate = await buildFor(subject);
  if (options.certificate === 'substituted') {
    session.certificates.push(await buildFor({ ...subject, name: 'Altro Titolare' }));
  } else if (options.certificate !== 'absent') {
    session.certificates.push(certificate);
  }
  const versionAndReference =
    options.certificateReference === 'key-identifier'
      ? encodeInteger(3) + encodeElement(0x80, getKeyIdentifier(subject))
      : encodeInteger(1) +
        encodeSequence(encodeName(getNameAttributes(issuer)), encodeInteger(serialNumber));
  return { key: subject.key, certificate, versionAndReference };
}

/** Builds a SignerInfo over `content`. `contentType` is null for a countersignature. */
export async function buildSignerInfo(
  content: BinaryString,
  contentType: string | null,
  options: SignerOptions,
  session: SigningSession,
): Promise<BinaryString> {
  const { subtle } = session;
  const {
    hash = 'SHA-256',
    signingTime = DEFAULT_SIGNING_TIME,
    signedAttributes = 'sorted',
  } = options;
  const { key, certificate, versionAndReference } = await issueCertificate(options, session);
  const method = { key, hash, usesPss: options.algorithm === 'rsa-pss' };

  const certificateId = encodeSequence(
    encodeOctets(await digestMessage(subtle, 'SHA-256', certificate)),
  );
  const sorted = [
    contentType ? encodeAttribute(OID.contentType, encodeOid(contentType)) : '',
    signingTime ? encodeAttribute(OID.signingTime, encodeTime(signingTime)) : '',
    encodeAttribute(OID.messageDigest, encodeOctets(await digestMessage(subtle, hash, content))),
    encodeAttribute(OID.signingCertificateV2, encodeSequence(encodeSequence(certificateId))),
  ].sort();
  const stored = signedAttributes === 'sorted' ? sorted : [...sorted].reverse();
  const signedSet = encodeSet(...(signedAttributes === 'der-order' ? sorted : stored));
  const signature = await signMessage(
    subtle,
    method,
    signedAttributes === 'none' ? content : signedSet,
  );

  const countersignatures: BinaryString[] = [];
  for (const countersigner of options.countersigners ?? []) {
    countersignatures.push(await buildSignerInfo(signature, null, countersigner, session));
  }
  return encodeSequence(
    versionAndReference,
    encodeDigestAlgorithm(hash),
    signedAttributes === 'none' ? '' : encodeTagged(0, ...stored),
    encodeSignatureAlgorithm(method),
    encodeOctets(options.isSignatureAltered ? flipLastBit(signature) : signature),
    countersignatures.length > 0
      ? encodeTagged(1, encodeAttribute(OID.countersignature, ...countersignatures))
      : '',
  );
}
