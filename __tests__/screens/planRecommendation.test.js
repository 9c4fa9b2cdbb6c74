import { screen } from '@testing-library/react-native';

import { MORNING_WINDOW } from '../support/builders';
import { createLocalTime } from '../support/fakeClock';
import { planFromPocitos, renderMorningPlan } from '../support/planScenario';
import { launchApp, renderApp } from '../support/renderApp';
import { createScenario } from '../support/screenScenario';
import {
  getButton,
  openTab,
  pickSearchResult,
  pressButton,
  setSwitch,
} from '../support/userActions';

test.each([
  [30, 'Good to go'],
  [101, 'Sensitive groups: ease off'],
  [151, 'Keep it short and easy'],
  [201, 'Stay in'],
])('at AQI %i Plan says "%s"', async (aqi, expected) => {
  await renderApp({ getAqi: () => aqi });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('pressing the recommendation selects the hour that it suggests', async () => {
  await renderApp({ getAqi: ({ hour }) => (hour === 19 ? 44 : 129) });

  await pressButton(/Good to go at 19:00: AQI 44/);

  expect(screen.getByText('Leaving at 19:00 · Route 1')).toBeOnTheScreen();
});

test('the air now shows while Plan is on tomorrow’s window', async () => {
  jest.setSystemTime(createLocalTime('20:00'));

  await renderMorningPlan({ getAqi: ({ hour }) => (hour === 20 ? 127 : 57) });

  expect(screen.getByText('Good to go tomorrow at 07:00')).toBeOnTheScreen();
  expect(getButton('Air now, Estimated AQI 127, Unhealthy for Sensitive Groups')).toBeOnTheScreen();
});

describe('an hour at 234 beside a window at 253', () => {
  beforeEach(() =>
    renderApp({
      tier: 'plus',
      outdoorWindow: MORNING_WINDOW,
      getAqi: ({ hour }) => (hour === 9 ? 234 : 253),
    }),
  );

  test('is highlighted with its category and its baseline', () => {
    expect(getButton(/^Today, 09:00, /)).toHaveAccessibleName(
      /Very Unhealthy, Cleaner hour, but not advised, Down from AQI 253 at your usual 07:00$/,
    );
  });

  test('is offered nowhere', () => {
    expect(screen.queryByText(/09:00/)).toBeNull();
  });
});

test('Plus can select a cleaner-later hour beyond the strip', async () => {
  const cleanerMs = createLocalTime('09:00', { dayOffset: 1 }).getTime();
  await renderMorningPlan({
    tier: 'plus',
    getAqi: ({ timeMs }) => (timeMs === cleanerMs ? 30 : 70),
  });

  await pressButton(/^Cleaner later, Tomorrow, 09:00 · AQI 30 · Good · Down from AQI 70/);

  expect(screen.getByText('Leaving tomorrow at 09:00 · Route 1')).toBeOnTheScreen();
});

test('partial data is not shown as the air now', async () => {
  await renderApp({ getAqi: ({ northM }) => (Math.abs(northM) > 400 ? null : 20) });

  expect(getButton('Air now, No estimate')).toBeOnTheScreen();
});

test('a place in another time zone says that the hours are the phone’s', async () => {
  await planFromPocitos((api) => api.setAqi(40, { utcOffsetMinutes: 540 }));

  expect(screen.getByText('Hours are your phone’s. At this place it’s 18:00.')).toBeOnTheScreen();
});

describe('a sensitive user', () => {
  test('who says so in onboarding is told to stay in at AQI 151', async () => {
    await launchApp(createScenario({ getAqi: () => 151 }));

    await setSwitch('Are you sensitive to air pollution?', true);
    await pressButton('I understand');
    await pressButton('Choose a place instead');
    await pickSearchResult('Pocitos');

    expect(screen.getByText('Stay in')).toBeOnTheScreen();
  });

  test('who says so in Settings on Starter gets the stricter advice with no request', async () => {
    const { api } = await renderApp({ getAqi: () => 60 });
    const requestCount = api.getRequests().length;

    await openTab('Settings');
    await setSwitch('Sensitive to air pollution', true);
    await openTab('Plan');

    expect(screen.getByText('Fine to go gently')).toBeOnTheScreen();
    expect(api.getRequests()).toHaveLength(requestCount);
  });
});
