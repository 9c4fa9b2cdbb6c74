import {
  AT_LIMIT,
  BEACH,
  createRequest,
  HOME,
  launchApp,
  launchAppAtHome,
  WORK,
} from './storeHarness';
import { choiceDiscarded, selectRecentDestinations } from '../../store/places/slice';
import { changeRequest } from '../../store/plan/thunks';

let app;

describe('Replace', () => {
  beforeEach(async () => {
    app = await launchAppAtHome();
  });

  async function replaceWithPathlessStart() {
    app.api.setNotFound({ reason: 'no-path-nearby' });
    await app.choosePlace(WORK, { isReplacement: true });
    app.api.restoreCalls('getRoutes');
  }

  test('leaves only the new place', async () => {
    await app.choosePlace(WORK, { isReplacement: true });
    expect(app.getPlaceStatuses()).toEqual([['Work', 'active']]);
  });

  test('does not carry on to the choice after it', async () => {
    await app.choosePlace(WORK, { isReplacement: true });
    expect(await app.choosePlace(HOME)).toEqual(AT_LIMIT);
  });

  test('keeps the old place as a recent destination', async () => {
    await app.choosePlace(WORK, { isReplacement: true });
    expect(app.select(selectRecentDestinations)).toEqual([HOME]);
  });

  test('keeps the old place active while it fails', async () => {
    await replaceWithPathlessStart();
    expect(app.getActiveNames()).toEqual(['Home']);
  });

  test('carries on through a change of request after a failure', async () => {
    await replaceWithPathlessStart();
    await app.dispatch(changeRequest(createRequest(5000)));
    expect(app.getActiveNames()).toEqual(['Work']);
  });

  test('carries on through the next start after a failure', async () => {
    await replaceWithPathlessStart();
    await app.choosePlace(BEACH);
    expect(app.getActiveNames()).toEqual(['Beach']);
  });

  test('ends on a return to the last plan', async () => {
    await replaceWithPathlessStart();
    app.dispatch(choiceDiscarded());
    expect(await app.choosePlace(BEACH)).toEqual(AT_LIMIT);
  });
});

test('any start replaces a place outside route coverage', async () => {
  app = await launchApp();
  app.api.setNotFound({ reason: 'no-coverage' }, ({ lat }) => lat === HOME.lat);
  await app.choosePlace(HOME);
  await app.choosePlace(WORK);
  expect(app.getActiveNames()).toEqual(['Work']);
});

describe('a first place chosen while routing fails', () => {
  beforeEach(async () => {
    app = await launchApp();
    app.api.failCalls('getRoutes');
    await app.choosePlace(HOME);
  });

  test('is still Plan’s place after a restart', async () => {
    app = await app.restart();
    expect(app.getPlanView().place.name).toBe('Home');
  });

  test('becomes active at a launch on which routing works', async () => {
    app.api.restoreCalls('getRoutes');
    app = await app.restart();
    expect(app.getActiveNames()).toEqual(['Home']);
  });
});
