import * as fc from 'fast-check';
import range from 'lodash/range';

import { assertProperty } from './fixtures';
import { decideActivation, getActivePlaces, getCarriedOverPlace } from '../../domain/activePlaces';
import { DEFAULT_REQUEST, setDestination } from '../../domain/routeRequest';
import { toIsoString } from '../../utils/time';
import { createPosition } from '../support/builders';

const TODAY = '2027-01-07';
const YESTERDAY = '2027-01-06';

/** Places are created in `index` order, 1 km apart. */
function createPlace(index, { northM = index * 1000, ...overrides } = {}) {
  return {
    id: `place-${index}`,
    name: `Place ${index}`,
    ...createPosition({ northM }),
    createdAt: toIsoString(index),
    activeDates: [],
    staysActive: false,
    lastRequest: DEFAULT_REQUEST,
    ...overrides,
  };
}

const createPlaces = (count, overrides) =>
  range(count).map((index) => createPlace(index, overrides));

describe('getActivePlaces', () => {
  function listActiveIds(places, tier, starterPlaceId = null) {
    return getActivePlaces({ places, starterPlaceId, tier, date: TODAY }).map(({ id }) => id);
  }

  test('starts each day with the Starter place unused', () => {
    const places = [createPlace(0, { activeDates: [YESTERDAY] })];
    expect(listActiveIds(places, 'starter', 'place-0')).toEqual([]);
  });

  test('carries only toggled places into a new day on Plus', () => {
    const places = [
      createPlace(0, { activeDates: [YESTERDAY] }),
      createPlace(1, { staysActive: true }),
    ];
    expect(listActiveIds(places, 'plus')).toEqual(['place-1']);
  });

  test('keeps the earliest-created active place after a lapse', () => {
    const places = [
      createPlace(2, { staysActive: true }),
      createPlace(1, { activeDates: [TODAY] }),
      createPlace(0),
    ];
    expect(listActiveIds(places, 'starter')).toEqual(['place-1']);
  });

  test('prefers the place chosen on Starter to those left by a lapse', () => {
    const places = [
      createPlace(0, { staysActive: true }),
      createPlace(1, { activeDates: [TODAY] }),
    ];
    expect(listActiveIds(places, 'starter', 'place-1')).toEqual(['place-1']);
  });

  test('returns at most 10 places on Plus', () => {
    expect(listActiveIds(createPlaces(11, { staysActive: true }), 'plus')).toHaveLength(10);
  });

  test('keeps the place of the last plan among 11 enabled places on Plus', () => {
    const places = createPlaces(11, { staysActive: true });
    const options = { places, lastPlanPlaceId: 'place-10', tier: 'plus', date: TODAY };
    expect(getActivePlaces(options)).toEqual([...places.slice(0, 9), places[10]]);
  });

  test('never returns two places on Starter, whatever is stored', () => {
    const flagsArbitrary = fc.record({
      staysActive: fc.boolean(),
      activeDates: fc.subarray([YESTERDAY, TODAY]),
    });
    const idArbitrary = fc.constantFrom(null, 'place-0', 'place-3', 'deleted');
    assertProperty(
      fc.array(flagsArbitrary, { maxLength: 12 }),
      idArbitrary,
      (flagSets, starterPlaceId) => {
        const places = flagSets.map((flags, index) => createPlace(index, flags));
        expect(listActiveIds(places, 'starter', starterPlaceId).length).toBeLessThanOrEqual(1);
      },
    );
  });
});

describe('decideActivation', () => {
  function getDecision({ activePlaces = createPlaces(1), ...overrides }) {
    return decideActivation({
      tier: 'starter',
      isReplacement: false,
      places: activePlaces,
      activePlaces,
      ...overrides,
    });
  }

  test.each([
    ['starter', 0, true],
    ['starter', 1, false],
    ['plus', 9, true],
    ['plus', 10, false],
  ])('on %s with %i active places has isAllowed %s', (tier, activeCount, isAllowed) => {
    const start = createPlace(20);
    const decision = getDecision({ tier, start, activePlaces: createPlaces(activeCount) });
    expect(decision).toEqual({ isAllowed, resolution: 'new', place: start, replacedPlaceId: null });
  });

  test.each([
    ['starter', 29, 'existing', true],
    ['starter', 31, 'moved', true],
    ['starter', 249, 'moved', true],
    ['starter', 251, 'new', false],
    ['plus', 29, 'existing', true],
    ['plus', 31, 'new', true],
  ])('on %s, a start %i m from the active place is %s', (tier, northM, resolution, isAllowed) => {
    const start = createPlace(1, { northM });
    expect(getDecision({ tier, start })).toMatchObject({ resolution, isAllowed });
  });

  test('a moved place keeps its id, and takes the name and position of the start', () => {
    const start = createPlace(1, { northM: 220 });
    expect(getDecision({ start }).place).toMatchObject({
      id: 'place-0',
      name: 'Place 1',
      lat: start.lat,
    });
  });

  test('a start near a saved place replaces it on Starter instead of moving it', () => {
    const activePlaces = createPlaces(1, { saved: true });
    expect(getDecision({ activePlaces, start: createPlace(1, { northM: 220 }) })).toMatchObject({
      isAllowed: true,
      resolution: 'new',
      replacedPlaceId: 'place-0',
    });
  });

  test('lets Starter replace the active place', () => {
    expect(getDecision({ start: createPlace(1), isReplacement: true })).toMatchObject({
      isAllowed: true,
      replacedPlaceId: 'place-0',
    });
  });

  test('a replacement within 30 m of a stored place is that place', () => {
    const places = createPlaces(2);
    const start = createPlace(2, { northM: 1020 });
    const options = { places, activePlaces: [places[0]], start, isReplacement: true };
    expect(getDecision(options).place).toBe(places[1]);
  });

  test('does not replace the active place with itself', () => {
    expect(getDecision({ start: createPlace(0), isReplacement: true }).replacedPlaceId).toBeNull();
  });

  test.each([
    ['a replacement', { start: createPlace(20), isReplacement: true }],
    ['a start near an active place', { start: createPlace(20, { northM: 100 }) }],
  ])('does not let %s exceed the Plus limit', (_, options) => {
    const decision = getDecision({ tier: 'plus', activePlaces: createPlaces(10), ...options });
    expect(decision.isAllowed).toBe(false);
  });

  describe('with a destination', () => {
    function getTripDecision({
      destinationNorthM = 2000,
      startNorthM,
      otherPlaces = [],
      ...options
    }) {
      const destination = { name: 'Work', ...createPosition({ northM: destinationNorthM }) };
      const planPlace = createPlace(0, {
        lastRequest: setDestination(DEFAULT_REQUEST, destination),
      });
      return getDecision({
        start: createPlace(9, { northM: startNorthM }),
        planPlace,
        activePlaces: [planPlace],
        places: [planPlace, ...otherPlaces],
        ...options,
      });
    }

    test.each([
      [2249, 'reversed'],
      [2251, 'new'],
    ])('2,000 m away, a start %i m away is %s', (startNorthM, expected) => {
      expect(getTripDecision({ startNorthM }).resolution).toBe(expected);
    });

    test('the way back begins where the user is', () => {
      expect(getTripDecision({ startNorthM: 2200 }).place.lastRequest).toMatchObject({
        destination: { name: 'Work', ...createPosition({ northM: 2200 }) },
        isReversed: true,
      });
    });

    test('the way back keeps its start when the user is beyond the 15 km range', () => {
      const { place } = getTripDecision({ destinationNorthM: 14_950, startNorthM: 15_100 });
      expect(place.lastRequest.destination).toMatchObject(createPosition({ northM: 14_950 }));
    });

    test('a start nearer to the place than to the destination moves the place', () => {
      expect(getTripDecision({ destinationNorthM: 300, startNorthM: 100 }).resolution).toBe(
        'moved',
      );
    });

    test('a move to within 100 m of the destination leaves a loop', () => {
      const { place } = getTripDecision({ destinationNorthM: 150, startNorthM: 60 });
      expect(place.lastRequest).toEqual(DEFAULT_REQUEST);
    });

    test('Replace at the destination replaces the place', () => {
      const decision = getTripDecision({ startNorthM: 2000, isReplacement: true });
      expect(decision.replacedPlaceId).toBe('place-0');
    });

    test.each([
      ['starter', 'reversed'],
      ['plus', 'existing'],
    ])('on %s, a start at a destination that is stored is %s', (tier, expected) => {
      const decision = getTripDecision({ tier, startNorthM: 2000, otherPlaces: [createPlace(2)] });
      expect(decision.resolution).toBe(expected);
    });
  });
});

describe('getCarriedOverPlace', () => {
  const places = createPlaces(2);

  test.each([
    ['is the place of the last plan before the first choice', [], places[0]],
    ['is null when that place is active', [places[0]], null],
    ['is null when another place uses the limit', [places[1]], null],
  ])('%s', (title, activePlaces, expected) => {
    const input = { places, activePlaces, lastPlanPlaceId: 'place-0', tier: 'starter' };
    expect(getCarriedOverPlace(input)).toBe(expected);
  });
});
