// Random sequences of a user's actions, checked after each one against a model of what they were told.
import * as fc from 'fast-check';
import range from 'lodash/range';

import { flushPromises, launchApp, setUpServices } from './storeHarness';
import { HOUR_MS } from '../../constants/time';
import { selectActivePlaces, selectCurrentPlaces } from '../../store/places/selectors';
import { placeDeleted, selectPlaces } from '../../store/places/slice';
import { activateStoredPlace, deactivatePlace, savePlace } from '../../store/places/thunks';
import { selectPlanPlace } from '../../store/plan/selectors';
import { changeRequest } from '../../store/plan/thunks';
import { getDistanceM } from '../../utils/geo';
import { createPosition, createRoute } from '../support/builders';

const LIMIT_BY_TIER = { starter: 1, plus: 10 };
const SITE_COUNT = 12;

/** Sites are 1 km apart. The offsets within one are the same place (0, 20) and a nearby one (150). */
function createStart(siteIndex, northM = 0) {
  return { name: `${siteIndex}+${northM}`, ...createPosition({ eastM: siteIndex * 1000, northM }) };
}

const isAt = (start) => (place) => getDistanceM(place, start) <= 30;

/** The places that a launch would read now, without waiting for a write. */
function readStoredPlaces(app) {
  return JSON.parse(JSON.parse(app.storage.getEntries()['persist:root']).places).items;
}

async function chooseStart({ app, model }, start, isReplacement) {
  const activePlaces = app.select(selectActivePlaces);
  const { status, notice } = await app.choosePlace(start, { isReplacement });
  if (status === 'plusRequired') {
    expect(activePlaces).toHaveLength(LIMIT_BY_TIER[model.tier]);
    expect(activePlaces.some(isAt(start))).toBe(false);
    expect(isReplacement && model.tier === 'starter').toBe(false);
    return;
  }
  const place = app.select(selectPlanPlace);
  const { destination, isReversed } = place.lastRequest;
  expect(getDistanceM(isReversed ? destination : place, start)).toBeLessThanOrEqual(30);
  if (status === 'failure') {
    expect(model.isRoutingDown).toBe(true);
    expect(app.select(selectActivePlaces)).toEqual(activePlaces);
    return;
  }
  expect(app.select(selectActivePlaces)).toContain(place);
  expect(notice?.code === 'requestReversed').toBe(isReversed);
  if (place.name !== start.name) expect(notice.values.name).toBe(place.name);
  if (notice?.code === 'placeMoved') {
    expect(readStoredPlaces(app).find(isAt(start)).id).toBe(activePlaces[0].id);
  }
}

async function addStart({ app, model }, start) {
  const { status, notice } = await app.dispatch(savePlace(start));
  expect(status).toBe(model.tier === 'plus' ? 'success' : 'plusRequired');
  if (status !== 'success') return;
  const wasSaved = model.savedPositions.some(isAt(start));
  const { name, lat, lon, saved } = readStoredPlaces(app).find(isAt(start));
  expect({ name, saved }).toEqual({ name: notice.values.name, saved: true });
  expect(notice.code === 'placeAlreadySaved').toBe(wasSaved);
  if (wasSaved) return;
  expect(notice.code === 'placeSaved').toBe(app.select(selectActivePlaces).some(isAt(start)));
  model.savedPositions.push({ name, lat, lon });
}

/** Wraps an action of the Plus list, which needs Plus and a stored place at `start`. */
function createListCommand(runCommand) {
  return (context, start) => {
    const place = context.app.select(selectPlaces).find(isAt(start));
    return place && context.model.tier === 'plus' && runCommand(context, place);
  };
}

const COMMANDS = {
  choose: (context, start) => chooseStart(context, start, false),
  replace: (context, start) => chooseStart(context, start, true),
  add: addStart,
  turnOn: createListCommand(({ app }, { id }) => app.dispatch(activateStoredPlace(id))),
  turnOff: createListCommand(({ app }, { id }) => app.dispatch(deactivatePlace(id))),
  delete: createListCommand(({ app, model }, place) => {
    app.dispatch(placeDeleted({ placeId: place.id }));
    model.savedPositions = model.savedPositions.filter((position) => !isAt(place)(position));
  }),
  async walkTo(context, destination) {
    const place = context.app.select(selectPlanPlace);
    if (!place || getDistanceM(place, destination) < 100) return;
    const request = { ...place.lastRequest, loop: false, isReversed: false, destination };
    await context.app.dispatch(changeRequest(request));
    await chooseStart(context, destination, false);
  },
  async lapse({ app, model }) {
    await app.setTier('starter');
    model.tier = 'starter';
  },
  async renew({ app, model }) {
    await app.setTier('plus');
    model.tier = 'plus';
  },
  passMidnight: ({ app }) => app.advanceTime(24 * HOUR_MS),
  toggleRouting({ app, model }) {
    model.isRoutingDown = !model.isRoutingDown;
    app.api[model.isRoutingDown ? 'failCalls' : 'restoreCalls']('getRoutes');
  },
  async restart(context) {
    const getPlanPlaceId = () => context.app.select(selectPlanPlace)?.id;
    const planPlaceId = getPlanPlaceId();
    context.app = await context.app.restart();
    // Once routing is back, a launch also settles the choice that was waiting for it.
    if (context.model.isRoutingDown) expect(getPlanPlaceId()).toBe(planPlaceId);
  },
};

function expectInvariants({ app, model }) {
  expect(app.select(selectCurrentPlaces).length).toBeLessThanOrEqual(LIMIT_BY_TIER[model.tier]);
  const places = app.select(selectPlaces);
  const savedPositions = places
    .filter(({ saved }) => saved)
    .map(({ name, lat, lon }) => ({ name, lat, lon }));
  expect(new Set(savedPositions)).toEqual(new Set(model.savedPositions));
  expect(places.filter((place) => places.filter(isAt(place)).length > 1)).toEqual([]);
}

async function runScenario(initialPlaceCount, commands) {
  const tier = initialPlaceCount > 0 ? 'plus' : 'starter';
  const services = setUpServices({ tier });
  services.api.setRoutes([createRoute({ distanceM: 500 })]);
  services.api.setAqi(40, { sideCount: 2 });
  const context = {
    app: await launchApp(services),
    model: { tier, savedPositions: [], isRoutingDown: false },
  };
  const setupCommands = range(initialPlaceCount).map((index) => ['add', createStart(index)]);
  for (const [commandName, start] of [...setupCommands, ...commands]) {
    await COMMANDS[commandName](context, start);
    await flushPromises();
    expectInvariants(context);
  }
  await context.app.close();
}

// The first and the last sites only, so that commands often meet at one place.
const startArbitrary = fc
  .tuple(fc.constantFrom(0, 1, SITE_COUNT - 2, SITE_COUNT - 1), fc.constantFrom(0, 20, 150))
  .map(([siteIndex, northM]) => createStart(siteIndex, northM));
const commandsArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(COMMANDS)), startArbitrary),
  { maxLength: 28, size: 'max' },
);

test.each([0, 2, 9])(
  'from %i saved places, the limit holds, no saved place is lost or duplicated, and notices are true',
  (initialPlaceCount) =>
    fc.assert(
      fc.asyncProperty(commandsArbitrary, (commands) => runScenario(initialPlaceCount, commands)),
      { seed: 20270108, numRuns: 25, unbiased: true },
    ),
);
