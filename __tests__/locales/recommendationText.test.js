import { createFormatter } from '../../locales/formatter';
import { initLocalization } from '../../locales/initLocalization';
import { formatActivityRecommendation } from '../../locales/recommendationText';
import { getLocalRecommendation } from '../domain/fixtures';

const formatter = createFormatter({ units: 'metric', uses24HourClock: true });

beforeAll(initLocalization);

test.each([
  {
    name: 'a clean day',
    scenario: { defaultAqi: 30 },
    title: 'Good to go',
    detail: 'Good air all the way. No bad air expected for 24 hours.',
  },
  {
    name: 'a clean hour before a gap',
    scenario: { defaultAqi: null, aqiByTime: { '10:00': 30 } },
    title: 'Good to go',
    detail: 'Good air all the way.',
  },
  {
    name: 'arriving smoke',
    scenario: {
      defaultAqi: 44,
      windows: [],
      aqiByTime: { '11:00': 30, '13:00': 110, '18:00': 153 },
    },
    title: 'Good to go until 13:00',
    detail: 'Unhealthy by 18:00. Cleaner at 11:00: AQI 30, not 44.',
  },
  {
    name: 'a clean window tomorrow after a smoky evening',
    scenario: {
      now: '20:00',
      start: '2027-01-08T07:00',
      defaultAqi: 57,
      aqiByTime: { '20:00': 127 },
    },
    title: 'Good to go tomorrow at 07:00',
    detail: 'For now, sensitive groups should ease off: AQI 127.',
  },
  {
    name: 'a clean window tomorrow while the air now is Very Unhealthy',
    scenario: {
      now: '20:00',
      start: '2027-01-08T07:00',
      defaultAqi: 30,
      aqiByTime: { '20:00': 250 },
    },
    title: 'Stay in for now',
    detail: 'Very Unhealthy: AQI 250. Good to go tomorrow at 07:00.',
  },
  {
    name: 'smoke after a gap',
    scenario: { defaultAqi: 44, windows: [], aqiByTime: { '13:00': null, '18:00': 153 } },
    title: 'Good to go',
    detail: 'Unhealthy by 18:00. Some hours before that have no data.',
  },
  {
    name: 'a smoky window tomorrow after a clean evening',
    scenario: {
      now: '19:00',
      start: '2027-01-08T07:00',
      defaultAqi: 166,
      aqiByTime: { '20:00': 44 },
    },
    title: 'Keep it short and easy tomorrow at 07:00',
    detail: 'Unhealthy: AQI 166. Good to go today at 20:00: AQI 44.',
  },
  {
    name: 'smoke that clears in the evening',
    scenario: { defaultAqi: 129, aqiByTime: { '19:00': 44 } },
    title: 'Sensitive groups: ease off',
    detail: 'Unhealthy for Sensitive Groups: AQI 129. Good to go at 19:00: AQI 44.',
  },
  {
    name: 'smoke that clears after dark, for a sensitive user',
    scenario: { defaultAqi: 129, aqiByTime: { '21:00': 44 }, isSensitiveGroup: true },
    title: 'Keep it short and easy',
    detail: 'Unhealthy for Sensitive Groups: AQI 129. Good to go at 21:00, after dark: AQI 44.',
  },
  {
    name: 'Moderate air, for a sensitive user',
    scenario: { defaultAqi: 60, aqiByTime: { '12:00': 44 }, isSensitiveGroup: true },
    title: 'Fine to go gently',
    detail:
      'Moderate: AQI 60. Ease off if you cough or get breathless. Good to go at 12:00: AQI 44.',
  },
  {
    name: 'a long run into smoke',
    scenario: {
      defaultAqi: 190,
      durationS: 5400,
      aqiByTime: { '10:00': 54, '15:00': 166, '16:00': 160 },
    },
    title: 'Keep it short and easy',
    detail:
      'Unhealthy: AQI 190 before you finish. No good daytime air for 24 hours. Least bad at 15:00: AQI 166, Unhealthy.',
  },
  {
    name: 'very unhealthy air with a gap',
    scenario: { defaultAqi: 246, aqiByTime: { '15:00': null, '16:00': 210 } },
    title: 'Stay in',
    detail: 'Very Unhealthy: AQI 246. No good daytime air in the hours that have data.',
  },
  {
    name: 'old data',
    scenario: { defaultAqi: 30, fetchedAt: '2027-01-05T10:00Z' },
    title: 'Can’t judge the air',
    detail: 'The air data is over a day old.',
  },
])('$name reads "$title"', ({ scenario, title, detail }) => {
  const recommendation = getLocalRecommendation(scenario);
  expect(formatActivityRecommendation(recommendation, formatter)).toEqual({ title, detail });
});
