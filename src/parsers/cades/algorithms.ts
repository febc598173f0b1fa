import { type Asn1Node, findTagged, getChildren, getOid, getSmallInteger } from './asn1';
import { OID } from './oids';

/** The digests that every WebCrypto implementation has. */
export type HashName = 'SHA-1' | 'SHA-256' | 'SHA-384' | 'SHA-512';

export type SignatureAlgorithm =
  | { name: 'RSASSA-PKCS1-v1_5' | 'ECDSA'; hash: HashName }
  | { name: 'RSA-PSS'; hash: HashName; saltLength: number };

const HASH_BY_OID: Partial<Record<string, HashName>> = {
  '1.3.14.3.2.26': 'SHA-1',
  '2.16.840.1.101.3.4.2.1': 'SHA-256',
  '2.16.840.1.101.3.4.2.2': 'SHA-384',
  '2.16.840.1.101.3.4.2.3': 'SHA-512',
};

const SIGNATURE_ALGORITHM_BY_OID: Partial<Record<string, SignatureAlgorithm>> = {
  '1.2.840.113549.1.1.5': { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-1' },
  '1.2.840.113549.1.1.11': { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-256' },
  '1.2.840.113549.1.1.12': { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-384' },
  '1.2.840.113549.1.1.13': { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-512' },
  '1.2.840.10045.4.1': { name: 'ECDSA', hash: 'SHA-1' },
  '1.2.840.10045.4.3.2': { name: 'ECDSA', hash: 'SHA-256' },
  '1.2.840.10045.4.3.3': { name: 'ECDSA', hash: 'SHA-384' },
  '1.2.840.10045.4.3.4': { name: 'ECDSA', hash: 'SHA-512' },
};

/** RFC 4055, section 3.1. */
const PSS_DEFAULTS = { hash: 'SHA-1', saltLength: 20 } as const;

/** Returns null for an unsupported digest. Some signers name a signature algorithm here. */
export function readHashName(identifier: Asn1Node | undefined): HashName | null {
  const oid = getOid(getChildren(identifier)[0]);
  return HASH_BY_OID[oid] ?? SIGNATURE_ALGORITHM_BY_OID[oid]?.hash ?? null;
}

function readMaskHashName(maskGenerator: Asn1Node): HashName | null {
  const [type, hash] = getChildren(maskGenerator);
  return getOid(type) === OID.mgf1 ? readHashName(hash) : null;
}

function readPssAlgorithm(parameters: Asn1Node[]): SignatureAlgorithm | null {
  const [hashNode, maskNode, saltNode] = [0, 1, 2].map((tag) => findTagged(parameters, tag));
  const hash = hashNode ? readHashName(hashNode) : PSS_DEFAULTS.hash;
  const maskHash = maskNode ? readMaskHashName(maskNode) : PSS_DEFAULTS.hash;
  // WebCrypto always masks with the message's digest.
  if (!hash || hash !== maskHash) return null;
  const saltLength = saltNode ? getSmallInteger(saltNode) : PSS_DEFAULTS.saltLength;
  return { name: 'RSA-PSS', hash, saltLength };
}

/**
 * Returns null for an unsupported algorithm. CMS may name only the key type, in which case
 * `signerHash`, the signer's digest algorithm, completes it.
 */
export function readSignatureAlgorithm(
  identifier: Asn1Node | undefined,
  signerHash: HashName | null,
): SignatureAlgorithm | null {
  const [type, parameters] = getChildren(identifier);
  const oid = getOid(type);
  if (oid === OID.rsaPss) return readPssAlgorithm(parameters ? getChildren(parameters) : []);
  if (oid === OID.rsaEncryption)
    return signerHash && { name: 'RSASSA-PKCS1-v1_5', hash: signerHash };
  if (oid === OID.ecPublicKey) return signerHash && { name: 'ECDSA', hash: signerHash };
  return SIGNATURE_ALGORITHM_BY_OID[oid] ?? null;
}
