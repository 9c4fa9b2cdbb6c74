import { deferNextCall, flushPromises, getLocalTimeMs, HOME, launchPlusApp } from './storeHarness';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { retrySavingWalk } from '../../store/guidedWalk/saveThunks';
import { recapClosed, selectGuidedWalk } from '../../store/guidedWalk/slice';
import { endGuidedWalk, startGuidedWalk } from '../../store/guidedWalk/thunks';
import { selectPlanQuery } from '../../store/plan/selectors';
import { refreshPlan } from '../../store/plan/thunks';
import { selectScheduledRoutes } from '../../store/scheduledRoutes/slice';
import { scheduleRoute } from '../../store/scheduledRoutes/thunks';
import { setPermissionSetting } from '../../store/settings/thunks';
import { createPosition } from '../support/builders';

let app;
beforeEach(async () => {
  app = await launchPlusApp();
  app.api.setAqi(38);
  app.location.setPermission('granted');
  await app.choosePlace(HOME);
  await app.dispatch(setPermissionSetting('isWatchPaired', true));
});

function startWalk() {
  return app.dispatch(startGuidedWalk(app.select(selectPlanQuery)));
}

function getWalk() {
  return app.select(selectGuidedWalk);
}

/** Emits samples 5 m beside the route's first leg, which runs 750 m north. Returns them. */
function emitSamples(offsetsM) {
  const samples = offsetsM.map((northM) => createPosition({ northM, eastM: 5 }));
  app.location.emitSamples(samples);
  return samples;
}

async function completeWalk() {
  await startWalk();
  emitSamples([0, 100]);
  await app.dispatch(endGuidedWalk());
}

describe('starting', () => {
  test('freezes the AQI of now, not of the selected hour', async () => {
    app.setHourlyAqi({ '06:00': 160 }, 38);
    await app.dispatch(refreshPlan());
    const query = { ...app.select(selectPlanQuery), startMs: getLocalTimeMs('14:00') };
    await app.dispatch(startGuidedWalk(query));
    expect(getWalk().frozenAqi).toBe(160);
  });

  test.each([
    ['Starter', () => app.setTier('starter'), { status: 'plusRequired', feature: 'guidedWalk' }],
    [
      'no paired watch',
      () => app.dispatch(setPermissionSetting('isWatchPaired', false)),
      { status: 'failure', error: 'watchNotPaired' },
    ],
    [
      'location denied',
      () => app.location.setPermission('denied'),
      { status: 'failure', error: 'trackingDenied' },
    ],
    [
      'a route fetched over 6 h ago',
      () => jest.setSystemTime(Date.now() + 6 * HOUR_MS + 1),
      { status: 'failure', error: null },
    ],
  ])('is refused with %s', async (_, arrangeRefusal, expected) => {
    await arrangeRefusal();
    expect(await startWalk()).toEqual(expected);
    expect(getWalk()).toBeNull();
    expect(app.location.getIsTracking()).toBe(false);
  });

  test('tracks once on a double tap', async () => {
    const startTracking = jest.spyOn(app.location, 'startTracking');
    await Promise.all([startWalk(), startWalk()]);
    expect(startTracking).toHaveBeenCalledTimes(1);
    expect(getWalk().state).toBe('active');
  });

  test('tells the watch which way to set off', async () => {
    await startWalk();
    expect(app.health.getWatchStatus().title).toBe('Head north on First Street');
  });
});

describe('a route scheduled for 30 min after the start of its walk', () => {
  beforeEach(async () => {
    const { place, selectedRoute: route } = app.getPlanView();
    await app.dispatch(
      scheduleRoute({ place, route, startMs: getLocalTimeMs('06:30'), hasReminder: true }),
    );
    await startWalk();
  });

  test.each([
    [45, 'scheduled', 1],
    [55, 'done', 0],
  ])('after %i m is %s, with %i reminders', async (walkedM, status, reminderCount) => {
    emitSamples([0, walkedM]);
    await flushPromises();
    expect(app.select(selectScheduledRoutes)).toMatchObject([{ status }]);
    expect(app.notifications.getPendingReminders()).toHaveLength(reminderCount);
  });
});

describe('while active', () => {
  beforeEach(() => startWalk());

  test('the AQI stays frozen on the phone and the watch when the air changes', async () => {
    app.api.setAqi(120);
    await app.dispatch(refreshPlan());
    emitSamples([0, 720]);
    expect(app.health.getWatchStatus().body).toContain('38');
    await app.dispatch(endGuidedWalk());
    expect(getWalk()).toMatchObject({ state: 'ended', frozenAqi: 38 });
  });

  test('the watch is alerted before a turn and not at every sample', () => {
    emitSamples([0, 50]);
    const showWatchStatus = jest.spyOn(app.health, 'showWatchStatus');
    emitSamples([100]);
    expect(showWatchStatus).not.toHaveBeenCalled();
    emitSamples([400, 720]);
    expect(showWatchStatus.mock.calls).toMatchObject([
      [{ title: expect.stringContaining('Second Street') }],
    ]);
  });

  test('a lapse does not stop the walk or its save', async () => {
    await app.setTier('starter');
    emitSamples([0, 100]);
    await app.dispatch(endGuidedWalk());
    expect(app.health.getSavedWalks()[0].route).toHaveLength(2);
  });

  test('a restart leaves no walk, no tracking and no watch status', async () => {
    app = await app.restart();
    expect(getWalk()).toBeNull();
    expect(app.location.getIsTracking()).toBe(false);
    expect(app.health.getWatchStatus()).toBeNull();
  });
});

describe('ending', () => {
  test('saves the recorded track without its inaccurate samples', async () => {
    await startWalk();
    const route = emitSamples([0, 100, 200]);
    app.location.emitSamples([{ ...createPosition({ eastM: 900 }), accuracyM: 300 }]);
    app.advanceTime(20 * MINUTE_MS);
    await app.dispatch(endGuidedWalk());
    expect(app.health.getSavedWalks()).toMatchObject([
      { route, start: new Date(getLocalTimeMs('06:00')), end: new Date(getLocalTimeMs('06:20')) },
    ]);
  });

  test.each([
    [45, 'tooShort', 0],
    [55, 'saved', 1],
  ])(
    'after %i m the save status is %s, with %i workouts',
    async (walkedM, saveStatus, workoutCount) => {
      await startWalk();
      emitSamples([0, walkedM]);
      await app.dispatch(endGuidedWalk());
      expect(getWalk().saveStatus).toBe(saveStatus);
      expect(app.health.getSavedWalks()).toHaveLength(workoutCount);
    },
  );

  test('End on the watch saves once, stops tracking and clears the watch', async () => {
    await startWalk();
    emitSamples([0, 100]);
    app.health.pressWatchEnd();
    app.health.pressWatchEnd();
    await flushPromises();
    expect(app.health.getSavedWalks()).toHaveLength(1);
    expect(app.location.getIsTracking()).toBe(false);
    expect(app.health.getWatchStatus()).toBeNull();
  });

  test('a whole walk writes nothing to storage', async () => {
    await app.flushWrites();
    const entries = app.storage.getEntries();
    await completeWalk();
    await app.flushWrites();
    expect(app.storage.getEntries()).toEqual(entries);
    expect(getWalk()).toMatchObject({ saveStatus: 'saved', track: [] });
  });

  test.each([
    ['a denied permission', () => app.health.setPermission('denied'), 'denied'],
    ['the setting off', () => app.dispatch(setPermissionSetting('healthEnabled', false)), 'denied'],
    [
      'a health store error',
      () => jest.spyOn(app.health, 'saveWalk').mockRejectedValue(new Error('Native failure.')),
      'failed',
    ],
  ])('with %s the recap shows the walk as not saved', async (_, arrangeFailure, saveStatus) => {
    await arrangeFailure();
    await completeWalk();
    expect(getWalk()).toMatchObject({ state: 'ended', frozenAqi: 38, saveStatus });
    expect(app.health.getSavedWalks()).toEqual([]);
    expect(app.location.getIsTracking()).toBe(false);
  });
});

describe('retrying a denied save', () => {
  beforeEach(async () => {
    app.health.setPermission('denied');
    await completeWalk();
    app.health.setPermission('granted');
  });

  test('saves the whole track once on a double tap', async () => {
    await Promise.all([app.dispatch(retrySavingWalk()), app.dispatch(retrySavingWalk())]);
    expect(app.health.getSavedWalks().map(({ route }) => route.length)).toEqual([2]);
    expect(getWalk().saveStatus).toBe('saved');
  });

  test('saves although the recap closes during the permission prompt', async () => {
    const retry = app.dispatch(retrySavingWalk());
    app.dispatch(recapClosed());
    await retry;
    expect(app.health.getSavedWalks()).toHaveLength(1);
  });
});

describe('a slow save', () => {
  let resolveSave;
  beforeEach(async () => {
    await startWalk();
    emitSamples([0, 100]);
    resolveSave = deferNextCall(app.health, 'saveWalk');
    app.advanceTime(MINUTE_MS);
    app.dispatch(endGuidedWalk());
  });

  test.each([
    [9999, 'saving', true],
    [10_000, 'timedOut', false],
  ])('after %i ms is %s, and tracking is %s', async (elapsedMs, saveStatus, isTracking) => {
    await jest.advanceTimersByTimeAsync(elapsedMs);
    expect(getWalk().saveStatus).toBe(saveStatus);
    expect(app.location.getIsTracking()).toBe(isTracking);
  });

  test('reports its result after the timeout', async () => {
    await jest.advanceTimersByTimeAsync(10_000);
    await resolveSave();
    expect(getWalk().saveStatus).toBe('saved');
  });

  test('does not undo a successful retry by failing later', async () => {
    await jest.advanceTimersByTimeAsync(10_000);
    await app.dispatch(retrySavingWalk());
    await resolveSave(Promise.reject(new Error('Native failure.')));
    expect(getWalk().saveStatus).toBe('saved');
  });

  test('does not stop the tracking of the next walk', async () => {
    app.dispatch(recapClosed());
    await startWalk();
    await resolveSave();
    expect(app.location.getIsTracking()).toBe(true);
  });

  test('does not mark the next walk as saved', async () => {
    app.dispatch(recapClosed());
    app.health.setPermission('denied');
    await completeWalk();
    await resolveSave();
    expect(getWalk().saveStatus).toBe('denied');
  });
});
