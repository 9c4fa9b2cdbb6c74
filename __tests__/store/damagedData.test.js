import { launchApp, launchAppAtHome, WORK } from './storeHarness';
import { selectIsPlus } from '../../store/entitlement/selectors';
import { selectHasReadFailed } from '../../store/persistence/slice';
import { eraseUnreadableData } from '../../store/persistence/thunks';
import { selectPlaces } from '../../store/places/slice';
import { selectUnits, selectWindows } from '../../store/settings/selectors';
import { settingsChanged } from '../../store/settings/slice';
import { saveWindow } from '../../store/settings/thunks';
import { MORNING_WINDOW } from '../support/builders';

const USER_DATA = { placeNames: ['Home', 'Work'], windowStarts: ['07:00'], units: 'imperial' };

let services;
beforeEach(async () => {
  const app = await launchAppAtHome({ tier: 'plus' });
  await app.savePlaces([WORK]);
  await app.dispatch(saveWindow(MORNING_WINDOW));
  app.dispatch(settingsChanged({ units: 'imperial' }));
  await app.close();
  services = app.services;
});

function getUserData(app) {
  return {
    placeNames: app.select(selectPlaces).map(({ name }) => name),
    windowStarts: app.select(selectWindows).map(({ start }) => start),
    units: app.select(selectUnits),
  };
}

/** redux-persist stores each field of a key as a JSON text of its own. */
function readFields(key) {
  return JSON.parse(services.storage.getEntries()[`persist:${key}`]);
}

function writeField(key, field, json) {
  const fields = { ...readFields(key), [field]: json };
  services.storage.setEntries({ [`persist:${key}`]: JSON.stringify(fields) });
}

function changeFirstPlace(changes) {
  const places = JSON.parse(readFields('root').places);
  Object.assign(places.items[0], changes);
  writeField('root', 'places', JSON.stringify(places));
}

describe('damaged user data', () => {
  test.each(['[]', '{}', 'null', '7', '"text"', ''])(
    'the root value %j is a read failure, not a new install',
    async (json) => {
      services.storage.setEntries({ 'persist:root': json });
      expect((await launchApp(services)).select(selectHasReadFailed)).toBe(true);
    },
  );

  describe.each([
    ['root', 'places', '{}', { placeNames: [] }],
    ['root', 'places', '{"items":null}', { placeNames: [] }],
    ['root', 'places', undefined, { placeNames: [] }],
    ['root', 'windows', '{}', { windowStarts: [] }],
    ['root', 'windows', '[null]', { windowStarts: [] }],
    ['root', 'windows', '[{', { windowStarts: [] }],
    ['root', 'settings', 'null', { units: 'metric' }],
    ['scheduledRoutes', 'items', 'null', {}],
    ['scheduledRoutes', 'items', '[{"id":"id-1"}]', {}],
  ])('%s with %s = %s', (key, field, json, expectedLoss) => {
    beforeEach(() => writeField(key, field, json));

    test('is a read failure, and is not overwritten', async () => {
      const app = await launchApp(services);
      await app.close();
      expect(app.select(selectHasReadFailed)).toBe(true);
      expect(readFields(key)[field]).toBe(json);
    });

    test('can be erased without losing the rest', async () => {
      const damagedApp = await launchApp(services);
      await damagedApp.dispatch(eraseUnreadableData());
      const app = await damagedApp.restart();
      expect(app.select(selectHasReadFailed)).toBe(false);
      expect(getUserData(app)).toEqual({ ...USER_DATA, ...expectedLoss });
    });
  });

  test('erasing one damaged place keeps the other', async () => {
    changeFirstPlace({ lastRequest: null });
    const app = await launchApp(services);
    await app.dispatch(eraseUnreadableData());
    expect(getUserData(await app.restart()).placeNames).toEqual(['Work']);
  });

  test('the log names the damaged field and no value', async () => {
    changeFirstPlace({ lat: 'Home street' });
    await launchApp(services);
    expect(services.log.reports[0].error.message).toBe(
      'The stored field "places" is invalid: invalid_type at .items.0.lat (expected number)',
    );
  });
});

test('a field that the schema does not know is kept', async () => {
  changeFirstPlace({ color: 'blue' });
  const app = await (await launchApp(services)).restart();
  expect(app.findPlace('Home').color).toBe('blue');
});

test('a damaged entitlement grants no Plus', async () => {
  writeField('root', 'entitlement', '{"tier":"plus"}');
  services.billing.setIsReachable(false);
  expect((await launchApp(services)).select(selectIsPlus)).toBe(false);
});

test.each([
  ['cacheIndex', 'routeSets', 'null'],
  ['cacheIndex', 'aqiGrids', '["{'],
  ['root', 'cacheIndex', '{"routeSets":'],
  ['root', 'entitlement', '[]'],
  ['summaries', 'items', 'null'],
  ['summaries', 'items', '[{}]'],
  ['summaries', '_persist', undefined],
  ['aqiAlerts', 'codeByPlaceId', 'null'],
])('%s with %s = %s costs no user data and no offline plan', async (key, field, json) => {
  writeField(key, field, json);
  services.network.setIsConnected(false);
  const app = await launchApp(services);
  expect(app.select(selectHasReadFailed)).toBe(false);
  expect(getUserData(app)).toEqual(USER_DATA);
  expect(app.getPlanView()).toMatchObject({ routeStatus: 'ready', estAqi: 40 });
});
