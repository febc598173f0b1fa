import type { SqlExecutor } from '@/database/database';
import { JSON_LIST, updateRow } from '@/database/sql';
import type { Party } from '@/parsers/fatturapa/fatturapa.types';

import { findContactOfParty, insertContact } from './contact.repository';
import { getPartyKey } from './party-key';

/** Returns the party's contact, creating it when needed. Null for a party with no name or ID. */
export async function findOrCreateContact(executor: SqlExecutor, party: Party) {
  const partyKey = getPartyKey(party);
  if (partyKey === '') return null;

  const contact = await findContactOfParty(executor, party);
  if (contact) {
    // Recording the tax code keeps the next member of a VAT group apart from this one.
    if (contact.taxCode === null && party.taxCode !== null) {
      await updateRow(executor, 'contacts', contact.id, { tax_code: party.taxCode });
    }
    return contact.id;
  }

  return insertContact(executor, { ...party, name: party.name || partyKey }, false);
}

/** Deletes those of `contactIds` that have no document and that the user never edited or saved. */
export async function deleteUnusedContacts(
  executor: SqlExecutor,
  contactIds: readonly (number | null)[],
) {
  await executor.run(
    `DELETE FROM contacts
     WHERE id IN ${JSON_LIST} AND NOT is_manual AND device_contact_id IS NULL
       AND NOT EXISTS (SELECT 1 FROM documents WHERE counterparty_id = contacts.id)`,
    [JSON.stringify(contactIds)],
  );
}
