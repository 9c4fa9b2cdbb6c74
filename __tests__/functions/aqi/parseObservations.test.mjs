import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseObservations } from '../../../functions/aqi/parseObservations.js';

const ROW = {
  AQSID: '010000001',
  SiteName: 'Main Street',
  Latitude: '45.5',
  Longitude: '-122.6',
  ValidDate: '03/09/2026',
  ValidTime: '07:00',
  PM25: '12.8',
  PM25_Unit: 'UG/M3',
  OZONE: '',
  OZONE_Unit: '',
  NO2: '',
  NO2_Unit: '',
  PM10: '',
  PM10_Unit: '',
};

const READING = {
  siteId: '010000001',
  lat: 45.5,
  lon: -122.6,
  observedAtMs: Date.parse('2026-03-09T08:00Z'),
  pollutant: 'pm25',
  concentration: 12.8,
};

function createFile(rowOverrides = [{}], columns = Object.keys(ROW)) {
  const rows = rowOverrides.map((overrides) => columns.map((name) => overrides[name] ?? ROW[name]));
  return [columns, ...rows].map((fields) => `"${fields.join('","')}"\n`).join('');
}

for (const [form, text] of Object.entries({
  'the published form': createFile(),
  'another column order': createFile([{}], Object.keys(ROW).reverse()),
  'a byte-order mark': `\ufeff${createFile()}`,
  'CRLF line ends': createFile().replaceAll('\n', '\r\n'),
  'CR line ends': createFile().replaceAll('\n', '\r'),
  'mixed line ends': createFile().replace('\n', '\r\n'),
  'no final line end': createFile().trimEnd(),
  'blank rows': `\n${createFile().replaceAll('\n', '\n\n,,,\n')}`,
  'unquoted fields': createFile().replaceAll('"', ''),
  semicolons: createFile().replaceAll(',', ';'),
  'a comma and quotes in a field': createFile([{ SiteName: 'Main, ""North""' }]),
  'a date and time without leading zeros': createFile([
    { ValidDate: '3/9/2026', ValidTime: '7:00' },
  ]),
})) {
  test(`parseObservations reads a file with ${form}`, () => {
    assert.deepEqual(parseObservations(text), { readings: [READING], rowErrors: [] });
  });
}

test('parseObservations gives one reading per measured pollutant', () => {
  const gases = { OZONE: '31.0', OZONE_Unit: 'PPB', NO2: '4.0', NO2_Unit: 'PPB' };
  const { readings } = parseObservations(
    createFile([{ ...gases, PM10: '20', PM10_Unit: 'UG/M3' }]),
  );
  assert.deepEqual(
    Object.fromEntries(readings.map((reading) => [reading.pollutant, reading.concentration])),
    { pm25: 12.8, pm10: 20, o3: 31, no2: 4 },
  );
});

for (const [description, overrides] of Object.entries({
  'an empty value': { PM25: '' },
  'a value of spaces': { PM25: ' ' },
  'a value of 0': { PM25: '0.0' },
  'a negative value': { PM25: '-3.3' },
  'the sentinel -999': { PM25: '-999' },
  'a site at 0, 0': { Latitude: '0.0', Longitude: '0.0' },
})) {
  test(`parseObservations gives no reading for ${description}`, () => {
    assert.deepEqual(parseObservations(createFile([overrides])), { readings: [], rowErrors: [] });
  });
}

test('parseObservations skips and reports one invalid row among valid ones', () => {
  assert.deepEqual(parseObservations(createFile([{}, { PM25: 'n/a' }])), {
    readings: [READING],
    rowErrors: ['row 3: PM25 is not a number with a decimal point'],
  });
});

for (const [fault, text, message] of [
  ['an empty file', '', 'file is empty'],
  ['a missing column', createFile().replace('Latitude', 'Y'), /lacks the columns Latitude$/],
  ['a file cut inside a field', createFile().slice(0, -2), 'file is not valid CSV (MissingQuotes)'],
  ['a file cut after a field', createFile().slice(0, -4), 'row 2: field count is 13, expected 14'],
  ['a decimal comma', createFile([{ PM25: '12,8' }]), /PM25 is not a number with a decimal point/],
  ['another unit', createFile([{ PM25_Unit: 'MG/M3' }]), 'row 2: PM25_Unit is not UG/M3'],
  ['an empty latitude', createFile([{ Latitude: '' }]), /Latitude is not a number/],
  ['a latitude of 91', createFile([{ Latitude: '91' }]), 'row 2: Latitude is outside ±90'],
  ['a day-first date', createFile([{ ValidDate: '19/11/2026' }]), /ValidDate is not in the format/],
  ['a 12-hour time', createFile([{ ValidTime: '7:00 PM' }]), /ValidTime is not in the format/],
]) {
  test(`parseObservations rejects ${fault} and names the cause`, () => {
    assert.throws(() => parseObservations(text), { name: 'UpstreamError', message });
  });
}
