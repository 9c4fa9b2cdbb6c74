import { z } from 'zod';

import { getRegionFileName } from '../regions/regionFiles.js';
import { parseRequest } from '../validation.js';
import { findPlaces } from './findPlaces.js';
import {
  COORDINATE_SCALE,
  Gazetteer,
  GAZETTEER_FORMAT,
  WORLD_GAZETTEER_FILE_NAME,
} from './Gazetteer.js';
import { parseCoordinates } from './parseCoordinates.js';
import { generateTermLists } from './queryTerms.js';

const MAX_QUERY_LENGTH = 200;
const MAX_RESULT_COUNT = 8;

const queryError = `must be a string of 0 to ${MAX_QUERY_LENGTH} characters`;
const requestSchema = z.object({
  q: z.string({ error: queryError }).max(MAX_QUERY_LENGTH, { error: queryError }),
});

function createCoordinatePlace(position) {
  const [lat, lon] = [position.lat, position.lon].map(
    (degrees) => Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE,
  );
  return { name: `${lat}, ${lon}`, description: '', lat, lon };
}

/** Returns the handler of the `searchPlace` callable. */
export function createSearchPlace({ regionStore }) {
  const loadGazetteer = (fileName) =>
    regionStore.loadFile(fileName, GAZETTEER_FORMAT, (contents) => new Gazetteer(contents));

  async function loadRegionGazetteers() {
    const regions = await regionStore.listRegions();
    return Promise.all(
      regions.map(({ id }) => loadGazetteer(getRegionFileName(id, GAZETTEER_FORMAT))),
    );
  }

  async function resolveQuery(query) {
    // The first place of a region's gazetteer is the region itself.
    if (query === '') return (await loadRegionGazetteers()).map((region) => region.getPlace(0));

    const position = parseCoordinates(query);
    if (position) return [createCoordinatePlace(position)];

    const gazetteers = [
      await loadGazetteer(WORLD_GAZETTEER_FILE_NAME),
      ...(await loadRegionGazetteers()),
    ];
    for (const terms of generateTermLists(query)) {
      const places = findPlaces(gazetteers, terms, MAX_RESULT_COUNT);
      if (places.length > 0) return places;
    }
    return [];
  }

  const addRouteCoverage = async (place) => ({
    ...place,
    hasRouteCoverage: await regionStore.hasRouteCoverage(place),
  });

  return async function searchPlace(data) {
    const { q } = parseRequest(requestSchema, data);
    const places = await resolveQuery(q.trim());
    return { places: await Promise.all(places.map(addRouteCoverage)) };
  };
}
