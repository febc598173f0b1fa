import type { EmailMessage } from '@/parsers/email/email.types';

import { buildEmailView } from '../../emails/email-view';
import type { TemplateContext } from '../export.types';
import { html } from './html';
import { renderFields, renderPage, renderSection } from './page-parts';

interface EmailSource {
  fileName: string;
  message: EmailMessage;
  attachmentNames: readonly string[];
}

export function buildEmailHtml(
  { fileName, message, attachmentNames }: EmailSource,
  context: TemplateContext,
): string {
  const { t, formatters } = context;
  const view = buildEmailView(message, t, formatters);
  const attachments = attachmentNames.map((name) => html`<p>${name}</p>`);
  const body = html`
    ${renderFields(view.headers)}
    <section><p class="text">${view.bodyText}</p></section>
    ${renderSection(t('invoice.attachments'), attachments)}
  `;
  return renderPage(
    {
      overline: view.typeLabel,
      title: view.subject,
      body,
      note: t('exports.pdf.emailNote', { fileName }),
    },
    context,
  );
}
