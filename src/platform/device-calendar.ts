import type { IsoDate } from '@/lib/dates';

import type { PermissionGate } from './permission';

export interface AllDayEvent {
  title: string;
  date: IsoDate;
  notes: string;
}

/** The app's own local calendar, which is never part of a synchronised account. */
export interface DeviceCalendar extends PermissionGate {
  hasCalendar(): Promise<boolean>;
  /** Rejects when the system allows no local calendar. */
  createCalendar(): Promise<void>;
  /** Resolves with the event id. Rejects when the calendar is missing. */
  createEvent(event: AllDayEvent): Promise<string>;
  /** Resolves false when the event no longer exists. */
  updateEvent(eventId: string, event: AllDayEvent): Promise<boolean>;
  /** A missing event is not an error. */
  deleteEvent(eventId: string): Promise<void>;
  listEvents(date: IsoDate): Promise<(AllDayEvent & { id: string })[]>;
  /** Removes the calendar with all its events. A missing calendar is not an error. */
  deleteCalendar(): Promise<void>;
}
