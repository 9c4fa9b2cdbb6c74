import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { createGpx, createGpxFileName } from '../../domain/gpx';
import { createRoute } from '../support/builders';

const attribution = '© OpenStreetMap contributors';
const polyline = [
  [-34.91, -56.15],
  [0.0000001, 12.3456789],
];

const parseGpx = (xml) =>
  new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(xml).gpx;

test('createGpx writes a GPX 1.1 track with decimal coordinates and the attribution', () => {
  expect(parseGpx(createGpx({ title: 'Loop', polyline, attribution }))).toMatchObject({
    version: '1.1',
    xmlns: 'http://www.topografix.com/GPX/1/1',
    metadata: { desc: attribution },
    trk: {
      trkseg: {
        trkpt: [
          { lat: '-34.910000', lon: '-56.150000' },
          { lat: '0.000000', lon: '12.345679' },
        ],
      },
    },
  });
});

test('createGpx gives each point the height between the two nearest interval centres', () => {
  const route = createRoute({ routeType: 'outAndBack', distanceM: 200 });
  const gpx = parseGpx(createGpx({ ...route, title: 'Hill', elevationsM: [10, 20, 25, 12] }));
  expect(gpx.trk.trkseg.trkpt.map(({ ele }) => ele)).toEqual([10, 22.5, 12]);
});

test('createGpx writes no heights without an elevation model', () => {
  expect(createGpx({ title: 'Loop', polyline, elevationsM: null })).not.toContain('<ele');
});

test.each(['🏃‍♀️ Rodó', 'A < B & C', '{{name}}', '</name><name>', '&amp; "it\'s" ]]>'])(
  'createGpx keeps the title %s as plain text',
  (title) => {
    const xml = createGpx({ title, polyline, attribution });
    expect(XMLValidator.validate(xml)).toBe(true);
    expect(parseGpx(xml)).toMatchObject({ metadata: { name: title }, trk: { name: title } });
  },
);

test.each([
  ['Parque Rodó loop', 'breezeway-parque-rodo-loop.gpx'],
  ['../<A> & {{b}} 🌳', 'breezeway-a-b.gpx'],
  ['公園', 'breezeway.gpx'],
  ['a'.repeat(70), `breezeway-${'a'.repeat(50)}.gpx`],
])('createGpxFileName maps %s to %s', (title, expected) => {
  expect(createGpxFileName(title)).toBe(expected);
});
