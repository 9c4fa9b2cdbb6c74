import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseMapsLink } from '../../../functions/search/parseMapsLink.js';

// Where a link has a second position, at -30, -50, that is its view or the start of its directions.
const LINKS = [
  'https://www.google.com/maps/@-34.75,-56.125,15z',
  'https://www.google.com/maps/place/Parque+Rod%C3%B3/@-30,-50,17z/data=!3m1!4b1!8m2!3d-34.75!4d-56.125!16s%2Fm%2F0?entry=ttu',
  'https://www.google.com/maps/place/B/@-30,-50,17z/data=!1m6!8m2!3d-30!4d-50!3m5!8m2!3d-34.75!4d-56.125',
  "https://www.google.com/maps/place/34%C2%B045'00.0%22S+56%C2%B007'30.0%22W/@-30,-50,17z",
  'https://www.google.com/maps/search/-34.75,+-56.125?entry=tts',
  'https://www.google.com/maps/search/?api=1&query=-34.75%2C-56.125',
  'https://www.google.com/maps/dir/?api=1&origin=-30,-50&destination=-34.75,-56.125',
  'https://www.google.com/maps/dir/-30,-50/-34.75,-56.125/@-30,-50,9z/data=!4m2',
  'https://www.google.com/maps/dir/A/B/@-30,-50,9z/data=!1m5!2m2!1d-50!2d-30!1m5!2m2!1d-56.125!2d-34.75',
  'www.google.de/maps/@-34.75,-56.125,15z',
  'maps.google.com.uy/?q=loc:-34.75+-56.125',
  'https://maps.google.com/maps?q=-34.75,-56.125(Home)&ll=-30,-50',
  'https://maps.google.com/?q=-34.75, -56.125',
  'https://maps.apple.com/?ll=-34.75,-56.125&q=Dropped%20Pin',
  'https://maps.apple.com/place?address=Ejido%201234&coordinate=-34.75%2C-56.125&name=Home',
  'maps://?saddr=-30,-50&daddr=-34.75,-56.125',
  'https://www.openstreetmap.org/#map=16/-34.75/-56.125&layers=C',
  'https://www.openstreetmap.org/way/123#map=16/-34.75/-56.125',
  'https://www.openstreetmap.org/?mlat=-34.75&mlon=-56.125#map=5/-30/-50',
  'https://www.openstreetmap.org/directions?route=-30%2C-50%3B-34.75%2C-56.125#map=5/-30/-50',
  'https://osm.org/?lat=-34.75&lon=-56.125&zoom=15',
  'https://www.bing.com/maps?cp=-34.75~-56.125&lvl=16',
  'https://waze.com/ul?ll=-34.75%2C-56.125&navigate=yes',
  'https://www.waze.com/live-map/directions?to=ll.-34.75%2C-56.125&from=ll.-30%2C-50',
  'https://www.waze.com/live-map/directions?latlng=-34.75%2C-56.125',
  'https://www.openstreetmap.org/directions?from=&to=-34.75%2C-56.125#map=5/-30/-50',
  'https://yandex.ru/maps/?ll=-56.125%2C-34.75&z=15',
  'https://maps.apple.com/?sll=-34.75,-56.125',
  'https://consent.google.com/m?continue=https://www.google.com/maps/%40-34.75,-56.125,17z&gl=DE',
  'https://maps.app.goo.gl/?link=https://www.google.com/maps?q=-34.75,-56.125',
  'geo:-34.75,-56.125,12;u=35?z=15',
  'GEO:0,0?q=-34.75,-56.125(Home)',
  'Meet me here (https://maps.apple.com/?ll=-34.75,-56.125).',
  'https://www.google.com/maps/place/100%/@-34.75,-56.125,15z',
];

for (const link of LINKS) {
  test(`parseMapsLink reads the position of ${link}`, () => {
    assert.deepEqual(parseMapsLink(link).position, { lat: -34.75, lon: -56.125 });
  });
}

test('parseMapsLink decodes an OpenStreetMap short link', () => {
  const { lat, lon } = parseMapsLink('https://osm.org/go/0EEQjE--?m=').position;
  assert.deepEqual([lat.toFixed(3), lon.toFixed(3)], ['51.511', '0.055']);
});

test('parseMapsLink decodes the geohash of a Waze link', () => {
  const { lat, lon } = parseMapsLink('https://waze.com/ul/hu4pruydqqv').position;
  assert.deepEqual([lat.toFixed(3), lon.toFixed(3)], ['57.649', '10.407']);
});

test('parseMapsLink gives the origin of a search as biasPosition, not as the position', () => {
  assert.deepEqual(parseMapsLink('https://maps.google.com/maps?q=Ejido+1234&sll=-30,-50'), {
    position: null,
    text: 'Ejido 1234',
    biasPosition: { lat: -30, lon: -50 },
  });
});

const LINKS_WITHOUT_POSITION = [
  ['https://maps.apple.com/place?name=Parque+Rod%C3%B3', 'Parque Rodó'],
  ['https://www.google.com/maps/place/Parque+Rod%C3%B3', 'Parque Rodó'],
  ['https://maps.apple.com/?address=Ejido%201234', 'Ejido 1234'],
  ['geo:0,0?q=Ejido+1234', 'Ejido 1234'],
  ['Parque Rodó https://maps.app.goo.gl/abc123', 'Parque Rodó'],
  ['https://maps.app.goo.gl/abc123', ''],
  ['https://www.google.com/maps/@91,0,15z', ''],
];

for (const [link, expectedText] of LINKS_WITHOUT_POSITION) {
  test(`parseMapsLink gives only the text "${expectedText}" for ${link}`, () => {
    assert.deepEqual(parseMapsLink(link), {
      position: null,
      text: expectedText,
      biasPosition: null,
    });
  });
}

for (const text of ['pocitos', 'Av.Brasil/Libertad', '-34.75/-56.125']) {
  test(`parseMapsLink returns null for "${text}"`, () => {
    assert.equal(parseMapsLink(text), null);
  });
}
