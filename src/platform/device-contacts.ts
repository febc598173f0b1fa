import type { PermissionGate } from './permission';

export interface PickedContact {
  id: string;
  name: string;
  phones: string[];
  emails: string[];
}

export interface DeviceContacts extends PermissionGate {
  /** Resolves null when the user cancels. */
  pickContact(): Promise<PickedContact | null>;
  /** Resolves with the id of the new device contact. */
  createContact(contact: {
    name: string;
    phone: string | null;
    email: string | null;
  }): Promise<string>;
}
