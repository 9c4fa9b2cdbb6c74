import { fireEventAsync, screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import { createPosition } from '../support/builders';
import { advanceTime, createLocalTime } from '../support/fakeClock';
import { renderApp, suspendApp } from '../support/renderApp';
import {
  getAlert,
  getButton,
  getHeading,
  openRoute,
  pressButton,
  scheduleRoute,
  simulateServiceEvent,
  startGuidedWalk,
} from '../support/userActions';

async function renderPlusApp(options) {
  const services = await renderApp({ tier: 'plus', ...options });
  services.location.setPromptResponse('granted');
  return services;
}

test('shows the next turn, the distance and the time on the phone and on the watch', async () => {
  const { location, health } = await renderPlusApp();
  await startGuidedWalk('Park loop');

  await advanceTime(90 * SECOND_MS);
  await simulateServiceEvent(() =>
    location.emitSamples([5, 365, 725].map((northM) => createPosition({ northM, eastM: 5 }))),
  );

  expect(screen.getByText('In 30 m')).toBeOnTheScreen();
  expect(screen.getByText('Turn right onto Second Street')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance, 0.72 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time, 1:30')).toBeOnTheScreen();
  expect(health.getWatchStatus()).toMatchObject({
    title: 'Turn right onto Second Street in 30 m',
    body: 'AQI 40 · 0.7 km · 1:30',
  });
});

test.each([
  [0, 1],
  [500, 0],
])('%i ms after End walk, %i guards cover the Done button', async (elapsedMs, expectedCount) => {
  await renderPlusApp();
  await startGuidedWalk('Park loop');
  await advanceTime(MINUTE_MS);

  await pressButton('End walk');
  await advanceTime(elapsedMs);

  expect(screen.queryAllByTestId('doubleTapGuard')).toHaveLength(expectedCount);
});

test('the recap keeps the AQI of the start after the air has changed', async () => {
  await renderPlusApp({ getAqi: ({ hour }) => (hour === 6 ? 38 : 90) });
  await startGuidedWalk('Park loop');
  await suspendApp(70 * MINUTE_MS);

  await pressButton('End walk');

  expect(screen.getByLabelText(/Estimated AQI 38, Good$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Time, 1:10:00')).toBeOnTheScreen();
});

test('the recap says that its AQI is not personal exposure', async () => {
  await renderPlusApp();
  await startGuidedWalk('Park loop');

  await pressButton('End walk');

  expect(screen.getByText(/isn’t a measure of your personal exposure/)).toBeOnTheScreen();
});

test('End on the watch saves the walk and stops tracking', async () => {
  const { health, location } = await renderPlusApp();
  await startGuidedWalk('Park loop');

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
  await pressButton('End walk');

  await pressButton('Done');
  await pressButton('Start guided walk');

  expect(screen.getByLabelText('Time, 0:00')).toBeOnTheScreen();
  expect(getButton('End walk')).toBeOnTheScreen();
});

test('a denied health permission shows "not saved", and the walk can be saved once it is granted', async () => {
  const { health } = await renderPlusApp();
  health.setPromptResponse('denied');
  await startGuidedWalk('Park loop');
  await pressButton('End walk');
  expect(getAlert(/not saved/)).toBeOnTheScreen();
  expect(health.getSavedWalks()).toEqual([]);

  health.setPermission('granted');
  await pressButton('Save to Health');

  expect(health.getSavedWalks()).toHaveLength(1);
});

test('a denied location permission refuses the walk and says why', async () => {
  await renderApp({ tier: 'plus' });

  await startGuidedWalk('Park loop');

  expect(getAlert(/needs your location/)).toBeOnTheScreen();
  expect(getButton('Start guided walk')).toBeEnabled();
});

test('a 15 km route is not eligible, and says why', async () => {
  await renderPlusApp({ routeOverrides: { Park: { distanceM: 15_000 } } });

  await openRoute('Park loop');

  expect(getButton(/^Start guided walk, Only for routes under 15 km/)).toBeDisabled();
});

test('a route fetched over 6 h ago is not eligible, and says why', async () => {
  const { network } = await renderPlusApp();
  await openRoute('Park loop');
  await simulateServiceEvent(() => network.setIsConnected(false));

  await suspendApp(6 * HOUR_MS + MINUTE_MS);

  expect(getButton(/^Start guided walk, This route is over 6 hours old/)).toBeDisabled();
});

test('a route opened from a reminder during a walk leads back to that walk', async () => {
  const { notifications } = await renderPlusApp();
  await scheduleRoute('Harbour loop', createLocalTime('06:01'));
  await pressButton('Back');
  await startGuidedWalk('Park loop');
  await advanceTime(MINUTE_MS);
  await simulateServiceEvent(() => notifications.tapReminder('reminder-1'));

  await pressButton('Start guided walk');

  expect(getHeading('Park loop')).toBeOnTheScreen();
  expect(getAlert(/before you start another/)).toBeOnTheScreen();
});
