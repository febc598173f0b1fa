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
  -- An instalment's deadline follows the direction of its invoice instead.
  is_receivable INTEGER NOT NULL DEFAULT 0,
  is_done INTEGER NOT NULL DEFAULT 0,
  -- While this is 1 the default reminder applies, and reminder_minutes is ignored.
  has_default_reminder INTEGER NOT NULL DEFAULT 1,
  -- Wall-clock minutes before the reminder hour of the date. Null for no reminder.
  reminder_minutes INTEGER
) STRICT;
CREATE INDEX deadlines_by_date ON deadlines (date, is_done);
CREATE INDEX open_deadlines_by_date ON deadlines (date) WHERE is_done = 0;
CREATE UNIQUE INDEX deadlines_by_instalment ON deadlines (invoice_id, instalment_index);
CREATE INDEX deadlines_by_linked_document ON deadlines (linked_document_id)
  WHERE linked_document_id IS NOT NULL;
`;
