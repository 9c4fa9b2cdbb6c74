import { flushPromises, launchApp, launchPlusApp } from './storeHarness';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import {
  selectIsAwaitingApproval,
  selectPlusEndedAt,
  selectTier,
} from '../../store/entitlement/selectors';
import { selectEntitlement } from '../../store/entitlement/slice';
import { purchaseSubscription } from '../../store/entitlement/thunks';

let app;

describe('at expiresAt', () => {
  let expiresAt;
  beforeEach(async () => {
    app = await launchPlusApp();
    ({ expiresAt } = app.select(selectEntitlement));
  });

  function renewInStore() {
    app.billing.setEntitlement({ tier: 'plus', expiresAt: '2027-01-01T00:00:00.000Z' });
  }

  async function reachExpiry() {
    app.setTime(Date.parse(expiresAt));
    await flushPromises();
  }

  test('the entitlement is read again, so a renewal keeps Plus', async () => {
    renewInStore();
    await reachExpiry();
    expect(app.select(selectTier)).toBe('plus');
  });

  test('a read that fails is repeated a minute later', async () => {
    renewInStore();
    app.billing.setIsReachable(false);
    await reachExpiry();
    app.billing.setIsReachable(true);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(app.select(selectTier)).toBe('plus');
  });

  test('a lapse that the store confirms is not read again', async () => {
    const getEntitlement = jest.spyOn(app.billing, 'getEntitlement');
    await reachExpiry();
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    expect(getEntitlement).toHaveBeenCalledTimes(1);
  });

  test('the end of Plus is remembered when the store replies Starter', async () => {
    app.setTime(Date.parse(expiresAt) + 48 * HOUR_MS);
    await app.setTier('starter');
    expect(app.select(selectPlusEndedAt)).toBe(expiresAt);
  });

  test('a renewal after a lapse clears the end of Plus', async () => {
    await reachExpiry();
    await app.setTier('plus');
    expect(app.select(selectPlusEndedAt)).toBeNull();
  });
});

describe('a purchase that awaits approval', () => {
  beforeEach(async () => {
    app = await launchApp();
    app.billing.setNextOutcome('pending');
    await app.dispatch(purchaseSubscription('plus.yearly'));
    await flushPromises();
  });

  test('grants Plus within 5 s of the approval', async () => {
    app.billing.approvePendingPurchase();
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS);
    expect(app.select(selectTier)).toBe('plus');
  });

  test('is still awaited after a restart', async () => {
    app = await app.restart();
    app.billing.approvePendingPurchase();
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS);
    expect(app.select(selectTier)).toBe('plus');
  });

  test('prevents a second purchase', async () => {
    expect(await app.dispatch(purchaseSubscription('plus.monthly'))).toBe('pending');
  });

  test('is no longer awaited after 24 h', () => {
    app.advanceTime(24 * HOUR_MS);
    expect(app.select(selectIsAwaitingApproval)).toBe(false);
  });
});

test('a refund before expiresAt ends Plus when the store reports it', async () => {
  app = await launchPlusApp();
  app.setTime(Date.parse('2026-06-15T12:00:00Z'));
  await app.setTier('starter');
  expect(app.select(selectPlusEndedAt)).toBe('2026-06-15T12:00:00.000Z');
});
