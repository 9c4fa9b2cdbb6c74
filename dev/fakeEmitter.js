/** A single-event emitter whose `subscribe` returns the function that unsubscribes. */
export function createFakeEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (...values) => [...listeners].forEach((listener) => listener(...values)),
    hasListeners: () => listeners.size > 0,
  };
}
