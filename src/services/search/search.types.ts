import type { DateRange } from '@/lib/dates';

import type { DocumentKind, SignatureStatus } from '../documents/document.types';
import type { PaymentStatus } from '../payments/payment.types';

export const SORT_FIELDS = ['date', 'total', 'counterparty', 'dueDate'] as const;
export const SORT_ORDERS = ['ascending', 'descending'] as const;

export interface DocumentSort {
  field: (typeof SORT_FIELDS)[number];
  order: (typeof SORT_ORDERS)[number];
}

/** Every field that is set must match; within a list, any value matches. */
export interface DocumentFilters {
  kinds?: DocumentKind[];
  direction?: 'received' | 'issued';
  paymentStatuses?: (PaymentStatus | 'overdue')[];
  signatureStatuses?: SignatureStatus[];
  counterpartyId?: number;
  dateRange?: Partial<DateRange>;
  /** Matches invoices with an open deadline in the range. */
  dueDateRange?: Partial<DateRange>;
  minTotalCents?: number;
  maxTotalCents?: number;
  currency?: string;
  tagIds?: number[];
}

export interface DocumentQuery {
  text: string;
  filters: DocumentFilters;
  sort: DocumentSort;
}
