import type { contactsText as english } from '../en/contacts';

export const contactsText: typeof english = {};
