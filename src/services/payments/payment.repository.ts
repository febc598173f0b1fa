import type { SqlExecutor } from '@/database/database';
import { JSON_LIST } from '@/database/sql';

import { isInstalmentPaid, summarizePaymentRecord } from './payment-rules';
import type { Instalment, InvoicePaymentRecord } from './payment.types';

/** Ids that are not invoices are skipped. */
export async function listPaymentRecords(
  executor: SqlExecutor,
  invoiceIds: readonly number[],
): Promise<InvoicePaymentRecord[]> {
  const rows = await executor.getAll<
    Omit<InvoicePaymentRecord, 'instalments'> & { instalments: string }
  >(
    `SELECT document_id AS invoiceId, balance, total_cents AS totalCents,
       payable_cents AS payableCents, paid_cents AS paidCents,
       (SELECT json_group_array(json_object(
           'index', instalment_index, 'amountCents', instalments.amount_cents,
           'paidCents', instalments.paid_cents, 'dueDate', deadlines.date))
        FROM instalments LEFT JOIN deadlines USING (invoice_id, instalment_index)
        WHERE invoice_id = document_id) AS instalments
     FROM invoices JOIN documents ON id = document_id WHERE document_id IN ${JSON_LIST}`,
    [JSON.stringify(invoiceIds)],
  );
  return rows.map((row) => ({ ...row, instalments: JSON.parse(row.instalments) as Instalment[] }));
}

/** Writes the records and everything that follows from them, in four statements for any count. */
export async function savePaymentRecords(
  executor: SqlExecutor,
  records: readonly InvoicePaymentRecord[],
) {
  const invoicesJson = JSON.stringify(
    records.map((record) => ({
      invoiceId: record.invoiceId,
      paidCents: record.paidCents,
      ...summarizePaymentRecord(record),
    })),
  );
  const instalmentsJson = JSON.stringify(
    records.flatMap((record) =>
      record.instalments.map((instalment) => ({
        invoiceId: record.invoiceId,
        index: instalment.index,
        paidCents: instalment.paidCents,
        isDone: isInstalmentPaid(record, instalment),
      })),
    ),
  );
  const matchesInstalment =
    "invoice_id = value ->> 'invoiceId' AND instalment_index = value ->> 'index'";

  await executor.run(
    `UPDATE invoices SET paid_cents = value ->> 'paidCents'
     FROM json_each(?) WHERE document_id = value ->> 'invoiceId'`,
    [invoicesJson],
  );
  await executor.run(
    `UPDATE documents SET payment_status = value ->> 'paymentStatus',
       open_cents = value ->> 'openCents', due_date = value ->> 'dueDate'
     FROM json_each(?) WHERE documents.id = value ->> 'invoiceId'`,
    [invoicesJson],
  );
  await executor.run(
    `UPDATE instalments SET paid_cents = value ->> 'paidCents'
     FROM json_each(?) WHERE ${matchesInstalment}`,
    [instalmentsJson],
  );
  await executor.run(
    `UPDATE deadlines SET is_done = value ->> 'isDone' FROM json_each(?) WHERE ${matchesInstalment}`,
    [instalmentsJson],
  );
}

/** Applies `change` to each invoice's record and returns the records as they were before. */
export async function changePaymentRecords(
  transaction: SqlExecutor,
  invoiceIds: readonly number[],
  change: (record: InvoicePaymentRecord) => InvoicePaymentRecord,
): Promise<InvoicePaymentRecord[]> {
  const records = await listPaymentRecords(transaction, invoiceIds);
  await savePaymentRecords(transaction, records.map(change));
  return records;
}

/** Inserts the instalments of a new record. `payeeIbans` has one entry for each payment term. */
export async function insertInstalments(
  executor: SqlExecutor,
  record: InvoicePaymentRecord,
  payeeIbans: readonly (string | null)[],
): Promise<void> {
  if (record.instalments.length === 0) return;
  const instalmentsJson = JSON.stringify(
    record.instalments.map((instalment) => ({
      ...instalment,
      payeeIban: payeeIbans[instalment.index],
      isDone: isInstalmentPaid(record, instalment),
    })),
  );
  await executor.run(
    `INSERT INTO instalments (invoice_id, instalment_index, amount_cents, paid_cents, payee_iban)
     SELECT ?, value ->> 'index', value ->> 'amountCents', value ->> 'paidCents', value ->> 'payeeIban'
     FROM json_each(?)`,
    [record.invoiceId, instalmentsJson],
  );
  // When another version replaces the invoice, its deadlines keep their titles and reminders.
  await executor.run(
    `INSERT INTO deadlines (invoice_id, instalment_index, date, amount_cents, is_done)
     SELECT ?, value ->> 'index', value ->> 'dueDate', value ->> 'amountCents', value ->> 'isDone'
     FROM json_each(?) WHERE value ->> 'dueDate' IS NOT NULL
     ON CONFLICT (invoice_id, instalment_index) DO UPDATE
     SET date = excluded.date, amount_cents = excluded.amount_cents, is_done = excluded.is_done`,
    [record.invoiceId, instalmentsJson],
  );
}

/** Deletes the invoice's deadlines that no dated instalment of `record` accounts for. */
export async function deleteObsoleteDeadlines(executor: SqlExecutor, record: InvoicePaymentRecord) {
  const dated = record.instalments.filter(({ dueDate }) => dueDate !== null);
  await executor.run(
    `DELETE FROM deadlines WHERE invoice_id = ? AND instalment_index NOT IN ${JSON_LIST}`,
    [record.invoiceId, JSON.stringify(dated.map(({ index }) => index))],
  );
}
