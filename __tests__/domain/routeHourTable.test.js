import { createHourlyAqiGrid, estimateLocalHours, parseLocalTime } from './fixtures';
import { getVisibleHours } from '../../domain/hours';
import { createCandidates } from '../../domain/routeCandidates';
import { estimateCells, findBestCell } from '../../domain/routeHourTable';
import { getClockTime } from '../../utils/time';
import { createRoute } from '../support/builders';

/** Returns the time of the best cell, or null, at the start of a 07:00 window with AQI 70. */
function findBestTime(gridOptions) {
  const nowMs = parseLocalTime('07:00');
  const routes = createCandidates(
    [createRoute({ id: 'park' })],
    createHourlyAqiGrid({ nowMs, ...gridOptions }),
  );
  const hours = getVisibleHours(estimateLocalHours({ now: '07:00', ...gridOptions }));
  const cellsByRouteId = estimateCells({ candidates: routes, hours, nowMs });
  const selectedRoute = { id: 'park', activity: cellsByRouteId.park[0] };
  const cell = findBestCell({ cellsByRouteId, routes, selectedRoute });
  return cell && getClockTime(cell.startMs);
}

test.each([
  ['the lowest within 2 h of the window', { aqiByTime: { '09:00': 55, '11:00': 20 } }, '09:00'],
  ['the earlier of two equal cells', { aqiByTime: { '09:00': 55, '10:00': 55 } }, '09:00'],
  ['the selection when nothing is lower', {}, '07:00'],
  ['none that is only 2 lower', { aqiByTime: { '09:00': 68 } }, null],
  ['none in unhealthy air', { defaultAqi: 253, aqiByTime: { '09:00': 151 } }, null],
  [
    'none in the night of another zone',
    { utcOffsetMinutes: -480, aqiByTime: { '09:00': 55 } },
    null,
  ],
  ['none without data', { defaultAqi: null }, null],
])('findBestCell returns %s', (title, gridOptions, expected) => {
  expect(findBestTime(gridOptions)).toBe(expected);
});
