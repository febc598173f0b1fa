import { isPresent } from '@/lib/arrays';
import { toDecimalString } from '@/lib/money';
import type { Party } from '@/parsers/fatturapa/fatturapa.types';
import type { Services } from '@/services/create-services';
import type { StoredDocument } from '@/services/documents/document.types';
import { flattenResult } from '@/services/import/import-results';
import type { ImportResult } from '@/services/import/import.types';

const describeParty = ({ name, vatId, taxCode }: Party) => ({ name, vatId, taxCode });

async function describeInvoice({ invoiceService }: Services, { id }: StoredDocument) {
  const invoice = await invoiceService.getInvoice(id);
  if (!invoice) return null;
  const { content, document, paymentRecord } = invoice;
  const lines = await invoiceService.listLines(id);
  return {
    documentType: content.documentType,
    number: content.number,
    date: content.date,
    currency: content.currency,
    direction: document.direction,
    supplier: describeParty(content.supplier),
    customer: describeParty(content.customer),
    taxable: toDecimalString(content.amounts.taxableCents),
    vat: toDecimalString(content.amounts.vatCents),
    total: toDecimalString(content.amounts.totalCents),
    payable: toDecimalString(paymentRecord.payableCents),
    lineCount: invoice.lineCount,
    descriptions: lines.map(({ description }) => description),
    attachmentCount: content.attachments.length,
    payments: content.payments.map(({ method, dueDate, amountCents, iban }) => ({
      method,
      dueDate,
      amount: toDecimalString(amountCents),
      iban,
    })),
    deadlines: paymentRecord.instalments.map(({ dueDate }) => dueDate).filter(isPresent),
    warnings: invoice.warnings,
    signatureStatus: document.signatureStatus,
  };
}

async function describeEmail({ documentService }: Services, { id }: StoredDocument) {
  const email = await documentService.getEmail(id);
  return email && { subject: email.subject, from: email.fromAddress, bodyText: email.bodyText };
}

async function describeSigners({ documentService }: Services, { id, format }: StoredDocument) {
  const layers = format === 'envelope' ? await documentService.getSignatureLayers(id) : [];
  return layers
    .flatMap(({ signers }) => signers)
    .map(({ certificate, status }) => ({
      signerName: certificate?.commonName ?? null,
      signerTaxCode: certificate?.taxCode ?? null,
      status,
    }));
}

/** Reads back what one file newly stored, through the services that the screens use. */
export async function describeImport(services: Services, result: ImportResult) {
  const documentIds = flattenResult(result).flatMap(({ storedDocumentIds }) => storedDocumentIds);
  const storedDocuments = await Promise.all(documentIds.map(services.documentService.getDocument));
  const documents = storedDocuments.filter(isPresent);
  const describeEach = <Item>(
    describe: (services: Services, document: StoredDocument) => Promise<Item>,
  ) => Promise.all(documents.map((document) => describe(services, document)));

  return {
    result: result.status,
    reason: result.reason,
    documents: documents.map(({ kind, fileName }) => ({ kind, fileName })),
    emails: (await describeEach(describeEmail)).filter(isPresent),
    signatures: (await describeEach(describeSigners)).flat(),
    invoices: (await describeEach(describeInvoice)).filter(isPresent),
  };
}

export async function describeSearch({ searchService, documentService }: Services, text: string) {
  const documentIds = await searchService.listDocumentIds({ text, filters: {} });
  const documents = await Promise.all(documentIds.map(documentService.getDocument));
  const invoices = documents.filter(isPresent).filter(({ kind }) => kind === 'invoice');
  return { search: text, numbers: invoices.map(({ subtitle }) => subtitle).sort() };
}
