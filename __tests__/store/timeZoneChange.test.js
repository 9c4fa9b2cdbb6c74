import { AT_LIMIT, HOME, launchAppAtHome, WORK } from './storeHarness';
import { MINUTE_MS } from '../../constants/time';
import { restartIfTimeZoneChanged } from '../../store/device/timeZone';
import { purchaseSubscription } from '../../store/entitlement/thunks';
import { setTimeZoneBeforeEach } from '../support/timeZone';

setTimeZoneBeforeEach('Europe/London');

let app;
beforeEach(async () => {
  app = await launchAppAtHome({ nowMs: Date.parse('2026-06-10T02:00:00+01:00') });
});

/** Hermes takes a new time zone only at a launch, which `restartIfTimeZoneChanged` causes. */
async function restartInTimeZone(timeZone) {
  globalThis.setProcessTimeZone(timeZone);
  jest.setSystemTime(Date.now() + MINUTE_MS);
  app = await app.restart();
}

test('the Starter limit holds in a zone with the same date', async () => {
  await restartInTimeZone('Asia/Tokyo');
  expect(await app.choosePlace(WORK)).toEqual(AT_LIMIT);
});

test('the day ends at the new zone’s midnight', async () => {
  await restartInTimeZone('Asia/Tokyo');
  app.setTime(Date.parse('2026-06-11T00:00:00+09:00'));
  expect(app.getPlaceStatuses()).toEqual([['Home', 'carriedOver']]);
});

test('in a zone with the previous date the place is carried over', async () => {
  await restartInTimeZone('America/Montevideo');
  expect(app.getPlaceStatuses()).toEqual([['Home', 'carriedOver']]);
});

test('a choice on the previous date does not give two places when the date returns', async () => {
  await restartInTimeZone('America/Montevideo');
  await app.choosePlace(WORK);
  await restartInTimeZone('Europe/London');
  await app.choosePlace(WORK);
  expect(await app.choosePlace(HOME)).toEqual(AT_LIMIT);
  expect(app.getPlaceStatuses()).toEqual([['Work', 'active']]);
});

test('the app does not restart during a purchase', async () => {
  app.billing.setNextOutcome('slow');
  app.dispatch(purchaseSubscription('plus.monthly'));
  app.device.setHasTimeZoneChanged(true);
  await app.dispatch(restartIfTimeZoneChanged());
  expect(app.device.getRestartCount()).toBe(0);
});
