import { screen } from '@testing-library/react-native';
import maxBy from 'lodash/maxBy';
import { Dimensions } from 'react-native';

import { createPosition, MORNING_WINDOW } from '../support/builders';
import { createLocalTime } from '../support/fakeClock';
import { renderApp } from '../support/renderApp';
import { POCITOS } from '../support/screenScenario';
import {
  getAlert,
  getButton,
  getHeading,
  getRouteCard,
  listRouteTitles,
  pickSearchResult,
  pressButton,
  pressElement,
  selectOption,
  setSwitch,
} from '../support/userActions';

const AQI_BY_ROUTE = { Park: 70, Harbour: 75, Market: 80, Station: 90 };
const AQI_AT_NINE_BY_ROUTE = { Park: 55, Harbour: 45, Market: 78, Station: 90 };

function renderMorningPlan(options) {
  return renderApp({
    outdoorWindow: MORNING_WINDOW,
    getAqi: ({ hour, routeName }) => (hour === 9 ? AQI_AT_NINE_BY_ROUTE : AQI_BY_ROUTE)[routeName],
    ...options,
  });
}

/** Returns a loop's quadrant, such as 'NE', from its corner opposite the start. */
function getQuadrant(polyline) {
  const { latitude, longitude } = polyline.props.coordinates[2];
  return `${latitude > POCITOS.lat ? 'N' : 'S'}${longitude > POCITOS.lon ? 'E' : 'W'}`;
}

function getBoldQuadrant() {
  return getQuadrant(maxBy(screen.getAllByTestId('Polyline'), 'props.strokeWidth'));
}

describe('selection', () => {
  test('opens on the next window with the first route selected', async () => {
    await renderMorningPlan();

    expect(screen.getByText('Leaving at 07:00 · Route 1')).toBeOnTheScreen();
    expect(getRouteCard('Park loop')).toBeSelected();
    expect(getRouteCard('Park loop')).toHaveAccessibleName(
      /Best choice, Cleanest, Estimated AQI 70, Moderate, 3\.0 km · 36 min, Above target, Forecast · <1 min, Cleanest by 5/,
    );
    expect(getBoldQuadrant()).toBe('NE');
    expect(getButton('Today, 07:00, Estimated AQI 70, Moderate, Your window')).toBeSelected();
    expect(screen.getAllByLabelText(/^(Now|Today|Tomorrow), /)).toHaveLength(24);
  });

  test.each([
    ['strip', /^Today, 09:00, /],
    ['advice line', 'Cleaner at 09:00: AQI 55, not 70'],
  ])('an hour from the %s re-ranks with no request and keeps the route', async (source, name) => {
    const { api } = await renderMorningPlan();
    const requestCount = api.getRequests().length;

    await pressButton(name);

    expect(listRouteTitles()).toEqual(['Harbour loop', 'Park loop', 'Market loop']);
    expect(getRouteCard('Harbour loop')).toHaveTextContent(/Meets target.*Cleanest by 10/);
    expect(getRouteCard('Park loop')).toBeSelected();
    expect(screen.getByText('Leaving at 09:00 · Route 2')).toBeOnTheScreen();
    expect(getButton('Park loop, Today, 09:00, AQI 55')).toBeSelected();
    expect(api.getRequests()).toHaveLength(requestCount);
  });

  test('a route on the map selects its card, advice, strip and table row', async () => {
    await renderMorningPlan();

    await pressElement(
      screen.getAllByTestId('Polyline').find((line) => getQuadrant(line) === 'SW'),
    );

    expect(getBoldQuadrant()).toBe('SW');
    expect(getRouteCard('Market loop')).toBeSelected();
    expect(screen.getByText('No cleaner hour around your window')).toBeOnTheScreen();
    expect(getButton('Today, 09:00, Estimated AQI 78, Moderate')).toBeOnTheScreen();
    expect(getButton('Market loop, Today, 07:00, AQI 80')).toBeSelected();
  });

  test('a table cell selects both the route and the hour', async () => {
    await renderMorningPlan();

    await pressButton('Harbour loop, Today, 09:00, AQI 45, Best pair');

    expect(getBoldQuadrant()).toBe('SE');
    expect(getRouteCard('Harbour loop')).toBeSelected();
    expect(screen.getByText('Cleaner at 09:00: AQI 45, not 75')).toBeOnTheScreen();
    expect(getButton('Today, 09:00, Estimated AQI 45, Good, Cleaner hour')).toBeSelected();
  });

  test('Plus can select a cleaner-later hour beyond the strip', async () => {
    const cleanerMs = createLocalTime('09:00', { dayOffset: 1 }).getTime();
    await renderMorningPlan({
      tier: 'plus',
      getAqi: ({ timeMs }) => (timeMs === cleanerMs ? 30 : 70),
    });

    await pressButton(/^Cleaner later, Tomorrow, 09:00 · AQI 30/);

    expect(screen.getByText('Leaving tomorrow at 09:00 · Route 1')).toBeOnTheScreen();
    expect(getRouteCard('Park loop')).toHaveAccessibleName(/Estimated AQI 30/);
  });
});

describe('advice', () => {
  test('without a window, compares hours with now and offers to set one', async () => {
    await renderMorningPlan({ outdoorWindow: null });
    expect(getButton('Cleaner at 09:00: AQI 55, not 70, Compared with now')).toBeOnTheScreen();

    await pressButton('Set your usual time');

    expect(getHeading('Outdoor window')).toBeOnTheScreen();
  });

  test.each([
    [101, 'Sensitive groups should cut back'],
    [151, 'Everyone should cut back'],
    [301, 'Hazardous air: stay in'],
  ])('adds a health caution at AQI %i', async (aqi, caution) => {
    await renderApp({ getAqi: () => aqi });

    expect(screen.getByText(caution)).toBeOnTheScreen();
  });
});

describe('route options', () => {
  async function openDestinationPicker() {
    await pressButton('Route type: Loop. Change');
    await selectOption('Point to point');
    await pressButton('Destination');
  }

  test('requests a 45 min jog without stairs, with coordinates and no identifier', async () => {
    const { api } = await renderApp();

    await pressButton('Activity: Walk. Change');
    await selectOption('Jog');
    await selectOption('Duration');
    await pressButton('45 min');
    await setSwitch('Avoid stairs', true);
    await pressButton('Show routes');

    expect(api.getRequests('getRoutes').at(-1)).toEqual({
      lat: -34.91,
      lon: -56.15,
      mode: 'jog',
      loop: true,
      targetDurationS: 2700,
      avoidStairs: true,
    });
    expect(getButton('Length: 45 min. Change')).toBeOnTheScreen();
  });

  test('a destination is planned to without counting as a second place', async () => {
    await renderApp();
    await openDestinationPicker();

    await pickSearchResult('Buceo');

    expect(getButton('Route type: To Buceo. Change')).toBeOnTheScreen();
    expect(getButton('Start: Pocitos. Change')).toBeOnTheScreen();
    expect(getRouteCard('Via Park')).toBeOnTheScreen();
  });

  test('a missing path to a destination is not blamed on the start', async () => {
    const { api } = await renderApp();
    await openDestinationPicker();
    api.setNotFound({ reason: 'no-path-nearby' });

    await pickSearchResult('Buceo');

    expect(getHeading('No route fits')).toBeOnTheScreen();
  });

  test('the current location as a destination is not called a pin', async () => {
    const { location } = await renderApp();
    location.setPromptResponse('granted');
    location.setPosition(createPosition({ eastM: 2000 }));
    await openDestinationPicker();

    await pressButton('Current location');

    expect(getButton('Route type: To your spot. Change')).toBeOnTheScreen();
  });

  test.each([
    ['Atlántida', /more than 15 km from your start/],
    ['Pocitos', /less than 100 m from your start/],
  ])('refuses %s as a destination and stays in the picker', async (name, message) => {
    await renderApp();
    await openDestinationPicker();

    await pickSearchResult(name);

    expect(getAlert(message)).toBeOnTheScreen();
    expect(getHeading('Choose a destination')).toBeOnTheScreen();
  });
});

describe('layout', () => {
  const initialWindow = Dimensions.get('window');
  afterAll(() => Dimensions.set({ window: initialWindow }));

  test.each([
    { deviceType: 'tablet', tier: 'plus', width: 1024, isWide: true },
    { deviceType: 'desktop', tier: 'plus', width: 1280, isWide: true },
    { deviceType: 'tablet', tier: 'plus', width: 400, isWide: false },
    { deviceType: 'tablet', tier: 'starter', width: 1024, isWide: false },
  ])(
    '$tier on a $width pt $deviceType has the list beside the map: $isWide',
    async ({ width, isWide, ...options }) => {
      Dimensions.set({ window: { ...initialWindow, width } });

      await renderApp(options);

      expect(screen.queryByTestId('planWideLayout') !== null).toBe(isWide);
      expect(screen.getByLabelText('Map of the routes')).toBeOnTheScreen();
      expect(getRouteCard('Park loop')).toBeOnTheScreen();
    },
  );
});
