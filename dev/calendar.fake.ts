import type { AllDayEvent, DeviceCalendar } from '@/platform/device-calendar';

import {
  createFakePermissionGate,
  type FakePermissionGate,
  runWithPermission,
} from './permission.fake';

export interface FakeCalendar extends DeviceCalendar, FakePermissionGate {
  /** Keyed by event id. Deleting an entry models the user deleting that event. */
  readonly events: Map<string, AllDayEvent>;
}

export function createFakeCalendar(): FakeCalendar {
  const gate = createFakePermissionGate();
  const events = new Map<string, AllDayEvent>();
  let createdEventCount = 0;

  return {
    ...gate,
    events,
    createEvent: (event) =>
      runWithPermission(gate, () => {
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
    deleteCalendar: () => runWithPermission(gate, () => events.clear()),
  };
}
