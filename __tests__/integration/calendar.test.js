import { launchPhone, scheduleRouteAt } from './phoneHarness';
import { calendarControls } from './libraries/expoCalendar';
import { deleteScheduledRoute } from '../../store/scheduledRoutes/thunks';

let app;
let item;
beforeEach(async () => {
  app = await launchPhone();
  item = await scheduleRouteAt(app, '09:00');
});

const deleteItem = () => app.dispatch(deleteScheduledRoute(item.id));

test('a scheduled route has an event in the writable calendar', () => {
  expect(calendarControls.listEvents()).toMatchObject([
    {
      calendarId: 'main',
      title: 'Walk: Harbour loop',
      startDate: new Date('2026-06-10T09:00-03:00'),
      endDate: new Date('2026-06-10T09:36-03:00'),
      timeZone: 'America/Montevideo',
    },
  ]);
});

test('a new time leaves one event, at that time', async () => {
  await scheduleRouteAt(app, '18:00', { scheduledRouteId: item.id });
  expect(calendarControls.listEvents()).toMatchObject([
    { startDate: new Date('2026-06-10T18:00-03:00') },
  ]);
});

test('deleting the route removes its event', async () => {
  await deleteItem();
  expect(calendarControls.listEvents()).toEqual([]);
});

test('deleting the route succeeds after the user deleted its event', async () => {
  calendarControls.deleteAllEvents();
  expect(await deleteItem()).toEqual({ status: 'success' });
});

test('deleting the route without the permission reports the remaining event', async () => {
  calendarControls.revokePermission();
  expect(await deleteItem()).toMatchObject({ notice: { code: 'eventNotRemoved' } });
});
