import { AT_LIMIT, HOME, launchAppAtHome, WORK } from './storeHarness';
import { MINUTE_MS } from '../../constants/time';
import { refreshOnForeground } from '../../store/lifecycle';
import { saveWindow } from '../../store/settings/thunks';
import { selectSummaryViews } from '../../store/summaries/selectors';
import { setTimeZoneBeforeEach } from '../support/timeZone';

setTimeZoneBeforeEach('Europe/London');

let app;
beforeEach(async () => {
  app = await launchAppAtHome({ nowMs: Date.parse('2026-06-10T02:00:00+01:00') });
});

function changeTimeZone(timeZone) {
  globalThis.setProcessTimeZone(timeZone);
  jest.setSystemTime(Date.now() + MINUTE_MS);
  return app.dispatch(refreshOnForeground());
}

test('the Starter limit holds in a zone with the same date', async () => {
  await changeTimeZone('Asia/Tokyo');
  expect(await app.choosePlace(WORK)).toEqual(AT_LIMIT);
});

test('the day ends at the new zone’s midnight', async () => {
  await changeTimeZone('Asia/Tokyo');
  app.setTime(Date.parse('2026-06-11T00:00:00+09:00'));
  expect(app.getPlaceStatuses()).toEqual([['Home', 'carriedOver']]);
});

test('in a zone with the previous date the place is carried over', async () => {
  await changeTimeZone('America/Montevideo');
  expect(app.getPlaceStatuses()).toEqual([['Home', 'carriedOver']]);
});

test('a choice on the previous date does not give two places when the date returns', async () => {
  await changeTimeZone('America/Montevideo');
  await app.choosePlace(WORK);
  await changeTimeZone('Europe/London');
  await app.choosePlace(WORK);
  expect(await app.choosePlace(HOME)).toEqual(AT_LIMIT);
  expect(app.getPlaceStatuses()).toEqual([['Work', 'active']]);
});

test('the summary is prepared again for the window in the new zone', async () => {
  app.dispatch(saveWindow({ weekday: null, start: '12:00', end: '13:00' }));
  await app.dispatch(refreshOnForeground());
  await changeTimeZone('Asia/Tokyo');
  expect(app.select(selectSummaryViews)).toMatchObject([
    { summary: { bestWindowStart: '2026-06-10T03:00:00.000Z' } },
  ]);
});
