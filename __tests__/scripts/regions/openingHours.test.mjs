import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listSchedules } from '../../../scripts/regions/accessTags.mjs';
import { createRestrictionGetter } from '../../../scripts/regions/openingHours.mjs';
import { AREA_AROUND_LINK, findRoutesAcross, formatTags, LINK } from './linkScenario.mjs';
import { createNode, createWay } from './testExtract.mjs';

const MONTEVIDEO = { lat: -34.9, lon: -56.15 };
const [JANUARY, JULY] = [0, 6];
const FOOTWAY = createWay(LINK, { highway: 'footway' });
const PARK = createWay(AREA_AROUND_LINK, {
  leisure: 'park',
  name: 'Rose Garden',
  opening_hours: '09:00-17:00',
});

const listRestrictions = (tags) => createRestrictionGetter(MONTEVIDEO)(listSchedules(tags));

/** Lists the open intervals that start on Monday, in hours from its start. */
function getMondayHours(tags, month = JANUARY) {
  const intervals = listRestrictions(tags)[0].openIntervalsByMonth[month];
  return intervals
    .filter(([start]) => start < 24 * 60)
    .map((interval) => interval.map((minute) => Math.round(minute / 60)));
}

async function listRouteRestrictions(elements) {
  const [route] = await findRoutesAcross(elements);
  return route.accessRestrictions.map(({ name, openingHours }) => [name, openingHours]);
}

for (const [tags, expectedHours] of [
  [{ opening_hours: '09:00-17:00' }, [[9, 17]]],
  [{ opening_hours: 'Mo-Su 09:00-17:00; PH off' }, [[9, 17]]],
  [{ opening_hours: 'Tu-Su 09:00-17:00' }, []],
  [{ opening_hours: 'Mo 06:00-01:00' }, [[6, 25]]],
  [{ 'foot:conditional': 'no @ (20:00-08:00)' }, [[8, 20]]],
  [{ 'foot:conditional': 'no@20:00-08:00' }, [[8, 20]]],
  [{ 'access:conditional': 'private @ (20:00-08:00)' }, [[8, 20]]],
  [{ 'foot:conditional': 'yes @ (08:00-20:00)' }, [[8, 20]]],
  [{ access: 'no', 'foot:conditional': 'yes @ (Mo-Fr 08:00-20:00; Sa 10:00-14:00)' }, [[8, 20]]],
  [{ 'foot:conditional': 'no @ (00:00-08:00); no @ (20:00-24:00)' }, [[8, 20]]],
  [{ 'locked:conditional': 'yes @ (20:00-08:00)' }, [[8, 20]]],
  [{ locked: 'yes', 'locked:conditional': 'no @ (08:00-20:00)' }, [[8, 20]]],
  [{ opening_hours: 'sunrise-sunset' }, [[6, 20]]],
  [{ opening_hours: '08:00-(sunset-01:00)' }, [[8, 19]]],
]) {
  test(`${formatTags(tags)} is open on a Monday in January at ${JSON.stringify(expectedHours)}`, () => {
    assert.deepEqual(getMondayHours(tags), expectedHours);
  });
}

test("sunrise and sunset follow the season in the place's own time zone", () => {
  assert.deepEqual(getMondayHours({ opening_hours: 'sunrise-sunset' }, JULY), [[8, 18]]);
});

test('seasonal hours differ by month', () => {
  const tags = { opening_hours: 'Oct-Mar 08:00-21:00; Apr-Sep 09:00-18:00' };
  assert.deepEqual(
    [getMondayHours(tags, JANUARY), getMondayHours(tags, JULY)],
    [[[8, 21]], [[9, 18]]],
  );
});

test('a public holiday closes no weekday for a whole month', () => {
  const [{ openIntervalsByMonth }] = listRestrictions({ opening_hours: '09:00-17:00; PH off' });
  assert.deepEqual(
    openIntervalsByMonth.map(({ length }) => length),
    Array(12).fill(7),
  );
});

for (const openingHours of ['ask the keeper', '08:00-17:00 "by appointment"']) {
  test(`the hours ${openingHours} are listed with no intervals`, () => {
    assert.deepEqual(listRestrictions({ opening_hours: openingHours }), [
      { name: null, openingHours, openIntervalsByMonth: null },
    ]);
  });
}

for (const tags of [
  { opening_hours: '24/7' },
  { opening_hours: 'Mo-Su 00:00-24:00' },
  { 'access:conditional': 'no @ (weight>7.5)' },
  { 'access:conditional': 'delivery @ (06:00-11:00)' },
  { 'access:conditional': 'no @ (07:00-09:00)', foot: 'yes' },
  { 'foot:conditional': 'no @ (2019 Mar 01-2019 Jun 30)' },
]) {
  test(`${formatTags(tags)} is no restriction`, () => {
    assert.deepEqual(listRestrictions(tags), []);
  });
}

test('a route through a park lists its name and hours', async () => {
  assert.deepEqual(await listRouteRestrictions([PARK, FOOTWAY]), [['Rose Garden', '09:00-17:00']]);
});

test("a through road does not take a park's hours", async () => {
  assert.deepEqual(
    await listRouteRestrictions([PARK, createWay(LINK, { highway: 'tertiary' })]),
    [],
  );
});

test('a route through a gate lists its hours', async () => {
  const gate = createNode('150,0', { barrier: 'gate', 'foot:conditional': 'no @ (20:00-08:00)' });
  assert.deepEqual(await listRouteRestrictions([FOOTWAY, gate]), [[null, 'no @ (20:00-08:00)']]);
});

test('a private way that opens to walkers by day is used and listed', async () => {
  const way = createWay(LINK, {
    highway: 'footway',
    access: 'private',
    'foot:conditional': 'yes @ (08:00-20:00)',
  });
  assert.deepEqual(await listRouteRestrictions([way]), [[null, 'yes @ (08:00-20:00)']]);
});

test('a route through a protected area lists its hours', async () => {
  const tags = { boundary: 'protected_area', name: 'Dunes', opening_hours: '08:00-18:00' };
  assert.deepEqual(await listRouteRestrictions([createWay(AREA_AROUND_LINK, tags), FOOTWAY]), [
    ['Dunes', '08:00-18:00'],
  ]);
});
