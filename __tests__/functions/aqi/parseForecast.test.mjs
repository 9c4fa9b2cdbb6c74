import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseForecast } from '../../../functions/aqi/parseForecast.js';

const TIME_MS = Date.parse('2026-03-10T12:00Z');

function createLocation(hourly, otherFields) {
  return { hourly: { time: [1773144000], ...hourly }, ...otherFields };
}

const parseValue = (value) => parseForecast(JSON.stringify(value), [value].flat().length);

for (const [behavior, location, pollutant, expected] of [
  ['keeps PM10 in µg/m³', createLocation({ pm10: [20.5] }), 'pm10', 20.5],
  ['converts ozone to ppb', createLocation({ ozone: [98] }), 'o3', 50],
  ['converts nitrogen dioxide to ppb', createLocation({ nitrogen_dioxide: [94] }), 'no2', 50],
  ['reads null as missing', createLocation({ pm2_5: [null] }), 'pm25', NaN],
  ['reads an absent variable as missing', createLocation({ pm2_5: [7] }), 'o3', NaN],
  ['reads -999 as missing', createLocation({ pm2_5: [-999] }), 'pm25', NaN],
  ['reads a fill value as missing', createLocation({ pm2_5: [9.97e36] }), 'pm25', NaN],
]) {
  test(`parseForecast ${behavior}`, () => {
    assert.equal(parseValue(location)[0][pollutant].get(TIME_MS), expected);
  });
}

test('parseForecast reads ISO times as local to utc_offset_seconds', () => {
  const hourly = { time: ['2026-03-10T08:00'], pm2_5: [7] };
  const [point] = parseValue({ hourly, utc_offset_seconds: -14400 });
  assert.deepEqual([...point.pm25], [[TIME_MS, 7]]);
});

test('parseForecast keeps the array order whatever coordinates are returned', () => {
  const points = parseValue([
    createLocation({ pm2_5: [1] }, { latitude: 28.7 }),
    createLocation({ pm2_5: [2] }, { latitude: 28.6 }),
  ]);
  assert.deepEqual(
    points.map((point) => point.pm25.get(TIME_MS)),
    [1, 2],
  );
});

for (const [character, unit] of [
  ['Greek mu', '\u03bcg/m³'],
  ['micro sign', '\u00b5g/m³'],
]) {
  test(`parseForecast accepts a unit written with the ${character}`, () => {
    const [point] = parseValue(createLocation({ pm2_5: [7] }, { hourly_units: { pm2_5: unit } }));
    assert.equal(point.pm25.get(TIME_MS), 7);
  });
}

for (const [fault, value, message] of [
  ['null', null, 'hourly is missing or invalid'],
  ['a reply without hourly', { current: { pm2_5: 5 } }, 'hourly is missing or invalid'],
  ['a string value', createLocation({ pm2_5: [''] }), 'hourly.pm2_5.0 is missing or invalid'],
  [
    'an unknown time format',
    createLocation({ time: ['noon'] }),
    'hourly.time.0 is missing or invalid',
  ],
  [
    'times in milliseconds',
    createLocation({ time: [TIME_MS] }),
    'hourly.time is in milliseconds, expected Unix seconds',
  ],
  [
    'times at half past',
    createLocation({ time: [1773145800] }),
    'hourly.time is not on whole UTC hours',
  ],
  ['a short series', createLocation({ pm2_5: [] }), 'hourly.pm2_5 has 0 values, expected 1'],
  [
    'another unit',
    createLocation({ ozone: [50] }, { hourly_units: { ozone: 'ppb' } }),
    'hourly_units.ozone is missing or invalid',
  ],
]) {
  test(`parseForecast rejects ${fault} and names the field`, () => {
    assert.throws(() => parseValue(value), { name: 'UpstreamError', message });
  });
}
