import type { SqlExecutor } from '@/database/database';

import { deleteUnusedContacts } from '../contacts/counterparty.repository';
import {
  requireDocument,
  swapLinks,
  updateListing,
  updateSource,
} from '../documents/document.repository';
import { ownVatIdSetting } from '../own-id/own-id.repository';
import { listPaymentRecords } from '../payments/payment.repository';
import type { ServiceContext } from '../service-context';
import { listOwnSignatureLayers, saveSignatureLayers } from '../signatures/signature.repository';
import { findCopy, markCopyReviewed, saveCopy } from './invoice-copy.repository';
import { requireInvoice } from './invoice.repository';
import { readStoredBody } from './read-stored-body';
import { replaceInvoice } from './store-invoice';

/** Exchanges the files of two documents, with their containers and signatures. */
async function swapSources(transaction: SqlExecutor, invoiceId: number, copyId: number) {
  const invoice = await requireDocument(transaction, invoiceId);
  const copy = await requireDocument(transaction, copyId);
  const invoiceLayers = await listOwnSignatureLayers(transaction, invoiceId);
  const copyLayers = await listOwnSignatureLayers(transaction, copyId);
  await updateSource(transaction, invoiceId, copy);
  await updateSource(transaction, copyId, invoice);
  await swapLinks(transaction, invoiceId, copyId);
  await updateListing(transaction, copyId, {
    title: invoice.fileName,
    subtitle: invoice.subtitle,
    date: invoice.date,
  });
  await saveSignatureLayers(transaction, invoiceId, copyLayers);
  await saveSignatureLayers(transaction, copyId, invoiceLayers);
  return { invoiceFileName: copy.fileName };
}

export type InvoiceVersions = NonNullable<Awaited<ReturnType<InvoiceCopyService['getVersions']>>>;

export type InvoiceCopyService = ReturnType<typeof createInvoiceCopyService>;

/** Lets the user choose between an invoice and a conflicting copy. Both files are always kept. */
export function createInvoiceCopyService(context: ServiceContext) {
  const { database, originalService } = context;

  async function getVersions(copyId: number) {
    const copy = await findCopy(database, copyId);
    if (!copy) return null;
    const { bodyIndex } = await requireInvoice(database, copy.invoiceId);
    return {
      copy,
      currentDocument: await requireDocument(database, copy.invoiceId),
      copyDocument: await requireDocument(database, copyId),
      currentBody: await readStoredBody(context, copy.invoiceId, bodyIndex),
      copyBody: await readStoredBody(context, copyId, copy.bodyIndex),
    };
  }

  return {
    getVersions,

    keepCurrentVersion: (copyId: number) => markCopyReviewed(database, copyId),

    /** The copy becomes the invoice, and the invoice's previous file becomes the copy. */
    adoptCopy: (copyId: number) =>
      originalService.runExclusive(async () => {
        const versions = await getVersions(copyId);
        if (!versions) throw new Error(`copyId ${copyId} does not exist`);
        const { copy, currentBody, copyBody } = versions;

        await database.runTransaction(async (transaction) => {
          const [paymentRecord] = await listPaymentRecords(transaction, [copy.invoiceId]);
          if (!paymentRecord) throw new Error(`invoiceId ${copy.invoiceId} does not exist`);
          const { invoiceFileName } = await swapSources(transaction, copy.invoiceId, copyId);
          await saveCopy(transaction, {
            ...copy,
            bodyIndex: currentBody.bodyIndex,
            isReviewed: true,
          });
          await replaceInvoice(transaction, paymentRecord, copyBody, {
            fileName: invoiceFileName,
            ownVatId: await ownVatIdSetting.read(transaction),
          });
          await deleteUnusedContacts(transaction, [versions.currentDocument.counterpartyId]);
        });
      }),
  };
}
