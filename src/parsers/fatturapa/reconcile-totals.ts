import Big from 'big.js';

import { DEFAULT_CURRENCY, toCents } from '@/lib/money';

import type { TotalsMismatch } from './fatturapa.types';
import type { InvoiceFigures, StatedInvoice } from './invoice-figures';
import { applyAdjustments } from './price-adjustments';

const TOLERANCE_CENTS = 1;

/** True when some subset of `adjustments` adds up to `differenceCents`, within the tolerance. */
function isExplainedBy(differenceCents: number, adjustments: readonly number[]): boolean {
  if (Math.abs(differenceCents) <= TOLERANCE_CENTS) return true;
  return adjustments.some((cents, index) =>
    isExplainedBy(differenceCents - cents, adjustments.slice(index + 1)),
  );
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

/** True when the total is taxable + VAT − `deductedCents`, give or take the optional adjustments. */
export function isTotalNetOf(
  invoice: StatedInvoice,
  figures: InvoiceFigures,
  deductedCents: number,
): boolean {
  const differenceCents =
    figures.totalCents - (figures.taxableCents + figures.vatCents - deductedCents);
  const adjustments = [
    invoice.stampDuty?.amountCents ?? 0,
    invoice.roundingCents ?? 0,
    -figures.pensionFundCents,
  ];
  return [0, ...listDiscountEffects(invoice, figures)].some((effectCents) =>
    isExplainedBy(differenceCents - effectCents, adjustments),
  );
}

function checkLines(invoice: StatedInvoice, figures: InvoiceFigures): TotalsMismatch | null {
  const { linesCents, taxableCents, pensionFundCents } = figures;
  const adjustments = [pensionFundCents, invoice.summaryRoundingCents, invoice.roundingCents ?? 0];
  if (invoice.lines.length === 0 || isExplainedBy(taxableCents - linesCents, adjustments))
    return null;
  return { check: 'lines-against-taxable', statedCents: taxableCents, computedCents: linesCents };
}

function checkTotal(invoice: StatedInvoice, figures: InvoiceFigures): TotalsMismatch | null {
  // The VAT summary of an invoice in a foreign currency can be in euros.
  if (invoice.currency !== DEFAULT_CURRENCY) return null;
  const { withholdingCents, splitPaymentVatCents } = figures;
  const deductions = [
    0,
    withholdingCents,
    splitPaymentVatCents,
    withholdingCents + splitPaymentVatCents,
  ];
  if (deductions.some((cents) => isTotalNetOf(invoice, figures, cents))) return null;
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
