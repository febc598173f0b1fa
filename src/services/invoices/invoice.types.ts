import type { ParsedInvoice } from '@/parsers/fatturapa/fatturapa.types';

import type { StoredDocument } from '../documents/document.types';
import type { IbanWarning } from '../payments/iban-rules';
import type { InvoicePaymentRecord } from '../payments/payment.types';
import type { SdiHistoryEntry } from '../sdi/sdi.repository';

export const INVOICE_DIRECTIONS = ['issued', 'received'] as const;
export type InvoiceDirection = (typeof INVOICE_DIRECTIONS)[number];

/** Lines are read separately, so that a long invoice opens as fast as a short one. */
export type InvoiceContent = Omit<ParsedInvoice, 'lines'>;

/** One invoice body of a file. */
export interface InvoiceBody {
  invoice: ParsedInvoice;
  bodyIndex: number;
  hasUnreadableCharacters: boolean;
}

export interface InvoiceCopy {
  documentId: number;
  invoiceId: number;
  bodyIndex: number;
  /** True once the user has chosen between the copy and the invoice. */
  isReviewed: boolean;
}

export type InvoiceWarning =
  'totals-differ' | 'unreadable-characters' | 'conflicting-copy' | IbanWarning['type'];

export interface InvoiceDetail {
  document: StoredDocument;
  content: InvoiceContent;
  lineCount: number;
  paymentRecord: InvoicePaymentRecord;
  warnings: InvoiceWarning[];
  ibanWarnings: IbanWarning[];
  copies: InvoiceCopy[];
  sdiHistory: SdiHistoryEntry[];
}
