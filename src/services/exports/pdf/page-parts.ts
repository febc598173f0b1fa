import type { SignerStatus } from '@/parsers/cades/cades.types';

import type { AmountRow } from '../../invoices/amounts-view';
import type { TemplateContext } from '../export.types';
import { html, type Html, type HtmlValue } from './html';
import { PAGE_STYLES } from './page-styles';

interface Page {
  overline: string;
  title: string;
  subtitle?: string;
  /** Shown large, opposite the title. */
  figure?: { label: string; value: string };
  body: Html;
  /** Precedes the disclaimer in the footer. */
  note: string;
}

/** Returns a whole A4 document. Its policy blocks every script and every external resource. */
export function renderPage(page: Page, { language, t, formatters, today }: TemplateContext) {
  const createdWith = t('exports.pdf.createdWith', { date: formatters.formatDate(today) });
  return html`<!DOCTYPE html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title}</title>
        ${PAGE_STYLES}
      </head>
      <body>
        <header>
          <div>
            <p class="overline">${page.overline}</p>
            <h1>${page.title}</h1>
            <p class="secondary">${page.subtitle}</p>
          </div>
          ${
            page.figure &&
            html`<div class="numeric">
              <p class="overline">${page.figure.label}</p>
              <p class="figure">${page.figure.value}</p>
            </div>`
          }
        </header>
        ${page.body}
        <footer>
          <p>${page.note} ${createdWith}</p>
          <p>${t('legal.shortDisclaimer')}</p>
        </footer>
      </body>
    </html>`.markup;
}

/** Renders nothing for an empty list of parts. */
export function renderSection(heading: string, parts: HtmlValue[]) {
  return (
    parts.length > 0 &&
    html`<section>
      <h2>${heading}</h2>
      ${parts}
    </section>`
  );
}

export function renderNote(text: string | undefined) {
  return Boolean(text) && html`<p class="note">${text}</p>`;
}

export function renderNotice(tone: SignerStatus | 'warning', message: string, title?: string) {
  return html`<p class="notice ${tone}">
    ${title && html`<strong>${title}.</strong>`} ${message}
  </p>`;
}

export function renderFields(fields: readonly { label: string; value: string }[]) {
  const rows = fields.map(
    ({ label, value }) =>
      html`<tr>
        <td>${label}</td>
        <td>${value}</td>
      </tr>`,
  );
  return html`<table class="fields">
    ${rows}
  </table>`;
}

export interface Column<Row> {
  heading: string;
  /** `primary` takes the free width, `wrapping` only what it needs. The default is `numeric`. */
  layout?: 'primary' | 'wrapping';
  renderCell: (row: Row) => HtmlValue;
}

export function renderTable<Row>(columns: readonly Column<Row>[], rows: readonly Row[]) {
  const headings = columns.map(
    ({ heading, layout = 'numeric' }) => html`<th class="${layout}">${heading}</th>`,
  );
  const renderCells = (row: Row) =>
    columns.map(
      ({ renderCell, layout = 'numeric' }) => html`<td class="${layout}">${renderCell(row)}</td>`,
    );
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr>
            ${renderCells(row)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

interface VatRow {
  label: string;
  note?: string;
  taxable: string;
  vat: string;
}

export function renderVatTable(heading: string, rows: readonly VatRow[], { t }: TemplateContext) {
  return renderTable<VatRow>(
    [
      { heading, layout: 'primary', renderCell: (row) => [row.label, renderNote(row.note)] },
      { heading: t('invoice.totals.taxable'), renderCell: (row) => row.taxable },
      { heading: t('invoice.totals.vat'), renderCell: (row) => row.vat },
    ],
    rows,
  );
}

export function renderTotals(totals: readonly AmountRow[]) {
  const rows = totals.map(
    ({ label, note, value, isEmphasized }) =>
      html`<tr class="${isEmphasized && 'emphasized'}">
        <td class="primary">${label}${renderNote(note)}</td>
        <td class="numeric">${value}</td>
      </tr>`,
  );
  return html`<div class="panel">
    <table>
      ${rows}
    </table>
  </div>`;
}
