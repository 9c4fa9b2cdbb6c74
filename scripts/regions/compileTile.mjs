import { getTileBounds, getTileIdE6, toDegrees } from '../../functions/regions/tileGrid.js';
import { getTileFileName } from '../../functions/regions/regionIndex.js';
import { compileGazetteerTile } from '../gazetteer/compileGazetteer.mjs';
import { isSearchable } from '../gazetteer/searchableTags.mjs';
import { getDigest, getFileFingerprint } from './buildFingerprint.mjs';
import { stageDataFile } from './buildOutput.mjs';
import { compileGraphTile } from './compileGraphTile.mjs';
import { decodeFeatures, mergeExtracts } from './partition/mergeExtracts.mjs';
import { listLines } from './partition/points.mjs';
import { readChunk } from './partition/spillFile.mjs';
import { locatePoints } from './partition/tileFeatures.mjs';
import { summarizeRegionPart } from './regionSummaries.mjs';

/**
 * @typedef {object} TileRecord What the build keeps of a compiled tile, besides its files.
 * @property {number} id
 * @property {string} inputDigest
 * @property {number | null} graphHash The content hash of its graph file, if it has one.
 * @property {number | null} gazetteerHash
 * @property {import('./components.mjs').TileComponent[]} components
 * @property {import('./regionSummaries.mjs').RegionPart[]} regionParts
 */

/** Of the extracts' dates only the order counts, so a new download keeps its unchanged tiles. */
function* listInputParts(sources, { elevationModels, worldGazetteerPath }) {
  yield JSON.stringify([getFileFingerprint(elevationModels), Boolean(worldGazetteerPath)]);
  for (const { fileName, laterSourceCount, sections } of sources) {
    yield JSON.stringify([fileName, laterSourceCount]);
    yield* sections.map(({ text }) => text);
    yield* sections.map(({ geometry }) => geometry);
  }
}

function listGazetteerFeatures(tileId, { places, ways }) {
  const createFeature = ({ type, tags }, { point, sizeM = 0 }, line) => ({
    type,
    tags,
    lat: toDegrees(point[1]),
    lon: toDegrees(point[0]),
    sizeM,
    isInTile: getTileIdE6(point[0], point[1]) === tileId,
    line: line?.map((linePoint) => linePoint.map(toDegrees)),
  });
  const streets = ways
    .filter(({ tags }) => isSearchable(tags))
    .flatMap((way) =>
      listLines(way.points).map((line) =>
        createFeature(way, locatePoints(line, { isArea: false }), line),
      ),
    );
  return places.map((place) => createFeature(place, place)).concat(streets);
}

async function stageGraph({ tileId, elevationModels, workDirectory }, sources, features) {
  const elevationPaths = elevationModels.map(({ filePath }) => filePath);
  const graph = await compileGraphTile({ tileId, features, elevationPaths });
  if (!graph) return { graphHash: null, components: [], regionParts: [] };
  return {
    graphHash: await stageDataFile(workDirectory, getTileFileName(tileId, 'graph'), graph.bytes),
    components: graph.components,
    regionParts: sources.map((source) => summarizeRegionPart(source, graph.edges)).filter(Boolean),
  };
}

async function stageGazetteer({ tileId, worldGazetteerPath, workDirectory }, features) {
  if (!worldGazetteerPath) return null;
  const bytes = await compileGazetteerTile({
    tile: { id: tileId, bounds: getTileBounds(tileId) },
    features: listGazetteerFeatures(tileId, features),
    worldGazetteerPath,
  });
  return bytes && stageDataFile(workDirectory, getTileFileName(tileId, 'gazetteer'), bytes);
}

/**
 * The worker task that compiles one tile and stages its files.
 * @param {object} task
 * @param {number} task.tileId
 * @param {import('./partition/partitionExtracts.mjs').TileSource[]} task.sources Newest first.
 * @param {import('./extractFiles.mjs').InputFile[]} task.elevationModels
 * @param {string | null} task.worldGazetteerPath Null to compile no gazetteer.
 * @param {string} [task.previousInputDigest]
 * @param {string} task.workDirectory
 * @returns {Promise<TileRecord | null>} Null if the tile's input is that of the previous build.
 */
export async function compileTile(task) {
  const encodedSources = task.sources.map((source) => ({
    ...source,
    sections: source.chunks.map(readChunk),
  }));
  const inputDigest = getDigest(listInputParts(encodedSources, task));
  if (inputDigest === task.previousInputDigest) return null;

  const sources = encodedSources.map((source) => ({
    ...source,
    features: decodeFeatures(source.sections),
  }));
  const features = mergeExtracts(sources);
  return {
    id: task.tileId,
    inputDigest,
    ...(await stageGraph(task, sources, features)),
    gazetteerHash: await stageGazetteer(task, features),
  };
}
