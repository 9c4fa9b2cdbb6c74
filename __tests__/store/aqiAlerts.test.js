import { flushPromises, launchAppAtHome } from './storeHarness';
import { HOUR_MS } from '../../constants/time';
import { createStore } from '../../store/createStore';
import { refreshOnForeground, runBackgroundRefresh } from '../../store/refresh';
import { settingsChanged } from '../../store/settings/slice';
import { saveWindow } from '../../store/settings/thunks';

const WARNING = 'Home: bad air in your window';
const CLEARED = 'Home: better air in your next window';

let app;
let showAlert;
beforeEach(async () => {
  app = await launchAppAtHome();
  await app.dispatch(saveWindow({ weekday: null, start: '19:00', end: '21:00' }));
  app.notifications.setPermission('granted');
  showAlert = jest.spyOn(app.notifications, 'showAlert');
});

const listAlertTitles = () => showAlert.mock.calls.map(([{ title }]) => title);

async function refreshData() {
  await app.dispatch(refreshOnForeground());
  await flushPromises();
}

async function receiveAqiValues(aqiValues) {
  for (const aqi of aqiValues) {
    app.api.setAqi(aqi);
    await refreshData();
  }
}

test('alerts are off by default', async () => {
  await receiveAqiValues([250]);
  expect(listAlertTitles()).toEqual([]);
});

describe('with alerts on', () => {
  beforeEach(() => {
    app.dispatch(settingsChanged({ areAqiAlertsEnabled: true }));
  });

  test.each([
    [[60, 100], []],
    [[101, 120, 160], [WARNING]],
    [
      [160, 40, 45],
      [WARNING, CLEARED],
    ],
    [
      [160, 40, 160],
      [WARNING, CLEARED, WARNING],
    ],
    [
      [160, 201, 199, 201],
      [WARNING, WARNING],
    ],
  ])('refreshes with AQI %j send %j', async (aqiValues, expected) => {
    await receiveAqiValues(aqiValues);
    expect(listAlertTitles()).toEqual(expected);
  });

  test('a warning gives the time and the advice of the window’s worst start', async () => {
    app.setHourlyAqi({ '20:00': 246 }, 40);
    await refreshData();
    expect(app.notifications.getShownAlerts()[0].body).toMatch(/^Stay in at 20:00\..*AQI 246/);
  });

  test('Moderate air sends nothing to a sensitive user', async () => {
    app.dispatch(settingsChanged({ isSensitiveGroup: true }));
    await receiveAqiValues([100]);
    expect(listAlertTitles()).toEqual([]);
  });

  test('bad air outside the window sends nothing', async () => {
    app.setHourlyAqi({ '19:00': 40, '20:00': 40 }, 246);
    await refreshData();
    expect(listAlertTitles()).toEqual([]);
  });

  test('a gap in the window does not clear a warning', async () => {
    await receiveAqiValues([160]);
    app.setHourlyAqi({ '20:00': null }, 40);
    await refreshData();
    expect(listAlertTitles()).toEqual([WARNING]);
  });

  test('a failed refresh does not clear a warning from cached data', async () => {
    app.setHourlyAqi({ '19:00': 160 }, 40);
    await refreshData();
    app = await app.restartOffline(16 * HOUR_MS);
    expect(listAlertTitles()).toEqual([WARNING]);
  });

  test('turning alerts off and on again repeats a warning that still applies', async () => {
    await receiveAqiValues([160]);
    app.dispatch(settingsChanged({ areAqiAlertsEnabled: false }));
    app.dispatch(settingsChanged({ areAqiAlertsEnabled: true }));
    await flushPromises();
    expect(listAlertTitles()).toEqual([WARNING, WARNING]);
  });

  test('nothing is sent until the app has restarted in a new time zone', async () => {
    app.device.setHasTimeZoneChanged(true);
    await receiveAqiValues([160]);
    expect(listAlertTitles()).toEqual([]);
  });

  test('a restart does not repeat a warning', async () => {
    await receiveAqiValues([160]);
    app = await app.restart();
    expect(listAlertTitles()).toEqual([WARNING]);
  });

  test('two runs of the background task send one warning', async () => {
    await app.close();
    app.api.setAqi(160);
    await runBackgroundRefresh(createStore(app.services));
    await runBackgroundRefresh(createStore(app.services));
    expect(listAlertTitles()).toEqual([WARNING]);
  });

  test('a warning that lacked the permission is sent once it is granted', async () => {
    app.notifications.setPermission('denied');
    await receiveAqiValues([160]);
    app.notifications.setPermission('granted');
    await receiveAqiValues([160]);
    expect(listAlertTitles()).toEqual([WARNING]);
  });

  test('a warning that the system refused is sent by the next refresh', async () => {
    showAlert.mockRejectedValueOnce(new Error('The notification was refused.'));
    await receiveAqiValues([160, 160]);
    expect(app.notifications.getShownAlerts()).toMatchObject([{ title: WARNING }]);
  });
});
