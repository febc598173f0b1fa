import type { SignatureProblem, SignerStatus } from './cades.types';

const STATUSES_WORST_FIRST: SignerStatus[] = ['invalid', 'indeterminate', 'not-checked', 'valid'];

const STATUS_BY_PROBLEM: Record<SignatureProblem, SignerStatus> = {
  'digest-mismatch': 'invalid',
  'signature-mismatch': 'invalid',
  'malformed-signer': 'invalid',
  'no-signer': 'invalid',
  'detached-content': 'indeterminate',
  'unsupported-algorithm': 'indeterminate',
  'certificate-missing': 'indeterminate',
  'certificate-out-of-date': 'indeterminate',
  'issuer-not-trusted': 'indeterminate',
  'issuer-not-active': 'indeterminate',
  'no-trusted-list': 'indeterminate',
  xades: 'not-checked',
};

/** Returns `invalid` for no statuses, since an envelope without a signer proves nothing. */
export function getWorstStatus(statuses: readonly SignerStatus[]): SignerStatus {
  return STATUSES_WORST_FIRST.find((status) => statuses.includes(status)) ?? 'invalid';
}

export function getStatusOfProblems(problems: readonly SignatureProblem[]): SignerStatus {
  return getWorstStatus(['valid', ...problems.map((problem) => STATUS_BY_PROBLEM[problem])]);
}
