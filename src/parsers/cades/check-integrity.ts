import { type BinaryString, toBinaryString } from '@/lib/binary-string';
import type { Bytes } from '@/lib/bytes';
import type { Subtle } from '@/platform/cryptography';

import type { HashName } from './algorithms';
import type { SignatureProblem } from './cades.types';
import type { Certificate } from './certificate';
import { type CertificateBinding, isSignedAttributeSet } from './signed-attributes';
import type { SignerInfo } from './signer-info';
import { type Verification, verifySignature } from './verify-signature';

/** What a signer signed: the envelope's content or, for a countersigner, another signature. */
export interface SignedContent {
  /** Null when it is not in the envelope. */
  bytes: Bytes | null;
  /** Null for a countersignature, which has none (RFC 5652, section 11.4). */
  contentType: string | null;
  /** Lets several signers share one pass over the content. */
  digests: Map<HashName, BinaryString>;
}

const PROBLEM_BY_VERIFICATION: Record<Verification, SignatureProblem | null> = {
  verified: null,
  mismatch: 'signature-mismatch',
  unsupported: 'unsupported-algorithm',
};

async function computeDigest(subtle: Subtle, hash: HashName, bytes: Bytes): Promise<BinaryString> {
  return toBinaryString(new Uint8Array(await subtle.digest(hash, bytes)));
}

async function checkContent(
  subtle: Subtle,
  { hash, signedAttributes }: SignerInfo,
  { bytes, contentType, digests }: SignedContent,
): Promise<SignatureProblem | null> {
  if (signedAttributes && contentType !== null && signedAttributes.contentType !== contentType) {
    return 'malformed-signer';
  }
  if (!bytes) return 'detached-content';
  // Anyone can move a signer's attributes into the content: the signature then verifies over
  // content that was never signed (draft-ietf-lamps-cms-euf-cma-signeddata).
  if (!signedAttributes) return isSignedAttributeSet(bytes) ? 'malformed-signer' : null;
  if (!hash) return 'unsupported-algorithm';
  const digest = digests.get(hash) ?? (await computeDigest(subtle, hash, bytes));
  digests.set(hash, digest);
  return digest === signedAttributes.messageDigest ? null : 'digest-mismatch';
}

async function checkSignature(
  subtle: Subtle,
  { certificate, signedAttributes, signatureAlgorithm: algorithm, signature }: SignerInfo,
  content: SignedContent,
): Promise<SignatureProblem | null> {
  if (!certificate) return 'certificate-missing';
  const { publicKeyInfo } = certificate;
  const verifyMessage = (message: Bytes) =>
    verifySignature(subtle, { algorithm, publicKeyInfo, signature, message });

  const storedMessage = signedAttributes?.storedEncoding ?? content.bytes;
  if (!storedMessage) return 'detached-content';
  const verification = await verifyMessage(storedMessage);
  if (verification !== 'mismatch' || !signedAttributes)
    return PROBLEM_BY_VERIFICATION[verification];
  return PROBLEM_BY_VERIFICATION[await verifyMessage(signedAttributes.encodeSorted())];
}

async function checkBinding(
  subtle: Subtle,
  certificate: Certificate | null,
  { hash, digest }: CertificateBinding,
): Promise<SignatureProblem | null> {
  if (!certificate) return 'certificate-missing';
  if (!hash) return 'unsupported-algorithm';
  const isBound = (await computeDigest(subtle, hash, certificate.encoded)) === digest;
  return isBound ? null : 'signature-mismatch';
}

/** Returns no problem only when the holder of the signer's certificate signed exactly `content`. */
export async function checkIntegrity(
  subtle: Subtle,
  signer: SignerInfo,
  content: SignedContent,
): Promise<SignatureProblem[]> {
  const bindings = signer.signedAttributes?.certificateBindings ?? [];
  const problems = await Promise.all([
    checkContent(subtle, signer, content),
    checkSignature(subtle, signer, content),
    ...bindings.map((binding) => checkBinding(subtle, signer.certificate, binding)),
  ]);
  return problems.filter((problem) => problem !== null);
}
