import fc from 'fast-check';

import { sumCents } from '@/lib/money';

import {
  getDueDate,
  getOpenCents,
  getPaymentStatus,
  isInstalmentPaid,
  withInstalmentPaid,
  withPaidAmount,
  withPaymentStatus,
} from './payment-rules';
import type { PaymentRecord } from './payment.types';

const RUN_OPTIONS = { seed: 20270110, numRuns: 300 };

function buildPaymentRecord(amounts: number[], totalCents = sumCents(amounts)): PaymentRecord {
  const instalments = amounts.map((amountCents, index) => ({
    index,
    amountCents,
    paidCents: 0,
    dueDate: `2027-0${index + 1}-15`,
  }));
  return {
    balance: 'debit',
    totalCents,
    payableCents: sumCents(amounts),
    paidCents: 0,
    instalments,
  };
}

const centsArbitrary = fc.integer({ min: 0, max: 3000 });
const changeArbitrary = fc.oneof(
  centsArbitrary.map((cents) => (record: PaymentRecord) => withPaidAmount(record, cents)),
  fc
    .constantFrom('paid', 'unpaid')
    .map((status) => (record: PaymentRecord) => withPaymentStatus(record, status)),
  fc.tuple(fc.nat(4), fc.boolean()).map(
    ([index, isPaid]) =>
      (record: PaymentRecord) =>
        withInstalmentPaid(record, index, isPaid),
  ),
);

/** Includes zero and negative rows and a total that differs from their sum, after any changes. */
const recordArbitrary = fc
  .record({
    amounts: fc
      .array(fc.integer({ min: -200, max: 1000 }), { minLength: 1, maxLength: 5 })
      .filter((amounts) => sumCents(amounts) > 0),
    totalCents: centsArbitrary,
    changes: fc.array(changeArbitrary, { maxLength: 6 }),
  })
  .map(({ amounts, totalCents, changes }) =>
    changes.reduce((record, change) => change(record), buildPaymentRecord(amounts, totalCents)),
  );

const checkPaymentRecords = (assertPaymentRecord: (record: PaymentRecord) => void) =>
  fc.assert(fc.property(recordArbitrary, assertPaymentRecord), RUN_OPTIONS);

const listPaidFlags = (record: PaymentRecord) =>
  record.instalments.map((instalment) => isInstalmentPaid(record, instalment));

describe('the payment rule, for any record', () => {
  it('leaves an amount open exactly when the invoice is not paid', () => {
    checkPaymentRecords((record) => {
      const isPaid = getPaymentStatus(record) === 'paid';
      expect(getOpenCents(record)).toBe(isPaid ? 0 : record.payableCents - record.paidCents);
      expect(getOpenCents(record) > 0).toBe(!isPaid);
    });
  });

  it('has an open instalment exactly when the invoice is not paid', () => {
    checkPaymentRecords((record) => {
      expect(listPaidFlags(record).includes(false)).toBe(getPaymentStatus(record) !== 'paid');
    });
  });

  it('is due on the date of the earliest open instalment', () => {
    checkPaymentRecords((record) => {
      const instalment = record.instalments.at(listPaidFlags(record).indexOf(false));
      expect(getDueDate(record)).toBe(instalment?.dueDate);
    });
  });

  it.each(['paid', 'unpaid'] as const)('takes the status %s when the user sets it', (status) => {
    checkPaymentRecords((record) => {
      expect(getPaymentStatus(withPaymentStatus(record, status))).toBe(status);
    });
  });

  it.each([true, false])('sets any instalment with an amount to isPaid %s', (isPaid) => {
    checkPaymentRecords((record) => {
      for (const { index } of record.instalments.filter((item) => item.amountCents > 0)) {
        expect(listPaidFlags(withInstalmentPaid(record, index, isPaid))[index]).toBe(isPaid);
      }
    });
  });
});

describe('the payment rule', () => {
  it('counts an invoice as paid at its total when the terms ask for more', () => {
    expect(getPaymentStatus(withPaidAmount(buildPaymentRecord([150], 100), 100))).toBe('paid');
  });

  it('does not count a zero total as reached by any payment', () => {
    expect(getPaymentStatus(withPaidAmount(buildPaymentRecord([150], 0), 1))).toBe('partial');
  });

  it('never leaves an instalment of zero open', () => {
    expect(listPaidFlags(buildPaymentRecord([100, 0]))).toEqual([false, true]);
  });
});
