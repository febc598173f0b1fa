import type { TFunction } from 'i18next';

import type { Formatters } from '@/lib/format';
import { joinTexts } from '@/lib/text';
import { getCodeLabel, type CodeList } from '@/locales/code-labels';
import type {
  DocumentReference,
  ParsedInvoice,
  PriceAdjustment,
} from '@/parsers/fatturapa/fatturapa.types';

import { findDifferences, type Difference, type FieldValue } from './find-differences';
import type { ViewContext } from './view-context';

type NestedKeys<Value> = Value extends readonly (infer Item)[]
  ? NestedKeys<Item>
  : Value extends object
    ? { [Key in keyof Value]: Key | NestedKeys<Value[Key]> }[keyof Value]
    : never;

/** A field that the parser gains fails to compile here until it has a label. */
type FieldName = NestedKeys<ReturnType<typeof toComparable>>;

export interface DifferenceRow {
  label: string;
  currentValue: string;
  copyValue: string;
  isIban: boolean;
}

const CODE_LISTS: Partial<Record<FieldName, CodeList>> = {
  documentType: 'documentType',
  taxRegime: 'taxRegime',
  vatNature: 'vatNature',
  chargeability: 'chargeability',
  method: 'paymentMethod',
  conditions: 'paymentConditions',
  withholdings: 'withholdingType',
  pensionFunds: 'pensionFund',
};

/** Orders the fields by what matters to a payer, and omits those that follow from the others. */
function toComparable({ amounts, payments, stampDuty, lines, ...fields }: ParsedInvoice) {
  const { totalCents, payableCents, taxableCents, vatCents, totalsMismatch } = amounts;
  return {
    totalCents,
    payments,
    payableCents,
    taxableCents,
    vatCents,
    ...fields,
    stampDuty: stampDuty && (stampDuty.amountCents ?? true),
    totalsMismatch: totalsMismatch !== null,
    lines,
  };
}

function formatText(name: FieldName, text: string, { t, formatters, currency }: ViewContext) {
  switch (name) {
    case 'date':
    case 'dueDate':
      return formatters.formatDate(text);
    case 'iban':
      return formatters.formatIban(text);
    case 'quantity':
      return formatters.formatDecimal(text);
    case 'unitPrice':
    case 'amount':
    case 'total':
      return formatters.formatUnitPrice(text, currency);
    case 'vatRate':
    case 'rate':
    case 'percentage':
      return formatters.formatPercentage(text);
    case 'adjustments':
      return t(`invoice.adjustment.${text as PriceAdjustment['type']}`);
    case 'references':
      return t(`invoice.referenceType.${text as DocumentReference['type']}`);
    default: {
      const codeList = CODE_LISTS[name];
      return codeList ? getCodeLabel(t, codeList, text) : text;
    }
  }
}

function formatValue(path: Difference['path'], value: FieldValue, context: ViewContext): string {
  const { t, formatters, currency } = context;
  if (value === null || value === '') return t('invoice.comparison.absent');
  if (typeof value === 'boolean') return t(`invoice.comparison.${value ? 'yes' : 'no'}`);
  // The meaning of a `type` is given by the list that holds it.
  const name = path.filter((key) => typeof key === 'string' && key !== 'type').at(-1) as FieldName;
  if (typeof value === 'string') return formatText(name, value, context);
  if (name === 'lineNumber' || name === 'size') return formatters.formatInteger(value);
  return formatters.formatMoney(value, currency);
}

/** Such as `Line 3 · Unit price`. */
function formatPath(path: Difference['path'], t: TFunction): string {
  return joinTexts(
    path.map((key, index) => {
      if (typeof key === 'number') return null;
      const itemIndex = path[index + 1];
      const label = t(`invoice.fields.${key as FieldName}`);
      return typeof itemIndex === 'number' ? `${label} ${itemIndex + 1}` : label;
    }),
  );
}

/** Returns one row for each field that reads differently in the two versions. */
export function buildDifferenceRows(
  current: ParsedInvoice,
  copy: ParsedInvoice,
  t: TFunction,
  formatters: Formatters,
): DifferenceRow[] {
  const currentContext = { t, formatters, currency: current.currency };
  const copyContext = { t, formatters, currency: copy.currency };
  return findDifferences(toComparable(current), toComparable(copy))
    .map(({ path, currentValue, copyValue }) => ({
      label: formatPath(path, t),
      currentValue: formatValue(path, currentValue, currentContext),
      copyValue: formatValue(path, copyValue, copyContext),
      isIban: path.at(-1) === 'iban',
    }))
    .filter(({ currentValue, copyValue }) => currentValue !== copyValue);
}
