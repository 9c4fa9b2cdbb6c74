/**
 * storedData.v1.json holds the storage keys and values that release 1.0 wrote for a Plus user.
 * Every later release must keep passing these tests. Never edit or regenerate the fixture: when a
 * stored shape changes, add a migration in userDataConfig.js and a fixture of its own.
 */
import { flushPromises, launchAppFromFixture } from './storeHarness';
import { selectTier } from '../../store/entitlement/selectors';
import { selectHasReadFailed } from '../../store/persistence/slice';
import { selectPlaces } from '../../store/places/slice';
import { selectScheduledRoutes } from '../../store/scheduledRoutes/slice';
import { selectIsOnboarded } from '../../store/settings/onboardingSlice';
import { selectWindows } from '../../store/settings/selectors';
import { selectSettings } from '../../store/settings/slice';
import { selectSummaries } from '../../store/summaries/slice';
import storedData from '../fixtures/storedData.v1.json';
import { setTimeZoneBeforeEach } from '../support/timeZone';

const CAFE_NAME = 'Café "Río" <&> {{name}} 🌳';
const JOG_REQUEST = { mode: 'jog', targetDurationS: 1800, loop: true, avoidStairs: false };
const JOG_ROUTE = {
  id: 'route-34.91',
  name: 'Rodó',
  distanceM: 4500,
  polyline: [
    [-34.91, -56.15],
    [-34.899859, -56.15],
    [-34.899859, -56.13769],
    [-34.91, -56.13769],
    [-34.91, -56.15],
  ],
};

setTimeZoneBeforeEach('UTC');

describe.each([
  ['opened offline', (app) => app],
  ['written back and opened again', (app) => app.restart()],
])('version 1 data, %s', (_, reopenApp) => {
  let app;
  beforeEach(async () => {
    app = await reopenApp(await launchAppFromFixture(storedData));
  });

  test('belongs to an onboarded Plus user', () => {
    expect(app.select(selectHasReadFailed)).toBe(false);
    expect(app.select(selectIsOnboarded)).toBe(true);
    expect(app.select(selectTier)).toBe('plus');
  });

  test('has every setting', () => {
    expect(app.select(selectSettings)).toMatchObject({
      targetAqi: 35,
      units: 'imperial',
      healthEnabled: false,
      calendarEnabled: true,
      isWatchPaired: true,
    });
  });

  test('has the shared window, a weekday window and a day off', () => {
    expect(app.select(selectWindows)).toMatchObject([
      { weekday: null, start: '18:00', end: '19:30', isEnabled: true },
      { weekday: 6, start: '23:00', end: '00:30', isEnabled: true },
      { weekday: 0, isEnabled: false },
    ]);
  });

  test('has every place’s name and status', () => {
    expect(app.getPlaceStatuses()).toEqual([
      ['Home', 'staysActive'],
      [CAFE_NAME, 'inactive'],
      ['Lima', 'staysActive'],
      ['Beach', 'active'],
    ]);
  });

  test('has every place’s position and last request', () => {
    const destination = { name: 'Clinic', lat: -34.85, lon: -56.2 };
    expect(app.select(selectPlaces)).toMatchObject([
      { lat: -34.91, lon: -56.15, saved: true, lastRequest: JOG_REQUEST },
      { lat: -34.86, lon: -56.2, saved: true, lastRequest: { avoidStairs: true, destination } },
      { lat: -12.05, lon: -77.04, saved: true, lastRequest: { targetDistanceM: 3000 } },
      { lat: -34.89, lon: -56.05, saved: false, lastRequest: { targetDistanceM: 3000 } },
    ]);
  });

  test('has a summary per active place', () => {
    const refreshedAt = '2026-06-10T11:00:00.000Z';
    const expected = { bestWindowStart: '2026-06-10T18:00:00.000Z', estAqi: 42, refreshedAt };
    expect(app.select(selectSummaries)).toMatchObject([
      { ...expected, placeId: 'id-1', bestRouteId: 'route-34.91' },
      { ...expected, placeId: 'id-3', bestRouteId: null },
      { ...expected, placeId: 'id-4', bestRouteId: 'route-34.89' },
    ]);
  });

  test('has scheduled routes of all four statuses', () => {
    expect(app.select(selectScheduledRoutes)).toMatchObject([
      { status: 'done', startAt: '2026-06-10T06:30:00.000Z', calendarEventId: 'event-1' },
      { status: 'expired', startAt: '2026-06-10T09:00:00.000Z', calendarEventId: 'event-2' },
      { status: 'cancelled', startAt: '2026-06-11T09:00:00.000Z', calendarEventId: null },
      {
        status: 'scheduled',
        startAt: '2026-06-11T18:00:00.000Z',
        title: 'Rodó loop',
        reminderId: 'reminder-4',
        calendarEventId: 'event-4',
        place: { name: 'Home', lastRequest: JOG_REQUEST },
        route: JOG_ROUTE,
      },
    ]);
  });

  test('takes the defaults of the newer settings', () => {
    expect(app.select(selectSettings)).toMatchObject({
      isSensitiveGroup: false,
      areAqiAlertsEnabled: false,
      speedMpsByMode: { walk: 5000 / 3600, jog: 2.5 },
    });
  });

  test('takes the defaults of the newer request and route fields', () => {
    expect(app.select(selectScheduledRoutes).at(-1)).toMatchObject({
      place: { lastRequest: { avoidHills: false, preferLit: false, variationIndex: 0 } },
      route: { accessRestrictions: [], unlitShare: 0, startOffsetM: 0, ascentM: null },
    });
  });

  test('loads the last plan once it is online', async () => {
    app.network.setIsConnected(true);
    await flushPromises();
    expect(app.getPlanView()).toMatchObject({
      place: { name: 'Home' },
      selectedRoute: { mode: 'jog', durationS: 1800 },
    });
  });
});
