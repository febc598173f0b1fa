import type { TFunction } from 'i18next';

import { toIsoDate, type IsoTimestamp } from '@/lib/dates';
import type { Formatters } from '@/lib/format';
import type {
  CheckResult,
  SignatureProblem,
  SignerReport,
  SignerStatus,
} from '@/parsers/cades/cades.types';
import { getStatusOfProblems } from '@/parsers/cades/signature-status';

export interface CheckView {
  /** `valid` for a passed check, else the status that the check gives the signature. */
  status: SignerStatus;
  /** The result in words, for a reader who cannot see its icon. */
  resultLabel: string;
  title: string;
  detail: string;
}

interface CheckContext {
  t: TFunction;
  formatters: Formatters;
  trustedListIssuedAt: IsoTimestamp | null;
  isCountersigner: boolean;
}

/** These problems are a check that ran and failed; the others prevent a check. */
const FAILED_PROBLEMS: readonly SignatureProblem[] = [
  'digest-mismatch',
  'signature-mismatch',
  'malformed-signer',
  'no-signer',
  'certificate-out-of-date',
  'issuer-not-trusted',
  'issuer-not-active',
];

export function formatDay(timestamp: IsoTimestamp, { formatDate }: Formatters): string {
  return formatDate(toIsoDate(new Date(timestamp)));
}

export function buildProblemCheck(problem: SignatureProblem, t: TFunction, note = ''): CheckView {
  const result: CheckResult = FAILED_PROBLEMS.includes(problem) ? 'failed' : 'not-checked';
  const detail = t(`signature.problems.${problem}.detail`);
  return {
    status: getStatusOfProblems([problem]),
    resultLabel: t(`signature.results.${result}`),
    title: t(`signature.problems.${problem}.title`),
    detail: note ? `${detail} ${note}.` : detail,
  };
}

export function buildRevocationCheck(t: TFunction): CheckView {
  return {
    status: 'not-checked',
    resultLabel: t('signature.results.not-checked'),
    title: t('signature.checks.revocation'),
    detail: t('signature.checks.revocationDetail'),
  };
}

/** Returns the signer's problems, then the checks that passed. */
export function buildSignerChecks(signer: SignerReport, context: CheckContext): CheckView[] {
  const { t, formatters, trustedListIssuedAt, isCountersigner } = context;
  const timeNote = t(`signature.checks.${signer.signingTime ? 'atSigningTime' : 'atImportTime'}`);
  const listNote = trustedListIssuedAt
    ? t('signature.checks.trustedList', { date: formatDay(trustedListIssuedAt, formatters) })
    : '';
  const noteByProblem: Partial<Record<SignatureProblem, string>> = {
    'certificate-out-of-date': signer.signingTime ? '' : timeNote,
    'issuer-not-trusted': listNote,
    'issuer-not-active': listNote,
  };
  const checks = [
    {
      result: signer.integrity,
      title: t(`signature.checks.${isCountersigner ? 'countersignatureIntegrity' : 'integrity'}`),
      detail: t('signature.checks.integrityDetail', { algorithm: signer.digestAlgorithm }),
    },
    { result: signer.certificateValidity, title: t('signature.checks.validity'), detail: timeNote },
    { result: signer.trust, title: t('signature.checks.trust'), detail: listNote },
  ];
  const resultLabel = t('signature.results.passed');
  return [
    ...signer.problems.map((problem) => buildProblemCheck(problem, t, noteByProblem[problem])),
    ...checks
      .filter(({ result }) => result === 'passed')
      .map(({ title, detail }): CheckView => ({ status: 'valid', resultLabel, title, detail })),
  ];
}
