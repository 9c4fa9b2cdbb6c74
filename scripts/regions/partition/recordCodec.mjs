// The encoding of spilled records: their JSON, and apart from it their geometry as varint deltas.
// Geometry is most of an extract, and as JSON it would take five times the space.
import { PbfReader, PbfWriter } from 'pbf';

const LENGTH_PREFIX_BYTES = 4;
const NODE_LAYERS = ['nodes', 'places'];

function writePoints(points, writer) {
  writer.writeVarint(points.length);
  for (let i = 0; i < points.length; i++) {
    writer.writeSVarint(points[i][0] - (i > 0 ? points[i - 1][0] : 0));
    writer.writeSVarint(points[i][1] - (i > 0 ? points[i - 1][1] : 0));
  }
}

function readPoints(reader) {
  const points = [];
  let lonE6 = 0;
  let latE6 = 0;
  for (let count = reader.readVarint(); count > 0; count--) {
    lonE6 += reader.readSVarint();
    latE6 += reader.readSVarint();
    points.push([lonE6, latE6]);
  }
  return points;
}

function writeIds(ids, writer) {
  for (let i = 0; i < ids.length; i++) writer.writeSVarint(ids[i] - (i > 0 ? ids[i - 1] : 0));
}

function readIds(reader, count) {
  const ids = [];
  for (let i = 0; i < count; i++) ids.push(reader.readSVarint() + (i > 0 ? ids[i - 1] : 0));
  return ids;
}

/** Address nodes are most of a country's records, so a node has only its tags in the JSON. */
function writeNodeFields({ layer, id, point }, writer) {
  writer.writeVarint(NODE_LAYERS.indexOf(layer));
  writer.writeDouble(id);
  writer.writeSFixed32(point[0]);
  writer.writeSFixed32(point[1]);
}

const readNode = (tags, reader) => ({
  layer: NODE_LAYERS[reader.readVarint()],
  type: 'node',
  id: reader.readDouble(),
  tags,
  point: [reader.readSFixed32(), reader.readSFixed32()],
});

/** Encodes features, elements and parts. Their coordinates must be integers. */
export class RecordEncoder {
  #records = [];
  #geometryWriter = new PbfWriter();

  add(record) {
    const { type, nodeIds, points, rings, lines } = record;
    // A null in the JSON stands for the next list in the geometry.
    if (type === 'node') {
      writeNodeFields(record, this.#geometryWriter);
      this.#records.push([record.tags]);
    } else if (rings) {
      for (const line of [...rings, ...lines]) writePoints(line, this.#geometryWriter);
      this.#records.push({ ...record, rings: rings.map(() => null), lines: lines.map(() => null) });
    } else if (points?.every(Boolean)) {
      writePoints(points, this.#geometryWriter);
      writeIds(nodeIds, this.#geometryWriter);
      this.#records.push({ ...record, nodeIds: null, points: null });
    } else {
      this.#records.push(record);
    }
  }

  finish() {
    // With a comma after every record and no brackets, the texts of two chunks concatenate.
    const text = Buffer.from(`${JSON.stringify(this.#records).slice(1, -1)},`);
    const lengthPrefix = Buffer.alloc(LENGTH_PREFIX_BYTES);
    lengthPrefix.writeUInt32LE(text.length);
    return Buffer.concat([lengthPrefix, text, this.#geometryWriter.finish()]);
  }
}

/**
 * Splits the result of `RecordEncoder.finish`. Neither section depends on how records are batched.
 */
export function splitSections(buffer) {
  const textEnd = LENGTH_PREFIX_BYTES + buffer.readUInt32LE();
  return {
    text: buffer.subarray(LENGTH_PREFIX_BYTES, textEnd),
    geometry: buffer.subarray(textEnd),
  };
}

export function decodeRecords({ text, geometry }) {
  const records = JSON.parse(`[${text.toString().slice(0, -1)}]`);
  const reader = new PbfReader(geometry);
  return records.map((record) => {
    if (Array.isArray(record)) return readNode(record[0], reader);
    if (record.rings) {
      record.rings = record.rings.map(() => readPoints(reader));
      record.lines = record.lines.map(() => readPoints(reader));
    } else if (record.points === null) {
      record.points = readPoints(reader);
      record.nodeIds = readIds(reader, record.points.length);
    }
    return record;
  });
}
