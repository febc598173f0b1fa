import { joinTexts } from '@/lib/text';
import { getCodeLabel } from '@/locales/code-labels';
import type { invoiceText } from '@/locales/en/invoice';
import type {
  InvoiceLine,
  PensionFund,
  PriceAdjustment,
  Withholding,
} from '@/parsers/fatturapa/fatturapa.types';

import { toSignedCents } from '../payments/payment-rules';
import type { InvoiceContent } from './invoice.types';
import type { ViewContext } from './view-context';

type TotalKey = keyof typeof invoiceText.totals;

export interface AmountRow {
  label: string;
  /** A second line below the label. */
  note?: string;
  value: string;
  isEmphasized?: boolean;
}

/** Returns the VAT nature in words when there is one, else the rate. */
export function describeVat(
  { vatRate, vatNature }: Pick<InvoiceLine, 'vatRate' | 'vatNature'>,
  { t, formatters }: ViewContext,
): string | null {
  if (vatNature) {
    const label = getCodeLabel(t, 'vatNature', vatNature);
    return label === vatNature ? label : `${label} (${vatNature})`;
  }
  return vatRate && t('invoice.vatRate', { rate: formatters.formatPercentage(vatRate) });
}

export function buildAdjustmentRow(
  { type, percentage, amount }: PriceAdjustment,
  { t, formatters, currency }: ViewContext,
): AmountRow {
  return {
    label: t(`invoice.adjustment.${type}`),
    value: joinTexts([
      percentage && formatters.formatPercentage(percentage),
      amount && formatters.formatUnitPrice(amount, currency),
    ]),
  };
}

/** Returns the summary's row when it is a single plain rate, which the totals then state in full. */
export function findOnlyOrdinaryVatRow({ vatSummary }: InvoiceContent) {
  const [row] = vatSummary;
  const isOrdinary =
    row && !row.vatNature && !row.legalReference && (row.chargeability ?? 'I') === 'I';
  return vatSummary.length === 1 && isOrdinary ? row : undefined;
}

export function buildVatSummary({ vatSummary }: InvoiceContent, context: ViewContext) {
  const { t, formatters, currency } = context;
  return vatSummary.map((row) => ({
    label: describeVat(row, context) ?? t('invoice.totals.vat'),
    note: joinTexts([
      // `I`, due immediately, is the rule and says nothing.
      row.chargeability !== 'I' &&
        row.chargeability &&
        getCodeLabel(t, 'chargeability', row.chargeability),
      row.legalReference,
    ]),
    taxable: formatters.formatMoney(row.taxableCents, currency),
    vat: formatters.formatMoney(row.vatCents, currency),
  }));
}

function buildFundRow(
  { type, rate, amountCents }: PensionFund,
  { t, formatters, currency }: ViewContext,
): AmountRow {
  return {
    label: joinTexts([t('invoice.fields.pensionFunds'), rate && formatters.formatPercentage(rate)]),
    note: type ? getCodeLabel(t, 'pensionFund', type) : undefined,
    value: formatters.formatMoney(amountCents, currency),
  };
}

function buildWithholdingRow(
  { type, rate, amountCents }: Withholding,
  { t, formatters, currency }: ViewContext,
): AmountRow {
  return {
    label: joinTexts([
      type ? getCodeLabel(t, 'withholdingType', type) : t('invoice.totals.withholding'),
      rate && formatters.formatPercentage(rate),
    ]),
    value: formatters.formatMoney(amountCents, currency),
  };
}

/** One withholding names the step; several are itemised below it. */
function describeWithholdingStep(rows: readonly AmountRow[]): Partial<AmountRow> {
  const [firstRow] = rows;
  if (firstRow && rows.length === 1) return { label: firstRow.label };
  return { note: rows.map(({ label, value }) => `${label}: ${value}`).join('; ') };
}

/** Returns the rows up to the total, then the steps to the amount payable, in the file's sign. */
export function buildTotals(content: InvoiceContent, context: ViewContext): AmountRow[] {
  const { t, formatters, currency } = context;
  const { amounts, stampDuty, roundingCents } = content;
  const buildRow = (key: TotalKey, cents: number | null): AmountRow => ({
    label: t(`invoice.totals.${key}`),
    value:
      cents === null
        ? t('invoice.totals.stampDutyDeclared')
        : formatters.formatMoney(cents, currency),
  });
  const withholdingRows = content.withholdings.map((item) => buildWithholdingRow(item, context));
  const vatRow = buildRow('vat', amounts.vatCents);
  const onlyVatRow = findOnlyOrdinaryVatRow(content);
  const isWithholdingAStep = amounts.payableSteps.some(({ type }) => type === 'withholding');

  const totalRows = [
    ...content.pensionFunds.map((fund) => buildFundRow(fund, context)),
    buildRow('taxable', amounts.taxableCents),
    { ...vatRow, label: (onlyVatRow && describeVat(onlyVatRow, context)) ?? vatRow.label },
    ...(stampDuty ? [buildRow('stampDuty', stampDuty.amountCents)] : []),
    ...content.adjustments.map((adjustment) => buildAdjustmentRow(adjustment, context)),
    ...(roundingCents ? [buildRow('rounding', roundingCents)] : []),
    ...(isWithholdingAStep ? [] : withholdingRows),
    { ...buildRow('total', amounts.totalCents), isEmphasized: true },
  ];
  if (amounts.payableSteps.length === 0) return totalRows;

  const payableKey = amounts.balance === 'credit' ? 'credited' : 'payable';
  return [
    ...totalRows,
    ...amounts.payableSteps.map(({ type, amountCents }) => ({
      ...buildRow(type, toSignedCents(amounts, amountCents)),
      ...(type === 'withholding' && describeWithholdingStep(withholdingRows)),
    })),
    { ...buildRow(payableKey, toSignedCents(amounts, amounts.payableCents)), isEmphasized: true },
  ];
}
