import { createSlice } from '@reduxjs/toolkit';

import { INITIAL_PROGRESS } from '../../domain/walkProgress';

/**
 * The current walk, or null. It is never persisted. `state` is 'ready' until tracking runs, and
 * `saveStatus` is 'saving', 'saved', 'denied' or 'failed' once `state` is 'ended'.
 */
export const guidedWalkSlice = createSlice({
  name: 'guidedWalk',
  initialState: null,
  reducers: {
    walkPrepared: (walk, { payload: { routeId, title, path, turnCues, frozenAqi } }) => ({
      routeId,
      title,
      path,
      turnCues,
      frozenAqi,
      state: 'ready',
      startedAt: null,
      endedAt: null,
      progress: INITIAL_PROGRESS,
      track: [],
      saveStatus: null,
    }),
    walkStarted(walk, { payload: startedAt }) {
      Object.assign(walk, { state: 'active', startedAt });
    },
    walkAdvanced(walk, { payload: { progress, track } }) {
      Object.assign(walk, { progress, track });
    },
    walkEnded(walk, { payload: endedAt }) {
      Object.assign(walk, { state: 'ended', endedAt, saveStatus: 'saving' });
    },
    saveStatusChanged(walk, { payload: { startedAt, saveStatus } }) {
      // The recap can be closed, and another walk started, before a slow save settles.
      if (walk?.startedAt !== startedAt) return;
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
