import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { activatePro } from '../../../test/support/activate-pro';
import { addDeadline, importInstalments } from '../../../test/support/deadlines';
import { captureAppState } from '../../../test/support/phone';
import { pressButton } from '../../../test/support/press-button';
import { renderApp } from '../../../test/support/render-app';
import { createTestServices } from '../../../test/support/test-services';

let services: Awaited<ReturnType<typeof createTestServices>>;

beforeEach(async () => {
  services = await createTestServices();
});

async function openCalendar() {
  await renderApp(services);
  await userEvent.press(screen.getByRole('tab', { name: 'Calendar' }));
}

it("lowers the month's amount when an instalment is ticked, and restores it on undo", async () => {
  await importInstalments(services);
  await openCalendar();
  await pressButton('Friday 15 January 2027, 1 deadline, Within 7 days');

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Done: Tipografia Aurora' }));
  expect(await screen.findByText('Nothing to pay this month')).toBeVisible();

  await pressButton('Undo');
  expect(await screen.findByText('€61.00 to pay this month')).toBeVisible();
});

it('lists the overdue deadlines of earlier months, and the rest on request', async () => {
  for (const day of [1, 2, 3, 4]) await addDeadline(services, { date: `2026-12-0${day}` });
  await openCalendar();
  expect(await screen.findAllByTestId('deadline-row')).toHaveLength(3);

  await pressButton(/Show more/);

  expect(await screen.findByText('40 days late')).toBeVisible();
});

it('explains denied notifications, and schedules the reminders once the settings allow them', async () => {
  const emitAppState = captureAppState();
  const { notifications, device } = services.platform;
  notifications.permission.answer = 'denied';
  await importInstalments(services);
  await openCalendar();

  await pressButton('Allow notifications');
  await pressButton('Open settings');
  expect(device.systemSettingsOpenCount).toBe(1);

  notifications.permission.status = 'granted';
  await act(async () => emitAppState('active'));
  await waitFor(() => expect(notifications.reminders).toHaveLength(2));
  expect(screen.queryByText('Reminders cannot be shown')).toBeNull();
});

it('leaves sync off and says why when the calendar permission is denied', async () => {
  await activatePro(services);
  services.platform.calendar.permission.answer = 'denied';
  await openCalendar();

  await userEvent.press(await screen.findByRole('switch'));

  expect(await screen.findByText(/no access to your calendar/)).toBeVisible();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

it("opens the day's list from a reminder that covers several deadlines", async () => {
  const deadlineId = await addDeadline(services, { date: '2027-02-03', reminderMinutes: 0 });
  await addDeadline(services, { date: '2027-02-03', reminderMinutes: 0 });
  await renderApp(services);

  await act(async () => services.platform.notifications.tapReminder(deadlineId));

  expect(await screen.findAllByTestId('deadline-row')).toHaveLength(2);
});
