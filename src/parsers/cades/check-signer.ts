import { removeDuplicates } from '@/lib/arrays';
import type { Subtle } from '@/platform/cryptography';

import type { TrustedList } from '../trusted-list/trusted-list.types';
import { type BerElement, readOrNull } from './ber';
import type { CheckResult, SignatureProblem, SignerReport } from './cades.types';
import { type Certificate, isValidAt } from './certificate';
import { checkIntegrity, type SignedContent } from './check-integrity';
import { checkTrust } from './check-trust';
import { getStatusOfProblems } from './signature-status';
import type { SignerSection } from './signed-data';
import { readSignerInfo } from './signer-info';

export interface VerificationOptions {
  subtle: Subtle;
  trustedList: TrustedList | null;
  /** Stands in for the signing time of a signer that states none. */
  now: Date;
}

interface SignerContext extends VerificationOptions {
  section: SignerSection;
  /** Counts down over the signers and countersigners of one envelope. */
  remainingSignerCount: number;
}

const MAX_SIGNER_COUNT = 64;

function createMalformedReport(): SignerReport {
  return {
    status: 'invalid',
    problems: ['malformed-signer'],
    certificate: null,
    signingTime: null,
    digestAlgorithm: null,
    integrity: 'failed',
    certificateValidity: 'not-checked',
    trust: 'not-checked',
    countersigners: [],
  };
}

function getIntegrityResult(problems: SignatureProblem[]): CheckResult {
  if (problems.length === 0) return 'passed';
  return getStatusOfProblems(problems) === 'invalid' ? 'failed' : 'not-checked';
}

function getTrustResult(problem: SignatureProblem | null): CheckResult {
  if (problem === null) return 'passed';
  const isRejected = problem === 'issuer-not-trusted' || problem === 'issuer-not-active';
  return isRejected ? 'failed' : 'not-checked';
}

async function checkCertificate(
  certificate: Certificate | null,
  time: Date,
  { subtle, trustedList, section: { certificates } }: SignerContext,
): Promise<Pick<SignerReport, 'problems' | 'certificateValidity' | 'trust'>> {
  if (!certificate)
    return { problems: [], certificateValidity: 'not-checked', trust: 'not-checked' };
  const isInDate = isValidAt(certificate, time);
  const trustProblem = trustedList
    ? await checkTrust(certificate, { subtle, trustedList, certificates, time })
    : 'no-trusted-list';
  const problems: SignatureProblem[] = isInDate ? [] : ['certificate-out-of-date'];
  if (trustProblem) problems.push(trustProblem);
  return {
    problems,
    certificateValidity: isInDate ? 'passed' : 'failed',
    trust: getTrustResult(trustProblem),
  };
}

async function checkSigner(
  element: BerElement,
  content: SignedContent,
  context: SignerContext,
): Promise<SignerReport> {
  const { certificates, hasUnreadableCertificate } = context.section;
  const signer = readOrNull(() => readSignerInfo(element, certificates));
  if (!signer || (!signer.certificate && hasUnreadableCertificate)) return createMalformedReport();

  const signingTime = signer.signedAttributes?.signingTime;
  const integrityProblems = await checkIntegrity(context.subtle, signer, content);
  const checks = await checkCertificate(signer.certificate, signingTime ?? context.now, context);
  const problems = removeDuplicates([...integrityProblems, ...checks.problems]);
  const signature: SignedContent = {
    bytes: signer.signature,
    contentType: null,
    digests: new Map(),
  };
  return {
    ...checks,
    status: getStatusOfProblems(problems),
    problems,
    certificate: signer.certificate?.summary ?? null,
    signingTime: signingTime?.toISOString() ?? null,
    digestAlgorithm: signer.hash,
    integrity: getIntegrityResult(integrityProblems),
    countersigners: await checkEachSigner(signer.countersignatures, signature, context),
  };
}

async function checkEachSigner(
  elements: BerElement[],
  content: SignedContent,
  context: SignerContext,
): Promise<SignerReport[]> {
  const reports: SignerReport[] = [];
  for (const element of elements) {
    // One malformed report stands for the unchecked rest, so the envelope cannot be valid.
    if (context.remainingSignerCount === 0) return [...reports, createMalformedReport()];
    context.remainingSignerCount--;
    reports.push(await checkSigner(element, content, context));
  }
  return reports;
}

/** Returns one report for each signer of `section`, in stored order. */
export function checkSigners(
  section: SignerSection,
  content: SignedContent,
  options: VerificationOptions,
): Promise<SignerReport[]> {
  const context = { ...options, section, remainingSignerCount: MAX_SIGNER_COUNT };
  return checkEachSigner(section.signerInfos, content, context);
}
