export const contactsText = {};
