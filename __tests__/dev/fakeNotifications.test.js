import { createFakeNotifications } from '../../dev/fakeNotifications';

const THIRTY_DAYS_MS = 30 * 24 * 3_600_000;

let notifications;

const scheduleReminderAfter = (delayMs) =>
  notifications.scheduleReminder({
    id: 'reminder-1',
    fireAtMs: Date.now() + delayMs,
    scheduledRouteId: 'scheduled-1',
  });

beforeEach(() => {
  jest.useFakeTimers();
  notifications = createFakeNotifications();
  notifications.setPermission('granted');
});

afterEach(() => jest.useRealTimers());

test.each([60_000, THIRTY_DAYS_MS])('a reminder fires after exactly %i ms', async (delayMs) => {
  await scheduleReminderAfter(delayMs);

  jest.advanceTimersByTime(delayMs - 1);
  expect(notifications.getFiredReminders()).toHaveLength(0);
  jest.advanceTimersByTime(1);
  expect(notifications.getFiredReminders()).toHaveLength(1);
});

test('a cancelled reminder never fires', async () => {
  await scheduleReminderAfter(60_000);
  await notifications.cancelReminder('reminder-1');

  jest.runAllTimers();

  expect(notifications.getFiredReminders()).toEqual([]);
});

test('a tap with no subscriber reaches only the first later subscriber', async () => {
  const listener = jest.fn();
  await scheduleReminderAfter(60_000);
  jest.runAllTimers();

  notifications.tapReminder('reminder-1');
  notifications.subscribeToReminderTaps(listener);
  notifications.subscribeToReminderTaps(listener);

  expect(listener.mock.calls).toEqual([['scheduled-1']]);
});
