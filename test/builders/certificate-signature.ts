import type { HashName } from '@/parsers/cades/algorithms';
import { type BinaryString, fromBinaryString, toBinaryString } from '@/lib/binary-string';
import { OID } from '@/parsers/cades/oids';

import type { TestKey } from '../../dev/test-authority-keys';
import {
  encodeInteger,
  encodeOid,
  encodeSequence,
  encodeTagged,
  encodeUnsignedInteger,
  NULL,
} from './certificate-der';

export type SigningSubtle = Pick<SubtleCrypto, 'digest' | 'importKey' | 'sign'>;

export interface SigningMethod {
  key: TestKey;
  hash: HashName;
  usesPss?: boolean;
}

const PSS_SALT_LENGTH = 32;

const OIDS_BY_HASH: Record<HashName, { digest: string; rsa: string; ecdsa: string }> = {
  'SHA-1': { digest: '1.3.14.3.2.26', rsa: '1.2.840.113549.1.1.5', ecdsa: '1.2.840.10045.4.1' },
  'SHA-256': {
    digest: '2.16.840.1.101.3.4.2.1',
    rsa: '1.2.840.113549.1.1.11',
    ecdsa: '1.2.840.10045.4.3.2',
  },
  'SHA-384': {
    digest: '2.16.840.1.101.3.4.2.2',
    rsa: '1.2.840.113549.1.1.12',
    ecdsa: '1.2.840.10045.4.3.3',
  },
  'SHA-512': {
    digest: '2.16.840.1.101.3.4.2.3',
    rsa: '1.2.840.113549.1.1.13',
    ecdsa: '1.2.840.10045.4.3.4',
  },
};

export function encodeDigestAlgorithm(hash: HashName): BinaryString {
  return encodeSequence(encodeOid(OIDS_BY_HASH[hash].digest));
}

export function encodeSignatureAlgorithm({ key, hash, usesPss }: SigningMethod): BinaryString {
  if (key.curve) return encodeSequence(encodeOid(OIDS_BY_HASH[hash].ecdsa));
  if (!usesPss) return encodeSequence(encodeOid(OIDS_BY_HASH[hash].rsa), NULL);
  const parameters = encodeSequence(
    encodeTagged(0, encodeDigestAlgorithm(hash)),
    encodeTagged(1, encodeSequence(encodeOid(OID.mgf1), encodeDigestAlgorithm(hash))),
    encodeTagged(2, encodeInteger(PSS_SALT_LENGTH)),
  );
  return encodeSequence(encodeOid(OID.rsaPss), parameters);
}

export async function digestMessage(subtle: SigningSubtle, hash: HashName, message: BinaryString) {
  return toBinaryString(new Uint8Array(await subtle.digest(hash, fromBinaryString(message))));
}

/** Returns the signature as X.509 and CMS store it. */
export async function signMessage(
  subtle: SigningSubtle,
  { key, hash, usesPss }: SigningMethod,
  message: BinaryString,
): Promise<BinaryString> {
  const algorithm = key.curve
    ? { name: 'ECDSA', hash, namedCurve: key.curve }
    : { name: usesPss ? 'RSA-PSS' : 'RSASSA-PKCS1-v1_5', hash, saltLength: PSS_SALT_LENGTH };
  const keyData = fromBinaryString(atob(key.pkcs8));
  const privateKey = await subtle.importKey('pkcs8', keyData, algorithm, true, ['sign']);
  const signed = await subtle.sign(algorithm, privateKey, fromBinaryString(message));
  const signature = toBinaryString(new Uint8Array(signed));
  if (!key.curve) return signature;
  const halves = [signature.slice(0, signature.length / 2), signature.slice(signature.length / 2)];
  return encodeSequence(...halves.map(encodeUnsignedInteger));
}
