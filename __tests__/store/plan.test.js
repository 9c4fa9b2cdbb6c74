import { getLocalTimeMs, HOME, launchApp, launchAppAtHome } from './storeHarness';
import { HOUR_MS } from '../../constants/time';
import { shareGpx } from '../../store/plan/exportThunks';
import { changeStartTime } from '../../store/plan/thunks';
import { saveWindow } from '../../store/settings/thunks';
import { createRoute, MORNING_WINDOW } from '../support/builders';

describe('choosing an hour', () => {
  let app;
  beforeEach(async () => {
    app = await launchApp();
    const reversalMs = Date.now() + 2 * HOUR_MS;
    app.api.setRoutes([
      createRoute({ id: 'north', routeType: 'outAndBack', bearingDeg: 0 }),
      createRoute({ id: 'south', routeType: 'outAndBack', bearingDeg: 180 }),
    ]);
    app.api.setAqi(({ northM, timeMs }) => {
      if (northM <= 0) return 50;
      return timeMs < reversalMs ? 20 : 80;
    });
    await app.choosePlace(HOME);
  });

  test('re-ranks the routes without a request', () => {
    expect(app.getPlanView().routes.map(({ id }) => id)).toEqual(['north', 'south']);
    app.dispatch(changeStartTime(getLocalTimeMs('10:00')));
    expect(app.getPlanView().routes.map(({ id }) => id)).toEqual(['south', 'north']);
    expect(app.api.getRequests()).toHaveLength(2);
  });

  test('keeps the selected route', () => {
    app.dispatch(changeStartTime(getLocalTimeMs('10:00')));
    expect(app.getPlanView().selectedRoute).toMatchObject({ id: 'north', rank: 2 });
  });

  test('falls back to Now once that hour has begun', () => {
    app.dispatch(changeStartTime(getLocalTimeMs('10:00')));
    app.setTime(getLocalTimeMs('10:20'));
    expect(app.getPlanView().isNow).toBe(true);
  });
});

test.each([
  ['06:00', getLocalTimeMs('07:00')],
  ['07:30', getLocalTimeMs('07:30')],
  ['18:59', getLocalTimeMs('18:59')],
  ['19:00', getLocalTimeMs('07:00', 1)],
])('at %s Plan opens on a 07:00 window only if it starts within 12 h', async (time, expectedMs) => {
  const app = await launchAppAtHome({ nowMs: getLocalTimeMs(time) });
  app.dispatch(saveWindow(MORNING_WINDOW));
  expect(app.getPlanView().startMs).toBe(expectedMs);
});

test('shareGpx shares a file named after the route', async () => {
  const app = await launchApp();
  await app.dispatch(shareGpx(createRoute({ name: 'Harbour' })));
  expect(app.sharing.getSharedFiles()).toMatchObject([
    { fileName: 'breezeway-harbour-loop.gpx', mimeType: 'application/gpx+xml' },
  ]);
});
