import type { IsoDate } from '@/lib/dates';

export const INVOICE_DIRECTIONS = ['issued', 'received'] as const;
export type InvoiceDirection = (typeof INVOICE_DIRECTIONS)[number];

/** Credits are subtracted and self-invoices are left out. */
export interface InvoiceFigures {
  invoiceCount: number;
  taxableCents: number;
  vatCents: number;
  withholdingCents: number;
  totalCents: number;
  openCents: number;
}

export interface MonthFigures extends InvoiceFigures {
  /** The first day of the month. */
  month: IsoDate;
  direction: InvoiceDirection;
  currency: string;
}

export interface CounterpartyTotal {
  contactId: number;
  name: string;
  invoiceCount: number;
  totalCents: number;
}

export interface DirectionOverview {
  direction: InvoiceDirection;
  figures: InvoiceFigures;
  largestCounterparties: CounterpartyTotal[];
}

export interface Overview {
  /** Every figure is in this one of `currencies`. */
  currency: string;
  currencies: string[];
  /** The twelve months that end with the period. */
  months: { month: IsoDate; figures: Record<InvoiceDirection, InvoiceFigures> }[];
  directions: DirectionOverview[];
}
