import { addCalendarDays } from '@/lib/dates';
import { MAX_PENDING_REMINDER_COUNT } from '@/platform/notifications';

import { addDeadline, editDeadline, importInstalments } from '../../../test/support/deadlines';
import { createTestServices } from '../../../test/support/test-services';
import { withTimeZone } from '../../../test/support/time-zone';

const DAY_MINUTES = 1440;

let services: Awaited<ReturnType<typeof createTestServices>>;

beforeEach(async () => {
  services = await createTestServices();
  services.platform.notifications.permission.status = 'granted';
});

async function syncReminders() {
  await services.reminderService.syncReminders();
  return services.platform.notifications.reminders;
}

const syncTriggerTimes = async () => (await syncReminders()).map(({ triggerAt }) => triggerAt);

it('reminds at 9:00 on the day before an imported deadline, with no name or amount', async () => {
  const { deadlineIds } = await importInstalments(services);

  expect((await syncReminders())[0]).toEqual({
    deadlineId: deadlineIds[0],
    triggerAt: new Date(2027, 0, 14, 9),
    title: 'A deadline is due tomorrow',
    body: 'Tap to see it in Faldone.',
  });
});

it('applies a new default only to the deadlines whose reminder was never chosen', async () => {
  const { deadlineIds } = await importInstalments(services);
  await editDeadline(services, deadlineIds[0], { reminderMinutes: 0 });
  await editDeadline(services, deadlineIds[1], { title: 'Balance' });

  await services.reminderService.setDefaultReminder(7 * DAY_MINUTES);

  expect(await syncTriggerTimes()).toEqual([new Date(2027, 0, 15, 9), new Date(2027, 1, 8, 9)]);
});

it('schedules none for imported deadlines when the default is none', async () => {
  await importInstalments(services);

  await services.reminderService.setDefaultReminder(null);

  expect(await syncReminders()).toEqual([]);
});

it('schedules none for a past deadline or a past reminder time', async () => {
  await addDeadline(services, { date: '2027-01-09', reminderMinutes: 0 });
  await addDeadline(services, { date: '2027-01-10', reminderMinutes: 0 });
  await addDeadline(services, { date: '2027-01-12', reminderMinutes: 3 * DAY_MINUTES });

  expect(await syncReminders()).toEqual([]);
});

it('cancels the reminders of a paid invoice and restores them when it is reopened', async () => {
  const { invoiceId } = await importInstalments(services);
  await syncReminders();

  await services.paymentService.setPaymentStatus([invoiceId], 'paid');
  expect(await syncReminders()).toEqual([]);

  await services.paymentService.setPaymentStatus([invoiceId], 'unpaid');
  expect(await syncReminders()).toHaveLength(2);
});

it('cancels the reminders of a deleted invoice', async () => {
  const { invoiceId } = await importInstalments(services);
  await syncReminders();

  await services.documentService.deleteDocuments([invoiceId]);

  expect(await syncReminders()).toEqual([]);
});

it('sends one notification for the deadlines of one day', async () => {
  const deadlineId = await addDeadline(services, { reminderMinutes: 3 * DAY_MINUTES });
  await addDeadline(services, { reminderMinutes: 3 * DAY_MINUTES });

  expect(await syncReminders()).toMatchObject([{ title: '2 deadlines are due in 3 days' }]);
  expect(await services.reminderService.findReminderTarget(deadlineId)).toEqual({
    date: '2027-01-15',
    isGroup: true,
  });
});

it('keeps the nearest within the limit and refills as time passes', async () => {
  for (let dayCount = MAX_PENDING_REMINDER_COUNT; dayCount >= 0; dayCount -= 1) {
    await addDeadline(services, {
      date: addCalendarDays('2027-01-11', dayCount),
      reminderMinutes: 0,
    });
  }
  expect(await syncReminders()).toHaveLength(MAX_PENDING_REMINDER_COUNT);
  expect((await syncTriggerTimes()).at(-1)).toEqual(new Date(2027, 2, 15, 9));

  services.platform.clock.setNow(new Date(2027, 0, 11, 12));

  expect((await syncTriggerTimes()).at(-1)).toEqual(new Date(2027, 2, 16, 9));
});

it('does not reschedule after a write that changes no reminder', async () => {
  const deadlineId = await addDeadline(services, { reminderMinutes: 0 });
  const reminders = await syncReminders();

  await editDeadline(services, deadlineId, { title: 'Rent' });

  expect(await syncReminders()).toBe(reminders);
});

it('schedules again after a replacement fails', async () => {
  await addDeadline(services, { reminderMinutes: 0 });
  jest
    .spyOn(services.platform.notifications, 'replaceReminders')
    .mockRejectedValueOnce(new Error('scheduling failed'));
  await expect(syncReminders()).rejects.toThrow('scheduling failed');

  expect(await syncReminders()).toHaveLength(1);
});

it('prompts only on request, and then schedules', async () => {
  const { notifications } = services.platform;
  notifications.permission.status = 'undetermined';
  await importInstalments(services);
  expect(await syncReminders()).toEqual([]);
  expect(notifications.permission.requestCount).toBe(0);

  expect(await services.reminderService.requestPermission()).toBe(true);

  expect(notifications.reminders).toHaveLength(2);
});

it.each([
  ['Europe/Rome', '2027-03-28', 0, '2027-03-28T07:00:00Z'],
  ['Europe/Rome', '2027-03-28', 1, '2027-03-27T08:00:00Z'],
  ['Europe/Rome', '2027-11-02', 3, '2027-10-30T07:00:00Z'],
  // Summer time starts at midnight there, so the date has no 0:00.
  ['America/Santiago', '2027-09-05', 0, '2027-09-05T12:00:00Z'],
  ['Pacific/Kiritimati', '2027-02-01', 0, '2027-01-31T19:00:00Z'],
])('reminds at 9:00 in %s for %s, %d days before', async (timeZone, date, dayCount, instant) => {
  await addDeadline(services, { date, reminderMinutes: dayCount * DAY_MINUTES });

  expect(await withTimeZone(timeZone, syncTriggerTimes)).toEqual([new Date(instant)]);
});

it('reschedules after the time zone changes', async () => {
  await addDeadline(services, { reminderMinutes: 0 });
  await withTimeZone('Europe/Rome', syncReminders);

  expect(await withTimeZone('America/New_York', syncTriggerTimes)).toEqual([
    new Date('2027-01-15T14:00:00Z'),
  ]);
});
