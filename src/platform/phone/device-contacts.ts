import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

import type { DeviceContacts } from '../device-contacts';

import { createPermissionGate } from './permission-gate';

// Android returns a value once for each account that holds the contact.
const listDistinct = (values: (string | undefined)[]) => [
  ...new Set(values.flatMap((value) => (value ? [value] : []))),
];

export const phoneContacts: DeviceContacts = {
  ...createPermissionGate(getPermissionsAsync, requestPermissionsAsync),
  async pickContact() {
    const contact = await Contact.presentPicker();
    if (!contact) return null;
    const [fullName, company, phones, emails] = await Promise.all([
      contact.getFullName(),
      contact.getCompany(),
      contact.getPhones(),
      contact.getEmails(),
    ]);
    return {
      id: contact.id,
      name: fullName || (company ?? ''),
      phones: listDistinct(phones.map((phone) => phone.number)),
      emails: listDistinct(emails.map((email) => email.address)),
    };
  },
  async createContact({ name, phone, email }) {
    // A counterparty has one name, which both systems display whole from `givenName`.
    const contact = await Contact.create({
      givenName: name,
      phones: phone === null ? [] : [{ label: 'work', number: phone }],
      emails: email === null ? [] : [{ label: 'work', address: email }],
    });
    return contact.id;
  },
};
