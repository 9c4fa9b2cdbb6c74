import { Platform } from 'react-native';

import { launchPhone, startWalk } from './phoneHarness';
import { locationControls } from './libraries/expoLocation';
import { healthConnectControls } from './libraries/healthConnect';
import { healthKitControls } from './libraries/healthKit';
import { MINUTE_MS } from '../../constants/time';
import { selectGuidedWalk } from '../../store/guidedWalk/slice';
import { endGuidedWalk } from '../../store/guidedWalk/thunks';
import { createWalk } from '../services/walkFixtures';
import { createPosition } from '../support/builders';

const healthControls = Platform.select({ ios: healthKitControls, android: healthConnectControls });

/** Walks for 3 min, with a sample 80 m further at each of `sampleMinutes`. Resolves to `saveStatus`. */
async function completeWalk(sampleMinutes = [0, 1, 2]) {
  const app = await launchPhone();
  await startWalk(app);
  for (const [index, minute] of sampleMinutes.entries()) {
    await locationControls.deliverPosition(
      createPosition({ northM: index * 80 }),
      Date.now() + minute * MINUTE_MS,
    );
  }
  app.advanceTime(3 * MINUTE_MS);
  await app.dispatch(endGuidedWalk());
  return app.select(selectGuidedWalk).saveStatus;
}

test('a walk becomes a walking workout with its track', async () => {
  expect(await completeWalk()).toBe('saved');
  expect(healthControls.listWorkouts()).toEqual([
    { isWalking: true, durationMs: 180_000, pointCount: 3 },
  ]);
});

test('samples that repeat a time or lie outside the walk are left out', async () => {
  await completeWalk([-1, 0, 1, 1, 3]);
  expect(healthControls.listWorkouts()).toMatchObject([{ pointCount: 2 }]);
});

test('without the route permission the workout has no track', async () => {
  healthControls.refuseRoutes();
  expect(await completeWalk()).toBe('saved');
  expect(healthControls.listWorkouts()).toMatchObject([{ pointCount: 0 }]);
});

test('without the workout permission nothing is saved', async () => {
  healthControls.refuseWorkouts();
  expect(await completeWalk()).toBe('denied');
  expect(healthControls.listWorkouts()).toEqual([]);
});

test.each([
  ['the same start replaces the first', '2027-01-08T10:00:00Z', 1],
  ['another start is added', '2027-01-08T10:10:00Z', 2],
])('a second saved walk with %s', async (_, startAt, expectedCount) => {
  const { health } = await launchPhone();
  await health.requestPermission();
  await health.saveWalk(createWalk());
  await health.saveWalk({ ...createWalk(), start: new Date(startAt) });
  expect(healthControls.listWorkouts()).toHaveLength(expectedCount);
});
