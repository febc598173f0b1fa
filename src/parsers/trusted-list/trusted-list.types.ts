import type { IsoTimestamp } from '@/lib/dates';

/** A status of a service, in force until the next change. */
export interface StatusChange {
  since: IsoTimestamp;
  /** The last segment of the ETSI status URI, such as `granted` or `withdrawn`. */
  status: string;
}

/** One certificate of a CA/QC service. */
export interface TrustedAuthority {
  /** The certificate's subject, as `toNameKey` normalizes it. */
  subjectKey: string;
  /** The certificate's SubjectPublicKeyInfo, as base64 of its DER. */
  publicKeyInfo: string;
  /** Newest first. */
  statusHistory: StatusChange[];
}

/** The part of a national trusted list (ETSI TS 119 612) that signature verification reads. */
export interface TrustedList {
  issuedAt: IsoTimestamp;
  nextUpdateAt: IsoTimestamp;
  authorities: TrustedAuthority[];
}
