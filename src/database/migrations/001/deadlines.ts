export const deadlinesSchema = `
CREATE TABLE deadlines (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  -- Set when the deadline comes from an instalment; it then goes with its invoice.
  invoice_id INTEGER REFERENCES documents (id) ON DELETE CASCADE,
  instalment_index INTEGER,
  -- Set when the user links a deadline of their own, which outlives the document.
  linked_document_id INTEGER REFERENCES documents (id) ON DELETE SET NULL,
  -- Null while an instalment's deadline carries the counterparty's name.
  title TEXT,
  date TEXT NOT NULL,
  amount_cents INTEGER,
  is_done INTEGER NOT NULL DEFAULT 0,
  reminder_minutes INTEGER
) STRICT;
CREATE INDEX deadlines_by_date ON deadlines (date);
CREATE UNIQUE INDEX deadlines_by_instalment ON deadlines (invoice_id, instalment_index);
CREATE INDEX deadlines_by_linked_document ON deadlines (linked_document_id)
  WHERE linked_document_id IS NOT NULL;
`;
