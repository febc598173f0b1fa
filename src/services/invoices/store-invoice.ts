import type { SqlExecutor } from '@/database/database';
import type { ParsedInvoice } from '@/parsers/fatturapa/fatturapa.types';

import { findOrCreateContact } from '../contacts/counterparty.repository';
import { insertDocument, updateListing } from '../documents/document.repository';
import type { DocumentSource, InvoiceListing } from '../documents/document.types';
import { ownVatIdSetting } from '../own-id/own-id.repository';
import { getPayeeIban } from '../payments/iban-rules';
import {
  createPaymentRecord,
  summarizePaymentRecord,
  withPaidAmount,
} from '../payments/payment-rules';
import { deleteObsoleteDeadlines, insertInstalments } from '../payments/payment.repository';
import type { InvoicePaymentRecord, PaymentRecord } from '../payments/payment.types';
import { indexDocument } from '../search/search-index.repository';
import { listInvoiceTexts } from '../search/searchable-text';
import { deleteInvoice, insertInvoice } from './invoice.repository';
import type { InvoiceBody } from './invoice.types';

function resolveCounterparty({ supplier, customer }: ParsedInvoice, ownVatId: string | null) {
  return ownVatId !== null && supplier.vatId === ownVatId
    ? ({ direction: 'issued', party: customer } as const)
    : ({ direction: 'received', party: supplier } as const);
}

async function buildListing(
  transaction: SqlExecutor,
  invoice: ParsedInvoice,
  paymentRecord: PaymentRecord,
  ownVatId: string | null,
): Promise<InvoiceListing> {
  const { direction, party } = resolveCounterparty(invoice, ownVatId);
  return {
    title: party.name || (party.vatId ?? party.taxCode ?? invoice.number),
    subtitle: invoice.number,
    date: invoice.date,
    direction,
    counterpartyId: await findOrCreateContact(transaction, party),
    currency: invoice.currency,
    totalCents: paymentRecord.totalCents,
    ...summarizePaymentRecord(paymentRecord),
  };
}

async function insertInvoiceRows(
  transaction: SqlExecutor,
  body: InvoiceBody,
  paymentRecord: InvoicePaymentRecord,
) {
  await insertInvoice(transaction, paymentRecord.invoiceId, body, paymentRecord.paidCents);
  await insertInstalments(transaction, paymentRecord, body.invoice.payments.map(getPayeeIban));
}

interface InvoiceContext {
  fileName: string;
  ownVatId: string | null;
}

function indexInvoice(
  transaction: SqlExecutor,
  invoiceId: number,
  invoice: ParsedInvoice,
  { fileName, ownVatId }: InvoiceContext,
) {
  const { party } = resolveCounterparty(invoice, ownVatId);
  return indexDocument(transaction, invoiceId, listInvoiceTexts(invoice, party, fileName));
}

/** Stores a new invoice with its contact, deadlines and search entry, and returns its id. */
export async function storeInvoice(
  transaction: SqlExecutor,
  body: InvoiceBody,
  source: DocumentSource,
): Promise<number> {
  const ownVatId = await ownVatIdSetting.read(transaction);
  const paymentRecord = createPaymentRecord(body.invoice);
  const listing = await buildListing(transaction, body.invoice, paymentRecord, ownVatId);
  const invoiceId = await insertDocument(transaction, {
    ...source,
    ...listing,
    format: 'invoice',
    isListed: true,
  });
  await insertInvoiceRows(transaction, body, { ...paymentRecord, invoiceId });
  await indexInvoice(transaction, invoiceId, body.invoice, { fileName: source.fileName, ownVatId });
  return invoiceId;
}

/** Recomputes the direction, counterparty, list columns and search entry of a stored invoice. */
export async function relistInvoice(
  transaction: SqlExecutor,
  invoice: ParsedInvoice,
  paymentRecord: InvoicePaymentRecord,
  context: InvoiceContext,
): Promise<void> {
  const listing = await buildListing(transaction, invoice, paymentRecord, context.ownVatId);
  await updateListing(transaction, paymentRecord.invoiceId, listing);
  await indexInvoice(transaction, paymentRecord.invoiceId, invoice, context);
}

/** Replaces the content of a stored invoice and keeps its id, tags and paid amount. */
export async function replaceInvoice(
  transaction: SqlExecutor,
  { invoiceId, paidCents }: InvoicePaymentRecord,
  body: InvoiceBody,
  context: InvoiceContext,
): Promise<void> {
  const paymentRecord = withPaidAmount(
    { ...createPaymentRecord(body.invoice), invoiceId },
    paidCents,
  );
  await deleteInvoice(transaction, invoiceId);
  await deleteObsoleteDeadlines(transaction, paymentRecord);
  await insertInvoiceRows(transaction, body, paymentRecord);
  await relistInvoice(transaction, body.invoice, paymentRecord, context);
}
