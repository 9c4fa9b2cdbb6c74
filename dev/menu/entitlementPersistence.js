const STORAGE_KEY = 'dev:billing';

/** Wraps the fake `billing` so that its subscription outlives a reload, as a real store's does. */
export function addEntitlementPersistence(billing, storage) {
  async function restoreEntitlement() {
    const json = await storage.getItem(STORAGE_KEY);
    if (json !== null) billing.setEntitlement(JSON.parse(json));
  }
  // A storage failure must not become a billing failure, here or in persistReply.
  const restoration = Promise.allSettled([restoreEntitlement()]);

  function persistReply(sendRequest) {
    return async (...args) => {
      await restoration;
      const entitlement = await sendRequest(...args);
      await Promise.allSettled([storage.setItem(STORAGE_KEY, JSON.stringify(entitlement))]);
      return entitlement;
    };
  }

  return {
    ...billing,
    purchase: persistReply(billing.purchase),
    restore: persistReply(billing.restore),
    getEntitlement: persistReply(billing.getEntitlement),
  };
}
