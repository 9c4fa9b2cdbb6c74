import { greatest, least } from 'd3-array';
import { Area, AreaIndex } from './AreaIndex.mjs';
import { getGreenKind, hasMinGreenArea, isWaterfrontArea } from './greenTags.mjs';
import { getShareAtMost, sampleLine } from './planarGeometry.mjs';

const GREEN_DISTANCE_M = 30;
const MIN_LARGE_PARK_AREA_M2 = 150_000;
/** Spans a road or a strip of rocks between the way and the water. */
const WATERFRONT_DISTANCE_M = 60;
/** A promenade stays one where a lawn or a harbour comes between it and the water. */
const PROMENADE_DISTANCE_M = 300;
const BEACH_SAMPLE_COUNT = 16;
const PROMENADE_NAME_PATTERN =
  /\b(?:rambla|promenade|esplanade|towpath|boardwalk|seawall|embarcadero|malec[oó]n|costanera|lungomare|mar[ií]tim|leinpfad)/i;

/**
 * @typedef {object} GreeneryFacts
 * @property {boolean[]} greenSamples Whether each sample is in or beside greenery or water.
 * @property {number} waterfrontShare
 * @property {boolean} isInLargePark
 * @property {string | null} enclosingParkName The smallest named park that most samples are in.
 * @property {string | null} outdoorPlaceName The park or water that most samples are in or beside.
 */

const NO_GREENERY = {
  greenSamples: [],
  waterfrontShare: 0,
  isInLargePark: false,
  enclosingParkName: null,
  outdoorPlaceName: null,
};

/** Each sample's distance from the nearest of the measured areas. */
function getMinDistancesM(samples, measurements) {
  const minDistancesM = samples.xs.map(() => Infinity);
  for (const { distancesM } of measurements) {
    for (let i = 0; i < distancesM.length; i++) {
      minDistancesM[i] = Math.min(minDistancesM[i], distancesM[i]);
    }
  }
  return minDistancesM;
}

const getShareWithin = (samples, measurements, maxDistanceM) =>
  measurements.length === 0
    ? 0
    : getShareAtMost(getMinDistancesM(samples, measurements), maxDistanceM);

/** Returns the name of the areas that at least half of the samples are in or beside, or null. */
function findDominantName(samples, measurements) {
  const names = measurements.map(({ properties }) => properties.name).filter(Boolean);
  const getShare = (name) => {
    const sameNameAreas = measurements.filter(({ properties }) => properties.name === name);
    return getShareWithin(samples, sameNameAreas, GREEN_DISTANCE_M);
  };
  const name = greatest(names, getShare);
  return name && getShare(name) >= 0.5 ? name : null;
}

/** The parks, woods and watersides of a tile. */
export class Greenery {
  #excludedIndex;
  #greenIndex;
  #isCoastUnmapped;

  constructor(areaFeatures, projection) {
    const excludedAreas = [];
    const greenAreas = [];
    for (const feature of areaFeatures) {
      const { tags, areaM2 } = feature;
      const kind = getGreenKind(tags);
      if (kind === 'excluded') excludedAreas.push(new Area(feature, projection));
      else if (kind && hasMinGreenArea(feature)) {
        const name = tags.natural === 'coastline' ? undefined : tags.name;
        const isWaterfront = isWaterfrontArea({ ...feature, kind });
        greenAreas.push(
          new Area(feature, projection, {
            kind,
            name,
            areaM2,
            isWaterfront,
            isBeach: tags.natural === 'beach',
          }),
        );
      }
    }

    this.#excludedIndex = new AreaIndex(excludedAreas);
    // A wood inside a cemetery does not make the street outside its wall green.
    const isExcluded = ({ outlines }) =>
      outlines.every((points) => points.every((point) => this.#excludedIndex.containsPoint(point)));
    this.#greenIndex = new AreaIndex(greenAreas.filter((area) => !isExcluded(area)));
    this.#isCoastUnmapped = greenAreas.some(
      (area) => area.properties.isBeach && !this.#isBesideWater(area),
    );
  }

  #isBesideWater({ outlines }) {
    return this.#greenIndex
      .measureAreas(sampleLine(outlines[0], BEACH_SAMPLE_COUNT), PROMENADE_DISTANCE_M)
      .some(({ properties }) => properties.kind !== 'park');
  }

  #findGreenSamples(samples, measurements) {
    const exclusionDistancesM = getMinDistancesM(
      samples,
      this.#excludedIndex.measureAreas(samples, 0),
    );
    return getMinDistancesM(samples, measurements).map(
      (distanceM, index) => distanceM <= GREEN_DISTANCE_M && exclusionDistancesM[index] > 0,
    );
  }

  /**
   * Describes the surroundings of an edge from evenly spaced `samples` along it.
   * @param {import('./wayProfile.mjs').WayProfile} profile
   * @returns {GreeneryFacts}
   */
  describeSamples(samples, { name, isTunnel, isTowpath }) {
    const isPromenade = PROMENADE_NAME_PATTERN.test(name ?? '');
    const waterDistanceM = isPromenade ? PROMENADE_DISTANCE_M : WATERFRONT_DISTANCE_M;
    const measurements = isTunnel ? [] : this.#greenIndex.measureAreas(samples, waterDistanceM);
    // A beach with no water shows that the extract lacks its coast, so there the name must suffice.
    const isKnownWaterfront = !isTunnel && (isTowpath || (isPromenade && this.#isCoastUnmapped));
    if (measurements.length === 0 && !isKnownWaterfront) return NO_GREENERY;

    const waters = measurements.filter(({ properties }) => properties.isWaterfront);
    const enclosingParks = measurements
      .filter(
        (area) => area.properties.kind === 'park' && getShareWithin(samples, [area], 0) >= 0.5,
      )
      .map(({ properties }) => properties);
    const namedParks = enclosingParks.filter((park) => park.name);
    const enclosingParkName = least(namedParks, ({ areaM2 }) => areaM2)?.name ?? null;
    return {
      greenSamples: this.#findGreenSamples(samples, measurements),
      waterfrontShare: isKnownWaterfront ? 1 : getShareWithin(samples, waters, waterDistanceM),
      isInLargePark: enclosingParks.some(({ areaM2 }) => areaM2 >= MIN_LARGE_PARK_AREA_M2),
      enclosingParkName,
      outdoorPlaceName: enclosingParkName ?? findDominantName(samples, measurements),
    };
  }
}
