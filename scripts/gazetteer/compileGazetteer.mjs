import { encodeGazetteer } from './encodeGazetteer.mjs';
import { findSurroundingCities } from './localities.mjs';
import { listRegionPlaces } from './regionPlaces.mjs';

/** Countries where an address is written "12 Main Street", not "Main Street 12". */
const HOUSE_NUMBER_FIRST_COUNTRIES = new Set('AU CA FR GB IE IN NZ PH SG US ZA'.split(' '));

/**
 * Returns the contents of a region's `<id>.gazetteer.bin`.
 * @param {{ osmData: object, region: { name: string, lat: number, lon: number } }} options
 * @returns {Buffer}
 */
export function compileRegionGazetteer({ osmData, region }) {
  const [{ countryCode }] = findSurroundingCities(region);
  return encodeGazetteer(listRegionPlaces({ osmData, region }), {
    isHouseNumberFirst: HOUSE_NUMBER_FIRST_COUNTRIES.has(countryCode),
  });
}
