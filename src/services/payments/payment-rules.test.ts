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
import type { PaymentLedger } from './payment.types';

const RUN_OPTIONS = { seed: 20270110, numRuns: 300 };

function buildLedger(amounts: number[], totalCents = sumCents(amounts)): PaymentLedger {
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
  centsArbitrary.map((cents) => (ledger: PaymentLedger) => withPaidAmount(ledger, cents)),
  fc
    .constantFrom('paid', 'unpaid')
    .map((status) => (ledger: PaymentLedger) => withPaymentStatus(ledger, status)),
  fc.tuple(fc.nat(4), fc.boolean()).map(
    ([index, isPaid]) =>
      (ledger: PaymentLedger) =>
        withInstalmentPaid(ledger, index, isPaid),
  ),
);

/** Includes zero and negative rows and a total that differs from their sum, after any changes. */
const ledgerArbitrary = fc
  .record({
    amounts: fc
      .array(fc.integer({ min: -200, max: 1000 }), { minLength: 1, maxLength: 5 })
      .filter((amounts) => sumCents(amounts) > 0),
    totalCents: centsArbitrary,
    changes: fc.array(changeArbitrary, { maxLength: 6 }),
  })
  .map(({ amounts, totalCents, changes }) =>
    changes.reduce((ledger, change) => change(ledger), buildLedger(amounts, totalCents)),
  );

const checkLedgers = (assertLedger: (ledger: PaymentLedger) => void) =>
  fc.assert(fc.property(ledgerArbitrary, assertLedger), RUN_OPTIONS);

const listPaidFlags = (ledger: PaymentLedger) =>
  ledger.instalments.map((instalment) => isInstalmentPaid(ledger, instalment));

describe('the payment rule, for any ledger', () => {
  it('leaves an amount open exactly when the invoice is not paid', () => {
    checkLedgers((ledger) => {
      const isPaid = getPaymentStatus(ledger) === 'paid';
      expect(getOpenCents(ledger)).toBe(isPaid ? 0 : ledger.payableCents - ledger.paidCents);
      expect(getOpenCents(ledger) > 0).toBe(!isPaid);
    });
  });

  it('has an open instalment exactly when the invoice is not paid', () => {
    checkLedgers((ledger) => {
      expect(listPaidFlags(ledger).includes(false)).toBe(getPaymentStatus(ledger) !== 'paid');
    });
  });

  it('is due on the date of the earliest open instalment', () => {
    checkLedgers((ledger) => {
      const instalment = ledger.instalments.at(listPaidFlags(ledger).indexOf(false));
      expect(getDueDate(ledger)).toBe(instalment?.dueDate);
    });
  });

  it.each(['paid', 'unpaid'] as const)('takes the status %s when the user sets it', (status) => {
    checkLedgers((ledger) => {
      expect(getPaymentStatus(withPaymentStatus(ledger, status))).toBe(status);
    });
  });

  it.each([true, false])('sets any instalment with an amount to isPaid %s', (isPaid) => {
    checkLedgers((ledger) => {
      for (const { index } of ledger.instalments.filter((item) => item.amountCents > 0)) {
        expect(listPaidFlags(withInstalmentPaid(ledger, index, isPaid))[index]).toBe(isPaid);
      }
    });
  });
});

describe('the payment rule', () => {
  it('counts an invoice as paid at its total when the terms ask for more', () => {
    expect(getPaymentStatus(withPaidAmount(buildLedger([150], 100), 100))).toBe('paid');
  });

  it('does not count a zero total as reached by any payment', () => {
    expect(getPaymentStatus(withPaidAmount(buildLedger([150], 0), 1))).toBe('partial');
  });

  it('never leaves an instalment of zero open', () => {
    expect(listPaidFlags(buildLedger([100, 0]))).toEqual([false, true]);
  });
});
