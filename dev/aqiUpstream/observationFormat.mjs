import Papa from 'papaparse';

/** Builds one row's 34 fields. The NowCast `*_AQI` columns stay empty, as the format allows. */
function buildRow({ siteId, name = '', lat, lon, pm25, pm10, o3, no2 }, hourStartMs) {
  const [year, month, day, hour] = new Date(hourStartMs).toISOString().split(/[-T:]/);
  const row = {
    AQSID: siteId,
    SiteName: name,
    Status: 'Active',
    EPARegion: '',
    Latitude: lat,
    Longitude: lon,
    Elevation: '20.0',
    GMTOffset: '-3',
    CountryCode: 'UY',
    StateName: '',
    ValidDate: `${month}/${day}/${year}`,
    ValidTime: `${hour}:00`,
    DataSource: 'Simulated air data, Breezeway',
    ReportingArea_PipeDelimited: 'Montevideo',
  };
  const values = { OZONE: o3, PM10: pm10, PM25: pm25, NO2: no2 };
  const units = { PM25: 'UG/M3', OZONE: 'PPB', NO2: 'PPB', CO: 'PPM', SO2: 'PPB', PM10: 'UG/M3' };
  const isMeasured = (column) => Number.isFinite(values[column]);
  for (const column of Object.keys(values)) row[`${column}_AQI`] = '';
  for (const column of Object.keys(values)) row[`${column}_Measured`] = isMeasured(column) ? 1 : 0;
  for (const [column, unit] of Object.entries(units)) {
    row[column] = isMeasured(column) ? values[column].toFixed(1) : '';
    row[`${column}_Unit`] = isMeasured(column) ? unit : '';
  }
  return row;
}

/**
 * Formats an AirNow HourlyAQObs file.
 *
 * @param sites `[{ siteId, name?, lat, lon, pm25?, pm10?, o3?, no2? }]`
 */
export function formatObservationFile(sites, hourStartMs) {
  const fields = Object.keys(buildRow({}, hourStartMs));
  const data = sites.map((site) => buildRow(site, hourStartMs));
  return `${Papa.unparse({ fields, data }, { quotes: true })}\r\n`;
}

/** Returns the hour that `…/YYYY/YYYYMMDD/HourlyAQObs_YYYYMMDDHH.dat` names, or else NaN. */
export function parseFileHourMs(path) {
  const match = /\/(\d{4})\/\1(\d\d)(\d\d)\/HourlyAQObs_\1\2\3(\d\d)\.dat$/.exec(path);
  if (!match) return NaN;
  const [, year, month, day, hour] = match;
  return Date.parse(`${year}-${month}-${day}T${hour}:00Z`);
}
