import Papa from 'papaparse';
import { POLLUTANTS, sanitizeConcentration } from './pollutants.js';
import { HOUR_MS } from './time.js';
import { UpstreamError } from './upstreamError.js';

const CONCENTRATION_COLUMNS = {
  pm25: { valueColumn: 'PM25', unitColumn: 'PM25_Unit', unit: 'UG/M3' },
  pm10: { valueColumn: 'PM10', unitColumn: 'PM10_Unit', unit: 'UG/M3' },
  o3: { valueColumn: 'OZONE', unitColumn: 'OZONE_Unit', unit: 'PPB' },
  no2: { valueColumn: 'NO2', unitColumn: 'NO2_Unit', unit: 'PPB' },
};

const REQUIRED_COLUMNS = [
  ...['AQSID', 'Latitude', 'Longitude', 'ValidDate', 'ValidTime'],
  ...Object.values(CONCENTRATION_COLUMNS).flatMap((entry) => [entry.valueColumn, entry.unitColumn]),
];

function parseNumber(getField, column, maxMagnitude = Infinity) {
  const field = getField(column);
  if (!/^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i.test(field)) {
    throw new UpstreamError(`${column} is not a number with a decimal point`);
  }
  if (Math.abs(Number(field)) > maxMagnitude) {
    throw new UpstreamError(`${column} is outside ±${maxMagnitude}`);
  }
  return Number(field);
}

/** ValidDate and ValidTime are UTC and mark the start of the averaging hour. Returns its end. */
function parseObservedAtMs(getField) {
  const date = /^(0?[1-9]|1[0-2])\/(\d\d?)\/(\d{4})$/.exec(getField('ValidDate'));
  if (!date) throw new UpstreamError('ValidDate is not in the format MM/DD/YYYY');
  const time = /^([01]?\d|2[0-3]):00(:00)?$/.exec(getField('ValidTime'));
  if (!time) throw new UpstreamError('ValidTime is not in the format HH:00');
  const [, month, day, year] = date.map(Number);
  return Date.UTC(year, month - 1, day, Number(time[1])) + HOUR_MS;
}

function parseConcentration(getField, pollutant) {
  const { valueColumn, unitColumn, unit } = CONCENTRATION_COLUMNS[pollutant];
  if (getField(valueColumn) === '') return NaN;
  const concentration = parseNumber(getField, valueColumn);
  if (getField(unitColumn).toUpperCase() !== unit) {
    throw new UpstreamError(`${unitColumn} is not ${unit}`);
  }
  // A failed instrument reports 0, and outdoor air practically never has none.
  return concentration === 0 ? NaN : sanitizeConcentration(concentration);
}

function parseRow(getField) {
  const concentrations = POLLUTANTS.map((pollutant) => parseConcentration(getField, pollutant));
  if (concentrations.every(Number.isNaN)) return [];

  const lat = parseNumber(getField, 'Latitude', 90);
  const lon = parseNumber(getField, 'Longitude', 180);
  // AirNow lists a site of unknown position at 0, 0.
  if (lat === 0 && lon === 0) return [];

  const siteId = getField('AQSID');
  const observedAtMs = parseObservedAtMs(getField);
  return POLLUTANTS.map((pollutant, index) => {
    return { siteId, lat, lon, observedAtMs, pollutant, concentration: concentrations[index] };
  }).filter((reading) => !Number.isNaN(reading.concentration));
}

function findColumnIndices(header) {
  const names = header.map((name) => name.trim().toLowerCase());
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !names.includes(column.toLowerCase()));
  if (missingColumns.length > 0) {
    throw new UpstreamError(`header in row 1 lacks the columns ${missingColumns.join(', ')}`);
  }
  return new Map(REQUIRED_COLUMNS.map((column) => [column, names.indexOf(column.toLowerCase())]));
}

/**
 * Parses an AirNow HourlyAQObs file by header name. An invalid row is left out and described in
 * `rowErrors`, so that one agency's mistake does not cost every other monitor.
 *
 * @returns `{ readings: [{ siteId, lat, lon, observedAtMs, pollutant, concentration }], rowErrors }`
 * @throws {UpstreamError} If the header or the quoting is invalid, or invalid rows outnumber the
 *   readings.
 */
export function parseObservations(text) {
  const { data, errors } = Papa.parse(text.replace(/\r\n?/g, '\n'), {
    newline: '\n',
    skipEmptyLines: 'greedy',
  });
  if (data.length === 0) throw new UpstreamError('file is empty');
  const [header, ...rows] = data;
  const columnIndices = findColumnIndices(header);
  if (errors.length > 0) throw new UpstreamError(`file is not valid CSV (${errors[0].code})`);

  const rowErrors = [];
  const readings = rows.flatMap((row, rowIndex) => {
    try {
      if (row.length !== header.length) {
        throw new UpstreamError(`field count is ${row.length}, expected ${header.length}`);
      }
      return parseRow((column) => row[columnIndices.get(column)].trim());
    } catch (error) {
      rowErrors.push(`row ${rowIndex + 2}: ${error.message}`);
      return [];
    }
  });
  if (rowErrors.length > readings.length) throw new UpstreamError(rowErrors[0]);
  return { readings, rowErrors };
}
