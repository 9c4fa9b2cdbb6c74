import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCenterAqi, getHourlyGrid, listDistinctAqis, startHarness } from './aqiHarness.mjs';

test('the reply has 6 past hours, the current UTC hour and 48 more', async (context) => {
  const { getAqiGrid } = await startHarness(context);
  const times = (await getAqiGrid()).hourlyGrids.map((hourlyGrid) => hourlyGrid.time);
  assert.deepEqual(
    [times.length, times[0], times[6], times[54]],
    [55, '2026-03-10T06:00:00.000Z', '2026-03-10T12:00:00.000Z', '2026-03-12T12:00:00.000Z'],
  );
});

test('the reply carries the configured attribution', async (context) => {
  const { getAqiGrid } = await startHarness(context);
  assert.equal((await getAqiGrid()).attribution, 'Test data');
});

test('a null radiusM gives 5 × 5 samples that reach 2,500 m', async (context) => {
  const { getAqiGrid } = await startHarness(context);
  const { rowCount, columnCount, originLat, originLon } = await getAqiGrid({ radiusM: null });
  assert.deepEqual(
    [rowCount, columnCount, originLat.toFixed(4), originLon.toFixed(4)],
    [5, 5, '45.5274', '-122.6823'],
  );
});

for (const [request, message] of [
  [{ lat: 90.1 }, 'lat: must be a number from -90 to 90'],
  [{ lon: '10' }, 'lon: must be a number from -180 to 180'],
  [{ hours: 49 }, 'hours: must be a number from 1 to 48'],
  [{ hours: 1.5 }, 'hours: must be an integer from 1 to 48'],
  [{ pastHourCount: 25 }, 'pastHourCount: must be a number from 0 to 24'],
  [{ radiusM: 0 }, 'radiusM: must be a number from 1 to 30000'],
  [{ radiusM: 30_001 }, 'radiusM: must be a number from 1 to 30000'],
]) {
  test(`${JSON.stringify(request)} is refused before any fetch`, async (context) => {
    const { getAqiGrid, forecastUrls } = await startHarness(context);
    await assert.rejects(getAqiGrid(request), { code: 'invalid-argument', message });
    assert.equal(forecastUrls.length, 0);
  });
}

test('the upstream receives its key and lattice points, never the position', async (context) => {
  const { getAqiGrid, forecastUrls } = await startHarness(context);
  await getAqiGrid({ lat: 45.523, lon: -122.577 });
  assert.deepEqual(Object.fromEntries(forecastUrls[0].searchParams), {
    apikey: 'secret-api-key',
    latitude: '45.45,45.45,45.45,45.55,45.55,45.55,45.65,45.65,45.65',
    longitude: '-122.65,-122.55,-122.45,-122.65,-122.55,-122.45,-122.65,-122.55,-122.45',
    hourly: 'pm2_5,pm10,ozone,nitrogen_dioxide',
    past_hours: '24',
    forecast_hours: '73',
    timeformat: 'unixtime',
    timezone: 'GMT',
  });
});

for (const [values, expected] of [
  [{ pm2_5: 35.5 }, [101, 'pm25']],
  [{ pm10: 155 }, [101, 'pm10']],
  [{ ozone: 141.12 }, [105, 'o3']],
  [{ nitrogen_dioxide: 101.52 }, [51, 'no2']],
]) {
  test(`a uniform ${expected[1]} field gives its exact sub-index everywhere`, async (context) => {
    const { getAqiGrid } = await startHarness(context, { getValues: () => values });
    const reply = await getAqiGrid({ lat: 45.523, lon: -122.577 });
    assert.deepEqual(
      [...listDistinctAqis(reply), getHourlyGrid(reply).dominantPollutant],
      expected,
    );
  });
}

test('concentrations, not indices, are interpolated between lattice points', async (context) => {
  const getValues = ({ lat }) => ({ pm2_5: lat === 45.65 ? 45 : 5 });
  const { getAqiGrid } = await startHarness(context, { getValues });
  // A quarter of the way from 5 to 45 µg/m³ is 15 µg/m³.
  assert.equal(getCenterAqi(await getAqiGrid({ lat: 45.575 })), 62);
});

test('samples beyond the lattice take its edge values, row-major from the south-west', async (context) => {
  const getValues = ({ lat, lon }) => ({ pm2_5: lat === 45.45 && lon === -122.55 ? 35.4 : 5 });
  const { getAqiGrid } = await startHarness(context, { getValues });
  const { aqiValues } = getHourlyGrid(await getAqiGrid({ radiusM: 30_000 }));
  assert.deepEqual([aqiValues[0], aqiValues[6], aqiValues[42], aqiValues[48]], [28, 100, 28, 28]);
});

for (const [increment, values, expectedAqis] of [
  ['1.6 µg/m³ of PM2.5', { pm2_5: 5 }, [28, 37]],
  ['10 ppb of NO2', { nitrogen_dioxide: 44 * 1.88 }, [42, 51]],
  ['no ozone', { ozone: 54 * 1.96 }, [50, 50]],
]) {
  test(`roadsideAqiValues adds ${increment} to the background`, async (context) => {
    const { getAqiGrid } = await startHarness(context, { getValues: () => values });
    const { aqiValues, roadsideAqiValues } = getHourlyGrid(await getAqiGrid());
    assert.deepEqual([aqiValues[0], roadsideAqiValues[0]], expectedAqis);
  });
}

test("the European model's cell that contains the position is read at its center", async (context) => {
  const getValues = ({ lat, lon }) => ({ pm2_5: lat === 52.55 && lon === 13.45 ? 35.4 : 5 });
  const { getAqiGrid } = await startHarness(context, { getValues });
  assert.equal(getCenterAqi(await getAqiGrid({ lat: 52.55, lon: 13.45 })), 100);
});

test('the forecast is interpolated across the antimeridian', async (context) => {
  const getValues = ({ lon }) => ({ pm2_5: lon < 0 ? 35.4 : 5 });
  const { getAqiGrid } = await startHarness(context, { getValues });
  const { aqiValues } = getHourlyGrid(await getAqiGrid({ lat: -16.8, lon: 180, radiusM: 20_000 }));
  assert.deepEqual([aqiValues[0], aqiValues[6]], [28, 100]);
});

for (const lat of [-90, 90]) {
  test(`at latitude ${lat} the grid is one column that stops at the pole`, async (context) => {
    const { getAqiGrid } = await startHarness(context);
    const reply = await getAqiGrid({ lat });
    assert.deepEqual([reply.rowCount, reply.columnCount, listDistinctAqis(reply)], [3, 1, [28]]);
  });
}

test('pastHourCount 24 starts the reply a day earlier, with values', async (context) => {
  const { getAqiGrid } = await startHarness(context);
  const [{ time, aqiValues }] = (await getAqiGrid({ pastHourCount: 24 })).hourlyGrids;
  assert.deepEqual([time, aqiValues[0]], ['2026-03-09T12:00:00.000Z', 28]);
});

test("utcOffsetMinutes follows the position's change to daylight saving time", async (context) => {
  const { getAqiGrid } = await startHarness(context);
  context.mock.timers.setTime(Date.parse('2027-03-14T09:20Z'));
  const reply = await getAqiGrid();
  assert.deepEqual(
    [getHourlyGrid(reply, 0).utcOffsetMinutes, getHourlyGrid(reply, 1).utcOffsetMinutes],
    [-480, -420],
  );
});

test('the largest grid of two-digit values fits 30 KB', async (context) => {
  const { getAqiGrid } = await startHarness(context);
  assert.ok(JSON.stringify(await getAqiGrid({ radiusM: 30_000 })).length <= 30_000);
});
