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

/** Takes only the paid amounts from `previous`, so a due date that moved since then stays. */
export function withPaidAmountsOf(ledger: InvoiceLedger, previous: InvoiceLedger): InvoiceLedger {
  const instalments = ledger.instalments.map((instalment) => ({
    ...instalment,
    paidCents: previous.instalments.find(({ index }) => index === instalment.index)?.paidCents ?? 0,
  }));
  return { ...ledger, instalments, paidCents: previous.paidCents };
}
