import type { StoredDocument } from '../../documents/document.types';
import type { InvoiceSums } from '../../invoices/invoice-sums';
import type { InvoiceContent, InvoiceDirection } from '../../invoices/invoice.types';

/** A self-invoice is neither a sale nor a purchase of its own, so it is totalled apart. */
export type InvoiceGroup = InvoiceDirection | 'self-invoice';

export interface GroupTotals extends InvoiceSums {
  group: InvoiceGroup;
  currency: string;
}

export interface ExportedInvoice {
  document: StoredDocument;
  content: InvoiceContent;
  group: InvoiceGroup;
  /** The ZIP entry that holds the invoice's original. */
  originalPath: string;
  isRejected: boolean;
}
