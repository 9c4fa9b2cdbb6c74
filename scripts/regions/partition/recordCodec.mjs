// The encoding of a spilled record: JSON, followed by its geometry as varint differences. Geometry is
// most of an extract, and as JSON it would take five times the space and twice the time.
import { PbfReader } from 'pbf';
import { decodeDeltas, encodeDeltas } from '../../../functions/regions/packedColumns.js';

const Field = { JSON: 1, NODE_IDS: 2, POINTS: 3, RING: 4, LINE: 5 };

function writePoints(points, writer) {
  let previous = [0, 0];
  for (const point of points) {
    writer.writeSVarint(point[0] - previous[0]);
    writer.writeSVarint(point[1] - previous[1]);
    previous = point;
  }
}

function readPoints(reader) {
  const end = reader.readVarint() + reader.pos;
  const points = [];
  let lonE6 = 0;
  let latE6 = 0;
  while (reader.pos < end) {
    lonE6 += reader.readSVarint();
    latE6 += reader.readSVarint();
    points.push([lonE6, latE6]);
  }
  return points;
}

/** Appends a feature, an element or a part to a PbfWriter. Coordinates must be integers. */
export function writeRecord(record, writer) {
  const { nodeIds, points, rings, lines } = record;
  if (rings) {
    writer.writeStringField(Field.JSON, JSON.stringify({ ...record, rings: [], lines: [] }));
    for (const ring of rings) writer.writeMessage(Field.RING, writePoints, ring);
    for (const line of lines) writer.writeMessage(Field.LINE, writePoints, line);
  } else if (points?.every(Boolean)) {
    writer.writeStringField(Field.JSON, JSON.stringify({ ...record, nodeIds: [], points: [] }));
    writer.writePackedSVarint(Field.NODE_IDS, encodeDeltas(nodeIds));
    writer.writeMessage(Field.POINTS, writePoints, points);
  } else {
    writer.writeStringField(Field.JSON, JSON.stringify(record));
  }
}

function readField(field, records, reader) {
  if (field === Field.JSON) records.push(JSON.parse(reader.readString()));
  else if (field === Field.NODE_IDS)
    records.at(-1).nodeIds = decodeDeltas(reader.readPackedSVarint());
  else if (field === Field.POINTS) records.at(-1).points = readPoints(reader);
  else if (field === Field.RING) records.at(-1).rings.push(readPoints(reader));
  else if (field === Field.LINE) records.at(-1).lines.push(readPoints(reader));
}

export const decodeRecords = (bytes) => new PbfReader(bytes).readFields(readField, []);
