import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../constants/time';
import { renderApp, suspendApp } from '../support/renderApp';
import { getAqiCleanerAtNine } from '../support/screenScenario';
import {
  getAlert,
  getButton,
  getHeading,
  openRoute,
  pressButton,
  simulateServiceEvent,
} from '../support/userActions';

async function openParkLoop(options) {
  const services = await renderApp(options);
  await openRoute('Park loop');
  return services;
}

test('the header repeats the card for the hour chosen on Plan', async () => {
  await renderApp({ getAqi: getAqiCleanerAtNine });
  await pressButton(/^Today, 09:00, /);

  await openRoute('Harbour loop');

  expect(getHeading('Harbour loop')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Leaving at 09:00, Estimated AQI 55, Moderate/)).toBeOnTheScreen();
  expect(screen.getByText('Near target')).toBeOnTheScreen();
  expect(getButton('Air data: Forecast · <1 min')).toBeOnTheScreen();
  expect(getHeading('Why it ranks #2')).toBeOnTheScreen();
});

test('varied AQI colours the polyline by band', async () => {
  await openParkLoop({ getAqi: ({ northM }) => (northM > 400 ? 80 : 30) });

  const [, ...bandLines] = screen.getAllByTestId('Polyline');
  expect(bandLines.map(({ props }) => props.strokeColor)).toEqual([
    '#52D078',
    '#F7CE3E',
    '#52D078',
  ]);
});

test('varied AQI names the highest and the lowest segment range', async () => {
  await openParkLoop({ getAqi: ({ northM }) => (northM > 400 ? 80 : 30) });

  expect(screen.getByText('0.4–1.8 km, along Second Street, AQI 80')).toBeOnTheScreen();
  expect(screen.getByText('0.0–0.4 km, along First Street, AQI 30')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /from 30 to 80$/ })).toBeOnTheScreen();
});

test('uniform air is called about the same all the way', async () => {
  await openParkLoop();

  expect(screen.getByText('The air is about the same all the way.')).toBeOnTheScreen();
  expect(screen.queryByText('Highest stretch')).not.toBeOnTheScreen();
});

test('lists the streets in order', async () => {
  await openParkLoop();

  expect(
    screen.getAllByLabelText(/Street, 750 m$/).map(({ props }) => props['aria-label']),
  ).toEqual([
    'First Street, 750 m',
    'Turn right, Second Street, 750 m',
    'Turn right, Third Street, 750 m',
    'Turn right, Fourth Street, 750 m',
  ]);
});

test('a route without samples shows no figure and the limited warning', async () => {
  await openParkLoop({ getAqi: () => null });

  expect(screen.getByLabelText('Leaving now, No estimate')).toBeOnTheScreen();
  expect(getAlert(/^Limited data/)).toBeOnTheScreen();
  expect(screen.queryByText(/target$/)).not.toBeOnTheScreen();
});

test('the Activity & Air note of a jog offers the cleaner hour', async () => {
  await openParkLoop({ getAqi: getAqiCleanerAtNine, routeOverrides: { Park: { mode: 'jog' } } });
  expect(screen.getByText(/^Jog pace raises.*Consider leaving at 09:00/)).toBeOnTheScreen();

  await pressButton('Leave at 09:00');

  expect(screen.getByLabelText(/^Leaving at 09:00, Estimated AQI 55/)).toBeOnTheScreen();
});

test('the header turns limited after a day offline', async () => {
  const { network } = await openParkLoop();
  await simulateServiceEvent(() => network.setIsConnected(false));

  await suspendApp(25 * HOUR_MS);

  expect(getButton('Air data: Limited · 25 h')).toBeOnTheScreen();
  expect(getAlert(/more than a day old/)).toBeOnTheScreen();
});

test('Open directions hands a loop to the maps app as a walk to its farthest point', async () => {
  const { device } = await openParkLoop();

  await pressButton('Open directions');

  expect(device.getOpenedUrls().map(decodeURIComponent)).toEqual([
    'https://maps.apple.com/?saddr=-34.90995,-56.14995&daddr=-34.90319,-56.14174&dirflg=w',
  ]);
  expect(screen.getByText(/takes you to the farthest point/)).toBeOnTheScreen();
});

test('Share GPX shares the route with its name as escaped text', async () => {
  const { sharing } = await renderApp({
    routeOverrides: { Park: { name: '<A & B> {{name}} 🌳' } },
  });
  await openRoute('<A & B> {{name}} 🌳 loop');

  await pressButton('Share GPX');

  expect(sharing.getSharedFiles()).toMatchObject([
    { contents: expect.stringContaining('<name>&lt;A &amp; B&gt; {{name}} 🌳 loop</name>') },
  ]);
});

test.each([
  ['Open directions', 'device', 'openUrl', /maps app didn’t open/],
  ['Share GPX', 'sharing', 'shareFile', /couldn’t be shared/],
])('%s reports a failure', async (actionLabel, serviceName, methodName, message) => {
  const services = await openParkLoop();
  jest.spyOn(services[serviceName], methodName).mockRejectedValue(new Error('No handler.'));

  await pressButton(actionLabel);

  expect(getAlert(message)).toBeOnTheScreen();
});
