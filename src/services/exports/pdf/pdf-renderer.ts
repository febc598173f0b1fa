import { joinTexts, truncateToBytes } from '@/lib/text';

import { listContents, requireDocument } from '../../documents/document.repository';
import type { DocumentService } from '../../documents/document.service';
import type { DocumentSummary, StoredDocument } from '../../documents/document.types';
import { PDF_MIME_TYPE } from '../../import/mime-types';
import type { InvoiceService } from '../../invoices/invoice.service';
import type { ServiceContext } from '../../service-context';
import { runStep } from '../export-error';
import type { ExportFile } from '../export.types';
import { createTemplateContext } from '../template-context';
import { buildEmailHtml } from './email-html';
import { buildInvoiceHtml } from './invoice-html';
import { buildSignatureHtml } from './signature-html';

/** A long company name must leave room for the invoice number. */
const MAX_TITLE_BYTES = 70;
const LEGAL_FORM = /[\s,]+s\.?\s?(r\.?\s?l(\.?s)?|p\.?\s?a|n\.?\s?c|a\.?\s?s)\.?$/i;

export type RendererDependencies = ServiceContext & {
  documentService: DocumentService;
  invoiceService: InvoiceService;
};

/** Such as `2026-12-15 Tipografia Aurora 2026/418`. */
function buildPdfTitle({ date, title, subtitle }: DocumentSummary): string {
  const name = truncateToBytes(title, MAX_TITLE_BYTES).replace(LEGAL_FORM, '');
  return joinTexts([date, name.trim(), subtitle], ' ');
}

export function createPdfRenderer(dependencies: RendererDependencies) {
  const { database, documentService, invoiceService, platform } = dependencies;

  async function printHtml(title: string, pageHtml: string): Promise<ExportFile> {
    const bytes = await runStep('print-failed', platform.printer.renderPdf(pageHtml));
    return { fileName: `${title}.pdf`, mimeType: PDF_MIME_TYPE, bytes };
  }

  async function loadInvoiceHtml({ id }: StoredDocument) {
    const detail = await invoiceService.getInvoice(id);
    if (!detail) throw new Error(`documentId ${id} has no invoice`);
    const lines = await invoiceService.listLines(id);
    const signatureLayers = await documentService.getSignatureLayers(id);
    return buildInvoiceHtml(
      { detail, lines, signatureLayers },
      createTemplateContext(dependencies),
    );
  }

  async function loadEmailHtml({ id, fileName }: StoredDocument) {
    const message = await documentService.getEmail(id);
    if (!message) throw new Error(`documentId ${id} has no email message`);
    const attachmentNames = (await listContents(database, id)).map((item) => item.fileName);
    return buildEmailHtml(
      { fileName, message, attachmentNames },
      createTemplateContext(dependencies),
    );
  }

  return {
    printHtml,

    /** `document` is an invoice or an email. */
    async renderDocument(document: StoredDocument) {
      const loadHtml = document.format === 'email' ? loadEmailHtml : loadInvoiceHtml;
      return printHtml(buildPdfTitle(document), await loadHtml(document));
    },

    async renderSignatureReport(document: StoredDocument) {
      const context = createTemplateContext(dependencies);
      const signedFile = await requireDocument(database, document.envelopeId ?? document.id);
      const layers = await documentService.getSignatureLayers(document.id);
      return printHtml(
        `${context.t('signature.title')} ${signedFile.fileName}`,
        buildSignatureHtml(signedFile, layers, context),
      );
    },
  };
}
