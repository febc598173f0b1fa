import { removeDuplicates } from '@/lib/arrays';
import type { Bytes } from '@/lib/bytes';

import { ParseError } from '../parse-error';
import { readOrNull } from './ber';
import type { OpenedEnvelope, SignatureProblem, SignerReport } from './cades.types';
import { checkSigners, type VerificationOptions } from './check-signer';
import { decodeEnvelope } from './detect-envelope';
import { getStatusOfProblems } from './signature-status';
import {
  type EncapsulatedContent,
  readEncapsulatedContent,
  readSignerSection,
  type SignerSection,
} from './signed-data';

function collectProblems(signers: SignerReport[]): SignatureProblem[] {
  return signers.flatMap((signer) => [
    ...signer.problems,
    ...collectProblems(signer.countersigners),
  ]);
}

/** Returns null for broken content whose signers can still be shown. */
function readContent(ber: Bytes, hasSigner: boolean): EncapsulatedContent | null {
  const read = () => readEncapsulatedContent(ber);
  return hasSigner ? readOrNull(read) : read();
}

async function checkSection(
  section: SignerSection,
  content: EncapsulatedContent | null,
  options: VerificationOptions,
): Promise<SignerReport[]> {
  const { bytes = null, contentType = null } = content ?? {};
  const signers = await checkSigners(section, { bytes, contentType, digests: new Map() }, options);
  if (content) return signers;
  // The content is broken rather than absent, so what was signed is not what the file holds.
  return signers.map((signer) => ({
    ...signer,
    status: 'invalid',
    integrity: 'failed',
    problems: signer.problems.map((problem) =>
      problem === 'detached-content' ? 'digest-mismatch' : problem,
    ),
  }));
}

/**
 * Opens one layer of a CAdES envelope and checks its signers. The content may be a view of `bytes`.
 * Throws `ParseError` only when neither content nor a signer can be read.
 */
export async function openEnvelope(
  bytes: Bytes,
  options: VerificationOptions,
): Promise<OpenedEnvelope> {
  const ber = decodeEnvelope(bytes);
  const section = readOrNull(() => readSignerSection(ber));
  const hasSigner = section !== null && section.signerInfos.length > 0;
  const content = readContent(ber, hasSigner);
  if (!hasSigner && !content?.bytes) {
    // Reading again raises the cause, such as truncation, of an unreadable signer section.
    readSignerSection(ber);
    throw new ParseError('envelope-malformed', 'SignedData has neither content nor a signer');
  }

  const signers = section ? await checkSection(section, content, options) : [];
  const problems = removeDuplicates(collectProblems(signers));
  if (!hasSigner) problems.push(section ? 'no-signer' : 'malformed-signer');
  return {
    content: content?.bytes ?? null,
    report: {
      status: getStatusOfProblems(problems),
      problems,
      signers,
      trustedListIssuedAt: options.trustedList?.issuedAt ?? null,
    },
  };
}
