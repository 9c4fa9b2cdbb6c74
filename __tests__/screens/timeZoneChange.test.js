// As on Hermes, `Date` here takes the phone's time zone only at a launch.
import { screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import pick from 'lodash/pick';
import { AppState } from 'react-native';

import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { createDevice } from '../../services/device';
import { advanceTime, createLocalTime } from '../support/fakeClock';
import { launchApp, renderApp, suspendApp } from '../support/renderApp';
import { createScenario } from '../support/screenScenario';
import { setTimeZoneBeforeEach } from '../support/timeZone';
import {
  getButton,
  getHeading,
  openRoute,
  openTab,
  pressButton,
  scheduleRoute,
  simulateServiceEvent,
  startGuidedWalk,
} from '../support/userActions';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: jest.fn(async () => {}),
}));
jest.mock('expo-localization');

// The test starts at 06:00 in Montevideo, which is 18:00 in Tokyo.
setTimeZoneBeforeEach('America/Montevideo');

AppState.currentState = 'active';

const setPhoneTimeZone = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);

let services;

function addRealDevice() {
  Object.assign(services.device, pick(createDevice(), ['getHasTimeZoneChanged', 'restartApp']));
}

async function renderInMontevideo(options) {
  setPhoneTimeZone('America/Montevideo');
  services = createScenario({ tier: 'plus' });
  services.location.setPromptResponse('granted');
  addRealDevice();
  await renderApp({ services, ...options });
}

/** Returns to the app in Tokyo, and starts a new runtime only if the app asked for a reload. */
async function returnInTokyo() {
  setPhoneTimeZone('Asia/Tokyo');
  await suspendApp();
  if (reloadAppAsync.mock.calls.length === 0) return;
  await screen.unmountAsync();
  globalThis.setProcessTimeZone('Asia/Tokyo');
  addRealDevice();
  await launchApp(services);
}

test('a return in the same zone does not reload', async () => {
  await renderInMontevideo();

  await suspendApp(HOUR_MS);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('a reminder for the window is set for that time in the new zone', async () => {
  await renderInMontevideo({ outdoorWindow: { weekday: null, start: '19:00', end: '20:00' } });

  await returnInTokyo();
  await openRoute('Park loop');
  await pressButton('Remind me');

  expect(services.notifications.getPendingReminders()).toMatchObject([
    { fireAtMs: Date.parse('2027-01-13T19:00+09:00') },
  ]);
});

test('a scheduled route keeps its instant, and shows it in the new zone', async () => {
  await renderInMontevideo();
  await scheduleRoute('Park loop', createLocalTime('18:00'));

  await returnInTokyo();
  await openTab('Today');

  expect(getButton(/^Park loop, Scheduled · Tomorrow, 06:00/)).toBeOnTheScreen();
});

test('a change while the app is open reloads within a minute', async () => {
  await renderInMontevideo();

  setPhoneTimeZone('Asia/Tokyo');
  await advanceTime(MINUTE_MS);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('a reminder tap that returns to the app opens its route after the reload', async () => {
  await renderInMontevideo();
  await scheduleRoute('Harbour loop', createLocalTime('06:01'));
  await advanceTime(MINUTE_MS);
  const [{ id }] = services.notifications.getFiredReminders();

  setPhoneTimeZone('Asia/Tokyo');
  await simulateServiceEvent(() => services.notifications.tapReminder(id));
  await returnInTokyo();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  expect(getHeading('Harbour loop')).toBeOnTheScreen();
});

test('the app does not reload while a change is not stored', async () => {
  await renderInMontevideo();
  services.storage.setCapacity(0);
  await scheduleRoute('Park loop', createLocalTime('18:00'));

  await returnInTokyo();

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

describe('after a change during a guided walk', () => {
  beforeEach(async () => {
    await renderInMontevideo();
    await startGuidedWalk('Park loop');
    await returnInTokyo();
    await pressButton('End walk');
    await pressButton('End it now');
  });

  test('the app does not reload while the recap is open', async () => {
    await advanceTime(MINUTE_MS);

    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  test('the app reloads once the recap is closed', async () => {
    await pressButton('Done');
    await advanceTime(MINUTE_MS);

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});
