import {
  AT_LIMIT,
  BEACH,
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
import { selectTargetAqi, selectWindows } from '../../store/settings/selectors';
import { settingsChanged } from '../../store/settings/slice';
import { saveWindow } from '../../store/settings/thunks';
import { createPosition, createStarts, MORNING_WINDOW } from '../support/builders';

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
    expect(results).toEqual([{ status: 'success' }, AT_LIMIT]);
  });
});

describe('saved places', () => {
  test('a saved place stays active past midnight and an unsaved one does not', async () => {
    await app.savePlaces([HOME]);
    await app.choosePlace(WORK);
    app.setTime(getLocalTimeMs('00:00', 1));
    expect(app.getActiveNames()).toEqual(['Home']);
  });

  test('a saved pin is named after its first street', async () => {
    await app.savePlaces([createPosition()]);
    expect(app.getActiveNames()).toEqual(['Near First Street']);
  });

  test('a place saved offline is kept but not active', async () => {
    app.network.setIsConnected(false);
    const result = await app.dispatch(savePlace(HOME));
    expect(result).toEqual({ status: 'failure', error: 'placeNotLoaded' });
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

describe('after a lapse', () => {
  let placesBeforeLapse;
  beforeEach(async () => {
    await app.savePlaces([HOME, WORK]);
    await app.choosePlace(BEACH);
    app.dispatch(saveWindow(MORNING_WINDOW));
    app.dispatch(saveWindow({ weekday: 6, start: '10:00', end: '12:00' }));
    app.dispatch(settingsChanged({ targetAqi: 35 }));
    placesBeforeLapse = app.select(selectPlaces);
    await app.setTier('starter');
  });

  test('only the earliest-created place is active', () => {
    expect(app.getActiveNames()).toEqual(['Home']);
    expect(app.getPlanView().place.name).toBe('Home');
  });

  test('Starter’s route, window and target limits apply', () => {
    expect(app.getPlanView().routes).toHaveLength(3);
    expect(app.select(selectWindows)).toMatchObject([{ weekday: null }]);
    expect(app.select(selectTargetAqi)).toBe(50);
  });

  test('another saved place needs Plus, from Places and from Plan', async () => {
    expect(await app.dispatch(activateStoredPlace(app.findPlace('Work').id))).toEqual(AT_LIMIT);
    expect(await app.choosePlace(app.findPlace('Work'))).toEqual(AT_LIMIT);
  });

  test('a renewal after a restart restores everything', async () => {
    app = await app.restart();
    await app.setTier('plus');
    expect(app.select(selectPlaces)).toEqual(placesBeforeLapse);
    expect(app.getActiveNames()).toEqual(['Home', 'Work', 'Beach']);
    expect(app.select(selectWindows)).toMatchObject([{ weekday: null }, { weekday: 6 }]);
    expect(app.select(selectTargetAqi)).toBe(35);
  });

  test('Replace changes the one place, and a renewal restores the others', async () => {
    await app.choosePlace(app.findPlace('Work'), { isReplacement: true });
    expect(app.getActiveNames()).toEqual(['Work']);
    await app.setTier('plus');
    expect(app.getActiveNames()).toEqual(['Home', 'Work', 'Beach']);
  });
});
