import { removeDuplicates, isPresent } from '@/lib/arrays';
import { createFormatters } from '@/lib/format';
import { getTranslator } from '@/locales/i18n';
import type { AllDayEvent, DeviceCalendar } from '@/platform/device-calendar';

import { listDeadlinesByIds } from '../deadlines/deadline.repository';
import type { ServiceContext } from '../service-context';
import {
  saveAttemptedDates,
  saveSyncedRecords,
  type EventRecord,
} from './calendar-event.repository';
import { buildEvent, isEventOfDeadline } from './event-content';

/** Deletes the events that an interrupted run created without storing their ids. */
async function deleteOrphanEvents(calendar: DeviceCalendar, records: readonly EventRecord[]) {
  const dates = removeDuplicates(records.map((record) => record.attemptedDate).filter(isPresent));
  for (const date of dates) {
    for (const event of await calendar.listEvents(date)) {
      const record = records.find(({ deadlineId }) => isEventOfDeadline(event, deadlineId));
      if (record && record.eventId !== event.id) await calendar.deleteEvent(event.id);
    }
  }
}

/** Returns the id of the deadline's event. `event` is undefined for a deleted deadline. */
async function writeEvent(calendar: DeviceCalendar, eventId: string | null, event?: AllDayEvent) {
  if (!event) {
    if (eventId !== null) await calendar.deleteEvent(eventId);
    return null;
  }
  const isUpdated = eventId !== null && (await calendar.updateEvent(eventId, event));
  return isUpdated ? eventId : calendar.createEvent(event);
}

/** Applies the changes of `records` to the device calendar. It is safe to interrupt at any point. */
export async function syncRecords(context: ServiceContext, records: readonly EventRecord[]) {
  const { database, platform, preferenceService } = context;
  const language = preferenceService.getLanguage();
  const t = getTranslator(language);
  const formatters = createFormatters(language);
  const deadlines = await listDeadlinesByIds(
    database,
    records.map(({ deadlineId }) => deadlineId),
  );
  const events = new Map(deadlines.map((item) => [item.id, buildEvent(item, t, formatters)]));

  await deleteOrphanEvents(platform.calendar, records);
  const newAttempts = records.flatMap(({ deadlineId, attemptedDate }) => {
    const date = events.get(deadlineId)?.date;
    return date && date !== attemptedDate ? [{ deadlineId, date }] : [];
  });
  // Each write starts another sync, so a batch that keeps failing must not write again.
  if (newAttempts.length > 0) await saveAttemptedDates(database, newAttempts);

  const syncedRecords: EventRecord[] = [];
  for (const record of records) {
    const event = events.get(record.deadlineId);
    const eventId = await writeEvent(platform.calendar, record.eventId, event);
    syncedRecords.push({ ...record, eventId });
  }
  await database.runTransaction((transaction) => saveSyncedRecords(transaction, syncedRecords));
}
