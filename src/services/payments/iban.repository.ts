import type { SqlExecutor } from '@/database/database';
import type { IsoDate } from '@/lib/dates';

export interface IbanUsage {
  iban: string;
  invoiceCount: number;
  lastUsedOn: IsoDate;
}

/** Returns the IBANs of the same supplier's earlier-dated invoices, most recently used first. */
export function listEarlierIbans(executor: SqlExecutor, invoiceId: number) {
  return executor.getAll<IbanUsage>(
    `SELECT payee_iban AS iban, count(DISTINCT invoice_id) AS invoiceCount,
       max(earlier.date) AS lastUsedOn
     FROM invoices AS invoice
     JOIN invoices AS earlier ON earlier.supplier_key = invoice.supplier_key
       AND earlier.date < invoice.date
       AND coalesce(earlier.supplier_tax_code = invoice.supplier_tax_code, 1)
     JOIN instalments ON invoice_id = earlier.document_id
     WHERE invoice.document_id = ? AND payee_iban IS NOT NULL
     GROUP BY payee_iban ORDER BY lastUsedOn DESC, invoiceCount DESC, payee_iban`,
    [invoiceId],
  );
}

/** Returns the IBANs that the user has confirmed for the invoice's supplier. */
export async function listConfirmedIbans(executor: SqlExecutor, invoiceId: number) {
  const rows = await executor.getAll<{ iban: string }>(
    'SELECT iban FROM invoices JOIN confirmed_ibans USING (supplier_key) WHERE document_id = ?',
    [invoiceId],
  );
  return rows.map(({ iban }) => iban);
}

export async function insertConfirmedIban(executor: SqlExecutor, invoiceId: number, iban: string) {
  await executor.run(
    `INSERT OR IGNORE INTO confirmed_ibans (supplier_key, iban)
     SELECT supplier_key, ? FROM invoices WHERE document_id = ?`,
    [iban, invoiceId],
  );
}
