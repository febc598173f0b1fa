import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { createNativeError, describeOn } from '../../../test/support/phone';

import { phoneCalendar } from './device-calendar';

jest.mock('expo-calendar/legacy');

const calendarModule = jest.mocked(Calendar);
const isIos = Platform.OS === 'ios';

// Italy moves to summer time on this date.
const deadline = { title: 'Fattura 12', date: '2026-03-29', notes: '' };

const ownCalendar = {
  id: 'own',
  title: 'Faldone',
  source: { name: 'Faldone', type: isIos ? 'local' : 'LOCAL' },
};
const accountCalendar = { id: 'account', title: 'Faldone', source: { name: 'a', type: 'caldav' } };

function setCalendars(...calendars: object[]) {
  calendarModule.getCalendarsAsync.mockResolvedValue(calendars as never);
}

function setSources(...types: string[]) {
  calendarModule.getSourcesAsync.mockResolvedValue(
    types.map((type) => ({ id: type + '-source', type, name: type })),
  );
}

function setStoredEvent(calendarId: string | null) {
  calendarModule.getEventAsync.mockImplementation(async () => {
    if (calendarId !== null) return { calendarId } as never;
    throw createNativeError(isIos ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND');
  });
}

const getCreatedEvent = () => calendarModule.createEventAsync.mock.lastCall?.[1];
const getCreatedCalendar = () => calendarModule.createCalendarAsync.mock.lastCall?.[0];

beforeEach(() => {
  jest.resetAllMocks();
  setCalendars(accountCalendar, ownCalendar);
  setSources('caldav', 'local');
});

it("writes to the local calendar, not to an account's of the same name", async () => {
  await phoneCalendar.createEvent(deadline);

  expect(calendarModule.createEventAsync).toHaveBeenCalledWith('own', expect.anything());
});

it("does not take an account's calendar of the same name for its own", async () => {
  setCalendars(accountCalendar);

  expect(await phoneCalendar.hasCalendar()).toBe(false);
  await expect(phoneCalendar.createEvent(deadline)).rejects.toThrow('No local calendar');
});

it('updates an event of its calendar', async () => {
  setStoredEvent('own');

  await phoneCalendar.updateEvent('1', deadline);

  expect(calendarModule.updateEventAsync).toHaveBeenCalledWith(
    '1',
    expect.objectContaining({ title: deadline.title, allDay: true }),
  );
});

it('reports that an event the user removed no longer exists', async () => {
  setStoredEvent(null);

  expect(await phoneCalendar.updateEvent('1', deadline)).toBe(false);
});

it('does not report a failed lookup as a removed event', async () => {
  calendarModule.getEventAsync.mockRejectedValue(createNativeError('E_MISSING_PERMISSIONS'));

  await expect(phoneCalendar.updateEvent('1', deadline)).rejects.toThrow('E_MISSING_PERMISSIONS');
});

it("never changes another calendar's event that has the same id", async () => {
  setStoredEvent('account');

  await phoneCalendar.updateEvent('1', deadline);
  await phoneCalendar.deleteEvent('1');

  expect(calendarModule.updateEventAsync).not.toHaveBeenCalled();
  expect(calendarModule.deleteEventAsync).not.toHaveBeenCalled();
});

it('lists the events of the requested date only', async () => {
  const events = [];
  for (const date of ['2026-03-28', '2026-03-29', '2026-03-30']) {
    await phoneCalendar.createEvent({ ...deadline, date });
    events.push({ ...getCreatedEvent(), id: date });
  }
  calendarModule.getEventsAsync.mockResolvedValue(JSON.parse(JSON.stringify(events)));

  expect(await phoneCalendar.listEvents(deadline.date)).toEqual([
    { ...deadline, id: deadline.date },
  ]);
});

it('deletes no calendar when its own is missing', async () => {
  setCalendars(accountCalendar);

  await phoneCalendar.deleteCalendar();

  expect(calendarModule.deleteCalendarAsync).not.toHaveBeenCalled();
});

describeOn('ios', () => {
  it('starts and ends an all-day event on the local date', async () => {
    await phoneCalendar.createEvent(deadline);

    const localMidnight = new Date(2026, 2, 29);
    expect(getCreatedEvent()).toMatchObject({ startDate: localMidnight, endDate: localMidnight });
  });

  it('creates its calendar in the local source', async () => {
    await phoneCalendar.createCalendar();

    expect(getCreatedCalendar()).toMatchObject({ sourceId: 'local-source' });
  });

  it('rejects rather than use an account when there is no local source', async () => {
    setSources('caldav');

    await expect(phoneCalendar.createCalendar()).rejects.toThrow('is local');
  });
});

describeOn('android', () => {
  it('runs an all-day event from UTC midnight to the next', async () => {
    await phoneCalendar.createEvent(deadline);

    expect(getCreatedEvent()).toMatchObject({
      startDate: new Date('2026-03-29T00:00:00Z'),
      endDate: new Date('2026-03-30T00:00:00Z'),
      timeZone: 'UTC',
    });
  });

  it('creates a visible calendar in a local account', async () => {
    await phoneCalendar.createCalendar();

    expect(getCreatedCalendar()).toMatchObject({
      source: { isLocalAccount: true },
      isVisible: true,
    });
  });
});
