import type { AllDayEvent, DeviceCalendar } from '@/platform/device-calendar';

import {
  createFakePermissionGate,
  type FakePermissionGate,
  runWithPermission,
} from './permission.fake';

export interface FakeCalendar extends DeviceCalendar, FakePermissionGate {
  /** Keyed by event id. Deleting an entry models the user deleting that event. */
  readonly events: Map<string, AllDayEvent>;
  /** Models an iPhone that allows no local calendar. */
  isRefusingCalendar: boolean;
}

export function createFakeCalendar(): FakeCalendar {
  const gate = createFakePermissionGate();
  const events = new Map<string, AllDayEvent>();
  let createdEventCount = 0;
  let hasCalendar = false;

  const calendar: FakeCalendar = {
    ...gate,
    events,
    isRefusingCalendar: false,
    hasCalendar: () => runWithPermission(gate, () => hasCalendar),
    createCalendar: () =>
      runWithPermission(gate, () => {
        if (calendar.isRefusingCalendar) throw new Error('isRefusingCalendar is true');
        hasCalendar = true;
      }),
    createEvent: (event) =>
      runWithPermission(gate, () => {
        if (!hasCalendar) throw new Error('hasCalendar is false');
        createdEventCount += 1;
        const eventId = `event-${createdEventCount}`;
        events.set(eventId, event);
        return eventId;
      }),
    updateEvent: (eventId, event) =>
      runWithPermission(gate, () => {
        if (!events.has(eventId)) return false;
        events.set(eventId, event);
        return true;
      }),
    deleteEvent: (eventId) =>
      runWithPermission(gate, () => {
        events.delete(eventId);
      }),
    listEvents: (date) =>
      runWithPermission(gate, () =>
        Array.from(events, ([id, event]) => ({ ...event, id })).filter(
          (event) => event.date === date,
        ),
      ),
    deleteCalendar: () =>
      runWithPermission(gate, () => {
        hasCalendar = false;
        events.clear();
      }),
  };
  return calendar;
}
