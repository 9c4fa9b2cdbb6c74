import { findLabelPositions, findLabelSides } from '../../domain/routeLabels';
import { measurePolyline } from '../../utils/polyline';
import { createPosition, createRoute } from '../support/builders';

const START = [0, 0];
const END = [0.02, 0];

test('routes that share both ends are labelled where they diverge most', () => {
  const { east, west } = findLabelPositions([
    { id: 'east', polyline: [START, [0.01, 0.005], END] },
    { id: 'west', polyline: [START, [0.01, -0.005], END] },
  ]);

  expect([east.lon, west.lon]).toEqual([expect.closeTo(0.005, 5), expect.closeTo(-0.005, 5)]);
});

test('a single route is labelled away from its start', () => {
  const { only } = findLabelPositions([{ id: 'only', polyline: [START, END] }]);

  expect(only.lat).toBeCloseTo(0.004, 5);
});

test.each([
  [{ northM: 375, eastM: 0 }, /west|east/],
  [{ northM: 750, eastM: 375 }, /north|south/],
])(
  'findLabelSides puts the label at %j of a square across the line, not along it',
  (offset, expected) => {
    const path = measurePolyline(createRoute().polyline);
    const position = createPosition(offset);
    expect(findLabelSides(path, [position])[0]).toMatch(expected);
  },
);

test('findLabelSides puts the labels of two close positions on different sides', () => {
  const path = measurePolyline(createRoute().polyline);
  const positions = [360, 390].map((northM) => createPosition({ northM }));
  expect(findLabelSides(path, positions).sort()).toEqual(['east', 'west']);
});
