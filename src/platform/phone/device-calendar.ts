// The class API returns iOS event ids that it cannot look up again.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { addCalendarDays, toIsoDate, toLocalDate, type IsoDate } from '@/lib/dates';

import type { AllDayEvent, DeviceCalendar } from '../device-calendar';

import { hasErrorCode } from './native-error';
import { createPermissionGate } from './permission-gate';

const CALENDAR_NAME = 'Faldone';
const CALENDAR_COLOR = '#2F7D52';

/** The library's type omits that both systems return null for empty notes. */
type StoredEvent = Omit<Calendar.Event, 'notes'> & { notes: string | null };

/** What differs between EventKit and Android's calendar provider. */
interface CalendarSystem {
  isOwnCalendar(calendar: Calendar.Calendar): boolean;
  getCalendarDetails(): Promise<Partial<Calendar.Calendar>>;
  getDayStart(date: IsoDate): Date;
  toEventDates(date: IsoDate): Partial<Calendar.Event>;
  toDate(startDate: Date): IsoDate;
}

// iOS reports `local` and Android `LOCAL`.
const isLocalSource = ({ type }: Calendar.Source) => type.toLowerCase() === 'local';

const iosCalendarSystem: CalendarSystem = {
  isOwnCalendar: ({ title, source }) => title === CALENDAR_NAME && isLocalSource(source),
  async getCalendarDetails() {
    const sources = await Calendar.getSourcesAsync();
    const localSource = sources.find(isLocalSource);
    // Without a sourceId the library picks the default account, which uploads the titles.
    if (!localSource) throw new Error(`None of the ${sources.length} calendar sources is local`);
    return { entityType: Calendar.EntityTypes.EVENT, sourceId: localSource.id };
  },
  getDayStart: toLocalDate,
  // An all-day event is in local time, and includes the day of its end date.
  toEventDates: (date) => ({ startDate: toLocalDate(date), endDate: toLocalDate(date) }),
  toDate: toIsoDate,
};

const toUtcMidnight = (date: IsoDate) => new Date(`${date}T00:00:00Z`);

const androidCalendarSystem: CalendarSystem = {
  isOwnCalendar: ({ source }) => source.name === CALENDAR_NAME && isLocalSource(source),
  getCalendarDetails: () =>
    Promise.resolve({
      name: CALENDAR_NAME,
      ownerAccount: CALENDAR_NAME,
      source: { name: CALENDAR_NAME, type: 'LOCAL', isLocalAccount: true },
      accessLevel: Calendar.CalendarAccessLevel.OWNER,
      // The provider expands and lists events only when both are set.
      isVisible: true,
      isSynced: true,
    }),
  getDayStart: toUtcMidnight,
  // An all-day event runs from UTC midnight to the next, exclusive.
  toEventDates: (date) => ({
    startDate: toUtcMidnight(date),
    endDate: toUtcMidnight(addCalendarDays(date, 1)),
    timeZone: 'UTC',
    endTimeZone: 'UTC',
  }),
  toDate: (startDate) => startDate.toISOString().slice(0, 10),
};

const system = Platform.OS === 'ios' ? iosCalendarSystem : androidCalendarSystem;

async function findCalendarId(): Promise<string | null> {
  // Without the entity type, iOS also requires the reminders permission.
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  return calendars.find((calendar) => system.isOwnCalendar(calendar))?.id ?? null;
}

async function createCalendar(): Promise<void> {
  const details = await system.getCalendarDetails();
  await Calendar.createCalendarAsync({ title: CALENDAR_NAME, color: CALENDAR_COLOR, ...details });
}

/** An id from a restored backup can belong to an unrelated event on this device. */
async function isOwnEvent(eventId: string): Promise<boolean> {
  try {
    const event = await Calendar.getEventAsync(eventId);
    return event.calendarId === (await findCalendarId());
  } catch (error) {
    if (hasErrorCode(error, 'ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND')) return false;
    throw error;
  }
}

function toEventDetails({ title, date, notes }: AllDayEvent): Partial<Calendar.Event> {
  return {
    title,
    notes,
    allDay: true,
    availability: Calendar.Availability.FREE,
    ...system.toEventDates(date),
  };
}

export const phoneCalendar: DeviceCalendar = {
  ...createPermissionGate(
    Calendar.getCalendarPermissionsAsync,
    Calendar.requestCalendarPermissionsAsync,
  ),
  hasCalendar: async () => (await findCalendarId()) !== null,
  createCalendar,
  async createEvent(event) {
    const calendarId = await findCalendarId();
    if (calendarId === null) throw new Error(`No local calendar is named ${CALENDAR_NAME}`);
    return Calendar.createEventAsync(calendarId, toEventDetails(event));
  },
  async updateEvent(eventId, event) {
    if (!(await isOwnEvent(eventId))) return false;
    await Calendar.updateEventAsync(eventId, toEventDetails(event));
    return true;
  },
  async deleteEvent(eventId) {
    if (await isOwnEvent(eventId)) await Calendar.deleteEventAsync(eventId);
  },
  async listEvents(date) {
    const calendarId = await findCalendarId();
    if (calendarId === null) return [];
    const events: StoredEvent[] = await Calendar.getEventsAsync(
      [calendarId],
      system.getDayStart(date),
      system.getDayStart(addCalendarDays(date, 1)),
    );
    // iOS also returns the events that only touch the range.
    return events
      .filter(({ startDate }) => system.toDate(new Date(startDate)) === date)
      .map(({ id, title, notes }) => ({ id, title, date, notes: notes ?? '' }));
  },
  async deleteCalendar() {
    const calendarId = await findCalendarId();
    if (calendarId !== null) await Calendar.deleteCalendarAsync(calendarId);
  },
};
