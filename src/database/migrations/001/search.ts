export const searchSchema = `
-- The normalised text of a listed document.
CREATE TABLE search_texts (
  document_id INTEGER PRIMARY KEY REFERENCES documents (id) ON DELETE CASCADE,
  text TEXT NOT NULL
) STRICT;

-- JSON: the lines of search_texts.text as written. Apart from it, so that scans read narrow rows.
CREATE TABLE search_lines (
  document_id INTEGER PRIMARY KEY REFERENCES documents (id) ON DELETE CASCADE,
  lines TEXT NOT NULL
) STRICT;

CREATE VIRTUAL TABLE search_index USING fts5 (
  text, content = 'search_texts', content_rowid = 'document_id',
  tokenize = 'trigram case_sensitive 1', columnsize = 0
);
CREATE TRIGGER search_texts_after_insert AFTER INSERT ON search_texts BEGIN
  INSERT INTO search_index (rowid, text) VALUES (new.document_id, new.text);
END;
CREATE TRIGGER search_texts_after_update AFTER UPDATE ON search_texts BEGIN
  INSERT INTO search_index (search_index, rowid, text) VALUES ('delete', old.document_id, old.text);
  INSERT INTO search_index (rowid, text) VALUES (new.document_id, new.text);
END;
CREATE TRIGGER search_texts_after_delete AFTER DELETE ON search_texts BEGIN
  INSERT INTO search_index (search_index, rowid, text) VALUES ('delete', old.document_id, old.text);
END;

CREATE INDEX documents_by_date ON documents (date) WHERE is_listed;
CREATE INDEX documents_by_total ON documents (total_cents, date) WHERE is_listed;
CREATE INDEX documents_by_title ON documents (sort_title, date) WHERE is_listed;
CREATE INDEX documents_by_due_date ON documents (due_date, date) WHERE is_listed;
CREATE INDEX open_documents_by_date ON documents (date) WHERE payment_status <> 'paid';

CREATE TABLE saved_searches (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  name TEXT NOT NULL,
  sort_name TEXT NOT NULL UNIQUE,
  -- JSON: DocumentQuery.
  query TEXT NOT NULL
) STRICT;
`;
