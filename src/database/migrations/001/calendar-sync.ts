const IS_SYNC_ON = `EXISTS (SELECT 1 FROM settings WHERE key = 'calendarSync' AND value = '"on"')`;

const COUNT_CHANGE = 'ON CONFLICT (deadline_id) DO UPDATE SET change_count = change_count + 1';

// Triggers record a change in the transaction that makes it, so cascades and imports are covered.
export const calendarSyncSchema = `
CREATE TABLE calendar_events (
  -- Not a foreign key: the row outlives its deadline until the device event is deleted.
  deadline_id INTEGER PRIMARY KEY,
  event_id TEXT,
  -- The changes that the device event does not reflect yet.
  change_count INTEGER NOT NULL DEFAULT 1,
  -- Set while an event may exist on this date without its id having been stored.
  attempted_date TEXT
) STRICT;
CREATE INDEX changed_calendar_events ON calendar_events (deadline_id) WHERE change_count > 0;

CREATE TRIGGER sync_inserted_deadline AFTER INSERT ON deadlines WHEN ${IS_SYNC_ON}
BEGIN
  INSERT INTO calendar_events (deadline_id) VALUES (new.id) ${COUNT_CHANGE};
END;

CREATE TRIGGER sync_updated_deadline AFTER UPDATE ON deadlines
WHEN (old.title, old.date, old.amount_cents, old.is_receivable, old.is_done)
  IS NOT (new.title, new.date, new.amount_cents, new.is_receivable, new.is_done) AND ${IS_SYNC_ON}
BEGIN
  INSERT INTO calendar_events (deadline_id) VALUES (new.id) ${COUNT_CHANGE};
END;

CREATE TRIGGER sync_deleted_deadline AFTER DELETE ON deadlines WHEN ${IS_SYNC_ON}
BEGIN
  INSERT INTO calendar_events (deadline_id) VALUES (old.id) ${COUNT_CHANGE};
END;

CREATE TRIGGER sync_updated_invoice AFTER UPDATE OF title, subtitle, direction, currency ON documents
WHEN (old.title, old.subtitle, old.direction, old.currency)
  IS NOT (new.title, new.subtitle, new.direction, new.currency) AND ${IS_SYNC_ON}
BEGIN
  INSERT INTO calendar_events (deadline_id) SELECT id FROM deadlines WHERE invoice_id = new.id
  ${COUNT_CHANGE};
END;
`;
