import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { createStructuredSelector } from 'reselect';

/**
 * A `createSelector` that keeps its last two results: Plan's and Route Detail's. The default
 * memoizer keeps one result per distinct primitive input, so it would grow with every `nowMs`.
 */
export const createLruSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { maxSize: 2 },
});

/** A `createLruSelector` with named inputs: `computeResult` receives `{ [name]: value }`. */
export function createStructuredLruSelector(selectorsByName, computeResult) {
  return createLruSelector(
    [createStructuredSelector(selectorsByName, createLruSelector)],
    computeResult,
  );
}
