import { EdgeFlag } from '../../functions/regions/edgeFacts.js';
import { listSchedules } from './accessTags.mjs';
import { Area, AreaIndex } from './AreaIndex.mjs';
import { getGroundsKind, isRestrictedArea } from './groundsTags.mjs';
import { sampleLine } from './planarGeometry.mjs';
import { createEdge } from './walkableEdges.mjs';

const SAMPLE_SPACING_M = 10;
/** Outlines are often drawn on or just across the way that runs along the outside of a fence. */
const MIN_DEPTH_M = 4;

const isStreet = ({ wayType, highwayClass }) => wayType === 'street' && highwayClass !== 'service';

/** Returns the profile of an edge inside `grounds`, or null if they close it. */
function restrictProfile(profile, grounds) {
  const isIn = (kind) => !profile.isPublic && grounds.some((area) => area.kind === kind);
  if (isIn('closed') || (isIn('closedExceptStreets') && !isStreet(profile))) return null;
  // A park's hours also hold for its public paths, but not for a road that passes through it.
  const isExempt = profile.isThroughRoad || profile.isSidewalk;
  const groundsSchedules = isExempt ? [] : grounds.flatMap(({ schedules }) => schedules);
  return profile.with({
    flags: profile.flags | (isIn('golfCourse') ? EdgeFlag.GOLF_COURSE : 0),
    schedules: [...profile.schedules, ...groundsSchedules],
  });
}

/**
 * Removes the edges in closed or paid grounds, and marks those in golf courses and in grounds with
 * opening hours.
 * @param {import('./walkableEdges.mjs').Edge[]} edges
 */
export function applyGrounds(edges, areaFeatures, projection) {
  const index = new AreaIndex(
    areaFeatures
      .filter(({ tags }) => isRestrictedArea(tags))
      .map(({ tags, rings }) => {
        const properties = { kind: getGroundsKind(tags), schedules: listSchedules(tags) };
        return new Area({ rings, lines: [] }, projection, properties);
      }),
  );
  return edges
    .map((edge) => {
      if (!index.hasAreaNear(edge.vertices)) return edge;
      const samples = sampleLine(edge.vertices, Math.ceil(edge.lengthM / SAMPLE_SPACING_M) || 1);
      const grounds = index
        .measureAreas(samples, MIN_DEPTH_M)
        .filter(({ distancesM }) => distancesM.some((distanceM) => distanceM <= -MIN_DEPTH_M))
        .map(({ properties }) => properties);
      if (grounds.length === 0) return edge;
      const profile = restrictProfile(edge.profile, grounds);
      return profile && createEdge(edge.vertices, profile);
    })
    .filter(Boolean);
}
