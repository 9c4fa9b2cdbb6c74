import { addMonths } from 'date-fns/addMonths';

const PLANS = [
  { id: 'plus.monthly', period: 'monthly', priceText: '$2.99' },
  { id: 'plus.yearly', period: 'yearly', priceText: '$19.99' },
];
const SLOW_DELAY_MS = 12_000;
const MONTH_COUNT_BY_PERIOD = { monthly: 1, yearly: 12 };
const STARTER_ENTITLEMENT = { tier: 'starter', expiresAt: null };

function createPlusEntitlement(period) {
  const expiresAt = addMonths(Date.now(), MONTH_COUNT_BY_PERIOD[period]).toISOString();
  return { tier: 'plus', expiresAt };
}

/** An in-memory app store. A 'slow' outcome succeeds after `SLOW_DELAY_MS`. */
export function createFakeBilling() {
  let entitlement = STARTER_ENTITLEMENT;
  let nextOutcome = 'success';
  let lastRequestedPlan = null;
  let isReachable = true;

  function assertReachable() {
    if (!isReachable) {
      throw Object.assign(new Error('The billing store is unreachable.'), { code: 'failed' });
    }
  }

  async function applyNextOutcome() {
    assertReachable();
    const outcome = nextOutcome;
    nextOutcome = 'success';
    if (outcome === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    } else if (outcome !== 'success') {
      throw Object.assign(new Error(`The billing outcome is "${outcome}".`), { code: outcome });
    }
  }

  return {
    async getPlans() {
      assertReachable();
      return PLANS;
    },
    async purchase(planId) {
      const plan = PLANS.find(({ id }) => id === planId);
      if (!plan) throw new Error(`planId "${planId}" matches no plan.`);
      lastRequestedPlan = plan;
      await applyNextOutcome();
      entitlement = createPlusEntitlement(plan.period);
      return entitlement;
    },
    async restore() {
      await applyNextOutcome();
      return entitlement;
    },
    async getEntitlement() {
      assertReachable();
      return entitlement;
    },

    /** Takes `{ tier, expiresAt }`. */
    setEntitlement(value) {
      entitlement = value;
    },
    setTier(tier) {
      entitlement = tier === 'plus' ? createPlusEntitlement('monthly') : STARTER_ENTITLEMENT;
    },
    /** Grants the last requested plan without telling the app, as an approval does. */
    approvePendingPurchase() {
      entitlement = createPlusEntitlement(lastRequestedPlan?.period ?? 'monthly');
    },
    /** Reports Plus with an `expiresAt` one second in the past. */
    lapseSubscription() {
      entitlement = { tier: 'plus', expiresAt: new Date(Date.now() - 1000).toISOString() };
    },
    /** 'success', 'cancelled', 'pending', 'failed' or 'slow', for one `purchase` or `restore`. */
    setNextOutcome(outcome) {
      nextOutcome = outcome;
    },
    getNextOutcome: () => nextOutcome,
    /** While false, every call rejects. */
    setIsReachable(value) {
      isReachable = value;
    },
  };
}
