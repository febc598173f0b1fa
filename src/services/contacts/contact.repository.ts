import type { SqlExecutor } from '@/database/database';
import { insertRow, JSON_LIST, updateRow } from '@/database/sql';
import { normalizeText } from '@/lib/normalize-text';

import type {
  Contact,
  ContactBalance,
  ContactCursor,
  ContactInput,
  KnownIban,
} from './contact.types';
import { getPartyKey, matchTaxCode } from './party-key';

const CONTACT_COLUMNS = `
  id, name, vat_id AS vatId, tax_code AS taxCode, address, email, phone,
  device_contact_id AS deviceContactId`;

/** Takes one parameter: a JSON array of normalised words, all of which must match. */
export const CONTACT_MATCHES_WORDS = `NOT EXISTS (
  SELECT 1 FROM json_each(?) WHERE NOT instr(
    lower(replace(
      concat_ws(' ', sort_name, vat_id, tax_code, email, replace(phone, ' ', '')), '.', '')),
    value))`;

function toTypedColumns({ name, address, email, phone }: ContactInput) {
  return { name, sort_name: normalizeText(name), address, email, phone };
}

function toIdentityColumns(input: ContactInput) {
  return { party_key: getPartyKey(input), vat_id: input.vatId, tax_code: input.taxCode };
}

export function insertContact(executor: SqlExecutor, input: ContactInput, isManual: boolean) {
  return insertRow(executor, 'contacts', {
    ...toIdentityColumns(input),
    ...toTypedColumns(input),
    is_manual: Number(isManual),
  });
}

export function updateContact(
  executor: SqlExecutor,
  contactId: number,
  input: ContactInput,
  keepsIdentity: boolean,
) {
  return updateRow(executor, 'contacts', contactId, {
    ...(keepsIdentity ? {} : toIdentityColumns(input)),
    ...toTypedColumns(input),
    is_manual: 1,
  });
}

export function updateDeviceContactId(
  executor: SqlExecutor,
  contactId: number,
  deviceContactId: string,
) {
  return updateRow(executor, 'contacts', contactId, { device_contact_id: deviceContactId });
}

export async function deleteContactRow(executor: SqlExecutor, contactId: number): Promise<void> {
  await executor.run('DELETE FROM contacts WHERE id = ?', [contactId]);
}

export function findContact(executor: SqlExecutor, contactId: number) {
  return executor.getFirst<Contact>(`SELECT ${CONTACT_COLUMNS} FROM contacts WHERE id = ?`, [
    contactId,
  ]);
}

/** Prefers the contact that states the party's tax code. */
export function findContactOfParty(
  executor: SqlExecutor,
  party: Pick<ContactInput, 'name' | 'vatId' | 'taxCode'>,
) {
  return executor.getFirst<Contact>(
    `SELECT ${CONTACT_COLUMNS} FROM contacts
     WHERE party_key = ? AND ${matchTaxCode('tax_code')} ORDER BY tax_code IS NULL, id LIMIT 1`,
    [getPartyKey(party), party.taxCode],
  );
}

export function listContactsAfter(
  executor: SqlExecutor,
  words: readonly string[],
  cursor: ContactCursor | null,
  limit: number,
) {
  return executor.getAll<Contact & ContactCursor>(
    `SELECT ${CONTACT_COLUMNS}, sort_name AS sortName FROM contacts
     WHERE (sort_name, id) > (?, ?) AND ${CONTACT_MATCHES_WORDS} ORDER BY sort_name, id LIMIT ?`,
    [cursor?.sortName ?? '', cursor?.id ?? 0, JSON.stringify(words), limit],
  );
}

export function listBalances(executor: SqlExecutor, contactIds: readonly number[]) {
  return executor.getAll<ContactBalance>(
    `SELECT counterparty_id AS contactId, direction, currency, count(*) AS documentCount,
       total(open_cents) AS openCents, total(payable_cents - open_cents) AS paidCents
     FROM documents CROSS JOIN invoices ON document_id = id
     WHERE counterparty_id IN ${JSON_LIST}
     GROUP BY counterparty_id, direction, currency ORDER BY documentCount DESC, direction, currency`,
    [JSON.stringify(contactIds)],
  );
}

/** Returns the IBANs to which the contact has asked to be paid, most recently used first. */
export function listKnownIbans(executor: SqlExecutor, contactId: number) {
  // Beside max(), SQLite takes the bare column `id` from the row that holds the maximum.
  return executor.getAll<KnownIban>(
    `SELECT payee_iban AS iban, count(DISTINCT id) AS invoiceCount, max(date) AS lastUsedOn,
       id AS lastInvoiceId
     FROM documents CROSS JOIN instalments ON invoice_id = id
     WHERE counterparty_id = ? AND direction = 'received' AND payee_iban IS NOT NULL
     GROUP BY payee_iban ORDER BY lastUsedOn DESC`,
    [contactId],
  );
}
