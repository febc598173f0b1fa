import Big from 'big.js';

import { sumCents, toCents } from '@/lib/money';

import type { ParsedInvoice } from './fatturapa.types';

/** What a file states, before any amount is derived. */
export interface StatedInvoice extends Omit<ParsedInvoice, 'amounts'> {
  statedTotalCents: number | null;
  summaryRoundingCents: number;
}

/** The sums that the totals check and the amount payable share. */
export interface InvoiceFigures {
  linesCents: number;
  taxableCents: number;
  vatCents: number;
  totalCents: number;
  /** The two deductions carry the sign of the total, whatever sign the file gives them. */
  withholdingCents: number;
  splitPaymentVatCents: number;
}

/** Lines have up to eight decimals, so the sum is rounded once, at the end. */
function sumToCents(amounts: readonly Big.BigSource[]): number {
  return toCents(amounts.reduce<Big>((sum, amount) => sum.plus(amount), new Big(0)));
}

export function computeFigures(invoice: StatedInvoice): InvoiceFigures {
  const { lines, vatSummary } = invoice;
  const hasSummary = vatSummary.length > 0;
  const linesCents = sumToCents(lines.map((line) => line.total));
  const taxableCents = hasSummary
    ? sumCents(vatSummary.map((row) => row.taxableCents))
    : linesCents;
  const vatCents = hasSummary
    ? sumCents(vatSummary.map((row) => row.vatCents))
    : sumToCents(lines.map((line) => new Big(line.total).times(line.vatRate ?? 0).div(100)));
  const totalCents = invoice.statedTotalCents ?? taxableCents + vatCents;
  const alignSign = (cents: number) => (totalCents < 0 ? 0 - Math.abs(cents) : Math.abs(cents));
  const splitPaymentRows = vatSummary.filter((row) => row.chargeability === 'S');
  return {
    linesCents,
    taxableCents,
    vatCents,
    totalCents,
    withholdingCents: alignSign(sumCents(invoice.withholdings.map((item) => item.amountCents))),
    splitPaymentVatCents: alignSign(sumCents(splitPaymentRows.map((row) => row.vatCents))),
  };
}
