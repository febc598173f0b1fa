import type { IsoDate } from '@/lib/dates';

/** A decimal number as a string with a point, such as `2.70000000`. */
export type Decimal = string;

export interface Party {
  /** Empty for the nameless customer that a simplified invoice allows. */
  name: string;
  /** With its country prefix, such as `IT00990000010`. */
  vatId: string | null;
  taxCode: string | null;
  /** One line: street, postal code, town and province. */
  address: string | null;
  country: string | null;
  taxRegime: string | null;
  email: string | null;
  phone: string | null;
}

/** One `ScontoMaggiorazione`. */
export interface PriceAdjustment {
  type: 'discount' | 'surcharge';
  percentage: Decimal | null;
  amount: Decimal | null;
}

export interface InvoiceLine {
  lineNumber: number;
  description: string;
  quantity: Decimal | null;
  unit: string | null;
  unitPrice: Decimal | null;
  adjustments: PriceAdjustment[];
  vatRate: Decimal | null;
  vatNature: string | null;
  total: Decimal;
}

export interface VatSummaryRow {
  vatRate: Decimal | null;
  vatNature: string | null;
  /** `EsigibilitaIVA`; `S` is split payment. */
  chargeability: string | null;
  legalReference: string | null;
  taxableCents: number;
  vatCents: number;
}

export interface Withholding {
  type: string | null;
  rate: Decimal | null;
  amountCents: number;
}

export interface PensionFund {
  type: string | null;
  rate: Decimal | null;
  amountCents: number;
}

export interface PaymentTerm {
  method: string | null;
  /** `CondizioniPagamento`. */
  conditions: string | null;
  dueDate: IsoDate | null;
  /** True when the term states only a day count, which then runs from the invoice date. */
  isDueDateEstimated: boolean;
  amountCents: number;
  /** Upper case, without spaces. */
  iban: string | null;
  bic: string | null;
  bankName: string | null;
  beneficiary: string | null;
  /** `CodicePagamento`. */
  paymentCode: string | null;
}

export interface DocumentReference {
  type: 'order' | 'contract' | 'agreement' | 'receipt' | 'invoice' | 'delivery-note';
  number: string | null;
  date: IsoDate | null;
  cig: string | null;
  cup: string | null;
}

export interface EmbeddedAttachment {
  fileName: string;
  description: string | null;
  size: number;
}

/** Which rule gives `payableCents`. */
export type InvoiceBalance = 'debit' | 'credit' | 'self-invoice';

export interface TotalsMismatch {
  check: 'lines-against-taxable' | 'sum-against-total';
  statedCents: number;
  computedCents: number;
}

export interface PayableStep {
  type: 'withholding' | 'split-payment-vat' | 'payment-terms-difference';
  /** Signed: the total (negative for a credit) plus every step equals `payableCents`. */
  amountCents: number;
}

export interface InvoiceAmounts {
  /** Taxable, VAT and total keep the sign that the file uses. */
  taxableCents: number;
  vatCents: number;
  totalCents: number;
  withholdingCents: number;
  balance: InvoiceBalance;
  /** Negative for a credit, zero for a self-invoice. */
  payableCents: number;
  payableSteps: PayableStep[];
  totalsMismatch: TotalsMismatch | null;
}

/** One `FatturaElettronicaBody` together with the file's header. */
export interface ParsedInvoice {
  documentType: string;
  number: string;
  date: IsoDate;
  currency: string;
  supplier: Party;
  customer: Party;
  /** `Causale`. */
  notes: string[];
  lines: InvoiceLine[];
  vatSummary: VatSummaryRow[];
  adjustments: PriceAdjustment[];
  withholdings: Withholding[];
  pensionFunds: PensionFund[];
  /** `amountCents` is null when the file declares the duty without an amount. */
  stampDuty: { amountCents: number | null } | null;
  roundingCents: number | null;
  payments: PaymentTerm[];
  references: DocumentReference[];
  attachments: EmbeddedAttachment[];
  amounts: InvoiceAmounts;
}
