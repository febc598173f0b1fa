import { joinTexts } from '@/lib/text';
import type { SignatureReport } from '@/parsers/cades/cades.types';

import type { StoredDocument } from '../../documents/document.types';
import type { CheckView } from '../../signatures/signature-checks';
import { buildSignatureView, type SignerView } from '../../signatures/signature-view';
import type { TemplateContext } from '../export.types';
import { html } from './html';
import { renderFields, renderNote, renderNotice, renderPage, renderSection } from './page-parts';

function renderChecks(checks: readonly CheckView[]) {
  const rows = checks.map(
    ({ status, resultLabel, title, detail }) =>
      html`<tr>
        <td><strong>${title}</strong>${renderNote(detail)}</td>
        <td class="status ${status}">${resultLabel}</td>
      </tr>`,
  );
  return html`<table class="figures">
    ${rows}
  </table>`;
}

function renderSigner(signer: SignerView) {
  return html`<section class="unbroken">
    <h2>${joinTexts([signer.heading, signer.position])}</h2>
    <h3>${signer.name} · <span class="${signer.status}">${signer.statusLabel}</span></h3>
    <p class="secondary">${signer.taxCode}</p>
    ${renderFields(signer.details)} ${renderChecks(signer.checks)}
  </section>`;
}

export function buildSignatureHtml(
  signedFile: StoredDocument,
  layers: readonly SignatureReport[],
  context: TemplateContext,
): string {
  const { t, formatters } = context;
  const view = buildSignatureView(layers, t, formatters);
  const body = html`
    ${renderNotice(view.status, view.summary, view.statusLabel)}
    ${renderSection(t('exports.pdf.checks'), [renderChecks(view.checks)])}
    ${view.signers.map(renderSigner)}
    ${renderSection(t('exports.pdf.fileHash'), [html`<p>${signedFile.fileHash}</p>`])}
  `;
  return renderPage(
    {
      overline: t('signature.title'),
      title: signedFile.fileName,
      body,
      note: t('exports.pdf.signatureNote'),
    },
    context,
  );
}
