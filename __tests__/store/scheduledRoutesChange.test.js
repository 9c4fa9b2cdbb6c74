import { getLocalTimeMs, launchAppAtHome, WORK } from './storeHarness';
import { selectNearestPendingItem } from '../../store/scheduledRoutes/selectors';
import { selectScheduledRoutes } from '../../store/scheduledRoutes/slice';
import { scheduleRoute } from '../../store/scheduledRoutes/thunks';

const ORIGINAL_START_MS = getLocalTimeMs('09:00');
const NEW_START_MS = getLocalTimeMs('18:00');

let app;
let options;
beforeEach(async () => {
  app = await launchAppAtHome({ tier: 'plus' });
  const { place, selectedRoute: route } = app.getPlanView();
  options = { place, route, startMs: ORIGINAL_START_MS, hasReminder: true, hasCalendarEvent: true };
});

const addSchedule = (changes) => app.dispatch(scheduleRoute({ ...options, ...changes }));

function changeSchedule(changes) {
  const [{ id }] = app.select(selectScheduledRoutes);
  return addSchedule({ scheduledRouteId: id, ...changes });
}

function getStartTimes() {
  return {
    items: app.select(selectScheduledRoutes).map(({ startAt }) => Date.parse(startAt)),
    reminders: app.notifications.getPendingReminders().map(({ fireAtMs }) => fireAtMs),
    events: app.calendar.getEvents().map(({ startMs }) => startMs),
  };
}

const createStartTimes = (startMs) => ({
  items: [startMs],
  reminders: [startMs],
  events: [startMs],
});

test('a new time moves the item, its reminder and its event', async () => {
  await addSchedule();
  await changeSchedule({ startMs: NEW_START_MS });
  expect(getStartTimes()).toEqual(createStartTimes(NEW_START_MS));
});

test('scheduling the same route and time again adds the event to the existing item', async () => {
  await addSchedule({ hasCalendarEvent: false });
  await addSchedule();
  expect(getStartTimes()).toEqual(createStartTimes(ORIGINAL_START_MS));
});

test('switching both off removes the reminder and the event', async () => {
  await addSchedule();
  await changeSchedule({ hasReminder: false, hasCalendarEvent: false });
  expect(getStartTimes()).toEqual({ items: [ORIGINAL_START_MS], reminders: [], events: [] });
});

test('a move to the time of the route’s other item is refused', async () => {
  await addSchedule();
  await addSchedule({ startMs: NEW_START_MS });
  expect(await changeSchedule({ startMs: NEW_START_MS })).toMatchObject({ error: 'duplicate' });
});

test.each([
  ['notifications', 'scheduleReminder'],
  ['calendar', 'createEvent'],
])('nothing changes when %s.%s fails', async (serviceName, methodName) => {
  await addSchedule();
  jest.spyOn(app[serviceName], methodName).mockRejectedValue(new Error('Native failure.'));
  expect(await changeSchedule({ startMs: NEW_START_MS })).toMatchObject({
    error: 'scheduleFailed',
  });
  expect(getStartTimes()).toEqual(createStartTimes(ORIGINAL_START_MS));
});

test('a move with calendar access off says that the old event remains', async () => {
  await addSchedule();
  app.calendar.setPermission('denied');
  const result = await changeSchedule({ startMs: NEW_START_MS, hasCalendarEvent: false });
  expect(result).toMatchObject({ notice: { code: 'eventNotRemoved' } });
  expect(getStartTimes()).toEqual({
    ...createStartTimes(NEW_START_MS),
    events: [ORIGINAL_START_MS],
  });
});

test('an event that could not be moved is replaced by the next change', async () => {
  await addSchedule();
  app.calendar.setPermission('denied');
  await changeSchedule({ startMs: NEW_START_MS, hasCalendarEvent: false });
  app.calendar.setPermission('granted');
  await changeSchedule({ startMs: NEW_START_MS });
  expect(getStartTimes()).toEqual(createStartTimes(NEW_START_MS));
});

test('the event of a way back is located at the destination, where the route begins', async () => {
  const lastRequest = { ...options.place.lastRequest, destination: WORK, isReversed: true };
  await addSchedule({ place: { ...options.place, lastRequest } });
  expect(app.calendar.getEvents()).toMatchObject([
    { location: 'Work', notes: expect.stringContaining('from Work.') },
  ]);
});

test('of a route’s two items, the one nearer to the viewed start is offered for change', async () => {
  await addSchedule();
  await addSchedule({ startMs: NEW_START_MS });
  const query = { routeId: options.route.id, startMs: getLocalTimeMs('17:00') };
  expect(Date.parse(app.select(selectNearestPendingItem, query).startAt)).toBe(NEW_START_MS);
});
