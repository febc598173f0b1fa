import Big from 'big.js';

import { DEFAULT_CURRENCY, sumCents, toCents } from '@/lib/money';

import type { TotalsMismatch } from './fatturapa.types';
import type { InvoiceFigures, StatedInvoice } from './invoice-figures';
import { applyAdjustments } from './price-adjustments';

const TOLERANCE_CENTS = 1;
/** Bounds the number of subsets. A real invoice has one to three funds or withholdings. */
const MAX_SUBSET_ITEM_COUNT = 4;

type Deductions = Pick<InvoiceFigures, 'withholdingCents' | 'splitPaymentVatCents'>;

/** Returns the sum of every subset of `amounts`, starting with the empty one. */
function listSubsetSums(amounts: readonly number[]): number[] {
  const items = amounts.length > MAX_SUBSET_ITEM_COUNT ? [sumCents(amounts)] : amounts;
  return items
    .filter((cents) => cents !== 0)
    .reduce((sums, cents) => [...sums, ...sums.map((sum) => sum + cents)], [0]);
}

/** True when one amount from each list in `alternatives` adds up to `differenceCents`. */
function isExplainedBy(differenceCents: number, alternatives: readonly number[][]): boolean {
  const [amounts, ...remaining] = alternatives;
  if (!amounts) return Math.abs(differenceCents) <= TOLERANCE_CENTS;
  return amounts.some((cents) => isExplainedBy(differenceCents - cents, remaining));
}

/** A document-level percentage does not name its base: issuers use the gross or the taxable amount. */
function listDiscountEffects(invoice: StatedInvoice, figures: InvoiceFigures): number[] {
  if (invoice.adjustments.length === 0) return [];
  return [figures.taxableCents + figures.vatCents, figures.taxableCents].map((baseCents) => {
    const base = new Big(Math.abs(baseCents)).div(100);
    const effectCents = toCents(applyAdjustments(base, invoice.adjustments).minus(base));
    return baseCents < 0 ? -effectCents : effectCents;
  });
}

/**
 * Returns the deductions that the total already includes, or null when no subset of the adjustments
 * leads from taxable + VAT to the total. A total is gross unless only a deduction explains it.
 */
export function findIncludedDeductions(
  invoice: StatedInvoice,
  figures: InvoiceFigures,
): Deductions | null {
  const differenceCents = figures.totalCents - figures.taxableCents - figures.vatCents;
  const alternatives = [
    listSubsetSums([invoice.stampDuty?.amountCents ?? 0, invoice.roundingCents ?? 0]),
    [0, ...listDiscountEffects(invoice, figures)],
  ];
  const sign = Math.sign(figures.withholdingCents);
  const withholdings = invoice.withholdings.map((item) => sign * Math.abs(item.amountCents));
  const candidates = listSubsetSums([figures.splitPaymentVatCents]).flatMap(
    (splitPaymentVatCents) =>
      listSubsetSums(withholdings).map((withholdingCents) => ({
        withholdingCents,
        splitPaymentVatCents,
      })),
  );
  const findCandidate = (fundAmounts: number[]) =>
    candidates.find(({ withholdingCents, splitPaymentVatCents }) =>
      isExplainedBy(differenceCents + withholdingCents + splitPaymentVatCents, [
        ...alternatives,
        fundAmounts,
      ]),
    );
  // Funds come last: Enasarco can be listed as both a withholding and a fund, and counts once.
  return (
    findCandidate([0]) ??
    findCandidate(listSubsetSums(invoice.pensionFunds.map((fund) => -fund.amountCents))) ??
    null
  );
}

function checkLines(invoice: StatedInvoice, figures: InvoiceFigures): TotalsMismatch | null {
  const { linesCents, taxableCents } = figures;
  const alternatives = [
    listSubsetSums(invoice.pensionFunds.map((fund) => fund.amountCents)),
    listSubsetSums([invoice.summaryRoundingCents, invoice.roundingCents ?? 0]),
  ];
  if (invoice.lines.length === 0 || isExplainedBy(taxableCents - linesCents, alternatives))
    return null;
  return { check: 'lines-against-taxable', statedCents: taxableCents, computedCents: linesCents };
}

function checkTotal(invoice: StatedInvoice, figures: InvoiceFigures): TotalsMismatch | null {
  // The VAT summary of an invoice in a foreign currency can be in euros.
  if (invoice.currency !== DEFAULT_CURRENCY || findIncludedDeductions(invoice, figures))
    return null;
  return {
    check: 'sum-against-total',
    statedCents: figures.totalCents,
    computedCents: figures.taxableCents + figures.vatCents,
  };
}

export function findTotalsMismatch(
  invoice: StatedInvoice,
  figures: InvoiceFigures,
): TotalsMismatch | null {
  return checkLines(invoice, figures) ?? checkTotal(invoice, figures);
}
