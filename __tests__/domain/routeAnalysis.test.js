import { analyzeRoute } from '../../domain/routeAnalysis';
import { splitIntoSegments } from '../../domain/segments';
import { measurePolyline } from '../../utils/polyline';
import { createProfile, createRoute } from '../support/builders';

/** Analyzes a square loop that has one 200 m segment per value of `aqiValues`. */
function analyzeLoop(aqiValues, overrides) {
  const route = createRoute({ distanceM: aqiValues.length * 200, ...overrides });
  const segments = splitIntoSegments(route.polyline).map((segment, index) => ({
    ...segment,
    estAqi: aqiValues[index],
  }));
  return analyzeRoute(route, segments);
}

test('streetRanges lists the streets in order, each with the turn into it', () => {
  const { streetRanges } = analyzeLoop([40, 40, 40, 40]);
  expect(
    streetRanges.map((range) => [range.name, range.turnDirection, Math.round(range.endM)]),
  ).toEqual([
    ['First Street', null, 200],
    ['Second Street', 'right', 400],
    ['Third Street', 'right', 600],
    ['Fourth Street', 'right', 800],
  ]);
});

test('streetRanges gives the way back of an out-and-back as one row', () => {
  const { streetRanges } = analyzeLoop([40, 40], { routeType: 'outAndBack' });
  expect(streetRanges.map(({ wayType }) => wayType)).toEqual(['street', 'return']);
});

describe('mainRoadRanges', () => {
  /** Analyzes an 800 m loop that is at `level` between two offsets. */
  function listMainRoadRanges({ fromM, toM, level = 0.7 }) {
    const trafficLevels = createProfile(800, (startM) =>
      startM >= fromM && startM < toM ? level : 0,
    );
    return analyzeLoop([40, 40, 40, 40], { trafficLevels }).mainRoadRanges;
  }

  test('names the streets of a range, the longest first', () => {
    expect(listMainRoadRanges({ fromM: 300, toM: 600 })).toMatchObject([
      { startM: 300, endM: 600, streetNames: ['Third Street', 'Second Street'], isCrossing: false },
    ]);
  });

  test('calls a range of 100 m a crossing', () => {
    expect(listMainRoadRanges({ fromM: 300, toM: 400 })).toMatchObject([{ isCrossing: true }]);
  });

  test('leaves out levels under 0.7', () => {
    expect(listMainRoadRanges({ fromM: 0, toM: 800, level: 0.69 })).toEqual([]);
  });
});

test('categoryRanges has one polyline per run of a category, with null for a gap', () => {
  const { categoryRanges } = analyzeLoop([10, 50, 51, null, null, 40]);
  const getLengthM = ({ polyline }) => Math.round(measurePolyline(polyline).lengthM);
  expect(categoryRanges.map((range) => [range.category, getLengthM(range)])).toEqual([
    ['good', 400],
    ['moderate', 200],
    [null, 400],
    ['good', 200],
  ]);
});

describe('extremeRanges', () => {
  test('gives the highest and lowest ranges with their streets', () => {
    expect(analyzeLoop([44, 44, 48, 48, 44, null, 40, 44]).extremeRanges).toMatchObject({
      highest: { startM: 400, endM: 800, estAqi: 48, streetName: 'Second Street' },
      lowest: { startM: 1200, endM: 1400, estAqi: 40, streetName: 'Fourth Street' },
    });
  });

  test('does not name a street that only touches a range on an unnamed path', () => {
    const streets = [
      { pointIndex: 0, name: 'First Street', wayType: 'street' },
      { pointIndex: 1, name: null, wayType: 'path' },
    ];
    const { extremeRanges } = analyzeLoop([48, 40, 40, 44, 44], { distanceM: 820, streets });
    expect(extremeRanges.lowest).toMatchObject({ startM: 200, endM: 600, streetName: null });
  });

  test('exists from a difference of 3', () => {
    expect(analyzeLoop([40, 43]).extremeRanges).toMatchObject({
      highest: { estAqi: 43 },
      lowest: { estAqi: 40 },
    });
  });

  test.each([[[40, 42]], [[40, null]], [[null, null]]])('is null for %j', (aqiValues) => {
    expect(analyzeLoop(aqiValues).extremeRanges).toBeNull();
  });
});
