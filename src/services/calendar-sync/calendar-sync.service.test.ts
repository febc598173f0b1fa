import { DEFAULT_CUSTOMER, DEFAULT_SUPPLIER } from '../../../test/builders/invoice';
import { activatePro, expirePro } from '../../../test/support/activate-pro';
import {
  createSyncingServices,
  syncEventSummaries,
  type SyncTestServices,
} from '../../../test/support/calendar-sync';
import { addDeadline, editDeadline, importInstalments } from '../../../test/support/deadlines';
import { createTestServices } from '../../../test/support/test-services';

let services: SyncTestServices;

const getState = async () => (await services.calendarSyncService.getStatus()).state;

describe('turning sync on', () => {
  beforeEach(async () => {
    services = await createTestServices();
    await addDeadline(services);
  });

  it('requires PRO, and does not prompt without it', async () => {
    await expect(services.calendarSyncService.enableSync()).rejects.toMatchObject({
      code: 'pro-required',
    });
    expect(services.platform.calendar.permission.requestCount).toBe(0);
  });

  it('creates an event for each existing deadline, across batches', async () => {
    for (let index = 0; index < 50; index += 1) await addDeadline(services);
    await activatePro(services);

    await services.calendarSyncService.enableSync();

    expect(await syncEventSummaries(services)).toHaveLength(51);
  });

  it.each([
    [
      'the permission is denied',
      'denied',
      () => (services.platform.calendar.permission.answer = 'denied'),
    ],
    [
      'a local calendar is refused',
      'refused',
      () => (services.platform.calendar.isRefusingCalendar = true),
    ],
    [
      'the new calendar is hidden',
      'refused',
      () => jest.spyOn(services.platform.calendar, 'hasCalendar').mockResolvedValue(false),
    ],
  ])('stays off when %s', async (_, state, arrangeDevice) => {
    await activatePro(services);
    arrangeDevice();

    await services.calendarSyncService.enableSync();

    expect(await syncEventSummaries(services)).toEqual([]);
    expect(await services.calendarSyncService.getStatus()).toEqual({ state, pendingCount: 0 });
  });
});

describe('while sync is on', () => {
  beforeEach(async () => {
    services = await createSyncingServices();
  });

  it('describes an imported instalment in its event', async () => {
    const { deadlineIds } = await importInstalments(services);

    await services.calendarSyncService.syncEvents();

    expect([...services.platform.calendar.events.values()]).toContainEqual({
      title: 'Tipografia Aurora',
      date: '2027-01-15',
      notes: `Outgoing: €61.00\nInvoice 418\nFaldone #${deadlineIds[0]}`,
    });
  });

  it('follows an edit, a tick and a deletion', async () => {
    const deadlineId = await addDeadline(services);
    await syncEventSummaries(services);

    await editDeadline(services, deadlineId, { title: 'Rent', date: '2027-03-01' });
    expect(await syncEventSummaries(services)).toEqual(['2027-03-01 Rent']);

    await services.deadlineService.setDeadlineDone(deadlineId, true);
    expect(await syncEventSummaries(services)).toEqual(['2027-03-01 ✓ Rent']);

    await services.deadlineService.deleteDeadline(deadlineId);
    expect(await syncEventSummaries(services)).toEqual([]);
  });

  it('deletes the events of a deleted invoice', async () => {
    const { invoiceId } = await importInstalments(services);
    await syncEventSummaries(services);

    await services.documentService.deleteDocuments([invoiceId]);

    expect(await syncEventSummaries(services)).toEqual([]);
  });

  it('renames the events when the counterparty changes', async () => {
    await importInstalments(services);
    await syncEventSummaries(services);

    await services.ownIdService.setOwnVatId(DEFAULT_SUPPLIER.vatId);

    expect(await syncEventSummaries(services)).toContain(`2027-01-15 ${DEFAULT_CUSTOMER.name}`);
  });

  it('records only the deadline whose event changes', async () => {
    const { deadlineIds } = await importInstalments(services);
    await syncEventSummaries(services);

    await editDeadline(services, deadlineIds[1], { reminderMinutes: 0 });
    await services.deadlineService.setDeadlineDone(deadlineIds[0], true);

    expect(await services.calendarSyncService.getStatus()).toMatchObject({ pendingCount: 1 });
  });

  it('pauses when PRO lapses and catches up when it returns', async () => {
    const deadlineId = await addDeadline(services);
    await syncEventSummaries(services);
    await expirePro(services);

    await editDeadline(services, deadlineId, { date: '2027-03-01' });
    expect(await syncEventSummaries(services)).toEqual(['2027-01-15 Studio insurance']);

    await activatePro(services);
    expect(await syncEventSummaries(services)).toEqual(['2027-03-01 Studio insurance']);
  });

  it('removes the events when turned off, also without PRO', async () => {
    await addDeadline(services);
    await syncEventSummaries(services);
    await expirePro(services);

    await services.calendarSyncService.disableSync();

    expect(await syncEventSummaries(services)).toEqual([]);
    expect(await getState()).toBe('off');
  });

  it('turns off when the permission is revoked, and creates no duplicate when turned on again', async () => {
    const { permission } = services.platform.calendar;
    await addDeadline(services);
    await syncEventSummaries(services);

    permission.status = 'denied';
    await syncEventSummaries(services);
    expect(await getState()).toBe('denied');

    permission.status = 'granted';
    await services.calendarSyncService.enableSync();
    expect(await syncEventSummaries(services)).toHaveLength(1);
  });
});
