import { extent, group } from 'd3-array';
import memoize from 'lodash/memoize';
import once from 'lodash/once';

const WATER_COLORS = { dark: '#111C29', light: '#CFDFEC' };
const LAND_COLORS = { dark: '#1B1E24', light: '#ECECEE' };
const LABEL_COLORS = { dark: '#8B909A', light: '#6E717A' };

// In drawing order. A layer with a `width`, in world units, is stroked; the others are filled.
const LAYER_STYLES = [
  { layer: 'land', colors: LAND_COLORS },
  { layer: 'land', colors: LAND_COLORS, width: 40 },
  { layer: 'beaches', colors: { dark: '#242529', light: '#F1EEE6' } },
  { layer: 'parks', colors: { dark: '#1D2626', light: '#DFE7E0' } },
  { layer: 'water', colors: WATER_COLORS },
  { layer: 'streams', colors: WATER_COLORS, width: 8 },
  { layer: 'paths', colors: { dark: '#2C3138', light: '#FAFAFB' }, width: 4 },
  { layer: 'streets', colors: { dark: '#2C3038', light: '#FFFFFF' }, width: 12 },
  { layer: 'majorRoads', colors: { dark: '#3C424D', light: '#D3D5DB' }, width: 18 },
];
const LABEL_GAP_PX = 14;

const loadedTiles = new Map();
const latestViewsByCanvas = new WeakMap();

/** Returns `[[minX, maxX], [minY, maxY]]`. */
export function getBounds(points) {
  return [extent(points, ([x]) => x), extent(points, ([, y]) => y)];
}

function hasOverlap(first, second) {
  return first.every(([min, max], axis) => min <= second[axis][1] && max >= second[axis][0]);
}

const fetchJson = async (fileName) => (await fetch(`/basemap/${fileName}`)).json();

/**
 * Loads the index that buildBasemap.mjs writes, once per page. Tiles load as they come into view.
 */
export const loadBasemap = once(() => fetchJson('index.json'));

const loadTile = memoize(async (fileName) => {
  const { shapes, labels } = await fetchJson(fileName);
  const boundedShapes = shapes.map((shape) => ({
    ...shape,
    bounds: getBounds(shape.lines.flat()),
  }));
  loadedTiles.set(fileName, { shapesByLayer: group(boundedShapes, ({ layer }) => layer), labels });
});

const getViewBounds = ({ transform, size }) =>
  getBounds([transform.invert([0, 0]), transform.invert([size.width, size.height])]);

function drawShapes(context, tiles, view) {
  const { transform, theme } = view;
  const viewBounds = getViewBounds(view);
  for (const { layer, colors, width } of LAYER_STYLES) {
    context.fillStyle = context.strokeStyle = colors[theme];
    if (width) context.lineWidth = width * transform.k;
    for (const { lines, bounds } of tiles.flatMap(
      ({ shapesByLayer }) => shapesByLayer.get(layer) ?? [],
    )) {
      if (!hasOverlap(bounds, viewBounds)) continue;
      context.beginPath();
      for (const points of lines) {
        context.moveTo(...transform.apply(points[0]));
        points.forEach((point) => context.lineTo(...transform.apply(point)));
      }
      if (width) context.stroke();
      else context.fill('evenodd');
    }
  }
}

/** Draws each name once, where it fits its street and overlaps no earlier label. */
function drawLabels(context, labels, { transform, size, theme }) {
  const boundsByName = new Map();
  Object.assign(context, {
    fillStyle: LABEL_COLORS[theme],
    strokeStyle: LAND_COLORS[theme],
    lineWidth: 3,
    textAlign: 'center',
    textBaseline: 'middle',
  });
  for (const { name, point, segment = [point, point] } of labels) {
    const [[x1, y1], [x2, y2]] = segment.map((end) => transform.apply(end));
    const [x, y] = [(x1 + x2) / 2, (y1 + y2) / 2];
    if (x < 0 || x > size.width || y < 0 || y > size.height || boundsByName.has(name)) continue;

    const text = point ? name.toUpperCase() : name;
    context.font = `10px ${point ? 'Pretendard-SemiBold' : 'Pretendard-Regular'}, system-ui`;
    const { width } = context.measureText(text);
    if (!point && Math.hypot(x2 - x1, y2 - y1) < width + 2 * LABEL_GAP_PX) continue;

    const angle = point ? 0 : Math.atan((y2 - y1) / (x2 - x1));
    const halfWidth = (Math.cos(angle) * width) / 2 + LABEL_GAP_PX;
    const halfHeight = Math.abs(Math.sin(angle) * width) / 2 + LABEL_GAP_PX;
    const bounds = [
      [x - halfWidth, x + halfWidth],
      [y - halfHeight, y + halfHeight],
    ];
    if ([...boundsByName.values()].some((other) => hasOverlap(bounds, other))) continue;
    boundsByName.set(name, bounds);

    context.save();
    context.translate(x, y);
    context.rotate(angle);
    context.strokeText(text, 0, 0);
    context.fillText(text, 0, 0);
    context.restore();
  }
}

function drawTiles(canvas, tiles, view) {
  const { width, height } = view.size;
  canvas.width = width * window.devicePixelRatio;
  canvas.height = height * window.devicePixelRatio;
  const context = canvas.getContext('2d');
  context.scale(window.devicePixelRatio, window.devicePixelRatio);
  Object.assign(context, {
    fillStyle: WATER_COLORS[view.theme],
    lineCap: 'round',
    lineJoin: 'round',
  });
  context.fillRect(0, 0, width, height);
  drawShapes(context, tiles, view);
  drawLabels(
    context,
    tiles.flatMap(({ labels }) => labels),
    view,
  );
}

/**
 * Draws the tiles in view that are loaded, and draws again when the others arrive.
 * `view` is `{ transform, size, theme }`; `transform` maps world units to CSS pixels.
 */
export async function drawBasemap(canvas, basemap, view) {
  const viewBounds = getViewBounds(view);
  const fileNames = basemap.tiles
    .filter(({ bounds }) => hasOverlap(bounds, viewBounds))
    .map(({ fileName }) => fileName);
  const listLoadedTiles = () => fileNames.flatMap((fileName) => loadedTiles.get(fileName) ?? []);
  latestViewsByCanvas.set(canvas, view);
  drawTiles(canvas, listLoadedTiles(), view);
  if (listLoadedTiles().length === fileNames.length) return;

  await Promise.all(fileNames.map(loadTile));
  if (latestViewsByCanvas.get(canvas) === view) drawTiles(canvas, listLoadedTiles(), view);
}
