import { fromFile } from 'geotiff';

const GEOGRAPHIC_MODEL_TYPE = 2;
const PIXEL_IS_POINT = 2;
/** By EPSG code: the international foot and the US survey foot. */
const METERS_PER_VERTICAL_UNIT = { 9002: 0.3048, 9003: 1200 / 3937 };
/** About 3 m. The part of a finer model that one tile needs would not fit in a worker's memory. */
const MIN_CELL_SIZE_DEG = 1 / 36_000;
const MIN_BITS_PER_CELL = 16;
/** Outside this range a value marks a missing cell, whether or not the file declares it. */
const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;

/**
 * @typedef {object} ElevationGrid
 * @property {Float32Array} elevationsM Row by row, with NaN for a missing cell.
 * @property {number} columnCount
 * @property {number} rowCount
 * @property {number} originLon Of the first cell's centre.
 * @property {number} originLat
 * @property {number} lonStepDeg
 * @property {number} latStepDeg Negative if the first row is the northernmost.
 */

/** Calls `read(image)` on a GeoTIFF, and gives any error a message that names the file. */
async function withImage(filePath, read) {
  let tiff;
  try {
    tiff = await fromFile(filePath);
    return await read(await tiff.getImage());
  } catch (cause) {
    const problem = cause.message ?? cause;
    throw new Error(`${filePath} cannot be read as a GeoTIFF elevation model: ${problem}`, {
      cause,
    });
  } finally {
    await tiff?.close();
  }
}

function getGeoreference(image) {
  const [lon, lat] = image.getOrigin();
  const [lonStepDeg, latStepDeg] = image.getResolution();
  const centerOffset = image.getGeoKeys().GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0 : 0.5;
  return {
    originLon: lon + centerOffset * lonStepDeg,
    originLat: lat + centerOffset * latStepDeg,
    lonStepDeg,
    latStepDeg,
  };
}

async function assertUsable(image, fileSize) {
  if (image.getGeoKeys()?.GTModelTypeGeoKey !== GEOGRAPHIC_MODEL_TYPE) {
    throw new Error(
      'it is not in degrees of latitude and longitude. Convert it with `gdalwarp -t_srs EPSG:4326`.',
    );
  }
  if (image.getSamplesPerPixel() !== 1) {
    throw new Error(`it has ${image.getSamplesPerPixel()} bands, expected 1.`);
  }
  if (image.getBitsPerSample() < MIN_BITS_PER_CELL) {
    throw new Error(
      `it has ${image.getBitsPerSample()}-bit cells, as a hillshade image does, expected ${MIN_BITS_PER_CELL} or more.`,
    );
  }
  if (Math.abs(getGeoreference(image).latStepDeg) < MIN_CELL_SIZE_DEG) {
    throw new Error(
      'its cells are smaller than 3 m. Resample it with `gdalwarp -tr 0.0001 0.0001`.',
    );
  }
  const directory = image.getFileDirectory();
  const blockName = image.isTiled ? 'Tile' : 'Strip';
  const offsets = await directory.loadValue(`${blockName}Offsets`);
  const byteCounts = await directory.loadValue(`${blockName}ByteCounts`);
  if (offsets.some((offset, index) => offset + byteCounts[index] > fileSize)) {
    throw new Error('it is truncated.');
  }
}

/** Checks a model without decoding it, and resolves to its `[west, south, east, north]`. */
export function readModelBox({ filePath, size }) {
  return withImage(filePath, async (image) => {
    await assertUsable(image, size);
    return image.getBoundingBox();
  });
}

/** Returns the start and end index of the cells from `from` to `to` along one axis. */
function getCellRange([from, to], origin, step, count) {
  const indices = [from, to].map((degrees) => (degrees - origin) / step);
  const range = [Math.floor(Math.min(...indices)), Math.ceil(Math.max(...indices)) + 1];
  return range.map((index) => Math.min(Math.max(index, 0), count));
}

/** A model of integers may declare a scale, such as 0.1 for decimetres. */
async function getMetersPerUnit(image) {
  const scale = Number((await image.getGDALMetadata(0))?.SCALE ?? 1);
  return scale * (METERS_PER_VERTICAL_UNIT[image.getGeoKeys().VerticalUnitsGeoKey] ?? 1);
}

/** @returns {Promise<ElevationGrid>} The part of a model in `[west, south, east, north]`. */
export function readElevationGrid(filePath, [west, south, east, north]) {
  return withImage(filePath, async (image) => {
    const { originLon, originLat, lonStepDeg, latStepDeg } = getGeoreference(image);
    const [left, right] = getCellRange([west, east], originLon, lonStepDeg, image.getWidth());
    const [top, bottom] = getCellRange([south, north], originLat, latStepDeg, image.getHeight());
    const [values] = await image.readRasters({ window: [left, top, right, bottom] });

    const noDataValue = Math.fround(image.getGDALNoData() ?? NaN);
    const metersPerUnit = await getMetersPerUnit(image);
    const elevationsM = new Float32Array(values).map((value) => {
      const elevationM = value * metersPerUnit;
      const isValid =
        value !== noDataValue && elevationM > MIN_ELEVATION_M && elevationM < MAX_ELEVATION_M;
      return isValid ? elevationM : NaN;
    });
    return {
      elevationsM,
      columnCount: right - left,
      rowCount: bottom - top,
      originLon: originLon + left * lonStepDeg,
      originLat: originLat + top * latStepDeg,
      lonStepDeg,
      latStepDeg,
    };
  });
}
