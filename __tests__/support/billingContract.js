// What the app relies on in a `Billing` adapter. docs/places-and-tiers.md shows how to run it.

function expectPlus(entitlement) {
  expect(entitlement).toMatchObject({
    tier: 'plus',
    expiresAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/),
  });
  expect(Date.parse(entitlement.expiresAt)).toBeGreaterThan(Date.now());
}

async function getPlanId(billing, period) {
  return (await billing.getPlans()).find((plan) => plan.period === period).id;
}

async function purchasePlan(billing, period = 'monthly') {
  return billing.purchase(await getPlanId(billing, period));
}

/** Declares the tests that hold for an account with no purchases, with or without a store. */
export function describeNewAccountContract(createBilling) {
  describe('Billing contract: a new account', () => {
    test.each(['getEntitlement', 'restore'])('%s resolves to Starter', async (functionName) => {
      expect(await createBilling()[functionName]()).toEqual({ tier: 'starter', expiresAt: null });
    });

    test('purchase rejects an unknown planId', async () => {
      await expect(createBilling().purchase('unknown.plan')).rejects.toThrow();
    });
  });
}

/**
 * Declares the whole contract. `createFixture` returns `{ billing, store }` for a new account:
 * the adapter, and these controls of the store, or of the mocked library, behind it.
 *
 * - `setNextOutcome('cancelled' | 'pending' | 'failed')` ends the next purchase that way.
 * - `approvePendingPurchase()` and `lapseSubscription()` act outside the app.
 * - `setIsReachable(false)` cuts the connection to the store.
 */
export function describeBillingContract(createFixture) {
  describeNewAccountContract(() => createFixture().billing);

  describe('Billing contract: with a store', () => {
    let billing;
    let store;
    beforeEach(() => {
      ({ billing, store } = createFixture());
    });

    test.each(['monthly', 'yearly'])('getPlans has a %s plan with a price', async (period) => {
      expect(await billing.getPlans()).toContainEqual({
        id: expect.any(String),
        period,
        priceText: expect.stringMatching(/\p{Nd}/u),
      });
    });

    test.each(['monthly', 'yearly'])('a %s purchase resolves to Plus', async (period) => {
      expectPlus(await purchasePlan(billing, period));
    });

    test.each(['getEntitlement', 'restore'])('%s repeats a purchase', async (functionName) => {
      const entitlement = await purchasePlan(billing);
      expect(await billing[functionName]()).toEqual(entitlement);
    });

    test.each(['cancelled', 'pending'])('a %s purchase rejects with that code', async (code) => {
      store.setNextOutcome(code);
      await expect(purchasePlan(billing)).rejects.toMatchObject({ code });
    });

    test('a failed purchase rejects with neither of those codes', async () => {
      store.setNextOutcome('failed');
      await expect(purchasePlan(billing)).rejects.not.toMatchObject({
        code: expect.stringMatching(/^(cancelled|pending)$/),
      });
    });

    test.each(['cancelled', 'pending', 'failed'])(
      'a %s purchase grants nothing',
      async (outcome) => {
        store.setNextOutcome(outcome);
        await Promise.allSettled([purchasePlan(billing)]);
        expect((await billing.getEntitlement()).tier).toBe('starter');
      },
    );

    test('getEntitlement reports a pending purchase once it is approved', async () => {
      store.setNextOutcome('pending');
      await Promise.allSettled([purchasePlan(billing)]);
      store.approvePendingPurchase();
      expectPlus(await billing.getEntitlement());
    });

    test('after a lapse, getEntitlement reports Starter or a past expiresAt', async () => {
      await purchasePlan(billing);
      store.lapseSubscription();
      const { tier, expiresAt } = await billing.getEntitlement();
      expect(tier === 'starter' || Date.parse(expiresAt) <= Date.now()).toBe(true);
    });

    test('getPlans rejects, and does not resolve to no plans, when the store is unreachable', async () => {
      store.setIsReachable(false);
      await expect(billing.getPlans()).rejects.toThrow();
    });

    test.each(['getEntitlement', 'restore'])(
      '%s never reports a subscriber as Starter because the store is unreachable',
      async (functionName) => {
        await purchasePlan(billing);
        store.setIsReachable(false);
        const [{ value }] = await Promise.allSettled([billing[functionName]()]);
        expect(value?.tier).not.toBe('starter');
      },
    );
  });
}
