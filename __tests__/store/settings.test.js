import { launchApp, launchPlusApp, setUpServices } from './storeHarness';
import { selectUnits } from '../../store/settings/selectors';
import { selectSettings, settingsChanged } from '../../store/settings/slice';
import { saveWindow, setPermissionSetting } from '../../store/settings/thunks';
import { selectStoredWindows, windowRemoved } from '../../store/settings/windowsSlice';

const SHARED_WINDOW = { weekday: null, start: '07:00', end: '08:00' };
const SATURDAY_WINDOW = { weekday: 6, start: '10:00', end: '12:00' };

describe('saveWindow', () => {
  test('refuses a window that ends when it starts, and keeps the stored one', async () => {
    const app = await launchApp();
    app.dispatch(saveWindow(SHARED_WINDOW));
    const result = await app.dispatch(saveWindow({ ...SHARED_WINDOW, end: '07:00' }));
    expect(result).toEqual({ status: 'failure', error: 'emptyWindow' });
    expect(app.select(selectStoredWindows)).toMatchObject([SHARED_WINDOW]);
  });

  test('needs Plus for a weekday window', async () => {
    const app = await launchApp();
    app.dispatch(saveWindow(SHARED_WINDOW));
    const result = await app.dispatch(saveWindow(SATURDAY_WINDOW));
    expect(result).toEqual({ status: 'plusRequired', feature: 'weekdayWindows' });
  });

  test('makes the first window the shared one', async () => {
    const app = await launchPlusApp();
    app.dispatch(saveWindow(SATURDAY_WINDOW));
    expect(app.select(selectStoredWindows)).toMatchObject([{ weekday: null, start: '10:00' }]);
  });

  test('edits a weekday window after the shared one was removed', async () => {
    const app = await launchPlusApp();
    app.dispatch(saveWindow(SHARED_WINDOW));
    app.dispatch(saveWindow(SATURDAY_WINDOW));
    app.dispatch(windowRemoved(null));
    app.dispatch(saveWindow({ ...SATURDAY_WINDOW, start: '11:00' }));
    expect(app.select(selectStoredWindows)).toMatchObject([{ weekday: 6, start: '11:00' }]);
  });
});

function launchOnImperialDevice() {
  const services = setUpServices();
  services.device.setLocalePreferences({ units: 'imperial' });
  return launchApp(services);
}

test('units default from the device', async () => {
  const app = await launchOnImperialDevice();
  expect(app.select(selectUnits)).toBe('imperial');
});

test('the user’s units override the device’s after a restart', async () => {
  const app = await launchOnImperialDevice();
  app.dispatch(settingsChanged({ units: 'metric' }));
  expect((await app.restart()).select(selectUnits)).toBe('metric');
});

test.each([
  ['granted', true],
  ['denied', false],
])('with the permission %s, enabling the calendar sets it to %s', async (permission, expected) => {
  const app = await launchPlusApp();
  app.calendar.setPromptResponse(permission);
  await app.dispatch(setPermissionSetting('calendarEnabled', true));
  expect(app.select(selectSettings).calendarEnabled).toBe(expected);
});
