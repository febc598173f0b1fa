import { formatPeriod, type Period } from '@/lib/periods';

import { describeVat } from '../../invoices/amounts-view';
import { joinTexts } from '../../invoices/view-text';
import type { GroupTotals } from '../accountant/accountant.types';
import { countInvoices, formatInvoiceCount, formatPeriodDates } from '../accountant/totals-view';
import type { VatTotal } from '../accountant/vat-totals';
import type { TemplateContext } from '../export.types';
import { html } from './html';
import { renderNotice, renderPage, renderTotals, renderVatTable } from './page-parts';

interface SummarySource {
  period: Period;
  ownVatId: string | null;
  groupTotals: readonly GroupTotals[];
  vatTotals: readonly VatTotal[];
  rejectedCount: number;
}

function renderGroup(
  totals: GroupTotals,
  vatTotals: readonly VatTotal[],
  context: TemplateContext,
) {
  const { t, formatters } = context;
  const { group, currency, invoiceCount, withholdingCents } = totals;
  const formatAmount = (cents: number) => formatters.formatMoney(cents, currency);
  const vatRows = vatTotals
    .filter((row) => row.group === group && row.currency === currency)
    .map((row) => ({
      label: describeVat(row, { ...context, currency }) ?? t('exports.accountant.summary.noRate'),
      note: row.isSplitPayment ? t('exports.accountant.summary.splitPayment') : undefined,
      taxable: formatAmount(row.taxableCents),
      vat: formatAmount(row.vatCents),
    }));
  const withholdingRow = {
    label: t('invoice.totals.withholding'),
    value: formatAmount(withholdingCents),
  };
  const totalRows = [
    { label: t('invoice.totals.taxable'), value: formatAmount(totals.taxableCents) },
    { label: t('invoice.totals.vat'), value: formatAmount(totals.vatCents) },
    {
      label: t('exports.accountant.summary.documentTotal'),
      value: formatAmount(totals.totalCents),
      isEmphasized: true,
    },
    ...(withholdingCents === 0 ? [] : [withholdingRow]),
  ];

  return html`<section class="unbroken">
    <h3>${t(`exports.accountant.groups.${group}`)}</h3>
    <p class="secondary">
      ${joinTexts([formatInvoiceCount(invoiceCount, t, formatters), currency])}
    </p>
    <div class="columns compact">
      <div>${renderVatTable(t('exports.accountant.summary.rate'), vatRows, context)}</div>
      ${renderTotals(totalRows)}
    </div>
  </section>`;
}

export function buildSummaryHtml(source: SummarySource, context: TemplateContext): string {
  const { t, formatters } = context;
  const { period, ownVatId, groupTotals, vatTotals, rejectedCount } = source;
  const body = html`
    ${ownVatId === null && renderNotice('warning', t('exports.accountant.summary.noOwnVatId'))}
    ${
      rejectedCount > 0 &&
      renderNotice('warning', t('exports.accountant.summary.rejected', { count: rejectedCount }))
    }
    ${groupTotals.map((totals) => renderGroup(totals, vatTotals, context))}
  `;
  return renderPage(
    {
      overline: t('exports.accountant.summary.title'),
      title: formatPeriod(period, t, formatters),
      subtitle: joinTexts([
        formatPeriodDates(period, formatters),
        ownVatId && t('invoice.vatId', { value: ownVatId }),
      ]),
      figure: {
        label: t('exports.accountant.summary.invoiceCount'),
        value: formatters.formatInteger(countInvoices(groupTotals)),
      },
      body,
      note: t('exports.accountant.summary.note'),
    },
    context,
  );
}
