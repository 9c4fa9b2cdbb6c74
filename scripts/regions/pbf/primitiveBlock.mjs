// Decodes the PrimitiveBlock message of osmformat.proto. The published parsers create an object for
// every node and drop the locations on ways, so this one reads the nodes as columns instead.
import { PbfReader } from 'pbf';
import { decodeDeltas } from '../../../functions/regions/packedColumns.js';
import { createHistoryError } from './blobs.mjs';

const MEMBER_TYPES = ['node', 'way', 'relation'];
const NANODEGREES_PER_MICRODEGREE = 1000;

const readDeltas = (reader) => decodeDeltas(reader.readPackedSVarint());

function readStringTableField(field, strings, reader) {
  if (field === 1) strings.push(reader.readString());
}

function readBlockField(field, block, reader) {
  if (field === 1) block.stringTable = reader.readBytes();
  else if (field === 2) reader.readMessage(readGroupField, block);
  else if (field === 17) block.granularity = reader.readVarint();
  else if (field === 18) block.dateGranularityMs = reader.readVarint();
  else if (field === 19) block.latOffset = reader.readVarint(true);
  else if (field === 20) block.lonOffset = reader.readVarint(true);
}

function readGroupField(field, block, reader) {
  if (field === 1) block.nodes.push(reader.readBytes());
  else if (field === 2) block.denseGroups.push(reader.readBytes());
  else if (field === 3) block.ways.push(reader.readBytes());
  else if (field === 4) block.relations.push(reader.readBytes());
}

function readInfoField(field, element, reader) {
  if (field === 2) element.timestamps.push(reader.readVarint());
  else if (field === 6 && !reader.readBoolean()) throw createHistoryError();
}

function readDenseInfoField(field, group, reader) {
  if (field === 2) group.timestamps = readDeltas(reader);
  else if (field === 6 && reader.readPackedBoolean().includes(false)) throw createHistoryError();
}

function readCommonField(field, element, reader) {
  if (field === 1) element.id = reader.readVarint(true);
  else if (field === 2) reader.readPackedVarint(element.keys);
  else if (field === 3) reader.readPackedVarint(element.values);
  else if (field === 4) reader.readMessage(readInfoField, element);
}

function readNodeField(field, node, reader) {
  if (field === 1) node.ids = [reader.readSVarint()];
  else if (field === 8) node.lats = [reader.readSVarint()];
  else if (field === 9) node.lons = [reader.readSVarint()];
  else readCommonField(field, node, reader);
}

function readDenseField(field, group, reader) {
  if (field === 1) group.ids = readDeltas(reader);
  else if (field === 5) reader.readMessage(readDenseInfoField, group);
  else if (field === 8) group.lats = readDeltas(reader);
  else if (field === 9) group.lons = readDeltas(reader);
  else if (field === 10) group.keysAndValues = reader.readPackedVarint();
}

function readWayField(field, way, reader) {
  if (field === 8) way.ids = readDeltas(reader);
  else if (field === 9) way.lats = readDeltas(reader);
  else if (field === 10) way.lons = readDeltas(reader);
  else readCommonField(field, way, reader);
}

function readRelationField(field, relation, reader) {
  if (field === 8) relation.roles = reader.readPackedVarint();
  else if (field === 9) relation.ids = readDeltas(reader);
  else if (field === 10) relation.types = reader.readPackedVarint();
  else readCommonField(field, relation, reader);
}

/** The versions of an object follow each other, also in a history file with no such header. */
function assertSingleVersions(ids) {
  if (ids.some((id, index) => index > 0 && id === ids[index - 1])) throw createHistoryError();
}

/** One block of elements. Each kind is decoded on request, with positions in microdegrees. */
export class PrimitiveBlock {
  #block;
  #strings;
  /** The latest edit among the elements read so far, in Unix time, or 0 if they have no dates. */
  maxTimestampS = 0;

  constructor(bytes) {
    this.#block = new PbfReader(bytes).readFields(readBlockField, {
      nodes: [],
      denseGroups: [],
      ways: [],
      relations: [],
      granularity: 100,
      dateGranularityMs: 1000,
      latOffset: 0,
      lonOffset: 0,
    });
    this.#strings = new PbfReader(this.#block.stringTable).readFields(readStringTableField, []);
    this.hasWays = this.#block.ways.length > 0;
  }

  #readMessage(bytes, readField) {
    const defaults = { ids: [], lats: [], lons: [], keys: [], values: [], timestamps: [] };
    const message = new PbfReader(bytes).readFields(readField, defaults);
    const secondsPerUnit = this.#block.dateGranularityMs / 1000;
    for (const timestamp of message.timestamps) {
      this.maxTimestampS = Math.max(this.maxTimestampS, timestamp * secondsPerUnit);
    }
    return message;
  }

  #getPositions({ lats, lons }) {
    const { granularity, latOffset, lonOffset } = this.#block;
    const convert = (values, offset) =>
      values.map((value) =>
        Math.round((offset + value * granularity) / NANODEGREES_PER_MICRODEGREE),
      );
    return { latsE6: convert(lats, latOffset), lonsE6: convert(lons, lonOffset) };
  }

  #getTags({ keys, values }) {
    const tags = {};
    for (let i = 0; i < keys.length; i++) tags[this.#strings[keys[i]]] = this.#strings[values[i]];
    return tags;
  }

  /** `keysAndValues` alternates the two, with a 0 after each node. */
  #getDenseTags({ keysAndValues = [] }) {
    const taggedNodes = [];
    for (let i = 0, index = 0; i < keysAndValues.length; i++, index++) {
      if (keysAndValues[i] === 0) continue;
      const tags = {};
      for (; keysAndValues[i]; i += 2) {
        tags[this.#strings[keysAndValues[i]]] = this.#strings[keysAndValues[i + 1]];
      }
      taggedNodes.push({ index, tags });
    }
    return taggedNodes;
  }

  /**
   * @returns {{ ids: number[], latsE6: number[], lonsE6: number[], taggedNodes: { index, tags }[]
   *   }[]}
   */
  readNodeGroups() {
    const createGroup = (message, taggedNodes) => {
      assertSingleVersions(message.ids);
      return { ids: message.ids, ...this.#getPositions(message), taggedNodes };
    };
    const nodes = this.#block.nodes.map((bytes) => this.#readMessage(bytes, readNodeField));
    const groups = this.#block.denseGroups.map((bytes) => this.#readMessage(bytes, readDenseField));
    return [
      ...nodes.map((node) => createGroup(node, [{ index: 0, tags: this.#getTags(node) }])),
      ...groups.map((group) => createGroup(group, this.#getDenseTags(group))),
    ];
  }

  /**
   * @returns {{ id: number, tags: object, nodeIds: number[], latsE6: number[], lonsE6: number[]
   *   }[]} The positions are empty unless the file has locations on its ways.
   */
  readWays() {
    const ways = this.#block.ways.map((bytes) => {
      const way = this.#readMessage(bytes, readWayField);
      return { id: way.id, tags: this.#getTags(way), nodeIds: way.ids, ...this.#getPositions(way) };
    });
    assertSingleVersions(ways.map(({ id }) => id));
    return ways;
  }

  /** @returns {{ id: number, tags: object, members: { type, id, role }[] }[]} */
  readRelations() {
    return this.#block.relations.map((bytes) => {
      const relation = this.#readMessage(bytes, readRelationField);
      const members = relation.ids.map((id, index) => ({
        type: MEMBER_TYPES[relation.types[index]],
        id,
        role: this.#strings[relation.roles[index]],
      }));
      return { id: relation.id, tags: this.#getTags(relation), members };
    });
  }
}
