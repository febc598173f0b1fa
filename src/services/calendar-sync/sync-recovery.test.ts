import { activatePro } from '../../../test/support/activate-pro';
import { exportBackupBytes, restoreBackupBytes } from '../../../test/support/backup';
import {
  createSyncingServices,
  syncEventSummaries,
  type SyncTestServices,
} from '../../../test/support/calendar-sync';
import { addDeadline, editDeadline } from '../../../test/support/deadlines';

const EVENT_SUMMARY = '2027-01-15 Studio insurance';

let services: SyncTestServices;
let deadlineId: number;

beforeEach(async () => {
  services = await createSyncingServices();
  deadlineId = await addDeadline(services);
});

/** Runs `action` after the device creates the next event and before the app stores its id. */
function runAfterNextCreation(action: () => Promise<unknown>) {
  const { calendar } = services.platform;
  const createEvent = calendar.createEvent.bind(calendar);
  jest.spyOn(calendar, 'createEvent').mockImplementationOnce(async (event) => {
    const eventId = await createEvent(event);
    await action();
    return eventId;
  });
}

async function syncUntilInterrupted() {
  runAfterNextCreation(() => Promise.reject(new Error('interrupted')));
  await services.calendarSyncService.syncEvents();
}

describe('after an interruption', () => {
  it('leaves one event, and clears the reported failure', async () => {
    const { store } = services.calendarSyncService;
    await syncUntilInterrupted();
    expect(store.getState().hasFailed).toBe(true);

    expect(await syncEventSummaries(services)).toEqual([EVENT_SUMMARY]);
    expect(store.getState().hasFailed).toBe(false);
  });

  it('leaves no event on the old date of a deadline that has moved since', async () => {
    await syncUntilInterrupted();

    await editDeadline(services, deadlineId, { date: '2027-03-01' });

    expect(await syncEventSummaries(services)).toEqual(['2027-03-01 Studio insurance']);
  });

  it('leaves no event for a deadline that was deleted since', async () => {
    await syncUntilInterrupted();

    await services.deadlineService.deleteDeadline(deadlineId);

    expect(await syncEventSummaries(services)).toEqual([]);
  });

  it('keeps the event of an identical deadline', async () => {
    await syncEventSummaries(services);
    await addDeadline(services);

    await syncUntilInterrupted();

    expect(await syncEventSummaries(services)).toEqual([EVENT_SUMMARY, EVENT_SUMMARY]);
  });

  it('does not write on a repeated failure, which would start another sync', async () => {
    await syncUntilInterrupted();
    const onWrite = jest.fn();
    services.database.subscribe(onWrite);

    await syncUntilInterrupted();

    expect(onWrite).not.toHaveBeenCalled();
  });
});

it('applies an edit that is made while the event is being created', async () => {
  runAfterNextCreation(() => editDeadline(services, deadlineId, { title: 'Rent' }));
  await syncEventSummaries(services);

  expect(await syncEventSummaries(services)).toEqual(['2027-01-15 Rent']);
});

it('recreates an event that the user removed when its deadline next changes', async () => {
  await syncEventSummaries(services);
  services.platform.calendar.events.clear();

  await editDeadline(services, deadlineId, { title: 'Rent' });

  expect(await syncEventSummaries(services)).toEqual(['2027-01-15 Rent']);
});

it('recreates a calendar that the user removed', async () => {
  await syncEventSummaries(services);

  await services.platform.calendar.deleteCalendar();

  expect(await syncEventSummaries(services)).toEqual([EVENT_SUMMARY]);
});

describe('after a restore', () => {
  let backupBytes: Uint8Array;

  beforeEach(async () => {
    await syncEventSummaries(services);
    backupBytes = await exportBackupBytes(services);
  });

  async function restoreAndSync({ platform }: SyncTestServices) {
    const restoredServices = await restoreBackupBytes(platform, backupBytes);
    await activatePro(restoredServices);
    return syncEventSummaries(restoredServices);
  }

  it('has one event for each restored deadline on the same phone', async () => {
    await addDeadline(services, { title: 'Added after the backup' });
    await syncEventSummaries(services);

    expect(await restoreAndSync(services)).toEqual([EVENT_SUMMARY]);
  });

  it('replaces the events of another phone, even when the restore did not clear them', async () => {
    const otherServices = await createSyncingServices();
    await addDeadline(otherServices, { title: 'Same event id' });
    await syncEventSummaries(otherServices);
    jest
      .spyOn(otherServices.platform.calendar, 'deleteCalendar')
      .mockRejectedValueOnce(new Error('interrupted'));

    expect(await restoreAndSync(otherServices)).toEqual([EVENT_SUMMARY]);
  });
});
