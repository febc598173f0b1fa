import type { SqlExecutor } from '@/database/database';
import { CodedError } from '@/lib/errors';

import { parsePlainWords } from '../search/search-words';
import type { ServiceContext } from '../service-context';
import {
  deleteContactRow,
  findContact,
  findContactOfParty,
  insertContact,
  listBalances,
  listContactsAfter,
  listKnownIbans,
  updateContact,
  updateDeviceContactId,
} from './contact.repository';
import type {
  Contact,
  ContactCursor,
  ContactInput,
  ContactPage,
  ContactSummary,
} from './contact.types';

const PAGE_SIZE = 40;

export class ContactError extends CodedError<'contact-exists' | 'permission-denied'> {}

/** Two people may share a name, but not a VAT ID or tax code. */
async function assertIdIsFree(
  transaction: SqlExecutor,
  input: ContactInput,
  contactId: number | null,
) {
  if (input.vatId === null && input.taxCode === null) return;
  const existing = await findContactOfParty(transaction, input);
  if (existing && existing.id !== contactId) {
    throw new ContactError('contact-exists', `contactId ${existing.id} has the same ID`);
  }
}

export function createContactService({ database, platform }: ServiceContext) {
  async function requirePermission() {
    const status = await platform.contacts.requestPermission();
    if (status !== 'granted')
      throw new ContactError('permission-denied', `permission is ${status}`);
  }

  return {
    async listContacts(text: string, cursor: ContactCursor | null = null): Promise<ContactPage> {
      const words = parsePlainWords(text);
      const rows = await listContactsAfter(database, words, cursor, PAGE_SIZE);
      const balances = await listBalances(
        database,
        rows.map(({ id }) => id),
      );
      return {
        contacts: rows.map((row) => ({
          ...row,
          balances: balances.filter(({ contactId }) => contactId === row.id),
        })),
        nextCursor: rows[PAGE_SIZE - 1] ?? null,
      };
    },

    async getContact(contactId: number): Promise<ContactSummary | null> {
      const contact = await findContact(database, contactId);
      return contact && { ...contact, balances: await listBalances(database, [contactId]) };
    },

    listKnownIbans: (contactId: number) => listKnownIbans(database, contactId),

    createContact: (input: ContactInput) =>
      database.runTransaction(async (transaction) => {
        await assertIdIsFree(transaction, input, null);
        return insertContact(transaction, input, true);
      }),

    /** A contact with documents keeps the IDs of its invoices, so that later ones still find it. */
    updateContact: (contactId: number, input: ContactInput) =>
      database.runTransaction(async (transaction) => {
        const hasDocuments = (await listBalances(transaction, [contactId])).length > 0;
        if (!hasDocuments) await assertIdIsFree(transaction, input, contactId);
        await updateContact(transaction, contactId, input, hasDocuments);
      }),

    /** Its documents stay. */
    deleteContact: (contactId: number) => deleteContactRow(database, contactId),

    /** Resolves null when the user cancels. */
    async pickDeviceContact() {
      await requirePermission();
      return platform.contacts.pickContact();
    },

    async saveToDevice({ id, name, phone, email }: Contact) {
      await requirePermission();
      const deviceContactId = await platform.contacts.createContact({ name, phone, email });
      await updateDeviceContactId(database, id, deviceContactId);
    },
  };
}
