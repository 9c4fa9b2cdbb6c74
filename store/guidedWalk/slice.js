import { createSlice } from '@reduxjs/toolkit';

import { INITIAL_PROGRESS } from '../../domain/walkProgress';

/** The values of `saveStatus` from which the user can save again. */
export const RETRYABLE_SAVE_STATUSES = ['denied', 'failed', 'timedOut'];

/**
 * The current walk, or null. It is never persisted. `state` is 'ready' until tracking runs. Once it
 * is 'ended', `saveStatus` is 'saving', 'saved', 'tooShort' or in `RETRYABLE_SAVE_STATUSES`.
 */
export const guidedWalkSlice = createSlice({
  name: 'guidedWalk',
  initialState: null,
  reducers: {
    walkPrepared: (walk, { payload: { routeId, title, route, frozenAqi, frozenFreshness } }) => ({
      routeId,
      title,
      route,
      frozenAqi,
      frozenFreshness,
      state: 'ready',
      startedAt: null,
      endedAt: null,
      progress: INITIAL_PROGRESS,
      hasAccuratePosition: false,
      track: [],
      saveStatus: null,
    }),
    walkStarted(walk, { payload: startedAt }) {
      Object.assign(walk, { state: 'active', startedAt });
    },
    walkAdvanced(walk, { payload: { progress, hasAccuratePosition, track } }) {
      Object.assign(walk, { progress, hasAccuratePosition, track });
    },
    walkEnded(walk, { payload: endedAt }) {
      Object.assign(walk, { state: 'ended', endedAt, saveStatus: 'saving' });
    },
    saveStatusChanged(walk, { payload: { startedAt, saveStatus } }) {
      // A slow save can settle after a successful retry, or during the next walk.
      if (walk?.startedAt !== startedAt || walk.saveStatus === 'saved') return;
      walk.saveStatus = saveStatus;
      if (saveStatus === 'saved') walk.track = [];
    },
    walkAborted: () => null,
    recapClosed: (walk) => (walk?.state === 'ended' ? null : walk),
  },
  selectors: { selectGuidedWalk: (walk) => walk },
});

export const {
  walkPrepared,
  walkStarted,
  walkAdvanced,
  walkEnded,
  saveStatusChanged,
  walkAborted,
  recapClosed,
} = guidedWalkSlice.actions;
export const { selectGuidedWalk } = guidedWalkSlice.selectors;
