import { HOUR_MS } from '../../constants/time';
import { getGridDefect, getPastHourCount } from '../../domain/aqiGrid';
import { toIsoString } from '../../utils/time';
import { createAqiGrid } from '../support/builders';

function parseUtcTime(clockTime, date = '2026-06-10') {
  return Date.parse(`${date}T${clockTime}:00Z`);
}

describe('getPastHourCount', () => {
  test.each([
    ['03:00', null],
    ['10:44', null],
    ['10:45', 7],
    ['11:00', 7],
    ['14:30', 10],
    ['15:00', null],
  ])('for a window of 04:00–12:00, at %s it is %s', (now, expected) => {
    const occurrence = { startMs: parseUtcTime('04:00'), endMs: parseUtcTime('12:00') };
    expect(getPastHourCount([occurrence], parseUtcTime(now))).toBe(expected);
  });

  test('it is at most 24', () => {
    const occurrence = {
      startMs: parseUtcTime('04:00', '2026-06-09'),
      endMs: parseUtcTime('03:30'),
    };
    expect(getPastHourCount([occurrence], parseUtcTime('05:00'))).toBe(24);
  });
});

describe('getGridDefect', () => {
  const nowMs = parseUtcTime('12:00');

  function createGrid(ageMs, options) {
    return createAqiGrid({
      nowMs,
      sideCount: 2,
      fetchedAt: toIsoString(nowMs - ageMs),
      ...options,
    });
  }

  test.each([
    ['a grid 12 h older than the held one', createGrid(12 * HOUR_MS), createGrid(0)],
    ['an old grid when none is held', createGrid(35 * HOUR_MS), null],
    [
      'an old forecast with a new monitor reading',
      createGrid(35 * HOUR_MS, { observedAt: toIsoString(nowMs) }),
      createGrid(0),
    ],
    ['a new grid when the held one is dated tomorrow', createGrid(0), createGrid(-24 * HOUR_MS)],
    ['a grid that ends with the current hour', createGrid(0, { hours: 0 }), null],
  ])('accepts %s', (_, grid, heldGrid) => {
    expect(getGridDefect({ grid, heldGrid, nowMs })).toBeNull();
  });

  test('refuses a grid over 12 h older than the held one', () => {
    const grid = createGrid(12 * HOUR_MS + 1);
    expect(getGridDefect({ grid, heldGrid: createGrid(0), nowMs })).toMatch(/over 12 h older/);
  });
});
