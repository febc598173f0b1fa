import type { ServiceContext } from '../service-context';
import {
  withInstalmentPaid,
  withPaidAmount,
  withPaidAmountsOf,
  withPaymentStatus,
} from './payment-rules';
import { changeLedgers } from './payment.repository';
import type { InvoiceLedger } from './payment.types';

export function createPaymentService({ database }: ServiceContext) {
  async function commitChange(
    invoiceIds: readonly number[],
    change: (ledger: InvoiceLedger) => InvoiceLedger,
  ) {
    await database.runTransaction((transaction) => changeLedgers(transaction, invoiceIds, change));
  }

  return {
    setPaymentStatus: (invoiceIds: readonly number[], status: 'paid' | 'unpaid') =>
      commitChange(invoiceIds, (ledger) => withPaymentStatus(ledger, status)),

    async setPaidAmount(invoiceId: number, paidCents: number) {
      if (!Number.isSafeInteger(paidCents) || paidCents < 0) {
        throw new RangeError('paidCents is not a non-negative integer');
      }
      await commitChange([invoiceId], (ledger) => withPaidAmount(ledger, paidCents));
    },

    setInstalmentPaid: (invoiceId: number, instalmentIndex: number, isPaid: boolean) =>
      commitChange([invoiceId], (ledger) => withInstalmentPaid(ledger, instalmentIndex, isPaid)),

    /** Undoes a change. `previous` was read before it. */
    restorePaidAmounts: (previous: InvoiceLedger) =>
      commitChange([previous.invoiceId], (ledger) => withPaidAmountsOf(ledger, previous)),
  };
}
