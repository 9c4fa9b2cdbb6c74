/** The stored cell value that stands for 1. */
export const MAX_CELL_VALUE = 255;
const MAX_SAMPLED_ROW_COUNT = 64;

/** A row-major grid of values from 0 to 1 whose first cell's corner is at (`south`, `west`). */
export class Raster {
  constructor({ metadata, arrays }) {
    this.south = metadata.south;
    this.west = metadata.west;
    this.latStepDeg = metadata.latStepDeg;
    this.lonStepDeg = metadata.lonStepDeg;
    this.rowCount = metadata.rowCount;
    this.columnCount = metadata.columnCount;
    this.cells = arrays.cells;
  }

  /**
   * Mean of the cells in a box centred on (`lat`, `lon`), counting 0 outside the raster. A box
   * smaller than a cell gives the value of the cell at its centre, and a tall one is sampled by row.
   */
  getMean(lat, lon, latSpanDeg = 0, lonSpanDeg = 0) {
    const { cells, rowCount, columnCount } = this;
    const [startRow, endRow] = getCellRange(lat - this.south, latSpanDeg, this.latStepDeg);
    const [startColumn, endColumn] = getCellRange(lon - this.west, lonSpanDeg, this.lonStepDeg);

    const rowStep = Math.ceil((endRow - startRow) / MAX_SAMPLED_ROW_COUNT);
    const sampledRowCount = Math.ceil((endRow - startRow) / rowStep);

    let sum = 0;
    for (let row = startRow; row < endRow; row += rowStep) {
      if (row < 0 || row >= rowCount) continue;
      const startIndex = row * columnCount + Math.max(startColumn, 0);
      const endIndex = row * columnCount + Math.min(endColumn, columnCount);
      for (let index = startIndex; index < endIndex; index++) sum += cells[index];
    }
    return sum / MAX_CELL_VALUE / (sampledRowCount * (endColumn - startColumn));
  }
}

function getCellRange(centerOffsetDeg, spanDeg, stepDeg) {
  const start = Math.round((centerOffsetDeg - spanDeg / 2) / stepDeg);
  const end = Math.round((centerOffsetDeg + spanDeg / 2) / stepDeg);
  const center = Math.floor(centerOffsetDeg / stepDeg);
  return end > start ? [start, end] : [center, center + 1];
}
