import type { IsoDate } from '@/lib/dates';
import { sumCents } from '@/lib/money';
import type { InvoiceAmounts, ParsedInvoice } from '@/parsers/fatturapa/fatturapa.types';

import type { DocumentSummary } from '../documents/document.types';
import type {
  Instalment,
  InvoicePaymentRecord,
  PaymentRecord,
  PaymentStatus,
} from './payment.types';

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

export function createPaymentRecord(invoice: ParsedInvoice): PaymentRecord {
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
export function getPaymentStatus(record: PaymentRecord): PaymentStatus | null {
  if (record.balance === 'self-invoice') return null;
  if (record.paidCents >= Math.abs(record.payableCents)) return 'paid';
  if (record.paidCents === 0) return 'unpaid';
  const isTotalReached = record.totalCents !== 0 && record.paidCents >= Math.abs(record.totalCents);
  return isTotalReached ? 'paid' : 'partial';
}

/** Negative for an open credit. */
export function getOpenCents(record: PaymentRecord): number {
  if (getPaymentStatus(record) === 'paid') return 0;
  return record.payableCents - Math.sign(record.payableCents) * record.paidCents;
}

/** An instalment of zero or less asks for nothing, so it is always paid and never overdue. */
export function isInstalmentPaid(record: PaymentRecord, instalment: Instalment): boolean {
  return getPaymentStatus(record) === 'paid' || instalment.paidCents >= instalment.amountCents;
}

/** Earliest first; instalments without a date come last. */
export function sortByDueDate(instalments: readonly Instalment[]): Instalment[] {
  const getSortKey = ({ dueDate }: Instalment) => Number(dueDate?.replaceAll('-', '') ?? 1e8);
  return [...instalments].sort((a, b) => getSortKey(a) - getSortKey(b) || a.index - b.index);
}

/** Returns the earliest open due date, or the last one once the invoice is paid. */
export function getDueDate(record: PaymentRecord): IsoDate | null {
  const dated = sortByDueDate(record.instalments).filter(({ dueDate }) => dueDate !== null);
  const instalment =
    getPaymentStatus(record) === 'paid'
      ? dated.at(-1)
      : dated.find((item) => item.amountCents > item.paidCents);
  return instalment?.dueDate ?? null;
}

/** The columns of `documents` that follow from the record. */
export function summarizePaymentRecord(record: PaymentRecord) {
  return {
    paymentStatus: getPaymentStatus(record),
    openCents: getOpenCents(record),
    dueDate: getDueDate(record),
  };
}

export function isOverdue(
  { paymentStatus, dueDate }: Pick<DocumentSummary, 'paymentStatus' | 'dueDate'>,
  today: IsoDate,
): boolean {
  return paymentStatus !== 'paid' && dueDate !== null && dueDate < today;
}

/** Sets the paid amount and spreads it over the instalments, earliest first. */
export function withPaidAmount<Item extends PaymentRecord>(record: Item, paidCents: number) {
  let remainingCents = paidCents;
  const instalments = sortByDueDate(record.instalments).map((instalment) => {
    const coveredCents = Math.max(0, Math.min(remainingCents, instalment.amountCents));
    remainingCents -= coveredCents;
    return { ...instalment, paidCents: coveredCents };
  });
  return {
    ...record,
    paidCents,
    instalments: instalments.sort((a, b) => a.index - b.index),
  };
}

export function withPaymentStatus<Item extends PaymentRecord>(
  record: Item,
  status: 'paid' | 'unpaid',
) {
  return withPaidAmount(record, status === 'paid' ? Math.abs(record.payableCents) : 0);
}

export function withInstalmentPaid<Item extends PaymentRecord>(
  record: Item,
  instalmentIndex: number,
  isPaid: boolean,
) {
  const target = record.instalments.find(({ index }) => index === instalmentIndex);
  if (!target || target.amountCents <= 0) return record;
  const instalments = record.instalments.map((item) =>
    item === target ? { ...item, paidCents: isPaid ? item.amountCents : 0 } : item,
  );
  const paidCents = sumCents(instalments.map((item) => item.paidCents));
  const changed = { ...record, instalments, paidCents };
  // When the other instalments alone reach the total, only reopening all of them reopens this one.
  return !isPaid && getPaymentStatus(changed) === 'paid' ? withPaidAmount(record, 0) : changed;
}

/** Takes only the paid amounts from `previous`, so a due date that moved since then stays. */
export function withPaidAmountsOf(
  record: InvoicePaymentRecord,
  previous: InvoicePaymentRecord,
): InvoicePaymentRecord {
  const instalments = record.instalments.map((instalment) => ({
    ...instalment,
    paidCents: previous.instalments.find(({ index }) => index === instalment.index)?.paidCents ?? 0,
  }));
  return { ...record, instalments, paidCents: previous.paidCents };
}
