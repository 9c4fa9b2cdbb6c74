import { AT_LIMIT, BEACH, getLocalTimeMs, HOME, launchPlusApp, WORK } from './storeHarness';
import { selectPlaces } from '../../store/places/slice';
import { activateStoredPlace } from '../../store/places/thunks';
import { selectTargetAqi, selectWindows } from '../../store/settings/selectors';
import { settingsChanged } from '../../store/settings/slice';
import { saveWindow } from '../../store/settings/thunks';
import { createStarts, MORNING_WINDOW } from '../support/builders';

let app;
beforeEach(async () => {
  app = await launchPlusApp();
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

  test('Replace with the search result of a saved place does not duplicate it', async () => {
    await app.choosePlace(WORK, { isReplacement: true });
    expect(app.select(selectPlaces).map(({ name }) => name)).toEqual(['Home', 'Work', 'Beach']);
  });
});

describe('a renewal that restores 10 places', () => {
  beforeEach(async () => {
    await app.savePlaces(createStarts(10));
    await app.setTier('starter');
    await app.choosePlace(HOME, { isReplacement: true });
  });

  test.each([
    ['active', 0],
    ['carried-over', 1],
  ])('keeps Plan on its %s place', async (_, dayOffset) => {
    app.setTime(getLocalTimeMs('12:00', dayOffset));
    await app.setTier('plus');
    expect(app.getPlanView().place.name).toBe('Home');
    expect(app.getActiveNames()).toHaveLength(10);
  });

  test('lists the place that no longer fits as waiting', async () => {
    await app.setTier('plus');
    expect(app.getPlaceStatuses()[9][1]).toBe('overLimit');
  });
});
