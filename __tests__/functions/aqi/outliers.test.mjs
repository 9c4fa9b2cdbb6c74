import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatObservationFile } from '../../../dev/aqiUpstream/observationFormat.mjs';
import {
  createSite,
  createSiteHistory,
  createSites,
  getCenterAqi,
  getHourlyGrid,
  getLatNorthOfCenter,
  startHarness,
} from './aqiHarness.mjs';

// The first value of each list is the monitor at the requested position.
for (const [title, forecastPm25, sites, expectedAqi] of [
  ['a monitor at 0 among others at 80 is ignored', 80, createSites([0, 80, 80, 80, 80]), 168],
  ['a monitor at 4 in smoke that the forecast misses is ignored', 4, createSites([4, 80, 80]), 168],
  ['two monitors at 2 among three at 80 are ignored', 80, createSites([2, 2, 80, 80, 80]), 168],
  ['a monitor at 20 among others at 80 is ignored', 5, createSites([20, 80, 80]), 168],
  [
    'a monitor at 17 is ignored when one neighbor and the forecast give 80',
    80,
    createSites([17, 80]),
    168,
  ],
  [
    'a monitor stuck at 33 among others at 80 is ignored',
    5,
    [...createSites([33, 80, 80]), ...createSites([33], -2)],
    168,
  ],
  [
    'a monitor that moves from 32 to 33 among others at 80 counts',
    5,
    [...createSites([33, 80, 80]), ...createSites([32], -2)],
    96,
  ],
  ['a monitor at 1 among others at 9 counts', 5, createSites([1, 9, 9]), 6],
  [
    'distant clean monitors do not confirm a monitor at 1 beside two at 80',
    5,
    [
      ...createSites([1, 80, 80]),
      ...[57, 58, 59].flatMap((distanceKm) => createSiteHistory(distanceKm, [5])),
    ],
    168,
  ],
  [
    'a clean reading is ignored once its neighbors publish smoke',
    5,
    [...createSites([null, 150, 150]), ...createSites([5], -2)],
    225,
  ],
  ['the only monitor at 3 under a forecast of 150 is ignored', 150, createSites([3]), 225],
  ['monitors that all report 0 under a forecast of 150 are ignored', 150, createSites([0, 0]), 225],
  ['two monitors that agree on 5 overrule a forecast of 150', 150, createSites([5, 5]), 28],
  ['a monitor at 5 beside a single local excess counts', 5, createSites([5, 45]), 28],
  ['one reading of 985 among others at 5 is ignored', 5, createSites([985, 5, 5]), 28],
  ['one reading of 200 among others at 5 is ignored', 5, createSites([200, 5, 5]), 28],
  ['a jump from 5 to 985 at the only monitor is ignored', 5, createSiteHistory(0, [985, 5]), 28],
  [
    'a monitor stuck at 985 beside one at 5 is ignored',
    5,
    [...createSites([985, 5]), ...createSites([985, 5], -2)],
    28,
  ],
  [
    'two hours at 985 count when the nearest clean monitor is 50 km away',
    5,
    [...createSiteHistory(0, [985, 985]), ...createSiteHistory(50, [5, 5])],
    1814,
  ],
  [
    'a clean monitor 45 km away does not hide arriving smoke',
    5,
    [...createSiteHistory(0, [180, 5]), ...createSiteHistory(45, [5, 5])],
    255,
  ],
  [
    'smoke shows at the first monitor that publishes its hour',
    5,
    [...createSites([180]), ...createSites([5, 5, 5], -2)],
    255,
  ],
  [
    'a monitor stuck at 985 is ignored when it publishes first',
    5,
    [...createSites([985]), ...createSites([985, 5], -2)],
    28,
  ],
  ['a monitor at 1 is ignored beside its only neighbor at 80', 5, createSites([1, 80]), 168],
  ['a monitor at 5 counts when only its nearest neighbor reads 80', 5, createSites([5, 80, 5]), 28],
  [
    'four monitors at 5 count although two farther ones read 80',
    5,
    createSites([5, 5, 5, 5, 80, 80]),
    28,
  ],
  ['a single reading of 33 among others at 80 counts', 5, createSites([33, 80, 80]), 96],
  ['one reading of 985 in smoke of 80 is ignored', 5, createSites([985, 80, 80]), 168],
  [
    "a spike is replaced by the monitor's previous reading",
    5,
    [...createSites([985, 5]), ...createSites([9, 5], -2)],
    50,
  ],
  ["a neighbor's spike does not discredit a monitor", 5, createSites([60, 985]), 154],
  ['a local excess of 45 among neighbors at 12 shows', 12, createSites([45, 12, 12, 12]), 124],
  [
    'a local excess of 180 shows when a second hour confirms it',
    5,
    [...createSites([180, 5]), ...createSites([150, 5], -2)],
    255,
  ],
  ['forecast smoke shows when it reaches the first monitor', 150, createSites([180, 5, 5]), 255],
  [
    'smoke that reaches every monitor at once shows',
    5,
    [...createSites([180, 180, 180]), ...createSites([5, 5, 5], -2)],
    255,
  ],
  [
    'smoke that reaches the only monitor shows',
    5,
    [...createSites([180]), ...createSites([5], -2)],
    255,
  ],
]) {
  test(title, async (context) => {
    const getValues = () => ({ pm2_5: forecastPm25 });
    const { getAqiGrid } = await startHarness(context, { getValues, sites });
    assert.equal(getCenterAqi(await getAqiGrid()), expectedAqi);
  });
}

test("an isolated excess does not raise the next day at another monitor's position", async (context) => {
  const { getAqiGrid } = await startHarness(context, { sites: createSites([5, 5, 5, 90]) });
  assert.equal(getCenterAqi(await getAqiGrid(), 24), 28);
});

test('the only ozone monitor at 20 under a forecast of 95 is ignored', async (context) => {
  const { getAqiGrid } = await startHarness(context, {
    getValues: () => ({ ozone: 95 * 1.96 }),
    sites: [createSite({ o3: 20 })],
  });
  assert.equal(getCenterAqi(await getAqiGrid()), 174);
});

test('a file that is served under several names does not confirm its own spike', async (context) => {
  const harness = await startHarness(context);
  const text = formatObservationFile(createSites([200, 5]), Date.parse('2026-03-10T11:00Z'));
  harness.sendObservations = (url, response) => response.end(text);
  assert.equal(getCenterAqi(await harness.getAqiGrid()), 28);
});

for (const pm25 of [-15, 0]) {
  test(`the only monitor, 39 km away at ${pm25}, leaves forecast smoke a forecast`, async (context) => {
    const { getAqiGrid } = await startHarness(context, {
      getValues: () => ({ pm2_5: 150 }),
      sites: [createSite({ lat: getLatNorthOfCenter(39), pm25 })],
    });
    const reply = await getAqiGrid();
    assert.deepEqual([getCenterAqi(reply), getHourlyGrid(reply).source], [225, 'forecast']);
  });
}
