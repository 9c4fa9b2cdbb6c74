import * as fc from 'fast-check';
import range from 'lodash/range';

import { assertProperty } from './fixtures';
import { decideActivation, getActivePlaces, getCarriedOverPlace } from '../../domain/activePlaces';
import { toIsoString } from '../../utils/time';
import { createPosition } from '../support/builders';

const TODAY = '2027-01-07';
const YESTERDAY = '2027-01-06';

/** Places are created in `index` order, 1 km apart. */
function createPlace(index, { northM = index * 1000, ...overrides } = {}) {
  return {
    id: `place-${index}`,
    ...createPosition({ northM }),
    createdAt: toIsoString(index),
    activeDates: [],
    staysActive: false,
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
    const candidate = createPlace(20);
    const decision = getDecision({ tier, candidate, activePlaces: createPlaces(activeCount) });
    expect(decision).toEqual({ isAllowed, place: candidate, replacedPlaceId: null });
  });

  test.each([
    [249, 'place-0', true],
    [251, 'place-1', false],
  ])('resolves a start %i m from the active place to %s', (northM, id, isAllowed) => {
    expect(getDecision({ candidate: createPlace(1, { northM }) })).toMatchObject({
      isAllowed,
      place: { id },
    });
  });

  test('prefers an active place within 250 m to a nearer inactive place', () => {
    const places = [createPlace(0), createPlace(1, { northM: 300 })];
    const candidate = createPlace(2, { northM: 240 });
    expect(getDecision({ places, activePlaces: [places[0]], candidate }).place).toBe(places[0]);
  });

  test('reuses an inactive stored place within 250 m', () => {
    const places = createPlaces(1);
    const candidate = createPlace(1, { northM: 100 });
    expect(getDecision({ places, activePlaces: [], candidate }).place).toBe(places[0]);
  });

  test('lets Starter replace the active place', () => {
    const candidate = createPlace(1);
    expect(getDecision({ candidate, isReplacement: true })).toEqual({
      isAllowed: true,
      place: candidate,
      replacedPlaceId: 'place-0',
    });
  });

  test('does not replace the active place with itself', () => {
    expect(
      getDecision({ candidate: createPlace(0), isReplacement: true }).replacedPlaceId,
    ).toBeNull();
  });

  test('does not let a replacement exceed the Plus limit', () => {
    const input = { tier: 'plus', activePlaces: createPlaces(10), candidate: createPlace(20) };
    expect(getDecision({ ...input, isReplacement: true }).isAllowed).toBe(false);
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
