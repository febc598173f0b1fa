import { readEmbeddedAttachment } from '@/parsers/fatturapa/parse-invoices';

import { findDocument } from '../documents/document.repository';
import type { StoredDocument } from '../documents/document.types';
import { findChangedIbans, findInvalidIbans } from '../payments/iban-rules';
import {
  insertConfirmedIban,
  listConfirmedIbans,
  listEarlierIbans,
} from '../payments/iban.repository';
import { listPaymentRecords } from '../payments/payment.repository';
import { listSdiHistory } from '../sdi/sdi.repository';
import type { ServiceContext } from '../service-context';
import { listCopies } from './invoice-copy.repository';
import {
  findInvoice,
  listInvoiceLines,
  requireInvoice,
  type LineRange,
} from './invoice.repository';
import type { InvoiceContent, InvoiceDetail, InvoiceWarning } from './invoice.types';
import { listLinkedInvoices } from './linked-invoice.repository';
import { readStoredXml } from './read-stored-body';

export type InvoiceService = ReturnType<typeof createInvoiceService>;

export function createInvoiceService(context: ServiceContext) {
  const { database } = context;

  /** Computed on each read, so that the order of imports and deletions does not matter. */
  async function listIbanWarnings(document: StoredDocument, { payments, amounts }: InvoiceContent) {
    const isToPay = document.direction === 'received' && amounts.balance === 'debit';
    const earlierIbans = isToPay ? await listEarlierIbans(database, document.id) : [];
    const confirmedIbans = await listConfirmedIbans(database, document.id);
    return [...findInvalidIbans(payments), ...findChangedIbans(payments, earlierIbans)].filter(
      ({ iban }) => !confirmedIbans.includes(iban),
    );
  }

  return {
    async getInvoice(invoiceId: number): Promise<InvoiceDetail | null> {
      const document = await findDocument(database, invoiceId);
      const invoice = await findInvoice(database, invoiceId);
      const [paymentRecord] = await listPaymentRecords(database, [invoiceId]);
      if (!document || !invoice || !paymentRecord) return null;

      const { content, lineCount } = invoice;
      const copies = await listCopies(database, invoiceId);
      const ibanWarnings = await listIbanWarnings(document, content);
      const warnings = new Set<InvoiceWarning>();
      if (content.amounts.totalsMismatch) warnings.add('totals-differ');
      if (invoice.hasUnreadableCharacters) warnings.add('unreadable-characters');
      if (copies.some(({ isReviewed }) => !isReviewed)) warnings.add('conflicting-copy');
      ibanWarnings.forEach(({ type }) => warnings.add(type));

      const sdiHistory = await listSdiHistory(database, invoiceId);
      return {
        document,
        content,
        lineCount,
        paymentRecord,
        warnings: [...warnings],
        ibanWarnings,
        copies,
        sdiHistory,
      };
    },

    listLines: (invoiceId: number, range?: LineRange) =>
      listInvoiceLines(database, invoiceId, range),

    listLinkedInvoices: (invoiceId: number) => listLinkedInvoices(database, invoiceId),

    async readAttachment(invoiceId: number, attachmentIndex: number) {
      const { bodyIndex } = await requireInvoice(database, invoiceId);
      const xml = await readStoredXml(context, invoiceId);
      return readEmbeddedAttachment(xml, bodyIndex, attachmentIndex);
    },

    /** Stops the warnings about this IBAN on every invoice of the same supplier. */
    confirmIban: (invoiceId: number, iban: string) =>
      insertConfirmedIban(database, invoiceId, iban),
  };
}
