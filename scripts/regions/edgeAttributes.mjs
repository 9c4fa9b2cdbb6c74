import CheapRuler from 'cheap-ruler';
import { mean, pairs, sum } from 'd3-array';
import { getTurnCost } from '../../functions/routing/costModel.js';
import { HEADING_COUNT } from '../../functions/routing/StreetGraph.js';
import { MAJOR_ROAD_DISTANCE_M } from './majorRoads.mjs';
import { getLonLat, sampleLine } from './planarGeometry.mjs';

const SAMPLE_SPACING_M = 10;

// Extra cost per metre, as a multiple of the cost of the same way in a park far from traffic.
const NON_GREEN_COST = 0.55;
const MAJOR_ROAD_COST = 2.7;
const ROAD_PROXIMITY_COST = 0.8;

function getHeading(from, to) {
  const turns = Math.atan2(to.x - from.x, to.y - from.y) / (2 * Math.PI);
  return (Math.round(turns * HEADING_COUNT) + HEADING_COUNT) % HEADING_COUNT;
}

/** The cost of the corners inside an edge, which the search does not see as junctions. */
function getCornerCost(samples) {
  const headings = pairs(
    samples.filter((sample, index) => index % 2 === 0),
    getHeading,
  );
  return sum(pairs(headings, getTurnCost));
}

/**
 * Computes what the graph stores about an edge besides its geometry and connections.
 * @param {import('./walkableEdges.mjs').Edge} edge
 * @param {{ greenery, majorRoadIndex, roadProximity }} surroundings
 */
export function getEdgeAttributes({ vertices, profile }, surroundings) {
  const { greenery, majorRoadIndex, roadProximity } = surroundings;
  const samples = sampleLine(vertices, SAMPLE_SPACING_M);
  const { greenShare, enclosingParkName, outdoorPlaceName } = greenery.describeSamples(samples);
  const majorRoadShare = mean(
    majorRoadIndex.findSegmentsNearEach(samples, MAJOR_ROAD_DISTANCE_M),
    (segments) => Number(segments.length > 0),
  );
  const proximity = mean(samples.map(getLonLat), ([lon, lat]) => roadProximity.getMean(lat, lon));
  const costFactor =
    profile.costFactor *
    (1 + NON_GREEN_COST * (1 - greenShare)) *
    (1 + MAJOR_ROAD_COST * majorRoadShare + ROAD_PROXIMITY_COST * proximity);

  // The region's projection distorts lengths away from its origin, so measure at this latitude.
  const line = vertices.map(getLonLat);
  const lengthM = new CheapRuler(line[0][1], 'meters').lineDistance(line);
  return {
    lengthM,
    // A winding park path is no burden to follow.
    cost: lengthM * costFactor + getCornerCost(samples) * (1 - greenShare / 2),
    greenShare,
    majorRoadShare,
    name: profile.name ?? enclosingParkName,
    outdoorPlaceName,
    forwardHeading: getHeading(vertices[0], samples[1] ?? vertices.at(-1)),
    backwardHeading: getHeading(vertices.at(-1), samples.at(-2) ?? vertices[0]),
  };
}
