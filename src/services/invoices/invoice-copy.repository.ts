import type { SqlExecutor } from '@/database/database';

import type { InvoiceCopy } from './invoice.types';

type CopyRow = Omit<InvoiceCopy, 'isReviewed'> & { isReviewed: number };

const SELECT_COPIES = `
  SELECT document_id AS documentId, invoice_id AS invoiceId, body_index AS bodyIndex,
    is_reviewed AS isReviewed
  FROM invoice_copies`;

const toCopy = (row: CopyRow): InvoiceCopy => ({ ...row, isReviewed: row.isReviewed === 1 });

export async function saveCopy(executor: SqlExecutor, copy: InvoiceCopy): Promise<void> {
  await executor.run(
    `INSERT OR REPLACE INTO invoice_copies (document_id, invoice_id, body_index, is_reviewed)
     VALUES (?, ?, ?, ?)`,
    [copy.documentId, copy.invoiceId, copy.bodyIndex, Number(copy.isReviewed)],
  );
}

export async function markCopyReviewed(executor: SqlExecutor, documentId: number): Promise<void> {
  await executor.run('UPDATE invoice_copies SET is_reviewed = 1 WHERE document_id = ?', [
    documentId,
  ]);
}

export async function listCopies(executor: SqlExecutor, invoiceId: number) {
  const rows = await executor.getAll<CopyRow>(
    `${SELECT_COPIES} WHERE invoice_id = ? ORDER BY document_id`,
    [invoiceId],
  );
  return rows.map(toCopy);
}

export async function findCopy(executor: SqlExecutor, documentId: number) {
  const row = await executor.getFirst<CopyRow>(`${SELECT_COPIES} WHERE document_id = ?`, [
    documentId,
  ]);
  return row && toCopy(row);
}

export async function findCopyByOriginal(
  executor: SqlExecutor,
  originalId: number | null,
  bodyIndex: number,
) {
  const row = await executor.getFirst<CopyRow>(
    `${SELECT_COPIES} JOIN documents ON id = document_id WHERE original_id = ? AND body_index = ?`,
    [originalId, bodyIndex],
  );
  return row && toCopy(row);
}
