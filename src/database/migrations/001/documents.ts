export const documentsSchema = `
CREATE TABLE settings (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT;

CREATE TABLE originals (
  id INTEGER PRIMARY KEY,
  hash TEXT NOT NULL UNIQUE,
  storage_name TEXT NOT NULL,
  size INTEGER NOT NULL
) STRICT;

CREATE TABLE documents (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  kind TEXT NOT NULL,
  format TEXT NOT NULL,
  -- The invoices of one XML file share its original.
  original_id INTEGER NOT NULL REFERENCES originals (id),
  file_name TEXT NOT NULL,
  mime_type TEXT NOT NULL,
  imported_at TEXT NOT NULL,
  -- The container that the document first arrived in.
  parent_id INTEGER REFERENCES documents (id) ON DELETE CASCADE,
  -- The envelope whose signed content is this document's original.
  envelope_id INTEGER REFERENCES documents (id) ON DELETE SET NULL,
  signature_status TEXT NOT NULL,
  -- 1 when the document has a row of its own in Documents.
  is_listed INTEGER NOT NULL,
  -- The remaining columns are what a list shows, filters and sorts by.
  title TEXT NOT NULL,
  sort_title TEXT NOT NULL,
  subtitle TEXT NOT NULL,
  date TEXT NOT NULL,
  direction TEXT NOT NULL DEFAULT 'unknown',
  counterparty_id INTEGER REFERENCES contacts (id) ON DELETE SET NULL,
  currency TEXT,
  -- Negative for a credit.
  total_cents INTEGER,
  -- Null when nothing is payable.
  payment_status TEXT,
  open_cents INTEGER NOT NULL DEFAULT 0,
  -- The earliest open deadline of an invoice, else its last one.
  due_date TEXT
) STRICT;
CREATE INDEX documents_by_original ON documents (original_id);
CREATE INDEX documents_by_parent ON documents (parent_id) WHERE parent_id IS NOT NULL;
CREATE INDEX documents_by_envelope ON documents (envelope_id) WHERE envelope_id IS NOT NULL;
CREATE INDEX documents_by_counterparty ON documents (counterparty_id, date)
  WHERE counterparty_id IS NOT NULL;

-- An email or envelope that holds another copy of a document that was already stored.
CREATE TABLE document_links (
  container_id INTEGER NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  document_id INTEGER NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  PRIMARY KEY (container_id, document_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX document_links_by_document ON document_links (document_id);

CREATE TABLE signatures (
  document_id INTEGER PRIMARY KEY REFERENCES documents (id) ON DELETE CASCADE,
  -- The hash of an envelope's innermost content.
  content_hash TEXT,
  -- JSON: one SignatureReport for each layer, outermost first.
  layers TEXT NOT NULL
) STRICT;
CREATE INDEX signatures_by_content_hash ON signatures (content_hash);

CREATE TABLE emails (
  document_id INTEGER PRIMARY KEY REFERENCES documents (id) ON DELETE CASCADE,
  pec_type TEXT,
  account_id TEXT,
  message_uid INTEGER,
  -- JSON: EmailMessage.
  message TEXT NOT NULL
) STRICT;
`;
