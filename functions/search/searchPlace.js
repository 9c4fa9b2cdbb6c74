import { z } from 'zod';

import { COORDINATE_SCALE } from '../regions/gazetteer/Gazetteer.js';
import { getDistanceM } from '../regions/gazetteer/placeGeometry.js';
import { latSchema, lonSchema, parseRequest } from '../validation.js';
import { describePosition } from './describePosition.js';
import { createGazetteerStore } from './gazetteerStore.js';
import { parseCoordinates } from './parseCoordinates.js';
import { hasLink, parseMapsLink } from './parseMapsLink.js';
import { removeDuplicates } from './removeDuplicates.js';
import { searchText } from './searchText.js';

const MAX_TEXT_LENGTH = 200;
const MAX_LINK_LENGTH = 2000;
const MAX_RESULT_COUNT = 8;

const isWithinLengthLimit = (q) =>
  q.length <= MAX_TEXT_LENGTH || (q.length <= MAX_LINK_LENGTH && hasLink(q));

const queryError = `must be a string of 0 to ${MAX_TEXT_LENGTH} characters, or up to ${MAX_LINK_LENGTH} with a link`;
const requestSchema = z.object({
  q: z.string({ error: queryError }).refine(isWithinLengthLimit, { error: queryError }),
  biasPosition: z
    .object({ lat: latSchema, lon: lonSchema }, { error: 'must be an object with lat and lon' })
    .nullish(),
});

const roundCoordinate = (degrees) => Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;

/** Returns the handler of the `searchPlace` callable. */
export function createSearchPlace({ regionStore }) {
  const store = createGazetteerStore(regionStore);

  async function listRegions(biasPosition) {
    const gazetteer = await store.loadRegions();
    const regions = Array.from({ length: gazetteer.placeCount }, (_, placeIndex) => {
      const { name, description, lat, lon } = gazetteer.getPlace(placeIndex);
      return { name, description, lat, lon, hasRouteCoverage: true };
    });
    if (!biasPosition) return regions;
    return regions.sort(
      (left, right) => getDistanceM(biasPosition, left) - getDistanceM(biasPosition, right),
    );
  }

  async function createCoordinatePlace(position) {
    const [lat, lon] = [position.lat, position.lon].map(roundCoordinate);
    return {
      name: `${lat}, ${lon}`,
      description: await describePosition(store, position),
      lat,
      lon,
    };
  }

  async function resolveQuery(query, biasPosition) {
    const link = parseMapsLink(query);
    const text = (link?.text ?? query).slice(0, MAX_TEXT_LENGTH);
    const position = link?.position ?? parseCoordinates(text);
    if (position) return [await createCoordinatePlace(position)];

    const results = await searchText(store, text, link?.biasPosition ?? biasPosition);
    return removeDuplicates(results, MAX_RESULT_COUNT).map(({ label, description, lat, lon }) => ({
      name: label,
      description,
      lat,
      lon,
    }));
  }

  const addRouteCoverage = async (place) => ({
    ...place,
    hasRouteCoverage: await regionStore.hasRouteCoverage(place),
  });

  return async function searchPlace(data) {
    const { q, biasPosition } = parseRequest(requestSchema, data);
    if (q.trim() === '') return { places: await listRegions(biasPosition) };
    const places = await resolveQuery(q.trim(), biasPosition);
    return { places: await Promise.all(places.map(addRouteCoverage)) };
  };
}
