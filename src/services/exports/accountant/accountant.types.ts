import type { StoredDocument } from '../../documents/document.types';
import type { InvoiceContent } from '../../invoices/invoice.types';

/** A self-invoice is neither a sale nor a purchase of its own, so it is totalled apart. */
export type InvoiceGroup = 'issued' | 'received' | 'self-invoice';

/** Credits are subtracted from every amount. */
export interface GroupTotals {
  group: InvoiceGroup;
  currency: string;
  invoiceCount: number;
  taxableCents: number;
  vatCents: number;
  totalCents: number;
  withholdingCents: number;
}

export interface ExportedInvoice {
  document: StoredDocument;
  content: InvoiceContent;
  group: InvoiceGroup;
  /** The ZIP entry that holds the invoice's original. */
  originalPath: string;
  isRejected: boolean;
}
