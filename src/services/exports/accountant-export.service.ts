import { formatPeriod, getPeriodRange, type Period } from '@/lib/periods';
import type { ProgressOptions } from '@/lib/progress';
import { createTimeSlicer } from '@/lib/scheduling';

import { requireDocument } from '../documents/document.repository';
import { requireInvoice } from '../invoices/invoice.repository';
import { findActiveRejection } from '../invoices/sdi-rejection';
import { ownVatIdSetting } from '../own-id/own-id.repository';
import type { EntitlementService } from '../pro/entitlement.service';
import { listSdiHistory } from '../sdi/sdi.repository';
import type { ServiceContext } from '../service-context';
import { listGroupTotals, listInvoicesInRange } from './accountant/accountant.repository';
import type { InvoiceGroup } from './accountant/accountant.types';
import { createInvoiceTable } from './accountant/invoice-table';
import { createVatTotals } from './accountant/vat-totals';
import type { ExportService } from './export.service';
import type { TemplateContext } from './export.types';
import { buildSummaryHtml } from './pdf/summary-html';
import { createTemplateContext } from './template-context';
import type { ZipWriter } from './zip-writer';

type Dependencies = ServiceContext & {
  entitlementService: EntitlementService;
  exportService: ExportService;
};

export function createAccountantExportService(dependencies: Dependencies) {
  const { database, entitlementService, exportService, originalService } = dependencies;

  /** Returns a function that writes a document's file once, however many invoices it holds. */
  function createOriginalWriter(zip: ZipWriter, { t }: TemplateContext) {
    const pathByOriginalId = new Map<number, string>();
    return async (documentId: number, group: InvoiceGroup) => {
      const { originalId, fileName, storageName } = await requireDocument(database, documentId);
      const path =
        pathByOriginalId.get(originalId) ??
        (await zip.addEntry(
          [t(`exports.accountant.groups.${group}`), fileName],
          await originalService.readOriginal(storageName),
        ));
      pathByOriginalId.set(originalId, path);
      return path;
    };
  }

  /** Resolves false when the period is empty or the export is cancelled. */
  async function writeEntries(
    zip: ZipWriter,
    period: Period,
    context: TemplateContext,
    { signal, onProgress }: ProgressOptions,
  ) {
    const { t, formatters } = context;
    const range = getPeriodRange(period);
    // One turn in the queue, so that a mail import cannot make the list and the totals disagree.
    const { invoices, groupTotals, ownVatId } = await database.runExclusive(async (connection) => ({
      invoices: await listInvoicesInRange(connection, range),
      groupTotals: await listGroupTotals(connection, range),
      ownVatId: await ownVatIdSetting.read(connection),
    }));
    if (invoices.length === 0) return false;

    const writeOriginal = createOriginalWriter(zip, context);
    const table = createInvoiceTable(t);
    const vatTotals = createVatTotals();
    const yieldWhenDue = createTimeSlicer();
    let rejectedCount = 0;
    for (const [index, { invoiceId, fileDocumentId, group }] of invoices.entries()) {
      if (signal?.aborted) return false;
      const invoice = {
        group,
        document: await requireDocument(database, invoiceId),
        content: (await requireInvoice(database, invoiceId)).content,
        originalPath: await writeOriginal(fileDocumentId, group),
        isRejected: Boolean(findActiveRejection(await listSdiHistory(database, invoiceId))),
      };
      table.addInvoice(invoice);
      vatTotals.addInvoice(invoice);
      if (invoice.isRejected) rejectedCount += 1;
      onProgress?.({ completedCount: index + 1, totalCount: invoices.length });
      await yieldWhenDue();
    }

    const periodName = formatPeriod(period, t, formatters);
    const summary = await exportService.printHtml(
      t('exports.accountant.summaryFileName', { period: periodName }),
      buildSummaryHtml(
        { period, ownVatId, groupTotals, vatTotals: vatTotals.listTotals(), rejectedCount },
        context,
      ),
    );
    await zip.addEntry([summary.fileName], summary.bytes);
    const tableName = t('exports.accountant.fileName', { period: periodName });
    await zip.addEntry([`${tableName}.csv`], table.getBytes());
    return !signal?.aborted;
  }

  return {
    /** What the period holds, by group and currency. Not PRO, since it only reads. */
    listPeriodTotals: (period: Period) => listGroupTotals(database, getPeriodRange(period)),

    /** Shares one ZIP of the period's originals, a summary and a CSV. Resolves whether it did. */
    async sharePeriod(period: Period, options: ProgressOptions = {}): Promise<boolean> {
      await entitlementService.requirePro();
      const context = createTemplateContext(dependencies);
      const { t, formatters } = context;
      const name = t('exports.accountant.fileName', {
        period: formatPeriod(period, t, formatters),
      });
      return exportService.shareZip(`${name}.zip`, (zip) =>
        writeEntries(zip, period, context, options),
      );
    },
  };
}
