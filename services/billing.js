/**
 * The `Billing` interface with no app store attached: it reports Starter, offers no plans and never
 * grants Plus. Attaching a store replaces these four functions, which must then pass
 * `describeBillingContract`.
 */
export function createBilling() {
  const getEntitlement = async () => ({ tier: 'starter', expiresAt: null });

  return {
    /** Resolves to `[{ id, period: 'monthly' | 'yearly', priceText }]`, or rejects if unreachable. */
    getPlans: async () => [],
    /**
     * Takes a plan's id and resolves to the entitlement. Rejects with `error.code` 'cancelled',
     * 'pending' (awaiting approval), or any other code for a failure.
     */
    async purchase(planId) {
      const message = `Cannot purchase planId "${planId}": no billing store is attached.`;
      throw Object.assign(new Error(message), { code: 'unavailable' });
    },
    restore: getEntitlement,
    /** Resolves to `{ tier: 'starter' | 'plus', expiresAt: ISO string | null }`. */
    getEntitlement,
  };
}
