import {
  AT_LIMIT,
  createRequest,
  flushPromises,
  getLocalTimeMs,
  HOME,
  launchPlusApp,
  WORK,
} from './storeHarness';
import { placeDeleted, placeRenamed, selectPlaces } from '../../store/places/slice';
import { activateStoredPlace, deactivatePlace, savePlace } from '../../store/places/thunks';
import { selectPlanPlace } from '../../store/plan/selectors';
import { createPosition, createStarts } from '../support/builders';

let app;
beforeEach(async () => {
  app = await launchPlusApp();
});

async function saveInactivePlace(start) {
  await app.savePlaces([start]);
  app.dispatch(deactivatePlace(app.findPlace(start.name).id));
  return app.findPlace(start.name);
}

describe('the limit of 10', () => {
  test('an eleventh choice is refused without a request', async () => {
    await app.savePlaces(createStarts(10));
    expect(await app.choosePlace(HOME)).toEqual(AT_LIMIT);
    expect(app.getActiveNames()).toHaveLength(10);
    expect(app.api.getRequests('getRoutes')).toHaveLength(10);
  });

  test('an eleventh saved place is kept, and activates once another is toggled off', async () => {
    await app.savePlaces([...createStarts(10), HOME]);
    const { id } = app.findPlace('Home');
    expect(await app.dispatch(activateStoredPlace(id))).toEqual(AT_LIMIT);
    app.dispatch(deactivatePlace(app.findPlace('Place 3').id));
    expect(await app.dispatch(activateStoredPlace(id))).toEqual({ status: 'success' });
  });

  test('of two concurrent activations with nine places active, one succeeds', async () => {
    await app.savePlaces(createStarts(9));
    const results = await Promise.all([HOME, WORK].map((start) => app.dispatch(savePlace(start))));
    expect(results.map(({ notice }) => notice.code)).toEqual(['placeSaved', 'placeSavedInactive']);
  });

  test('the limit is checked again when the reply to a choice arrives', async () => {
    await app.savePlaces(createStarts(9));
    const calls = app.api.deferCalls('getRoutes');
    const choice = app.choosePlace(HOME);
    await flushPromises();
    app.api.restoreCalls('getRoutes');
    await app.savePlaces([WORK]);
    calls[0].resolve();
    expect(await choice).toEqual(AT_LIMIT);
    expect(app.select(selectPlanPlace).name).not.toBe('Home');
  });
});

describe('saved places', () => {
  test('a saved place stays active past midnight and an unsaved one does not', async () => {
    await app.savePlaces([HOME]);
    await app.choosePlace(WORK);
    app.setTime(getLocalTimeMs('00:00', 1));
    expect(app.getActiveNames()).toEqual(['Home']);
  });

  test('a place 150 m from a saved one is saved as a place of its own', async () => {
    await app.savePlaces([HOME, { name: 'Square', ...createPosition({ northM: 150 }) }]);
    expect(app.getActiveNames()).toEqual(['Home', 'Square']);
  });

  test('adding a position within 30 m of a saved place names that place', async () => {
    await app.savePlaces([HOME]);
    const { notice } = await app.dispatch(savePlace(createPosition({ northM: 20 })));
    expect(notice).toEqual({ code: 'placeAlreadySaved', values: { name: 'Home' } });
  });

  test('a save that storage refuses is not reported as saved', async () => {
    jest.spyOn(app.storage, 'setItem').mockRejectedValue(new Error('The disk is full.'));
    const { error, notice } = await app.dispatch(savePlace(HOME));
    expect({ error, notice }).toEqual({ error: 'writeFailed', notice: undefined });
  });

  test('a place saved offline is kept but not active', async () => {
    app.network.setIsConnected(false);
    const result = await app.dispatch(savePlace(HOME));
    expect(result.notice.code).toBe('placeSavedInactive');
    expect(app.findPlace('Home').saved).toBe(true);
    expect(app.getActiveNames()).toEqual([]);
  });

  test('saving an active place keeps it active past midnight without waiting for a reply', async () => {
    await app.choosePlace(HOME);
    app.api.hangCalls('getRoutes');
    app.dispatch(savePlace(app.findPlace('Home')));
    app.setTime(getLocalTimeMs('00:00', 1));
    expect(app.getActiveNames()).toEqual(['Home']);
  });

  test('an active place that is saved and toggled off at once stays off', async () => {
    await app.choosePlace(HOME);
    const saving = app.dispatch(savePlace(app.findPlace('Home')));
    app.dispatch(deactivatePlace(app.findPlace('Home').id));
    await saving;
    expect(app.getActiveNames()).toEqual([]);
  });

  test('toggling a place on does not change the place that Plan shows', async () => {
    const { id } = await saveInactivePlace(WORK);
    await app.choosePlace(HOME);
    await app.dispatch(activateStoredPlace(id));
    expect(app.select(selectPlanPlace).name).toBe('Home');
  });

  test('deleting Plan’s place moves Plan to another active place', async () => {
    await app.savePlaces([HOME, WORK]);
    await app.choosePlace(WORK);
    app.dispatch(placeDeleted({ placeId: app.findPlace('Work').id }));
    expect(app.select(selectPlanPlace).name).toBe('Home');
  });

  test.each([
    ['toggling off', (placeId) => deactivatePlace(placeId)],
    ['toggling on', (placeId) => activateStoredPlace(placeId)],
    ['renaming', (placeId) => placeRenamed({ placeId, name: 'Flat' })],
  ])('%s a place that no longer exists changes nothing', async (_, createAction) => {
    await app.dispatch(createAction('deleted-id'));
    expect(app.select(selectPlaces)).toEqual([]);
  });
});

describe('an unsaved place that is turned off', () => {
  beforeEach(async () => {
    await app.choosePlace(HOME);
    app.dispatch(deactivatePlace(app.findPlace('Home').id));
    await app.choosePlace(WORK);
  });

  test('stays listed for the day', () => {
    expect(app.getPlaceStatuses()).toContainEqual(['Home', 'inactiveUnsaved']);
  });

  test('can be turned on again', async () => {
    await app.dispatch(activateStoredPlace(app.findPlace('Home').id));
    expect(app.getActiveNames()).toEqual(['Home', 'Work']);
  });

  test('is not listed on the next day', () => {
    app.setTime(getLocalTimeMs('00:00', 1));
    expect(app.getPlaceStatuses()).toEqual([['Work', 'carriedOver']]);
  });
});

describe('edits while a plan loads', () => {
  const activationThunks = [
    ['a toggle', (place) => app.dispatch(activateStoredPlace(place.id))],
    ['a choice', (place) => app.choosePlace(place)],
  ];

  test.each(activationThunks)('%s does not restore a deleted place', async (_, activatePlace) => {
    const place = await saveInactivePlace(HOME);
    const activation = activatePlace(place);
    app.dispatch(placeDeleted({ placeId: place.id }));
    await activation;
    expect(app.select(selectPlaces)).toEqual([]);
  });

  test.each(activationThunks)('%s activates a renamed place', async (_, activatePlace) => {
    const place = await saveInactivePlace(HOME);
    const activation = activatePlace(place);
    app.dispatch(placeRenamed({ placeId: place.id, name: 'Flat' }));
    await activation;
    expect(app.getActiveNames()).toEqual(['Flat']);
  });

  test('a slow toggle does not undo a newer request', async () => {
    const place = await saveInactivePlace(HOME);
    const calls = app.api.deferCalls('getRoutes');
    const activation = app.dispatch(activateStoredPlace(place.id));
    await flushPromises();
    app.api.restoreCalls('getRoutes');
    await app.choosePlace(place, { request: createRequest(5000) });
    calls[0].resolve();
    await activation;
    expect(app.findPlace('Home').lastRequest.targetDistanceM).toBe(5000);
  });
});
