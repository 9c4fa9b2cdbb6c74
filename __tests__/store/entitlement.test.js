import { deferNextCall, launchApp, launchPlusApp, setUpServices } from './storeHarness';
import { selectHasPlusExpired, selectTier } from '../../store/entitlement/selectors';
import { selectEntitlement } from '../../store/entitlement/slice';
import {
  loadSubscriptionPlans,
  purchaseSubscription,
  refreshEntitlement,
  requirePlus,
  restorePurchases,
} from '../../store/entitlement/thunks';
import { refreshOnForeground } from '../../store/refresh';

const STARTER_REPLY = { tier: 'starter', expiresAt: null };
const PLUS_REPLY = { tier: 'plus', expiresAt: '2027-01-01T00:00:00.000Z' };
const LAPSED_REPLY = { tier: 'plus', expiresAt: '2026-01-01T00:00:00.000Z' };
const MALFORMED_REPLIES = [
  [null],
  [{ tier: 'gold', expiresAt: null }],
  [{ tier: 'plus' }],
  [{ tier: 'plus', expiresAt: 'next month' }],
];

describe('on Starter', () => {
  let app;
  beforeEach(async () => {
    app = await launchApp();
  });

  test.each(['plus.monthly', 'plus.yearly'])('buying %s grants Plus', async (planId) => {
    expect(await app.dispatch(purchaseSubscription(planId))).toBe('purchased');
    expect(app.select(selectTier)).toBe('plus');
  });

  test.each(['cancelled', 'pending', 'failed'])('a %s purchase grants nothing', async (outcome) => {
    app.billing.setNextOutcome(outcome);
    expect(await app.dispatch(purchaseSubscription('plus.monthly'))).toBe(outcome);
    expect(app.select(selectTier)).toBe('starter');
  });

  test.each([...MALFORMED_REPLIES, [LAPSED_REPLY], [{ tier: 'plus', expiresAt: null }]])(
    'a purchase that returns %j fails',
    async (reply) => {
      jest.spyOn(app.billing, 'purchase').mockResolvedValue(reply);
      expect(await app.dispatch(purchaseSubscription('plus.monthly'))).toBe('failed');
      expect(app.select(selectTier)).toBe('starter');
    },
  );

  test('a purchase that takes 12 s grants Plus when it finishes', async () => {
    app.billing.setNextOutcome('slow');
    const outcome = app.dispatch(purchaseSubscription('plus.monthly'));
    await jest.advanceTimersByTimeAsync(11_000);
    expect(app.select(selectTier)).toBe('starter');
    await jest.advanceTimersByTimeAsync(1000);
    expect(await outcome).toBe('purchased');
  });

  test('a second purchase is refused while the first is running', async () => {
    deferNextCall(app.billing, 'purchase');
    app.dispatch(purchaseSubscription('plus.yearly'));
    expect(await app.dispatch(purchaseSubscription('plus.monthly'))).toBe('busy');
    expect(app.billing.purchase.mock.calls).toEqual([['plus.yearly']]);
  });

  test('a purchase that is approved outside the app applies on foreground', async () => {
    app.billing.setTier('plus');
    await app.dispatch(refreshOnForeground());
    expect(app.select(selectTier)).toBe('plus');
  });

  test.each([
    ['plus', 'restored'],
    ['starter', 'nothingToRestore'],
  ])('restoring a %s store identity resolves to "%s"', async (tier, outcome) => {
    app.billing.setTier(tier);
    expect(await app.dispatch(restorePurchases())).toBe(outcome);
    expect(app.select(selectTier)).toBe(tier);
  });

  test('a read that returns after its 10 s timeout still counts', async () => {
    const resolveRead = deferNextCall(app.billing, 'getEntitlement');
    const refresh = app.dispatch(refreshEntitlement());
    await jest.advanceTimersByTimeAsync(10_000);
    await refresh;
    await resolveRead(PLUS_REPLY);
    expect(app.select(selectTier)).toBe('plus');
  });

  test('a slow read that began before a purchase does not undo it', async () => {
    const resolveCall = deferNextCall(app.billing, 'getEntitlement');
    app.dispatch(refreshEntitlement());
    await app.dispatch(purchaseSubscription('plus.monthly'));
    await resolveCall(STARTER_REPLY);
    expect(app.select(selectTier)).toBe('plus');
  });

  test.each([
    ['purchase', () => purchaseSubscription('plus.monthly')],
    ['restore', restorePurchases],
  ])('a read during a slow %s does not discard its result', async (methodName, createThunk) => {
    const resolveCall = deferNextCall(app.billing, methodName);
    app.dispatch(createThunk());
    await app.dispatch(refreshEntitlement());
    await resolveCall(PLUS_REPLY);
    expect(app.select(selectTier)).toBe('plus');
  });

  test('of two overlapping reads, the one that began later decides', async () => {
    const resolveFirstRead = deferNextCall(app.billing, 'getEntitlement');
    app.dispatch(refreshEntitlement());
    const resolveSecondRead = deferNextCall(app.billing, 'getEntitlement');
    app.dispatch(refreshEntitlement());
    await resolveSecondRead(PLUS_REPLY);
    await resolveFirstRead(STARTER_REPLY);
    expect(app.select(selectTier)).toBe('plus');
  });

  test('loading the plans fails when the store does not reply in 10 s', async () => {
    deferNextCall(app.billing, 'getPlans');
    const result = app.dispatch(loadSubscriptionPlans());
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await result).toEqual({ plans: [], failureCause: 'failed' });
  });
});

describe('on Plus', () => {
  let app;
  let entitlement;
  beforeEach(async () => {
    app = await launchPlusApp();
    entitlement = app.select(selectEntitlement);
  });

  test('a restart with the store unreachable keeps the cached entitlement', async () => {
    app.billing.setIsReachable(false);
    app = await app.restart();
    expect(app.select(selectTier)).toBe('plus');
  });

  test.each(MALFORMED_REPLIES)('a read that returns %j changes nothing', async (reply) => {
    jest.spyOn(app.billing, 'getEntitlement').mockResolvedValue(reply);
    await app.dispatch(refreshEntitlement());
    expect(app.select(selectEntitlement)).toBe(entitlement);
  });

  test('a failed restore changes nothing', async () => {
    app.billing.setNextOutcome('failed');
    expect(await app.dispatch(restorePurchases())).toBe('failed');
    expect(app.select(selectEntitlement)).toBe(entitlement);
  });

  test('a purchase that grants nothing changes nothing', async () => {
    jest.spyOn(app.billing, 'purchase').mockResolvedValue(STARTER_REPLY);
    expect(await app.dispatch(purchaseSubscription('plus.yearly'))).toBe('failed');
    expect(app.select(selectEntitlement)).toBe(entitlement);
  });

  test('a lapsed reply ends Plus', async () => {
    app.billing.lapseSubscription();
    await app.dispatch(refreshOnForeground());
    expect(app.dispatch(requirePlus('schedule'))).toEqual({
      status: 'plusRequired',
      feature: 'schedule',
    });
  });

  test('Plus ends at expiresAt with no reply', () => {
    app.setTime(Date.parse(entitlement.expiresAt) - 1);
    expect(app.select(selectTier)).toBe('plus');
    app.advanceTime(1);
    expect(app.select(selectTier)).toBe('starter');
    expect(app.select(selectHasPlusExpired)).toBe(true);
  });
});

test('a first launch with the store unreachable is Starter', async () => {
  const services = setUpServices({ tier: 'plus' });
  services.billing.setIsReachable(false);
  const app = await launchApp(services);
  expect(app.select(selectTier)).toBe('starter');
});
