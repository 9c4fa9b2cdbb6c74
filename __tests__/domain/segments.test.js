import { averageSegmentAqi, splitIntoSegments } from '../../domain/segments';
import { getDistanceM } from '../../utils/geo';
import { createRoute, START } from '../support/builders';

const splitLine = (distanceM) =>
  splitIntoSegments(createRoute({ routeType: 'oneWay', distanceM }).polyline);
const createSegment = (lengthM, estAqi) => ({ startM: 0, endM: lengthM, estAqi });

describe('splitIntoSegments', () => {
  test.each([
    [199, [199]],
    [200, [200]],
    [201, [200, 1]],
    [500, [200, 200, 100]],
  ])('splits %i m into lengths %j', (distanceM, expected) => {
    expect(splitLine(distanceM).map(({ startM, endM }) => endM - startM)).toEqual(expected);
  });

  test('puts each midpoint halfway along its segment', () => {
    const offsetsM = splitLine(500).map(({ midpoint }) => getDistanceM(START, midpoint));
    expect(offsetsM.map(Math.round)).toEqual([100, 300, 450]);
  });

  test('gives the indexes of the points that enclose each segment', () => {
    const segments = splitIntoSegments(createRoute({ distanceM: 600 }).polyline);
    expect(segments.map(({ startIdx }) => startIdx)).toEqual([0, 1, 2]);
    expect(segments.map(({ endIdx }) => endIdx)).toEqual([2, 3, 4]);
  });
});

describe('averageSegmentAqi', () => {
  test.each([
    ['weights segments by length', [40, 70], { meanAqi: 50, estAqi: 50, missingShare: 0 }],
    ['counts AQI 0 as a value', [0, 30], { meanAqi: 10, estAqi: 10, missingShare: 0 }],
    ['omits a null segment', [null, 70], { meanAqi: 70, estAqi: 70, missingShare: 0.5 }],
    ['is null without values', [null, null], { meanAqi: null, estAqi: null, missingShare: 1 }],
  ])('%s', (title, [longAqi, shortAqi], expected) => {
    const segments = [createSegment(200, longAqi), createSegment(100, shortAqi)];
    expect(averageSegmentAqi(segments)).toEqual(expected);
  });

  test('rounds estAqi but not meanAqi', () => {
    const segments = [createSegment(200, 50), createSegment(200, 51)];
    expect(averageSegmentAqi(segments)).toMatchObject({ meanAqi: 50.5, estAqi: 51 });
  });
});
