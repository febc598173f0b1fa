import type { IsoDate } from '@/lib/dates';
import { sumCents } from '@/lib/money';
import type { InvoiceAmounts, ParsedInvoice } from '@/parsers/fatturapa/fatturapa.types';

import type { DocumentSummary } from '../documents/document.types';
import type { Instalment, InvoiceLedger, PaymentLedger, PaymentStatus } from './payment.types';

/** Returns one of the invoice's amounts so that a credit is negative, whatever sign its file uses. */
export function toSignedCents({ balance, totalCents }: InvoiceAmounts, cents: number): number {
  // Subtracting from 0 avoids -0, which an INTEGER column rejects.
  return balance === 'credit' && totalCents > 0 ? 0 - cents : cents;
}

function listInstalments({ amounts, payments }: ParsedInvoice): Instalment[] {
  if (amounts.balance !== 'debit') return [];
  const instalments = payments.map(({ amountCents, dueDate }, index) => ({
    index,
    amountCents,
    paidCents: 0,
    dueDate,
  }));
  // Some issuers leave every payment row at zero; the first then stands for the whole amount.
  const [firstInstalment] = instalments;
  if (firstInstalment) {
    const statedCents = sumCents(payments.map(({ amountCents }) => amountCents));
    firstInstalment.amountCents += amounts.payableCents - statedCents;
  }
  return instalments;
}

export function createLedger(invoice: ParsedInvoice): PaymentLedger {
  const { balance, totalCents, payableCents } = invoice.amounts;
  return {
    balance,
    totalCents: toSignedCents(invoice.amounts, totalCents),
    payableCents,
    paidCents: 0,
    instalments: listInstalments(invoice),
  };
}

/** Null for a self-invoice, which has nothing payable. */
export function getPaymentStatus(ledger: PaymentLedger): PaymentStatus | null {
  if (ledger.balance === 'self-invoice') return null;
  if (ledger.paidCents >= Math.abs(ledger.payableCents)) return 'paid';
  if (ledger.paidCents === 0) return 'unpaid';
  const isTotalReached = ledger.totalCents !== 0 && ledger.paidCents >= Math.abs(ledger.totalCents);
  return isTotalReached ? 'paid' : 'partial';
}

/** Negative for an open credit. */
export function getOpenCents(ledger: PaymentLedger): number {
  if (getPaymentStatus(ledger) === 'paid') return 0;
  return ledger.payableCents - Math.sign(ledger.payableCents) * ledger.paidCents;
}

/** An instalment of zero or less asks for nothing, so it is always paid and never overdue. */
export function isInstalmentPaid(ledger: PaymentLedger, instalment: Instalment): boolean {
  return getPaymentStatus(ledger) === 'paid' || instalment.paidCents >= instalment.amountCents;
}

/** Earliest first; instalments without a date come last. */
export function sortByDueDate(instalments: readonly Instalment[]): Instalment[] {
  const getSortKey = ({ dueDate }: Instalment) => Number(dueDate?.replaceAll('-', '') ?? 1e8);
  return [...instalments].sort((a, b) => getSortKey(a) - getSortKey(b) || a.index - b.index);
}

/** Returns the earliest open due date, or the last one once the invoice is paid. */
export function getDueDate(ledger: PaymentLedger): IsoDate | null {
  const dated = sortByDueDate(ledger.instalments).filter(({ dueDate }) => dueDate !== null);
  const instalment =
    getPaymentStatus(ledger) === 'paid'
      ? dated.at(-1)
      : dated.find((item) => item.amountCents > item.paidCents);
  return instalment?.dueDate ?? null;
}

/** The columns of `documents` that follow from the ledger. */
export function summarizeLedger(ledger: PaymentLedger) {
  return {
    paymentStatus: getPaymentStatus(ledger),
    openCents: getOpenCents(ledger),
    dueDate: getDueDate(ledger),
  };
}

export function isOverdue(
  { paymentStatus, dueDate }: Pick<DocumentSummary, 'paymentStatus' | 'dueDate'>,
  today: IsoDate,
): boolean {
  return paymentStatus !== 'paid' && dueDate !== null && dueDate < today;
}

/** Sets the paid amount and spreads it over the instalments, earliest first. */
export function withPaidAmount<Ledger extends PaymentLedger>(ledger: Ledger, paidCents: number) {
  let remainingCents = paidCents;
  const instalments = sortByDueDate(ledger.instalments).map((instalment) => {
    const coveredCents = Math.max(0, Math.min(remainingCents, instalment.amountCents));
    remainingCents -= coveredCents;
    return { ...instalment, paidCents: coveredCents };
  });
  return { ...ledger, paidCents, instalments: instalments.sort((a, b) => a.index - b.index) };
}

export function withPaymentStatus<Ledger extends PaymentLedger>(
  ledger: Ledger,
  status: 'paid' | 'unpaid',
) {
  return withPaidAmount(ledger, status === 'paid' ? Math.abs(ledger.payableCents) : 0);
}

export function withInstalmentPaid<Ledger extends PaymentLedger>(
  ledger: Ledger,
  instalmentIndex: number,
  isPaid: boolean,
) {
  const target = ledger.instalments.find(({ index }) => index === instalmentIndex);
  if (!target || target.amountCents <= 0) return ledger;
  const instalments = ledger.instalments.map((item) =>
    item === target ? { ...item, paidCents: isPaid ? item.amountCents : 0 } : item,
  );
  const paidCents = sumCents(instalments.map((item) => item.paidCents));
  const changed = { ...ledger, instalments, paidCents };
  // When the other instalments alone reach the total, only reopening all of them reopens this one.
  return !isPaid && getPaymentStatus(changed) === 'paid' ? withPaidAmount(ledger, 0) : changed;
}

/** Takes only the paid amounts from `previous`, so a due date that moved since then stays. */
export function withPaidAmountsOf(ledger: InvoiceLedger, previous: InvoiceLedger): InvoiceLedger {
  const instalments = ledger.instalments.map((instalment) => ({
    ...instalment,
    paidCents: previous.instalments.find(({ index }) => index === instalment.index)?.paidCents ?? 0,
  }));
  return { ...ledger, instalments, paidCents: previous.paidCents };
}
