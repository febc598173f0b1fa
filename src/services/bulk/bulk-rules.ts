import type { IsoDate } from '@/lib/dates';

import { getDueDate, withInstalmentPaid, withPaymentStatus } from '../payments/payment-rules';
import type { InvoicePaymentRecord } from '../payments/payment.types';

/** Pays the instalments due on or before `date`, or the whole of an invoice without a due date. */
export function withPaidUpTo(record: InvoicePaymentRecord, date: IsoDate): InvoicePaymentRecord {
  if (getDueDate(record) === null) return withPaymentStatus(record, 'paid');
  return record.instalments
    .filter(({ dueDate }) => dueDate !== null && dueDate <= date)
    .reduce((result, { index }) => withInstalmentPaid(result, index, true), record);
}
