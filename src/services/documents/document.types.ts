import type { IsoDate, IsoTimestamp } from '@/lib/dates';
import type { SignerStatus } from '@/parsers/cades/cades.types';
import type { PecType } from '@/parsers/email/email.types';
import type { InvoiceBalance } from '@/parsers/fatturapa/fatturapa.types';

import type { PaymentStatus } from '../payments/payment.types';

export type DocumentKind = 'invoice' | 'signed' | 'email' | 'other';

/** Finer than `DocumentKind`: the last four are all of kind `other`. */
export type DocumentFormat =
  'invoice' | 'envelope' | 'email' | 'zip' | 'sdi-message' | 'invoice-copy' | 'file';

export type Direction = 'received' | 'issued' | 'unknown';

export type SignatureStatus = SignerStatus | 'none';

/** What a list row shows. */
export interface DocumentSummary {
  id: number;
  kind: DocumentKind;
  format: DocumentFormat;
  fileName: string;
  mimeType: string;
  /** The counterparty of an invoice, the sender of an email, else the file name. */
  title: string;
  /** The number of an invoice, the subject of an email, the signer of an envelope, else empty. */
  subtitle: string;
  date: IsoDate;
  signatureStatus: SignatureStatus;
  direction: Direction;
  counterpartyId: number | null;
  documentType: string | null;
  balance: InvoiceBalance | null;
  currency: string | null;
  /** Negative for a credit. */
  totalCents: number | null;
  /** Null when nothing is payable. */
  paymentStatus: PaymentStatus | null;
  /** Negative for an open credit. */
  openCents: number;
  dueDate: IsoDate | null;
  pecType: PecType | null;
}

export interface StoredDocument extends DocumentSummary {
  importedAt: IsoTimestamp;
  parentId: number | null;
  envelopeId: number | null;
  originalId: number;
  storageName: string;
  fileHash: string;
  fileSize: number;
}

/** Where a new document's file is stored and what it arrived in. */
export interface DocumentSource {
  originalId: number;
  fileName: string;
  mimeType: string;
  importedAt: IsoTimestamp;
  parentId: number | null;
  envelopeId: number | null;
  signatureStatus: SignatureStatus;
}

export interface InvoiceListing {
  title: string;
  subtitle: string;
  date: IsoDate;
  direction: Direction;
  counterpartyId: number | null;
  currency: string;
  totalCents: number;
  paymentStatus: PaymentStatus | null;
  openCents: number;
  dueDate: IsoDate | null;
}

export type DocumentListing = Pick<InvoiceListing, 'title' | 'subtitle' | 'date'> &
  Partial<InvoiceListing>;

export interface NewDocument extends DocumentSource, DocumentListing {
  format: DocumentFormat;
  isListed: boolean;
}
