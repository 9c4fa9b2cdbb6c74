import range from 'lodash/range';

import { flushPromises, getLocalTimeMs, launchApp, launchAppAtHome } from './storeHarness';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { placeDeleted } from '../../store/places/slice';
import { selectPlanView } from '../../store/plan/viewSelectors';
import { openScheduledRoute } from '../../store/scheduledRoutes/openThunks';
import { syncReminders } from '../../store/scheduledRoutes/reminders';
import { selectScheduledRouteViews } from '../../store/scheduledRoutes/selectors';
import {
  cancelScheduledRoute,
  deleteScheduledRoute,
  markRouteStarted,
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
  return app.select(selectScheduledRouteViews)[0];
}

function getCounts() {
  return {
    itemCount: app.select(selectScheduledRouteViews).length,
    reminderCount: app.notifications.getPendingReminders().length,
    eventCount: app.calendar.getEvents().length,
  };
}

function openDirectionsAt(clockTime) {
  jest.setSystemTime(getLocalTimeMs(clockTime));
  return app.dispatch(markRouteStarted(route.id));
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

  test('reports a failure when storage refuses the write', async () => {
    app.storage.setCapacity(0);
    expect(await scheduleRouteAt(START_MS)).toMatchObject({ error: 'writeFailed' });
  });

  test('the 51st item removes the route of the oldest finished one only', async () => {
    await Promise.all(range(50).map((index) => scheduleRouteAt(START_MS + index * MINUTE_MS)));
    await app.dispatch(cancelScheduledRoute(app.select(selectScheduledRouteViews)[1].id));
    await app.dispatch(cancelScheduledRoute(app.select(selectScheduledRouteViews)[2].id));
    await scheduleRouteAt(START_MS + HOUR_MS);
    const items = app.select(selectScheduledRouteViews);
    expect(items.filter((item) => item.route === null)).toEqual([items[1]]);
  });

  test('schedules once on a double tap', async () => {
    await Promise.all([scheduleRouteAt(START_MS), scheduleRouteAt(START_MS)]);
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

  test.each([
    ['09:59', 'scheduled'],
    ['10:00', 'expired'],
  ])('at %s is %s', (clockTime, status) => {
    app.setTime(getLocalTimeMs(clockTime));
    expect(getFirstItem().status).toBe(status);
  });

  test('is scheduled again once a clock that was a day ahead is corrected', async () => {
    app.setTime(getLocalTimeMs('06:00', 1));
    app = await app.restart();
    app.setTime(getLocalTimeMs('06:01'));
    expect(getFirstItem()).toMatchObject({ status: 'scheduled', route: { id: route.id } });
  });

  test('stays scheduled after directions at 08:05', () => {
    openDirectionsAt('08:05');
    expect(getFirstItem().status).toBe('scheduled');
  });

  test('keeps its reminder and its event when directions make it done', async () => {
    openDirectionsAt('08:55');
    await app.dispatch(syncReminders());
    expect(getFirstItem().status).toBe('done');
    expect(getCounts()).toEqual({ itemCount: 1, reminderCount: 1, eventCount: 1 });
  });

  test('is stored as done although no timer runs after the maps app opens', async () => {
    await app.flushWrites();
    await openDirectionsAt('08:55');
    jest.clearAllTimers();
    app = await launchApp(app.services);
    expect(getFirstItem().status).toBe('done');
  });

  test('loses its reminder and its event when cancelled', async () => {
    await app.dispatch(cancelScheduledRoute(id));
    expect(getFirstItem()).toMatchObject({ status: 'cancelled', reminderId: null });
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

  test('is deleted with calendar access off, and the user is told that its event remains', async () => {
    app.calendar.setPermission('denied');
    expect(await app.dispatch(deleteScheduledRoute(id))).toMatchObject({
      notice: { code: 'eventNotRemoved' },
    });
    expect(getCounts()).toEqual({ itemCount: 0, reminderCount: 0, eventCount: 1 });
  });

  test('cancelled with calendar access off, loses its event when deleted with access on', async () => {
    app.calendar.setPermission('denied');
    await app.dispatch(cancelScheduledRoute(id));
    app.calendar.setPermission('granted');
    await app.dispatch(deleteScheduledRoute(id));
    expect(getCounts()).toEqual(NOTHING_SCHEDULED);
  });

  test('stays whole when its reminder cannot be cancelled', async () => {
    jest.spyOn(app.notifications, 'cancelReminder').mockRejectedValue(new Error('Native failure.'));
    expect(await app.dispatch(deleteScheduledRoute(id))).toMatchObject({ error: 'scheduleFailed' });
    expect(getCounts()).toEqual({ itemCount: 1, reminderCount: 1, eventCount: 1 });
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
    ['cancelling', () => app.dispatch(cancelScheduledRoute(id))],
    ['deleting', () => app.dispatch(deleteScheduledRoute(id))],
    ['scheduling another', () => scheduleRouteAt(START_MS + HOUR_MS)],
  ])('after a lapse stays as it is, and %s needs Plus', async (_, changeSchedule) => {
    await app.setTier('starter');
    expect(await changeSchedule()).toMatchObject({ status: 'plusRequired' });
    expect(getCounts()).toEqual({ itemCount: 1, reminderCount: 1, eventCount: 1 });
  });
});
