import type { BinaryString } from '@/lib/binary-string';
import type { Subtle } from '@/platform/cryptography';

import { findAuthorities, isActiveAt } from '../trusted-list/trusted-list';
import type { TrustedAuthority, TrustedList } from '../trusted-list/trusted-list.types';
import type { SignatureProblem } from './cades.types';
import { type Certificate, isValidAt } from './certificate';
import { type Verification, verifySignature } from './verify-signature';

interface TrustContext {
  subtle: Subtle;
  trustedList: TrustedList;
  /** The envelope's certificates. They can be intermediates, never trust anchors. */
  certificates: Certificate[];
  time: Date;
}

/** The search visits each candidate once, so this bounds its depth and its cost. */
const MAX_INTERMEDIATE_CANDIDATES = 16;

/** Results by the issuer's public key. They last as long as the certificate stays cached. */
const linkCaches = new WeakMap<Certificate, Map<BinaryString, Verification>>();

async function verifyLink(subtle: Subtle, certificate: Certificate, publicKeyInfo: BinaryString) {
  const links = linkCaches.get(certificate) ?? new Map<BinaryString, Verification>();
  linkCaches.set(certificate, links);
  const verification =
    links.get(publicKeyInfo) ??
    (await verifySignature(subtle, {
      algorithm: certificate.signatureAlgorithm,
      publicKeyInfo,
      signature: certificate.signature,
      message: certificate.signedBytes,
    }));
  links.set(publicKeyInfo, verification);
  return verification;
}

/** Returns null when `signerCertificate` chains to a service that was active at `time`. */
export async function checkTrust(
  signerCertificate: Certificate,
  { subtle, trustedList, certificates, time }: TrustContext,
): Promise<SignatureProblem | null> {
  const candidates = new Set(
    certificates
      .filter((candidate) => candidate.canIssueCertificates && isValidAt(candidate, time))
      .slice(0, MAX_INTERMEDIATE_CANDIDATES),
  );
  const problems = new Set<SignatureProblem>();
  const isIssuedBy = async (certificate: Certificate, publicKeyInfo: BinaryString) => {
    const verification = await verifyLink(subtle, certificate, publicKeyInfo);
    if (verification === 'unsupported') problems.add('unsupported-algorithm');
    return verification === 'verified';
  };

  const queue = [{ certificate: signerCertificate, intermediateCount: 0 }];
  for (const { certificate, intermediateCount } of queue) {
    const listedIssuers: TrustedAuthority[] = [];
    for (const authority of findAuthorities(trustedList, certificate.issuerKey)) {
      if (await isIssuedBy(certificate, atob(authority.publicKeyInfo)))
        listedIssuers.push(authority);
    }
    if (listedIssuers.some((authority) => isActiveAt(authority, time))) return null;
    if (listedIssuers.length > 0) {
      // The list's word on an issuer is final: an active parent does not restore a withdrawn CA.
      problems.add('issuer-not-active');
      continue;
    }
    for (const candidate of candidates) {
      if (candidate.subjectKey !== certificate.issuerKey) continue;
      if (candidate.maxPathLength < intermediateCount) continue;
      if (!(await isIssuedBy(certificate, candidate.publicKeyInfo))) continue;
      candidates.delete(candidate);
      queue.push({ certificate: candidate, intermediateCount: intermediateCount + 1 });
    }
  }
  if (problems.has('issuer-not-active')) return 'issuer-not-active';
  return problems.has('unsupported-algorithm') ? 'unsupported-algorithm' : 'issuer-not-trusted';
}
