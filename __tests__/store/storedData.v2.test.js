/**
 * storedData.v2.json holds what version 2 of the stored format wrote for a Plus user, with a value
 * other than the default in the fields that it added. Never edit or regenerate the fixture.
 */
import { launchAppFromFixture } from './storeHarness';
import { selectAlertedCode } from '../../store/aqiAlerts/slice';
import { selectTier } from '../../store/entitlement/selectors';
import { selectHasReadFailed } from '../../store/persistence/slice';
import {
  selectPendingChoice,
  selectPlaces,
  selectRecentDestinations,
} from '../../store/places/slice';
import { selectScheduledRoutes } from '../../store/scheduledRoutes/slice';
import { selectWindows } from '../../store/settings/selectors';
import { selectSettings } from '../../store/settings/slice';
import { selectSummaries } from '../../store/summaries/slice';
import storedData from '../fixtures/storedData.v2.json';
import { setTimeZoneBeforeEach } from '../support/timeZone';

const CLINIC = { name: 'Clinic', lat: -34.9, lon: -56.15 };

setTimeZoneBeforeEach('UTC');

describe.each([
  ['opened offline', (app) => app],
  ['written back and opened again', (app) => app.restart()],
])('version 2 data, %s', (_, reopenApp) => {
  let app;
  beforeEach(async () => {
    app = await reopenApp(await launchAppFromFixture(storedData));
  });

  test('opens for a Plus user', () => {
    expect(app.select(selectHasReadFailed)).toBe(false);
    expect(app.select(selectTier)).toBe('plus');
  });

  test('has the new settings', () => {
    expect(app.select(selectSettings)).toMatchObject({
      isSensitiveGroup: true,
      areAqiAlertsEnabled: true,
      speedMpsByMode: { walk: 1.25, jog: 3 },
    });
  });

  test('has both windows', () => {
    expect(app.select(selectWindows)).toMatchObject([{ start: '18:00' }, { start: '23:00' }]);
  });

  test('has every place with its route options', () => {
    const options = { avoidHills: true, preferLit: true, variationIndex: 2, isReversed: true };
    expect(app.select(selectPlaces)).toMatchObject([
      { name: 'Home', lastRequest: { ...options, destination: CLINIC } },
      { name: 'Work', deactivatedDate: '2026-06-10' },
    ]);
  });

  test('has the recent destination', () => {
    expect(app.select(selectRecentDestinations)).toEqual([CLINIC]);
  });

  test('has the choice that had not loaded', () => {
    expect(app.select(selectPendingChoice).place.name).toBe('Beach');
  });

  test('has the scheduled routes with their traffic, heights and restrictions', () => {
    const route = {
      trafficLevels: [0, 0.2, 1, 0],
      elevationsM: [10, 12, 14, 16],
      unlitShare: 0.25,
      accessRestrictions: [{ name: 'Parque Rodó', openingHours: 'dawn-dusk' }],
    };
    expect(app.select(selectScheduledRoutes)).toMatchObject([
      { status: 'cancelled', route },
      { status: 'scheduled', startAt: '2026-06-11T18:00:00.000Z', route },
    ]);
  });

  test('has the summary', () => {
    expect(app.select(selectSummaries)).toMatchObject([
      { estAqi: 160, refreshedAt: '2026-06-10T11:00:00.000Z' },
    ]);
  });

  test('has the warning that stands', () => {
    expect(app.select(selectAlertedCode, app.findPlace('Home').id)).toBe('stayIndoors');
  });
});
