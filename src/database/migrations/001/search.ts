export const searchSchema = `
CREATE VIRTUAL TABLE search_index USING fts5 (text, tokenize = 'trigram');
CREATE TRIGGER search_index_after_document_delete AFTER DELETE ON documents BEGIN
  DELETE FROM search_index WHERE rowid = old.id;
END;
`;
