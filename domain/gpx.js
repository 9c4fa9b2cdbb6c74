import XmlBuilder from 'fast-xml-builder';
import kebabCase from 'lodash/kebabCase';

import { getElevationM } from './elevation';
import { measurePolyline } from '../utils/polyline';

const MAX_FILE_NAME_LENGTH = 60;

/** Returns a file name that is valid on every platform: ASCII letters, digits and hyphens. */
export function createGpxFileName(title) {
  const words = kebabCase(`breezeway ${title}`).match(/[a-z0-9]+/g);
  return `${words.join('-').slice(0, MAX_FILE_NAME_LENGTH)}.gpx`;
}

/** Serializes a route as a GPX 1.1 track. `attribution` is the map data's credit. */
export function createGpx({ title, polyline, elevationsM, attribution }) {
  const builder = new XmlBuilder({
    ignoreAttributes: false,
    suppressEmptyNode: true,
    format: true,
  });
  const { offsetsM } = measurePolyline(polyline);
  const trackPoints = polyline.map(([lat, lon], index) => ({
    '@_lat': lat.toFixed(6),
    '@_lon': lon.toFixed(6),
    ...(elevationsM && { ele: getElevationM(elevationsM, offsetsM[index]).toFixed(1) }),
  }));
  return builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Breezeway',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: { name: title, desc: attribution },
      trk: { name: title, trkseg: { trkpt: trackPoints } },
    },
  });
}
