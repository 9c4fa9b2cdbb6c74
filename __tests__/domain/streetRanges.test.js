import { listStreetRanges, mergeStreetRanges } from '../../domain/streetRanges';
import { measurePolyline } from '../../utils/polyline';
import { createRoute } from '../support/builders';

/** Merges consecutive `[name, lengthM, overrides?]` ranges, and returns them as "name lengthM". */
function mergeRanges(rows) {
  let endM = 0;
  const ranges = rows.map(([name, lengthM, overrides]) => {
    endM += lengthM;
    return {
      name,
      wayType: 'street',
      turnDirection: null,
      startM: endM - lengthM,
      endM,
      ...overrides,
    };
  });
  return mergeStreetRanges(ranges).map((range) => `${range.name} ${range.endM - range.startM}`);
}

describe('a street that resumes', () => {
  const mergeAround = (interruption) => mergeRanges([['A', 300], interruption, ['A', 200]]);

  test('after 120 m is one range', () => {
    expect(mergeAround(['B', 120])).toEqual(['A 620']);
  });

  test('after 121 m is listed again', () => {
    expect(mergeAround(['B', 121])).toEqual(['A 300', 'B 121', 'A 200']);
  });

  test('after stairs is listed again', () => {
    expect(mergeAround(['B', 20, { wayType: 'steps' }])).toEqual(['A 300', 'B 20', 'A 200']);
  });
});

test.each([
  ['left', [null]],
  ['uTurn', [null, 'uTurn']],
])('a %s cue that stays on one street gives rows with the turns %j', (turnDirection, expected) => {
  const route = createRoute({
    streets: [{ pointIndex: 0, name: 'Ring Road', wayType: 'street' }],
    turnCues: [{ pointIndex: 2, turnDirection, streetName: 'Ring Road' }],
  });
  const ranges = mergeStreetRanges(listStreetRanges(route, measurePolyline(route.polyline)));
  expect(ranges.map((range) => range.turnDirection)).toEqual(expected);
});
