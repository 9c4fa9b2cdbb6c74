import * as fc from 'fast-check';

import { flushPromises, getLocalTimeMs, launchAppAtHome, WORK } from './storeHarness';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { placeDeleted } from '../../store/places/slice';
import { syncReminders } from '../../store/scheduledRoutes/reminders';
import { selectScheduledRoutes } from '../../store/scheduledRoutes/slice';
import { deleteScheduledRoute, scheduleRoute } from '../../store/scheduledRoutes/thunks';
import { settingsChanged } from '../../store/settings/slice';

let app;
beforeEach(async () => {
  app = await launchAppAtHome({ tier: 'plus' });
});

/** Sets a reminder for Plan's route, a walk of 36 min. */
function setReminder(startMs = getLocalTimeMs('09:00')) {
  const { place, selectedRoute: route } = app.getPlanView();
  return app.dispatch(scheduleRoute({ place, route, startMs, hasReminder: true }));
}

const getReminder = () => app.notifications.getPendingReminders()[0];

/** Changes the server's AQI, and advances the clock until the app refreshes. */
async function refreshWithAqi(aqi) {
  app.api.setAqi(aqi);
  app.advanceTime(30 * MINUTE_MS);
  await flushPromises();
}

async function setIsSensitiveGroup(isSensitiveGroup) {
  app.dispatch(settingsChanged({ isSensitiveGroup }));
  await flushPromises();
}

test('a reminder gives the age that its data will have when it fires', async () => {
  await setReminder();
  expect(getReminder().body).toContain('Based on data from 3 h ago.');
});

test('a reminder whose data will be over a day old does not call the air good', async () => {
  await setReminder(getLocalTimeMs('09:00', 1));
  expect(getReminder().title).toBe('Can’t judge the air · Your scheduled walk');
});

test.each([
  [40, 'Time for your walk'],
  [166, 'Keep it short and easy · Your scheduled walk'],
  [246, 'Stay in · Your scheduled walk'],
])('a refresh that finds AQI %i sets the title "%s"', async (aqi, expected) => {
  await refreshWithAqi(120);
  await setReminder();
  await refreshWithAqi(aqi);
  expect(app.notifications.getPendingReminders()).toMatchObject([{ title: expected }]);
});

test('the text follows isSensitiveGroup', async () => {
  await refreshWithAqi(166);
  await setReminder();
  await setIsSensitiveGroup(true);
  expect(getReminder().title).toMatch(/^Stay in/);
});

test('the text follows the air of a deleted place after a lapse', async () => {
  await setReminder();
  app.dispatch(placeDeleted({ placeId: app.findPlace('Home').id }));
  await app.choosePlace(WORK);
  await app.setTier('starter');
  await refreshWithAqi(246);
  expect(getReminder().title).toMatch(/^Stay in/);
});

test('an offline launch keeps the warning', async () => {
  await setReminder();
  await refreshWithAqi(246);
  app = await app.restartOffline();
  expect(getReminder().title).toMatch(/^Stay in/);
});

describe('syncReminders', () => {
  beforeEach(() => setReminder());

  test('leaves an unchanged reminder alone', async () => {
    const scheduleReminder = jest.spyOn(app.notifications, 'scheduleReminder');
    await app.dispatch(syncReminders());
    expect(scheduleReminder).not.toHaveBeenCalled();
  });

  test('restores a reminder that the system no longer holds', async () => {
    await app.notifications.cancelReminder(getReminder().id);
    await app.dispatch(syncReminders());
    expect(getReminder().fireAtMs).toBe(getLocalTimeMs('09:00'));
  });

  test('updates the other reminders when one cannot be scheduled', async () => {
    await setReminder(getLocalTimeMs('10:00'));
    jest
      .spyOn(app.notifications, 'scheduleReminder')
      .mockRejectedValueOnce(new Error('Native failure.'));
    await refreshWithAqi(246);
    expect(app.notifications.getPendingReminders()).toContainEqual(
      expect.objectContaining({
        fireAtMs: getLocalTimeMs('10:00'),
        title: 'Stay in · Your scheduled walk',
      }),
    );
  });

  test('cancels a reminder that belongs to no item', async () => {
    await app.notifications.scheduleReminder({ ...getReminder(), id: 'orphan' });
    await app.dispatch(syncReminders());
    expect(app.notifications.getPendingReminders()).toHaveLength(1);
  });

  test('does not restore the reminder of an item that is being deleted', async () => {
    const [{ id }] = app.select(selectScheduledRoutes);
    await Promise.all([app.dispatch(deleteScheduledRoute(id)), app.dispatch(syncReminders())]);
    expect(getReminder()).toBeUndefined();
  });
});

test('after any sequence of forecasts, no reminder encourages a restricted activity', async () => {
  const updateArbitrary = fc.record({
    aqiByHour: fc.array(fc.option(fc.integer({ min: 0, max: 260 })), {
      minLength: 24,
      maxLength: 24,
    }),
    isSensitiveGroup: fc.boolean(),
  });
  const startMinuteArbitrary = fc.integer({ min: 0, max: 12 * 60 });
  const getAqiAt = (aqiByHour, timeMs) => aqiByHour[Math.floor(timeMs / HOUR_MS) % 24];

  const property = fc.asyncProperty(
    startMinuteArbitrary,
    fc.array(updateArbitrary, { minLength: 4, maxLength: 4 }),
    async (startMinute, updates) => {
      app = await launchAppAtHome({ tier: 'plus' });
      const startMs = getLocalTimeMs('09:00') + startMinute * MINUTE_MS;
      await setReminder(startMs);
      for (const { aqiByHour, isSensitiveGroup } of updates) {
        await refreshWithAqi(({ timeMs }) => getAqiAt(aqiByHour, timeMs));
        await setIsSensitiveGroup(isSensitiveGroup);

        const aqiValues = [startMs, startMs + 36 * MINUTE_MS - 1].map((timeMs) =>
          getAqiAt(aqiByHour, timeMs),
        );
        const [maxUnrestrictedAqi, maxOutdoorAqi] = isSensitiveGroup ? [50, 150] : [100, 200];
        const { title } = getReminder();
        expect(title === 'Time for your walk').toBe(
          aqiValues.every((aqi) => aqi !== null && aqi <= maxUnrestrictedAqi),
        );
        expect(title.startsWith('Stay in')).toBe(aqiValues.some((aqi) => aqi > maxOutdoorAqi));
      }
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 40 });
});
