import type { Bytes } from '@/lib/bytes';
import type { IsoTimestamp } from '@/lib/dates';

export type SignerStatus = 'valid' | 'invalid' | 'indeterminate' | 'not-checked';

export type CheckResult = 'passed' | 'failed' | 'not-checked';

export type SignatureProblem =
  | 'digest-mismatch'
  | 'signature-mismatch'
  | 'malformed-signer'
  | 'no-signer'
  | 'detached-content'
  | 'unsupported-algorithm'
  | 'certificate-missing'
  | 'certificate-out-of-date'
  | 'issuer-not-trusted'
  | 'issuer-not-active'
  | 'no-trusted-list'
  | 'xades';

export interface CertificateSummary {
  commonName: string;
  /** Without the `TINIT-` or `IT:` prefix. */
  taxCode: string | null;
  organization: string | null;
  issuerName: string;
  notBefore: IsoTimestamp;
  notAfter: IsoTimestamp;
}

export interface SignerReport {
  status: SignerStatus;
  problems: SignatureProblem[];
  certificate: CertificateSummary | null;
  /** Null when the file states none; the checks then use the import time. */
  signingTime: IsoTimestamp | null;
  /** Such as `SHA-256`. */
  digestAlgorithm: string | null;
  /** The content digest and the signature over it. */
  integrity: CheckResult;
  certificateValidity: CheckResult;
  trust: CheckResult;
  countersigners: SignerReport[];
}

/** The result for one envelope layer, or for the XAdES signature of one XML file. */
export interface SignatureReport {
  /** The worst status among the signers; `invalid` when there is none. */
  status: SignerStatus;
  problems: SignatureProblem[];
  signers: SignerReport[];
  trustedListIssuedAt: IsoTimestamp | null;
}

export interface OpenedEnvelope {
  /** Null for a detached signature. */
  content: Bytes | null;
  report: SignatureReport;
}
