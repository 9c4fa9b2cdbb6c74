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

test('a null radiusM gives 25 × 25 samples that reach 2,500 m', async (context) => {
  const { getAqiGrid } = await startHarness(context);
  const { rowCount, columnCount, originLat, originLon } = await getAqiGrid({ radiusM: null });
  assert.deepEqual(
    [rowCount, columnCount, originLat.toFixed(4), originLon.toFixed(4)],
    [25, 25, '45.4774', '-122.6323'],
  );
});

for (const [request, message] of [
  [{ lat: 90.1 }, 'lat: must be a number from -90 to 90'],
  [{ lon: '10' }, 'lon: must be a number from -180 to 180'],
  [{ hours: 49 }, 'hours: must be a number from 1 to 48'],
  [{ hours: 1.5 }, 'hours: must be an integer from 1 to 48'],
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
    latitude: '45.4,45.4,45.4,45.5,45.5,45.5,45.6,45.6,45.6',
    longitude: '-122.7,-122.6,-122.5,-122.7,-122.6,-122.5,-122.7,-122.6,-122.5',
    hourly: 'pm2_5,pm10,ozone,nitrogen_dioxide',
    past_hours: '6',
    forecast_hours: '50',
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
  const getValues = ({ lat }) => ({ pm2_5: lat === 45.6 ? 45 : 5 });
  const { getAqiGrid } = await startHarness(context, { getValues });
  // A quarter of the way from 5 to 45 µg/m³ is 15 µg/m³.
  assert.equal(getCenterAqi(await getAqiGrid({ lat: 45.525 })), 62);
});

test('samples beyond the lattice take its edge values, row-major from the south-west', async (context) => {
  const getValues = ({ lat, lon }) => ({ pm2_5: lat === 45.4 && lon === -122.5 ? 35.4 : 5 });
  const { getAqiGrid } = await startHarness(context, { getValues });
  const { aqiValues } = getHourlyGrid(await getAqiGrid({ radiusM: 30_000 }));
  assert.deepEqual(
    [aqiValues[0], aqiValues[24], aqiValues[600], aqiValues[624]],
    [28, 100, 28, 28],
  );
});

for (const [increment, roadProximity, values, expectedAqi] of [
  ['1.0 µg/m³ of PM2.5', 1, { pm2_5: 8.1 }, 51],
  ['0.7 µg/m³ of PM2.5, despite float32 error', 0.7, { pm2_5: 8.4 }, 51],
  ['7 ppb of NO2', 1, { nitrogen_dioxide: 47 * 1.88 }, 51],
  ['no ozone', 1, { ozone: 54 * 1.96 }, 50],
]) {
  test(`road proximity ${roadProximity} adds ${increment}`, async (context) => {
    const { getAqiGrid } = await startHarness(context, { roadProximity, getValues: () => values });
    assert.deepEqual(listDistinctAqis(await getAqiGrid()), [expectedAqi]);
  });
}

test('the forecast is interpolated across the antimeridian', async (context) => {
  const getValues = ({ lon }) => ({ pm2_5: lon === -179.9 ? 35.4 : 5 });
  const { getAqiGrid } = await startHarness(context, { getValues });
  const { aqiValues } = getHourlyGrid(await getAqiGrid({ lat: -16.8, lon: 180, radiusM: 20_000 }));
  assert.deepEqual([aqiValues[0], aqiValues[24]], [28, 100]);
});

for (const lat of [-90, 90]) {
  test(`at latitude ${lat} the grid is one column that stops at the pole`, async (context) => {
    const { getAqiGrid } = await startHarness(context);
    const reply = await getAqiGrid({ lat });
    assert.deepEqual([reply.rowCount, reply.columnCount, listDistinctAqis(reply)], [13, 1, [28]]);
  });
}

for (const [description, pm25, expectedRowCount] of [
  ['three-digit values', 300, 25],
  ['nulls', null, 13],
  ['four-digit values', 900, 13],
  ['five-digit values', 50_000, 13],
]) {
  test(`a reply of ${description} fits 150 KB with ${expectedRowCount} rows`, async (context) => {
    const { getAqiGrid } = await startHarness(context, { getValues: () => ({ pm2_5: pm25 }) });
    const reply = await getAqiGrid({ radiusM: 30_000 });
    assert.equal(reply.rowCount, expectedRowCount);
    assert.ok(JSON.stringify(reply).length <= 150_000);
  });
}
