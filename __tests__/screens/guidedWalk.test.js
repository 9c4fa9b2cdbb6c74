import { fireEventAsync, screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { createPosition } from '../support/builders';
import { advanceTime } from '../support/fakeClock';
import { renderApp, suspendApp } from '../support/renderApp';
import {
  getAlert,
  getButton,
  pressButton,
  simulateServiceEvent,
  startGuidedWalk,
} from '../support/userActions';

async function renderPlusApp(options) {
  const services = await renderApp({ tier: 'plus', ...options });
  services.location.setPromptResponse('granted');
  return services;
}

/** Emits samples along the first side of Park loop. */
function walkNorth(location, offsetsM) {
  const samples = offsetsM.map((offsetM) => createPosition({ northM: offsetM + 5, eastM: 5 }));
  return simulateServiceEvent(() => location.emitSamples(samples));
}

async function endWalk() {
  await pressButton('End walk');
  await pressButton('End it now');
}

test('says which way to set off', async () => {
  await renderPlusApp();

  await startGuidedWalk('Harbour loop');

  expect(screen.getByText('Head east on First Street')).toBeOnTheScreen();
});

test('shows the next turn, the distance and the time', async () => {
  const { location } = await renderPlusApp();
  await startGuidedWalk('Park loop');

  await advanceTime(90 * SECOND_MS);
  await walkNorth(location, [0, 360, 720]);

  expect(screen.getByText('In 30 m')).toBeOnTheScreen();
  expect(screen.getByText('Turn right onto Second Street')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance, 0.72 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time, 1:30')).toBeOnTheScreen();
});

test('sends the next turn, the AQI, the distance and the time to the watch', async () => {
  const { location, health } = await renderPlusApp();
  await startGuidedWalk('Park loop');

  await advanceTime(90 * SECOND_MS);
  await walkNorth(location, [0, 360, 720]);

  expect(health.getWatchStatus()).toMatchObject({
    title: 'Turn right onto Second Street in 30 m',
    body: 'AQI 40 (Forecast) · 0.7 km · 1:30',
  });
});

test('says so when location services are switched off during the walk', async () => {
  const { location } = await renderPlusApp();
  await startGuidedWalk('Park loop');

  location.setTrackingError('trackingServicesOff');
  await advanceTime(5 * SECOND_MS);

  expect(getAlert(/Location is switched off/)).toBeOnTheScreen();
});

test.each([
  [10, 0],
  [80, 1],
])(
  'a sample accurate to %i m shows %i notices about the position',
  async (accuracyM, expectedCount) => {
    const { location } = await renderPlusApp();
    await startGuidedWalk('Park loop');

    await simulateServiceEvent(() => location.emitSamples([{ ...createPosition(), accuracyM }]));

    expect(screen.queryAllByText(/^Waiting for an accurate position/)).toHaveLength(expectedCount);
  },
);

test('Keep walking continues the walk after End walk', async () => {
  const { location } = await renderPlusApp();
  await startGuidedWalk('Park loop');

  await pressButton('End walk');
  await pressButton('Keep walking');

  expect(location.getIsTracking()).toBe(true);
});

test('Done leaves the recap while the health save hangs', async () => {
  const { health, location } = await renderPlusApp();
  jest.spyOn(health, 'saveWalk').mockReturnValue(new Promise(() => {}));
  await startGuidedWalk('Park loop');
  await walkNorth(location, [0, 100]);
  await endWalk();

  await pressButton('Done');

  expect(getButton('Start guided walk')).toBeOnTheScreen();
});

test('the recap keeps the AQI of the start after the air has changed', async () => {
  await renderPlusApp({ getAqi: ({ hour }) => (hour === 6 ? 38 : 90) });
  await startGuidedWalk('Park loop');
  await suspendApp(70 * MINUTE_MS);

  await endWalk();

  expect(screen.getByLabelText(/when you set off, Estimated AQI 38, Good/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Time, 1:10:00')).toBeOnTheScreen();
});

test('the recap says that its AQI is not personal exposure', async () => {
  await renderPlusApp();
  await startGuidedWalk('Park loop');

  await endWalk();

  expect(screen.getByText(/isn’t a measure of your personal exposure/)).toBeOnTheScreen();
});

test('End on the watch saves the walk and stops tracking', async () => {
  const { health, location } = await renderPlusApp();
  await startGuidedWalk('Park loop');
  await walkNorth(location, [0, 100]);

  await simulateServiceEvent(health.pressWatchEnd);

  expect(getAlert(/^Saved to Health/)).toBeOnTheScreen();
  expect(location.getIsTracking()).toBe(false);
  expect(health.getWatchStatus()).toBeNull();
});

test('the back gesture does not leave an active walk', async () => {
  await renderPlusApp();
  await startGuidedWalk('Park loop');

  await fireEventAsync(getButton('End walk'), 'nativeDismissCancelled', {
    nativeEvent: { dismissCount: 1 },
  });

  expect(getAlert('End the walk to leave this screen.')).toBeOnTheScreen();
  expect(getButton('End walk')).toBeOnTheScreen();
});

test('Done returns to the route, from which another walk starts afresh', async () => {
  await renderPlusApp();
  await startGuidedWalk('Park loop');
  await advanceTime(5 * SECOND_MS);
  await endWalk();

  await pressButton('Done');
  await pressButton('Start guided walk');

  expect(screen.getByLabelText('Time, 0:00')).toBeOnTheScreen();
  expect(getButton('End walk')).toBeOnTheScreen();
});

test('a denied health permission shows "not saved", and the walk can be saved once it is granted', async () => {
  const { health, location } = await renderPlusApp();
  health.setPromptResponse('denied');
  await startGuidedWalk('Park loop');
  await walkNorth(location, [0, 100]);
  await endWalk();
  expect(getAlert(/not saved/)).toBeOnTheScreen();
  expect(health.getSavedWalks()).toEqual([]);

  health.setPermission('granted');
  await pressButton('Save to Health');

  expect(health.getSavedWalks()).toHaveLength(1);
});
