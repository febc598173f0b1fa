import type { IsoDate } from '@/lib/dates';
import type { InvoiceBalance } from '@/parsers/fatturapa/fatturapa.types';

export type PaymentStatus = 'unpaid' | 'partial' | 'paid';

export interface Instalment {
  /** The index of its term in `ParsedInvoice.payments`. */
  index: number;
  amountCents: number;
  paidCents: number;
  /** The date of its deadline, which the user can move or delete. */
  dueDate: IsoDate | null;
}

/** Everything that the payment status of one invoice derives from. */
export interface PaymentRecord {
  balance: InvoiceBalance;
  /** Negative for a credit. */
  totalCents: number;
  /** Negative for a credit. */
  payableCents: number;
  /** Never negative; for a credit, the amount settled. */
  paidCents: number;
  /** Empty unless the balance is a debit. */
  instalments: Instalment[];
}

export interface InvoicePaymentRecord extends PaymentRecord {
  invoiceId: number;
}
