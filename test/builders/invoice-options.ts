import type { IsoDate } from '@/lib/dates';
import type { DocumentReference } from '@/parsers/fatturapa/fatturapa.types';

/** In currency units, not cents: `122` or `'122.00'`. */
export type Amount = number | string;

export interface PartyOptions {
  name: string;
  /** With its country prefix. */
  vatId: string | null;
  taxCode: string | null;
  street: string;
  postalCode: string;
  town: string;
  province: string | null;
  country: string;
  taxRegime?: string;
  email?: string;
  phone?: string;
}

export interface LineOptions {
  description?: string;
  quantity?: Amount;
  unit?: string;
  /** Net of VAT, in the simplified form too. */
  unitPrice?: Amount;
  /** Defaults to 22, or to 0 with a `vatNature`. */
  vatRate?: Amount;
  vatNature?: string;
  /** A percentage. */
  discount?: Amount;
}

export interface PaymentOptions {
  method?: string;
  /** Defaults to 30 days after the invoice date. */
  dueDate?: IsoDate | null;
  referenceDate?: IsoDate;
  dayCount?: number;
  /** Defaults to an equal share of what the other payments leave. */
  amount?: Amount;
  iban?: string | null;
  bic?: string;
  bankName?: string;
  beneficiary?: string;
  paymentCode?: string;
}

export interface AttachmentOptions {
  fileName: string;
  bytes: Uint8Array;
  format?: string;
  compression?: string;
  description?: string;
}

export interface BodyOptions {
  documentType?: string;
  number?: string;
  date?: IsoDate;
  currency?: string;
  lines?: LineOptions[];
  payments?: PaymentOptions[];
  /** `rate` is a percentage of the lines. */
  withholding?: { rate: Amount; type?: string };
  /** `rate` is a percentage of the lines. The contribution bears the first line's VAT rate. */
  pensionFund?: { rate: Amount; type?: string };
  /** Declared only; it is not added to the total. */
  stampDuty?: Amount;
  /** A document-level discount. It is declared only: pass `statedTotal` to apply it. */
  discount?: { percentage?: Amount; amount?: Amount };
  rounding?: Amount;
  splitPayment?: boolean;
  notes?: string[];
  /** The type defaults to `order`. */
  references?: Partial<DocumentReference>[];
  attachments?: AttachmentOptions[];
  /** Defaults to taxable + VAT + rounding; null omits the element. */
  statedTotal?: Amount | null;
}

export interface InvoiceOptions extends BodyOptions {
  supplier?: Partial<PartyOptions>;
  customer?: Partial<PartyOptions>;
  /** FSM10 has no payments, withholding, pension fund, discounts or stated total. */
  format?: 'FPR12' | 'FPA12' | 'FSM10';
  /** One body for each entry, each on top of the options above. */
  bodies?: BodyOptions[];
}
