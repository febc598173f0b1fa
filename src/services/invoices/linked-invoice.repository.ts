import type { SqlExecutor } from '@/database/database';

import { SUMMARY_COLUMNS, SUMMARY_JOINS } from '../documents/document.repository';
import type { DocumentSummary } from '../documents/document.types';

const SAME_SUPPLIER = `target.supplier_key = source.supplier_key
  AND coalesce(target.supplier_tax_code = source.supplier_tax_code, 1)`;

// Numbers restart every year, so a reference without a date means the latest earlier match.
const REFERENCED_ID = `(
  SELECT target.document_id FROM invoices AS target
  WHERE ${SAME_SUPPLIER} AND target.number = value ->> 'number'
    AND target.document_id <> source.document_id
    AND target.date BETWEEN coalesce(value ->> 'date', '') AND coalesce(value ->> 'date', source.date)
  ORDER BY target.date DESC, target.balance = 'debit' DESC LIMIT 1)`;

const INVOICE_REFERENCES = `
  CROSS JOIN invoice_contents ON invoice_id = source.document_id
  CROSS JOIN json_each(content, '$.references') ON value ->> 'type' = 'invoice'`;

/** Returns the stored invoices that this one refers to, and the credits that refer to it. */
export function listLinkedInvoices(executor: SqlExecutor, invoiceId: number) {
  return executor.getAll<DocumentSummary>(
    `SELECT ${SUMMARY_COLUMNS} FROM documents ${SUMMARY_JOINS}
     WHERE documents.id IN (
       SELECT ${REFERENCED_ID} FROM invoices AS source ${INVOICE_REFERENCES}
       WHERE source.document_id = ?
       UNION
       SELECT source.document_id FROM invoices AS opened
       CROSS JOIN invoices AS source ON source.supplier_key = opened.supplier_key
         AND source.date >= opened.date AND source.balance = 'credit'
       ${INVOICE_REFERENCES}
       WHERE opened.document_id = ? AND value ->> 'number' = opened.number
         AND ${REFERENCED_ID} = opened.document_id)
     ORDER BY documents.date, documents.id`,
    [invoiceId, invoiceId],
  );
}
