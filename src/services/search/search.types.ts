import type { DateRange, IsoDate } from '@/lib/dates';

import type {
  Direction,
  DocumentKind,
  DocumentSummary,
  SignatureStatus,
} from '../documents/document.types';
import type { InvoiceDirection } from '../invoices/invoice.types';
import type { PaymentStatus } from '../payments/payment.types';

export const SORT_FIELDS = ['date', 'total', 'counterparty', 'dueDate'] as const;
export const SORT_ORDERS = ['ascending', 'descending'] as const;

export interface DocumentSort {
  field: (typeof SORT_FIELDS)[number];
  order: (typeof SORT_ORDERS)[number];
}

export const NEWEST_FIRST: DocumentSort = { field: 'date', order: 'descending' };

/** Every field that is set must match; within a list, any value matches. */
export interface DocumentFilters {
  /** `signed` also matches a signed invoice. */
  kinds?: DocumentKind[];
  direction?: InvoiceDirection;
  paymentStatuses?: (PaymentStatus | 'overdue')[];
  signatureStatuses?: SignatureStatus[];
  counterpartyId?: number;
  dateRange?: Partial<DateRange>;
  /** Matches invoices with an open deadline in the range. */
  dueDateRange?: Partial<DateRange>;
  /** Both bounds are inclusive and apply to the total without its sign. */
  minTotalCents?: number;
  maxTotalCents?: number;
  currency?: string;
  tagIds?: number[];
}

export interface DocumentCriteria {
  text: string;
  filters: DocumentFilters;
}

export interface DocumentQuery extends DocumentCriteria {
  sort: DocumentSort;
}

export interface SearchWord {
  /** Normalised. */
  text: string;
  /** Set when the word also reads as an amount. Never negative. */
  amountCents: number | null;
}

export interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

export interface DocumentHighlights {
  title: TextRange[];
  subtitle: TextRange[];
  isTotalMatched: boolean;
  /** The matching line, when the title, subtitle and total do not explain the match. */
  excerpt: { text: string; ranges: TextRange[] } | null;
}

/** The position of a row in a sorted list. */
export interface PageCursor {
  sortValue: string | number | null;
  date: IsoDate;
  id: number;
}

export interface ListedDocument extends DocumentSummary, PageCursor {
  highlights?: DocumentHighlights;
}

export interface DocumentPage {
  documents: ListedDocument[];
  /** When sorted by a date: the number of matches in each `YYYY-MM` that the page touches. */
  monthCounts: Record<string, number>;
  nextCursor: PageCursor | null;
}

/** Credits are subtracted and self-invoices are left out. */
export interface InvoiceSum {
  currency: string;
  direction: Direction;
  totalCents: number;
  /** When the filters select deadlines, only the instalments that fall due then. */
  openCents: number;
}

export interface ResultTotals {
  documentCount: number;
  sums: InvoiceSum[];
}

export interface SavedSearch {
  id: number;
  name: string;
  query: DocumentQuery;
}
