import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createSite,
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
    expectedAqiByHour: { 0: 158, 12: 154, 24: 149 },
  },
  {
    title: 'steady smoke that the forecast misses does not drop by 10 within 3 h',
    getValues: () => ({ pm2_5: 2.5 }),
    sites: createSites([50, 50, 50, 50, 50]),
    expectedAqiByHour: { 0: 137, 3: 134 },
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
    expectedAqiByHour: { 0: 133, 18: 42 },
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
