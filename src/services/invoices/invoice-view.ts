import type { TFunction } from 'i18next';

import type { Formatters } from '@/lib/format';
import { joinTexts, listPresentTexts } from '@/lib/text';
import { getCodeLabel } from '@/locales/code-labels';
import type { DocumentReference, InvoiceLine, Party } from '@/parsers/fatturapa/fatturapa.types';

import { buildAdjustmentRow, buildTotals, buildVatSummary, describeVat } from './amounts-view';
import type { InvoiceDetail } from './invoice.types';
import { buildPaymentView } from './payment-view';
import type { ViewContext } from './view-context';
import { buildIbanWarningView, listContentWarnings } from './warning-view';

const ORDINARY_TAX_REGIME = 'RF01';
const DOMESTIC_COUNTRY = 'IT';

export type InvoiceView = ReturnType<typeof buildInvoiceView>;
export type PartyView = ReturnType<typeof buildPartyView>;
export type LineView = ReturnType<typeof buildLineView>;

function buildPartyView(role: 'supplier' | 'customer', party: Party, t: TFunction) {
  const { vatId, taxCode, country, taxRegime } = party;
  return {
    label: t(`invoice.${role}`),
    name: party.name || t('invoice.unnamedParty'),
    details: listPresentTexts([
      vatId && t('invoice.vatId', { value: vatId }),
      taxCode && t('invoice.taxCode', { value: taxCode }),
      joinTexts([party.address, country !== DOMESTIC_COUNTRY && country], ', '),
      joinTexts([party.email, party.phone]),
      taxRegime !== ORDINARY_TAX_REGIME &&
        taxRegime &&
        t('invoice.taxRegime', { value: getCodeLabel(t, 'taxRegime', taxRegime) }),
    ]),
  };
}

function buildReferenceView(reference: DocumentReference, { t, formatters }: ViewContext) {
  const { number, cig, cup } = reference;
  const date = reference.date && formatters.formatDate(reference.date);
  return {
    label: t(`invoice.referenceType.${reference.type}`),
    value: joinTexts([
      number && date ? t('invoice.referenceDate', { number, date }) : (number ?? date),
      cig && `CIG\u00A0${cig}`,
      cup && `CUP\u00A0${cup}`,
    ]),
  };
}

/** Every text is plain and unescaped; an absent value is an empty string. */
export function buildLineView(
  line: InvoiceLine,
  currency: string,
  t: TFunction,
  formatters: Formatters,
) {
  const context = { t, formatters, currency };
  return {
    description: line.description || t('invoice.noDescription'),
    quantity: joinTexts([line.quantity && formatters.formatDecimal(line.quantity), line.unit], ' '),
    unitPrice: line.unitPrice ? formatters.formatUnitPrice(line.unitPrice, currency) : '',
    adjustments: joinTexts(
      line.adjustments.map((adjustment) => {
        const { label, value } = buildAdjustmentRow(adjustment, context);
        return joinTexts([label, value], ' ');
      }),
    ),
    vat: describeVat(line, context) ?? '',
    total: formatters.formatUnitPrice(line.total, currency),
  };
}

/** Returns the texts that the screen and the PDF share. They are plain and unescaped. */
export function buildInvoiceView(detail: InvoiceDetail, t: TFunction, formatters: Formatters) {
  const { content } = detail;
  const { documentType, currency } = content;
  const context = { t, formatters, currency };
  const typeLabel = getCodeLabel(t, 'documentType', documentType);

  return {
    /** Such as `Invoice TD01`. */
    documentType: joinTexts([typeLabel, typeLabel !== documentType && documentType], ' '),
    /** Such as `No. 2026/418`. */
    number: t('invoice.number', { number: content.number }),
    date: formatters.formatDate(content.date),
    supplier: buildPartyView('supplier', content.supplier, t),
    customer: buildPartyView('customer', content.customer, t),
    notes: content.notes,
    references: content.references.map((reference) => buildReferenceView(reference, context)),
    vatSummary: buildVatSummary(content, context),
    totals: buildTotals(content, context),
    payment: buildPaymentView(content.payments, context),
    attachments: content.attachments.map(({ fileName, description, size }) => ({
      fileName,
      details: joinTexts([description, formatters.formatFileSize(size)]),
    })),
    warnings: listContentWarnings(detail, context),
    ibanWarnings: detail.ibanWarnings.map((warning) => buildIbanWarningView(warning, t)),
  };
}
