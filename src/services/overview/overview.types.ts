import type { IsoDate } from '@/lib/dates';

import type { InvoiceSums } from '../invoices/invoice-sums';
import type { InvoiceDirection } from '../invoices/invoice.types';

/** Self-invoices are left out. */
export interface InvoiceFigures extends InvoiceSums {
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
