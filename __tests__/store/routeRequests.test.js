import range from 'lodash/range';

import { HOME, launchApp, launchAppAtHome, launchPlusApp, WORK } from './storeHarness';
import { DEFAULT_REQUEST, setDestination } from '../../domain/routeRequest';
import { placeRenamed, selectRecentDestinations } from '../../store/places/slice';
import {
  changeRequest,
  refreshPlan,
  requestNextVariation,
  reverseRequest,
} from '../../store/plan/thunks';
import { createPosition, createRoute } from '../support/builders';

let app;

const planTo = (destination) =>
  app.dispatch(changeRequest(setDestination(DEFAULT_REQUEST, destination)));
const getLastRouteParams = () => app.api.getRequests('getRoutes').at(-1);
const getRecentNames = () => app.select(selectRecentDestinations).map(({ name }) => name);

describe('after planning to a destination', () => {
  const WAY_BACK = { lat: -34.86, lon: -56.2, destination: { lat: -34.91, lon: -56.15 } };

  beforeEach(async () => {
    app = await launchAppAtHome();
    await planTo(WORK);
  });

  test.each([
    ['reversing the request', () => app.dispatch(reverseRequest())],
    ['a start at the destination', () => app.choosePlace({ lat: WORK.lat, lon: WORK.lon })],
  ])('%s plans the way back within the same place', async (_, planWayBack) => {
    await planWayBack();
    expect(getLastRouteParams()).toMatchObject(WAY_BACK);
    expect(app.getPlaceStatuses()).toEqual([['Home', 'active']]);
  });

  test('a start at the place ends the way back', async () => {
    await app.dispatch(reverseRequest());
    await app.choosePlace(HOME);
    expect(getLastRouteParams()).toMatchObject({ lat: -34.91, lon: -56.15 });
  });

  test('a new place begins with a loop', async () => {
    await app.choosePlace(createPosition({ eastM: 900 }), { isReplacement: true });
    expect(app.getPlanView().place.lastRequest).toEqual(DEFAULT_REQUEST);
  });

  test('a destination that is used again is listed once, first', async () => {
    await planTo({ name: 'Shop', ...createPosition({ eastM: 900 }) });
    await planTo(WORK);
    expect(getRecentNames()).toEqual(['Work', 'Shop']);
  });

  test('of two destinations with one name, only the later is kept', async () => {
    await planTo({ name: 'Work', lat: -34.9, lon: -56.16 });
    expect(app.select(selectRecentDestinations)).toEqual([
      { name: 'Work', lat: -34.9, lon: -56.16 },
    ]);
  });

  test('the last five destinations are kept', async () => {
    for (const index of range(1, 6)) {
      await planTo({ name: `${index} km`, ...createPosition({ eastM: index * 1000 }) });
    }
    expect(getRecentNames()).toEqual(['5 km', '4 km', '3 km', '2 km', '1 km']);
  });
});

test('a request that failed gives way to the last plan at a restart', async () => {
  app = await launchAppAtHome();
  app.api.failCalls('getRoutes');
  await planTo(WORK);
  app = await app.restartOffline();
  expect(app.getPlanView().routes).toHaveLength(3);
});

test('a way back that a later request superseded is not reported', async () => {
  app = await launchAppAtHome();
  await planTo(WORK);
  const calls = app.api.deferCalls('getRoutes');
  const wayBack = app.choosePlace(WORK);
  app.api.restoreCalls('getRoutes');
  await app.dispatch(changeRequest(DEFAULT_REQUEST));
  calls[0].resolve();
  expect((await wayBack).notice).toBeUndefined();
});

describe('requestNextVariation', () => {
  beforeEach(async () => {
    app = await launchAppAtHome();
  });

  test('continues from the variationIndex that the place had before a restart', async () => {
    await app.dispatch(requestNextVariation());
    app = await app.restart();
    await app.dispatch(requestNextVariation());
    expect(getLastRouteParams().variationIndex).toBe(2);
  });

  test('does not affect a new place', async () => {
    await app.dispatch(requestNextVariation());
    await app.choosePlace(WORK, { isReplacement: true });
    expect(getLastRouteParams().variationIndex).toBe(0);
  });

  test('reports a variation that has no new route', async () => {
    app.api.setRoutes([createRoute()]);
    await app.dispatch(refreshPlan());
    expect((await app.dispatch(requestNextVariation())).error).toBe('noOtherRoutes');
  });
});

describe('a position without a name', () => {
  const LOCALITY = { name: '-34.910, -56.150', description: 'Pocitos, Montevideo' };

  beforeEach(async () => {
    app = await launchApp();
    app.api.setPlaces([LOCALITY]);
  });

  test('is named after the first street of its routes', async () => {
    await app.choosePlace(createPosition());
    expect(app.getActiveNames()).toEqual(['First Street']);
  });

  test('is named after its locality outside route coverage', async () => {
    app.api.setNotFound({ reason: 'no-coverage' });
    await app.choosePlace(createPosition());
    expect(app.getActiveNames()).toEqual(['Pocitos, Montevideo']);
  });

  test('is named by a later refresh when the search for its locality failed', async () => {
    app.api.setNotFound({ reason: 'no-coverage' });
    app.api.failCalls('searchPlace');
    await app.choosePlace(createPosition());
    app.api.restoreCalls('searchPlace');
    await app.dispatch(refreshPlan());
    expect(app.getActiveNames()).toEqual(['Pocitos, Montevideo']);
  });

  test('is named when it is saved', async () => {
    app = await launchPlusApp();
    await app.savePlaces([createPosition()]);
    expect(app.getActiveNames()).toEqual(['First Street']);
  });

  test('keeps a name that the user gives it while its routes load', async () => {
    app = await launchPlusApp();
    const saving = app.savePlaces([createPosition()]);
    app.dispatch(placeRenamed({ placeId: app.findPlace(LOCALITY.name).id, name: 'Flat' }));
    await saving;
    expect(app.getActiveNames()).toEqual(['Flat']);
  });

  test.each([
    ['last', false, 'Elm'],
    ['first', true, 'Oak'],
  ])(
    'as a destination takes the %s street when isReversed is %s',
    async (_, isReversed, expected) => {
      const streets = ['Oak', 'Elm'].map((name, pointIndex) => ({
        name,
        pointIndex,
        wayType: 'street',
      }));
      app.api.setRoutes([createRoute({ streets })]);
      const request = setDestination(DEFAULT_REQUEST, { ...WORK, name: '-34.860, -56.200' });
      await app.choosePlace(HOME, { request: { ...request, isReversed } });
      expect(app.getPlanView().place.lastRequest.destination.name).toBe(expected);
    },
  );
});
