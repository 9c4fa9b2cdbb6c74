import '../support/mockAndroidPickerModules';

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { MINUTE_MS } from '../../constants/time';
import { advanceTime, createLocalTime } from '../support/fakeClock';
import { renderApp } from '../support/renderApp';
import { getButton, openRoute, pressButton, simulateServiceEvent } from '../support/userActions';

const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();

beforeEach(async () => {
  await renderApp({ tier: 'plus', components: { DateTimePicker } });
  await openRoute('Park loop');
  await pressButton('Schedule');
});

test('the time picker is a dialog that opens when its row is pressed', async () => {
  expect(openDialog).not.toHaveBeenCalled();

  await pressButton('Start time, 07:00');
  const [{ mode, onValueChange }] = openDialog.mock.lastCall;
  await simulateServiceEvent(() => onValueChange({}, createLocalTime('09:30')));

  expect(mode).toBe('time');
  expect(getButton('Start time, 09:30')).toBeOnTheScreen();
  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('a dismissed dialog keeps the value and can be opened again', async () => {
  await pressButton('Date, 13 Jan 2027');

  await simulateServiceEvent(openDialog.mock.lastCall[0].onDismiss);
  await pressButton('Date, 13 Jan 2027');

  expect(openDialog).toHaveBeenCalledTimes(2);
});

test('a clock tick does not reset the open dialog to the old value', async () => {
  await pressButton('Start time, 07:00');

  await advanceTime(MINUTE_MS);

  expect(openDialog).toHaveBeenCalledTimes(1);
});
