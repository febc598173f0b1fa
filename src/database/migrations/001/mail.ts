export const mailSchema = `
-- The password is in secure storage, under mail.<id>.
CREATE TABLE mail_accounts (
  id TEXT PRIMARY KEY,
  -- JSON: MailSettings.
  settings TEXT NOT NULL,
  is_auto_import_enabled INTEGER NOT NULL,
  -- Raised by each edit, so that a sync that started earlier can no longer write to the row.
  revision INTEGER NOT NULL DEFAULT 0,
  is_paused INTEGER NOT NULL DEFAULT 0,
  uid_validity INTEGER,
  last_uid INTEGER NOT NULL DEFAULT 0,
  last_sync_at TEXT,
  -- JSON: MailSyncError.
  last_error TEXT
) STRICT;

-- Messages and attachments that a sync passed without importing them.
CREATE TABLE mail_failures (
  id INTEGER PRIMARY KEY,
  account_id TEXT NOT NULL REFERENCES mail_accounts (id) ON DELETE CASCADE,
  subject TEXT,
  file_name TEXT,
  reason TEXT NOT NULL,
  document_id INTEGER REFERENCES documents (id) ON DELETE CASCADE
) STRICT;
CREATE INDEX mail_failures_by_document ON mail_failures (document_id);

CREATE INDEX emails_by_account ON emails (account_id) WHERE account_id IS NOT NULL;
`;
