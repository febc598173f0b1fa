import type { SqlExecutor } from '@/database/database';
import { insertRow, JSON_LIST, updateRow } from '@/database/sql';
import { normalizeText } from '@/lib/normalize-text';
import type { Party } from '@/parsers/fatturapa/fatturapa.types';

import { getPartyKey, matchTaxCode } from './party-key';

/** Returns the party's contact, creating it when needed. Null for a party with no name or ID. */
export async function findOrCreateContact(executor: SqlExecutor, party: Party) {
  const partyKey = getPartyKey(party);
  if (partyKey === '') return null;

  const contact = await executor.getFirst<{ id: number; taxCode: string | null }>(
    `SELECT id, tax_code AS taxCode FROM contacts
     WHERE party_key = ? AND ${matchTaxCode('tax_code')} ORDER BY tax_code IS NULL, id LIMIT 1`,
    [partyKey, party.taxCode],
  );
  if (contact) {
    // Recording the tax code keeps the next member of a VAT group apart from this one.
    if (contact.taxCode === null && party.taxCode !== null) {
      await updateRow(executor, 'contacts', contact.id, { tax_code: party.taxCode });
    }
    return contact.id;
  }

  const name = party.name || partyKey;
  return insertRow(executor, 'contacts', {
    party_key: partyKey,
    name,
    sort_name: normalizeText(name),
    vat_id: party.vatId,
    tax_code: party.taxCode,
    address: party.address,
    email: party.email,
    phone: party.phone,
  });
}

/** Deletes those of `contactIds` that have no document and that the user never edited or saved. */
export async function deleteUnusedContacts(executor: SqlExecutor, contactIds: readonly number[]) {
  await executor.run(
    `DELETE FROM contacts
     WHERE id IN ${JSON_LIST} AND NOT is_manual AND device_contact_id IS NULL
       AND NOT EXISTS (SELECT 1 FROM documents WHERE counterparty_id = contacts.id)`,
    [JSON.stringify(contactIds)],
  );
}
