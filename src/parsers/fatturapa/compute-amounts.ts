import { sumCents } from '@/lib/money';

import { ParseError } from '../parse-error';
import { isCreditNoteType, isSelfInvoice } from './document-types';
import type { InvoiceAmounts, PayableStep } from './fatturapa.types';
import { computeFigures, type InvoiceFigures, type StatedInvoice } from './invoice-figures';
import { findIncludedDeductions, findTotalsMismatch } from './reconcile-totals';

type Payable = Pick<InvoiceAmounts, 'balance' | 'payableCents' | 'payableSteps'>;

const sumAmounts = (items: readonly { amountCents: number }[]) =>
  sumCents(items.map((item) => item.amountCents));

/** Returns the deductions that the total does not include yet. */
function listOpenDeductions(invoice: StatedInvoice, figures: InvoiceFigures): PayableStep[] {
  const included = findIncludedDeductions(invoice, figures);
  const steps: PayableStep[] = [
    {
      type: 'withholding',
      amountCents: (included?.withholdingCents ?? 0) - figures.withholdingCents,
    },
    {
      type: 'split-payment-vat',
      amountCents: (included?.splitPaymentVatCents ?? 0) - figures.splitPaymentVatCents,
    },
  ];
  return steps.filter((step) => step.amountCents !== 0);
}

function computePayable(invoice: StatedInvoice, figures: InvoiceFigures): Payable {
  if (isSelfInvoice(invoice.documentType, invoice.supplier, invoice.customer)) {
    return { balance: 'self-invoice', payableCents: 0, payableSteps: [] };
  }
  const { totalCents } = figures;
  const deductions = listOpenDeductions(invoice, figures);
  const requestedCents = sumAmounts(invoice.payments) || totalCents + sumAmounts(deductions);
  const isCredit = isCreditNoteType(invoice.documentType) || totalCents < 0 || requestedCents < 0;
  const payableCents = isCredit ? 0 - Math.abs(requestedCents) : requestedCents;

  const sign = isCredit && totalCents > 0 ? -1 : 1;
  const steps = deductions.map((step) => ({ ...step, amountCents: sign * step.amountCents }));
  const differenceCents = payableCents - sign * totalCents - sumAmounts(steps);
  const differenceSteps: PayableStep[] =
    differenceCents === 0
      ? []
      : [{ type: 'payment-terms-difference', amountCents: differenceCents }];
  return {
    balance: isCredit ? 'credit' : 'debit',
    payableCents,
    payableSteps: payableCents === sign * totalCents ? [] : [...steps, ...differenceSteps],
  };
}

export function computeAmounts(invoice: StatedInvoice): InvoiceAmounts {
  const figures = computeFigures(invoice);
  const { taxableCents, vatCents, totalCents, withholdingCents } = figures;
  const payable = computePayable(invoice, figures);
  if (
    !Object.values({ ...figures, payableCents: payable.payableCents }).every(Number.isSafeInteger)
  ) {
    throw new ParseError(
      'invoice-unreadable-amount',
      'a sum exceeds Number.MAX_SAFE_INTEGER cents',
    );
  }
  return {
    taxableCents,
    vatCents,
    totalCents,
    withholdingCents,
    ...payable,
    totalsMismatch: findTotalsMismatch(invoice, figures),
  };
}
