import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createSite,
  createSiteHistory,
  createSites,
  getCenterAqi,
  getLatNorthOfCenter,
  listCenterAqis,
  startHarness,
} from './aqiHarness.mjs';

for (const { title, expectedAqiByHour, ...options } of [
  {
    title: 'smoke that the forecast misses is still above AQI 100 after 24 h',
    getValues: () => ({ pm2_5: 2.5 }),
    sites: createSites([65, 65, 65, 65, 65]),
    expectedAqiByHour: { 0: 158, 12: 155, 24: 151 },
  },
  {
    title: 'steady smoke that the forecast misses does not drop within 3 h',
    getValues: () => ({ pm2_5: 2.5 }),
    sites: createSites([50, 50, 50, 50, 50]),
    expectedAqiByHour: { 0: 137, 3: 137 },
  },
  {
    title: 'late readings that agree with their own hour leave a rising forecast unchanged',
    getValues: ({ hourOffset }) => ({ pm2_5: Math.max(5, 50 + 10 * hourOffset) }),
    sites: createSites([30, 30, 30], -2),
    expectedAqiByHour: { 0: 137, 1: 154, 2: 161 },
  },
  {
    title: "a local excess decays toward the area's mean with a half-life of 6 h",
    getValues: () => ({ pm2_5: 12 }),
    sites: createSites([45, 12, 12, 12, 12]),
    expectedAqiByHour: { 0: 124, 6: 93, 24: 70 },
  },
  {
    title: 'an ozone excess does not last until the next morning',
    getValues: () => ({ ozone: 40 * 1.96 }),
    sites: [createSite({ o3: 80 })],
    expectedAqiByHour: { 0: 133, 18: 44 },
  },
  {
    title: 'an ozone excess does not drop within 3 h',
    getValues: () => ({ ozone: 40 * 1.96 }),
    sites: [createSite({ o3: 95 })],
    expectedAqiByHour: { 0: 174, 3: 174 },
  },
  {
    title: 'dust that the forecast misses is still Unhealthy after 24 h',
    sites: [createSite({ pm10: 400 })],
    expectedAqiByHour: { 0: 266, 24: 195 },
  },
  {
    title: 'smoke at one monitor lasts although the only other, 55 km away, is clean',
    sites: [...createSiteHistory(0, [180, 170]), ...createSiteHistory(55, [5, 5])],
    expectedAqiByHour: { 0: 255, 24: 231 },
  },
  {
    title: "low morning ozone does not lower the afternoon's forecast peak",
    getValues: ({ hourOffset }) => ({ ozone: (hourOffset === 3 ? 85 : 40) * 1.96 }),
    sites: [createSite({ o3: 8 })],
    expectedAqiByHour: { 0: 28, 3: 150 },
  },
  {
    title: 'a steady overestimate does not make the current hour cleaner than a past one',
    getValues: () => ({ pm2_5: 45 }),
    sites: createSites([5, 5, 5]),
    expectedAqiByHour: { '-6': 28, 0: 28 },
  },
  {
    title: 'clean monitors outside a forecast plume do not lower it',
    getValues: ({ lat }) => ({ pm2_5: lat < 45.7 ? 150 : 5 }),
    sites: [...createSiteHistory(23, [5]), ...createSiteHistory(25, [5])],
    expectedAqiByHour: { 0: 225, 12: 225 },
  },
  {
    title: 'monitors inside a forecast plume do not spread it',
    getValues: ({ lat }) => ({ pm2_5: lat < 45.9 ? 5 : 150 }),
    sites: [...createSiteHistory(50, [150]), ...createSiteHistory(55, [150])],
    expectedAqiByHour: { 0: 28, 12: 28 },
  },
  {
    title: 'a monitor that publishes late gains the rise of its neighbors',
    sites: [...createSites([null, 60, 60]), ...createSites([30, 30, 30], -2)],
    expectedAqiByHour: { 0: 154 },
  },
  {
    title: 'a monitor that publishes late keeps its smoke when its neighbors fall',
    sites: [...createSites([null, 30, 30]), ...createSites([60, 60, 60], -2)],
    expectedAqiByHour: { 0: 154 },
  },
  {
    title: "a neighbor that rises to a late monitor's level does not raise it",
    sites: [...createSites([null, 80]), ...createSites([80, 1], -2), ...createSites([80], -3)],
    expectedAqiByHour: { 0: 168 },
  },
  {
    title: "a neighbor's spike does not raise a monitor that publishes late",
    sites: [...createSites([null, 985]), ...createSites([5, 5], -2)],
    expectedAqiByHour: { 0: 28 },
  },
  {
    title: "one neighbor's rise among three does not raise a monitor that publishes late",
    sites: [...createSites([null, 12, 12, 30]), ...createSites([12, 12, 12, 12], -2)],
    expectedAqiByHour: { 0: 56 },
  },
  {
    title: 'a rise 50 km away does not raise a monitor that publishes late',
    sites: [...createSiteHistory(0, [null, 12]), ...createSiteHistory(50, [30, 12])],
    expectedAqiByHour: { 0: 56 },
  },
  {
    title: 'a past hour is not lowered below the measured concentration',
    getValues: ({ hourOffset }) => ({ pm2_5: hourOffset < -3 ? 12 : 60 }),
    sites: createSites([10, 10, 10]),
    expectedAqiByHour: { '-6': 53 },
  },
  {
    title: "an afternoon's ozone excess does not count in full for the morning",
    getValues: () => ({ ozone: 40 * 1.96 }),
    sites: [createSite({ o3: 80 })],
    expectedAqiByHour: { '-6': 93, 0: 133 },
  },
  {
    title: 'an NO2 excess does not last until the next day',
    sites: [createSite({ no2: 100 })],
    expectedAqiByHour: { 0: 100, 24: 28 },
  },
  {
    title: 'a large overestimate is corrected for hours, not days',
    getValues: () => ({ pm2_5: 45 }),
    sites: createSites([5, 5, 5]),
    expectedAqiByHour: { 0: 28, 6: 77, 24: 110 },
  },
  {
    title: 'a falling forecast is not lowered below the measured concentration',
    getValues: ({ hourOffset }) => ({ pm2_5: hourOffset <= 0 ? 60 : 12 }),
    sites: createSites([10, 10, 10]),
    expectedAqiByHour: { 0: 53, 3: 53 },
  },
  {
    title: 'a rise after a dip in the forecast shows in full',
    getValues: ({ hourOffset }) => ({ pm2_5: hourOffset === 1 ? 10 : 60 }),
    sites: createSites([10, 10, 10]),
    expectedAqiByHour: { 1: 53, 2: 154 },
  },
  {
    title: 'clean air at the only monitor, 39 km away, hardly lowers forecast smoke',
    getValues: () => ({ pm2_5: 150 }),
    sites: [createSite({ lat: getLatNorthOfCenter(39), pm25: 20 })],
    expectedAqiByHour: { 0: 221 },
  },
]) {
  test(title, async (context) => {
    const { getAqiGrid } = await startHarness(context, options);
    assert.deepEqual(
      listCenterAqis(await getAqiGrid(), Object.keys(expectedAqiByHour).map(Number)),
      Object.values(expectedAqiByHour),
    );
  });
}

for (const distanceKm of [10, 25, 40, 60]) {
  test(`moving 110 m across ${distanceKm} km from a monitor in smoke changes the AQI by at most 2`, async (context) => {
    const { getAqiGrid } = await startHarness(context, { sites: [createSite({ pm25: 180 })] });
    const nearReply = await getAqiGrid({ lat: getLatNorthOfCenter(distanceKm - 0.055) });
    const farReply = await getAqiGrid({ lat: getLatNorthOfCenter(distanceKm + 0.055) });
    assert.ok(Math.abs(getCenterAqi(nearReply) - getCenterAqi(farReply)) <= 2);
  });
}

test('crossing the border of a lattice cell 17 km from a monitor in smoke keeps the AQI', async (context) => {
  const { getAqiGrid } = await startHarness(context, {
    getValues: ({ lat }) => ({ pm2_5: lat < 45.7 ? 5 : 150 }),
    sites: createSiteHistory(23, [150]),
  });
  const replies = [await getAqiGrid({ lat: 45.5995 }), await getAqiGrid({ lat: 45.6005 })];
  assert.deepEqual(
    replies.map((reply) => getCenterAqi(reply)),
    [28, 28],
  );
});

test("a monitor that is in range of only a cell's edge has its own forecast", async (context) => {
  const { getAqiGrid } = await startHarness(context, {
    getValues: ({ lat }) => ({ pm2_5: lat < 45.9 ? 5 : 150 }),
    sites: createSiteHistory(61, [150]),
  });
  assert.equal(getCenterAqi(await getAqiGrid({ lat: 45.599 })), 28);
});
