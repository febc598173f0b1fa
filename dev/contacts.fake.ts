import type { DeviceContacts, PickedContact } from '@/platform/device-contacts';

import {
  createFakePermissionGate,
  type FakePermissionGate,
  runWithPermission,
} from './permission.fake';

type NewContact = Parameters<DeviceContacts['createContact']>[0];

export interface FakeContacts extends DeviceContacts, FakePermissionGate {
  /** What the system picker returns; null when the user cancels. */
  pickedContact: PickedContact | null;
  readonly createdContacts: (NewContact & { id: string })[];
}

export function createFakeContacts(): FakeContacts {
  const contacts: FakeContacts = {
    ...createFakePermissionGate(),
    pickedContact: {
      id: 'device-contact-0',
      name: 'Giulia Ferraresi',
      phones: ['+39 045 000 0142'],
      emails: ['giulia.ferraresi@example.com'],
    },
    createdContacts: [],
    pickContact: () => runWithPermission(contacts, () => contacts.pickedContact),
    createContact: (contact) =>
      runWithPermission(contacts, () => {
        const id = `device-contact-${contacts.createdContacts.length + 1}`;
        contacts.createdContacts.push({ ...contact, id });
        return id;
      }),
  };
  return contacts;
}
