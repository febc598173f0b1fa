import type { SignatureReport } from '@/parsers/cades/cades.types';
import type { InvoiceLine } from '@/parsers/fatturapa/fatturapa.types';

import {
  buildInvoiceView,
  buildLineView,
  type InvoiceView,
  type LineView,
  type PartyView,
} from '../../invoices/invoice-view';
import type { InvoiceDetail } from '../../invoices/invoice.types';
import { joinTexts } from '../../invoices/view-text';
import { buildSignatureView } from '../../signatures/signature-view';
import type { TemplateContext } from '../export.types';
import { html } from './html';
import {
  renderNote,
  renderNotice,
  renderPage,
  renderSection,
  renderTable,
  renderTotals,
  renderVatTable,
  type Column,
} from './page-parts';

interface InvoiceSource {
  detail: InvoiceDetail;
  lines: readonly InvoiceLine[];
  signatureLayers: readonly SignatureReport[];
}

function renderParty({ label, name, details }: PartyView) {
  return renderSection(label, [
    html`<h3>${name}</h3>`,
    details.map((detail) => html`<p class="secondary">${detail}</p>`),
  ]);
}

/** Omits a column that is empty on every line, as on a simplified invoice. */
function renderLines(lines: readonly LineView[], { t }: TemplateContext) {
  const optionalColumns: Column<LineView>[] = [
    { heading: t('exports.pdf.quantity'), renderCell: (line) => line.quantity },
    { heading: t('invoice.fields.unitPrice'), renderCell: (line) => line.unitPrice },
    { heading: t('invoice.totals.vat'), layout: 'wrapping', renderCell: (line) => line.vat },
  ];
  return renderTable<LineView>(
    [
      {
        heading: t('invoice.fields.description'),
        layout: 'primary',
        renderCell: (line) => [
          html`<span class="text">${line.description}</span>`,
          renderNote(line.adjustments),
        ],
      },
      ...optionalColumns.filter(({ renderCell }) => lines.some(renderCell)),
      { heading: t('invoice.fields.amount'), renderCell: (line) => line.total },
    ],
    lines,
  );
}

function renderPayment({ payment, ibanWarnings }: InvoiceView, { t }: TemplateContext) {
  if (payment.terms.length === 0) return null;
  const terms = renderTable(
    [
      {
        heading: t('exports.pdf.payment'),
        layout: 'primary',
        renderCell: (term) => [term.method, renderNote(term.note)],
      },
      { heading: t('invoice.fields.dueDate'), renderCell: (term) => term.dueDate },
      { heading: t('invoice.fields.amount'), renderCell: (term) => term.amount },
    ],
    payment.terms,
  );
  const accounts = payment.accounts.map(
    ({ formattedIban, details }) =>
      html`<div class="account">
        ${formattedIban && html`<strong>IBAN ${formattedIban}</strong>`}
        <p class="secondary">${joinTexts(details)}</p>
      </div>`,
  );
  // Whoever receives the PDF may be the one who pays.
  const warnings = ibanWarnings.map(({ title, message }) =>
    renderNotice('warning', message, title),
  );
  return html`<section class="unbroken">${terms}${warnings}${accounts}</section>`;
}

function renderSignature(layers: readonly SignatureReport[], { t, formatters }: TemplateContext) {
  if (layers.length === 0) {
    return html`<p class="secondary">${t('common.signatureStatus.none')}</p>`;
  }
  const { status, statusLabel, summary, signedBy } = buildSignatureView(layers, t, formatters);
  return html`<p>
    <span class="status ${status}">${statusLabel}</span> · ${joinTexts([signedBy, summary])}
  </p>`;
}

/** Returns the courtesy copy of an invoice, from the same view data as its screen. */
export function buildInvoiceHtml(
  { detail, lines, signatureLayers }: InvoiceSource,
  context: TemplateContext,
): string {
  const { t, formatters } = context;
  const view = buildInvoiceView(detail, t, formatters);
  const lineViews = lines.map((line) =>
    buildLineView(line, detail.content.currency, t, formatters),
  );
  const warnings = view.warnings
    .filter(({ type }) => type !== 'conflicting-copy')
    .map(({ title, message }) => renderNotice('warning', message, title));
  const references = view.references.map(
    ({ label, value }) => html`<p><span class="secondary">${label}</span> ${value}</p>`,
  );
  const notes = view.notes.map((note) => html`<p class="text">${note}</p>`);
  const attachments = view.attachments.map(
    ({ fileName, details }) => html`<p>${fileName} <span class="secondary">${details}</span></p>`,
  );

  const body = html`
    <div class="columns">${renderParty(view.supplier)}${renderParty(view.customer)}</div>
    ${renderSection(t('invoice.references'), references)}
    ${renderSection(t('invoice.notes'), notes)}
    ${lines.length > 0 && html`<section>${renderLines(lineViews, context)}</section>`}
    <div class="columns">
      <div>
        ${
          view.vatSummary.length > 0 &&
          renderVatTable(t('invoice.vatSummary'), view.vatSummary, context)
        }
      </div>
      ${renderTotals(view.totals)}
    </div>
    ${warnings} ${renderPayment(view, context)}
    ${renderSection(t('invoice.attachments'), attachments)}
    ${renderSection(t('exports.pdf.signature'), [renderSignature(signatureLayers, context)])}
  `;
  return renderPage(
    {
      overline: joinTexts([view.documentType, t('exports.pdf.courtesyCopy')]),
      title: view.number,
      subtitle: view.date,
      figure: view.totals.at(-1),
      body,
      note: t('exports.pdf.courtesyNote', { fileName: detail.document.fileName }),
    },
    context,
  );
}
