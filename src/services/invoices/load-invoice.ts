import type { InvoiceService } from './invoice.service';

/** Further lines have a screen of their own, so totals and payment are always a short scroll away. */
const FIRST_LINES = { startIndex: 0, lineCount: 10 };

export type LoadedInvoice = NonNullable<Awaited<ReturnType<typeof loadInvoice>>>;

/** Reads what Invoice Detail shows, in a time that does not depend on the line count. */
export async function loadInvoice(invoiceService: InvoiceService, invoiceId: number) {
  const [detail, firstLines, linkedInvoices] = await Promise.all([
    invoiceService.getInvoice(invoiceId),
    invoiceService.listLines(invoiceId, FIRST_LINES),
    invoiceService.listLinkedInvoices(invoiceId),
  ]);
  return detail && { ...detail, firstLines, linkedInvoices };
}
