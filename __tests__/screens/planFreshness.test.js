import { screen, within } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import { advanceTime, createLocalTime } from '../support/fakeClock';
import { hangPlanCalls, planFromPocitos } from '../support/planScenario';
import { launchApp, quitApp, renderApp, suspendApp } from '../support/renderApp';
import {
  getAlert,
  getHeading,
  getRouteCard,
  pressElement,
  pullToRefresh,
  simulateServiceEvent,
} from '../support/userActions';

/** Each of the three cards has a chip. */
function expectChips(text) {
  expect(screen.getAllByLabelText(`Air data: ${text}`)).toHaveLength(3);
}

test('chips give the age of the forecast, not of the reply', async () => {
  await planFromPocitos((api) =>
    api.setAqi(40, { fetchedAt: createLocalTime('01:00').toISOString() }),
  );

  expectChips('Forecast · 5 h old');
});

test('a card does not call a 30 h old figure Good', async () => {
  const fetchedAt = createLocalTime('00:00', { dayOffset: -1 }).toISOString();
  await planFromPocitos((api) => api.setAqi(24, { fetchedAt }));

  expect(getRouteCard('Park loop')).toHaveTextContent(/24.*Limited data/);
  expect(getRouteCard('Park loop')).not.toHaveTextContent(/Good/);
});

test('the sheet says when monitors corrected a forecast', async () => {
  await planFromPocitos((api) => api.setAqi(40, { isMonitorAdjusted: true }));

  await pressElement(within(getRouteCard('Park loop')).getByText(/^Forecast/));

  expect(screen.getByText(/nearby monitors have corrected/)).toBeOnTheScreen();
});

test('the ranking stays under a warning when over 30 % of segments have no sample', async () => {
  await renderApp({ getAqi: ({ northM }) => (Math.abs(northM) > 400 ? null : 40) });

  expect(getAlert(/^Limited data/)).toBeOnTheScreen();
  expectChips('Limited · just updated');
});

test('chips turn from recent to forecast when the observation passes 90 min', async () => {
  await renderApp({ observedAt: createLocalTime('04:32').toISOString() });
  await advanceTime(2 * MINUTE_MS);
  expectChips('Recent · 1 h old');

  await advanceTime(MINUTE_MS);

  expectChips('Forecast · 3 min old');
});

test('a chip explains the state, the age and the source', async () => {
  await renderApp({ observedAt: createLocalTime('05:40').toISOString() });

  await pressElement(within(getRouteCard('Park loop')).getByText('Recent · 20 min old'));

  expect(getHeading('Recent air data')).toBeOnTheScreen();
  expect(screen.getByText('20 min ago')).toBeOnTheScreen();
  expect(screen.getByText('Test air data')).toBeOnTheScreen();
});

test('air data refreshes after 30 min', async () => {
  await renderApp();
  jest.setSystemTime(createLocalTime('06:28'));
  await advanceTime(MINUTE_MS);
  expectChips('Forecast · 29 min old');

  await advanceTime(MINUTE_MS);

  expectChips('Forecast · just updated');
});

test('air data refreshes on pull', async () => {
  await renderApp();
  await advanceTime(2 * MINUTE_MS);

  await pullToRefresh();

  expectChips('Forecast · just updated');
});

test('air data refreshes on foreground', async () => {
  await renderApp();
  await advanceTime(2 * MINUTE_MS);

  await suspendApp(5 * MINUTE_MS);

  expectChips('Forecast · just updated');
});

test('chips turn cached while offline, and air data refreshes on reconnect', async () => {
  const { network } = await renderApp();
  await simulateServiceEvent(() => network.setIsConnected(false));
  await advanceTime(5 * MINUTE_MS);
  expectChips('Cached · 5 min old');

  await simulateServiceEvent(() => network.setIsConnected(true));

  expectChips('Forecast · just updated');
});

test('a stored plan shows at once as updating, and as cached after the timeout', async () => {
  const services = await renderApp();
  await quitApp({ downtimeMs: HOUR_MS });
  hangPlanCalls(services.api);
  await launchApp(services);
  expectChips('Forecast · Updating');

  await advanceTime(10 * SECOND_MS);

  expectChips('Cached · 1 h old');
});
