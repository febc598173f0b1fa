import type { IsoDate } from '@/lib/dates';

import type { InvoiceDirection } from '../invoices/invoice.types';

/** The fields that the user can type. */
export interface ContactInput {
  name: string;
  vatId: string | null;
  taxCode: string | null;
  address: string | null;
  email: string | null;
  phone: string | null;
}

export interface Contact extends ContactInput {
  id: number;
  deviceContactId: string | null;
}

/** A contact's invoices of one direction and currency. Credits are subtracted. */
export interface ContactBalance {
  contactId: number;
  direction: InvoiceDirection;
  currency: string;
  documentCount: number;
  openCents: number;
  paidCents: number;
}

export interface ContactCursor {
  id: number;
  sortName: string;
}

export interface ContactSummary extends Contact {
  /** The one with the most documents comes first. */
  balances: ContactBalance[];
}

export interface ContactPage {
  contacts: ContactSummary[];
  nextCursor: ContactCursor | null;
}

export interface KnownIban {
  iban: string;
  invoiceCount: number;
  lastUsedOn: IsoDate;
  lastInvoiceId: number;
}
