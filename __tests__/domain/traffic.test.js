import { compareWithDirectRoute, getMainRoadMinutes } from '../../domain/traffic';

test.each([
  [{ trafficLevels: [0.69, 0.7, 2, 0], durationS: 1200 }, 10],
  [{ trafficLevels: [1, 0, 0, 0], durationS: 60 }, 1],
  [{ trafficLevels: [0.5], durationS: 1200 }, 0],
  [{ majorRoadShare: 0.25, durationS: 1200 }, 5],
])('getMainRoadMinutes of %j is %i', (route, expected) => {
  expect(getMainRoadMinutes(route)).toBe(expected);
});

test('compareWithDirectRoute gives the minutes added and those saved beside main roads', () => {
  const route = { trafficLevels: [1, 0, 0, 0], durationS: 1440 };
  const directRoute = { trafficLevels: [1, 1, 1], durationS: 1200 };
  expect(compareWithDirectRoute(route, directRoute)).toMatchObject({
    extraMinutes: 4,
    savedMainRoadMinutes: 14,
  });
});
