import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { DISCLAIMER_VERSION } from '@/services/legal/disclaimer';

import { addDeadline, importInstalments } from '../../../test/support/deadlines';
import { pressButton } from '../../../test/support/press-button';
import { launchApp, renderApp } from '../../../test/support/render-app';
import { createTestServices, TEST_NOW } from '../../../test/support/test-services';

let services: Awaited<ReturnType<typeof createTestServices>>;

beforeEach(async () => {
  services = await createTestServices();
});

it('adds a deadline on the selected day, and asks for the permission of its reminder', async () => {
  const { notifications } = services.platform;
  await renderApp(services);
  await userEvent.press(screen.getByRole('tab', { name: 'Calendar' }));
  await pressButton('Wednesday 20 January 2027');
  await pressButton('Add a deadline');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Refund');
  fireEvent.changeText(screen.getByLabelText(/^Amount/), '340,5');
  await userEvent.press(screen.getByRole('radio', { name: 'To collect' }));
  expect(notifications.permission.requestCount).toBe(0);

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Refund, €340.50, To collect' })).toBeVisible();
  expect(notifications.reminders).toMatchObject([{ triggerAt: new Date(2027, 0, 19, 9) }]);
});

it('keeps the typed text after a validation error and after a failed save', async () => {
  const { navigate } = await renderApp(services);
  await navigate('DeadlineForm');
  fireEvent.changeText(await screen.findByLabelText(/^Amount/), '340');
  await pressButton('Save');
  expect(await screen.findByText('Enter a title.')).toBeVisible();

  fireEvent.changeText(screen.getByLabelText('Title'), 'Rent');
  services.platform.sqlite.beforeStatement = (sql) => {
    if (sql.startsWith('INSERT INTO deadlines')) throw new Error('SQLITE_FULL');
  };
  await pressButton('Save');

  expect(await screen.findByText(/The change was not saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Rent')).toBeVisible();
  expect(screen.getByDisplayValue('340')).toBeVisible();
});

it("opens an instalment's invoice, and offers no amount or link to edit", async () => {
  const { invoiceId, deadlineIds } = await importInstalments(services);
  const { navigate, navigationRef } = await renderApp(services);
  await navigate('DeadlineForm', { deadlineId: deadlineIds[0] });
  await screen.findByText('418 · instalment 1 of 2');
  expect(screen.queryByLabelText(/^(Amount in euros|Linked document)/)).toBeNull();

  await pressButton(/Open the invoice/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'InvoiceDetail',
    params: { documentId: invoiceId },
  });
});

it('deletes a deadline after a confirmation, and cancels its reminder', async () => {
  const { notifications } = services.platform;
  notifications.permission.status = 'granted';
  const deadlineId = await addDeadline(services, { reminderMinutes: 0 });
  const { navigate, navigationRef } = await renderApp(services);
  await waitFor(() => expect(notifications.reminders).toHaveLength(1));
  await navigate('DeadlineForm', { deadlineId });

  await pressButton('Delete deadline');
  await userEvent.press(
    within(await screen.findByTestId('dialog')).getByRole('button', { name: 'Delete' }),
  );

  await waitFor(() => expect(notifications.reminders).toEqual([]));
  expect(navigationRef.getCurrentRoute()?.name).toBe('Documents');
});

it('opens the deadline of the reminder that launched the app', async () => {
  const deadlineId = await addDeadline(services, { title: 'Rent', reminderMinutes: 0 });
  await services.preferenceService.updatePreferences({
    acceptedDisclaimer: { version: DISCLAIMER_VERSION, acceptedAt: TEST_NOW.toISOString() },
  });
  services.platform.notifications.tapReminder(deadlineId);

  await launchApp(services.platform);

  expect(await screen.findByDisplayValue('Rent')).toBeVisible();
});

it('says so when the deadline of a tapped reminder no longer exists', async () => {
  await renderApp(services);

  await act(async () => services.platform.notifications.tapReminder(999));

  expect(await screen.findByText('This deadline no longer exists')).toBeVisible();
});
