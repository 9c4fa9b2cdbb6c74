import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../constants/time';
import { createProfile } from '../support/builders';
import { openParkLoop } from '../support/planScenario';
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

test('the header repeats the card for the hour chosen on Plan', async () => {
  await renderApp({ getAqi: getAqiCleanerAtNine });
  await pressButton(/^Today, 09:00, /);

  await openRoute('Harbour loop');

  expect(getHeading('Harbour loop')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Leaving at 09:00, Estimated AQI 55, Moderate/)).toBeOnTheScreen();
  expect(screen.getByText('Near target')).toBeOnTheScreen();
  expect(getButton('Air data: Forecast · just updated')).toBeOnTheScreen();
  expect(getHeading('Why it ranks #2')).toBeOnTheScreen();
});

test('a start outside any window is not said to fit the usual times', async () => {
  const outdoorWindow = { weekday: null, start: '07:00', end: '08:00', isEnabled: false };
  await renderApp({ tier: 'plus', outdoorWindow });

  await openRoute('Park loop');

  expect(screen.queryByText(/^Fits your usual times/)).toBeNull();
});

test('a waterfront beside traffic counts as water although it is not green', async () => {
  await openParkLoop({ park: { greenShare: 0, waterfrontShare: 0.27 } });

  expect(screen.getByText('27%')).toBeOnTheScreen();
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
  expect(screen.queryByText('Highest-AQI stretch')).not.toBeOnTheScreen();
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
  await openParkLoop({ getAqi: ({ hour }) => (hour === 6 ? null : 40) });

  expect(screen.getByLabelText('Leaving now, No estimate')).toBeOnTheScreen();
  expect(getAlert(/^Limited data/)).toBeOnTheScreen();
  expect(screen.queryByText(/target$/)).not.toBeOnTheScreen();
});

test('the Activity & Air note of a jog offers the cleaner hour', async () => {
  await openParkLoop({ getAqi: getAqiCleanerAtNine, park: { mode: 'jog' } });
  expect(screen.getByText(/^Jog pace raises.*Consider leaving at 09:00/)).toBeOnTheScreen();

  await pressButton('Leave at 09:00');

  expect(screen.getByLabelText(/^Leaving at 09:00, Estimated AQI 55/)).toBeOnTheScreen();
});

test('the header turns limited after a day offline', async () => {
  const { network } = await openParkLoop();
  await simulateServiceEvent(() => network.setIsConnected(false));

  await suspendApp(25 * HOUR_MS);

  expect(getButton('Air data: Limited · 25 h old')).toBeOnTheScreen();
  expect(getAlert(/more than a day old/)).toBeOnTheScreen();
});

test('day-old clean air is not drawn in the colour of Good', async () => {
  const { network } = await openParkLoop();
  await simulateServiceEvent(() => network.setIsConnected(false));

  await suspendApp(25 * HOUR_MS);

  expect(screen.UNSAFE_queryAllByProps({ strokeColor: '#52D078' })).toHaveLength(0);
  expect(screen.UNSAFE_queryAllByProps({ fill: '#52D078' })).toHaveLength(0);
});

test('the hour chosen here survives Back', async () => {
  await openParkLoop();
  await pressButton(/^Today, 11:00, /);

  await pressButton('Back');

  expect(screen.getByText('Leaving at 11:00 · Route 1')).toBeOnTheScreen();
});

test('the header gives the peak of a long run and judges by it', async () => {
  const aqiByHour = { 6: 54, 7: 76, 8: 128 };
  await openParkLoop({ getAqi: ({ hour }) => aqiByHour[hour] ?? 54, park: { durationS: 10_020 } });

  expect(screen.getByText('Peaks at AQI 128 from 08:00')).toBeOnTheScreen();
  expect(screen.getByText('Sensitive groups: ease off')).toBeOnTheScreen();
});

test('"Why it ranks" gives the category of bad air, and no marks', async () => {
  await openParkLoop({ getAqi: () => 246 });

  expect(
    screen.getByText('Estimated AQI 246, Very Unhealthy · About the same on the other routes'),
  ).toBeOnTheScreen();
});

describe('a main road from 800 m to 1,400 m', () => {
  const trafficLevels = createProfile(3000, (startM) => (startM >= 800 && startM < 1400 ? 1 : 0));
  beforeEach(() => openParkLoop({ park: { trafficLevels } }));

  test('is listed by name, with its minutes', () => {
    expect(screen.getByLabelText('0.8–1.4 km · 7 min, Second Street')).toBeOnTheScreen();
  });

  test('has a heavier line on the map', () => {
    expect(screen.getAllByTestId('Polyline').map(({ props }) => props.strokeWidth)).toEqual([
      7, 13, 5,
    ]);
  });
});

test('a route with heights shows its climb, steepest slope and profile', async () => {
  const elevationsM = createProfile(3000, (startM) => (startM < 1500 ? 10 : 52));
  await openParkLoop({ park: { elevationsM, ascentM: 42, descentM: 42, maxGrade: 0.08 } });

  expect(screen.getByLabelText('Climb, 42 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Steepest slope, 8%')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /height from 10 m to 52 m$/ })).toBeOnTheScreen();
});

test('a route without heights shows no climb', async () => {
  await openParkLoop();

  expect(screen.queryByText(/Climb|Steepest|Height/)).toBeNull();
});

test.each([
  [{ hasStairs: true }, 'This route has stairs'],
  [{ startOffsetM: 425 }, 'Begins 430 m from your start'],
  [{ unlitShare: 0.5 }, '1.5 km of paths may be unlit'],
  [
    {
      accessRestrictions: [
        { pointIndex: 1, name: 'Zoo gate', openingHours: 'dawn-dusk', openIntervalsByMonth: null },
      ],
    },
    'Zoo gate may be closed at this hour',
  ],
])('a route with %j says "%s"', async (park, expected) => {
  await openParkLoop({ park });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('after dark, an unlit route offers to plan again with preferLit', async () => {
  const { api } = await openParkLoop({ park: { unlitShare: 0.5 } });
  await pressButton(/^Today, 22:00, /);

  await pressButton('Find better-lit routes');

  expect(api.getRequests('getRoutes').at(-1).preferLit).toBe(true);
  expect(screen.getByLabelText('Map of the routes')).toBeOnTheScreen();
});
