import { fireEvent, screen } from '@testing-library/react-native';
import maxBy from 'lodash/maxBy';
import { Dimensions } from 'react-native';

import { renderMorningPlan } from '../support/planScenario';
import { renderApp } from '../support/renderApp';
import { POCITOS } from '../support/screenScenario';
import {
  getButton,
  getHeading,
  getRouteCard,
  listRouteTitles,
  pressButton,
  pressElement,
} from '../support/userActions';

/** Returns a loop's quadrant, such as 'NE', from its corner opposite the start. */
function getQuadrant(polyline) {
  const { latitude, longitude } = polyline.props.coordinates[2];
  return `${latitude > POCITOS.lat ? 'N' : 'S'}${longitude > POCITOS.lon ? 'E' : 'W'}`;
}

function getBoldQuadrant() {
  return getQuadrant(maxBy(screen.getAllByTestId('Polyline'), 'props.strokeWidth'));
}

describe('on opening', () => {
  beforeEach(() => renderMorningPlan());

  test('the start of the next window is selected', () => {
    expect(getButton('Today, 07:00, Estimated AQI 70, Moderate, Your window')).toBeSelected();
  });

  test('the first route is selected on its card and on the map', () => {
    expect(getRouteCard('Park loop')).toBeSelected();
    expect(getBoldQuadrant()).toBe('NE');
  });

  test('the table is not mounted', () => {
    expect(screen.queryAllByLabelText(/ loop, Now, AQI/)).toEqual([]);
  });

  test('the strip has 24 hours', () => {
    expect(screen.getAllByLabelText(/^(Now|Today|Tomorrow), /)).toHaveLength(24);
  });
});

describe('choosing 09:00', () => {
  let api;
  beforeEach(async () => {
    ({ api } = await renderMorningPlan());
  });
  const chooseNine = () => pressButton(/^Today, 09:00, /);

  test('re-ranks Starter’s three routes and does not bring in the fourth', async () => {
    await chooseNine();

    expect(listRouteTitles()).toEqual(['Harbour loop', 'Park loop', 'Market loop']);
  });

  test('keeps the selected route', async () => {
    await chooseNine();

    expect(screen.getByText('Leaving at 09:00 · Route 2')).toBeOnTheScreen();
  });

  test('keeps the rows of the table in card order', async () => {
    await pressButton('Compare');

    await chooseNine();

    const cells = screen.getAllByLabelText(/ loop, Now, AQI/);
    expect(cells.map(({ props }) => props.accessibilityLabel.split(',')[0])).toEqual([
      'Harbour loop',
      'Park loop',
      'Market loop',
    ]);
  });

  test('makes no request', async () => {
    const requestCount = api.getRequests().length;

    await chooseNine();

    expect(api.getRequests()).toHaveLength(requestCount);
  });

  test('works from the chart too', () => {
    const chart = screen.getByRole('img', { name: /^Chart of the next 24 hours/ });
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 240 } } });

    fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 35 } });

    expect(getButton(/^Today, 09:00, /)).toBeSelected();
  });
});

test('a route on the map selects its card and its hours', async () => {
  await renderMorningPlan();

  await pressElement(screen.getAllByTestId('Polyline').find((line) => getQuadrant(line) === 'SW'));

  expect(getRouteCard('Market loop')).toBeSelected();
  expect(getButton('Today, 09:00, Estimated AQI 78, Moderate')).toBeOnTheScreen();
});

test('a table cell selects both the route and the hour', async () => {
  await renderMorningPlan();
  await pressButton('Compare');

  await pressButton('Harbour loop, Today, 09:00, AQI 45, Best route and hour');

  expect(getRouteCard('Harbour loop')).toBeSelected();
  expect(getButton('Today, 09:00, Estimated AQI 45, Good, Cleaner hour')).toBeSelected();
});

test('without a window, Plan offers to set one', async () => {
  await renderApp();

  await pressButton('Set your usual time');

  expect(getHeading('Outdoor window')).toBeOnTheScreen();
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
