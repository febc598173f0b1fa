import type { SqlExecutor } from '@/database/database';
import { insertRow, selectIds } from '@/database/sql';
import type { InvoiceLine, ParsedInvoice } from '@/parsers/fatturapa/fatturapa.types';

import { getPartyKey, matchTaxCode } from '../contacts/party-key';
import { toSignedCents } from '../payments/payment-rules';
import type { InvoiceBody, InvoiceContent } from './invoice.types';

export async function insertInvoice(
  executor: SqlExecutor,
  invoiceId: number,
  { invoice, bodyIndex, hasUnreadableCharacters }: InvoiceBody,
  paidCents: number,
): Promise<void> {
  const { lines, ...content } = invoice;
  const { amounts, supplier } = invoice;
  await insertRow(executor, 'invoices', {
    document_id: invoiceId,
    body_index: bodyIndex,
    document_type: invoice.documentType,
    number: invoice.number,
    date: invoice.date,
    balance: amounts.balance,
    supplier_key: getPartyKey(supplier),
    supplier_tax_code: supplier.taxCode,
    supplier_vat_id: supplier.vatId,
    customer_vat_id: invoice.customer.vatId,
    taxable_cents: toSignedCents(amounts, amounts.taxableCents),
    vat_cents: toSignedCents(amounts, amounts.vatCents),
    withholding_cents: toSignedCents(amounts, amounts.withholdingCents),
    payable_cents: amounts.payableCents,
    paid_cents: paidCents,
    line_count: lines.length,
    has_unreadable_characters: Number(hasUnreadableCharacters),
  });
  await insertRow(executor, 'invoice_contents', {
    invoice_id: invoiceId,
    content: JSON.stringify(content),
  });
  await executor.run(
    'INSERT INTO invoice_lines (invoice_id, line_index, content) SELECT ?, key, value FROM json_each(?)',
    [invoiceId, JSON.stringify(lines)],
  );
}

/** Deletes the invoice's content, lines and instalments, and leaves its document. */
export async function deleteInvoice(executor: SqlExecutor, invoiceId: number): Promise<void> {
  await executor.run('DELETE FROM invoices WHERE document_id = ?', [invoiceId]);
}

/** A credit note or a self-invoice may repeat the number and date of an invoice. */
export function findInvoiceByIdentity(executor: SqlExecutor, invoice: ParsedInvoice) {
  const { supplier, date, number, amounts } = invoice;
  return executor.getFirst<{ invoiceId: number; originalId: number; bodyIndex: number }>(
    `SELECT document_id AS invoiceId, original_id AS originalId, body_index AS bodyIndex
     FROM invoices JOIN documents ON id = document_id
     WHERE supplier_key = ? AND invoices.date = ? AND number = ? AND balance = ?
       AND ${matchTaxCode('supplier_tax_code')}
     ORDER BY supplier_tax_code IS NULL, document_id LIMIT 1`,
    [getPartyKey(supplier), date, number, amounts.balance, supplier.taxCode],
  );
}

export async function findInvoice(executor: SqlExecutor, invoiceId: number) {
  const row = await executor.getFirst<{
    content: string;
    bodyIndex: number;
    lineCount: number;
    hasUnreadableCharacters: number;
  }>(
    `SELECT content, body_index AS bodyIndex, line_count AS lineCount,
       has_unreadable_characters AS hasUnreadableCharacters
     FROM invoices JOIN invoice_contents ON invoice_id = document_id WHERE document_id = ?`,
    [invoiceId],
  );
  return (
    row && {
      ...row,
      content: JSON.parse(row.content) as InvoiceContent,
      hasUnreadableCharacters: row.hasUnreadableCharacters === 1,
    }
  );
}

export async function requireInvoice(executor: SqlExecutor, invoiceId: number) {
  const invoice = await findInvoice(executor, invoiceId);
  if (!invoice) throw new Error(`invoiceId ${invoiceId} does not exist`);
  return invoice;
}

export interface LineRange {
  startIndex: number;
  lineCount: number;
}

/** Returns every line when `range` is omitted. */
export async function listInvoiceLines(
  executor: SqlExecutor,
  invoiceId: number,
  range?: LineRange,
) {
  const rows = await executor.getAll<{ content: string }>(
    `SELECT content FROM invoice_lines WHERE invoice_id = ? AND line_index >= ?
     ORDER BY line_index LIMIT ?`,
    [invoiceId, range?.startIndex ?? 0, range?.lineCount ?? -1],
  );
  return rows.map(({ content }) => JSON.parse(content) as InvoiceLine);
}

/** Returns the invoices whose stored direction differs from the one that `ownVatId` gives. */
export function listInvoiceIdsChangingDirection(executor: SqlExecutor, ownVatId: string | null) {
  return selectIds(
    executor,
    `SELECT id FROM invoices JOIN documents ON id = document_id
     WHERE coalesce(supplier_vat_id = ?, 0) <> (direction = 'issued')`,
    [ownVatId],
  );
}
