// The worker tasks of partitionExtracts.mjs. Each reads a small batch and spills its features by
// tile.
import { bisectLeft } from 'd3-array';
import { toMicrodegrees } from '../../../functions/regions/tileGrid.js';
import { readBlocks } from '../pbf/blobs.mjs';
import { PrimitiveBlock } from '../pbf/primitiveBlock.mjs';
import { findNodePoints, writeNodeFile } from './nodeStore.mjs';
import { completeElements } from './partialElements.mjs';
import { PARTIAL_ELEMENT_KEY } from './partitionExtracts.mjs';
import { readRecords, SpillWriter } from './spillFile.mjs';
import {
  addElementFeatures,
  addNodeFeatures,
  isPartialElement,
  isRelevantRelation,
  isRelevantWay,
} from './tileFeatures.mjs';

const MAX_LAT_E6 = toMicrodegrees(90);

function addElement(writer, element) {
  if (isPartialElement(element)) writer.add([PARTIAL_ELEMENT_KEY], element);
  else addElementFeatures(writer, element);
}

/** Reads everything in `blobs` but the ways, which need the positions of all nodes. */
export async function partitionNodes({ extractPath, blobs, workDirectory }) {
  const decodeBlock = (bytes) => {
    const block = new PrimitiveBlock(bytes);
    return { block, groups: block.readNodeGroups(), relations: block.readRelations() };
  };
  const blocks = [];
  for await (const block of readBlocks(extractPath, blobs, decodeBlock)) blocks.push(block);

  const writer = new SpillWriter();
  const groups = blocks.flatMap((block) => block.groups);
  for (const { ids, latsE6, lonsE6, taggedNodes } of groups) {
    for (const { index, tags } of taggedNodes) {
      addNodeFeatures(writer, { id: ids[index], tags, point: [lonsE6[index], latsE6[index]] });
    }
  }
  return {
    featureSpill: writer.write(workDirectory),
    nodeFile: writeNodeFile(workDirectory, groups),
    wayBlobs: blobs.filter((blob, index) => blocks[index].block.hasWays),
    relations: blocks
      .flatMap(({ relations }) => relations)
      .filter(({ tags }) => isRelevantRelation(tags))
      .map(({ id, tags, members }) => ({
        id,
        tags,
        members: members.filter(({ type }) => type === 'way'),
      })),
    maxTimestampS: Math.max(...blocks.map(({ block }) => block.maxTimestampS)),
  };
}

function getWayPoints({ nodeIds, latsE6, lonsE6 }, nodeStore) {
  if (latsE6.length === 0) return findNodePoints(nodeStore, nodeIds);
  // Among locations on ways, a missing node has a position outside the world.
  return latsE6.map((latE6, index) =>
    Math.abs(latE6) > MAX_LAT_E6 ? null : [lonsE6[index], latE6],
  );
}

function listRelationBatches({ wayIds, batchIndices }, wayId) {
  const batches = new Set();
  for (let i = bisectLeft(wayIds, wayId); wayIds[i] === wayId; i++) batches.add(batchIndices[i]);
  return batches;
}

/** Also spills each member of a relation under the batch of relations that needs it. */
export async function partitionWays({ extractPath, blobs, nodeStore, memberIndex, workDirectory }) {
  const featureWriter = new SpillWriter();
  const memberWriter = new SpillWriter();
  let maxTimestampS = 0;
  const decodeWays = (bytes) => {
    const block = new PrimitiveBlock(bytes);
    const ways = block.readWays();
    maxTimestampS = Math.max(maxTimestampS, block.maxTimestampS);
    return ways;
  };

  for await (const ways of readBlocks(extractPath, blobs, decodeWays)) {
    for (const way of ways) {
      const { id, tags, nodeIds } = way;
      const isRelevant = isRelevantWay(tags);
      const batches = listRelationBatches(memberIndex, id);
      if (!isRelevant && batches.size === 0) continue;
      const part = { wayId: id, nodeIds, points: getWayPoints(way, nodeStore) };
      if (isRelevant) addElement(featureWriter, { type: 'way', id, tags, parts: [part] });
      if (batches.size > 0)
        memberWriter.add(batches, { ...part, isHighway: Boolean(tags.highway) });
    }
  }
  return {
    featureSpill: featureWriter.write(workDirectory),
    memberSpill: memberWriter.write(workDirectory),
    maxTimestampS,
  };
}

export function partitionRelations({ relations, memberChunks, workDirectory }) {
  const partsByWayId = new Map();
  for (const part of readRecords(memberChunks)) partsByWayId.set(part.wayId, part);

  const writer = new SpillWriter();
  for (const { id, tags, members } of relations) {
    const parts = members.map(({ id: wayId, role }) => ({
      ...(partsByWayId.get(wayId) ?? { wayId, nodeIds: [], points: [] }),
      role,
    }));
    addElement(writer, { type: 'relation', id, tags, parts });
  }
  return { featureSpill: writer.write(workDirectory) };
}

/** Takes the chunks of each extract's partial elements, and returns one spill for each extract. */
export function partitionPartialElements({ partitions, workDirectory }) {
  const extracts = partitions.map(({ partialChunks, nodeFiles }) => ({
    elements: readRecords(partialChunks),
    nodeFiles,
  }));
  completeElements(extracts);
  return extracts.map(({ elements }) => {
    const writer = new SpillWriter();
    for (const element of elements) addElementFeatures(writer, element);
    return writer.write(workDirectory);
  });
}
