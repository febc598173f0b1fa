export const contactsSchema = `
CREATE TABLE contacts (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  -- The VAT ID, else the tax code, else the normalised name.
  party_key TEXT NOT NULL,
  name TEXT NOT NULL,
  sort_name TEXT NOT NULL,
  vat_id TEXT,
  tax_code TEXT,
  address TEXT,
  email TEXT,
  phone TEXT,
  device_contact_id TEXT,
  -- 1 once the user has created or edited the contact.
  is_manual INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX contacts_by_party_key ON contacts (party_key);
CREATE INDEX contacts_by_name ON contacts (sort_name);
`;
