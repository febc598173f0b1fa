import { formatPeriod, type Period } from '@/lib/periods';
import { joinTexts } from '@/lib/text';

import { describeVat } from '../../invoices/amounts-view';
import type { GroupTotals } from '../accountant/accountant.types';
import { countInvoices, formatPeriodDates } from '../accountant/totals-view';
import type { VatTotal } from '../accountant/vat-totals';
import type { TemplateContext } from '../export.types';
import { html } from './html';
import { renderNotice, renderPage, renderVatTable } from './page-parts';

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
  const sumRow = {
    label: t('invoice.totals.total'),
    taxable: formatAmount(totals.taxableCents),
    vat: formatAmount(totals.vatCents),
    isEmphasized: true,
  };
  const facts = [
    t('exports.accountant.invoiceCount', { count: invoiceCount }),
    `${t('exports.accountant.summary.documentTotal')} ${formatAmount(totals.totalCents)}`,
    withholdingCents !== 0 &&
      `${t('invoice.totals.withholding')} ${formatAmount(withholdingCents)}`,
  ];

  return html`<section class="unbroken">
    <h3>${joinTexts([t(`exports.accountant.groups.${group}`), currency])}</h3>
    <p>${joinTexts(facts)}</p>
    ${renderVatTable(t('exports.accountant.summary.rate'), [...vatRows, sumRow], context)}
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
