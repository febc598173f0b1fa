import { createNotifications } from './notifications';

const mockSystem = {
  scheduledIds: [] as number[],
  lastResponse: null as object | null,
  emitResponse: null as ((response: object) => void) | null,
};

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  cancelAllScheduledNotificationsAsync: async () => (mockSystem.scheduledIds = []),
  scheduleNotificationAsync: async (request: { content: { data: { deadlineId: number } } }) =>
    mockSystem.scheduledIds.push(request.content.data.deadlineId),
  getLastNotificationResponse: () => mockSystem.lastResponse,
  clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
  addNotificationResponseReceivedListener(listener: (response: object) => void) {
    mockSystem.emitResponse = listener;
    return { remove: () => (mockSystem.emitResponse = null) };
  },
}));

const HOUR_MS = 60 * 60 * 1000;

const buildReminder = (deadlineId: number, hoursFromNow = deadlineId) => ({
  deadlineId,
  triggerAt: new Date(Date.now() + hoursFromNow * HOUR_MS),
  title: 'Scadenza',
  body: '',
});

const buildResponse = (deadlineId: number) => ({
  notification: { request: { content: { data: { deadlineId } } } },
});

it('leaves out a reminder whose time has passed', async () => {
  await createNotifications().replaceReminders([buildReminder(1, -1), buildReminder(2)]);

  expect(mockSystem.scheduledIds).toEqual([2]);
});

it('keeps only the last of two overlapping replacements', async () => {
  const notifications = createNotifications();

  await Promise.all([
    notifications.replaceReminders([buildReminder(1), buildReminder(2)]),
    notifications.replaceReminders([buildReminder(3)]),
  ]);

  expect(mockSystem.scheduledIds).toEqual([3]);
});

it('reports the tap that launched the app once', () => {
  mockSystem.lastResponse = buildResponse(7);
  const notifications = createNotifications();
  const listener = jest.fn();

  notifications.subscribeToTaps(listener)();
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[7]]);
});

it('reports a tap while the app runs', () => {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);

  mockSystem.emitResponse?.(buildResponse(8));

  expect(listener.mock.calls).toEqual([[8]]);
});
