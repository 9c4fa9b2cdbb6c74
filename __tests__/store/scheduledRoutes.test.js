import range from 'lodash/range';

import { flushPromises, getLocalTimeMs, launchApp, launchAppAtHome } from './storeHarness';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { placeDeleted } from '../../store/places/slice';
import { openDirections } from '../../store/plan/exportThunks';
import { selectPlanView } from '../../store/plan/viewSelectors';
import {
  openScheduledRoute,
  subscribeToReminderTaps,
} from '../../store/scheduledRoutes/openThunks';
import { selectScheduledRoutes } from '../../store/scheduledRoutes/slice';
import {
  cancelScheduledRoute,
  deleteScheduledRoute,
  scheduleRoute,
} from '../../store/scheduledRoutes/thunks';
import { createRoute } from '../support/builders';

const START_MS = getLocalTimeMs('09:00');
const NOTHING_SCHEDULED = { itemCount: 0, reminderCount: 0, eventCount: 0 };

let app;
let place;
let route;
beforeEach(async () => {
  app = await launchAppAtHome({ tier: 'plus' });
  ({ place, selectedRoute: route } = app.getPlanView());
});

function scheduleRouteAt(startMs, options) {
  return app.dispatch(
    scheduleRoute({ place, route, startMs, hasReminder: true, hasCalendarEvent: true, ...options }),
  );
}

function getFirstItem() {
  return app.select(selectScheduledRoutes)[0];
}

function getCounts() {
  return {
    itemCount: app.select(selectScheduledRoutes).length,
    reminderCount: app.notifications.getPendingReminders().length,
    eventCount: app.calendar.getEvents().length,
  };
}

function openDirectionsAt(clockTime) {
  jest.setSystemTime(getLocalTimeMs(clockTime));
  return app.dispatch(openDirections({ routeId: route.id, url: 'maps://route' }));
}

describe('scheduling', () => {
  test('creates a reminder at the start and an event for the route’s duration', async () => {
    expect(await scheduleRouteAt(START_MS)).toEqual({ status: 'success' });
    expect(getFirstItem()).toMatchObject({ status: 'scheduled', routeId: route.id });
    expect(app.notifications.getPendingReminders()).toMatchObject([{ fireAtMs: START_MS }]);
    expect(app.calendar.getEvents()).toMatchObject([
      { startMs: START_MS, endMs: getLocalTimeMs('09:36'), location: 'Home' },
    ]);
  });

  test('creates neither when neither is asked for', async () => {
    await scheduleRouteAt(START_MS, { hasReminder: false, hasCalendarEvent: false });
    expect(getCounts()).toEqual({ itemCount: 1, reminderCount: 0, eventCount: 0 });
  });

  test('refuses a past time before it asks for a permission', async () => {
    expect(await scheduleRouteAt(getLocalTimeMs('05:59'))).toMatchObject({ error: 'pastTime' });
    expect(await app.notifications.getPermission()).toBe('undetermined');
  });

  test('refuses a time that passes during the permission prompt', async () => {
    const result = scheduleRouteAt(getLocalTimeMs('06:01'));
    jest.setSystemTime(getLocalTimeMs('06:02'));
    expect(await result).toMatchObject({ error: 'pastTime' });
    expect(getCounts()).toEqual(NOTHING_SCHEDULED);
  });

  test.each(['notifications', 'calendar'])('creates nothing if %s is denied', async (name) => {
    app[name].setPermission('denied');
    expect(await scheduleRouteAt(START_MS)).toEqual({ status: 'failure', error: `${name}Denied` });
    expect(getCounts()).toEqual(NOTHING_SCHEDULED);
  });

  test.each([
    ['notifications', 'scheduleReminder'],
    ['calendar', 'createEvent'],
  ])('leaves no orphan when %s.%s fails', async (serviceName, methodName) => {
    jest.spyOn(app[serviceName], methodName).mockRejectedValue(new Error('Native failure.'));
    expect(await scheduleRouteAt(START_MS)).toMatchObject({ error: 'scheduleFailed' });
    expect(getCounts()).toEqual(NOTHING_SCHEDULED);
  });

  test('schedules once on a double tap', async () => {
    await Promise.all([scheduleRouteAt(START_MS), scheduleRouteAt(START_MS)]);
    expect(getCounts()).toEqual({ itemCount: 1, reminderCount: 1, eventCount: 1 });
  });

  test('refuses a duplicate', async () => {
    await scheduleRouteAt(START_MS);
    expect(await scheduleRouteAt(START_MS)).toMatchObject({ error: 'duplicate' });
    expect(getCounts()).toEqual({ itemCount: 1, reminderCount: 1, eventCount: 1 });
  });

  test('keeps both of two concurrent requests for different times', async () => {
    await Promise.all([scheduleRouteAt(START_MS), scheduleRouteAt(START_MS + HOUR_MS)]);
    expect(getCounts()).toEqual({ itemCount: 2, reminderCount: 2, eventCount: 2 });
  });

  test('allows 50 pending routes, also under concurrent requests', async () => {
    const results = await Promise.all(
      range(51).map((index) => scheduleRouteAt(START_MS + index * MINUTE_MS)),
    );
    expect(results[50]).toMatchObject({ error: 'pendingLimit' });
    expect(getCounts()).toEqual({ itemCount: 50, reminderCount: 50, eventCount: 50 });
  });

  test('does not count a cancelled route towards the 50', async () => {
    await Promise.all(range(50).map((index) => scheduleRouteAt(START_MS + index * MINUTE_MS)));
    await app.dispatch(cancelScheduledRoute(getFirstItem().id));
    expect(await scheduleRouteAt(START_MS)).toEqual({ status: 'success' });
  });
});

test('50 routes of 2,700 points fit in Android’s 2 MB value limit and reopen unchanged', async () => {
  const polyline = range(2700).map((index) => [
    (-34_910_001 + index * 71) / 1e6,
    (-156_150_001 - index * 83) / 1e6,
  ]);
  for (const index of range(50)) {
    await scheduleRouteAt(START_MS + index * MINUTE_MS, { route: { ...route, polyline } });
  }
  app = await app.restart();
  expect(app.storage.getEntries()['persist:scheduledRoutes'].length).toBeLessThan(2_000_000);
  expect(getFirstItem().route.polyline).toEqual(polyline);
});

describe('a route scheduled for 09:00', () => {
  let id;
  beforeEach(async () => {
    await scheduleRouteAt(START_MS);
    ({ id } = getFirstItem());
  });

  test('expires at 10:00 and drops its geometry', () => {
    app.setTime(getLocalTimeMs('09:59'));
    expect(getFirstItem().status).toBe('scheduled');
    app.setTime(getLocalTimeMs('10:00'));
    expect(getFirstItem()).toMatchObject({ status: 'expired', route: null });
  });

  test.each([
    ['07:59', 'scheduled'],
    ['08:00', 'done'],
    ['09:59', 'done'],
    ['10:01', 'expired'],
  ])('after directions at %s is %s', async (clockTime, status) => {
    await openDirectionsAt(clockTime);
    expect(getFirstItem().status).toBe(status);
  });

  test('loses its reminder and keeps its event when done', async () => {
    await openDirectionsAt('08:30');
    expect(getCounts()).toEqual({ itemCount: 1, reminderCount: 0, eventCount: 1 });
  });

  test('is stored as done although no timer runs after the maps app opens', async () => {
    await app.flushWrites();
    await openDirectionsAt('08:30');
    jest.clearAllTimers();
    app = await launchApp(app.services);
    expect(getFirstItem().status).toBe('done');
  });

  test('stays scheduled when the maps app does not open', async () => {
    jest.spyOn(app.device, 'openUrl').mockRejectedValue(new Error('No handler.'));
    expect(await openDirectionsAt('09:00')).toMatchObject({ error: 'directionsFailed' });
    expect(getFirstItem().status).toBe('scheduled');
  });

  test('loses its reminder, its event and its geometry when cancelled', async () => {
    await app.dispatch(cancelScheduledRoute(id));
    expect(getFirstItem()).toMatchObject({ status: 'cancelled', route: null });
    expect(getCounts()).toEqual({ itemCount: 1, reminderCount: 0, eventCount: 0 });
  });

  test('leaves nothing when deleted after a restart', async () => {
    app = await app.restart();
    await app.dispatch(deleteScheduledRoute(id));
    expect(getCounts()).toEqual(NOTHING_SCHEDULED);
  });

  test('can be deleted twice', async () => {
    await app.dispatch(deleteScheduledRoute(id));
    expect(await app.dispatch(deleteScheduledRoute(id))).toEqual({ status: 'success' });
  });

  test('stays listed until its event has been removed', async () => {
    app.calendar.setPermission('denied');
    const result = await app.dispatch(deleteScheduledRoute(id));
    expect(result).toMatchObject({ error: 'unscheduleFailed' });
    expect(getFirstItem()).toMatchObject({ calendarEventId: 'event-1' });
    app.calendar.setPermission('granted');
    await app.dispatch(deleteScheduledRoute(id));
    expect(getCounts()).toEqual(NOTHING_SCHEDULED);
  });

  test('opens with fresh air data after its place and its route are gone', async () => {
    app.dispatch(placeDeleted({ placeId: place.id }));
    app.api.setRoutes([createRoute({ id: 'other' })]);
    app.api.setAqi(65);
    const query = app.dispatch(openScheduledRoute(id));
    await flushPromises();
    expect(app.select(selectPlanView, query)).toMatchObject({
      startMs: START_MS,
      selectedRoute: { id: route.id, estAqi: 65 },
    });
  });

  test.each([
    ['09:05', 'its route', expect.objectContaining({ startMs: START_MS })],
    ['10:05', 'nothing', null],
  ])('a cold-start tap on its reminder at %s opens %s', async (clockTime, _, expectedQuery) => {
    await jest.advanceTimersByTimeAsync(getLocalTimeMs(clockTime) - Date.now());
    app.notifications.tapReminder('reminder-1');
    const onOpen = jest.fn();
    (await app.restart()).dispatch(subscribeToReminderTaps(onOpen));
    expect(onOpen.mock.calls).toEqual([[expectedQuery]]);
  });

  test.each([
    ['cancelling', () => app.dispatch(cancelScheduledRoute(id))],
    ['deleting', () => app.dispatch(deleteScheduledRoute(id))],
    ['scheduling another', () => scheduleRouteAt(START_MS + HOUR_MS)],
  ])('after a lapse stays as it is, and %s needs Plus', async (_, changeSchedule) => {
    await app.setTier('starter');
    expect(await changeSchedule()).toMatchObject({ status: 'plusRequired' });
    expect(getCounts()).toEqual({ itemCount: 1, reminderCount: 1, eventCount: 1 });
  });
});
