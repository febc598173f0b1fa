import { joinTexts } from '@/lib/text';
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
        <title>${joinTexts([page.title, page.subtitle])}</title>
        ${PAGE_STYLES}
      </head>
      <body>
        <header>
          <div>
            <p class="overline">${page.overline}</p>
            <h1>${page.title}</h1>
            <p class="subtitle">${page.subtitle}</p>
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
  renderCell: (row: Row) => HtmlValue;
}

/** The first column takes the free width, and the others are right-aligned. */
export function renderRow<Row>(columns: readonly Column<Row>[], row: Row, isEmphasized = false) {
  const cells = columns.map(({ renderCell }) => html`<td>${renderCell(row)}</td>`);
  return html`<tr class="${isEmphasized && 'emphasized'}">
    ${cells}
  </tr>`;
}

/** `rows` come from `renderRow` with the same columns. */
export function renderTable(columns: readonly { heading: string }[], rows: Html[]) {
  return html`<table class="figures">
    <thead>
      <tr>
        ${columns.map(({ heading }) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

interface VatRow extends Omit<AmountRow, 'value'> {
  taxable: string;
  vat: string;
}

export function renderVatTable(heading: string, rows: readonly VatRow[], { t }: TemplateContext) {
  const columns: Column<VatRow>[] = [
    { heading, renderCell: (row) => [row.label, renderNote(row.note)] },
    { heading: t('invoice.totals.taxable'), renderCell: (row) => row.taxable },
    { heading: t('invoice.totals.vat'), renderCell: (row) => row.vat },
  ];
  return renderTable(
    columns,
    rows.map((row) => renderRow(columns, row, row.isEmphasized)),
  );
}
