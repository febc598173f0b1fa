import { isPresent, removeDuplicates } from '@/lib/arrays';
import { toItalianDate, type IsoDate } from '@/lib/dates';
import type { PaymentTerm } from '@/parsers/fatturapa/fatturapa.types';
import { getPaymentHandling } from '@/parsers/fatturapa/payment-methods';

import type { InvoiceContent, InvoiceDetail } from '../invoices/invoice.types';
import { getOpenCents, isInstalmentPaid, sortByDueDate } from './payment-rules';

/** The limit of a SEPA transfer's unstructured remittance text. */
const MAX_REFERENCE_LENGTH = 140;

export interface TransferDetails {
  beneficiary: string;
  iban: string | null;
  bic: string | null;
  amountCents: number;
  currency: string;
  reference: string;
}

export interface Transfer extends TransferDetails {
  instalmentIndex: number;
  /** Counted from 1, in order of due date. */
  instalmentNumber: number;
  instalmentCount: number;
  dueDate: IsoDate | null;
}

const isTransfer = ({ method }: PaymentTerm) => getPaymentHandling(method) === 'transfer';

/** In Italian whatever the app's language, because the supplier reads it. */
function buildReference({ number, date, references }: InvoiceContent, term: PaymentTerm): string {
  const parts = [
    `Fattura ${number} del ${toItalianDate(date)}`,
    term.paymentCode,
    ...references.flatMap(({ cig, cup }) => [cig && `CIG ${cig}`, cup && `CUP ${cup}`]),
  ];
  return removeDuplicates(parts.filter(isPresent)).join(' ').slice(0, MAX_REFERENCE_LENGTH);
}

/** Returns the earliest open instalment that the user pays by transfer, or null. */
export function findNextTransfer({
  document,
  content,
  paymentRecord,
}: InvoiceDetail): Transfer | null {
  if (document.direction !== 'received') return null;
  const instalments = sortByDueDate(paymentRecord.instalments).filter(
    (item) => item.amountCents > 0,
  );

  for (const [sortedIndex, instalment] of instalments.entries()) {
    const term = content.payments[instalment.index];
    if (!term || !isTransfer(term) || isInstalmentPaid(paymentRecord, instalment)) continue;
    // Issuers often state the account on the first instalment only.
    const account = [term, ...content.payments].find((item) => isTransfer(item) && item.iban);
    return {
      instalmentIndex: instalment.index,
      instalmentNumber: sortedIndex + 1,
      instalmentCount: instalments.length,
      dueDate: instalment.dueDate,
      beneficiary: (account ?? term).beneficiary ?? content.supplier.name,
      iban: account?.iban ?? null,
      bic: account?.bic ?? null,
      amountCents: Math.min(
        instalment.amountCents - instalment.paidCents,
        getOpenCents(paymentRecord),
      ),
      currency: content.currency,
      reference: buildReference(content, term),
    };
  }
  return null;
}
