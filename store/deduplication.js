/** Marks an async thunk so that concurrent dispatches with the same `key` share one run. */
export function deduplicateThunk(key, thunk) {
  return Object.assign(thunk, { deduplicationKey: key });
}

/** Implements `deduplicateThunk`. It must precede the thunk middleware. */
export function deduplicationMiddleware() {
  const pendingByKey = new Map();
  return (next) => (action) => {
    const key = action.deduplicationKey;
    if (!key) return next(action);
    if (!pendingByKey.has(key)) {
      const promise = next(action).finally(() => pendingByKey.delete(key));
      pendingByKey.set(key, promise);
    }
    return pendingByKey.get(key);
  };
}
