import type { ProgressOptions } from '@/lib/progress';

import { listDocuments, requireDocument } from '../documents/document.repository';
import type { StoredDocument } from '../documents/document.types';
import { getMimeTypeOfName, PDF_MIME_TYPE } from '../import/mime-types';
import type { EntitlementService } from '../pro/entitlement.service';
import { hasPdfCopy } from './export-rules';
import { createFileExporter } from './file-exporter';
import { createPdfRenderer, type RendererDependencies } from './pdf/pdf-renderer';
import { createTemplateContext } from './template-context';

export type ExportService = ReturnType<typeof createExportService>;

type Dependencies = RendererDependencies & { entitlementService: EntitlementService };

export function createExportService(dependencies: Dependencies) {
  const { database, documentService, entitlementService, invoiceService, platform } = dependencies;
  const fileExporter = createFileExporter(platform);
  const renderer = createPdfRenderer(dependencies);

  async function renderPdfCopy(documentId: number) {
    return renderer.renderDocument(await requireDocument(database, documentId));
  }

  function readPdf(document: StoredDocument) {
    return hasPdfCopy(document)
      ? renderer.renderDocument(document)
      : documentService.readOriginal(document.id);
  }

  /** The share sheet takes one file, so several PDFs go into a ZIP. */
  async function shareAsOneFile(documents: StoredDocument[], options: ProgressOptions) {
    const { signal, onProgress } = options;
    const [firstDocument] = documents;
    if (!firstDocument) return false;
    if (documents.length === 1) {
      const file = await readPdf(firstDocument);
      return !signal?.aborted && fileExporter.shareFile(file);
    }
    const { t, today } = createTemplateContext(dependencies);
    return fileExporter.shareZip(
      `${t('exports.bulkFileName', { date: today })}.zip`,
      async (zip) => {
        for (const [index, document] of documents.entries()) {
          if (signal?.aborted) return false;
          const { fileName, bytes } = await readPdf(document);
          await zip.addEntry([fileName], bytes);
          onProgress?.({ completedCount: index + 1, totalCount: documents.length });
        }
        return !signal?.aborted;
      },
    );
  }

  return {
    printHtml: renderer.printHtml,
    shareZip: fileExporter.shareZip,
    removeExpiredFiles: fileExporter.removeExpiredFiles,

    /** Opens the system print preview on the PDF copy of an invoice or an email. */
    previewPdf: async (documentId: number) =>
      fileExporter.previewPdf(await renderPdfCopy(documentId)),

    sharePdf: async (documentId: number) => fileExporter.shareFile(await renderPdfCopy(documentId)),

    async shareSignatureReport(documentId: number) {
      const document = await requireDocument(database, documentId);
      return fileExporter.shareFile(await renderer.renderSignatureReport(document));
    },

    /** Shares the file byte for byte. The P7M of a signed document is its `envelopeId`. */
    shareOriginal: async (documentId: number) =>
      fileExporter.shareFile(await documentService.readOriginal(documentId)),

    /**
     * Opens a stored document, or one of an invoice's embedded attachments, in the system viewer.
     * Resolves false when no installed app opens it.
     */
    async viewFile(documentId: number, attachmentIndex?: number) {
      if (attachmentIndex === undefined) {
        return fileExporter.viewFile(await documentService.readOriginal(documentId));
      }
      const attachment = await invoiceService.readAttachment(documentId, attachmentIndex);
      return fileExporter.viewFile({
        ...attachment,
        mimeType: getMimeTypeOfName(attachment.fileName),
      });
    },

    /**
     * Shares the PDF copies of invoices and emails, and stored PDFs as they are. Other documents
     * are skipped. `sharedCount` is 0 after a cancellation.
     */
    async sharePdfs(documentIds: readonly number[], options: ProgressOptions = {}) {
      await entitlementService.requirePro();
      const documents = (await listDocuments(database, documentIds)).filter(
        (document) => hasPdfCopy(document) || document.mimeType === PDF_MIME_TYPE,
      );
      options.onProgress?.({ completedCount: 0, totalCount: documents.length });
      const isShared = await shareAsOneFile(documents, options);
      return {
        sharedCount: isShared ? documents.length : 0,
        skippedCount: documentIds.length - documents.length,
      };
    },
  };
}
