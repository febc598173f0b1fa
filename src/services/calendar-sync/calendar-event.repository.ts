import type { SqlExecutor } from '@/database/database';
import type { IsoDate } from '@/lib/dates';

import { defineSetting } from '../settings/settings.repository';

/** `denied` and `refused` are off, and record why. The schema's triggers test for `on`. */
export type CalendarSyncState = 'on' | 'off' | 'denied' | 'refused';

export const calendarSyncSetting = defineSetting<CalendarSyncState>('calendarSync', 'off');

/** The archive that the stored event ids were created by. */
export const eventArchiveIdSetting = defineSetting<string | null>('calendarSyncArchiveId', null);

export interface EventRecord {
  deadlineId: number;
  eventId: string | null;
  changeCount: number;
  attemptedDate: IsoDate | null;
}

/** The newest deadlines come first, so that the first sync of a large archive starts with them. */
export function listChangedRecords(executor: SqlExecutor, limit: number) {
  return executor.getAll<EventRecord>(
    `SELECT deadline_id AS deadlineId, event_id AS eventId, change_count AS changeCount,
       attempted_date AS attemptedDate
     FROM calendar_events WHERE change_count > 0 ORDER BY deadline_id DESC LIMIT ?`,
    [limit],
  );
}

export async function countChangedRecords(executor: SqlExecutor): Promise<number> {
  const row = await executor.getFirst<{ count: number }>(
    'SELECT count(*) AS count FROM calendar_events WHERE change_count > 0',
  );
  return row?.count ?? 0;
}

export async function saveAttemptedDates(
  executor: SqlExecutor,
  attempts: readonly { deadlineId: number; date: IsoDate }[],
) {
  await executor.run(
    `UPDATE calendar_events SET attempted_date = value ->> 'date'
     FROM json_each(?) WHERE deadline_id = value ->> 'deadlineId'`,
    [JSON.stringify(attempts)],
  );
}

/** Subtracts only the changes that were read, so that one made meanwhile is synced next. */
export async function saveSyncedRecords(transaction: SqlExecutor, records: readonly EventRecord[]) {
  const recordsJson = JSON.stringify(records);
  await transaction.run(
    `UPDATE calendar_events SET event_id = value ->> 'eventId', attempted_date = NULL,
       change_count = change_count - (value ->> 'changeCount')
     FROM json_each(?) WHERE deadline_id = value ->> 'deadlineId'`,
    [recordsJson],
  );
  await transaction.run(
    `DELETE FROM calendar_events WHERE event_id IS NULL
       AND deadline_id IN (SELECT value ->> 'deadlineId' FROM json_each(?))`,
    [recordsJson],
  );
}

export async function deleteAllRecords(executor: SqlExecutor) {
  await executor.run('DELETE FROM calendar_events');
}

/** Discards the stored event ids and marks every deadline as changed. */
export async function resetAllRecords(transaction: SqlExecutor) {
  await deleteAllRecords(transaction);
  await transaction.run('INSERT INTO calendar_events (deadline_id) SELECT id FROM deadlines');
}
