import { useState } from 'react';

/** Wraps an async function. Returns `[run, isPending]`. */
export function usePendingAction(action) {
  const [isPending, setIsPending] = useState(false);
  async function runAction(...args) {
    setIsPending(true);
    try {
      return await action(...args);
    } finally {
      setIsPending(false);
    }
  }
  return [runAction, isPending];
}
