/** The list of regions: `metadata.regions` is `[{ id, name, lat, lon, bounds }]`. */
export const REGION_INDEX_FORMAT = { kind: 'region-index', version: 1 };
export const REGION_INDEX_FILE_NAME = 'regions.bin';

export const GRAPH_FORMAT = { kind: 'graph', version: 1 };
export const ROAD_PROXIMITY_FORMAT = { kind: 'road-proximity', version: 1 };
export const COVERAGE_FORMAT = { kind: 'coverage', version: 1 };

export const getRegionFileName = (regionId, { kind }) => `${regionId}.${kind}.bin`;
