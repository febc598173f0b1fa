import Big from 'big.js';

import type { Amount, BodyOptions, LineOptions } from './invoice-options';

export const sumAmounts = (amounts: readonly Big.BigSource[]) =>
  amounts.reduce<Big>((sum, amount) => sum.plus(amount), new Big(0));

export const computePercentage = (base: Big, rate: Amount) => base.times(rate).div(100).round(2);

function resolveLine(line: LineOptions) {
  const { description = 'Consulenza tecnica', quantity = 1, unitPrice = 100, discount = 0 } = line;
  const netPrice = new Big(100).minus(discount).times(unitPrice).div(100);
  const vatRate = new Big(line.vatRate ?? (line.vatNature ? 0 : 22)).toFixed(2);
  return {
    ...line,
    description,
    quantity,
    unitPrice,
    vatRate,
    total: netPrice.times(quantity).round(2),
  };
}

/** The builder's own arithmetic, independent of the parser that its files test. */
export function computeTotals(options: BodyOptions) {
  const lines = (options.lines ?? [{}]).map(resolveLine);
  const linesTotal = sumAmounts(lines.map((line) => line.total));
  const pensionFund = computePercentage(linesTotal, options.pensionFund?.rate ?? 0);
  const withholding = computePercentage(linesTotal, options.withholding?.rate ?? 0);

  const groups = new Map<string, { vatRate: string; vatNature?: string; taxable: Big }>();
  lines.forEach(({ vatRate, vatNature, total }, index) => {
    const key = `${vatRate}|${vatNature}`;
    const taxable = total.plus(groups.get(key)?.taxable ?? 0).plus(index === 0 ? pensionFund : 0);
    groups.set(key, { vatRate, vatNature, taxable });
  });
  const summary = [...groups.values()].map((row) => ({
    ...row,
    vat: computePercentage(row.taxable, row.vatRate),
  }));
  const vat = sumAmounts(summary.map((row) => row.vat));
  const total = sumAmounts([linesTotal, pensionFund, vat, options.rounding ?? 0]);
  const payable = total.minus(withholding).minus(options.splitPayment ? vat : 0);
  return { lines, summary, pensionFund, withholding, total, payable };
}

export type InvoiceTotals = ReturnType<typeof computeTotals>;
