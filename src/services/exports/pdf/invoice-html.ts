import { createTimeSlicer } from '@/lib/scheduling';
import { joinTexts } from '@/lib/text';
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
import { findActiveRejection } from '../../invoices/sdi-rejection';
import { buildSignatureView } from '../../signatures/signature-view';
import type { TemplateContext } from '../export.types';
import { html, type Html } from './html';
import {
  renderNote,
  renderNotice,
  renderPage,
  renderRow,
  renderSection,
  renderTable,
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
async function renderLines(
  lines: readonly InvoiceLine[],
  currency: string,
  { t, formatters }: TemplateContext,
) {
  if (lines.length === 0) return null;
  const columns: (Column<LineView> & { isUsed?: boolean })[] = [
    {
      heading: t('invoice.fields.description'),
      renderCell: (line) => [
        html`<span class="text">${line.description}</span>`,
        renderNote(line.adjustments),
      ],
    },
    {
      heading: t('exports.pdf.quantity'),
      renderCell: (line) => line.quantity,
      isUsed: lines.some(({ quantity, unit }) => quantity ?? unit),
    },
    {
      heading: t('invoice.fields.unitPrice'),
      renderCell: (line) => line.unitPrice,
      isUsed: lines.some(({ unitPrice }) => unitPrice),
    },
    { heading: t('invoice.totals.vat'), renderCell: (line) => line.vat },
    { heading: t('invoice.fields.amount'), renderCell: (line) => line.total },
  ];
  const usedColumns = columns.filter(({ isUsed = true }) => isUsed);
  const yieldWhenDue = createTimeSlicer();
  const rows: Html[] = [];
  for (const line of lines) {
    // The column has room for a rate or a nature code; the VAT summary spells the code out.
    const vat =
      line.vatNature ?? (line.vatRate === null ? '' : formatters.formatPercentage(line.vatRate));
    rows.push(renderRow(usedColumns, { ...buildLineView(line, currency, t, formatters), vat }));
    await yieldWhenDue();
  }
  return html`<section>${renderTable(usedColumns, rows)}</section>`;
}

function renderTotals({ totals }: InvoiceView) {
  const rows = totals.map(
    ({ label, note, value, isEmphasized }) =>
      html`<tr class="${isEmphasized && 'emphasized'}">
        <td>${label}${renderNote(note)}</td>
        <td>${value}</td>
      </tr>`,
  );
  return html`<div class="panel">
    <table class="figures">
      ${rows}
    </table>
  </div>`;
}

function renderPayment({ payment, ibanWarnings }: InvoiceView, { t }: TemplateContext) {
  if (payment.terms.length === 0) return null;
  const columns: Column<(typeof payment.terms)[number]>[] = [
    {
      heading: t('exports.pdf.payment'),
      renderCell: (term) => [term.method, renderNote(term.note)],
    },
    { heading: t('invoice.fields.dueDate'), renderCell: (term) => term.dueDate },
    { heading: t('invoice.fields.amount'), renderCell: (term) => term.amount },
  ];
  const terms = renderTable(
    columns,
    payment.terms.map((term) => renderRow(columns, term)),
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
  if (layers.length === 0) return null;
  const { status, summary, signedBy } = buildSignatureView(layers, t, formatters);
  const statusText = t(`signature.badge.${status}`);
  return html`<section>
    <span class="status ${status}">${statusText}</span> · ${joinTexts([signedBy, summary])}
  </section>`;
}

/** Returns the courtesy copy of an invoice, from the same view data as its screen. */
export async function buildInvoiceHtml(
  { detail, lines, signatureLayers }: InvoiceSource,
  context: TemplateContext,
): Promise<string> {
  const { t, formatters } = context;
  const view = buildInvoiceView(detail, t, formatters);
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
    ${findActiveRejection(detail.sdiHistory) && renderNotice('invalid', t('exports.pdf.rejected'))}
    <div class="columns">${renderParty(view.supplier)}${renderParty(view.customer)}</div>
    ${renderSection(t('invoice.references'), references)}
    ${renderSection(t('invoice.notes'), notes)}
    ${await renderLines(lines, detail.content.currency, context)}
    <div class="columns">
      <div>
        ${
          view.vatSummary.length > 0 &&
          renderVatTable(t('invoice.vatSummary'), view.vatSummary, context)
        }
      </div>
      ${renderTotals(view)}
    </div>
    ${warnings} ${renderPayment(view, context)}
    ${renderSection(t('invoice.attachments'), attachments)}
    ${renderSignature(signatureLayers, context)}
  `;
  return renderPage(
    {
      overline: t('exports.pdf.courtesyCopy'),
      title: view.documentType,
      subtitle: joinTexts([view.number, view.date]),
      figure: view.totals.at(-1),
      body,
      note: joinTexts(
        [
          t('exports.pdf.courtesyNote', { fileName: detail.document.fileName }),
          signatureLayers.length === 0 && t('exports.pdf.unsignedNote'),
        ],
        ' ',
      ),
    },
    context,
  );
}
