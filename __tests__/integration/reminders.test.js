import {
  advanceTimeTo,
  killProcess,
  launchPhone,
  relaunchPhone,
  scheduleRouteAt,
} from './phoneHarness';
import { notificationControls } from './libraries/expoNotifications';
import { subscribeToReminderTaps } from '../../store/scheduledRoutes/openThunks';
import { deleteScheduledRoute } from '../../store/scheduledRoutes/thunks';
import { getLocalTimeMs } from '../store/storeHarness';

const { listShownContents, tapNotification } = notificationControls;

let app;
let item;
beforeEach(async () => {
  app = await launchPhone();
  item = await scheduleRouteAt(app, '09:00');
});

test.each([
  ['08:59', []],
  ['09:00', [{ title: 'Time for your walk' }]],
])('with the app closed, the system shows at %s: %j', async (clockTime, expected) => {
  await killProcess(app);
  await advanceTimeTo(clockTime);
  expect(listShownContents()).toMatchObject(expected);
});

test.each([
  ['09:59', 0],
  ['10:00', 1],
])(
  'after a move to 10:00, at %s the system has shown %i reminders',
  async (clockTime, expected) => {
    await scheduleRouteAt(app, '10:00', { scheduledRouteId: item.id });
    await advanceTimeTo(clockTime);
    expect(listShownContents()).toHaveLength(expected);
  },
);

test('the reminder of a deleted route is never shown', async () => {
  await app.dispatch(deleteScheduledRoute(item.id));
  await advanceTimeTo('09:00');
  expect(listShownContents()).toEqual([]);
});

test('a tap that cold-starts the app opens the route once', async () => {
  await killProcess(app);
  await advanceTimeTo('09:05');
  const onOpen = jest.fn();

  tapNotification();
  (await relaunchPhone(app)).dispatch(subscribeToReminderTaps(onOpen));

  expect(onOpen.mock.calls).toMatchObject([
    [{ routeId: item.routeId, startMs: getLocalTimeMs('09:00') }],
  ]);
});

test('a reminder that was tapped and then moved opens the route again', async () => {
  const onOpen = jest.fn();
  app.dispatch(subscribeToReminderTaps(onOpen));
  await advanceTimeTo('09:00');
  tapNotification();
  await scheduleRouteAt(app, '09:30', { scheduledRouteId: item.id });
  await advanceTimeTo('09:30');

  tapNotification();

  expect(onOpen).toHaveBeenCalledTimes(2);
});

test('a tap after a change of time zone is replayed at the next launch only', async () => {
  const onOpen = jest.fn();
  app.dispatch(subscribeToReminderTaps(jest.fn()));
  await advanceTimeTo('09:00');
  app.device.setHasTimeZoneChanged(true);
  tapNotification();
  app.device.setHasTimeZoneChanged(false);

  for (const clockTime of ['09:01', '09:02']) {
    await killProcess(app);
    app = await relaunchPhone(app);
    app.dispatch(subscribeToReminderTaps(onOpen));
    await advanceTimeTo(clockTime);
  }

  expect(onOpen).toHaveBeenCalledTimes(1);
});

test('a launch after the reminder fired schedules nothing in the past', async () => {
  await killProcess(app);
  await advanceTimeTo('09:05');
  await relaunchPhone(app);
  expect(app.log.reports).toEqual([]);
});
