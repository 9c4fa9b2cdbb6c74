import {
  addRealAdapters,
  advanceTimeTo,
  killProcess,
  launchPhone,
  scheduleRouteAt,
} from './phoneHarness';
import { notificationControls } from './libraries/expoNotifications';
import { taskControls } from './libraries/expoTaskManager';
import { startApp } from '../../startApp';
import { saveWindow } from '../../store/settings/thunks';
import { MORNING_WINDOW } from '../support/builders';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('../../App', () => ({}));

let app;
beforeEach(async () => {
  app = await launchPhone();
});

/** Starts a new process that mounts no screen, and resolves to the task's result. */
async function runTaskAt(clockTime) {
  await killProcess(app);
  await advanceTimeTo(clockTime);
  startApp({ services: addRealAdapters(app.services) });
  return taskControls.runTask('refresh-summaries');
}

test('a launch registers the task with a 15 min interval', () => {
  expect(taskControls.getOptions('refresh-summaries')).toEqual({ minimumInterval: 15 });
});

test('a run 20 min before the window has stored its refresh when it reports Success (1)', async () => {
  await app.dispatch(saveWindow(MORNING_WINDOW));

  expect(await runTaskAt('06:40')).toBe(1);

  expect(app.storage.getEntries()['persist:summaries']).toContain('2026-06-10T09:40:00.000Z');
});

test('a run that finds AQI 246 changes the pending reminder', async () => {
  await scheduleRouteAt(app, '09:00');
  app.api.setAqi(246);

  await runTaskAt('08:40');

  await advanceTimeTo('09:00');
  expect(notificationControls.listShownContents()).toMatchObject([
    { title: 'Stay in · Your scheduled walk' },
  ]);
});
