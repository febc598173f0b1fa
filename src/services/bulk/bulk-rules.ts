import type { IsoDate } from '@/lib/dates';

import { getDueDate, withInstalmentPaid, withPaymentStatus } from '../payments/payment-rules';
import type { InvoiceLedger } from '../payments/payment.types';

/** Pays the instalments due on or before `date`, or the whole of an invoice without a due date. */
export function withPaidUpTo(ledger: InvoiceLedger, date: IsoDate): InvoiceLedger {
  if (getDueDate(ledger) === null) return withPaymentStatus(ledger, 'paid');
  return ledger.instalments
    .filter(({ dueDate }) => dueDate !== null && dueDate <= date)
    .reduce((result, { index }) => withInstalmentPaid(result, index, true), ledger);
}
