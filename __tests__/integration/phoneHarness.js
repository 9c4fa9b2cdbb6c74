// Runs the real store on the real adapters. Import this module first: it mocks their libraries.
import './mockLibraries';
import { notificationControls } from './libraries/expoNotifications';
import { taskControls } from './libraries/expoTaskManager';
import { createCalendar } from '../../services/calendar';
import { createNativeBuildServices } from '../../services/nativeBuildServices';
import { createNotifications } from '../../services/notifications';
import { startGuidedWalk } from '../../store/guidedWalk/thunks';
import { selectPlanQuery } from '../../store/plan/selectors';
import { selectScheduledRoutes } from '../../store/scheduledRoutes/slice';
import { scheduleRoute } from '../../store/scheduledRoutes/thunks';
import { setPermissionSetting } from '../../store/settings/thunks';
import { getLocalTimeMs, HOME, launchApp, setUpServices } from '../store/storeHarness';

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'America/Montevideo' }],
}));

/** Replaces the fakes of `services` with new real adapters, as a new process creates them. */
export function addRealAdapters(services) {
  return {
    ...services,
    ...createNativeBuildServices(services.log),
    calendar: createCalendar(),
    notifications: createNotifications(),
  };
}

function launchProcess(fakeServices) {
  const services = addRealAdapters(fakeServices);
  // The launch registers this task, which `startApp` would have defined.
  services.backgroundTask.defineRefreshTask(jest.fn());
  return launchApp(services);
}

/** Launches for a Plus user at 06:00, with `HOME` as the day's place. */
export async function launchPhone() {
  const app = await launchProcess(setUpServices({ tier: 'plus' }));
  await app.choosePlace(HOME);
  return app;
}

export async function killProcess(app) {
  await app.close();
  notificationControls.resetProcess();
  taskControls.resetProcess();
}

export function relaunchPhone(app) {
  return launchProcess(app.services);
}

export function advanceTimeTo(clockTime) {
  return jest.advanceTimersByTimeAsync(getLocalTimeMs(clockTime) - Date.now());
}

/** Schedules Plan's route with a reminder and an event, and resolves to the item. */
export async function scheduleRouteAt(app, clockTime, options) {
  const { place, selectedRoute: route } = app.getPlanView();
  const startMs = getLocalTimeMs(clockTime);
  await app.dispatch(
    scheduleRoute({ place, route, startMs, hasReminder: true, hasCalendarEvent: true, ...options }),
  );
  return app.select(selectScheduledRoutes).at(-1);
}

/** Pairs the watch and starts a walk on Plan's route, whose first side runs 750 m north. */
export async function startWalk(app) {
  await app.dispatch(setPermissionSetting('isWatchPaired', true));
  return app.dispatch(startGuidedWalk(app.select(selectPlanQuery)));
}
