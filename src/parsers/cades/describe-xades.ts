import type { Bytes } from '@/lib/bytes';
import type { IsoTimestamp } from '@/lib/dates';

import { readOrNull } from './ber';
import type { SignatureReport } from './cades.types';
import { type Certificate, readCertificate } from './certificate';

/** XML signatures list their chain in any order; the signer's certificate issued none of it. */
function findSignerCertificate(chain: Certificate[]): Certificate | undefined {
  const leaves = chain.filter(
    (leaf) => !chain.some((other) => other !== leaf && other.issuerKey === leaf.subjectKey),
  );
  return leaves.find((leaf) => !leaf.canIssueCertificates) ?? leaves[0] ?? chain[0];
}

/** Names the signer of an XAdES signature, which the app shows but does not verify. */
export function describeXadesSignature(
  certificates: Bytes[],
  signingTime: IsoTimestamp | null,
): SignatureReport {
  const chain = certificates.flatMap((bytes) => readOrNull(() => readCertificate(bytes)) ?? []);
  return {
    status: 'not-checked',
    problems: ['xades'],
    signers: [
      {
        status: 'not-checked',
        problems: ['xades'],
        certificate: findSignerCertificate(chain)?.summary ?? null,
        signingTime,
        digestAlgorithm: null,
        integrity: 'not-checked',
        certificateValidity: 'not-checked',
        trust: 'not-checked',
        countersigners: [],
      },
    ],
    trustedListIssuedAt: null,
  };
}
