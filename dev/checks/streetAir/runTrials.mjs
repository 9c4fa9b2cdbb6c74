import { cross, mean } from 'd3-array';
import { createBaselineRouter } from '../../benchmarks/routing/baselineRouter.mjs';
import { LineIndex, sampleLine } from '../../benchmarks/routing/planarGeometry.mjs';
import { sampleStarts } from '../../benchmarks/routing/referenceMap.mjs';
import { SAMPLE_SPACING_M } from '../../benchmarks/routing/routeMetrics.mjs';
import { requestRoutes } from '../../benchmarks/routing/runTrials.mjs';

const START_COUNT = 150;
const TARGETS_M = [3000, 8000];
/** Reaches from a street's centre line to its sidewalks, but not to the next street. */
const MAX_STREET_DISTANCE_M = 18;
const MIN_MEASURED_SHARE = 0.5;

/** Returns undefined where too few of `samples` have a value. */
function averageSamples(samples) {
  const values = samples.filter((no2) => no2 !== undefined);
  return values.length >= MIN_MEASURED_SHARE * samples.length ? mean(values) : undefined;
}

/**
 * Plans loops from seeded residential starts, and looks up the measured NO2 along them.
 * @param {object} options
 * @param {Map<number, number>} options.no2ByWayId
 * @param {Function} options.rankRoutes Takes `{ routes, position, targetDistanceM }` and resolves
 *   to the cards.
 * @returns {Promise<import('./figures.mjs').Trial[]>}
 */
export async function runTrials({ referenceMap, no2ByWayId, getRoutes, rankRoutes, seed }) {
  const { projection, highways, connectedWays } = referenceMap;
  const measuredWays = highways.filter(({ id }) => no2ByWayId.has(id));
  if (measuredWays.length === 0) throw new Error('No osm_id of the CSV file is in the extract.');
  const measuredWayIndex = new LineIndex(measuredWays);
  const sampleNo2 = (points) =>
    sampleLine(points, SAMPLE_SPACING_M).map((sample) =>
      no2ByWayId.get(measuredWayIndex.findNearestLine(sample, MAX_STREET_DISTANCE_M)?.id),
    );

  function measureCard(card) {
    const samples = sampleNo2(projection.toPoints(card.polyline));
    const segments = card.segments.map(({ estAqi, startM, endM }) => ({
      estAqi,
      no2: averageSamples(samples.slice(startM / SAMPLE_SPACING_M, endM / SAMPLE_SPACING_M)),
    }));
    return { ...card, no2: averageSamples(samples), segments };
  }

  const { findLoops } = createBaselineRouter(referenceMap);
  const residentialWays = connectedWays.filter(({ tags }) => tags.highway === 'residential');
  const starts = sampleStarts(residentialWays, { count: START_COUNT, seed });
  const trials = [];
  for (const [start, targetDistanceM] of cross(starts, TARGETS_M)) {
    const routes = await requestRoutes({ getRoutes, referenceMap }, start, { targetDistanceM });
    const position = projection.toPosition(start);
    const cards = await rankRoutes({ routes, position, targetDistanceM });
    trials.push({
      cards: cards.map(measureCard),
      baselineNo2: mean(findLoops(start, targetDistanceM).map(sampleNo2), averageSamples),
    });
  }
  return trials;
}
