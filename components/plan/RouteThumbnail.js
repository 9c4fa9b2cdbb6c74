import max from 'lodash/max';
import min from 'lodash/min';
import { memo, useMemo } from 'react';
import { Circle, Polyline, Rect, Svg } from 'react-native-svg';
import simplify from 'simplify-js';

import { useTheme } from '../../hooks/useTheme';
import { projectPolyline } from '../../utils/polyline';

const SIZE = 56;
const PADDING = 9;

function fitToThumbnail(polyline) {
  const vertices = projectPolyline(polyline);
  const xs = vertices.map(({ x }) => x);
  const ys = vertices.map(({ y }) => y);
  const scale = (SIZE - 2 * PADDING) / Math.max(max(xs) - min(xs), max(ys) - min(ys));
  const center = { x: (min(xs) + max(xs)) / 2, y: (min(ys) + max(ys)) / 2 };
  const pixels = vertices.map(({ x, y }) => ({
    x: SIZE / 2 + (x - center.x) * scale,
    y: SIZE / 2 - (y - center.y) * scale,
  }));
  return simplify(pixels, 0.4);
}

/** The route's shape, north up, with a dot at its start. */
export const RouteThumbnail = memo(function RouteThumbnail({
  polyline,
  isSelected = true,
  size = SIZE,
}) {
  const { colors } = useTheme();
  const pixels = useMemo(() => fitToThumbnail(polyline), [polyline]);
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
      <Rect
        width={SIZE}
        height={SIZE}
        rx={12}
        fill={isSelected ? colors.accentSurface : colors.surface}
      />
      <Polyline
        points={pixels.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={isSelected ? colors.accent : colors.textSecondary}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={pixels[0].x} cy={pixels[0].y} r={3} fill={colors.text} />
    </Svg>
  );
});
