import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { createLocalTime } from '../support/fakeClock';
import { renderApp } from '../support/renderApp';
import { getButton, openTab, pressButton } from '../support/userActions';

test('the time picker is inline', async () => {
  await renderApp({ place: null, components: { DateTimePicker } });
  await openTab('Settings');
  await pressButton('Outdoor window');

  await fireEventAsync(screen.getByLabelText('End'), 'change', {
    nativeEvent: { timestamp: createLocalTime('09:30').getTime() },
  });
  await pressButton('Save');

  expect(getButton('Every day, 07:00–09:30')).toBeOnTheScreen();
});
