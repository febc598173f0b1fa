import { type BinaryString, fromBinaryString, toBinaryString } from '@/lib/binary-string';
import { createBoundedCache } from '@/lib/bounded-cache';
import type { Bytes } from '@/lib/bytes';
import type { Subtle } from '@/platform/cryptography';

import type { SignatureAlgorithm } from './algorithms';
import { getChildren, getOid, getPrimitive, hasType, parseAsn1 } from './asn1';
import { readOrNull } from './ber';
import { OID } from './oids';

export type Verification = 'verified' | 'mismatch' | 'unsupported';

interface SignedMessage {
  algorithm: SignatureAlgorithm | null;
  publicKeyInfo: BinaryString;
  signature: Bytes;
  message: Bytes;
}

interface Curve {
  name: string;
  coordinateSize: number;
}

interface PublicKey {
  key: CryptoKey;
  /** Undefined for RSA. */
  curve: Curve | undefined;
}

const CURVE_BY_OID: Partial<Record<string, Curve>> = {
  '1.2.840.10045.3.1.7': { name: 'P-256', coordinateSize: 32 },
  '1.3.132.0.34': { name: 'P-384', coordinateSize: 48 },
  '1.3.132.0.35': { name: 'P-521', coordinateSize: 66 },
};

type KeyImport = Promise<PublicKey | Exclude<Verification, 'verified'>>;

/** A `CryptoKey` works only with the implementation that imported it. */
const keyCaches = new WeakMap<Subtle, ReturnType<typeof createBoundedCache<KeyImport>>>();

async function importPublicKey(
  subtle: Subtle,
  publicKeyInfo: BinaryString,
  { name, hash }: SignatureAlgorithm,
): KeyImport {
  try {
    const [type, parameters] = getChildren(getChildren(parseAsn1(publicKeyInfo))[0]);
    const isEcdsa = name === 'ECDSA';
    if (getOid(type) === (isEcdsa ? OID.rsaEncryption : OID.ecPublicKey)) return 'mismatch';
    const curve = isEcdsa ? CURVE_BY_OID[getOid(parameters)] : undefined;
    if (isEcdsa && !curve) return 'unsupported';
    const algorithm = curve ? { name, namedCurve: curve.name } : { name, hash };
    const keyData = fromBinaryString(publicKeyInfo);
    return { key: await subtle.importKey('spki', keyData, algorithm, true, ['verify']), curve };
  } catch {
    // WebCrypto implementations share no error type for a key that they cannot use.
    return 'unsupported';
  }
}

function getPublicKey(subtle: Subtle, publicKeyInfo: BinaryString, algorithm: SignatureAlgorithm) {
  const getCachedKey = keyCaches.get(subtle) ?? createBoundedCache<KeyImport>(64);
  keyCaches.set(subtle, getCachedKey);
  return getCachedKey(`${algorithm.name} ${algorithm.hash} ${publicKeyInfo}`, () =>
    importPublicKey(subtle, publicKeyInfo, algorithm),
  );
}

/** X.509 and CMS store `SEQUENCE { r, s }`; WebCrypto takes both numbers at a fixed width. */
function toFixedWidthSignature(signature: Bytes, { coordinateSize }: Curve): Bytes | null {
  const sequence = parseAsn1(toBinaryString(signature));
  const integers = getChildren(sequence);
  if (!hasType(sequence, 'SEQUENCE') || integers.length !== 2) return null;
  if (!integers.every((integer) => hasType(integer, 'INTEGER'))) return null;
  const joined = integers
    .map((integer) => getPrimitive(integer).replace(/^\0+/, '').padStart(coordinateSize, '\0'))
    .join('');
  return joined.length === 2 * coordinateSize ? fromBinaryString(joined) : null;
}

export async function verifySignature(
  subtle: Subtle,
  { algorithm, publicKeyInfo, signature, message }: SignedMessage,
): Promise<Verification> {
  if (!algorithm) return 'unsupported';
  const publicKey = await getPublicKey(subtle, publicKeyInfo, algorithm);
  if (typeof publicKey === 'string') return publicKey;
  const { key, curve } = publicKey;
  const value = curve ? readOrNull(() => toFixedWidthSignature(signature, curve)) : signature;
  if (!value) return 'mismatch';
  // OpenSSL reports some malformed signatures as an error instead of a mismatch.
  const isVerified = await subtle.verify(algorithm, key, value, message).catch(() => false);
  return isVerified ? 'verified' : 'mismatch';
}
