// An element that the boundary of an extract cuts is completed from the extract on the other side.
import { group } from 'd3-array';
import { arePointsEqual, isSegment } from './points.mjs';

const findFirstPoint = ({ parts }) => parts.flatMap(({ points }) => points).find(Boolean);

const hasSameNodes = (a, b) => a.nodeIds.join() === b.nodeIds.join();

/** Renumbered extracts reuse ids, so the tags must agree too, and the positions must not disagree. */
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

/**
 * Fills the gaps of each element, in place, with what the other extracts have of it.
 * @param {import('./tileFeatures.mjs').Element[]} elements The partial elements of all extracts.
 */
export function completeElements(elements) {
  for (const namesakes of group(elements, ({ type, id }) => `${type}/${id}`).values()) {
    for (const element of namesakes) {
      for (const other of namesakes) {
        if (other === element || !isSameElement(element, other)) continue;
        element.parts = element.parts.map((part, index) => completePart(part, other.parts[index]));
      }
    }
  }
}
