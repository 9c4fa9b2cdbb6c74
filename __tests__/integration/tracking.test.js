import { killProcess, launchPhone, relaunchPhone, startWalk } from './phoneHarness';
import { locationControls } from './libraries/expoLocation';
import { notificationControls } from './libraries/expoNotifications';
import { taskControls } from './libraries/expoTaskManager';
import { flushPromises } from '../store/storeHarness';
import { createPosition } from '../support/builders';

let app;
beforeEach(async () => {
  app = await launchPhone();
});

const isTracking = () => taskControls.getOptions('guided-walk-location') !== undefined;

async function walkNorth(offsetsM) {
  for (const northM of offsetsM) await locationControls.deliverPosition(createPosition({ northM }));
  await flushPromises();
}

test.each([
  [{ isPrecise: false }, 'trackingApproximate'],
  [{ areServicesEnabled: false }, 'trackingServicesOff'],
])('with the settings %j a walk is refused as %s', async (settings, error) => {
  locationControls.changeSettings(settings);
  expect(await startWalk(app)).toEqual({ status: 'failure', error });
  expect(isTracking()).toBe(false);
});

async function swipeAppAway() {
  await app.close();
  locationControls.removeAppTask();
}

describe.each([
  ['under a locked screen', () => {}],
  ['after the app is swiped away on Android', swipeAppAway],
])('%s', (title, leaveApp) => {
  beforeEach(async () => {
    await startWalk(app);
    await leaveApp();
  });

  test('one notification carries the next turn to the watch', async () => {
    await walkNorth([0, 360, 720]);
    expect(notificationControls.listShownContents()).toMatchObject([
      { title: 'Turn right onto Second Street in 30 m' },
    ]);
  });

  test('the End action stops tracking and removes the notification', async () => {
    notificationControls.tapNotification('endGuidedWalk');
    await flushPromises();
    expect(isTracking()).toBe(false);
    expect(notificationControls.listShownContents()).toEqual([]);
  });
});

test('a launch stops the tracking of a killed process', async () => {
  await startWalk(app);
  await killProcess(app);
  await relaunchPhone(app);
  expect(isTracking()).toBe(false);
});
