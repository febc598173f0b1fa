import type { ServiceContext } from '../service-context';
import {
  withInstalmentPaid,
  withPaidAmount,
  withPaidAmountsOf,
  withPaymentStatus,
} from './payment-rules';
import { changePaymentRecords } from './payment.repository';
import type { InvoicePaymentRecord } from './payment.types';

export function createPaymentService({ database }: ServiceContext) {
  async function commitChange(
    invoiceIds: readonly number[],
    change: (record: InvoicePaymentRecord) => InvoicePaymentRecord,
  ) {
    await database.runTransaction((transaction) =>
      changePaymentRecords(transaction, invoiceIds, change),
    );
  }

  return {
    setPaymentStatus: (invoiceIds: readonly number[], status: 'paid' | 'unpaid') =>
      commitChange(invoiceIds, (record) => withPaymentStatus(record, status)),

    async setPaidAmount(invoiceId: number, paidCents: number) {
      if (!Number.isSafeInteger(paidCents) || paidCents < 0) {
        throw new RangeError('paidCents is not a non-negative integer');
      }
      await commitChange([invoiceId], (record) => withPaidAmount(record, paidCents));
    },

    setInstalmentPaid: (invoiceId: number, instalmentIndex: number, isPaid: boolean) =>
      commitChange([invoiceId], (record) => withInstalmentPaid(record, instalmentIndex, isPaid)),

    /** Undoes a change. `previous` was read before it. */
    restorePaidAmounts: (previous: InvoicePaymentRecord) =>
      commitChange([previous.invoiceId], (record) => withPaidAmountsOf(record, previous)),
  };
}
