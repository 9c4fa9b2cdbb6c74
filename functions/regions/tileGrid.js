// The fixed world grid. A tile's id counts row by row from the south-west corner of the world.

export const MICRODEGREES_PER_DEGREE = 1e6;
/** 0.1 degrees, or about 11 km from south to north: most requests reach one to four tiles. */
export const TILE_SIZE_E6 = 100_000;

const WEST_E6 = -180 * MICRODEGREES_PER_DEGREE;
const SOUTH_E6 = -90 * MICRODEGREES_PER_DEGREE;
const COLUMN_COUNT = (-2 * WEST_E6) / TILE_SIZE_E6;
const ROW_COUNT = (-2 * SOUTH_E6) / TILE_SIZE_E6;

export const toMicrodegrees = (degrees) => Math.round(degrees * MICRODEGREES_PER_DEGREE);
export const toDegrees = (microdegrees) => microdegrees / MICRODEGREES_PER_DEGREE;

const getGridIndex = (offsetE6, count) =>
  Math.min(Math.max(Math.floor(offsetE6 / TILE_SIZE_E6), 0), count - 1);
const getColumn = (lonE6) => getGridIndex(lonE6 - WEST_E6, COLUMN_COUNT);
const getRow = (latE6) => getGridIndex(latE6 - SOUTH_E6, ROW_COUNT);

export const getTileIdE6 = (lonE6, latE6) => getRow(latE6) * COLUMN_COUNT + getColumn(lonE6);

/** A tile includes its south and west sides. */
export const getTileId = ({ lat, lon }) => getTileIdE6(toMicrodegrees(lon), toMicrodegrees(lat));

/** Returns `[west, south, east, north]` in microdegrees. */
export function getTileBoxE6(tileId) {
  const west = WEST_E6 + (tileId % COLUMN_COUNT) * TILE_SIZE_E6;
  const south = SOUTH_E6 + Math.floor(tileId / COLUMN_COUNT) * TILE_SIZE_E6;
  return [west, south, west + TILE_SIZE_E6, south + TILE_SIZE_E6];
}

export function getTileBounds(tileId) {
  const [west, south, east, north] = getTileBoxE6(tileId).map(toDegrees);
  return { south, west, north, east };
}

/** Lists, in ascending order, the tiles that intersect a box in microdegrees. */
export function listTileIdsE6([west, south, east, north]) {
  const tileIds = [];
  for (let row = getRow(south); row <= getRow(north); row++) {
    for (let column = getColumn(west); column <= getColumn(east); column++) {
      tileIds.push(row * COLUMN_COUNT + column);
    }
  }
  return tileIds;
}

/** Lists, in ascending order, the tiles that intersect `[west, south, east, north]` in degrees. */
export const listTileIds = (box) => listTileIdsE6(box.map(toMicrodegrees));
