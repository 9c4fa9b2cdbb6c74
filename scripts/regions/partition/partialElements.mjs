// An element that the boundary of an extract cuts is completed from the extract on the other side.
import { group, median } from 'd3-array';
import { scanNodeFiles } from './nodeStore.mjs';
import { arePointsEqual, getPointDistanceM, isSegment } from './points.mjs';

/** Segments are mostly shorter than this, and unrelated nodes with equal ids much further apart. */
const MAX_MEDIAN_SEGMENT_M = 300;

const findFirstPoint = ({ parts }) => parts.flatMap(({ points }) => points).find(Boolean);

const hasSameNodes = (a, b) => a.nodeIds.join() === b.nodeIds.join();

/**
 * Renumbered extracts reuse ids, so the tags must agree too, and the positions must not disagree.
 */
function isSameElement(a, b) {
  const hasConflict = (part, otherPart) =>
    hasSameNodes(part, otherPart) &&
    part.points.some((point, index) => {
      const otherPoint = otherPart.points[index];
      return point && otherPoint && !arePointsEqual(point, otherPoint);
    });
  const getSignature = ({ tags, parts }) => JSON.stringify([tags, parts.map(({ wayId }) => wayId)]);
  return (
    getSignature(a) === getSignature(b) &&
    (a.type === 'relation' || hasSameNodes(a.parts[0], b.parts[0])) &&
    isSegment(findFirstPoint(a), findFirstPoint(b)) &&
    !a.parts.some((part, index) => hasConflict(part, b.parts[index]))
  );
}

function completePart(part, otherPart) {
  if (part.points.length === 0) return otherPart;
  if (!hasSameNodes(part, otherPart)) return part;
  return { ...part, points: part.points.map((point, index) => point ?? otherPart.points[index]) };
}

/** Fills the gaps of each element, in place, from its copies in other extracts. */
function completeFromCopies(elements) {
  for (const sameIdElements of group(elements, ({ type, id }) => `${type}/${id}`).values()) {
    for (const element of sameIdElements) {
      for (const other of sameIdElements) {
        if (other === element || !isSameElement(element, other)) continue;
        element.parts = element.parts.map((part, index) => completePart(part, other.parts[index]));
      }
    }
  }
}

const listParts = ({ elements }) => elements.flatMap(({ parts }) => parts);

const listMissingNodeIds = ({ nodeIds, points }) => nodeIds.filter((id, index) => !points[index]);

/** Fills missing nodes, in place, if `pointsById` puts them beside their known neighbours. */
function completeFromNodes(parts, pointsById) {
  const segmentLengthsM = parts.flatMap(({ nodeIds, points }) =>
    nodeIds.flatMap((id, index) => {
      const neighbor = points[index - 1] ?? points[index + 1];
      return !points[index] && neighbor && pointsById.has(id)
        ? getPointDistanceM(neighbor, pointsById.get(id))
        : [];
    }),
  );
  if (segmentLengthsM.length === 0 || median(segmentLengthsM) > MAX_MEDIAN_SEGMENT_M) return;
  for (const part of parts) {
    part.points = part.points.map(
      (point, index) => point ?? pointsById.get(part.nodeIds[index]) ?? null,
    );
  }
}

/**
 * Completes the partial `elements` of each extract, in place, with what the others have.
 * @param {{ elements: import('./tileFeatures.mjs').Element[], nodeFiles: object[] }[]} extracts
 */
export function completeElements(extracts) {
  // `osmium extract --strategy simple` leaves a way on one side only, and its other nodes beyond.
  for (const source of extracts) {
    const partLists = extracts.filter((extract) => extract !== source).map(listParts);
    const pointsById = scanNodeFiles(
      source.nodeFiles,
      new Set(partLists.flat().flatMap(listMissingNodeIds)),
    );
    for (const parts of partLists) completeFromNodes(parts, pointsById);
  }
  completeFromCopies(extracts.flatMap(({ elements }) => elements));
}
