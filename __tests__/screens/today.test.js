import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../constants/time';
import { MORNING_WINDOW } from '../support/builders';
import { advanceTime, createLocalTime } from '../support/fakeClock';
import { quitApp, renderApp } from '../support/renderApp';
import { BUCEO, createScenario, getAqiCleanerAtNine, POCITOS } from '../support/screenScenario';
import {
  getAlert,
  getButton,
  getHeading,
  openRoute,
  openTab,
  pressButton,
  simulateServiceEvent,
} from '../support/userActions';

async function openToday(options) {
  const services = await renderApp({ outdoorWindow: MORNING_WINDOW, ...options });
  await openTab('Today');
  return services;
}

test('asks for a window, and shows a summary once one is set', async () => {
  await openToday({ outdoorWindow: null });
  expect(screen.getByText('Set an outdoor window to get daily summaries.')).toBeOnTheScreen();

  await pressButton('Set your usual time');
  await pressButton('Save');
  await pressButton('Back');

  expect(getHeading('Today, 07:00–08:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best start: 07:00, Estimated AQI 40, Good')).toBeOnTheScreen();
});

test('asks for a start when there is a window but no place', async () => {
  await openToday({ place: null });

  expect(getButton('Choose a start')).toBeOnTheScreen();
});

test('the best route opens for the cleanest start inside the window', async () => {
  await openToday({
    outdoorWindow: { ...MORNING_WINDOW, end: '11:00' },
    getAqi: getAqiCleanerAtNine,
  });
  expect(screen.getByLabelText('Best start: 09:00, Estimated AQI 55, Moderate')).toBeOnTheScreen();

  await openRoute('Best route, Park loop, 3.0 km · 36 min');

  expect(screen.getByLabelText(/^Leaving at 09:00, Estimated AQI 55/)).toBeOnTheScreen();
});

test('Refresh replaces "Not refreshed" with the time of the refresh', async () => {
  await openToday();
  await advanceTime(5 * MINUTE_MS);
  expect(screen.getByText('Not refreshed')).toBeOnTheScreen();
  expect(getButton('Air data: Forecast · 5 min old')).toBeOnTheScreen();

  await pressButton('Refresh');

  expect(screen.getByText('Refreshed at 06:05')).toBeOnTheScreen();
  expect(screen.getByText('Last updated at 06:05')).toBeOnTheScreen();
});

test('Refresh while offline keeps the summary as cached and not refreshed', async () => {
  const { network } = await openToday();
  await simulateServiceEvent(() => network.setIsConnected(false));
  await advanceTime(5 * MINUTE_MS);

  await pressButton('Refresh');

  expect(getButton('Air data: Cached · 5 min old')).toBeOnTheScreen();
  expect(screen.getByText('Not refreshed')).toBeOnTheScreen();
  expect(screen.getByText('Last updated at 06:00')).toBeOnTheScreen();
});

test('a summary refreshes by itself 30 min before the window', async () => {
  jest.setSystemTime(createLocalTime('06:28'));
  await openToday();

  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByText('Refreshed at 06:30')).toBeOnTheScreen();
});

test('a window over 12 h away already has its summary', async () => {
  jest.setSystemTime(createLocalTime('09:00'));
  await openToday();

  expect(getHeading('Tomorrow, 07:00–08:00')).toBeOnTheScreen();
  expect(screen.getByText('Best start: 07:00')).toBeOnTheScreen();
});

test('a window that began before midnight is not headed "Yesterday"', async () => {
  jest.setSystemTime(createLocalTime('00:10'));
  await openToday({ outdoorWindow: { weekday: null, start: '23:00', end: '01:00' } });

  expect(getHeading('Now, until 01:00')).toBeOnTheScreen();
  expect(screen.getByText('Best start: now')).toBeOnTheScreen();
});

test.each([
  [166, 'Keep it short and easy at 07:00'],
  [246, 'Stay in at 07:00'],
])('at AQI %i it says "%s" and gives no best start', async (aqi, expected) => {
  await openToday({ getAqi: () => aqi });

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.queryByText(/^Best start/)).toBeNull();
});

test('a 30 h old forecast of clean air is not shown as Good', async () => {
  const services = createScenario();
  services.api.setAqi(20, { fetchedAt: createLocalTime('00:00', { dayOffset: -1 }).toISOString() });

  await openToday({ services });

  expect(getButton('Air data: Limited · 30 h old')).toBeOnTheScreen();
  expect(screen.queryByText('Good')).toBeNull();
});

test('at AQI 246 no route is called the best', async () => {
  await openToday({ getAqi: () => 246 });

  expect(screen.queryByText('Best route')).toBeNull();
});

test.each([
  [/^Couldn’t refresh: you’re offline/, ({ network }) => network.setIsConnected(false)],
  [/^Couldn’t refresh: Breezeway’s server/, ({ api }) => api.failCalls('getAqiGrid')],
])('a failed Refresh says %s', async (expected, arrangeFailure) => {
  const services = await openToday();
  await simulateServiceEvent(() => arrangeFailure(services));

  await pressButton('Refresh');

  expect(getAlert(expected)).toBeOnTheScreen();
});

test('a summary that failed during a server outage recovers by itself', async () => {
  const { api } = await openToday();
  api.failCalls('getAqiGrid');
  await pressButton('Refresh');
  expect(getButton(/^Air data: Cached/)).toBeOnTheScreen();
  api.restoreCalls('getAqiGrid');

  await advanceTime(2 * MINUTE_MS);

  expect(getButton('Air data: Forecast · just updated')).toBeOnTheScreen();
});

test('Plus has one summary per active place', async () => {
  await openToday({ tier: 'plus', savedPlaces: [BUCEO] });

  expect(getHeading('Buceo')).toBeOnTheScreen();
  expect(getHeading('Pocitos')).toBeOnTheScreen();
  expect(screen.getAllByText('Best start: 07:00')).toHaveLength(2);
});

test('a place that fails to load says so, and the other still has its summary', async () => {
  const services = await renderApp({ tier: 'plus', savedPlaces: [BUCEO] });
  await quitApp();
  services.storage.setUnreadableKeyPrefix('cache:');
  services.api.failCalls('getAqiGrid', ({ lon }) => lon !== POCITOS.lon);

  await openToday({ services });

  expect(screen.getByText(/^Air data unavailable. Breezeway’s server/)).toBeOnTheScreen();
  expect(screen.getByText('Best start: 07:00')).toBeOnTheScreen();
});

test('a place outside route coverage has a summary without a route', async () => {
  const services = createScenario({ getAqi: () => 30 });
  services.api.setNotFound({ reason: 'no-coverage' });

  await openToday({ services });

  expect(screen.getByLabelText('Best start: 07:00, Estimated AQI 30, Good')).toBeOnTheScreen();
  expect(screen.getByText(/^Air only/)).toBeOnTheScreen();
});
