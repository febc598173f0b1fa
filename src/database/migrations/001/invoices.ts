export const invoicesSchema = `
CREATE TABLE invoices (
  document_id INTEGER PRIMARY KEY REFERENCES documents (id) ON DELETE CASCADE,
  body_index INTEGER NOT NULL,
  document_type TEXT NOT NULL,
  number TEXT NOT NULL,
  date TEXT NOT NULL,
  balance TEXT NOT NULL,
  supplier_key TEXT NOT NULL,
  supplier_tax_code TEXT,
  supplier_vat_id TEXT,
  customer_vat_id TEXT,
  -- Taxable, VAT, withholding and payable are negative for a credit.
  taxable_cents INTEGER NOT NULL,
  vat_cents INTEGER NOT NULL,
  withholding_cents INTEGER NOT NULL,
  payable_cents INTEGER NOT NULL,
  paid_cents INTEGER NOT NULL DEFAULT 0,
  line_count INTEGER NOT NULL,
  has_unreadable_characters INTEGER NOT NULL
) STRICT;
CREATE INDEX invoices_by_identity ON invoices (supplier_key, date, number);

-- Apart from invoices, so that sums read narrow rows.
CREATE TABLE invoice_contents (
  invoice_id INTEGER PRIMARY KEY REFERENCES invoices (document_id) ON DELETE CASCADE,
  -- JSON: ParsedInvoice without its lines.
  content TEXT NOT NULL
) STRICT;

CREATE TABLE invoice_lines (
  invoice_id INTEGER NOT NULL REFERENCES invoices (document_id) ON DELETE CASCADE,
  line_index INTEGER NOT NULL,
  -- JSON: InvoiceLine.
  content TEXT NOT NULL,
  PRIMARY KEY (invoice_id, line_index)
) STRICT, WITHOUT ROWID;

-- One row for each payment term, in the file's order.
CREATE TABLE instalments (
  invoice_id INTEGER NOT NULL REFERENCES invoices (document_id) ON DELETE CASCADE,
  instalment_index INTEGER NOT NULL,
  amount_cents INTEGER NOT NULL,
  paid_cents INTEGER NOT NULL DEFAULT 0,
  -- Null for RiBa and direct debit, whose IBAN can be the payer's own.
  payee_iban TEXT,
  PRIMARY KEY (invoice_id, instalment_index)
) STRICT, WITHOUT ROWID;

CREATE TABLE confirmed_ibans (
  supplier_key TEXT NOT NULL,
  iban TEXT NOT NULL,
  PRIMARY KEY (supplier_key, iban)
) STRICT, WITHOUT ROWID;

-- A file with the identity of a stored invoice and different content.
CREATE TABLE invoice_copies (
  document_id INTEGER PRIMARY KEY REFERENCES documents (id) ON DELETE CASCADE,
  invoice_id INTEGER NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  body_index INTEGER NOT NULL,
  is_reviewed INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX invoice_copies_by_invoice ON invoice_copies (invoice_id);

-- The file names and hashes under which an invoice has arrived. SdI messages refer to them.
CREATE TABLE transmission_keys (
  invoice_id INTEGER NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  key TEXT NOT NULL,
  PRIMARY KEY (invoice_id, key)
) STRICT, WITHOUT ROWID;
CREATE INDEX transmission_keys_by_key ON transmission_keys (key);

CREATE TABLE sdi_messages (
  document_id INTEGER PRIMARY KEY REFERENCES documents (id) ON DELETE CASCADE,
  sdi_id TEXT,
  name_key TEXT,
  hash_key TEXT,
  -- JSON: SdiMessage.
  message TEXT NOT NULL
) STRICT;
CREATE INDEX sdi_messages_by_sdi_id ON sdi_messages (sdi_id);
CREATE INDEX sdi_messages_by_name_key ON sdi_messages (name_key);
CREATE INDEX sdi_messages_by_hash_key ON sdi_messages (hash_key);
`;
